import {setStringAsync} from 'expo-clipboard';

import {nativeClipboard} from '../../../src/platform/clipboard/nativeClipboard';

jest.mock('expo-clipboard', () => ({setStringAsync: jest.fn()}));

it('copies the text unchanged', async () => {
  await nativeClipboard.copyText('ABCD-1234');
  expect(setStringAsync).toHaveBeenCalledWith('ABCD-1234');
});
