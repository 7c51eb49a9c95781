import {FaultInjector} from '../../../dev/memoryServer/FaultInjector';
import {MemoryServer} from '../../../dev/memoryServer/MemoryServer';
import {AuthApi} from '../../../src/services/api/AuthApi';
import {HttpClient} from '../../../src/services/api/HttpClient';
import {systemScheduler} from '../../../src/services/Scheduler';

function signInWithFault(fault) {
  const connection = new FaultInjector(new MemoryServer().adapter);
  connection.addFault(fault);
  const http = new HttpClient('', systemScheduler, connection.adapter);
  return new AuthApi(http)
    .signIn({loginId: 'mina', password: 'secret-1234'})
    .catch(error => error);
}

afterEach(() => jest.useRealTimers());

it("exposes the server's code, field errors and Retry-After", async () => {
  const error = await signInWithFault({
    kind: 'status',
    status: 429,
    body: {code: 'rate_limited', fieldErrors: {loginId: 'too_short'}},
    headers: {'Retry-After': '42'},
  });

  expect(error).toMatchObject({
    code: 'rate_limited',
    fieldErrors: {loginId: 'too_short'},
    retryAfterSeconds: 42,
  });
});

it.each([200, 413, 502])(
  'tolerates a plain-text body with status %i',
  async status => {
    const error = await signInWithFault({kind: 'status', status, body: 'Oops'});

    expect(error).toMatchObject({code: 'unexpected_response', status});
  },
);

it('reports a network error without the request body', async () => {
  const error = await signInWithFault({kind: 'lostRequest'});

  expect(error.code).toBe('unreachable');
  expect(error.cause).toBeUndefined();
});

it('times out after 15 seconds', async () => {
  jest.useFakeTimers();
  const onSettled = jest.fn();
  signInWithFault({
    kind: 'heldRequest',
    waitForRelease: () => new Promise(() => {}),
  }).then(onSettled);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onSettled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onSettled).toHaveBeenCalledWith(
    expect.objectContaining({code: 'unreachable'}),
  );
});
