import {asyncStorageModule, databases} from '../support/asyncStorageModule';

// Loaded after the native module's stand-in is installed.
const storage = jest
  .requireActual('../../../src/platform/storage/nativeKeyValueStorage')
  .createNativeKeyValueStorage();

afterEach(() => {
  databases.clear();
  jest.restoreAllMocks();
});

it('reads a stored value, and null for an absent key', async () => {
  await storage.setMany({record: '첫 기록'});
  expect(await storage.getMany(['record', 'absent'])).toEqual({
    record: '첫 기록',
    absent: null,
  });
});

it('writes a batch in one native call', async () => {
  const setValues = jest.spyOn(asyncStorageModule, 'setValues');
  await storage.setMany({record: '1', outbox: '2'});
  expect(setValues).toHaveBeenCalledTimes(1);
});

it('lists the keys that remain after a removal', async () => {
  await storage.setMany({first: '1', second: '2'});
  await storage.removeMany(['first']);
  expect(await storage.getAllKeys()).toEqual(['second']);
});

it('reads more keys than SQLite accepts in one query', async () => {
  const keys = Array.from({length: 2500}, (_, index) => `key${index}`);
  expect(Object.keys(await storage.getMany(keys))).toEqual(keys);
});

it('rejects on a read error instead of reporting absent keys', async () => {
  jest
    .spyOn(asyncStorageModule, 'getValues')
    .mockRejectedValue(new Error('disk I/O error'));
  await expect(storage.getMany(['outbox'])).rejects.toThrow('disk I/O error');
});
