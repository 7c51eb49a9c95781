import {setStringAsync} from 'expo-clipboard';

import type {Clipboard} from './Clipboard';

export const nativeClipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
