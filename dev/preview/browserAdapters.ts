import {delMany, getMany, keys, setMany} from 'idb-keyval';
import type {ExportFile} from '../../src/domain/export';
import type {KeyValueStorage} from '../../src/platform/storage/KeyValueStorage';
import type {TokenStorage} from '../../src/platform/storage/TokenStorage';

export const TOKEN_KEY = 'preview.token';

/** IndexedDB, because localStorage cannot hold a large account. */
export const browserStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  async getMany(requestedKeys) {
    const values = await getMany<string>(requestedKeys);
    return Object.fromEntries(
      requestedKeys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  setMany: entries => setMany(Object.entries(entries)),
  removeMany: removedKeys => delMany(removedKeys),
};

export const browserTokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};

export async function downloadFile({
  name,
  mimeType,
  content,
}: ExportFile): Promise<void> {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([content], {type: mimeType}));
  link.click();
  URL.revokeObjectURL(link.href);
}
