import {Picker} from '@react-native-picker/picker';
import {fireEvent, screen} from '@testing-library/react-native';
import type {RecordCategoryId} from '../../src/domain/types';
import {createTestApp, openTab, pressButton} from './renderApp';

/** Launches a signed-in app and opens New record in `categoryId`. */
export async function launchNewRecord(
  categoryId: RecordCategoryId | null,
  options?: Parameters<typeof createTestApp>[0],
) {
  const app = await createTestApp(options);
  await app.launchSignedIn();
  await openTab('Records');
  await pressButton('New record');
  if (categoryId) {
    await chooseCategory(categoryId);
  }
  return app;
}

/** Uses the iOS wheel, because the native renderer runs as iOS. */
export async function chooseCategory(categoryId: RecordCategoryId) {
  await pressButton(/^Category: /);
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', categoryId);
  await pressButton('OK');
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function isFormOpen() {
  return screen.queryByLabelText('Note (optional)') !== null;
}
