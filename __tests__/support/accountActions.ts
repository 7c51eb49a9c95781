import {fireEvent, screen} from '@testing-library/react-native';
import {createTestApp, openTab, pressButton} from './renderApp';

/** Types each value into the text input that its key labels. */
export function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

export function chooseOption(name: string) {
  fireEvent.press(screen.getByRole('radio', {name}));
}

export async function launchSignedOut() {
  const app = await createTestApp();
  await app.launch();
  return app;
}

export async function launchOnPasswordForm(mode = 'Sign in') {
  const app = await launchSignedOut();
  await pressButton('Use ID and password');
  chooseOption(mode);
  return app;
}

/** Opens the Settings tab, and then the row named `rowName` if given. */
export async function launchOnSettings(rowName?: string | RegExp) {
  const app = await createTestApp();
  await app.launchSignedIn();
  await openTab('Settings');
  if (rowName) {
    await pressButton(rowName);
  }
  return app;
}
