import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Platform} from 'react-native';

import type {FileExporter} from './FileExporter';

export const nativeFileExporter: FileExporter = {
  async exportFile({name, mimeType, content}) {
    const exportDirectory = new Directory(Paths.cache, 'exports');
    if (exportDirectory.exists) {
      exportDirectory.delete();
    }
    exportDirectory.create();
    const file = new File(exportDirectory, name);
    file.create();
    file.write(content);

    await shareAsync(file.uri, {mimeType});

    // On Android the receiving app may read the file after the sheet closes,
    // so there it stays in the private cache until the next export.
    if (Platform.OS === 'ios') {
      exportDirectory.delete();
    }
  },
};
