import {screen} from '@testing-library/react-native';
import {pressButton} from './renderApp';

const heading = 'Achievement unlocked!';

/** Waits for the overlay, then dismisses every unlock in its queue. */
export async function dismissUnlocks() {
  await screen.findByText(heading);
  while (screen.queryByText(heading)) {
    await pressButton(/^(Skip|OK)$/);
  }
}
