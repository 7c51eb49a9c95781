const REQUEST_TIMEOUT_MS = 15_000;

const form = document.querySelector('#deletion-form');
const button = form.querySelector('button');
const messages = [...document.querySelectorAll('[data-outcome]')];

function sendRequest(path, options) {
  return fetch(path, {...options, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)});
}

/** Resolves to 'deleted' or to the API's error code. */
async function deleteAccount(loginId, password) {
  const signInResponse = await sendRequest('/auth/password', {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({loginId, password}),
  });
  const {token, code} = await signInResponse.json();
  if (!signInResponse.ok) {
    return code;
  }
  const response = await sendRequest('/account', {
    method: 'DELETE',
    headers: {Authorization: `Bearer ${token}`},
  });
  return response.ok ? 'deleted' : 'failed';
}

function showOutcome(outcome) {
  const hasMessage = messages.some(message => message.dataset.outcome === outcome);
  for (const message of messages) {
    message.hidden = message.dataset.outcome !== (hasMessage ? outcome : 'failed');
  }
  form.hidden = outcome === 'deleted';
}

form.addEventListener('submit', async event => {
  event.preventDefault();
  const {loginId, password} = form.elements;
  button.disabled = true;
  showOutcome(await deleteAccount(loginId.value.trim(), password.value).catch(() => 'failed'));
  button.disabled = false;
});
