import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Platform} from 'react-native';

import type {FileExporter} from './FileExporter';

const EXPORT_DIRECTORY_NAME = 'exports';

async function deleteCachedFiles(): Promise<void> {
  const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (exportDirectory.exists) {
    exportDirectory.delete();
  }
}

export const nativeFileExporter: FileExporter = {
  async exportFile({name, mimeType, content}) {
    await deleteCachedFiles();
    const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    exportDirectory.create();
    const file = new File(exportDirectory, name);
    file.create();
    file.write(content);
    await shareAsync(file.uri, {mimeType});
    // On Android the receiving app may read the file after the sheet closes,
    // so there it stays in the private cache until the next export or sign-out.
    if (Platform.OS === 'ios') {
      await deleteCachedFiles();
    }
  },
  deleteCachedFiles,
};
