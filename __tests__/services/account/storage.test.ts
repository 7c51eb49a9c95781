import {buildFields} from '../../support/builders';
import {setUpEnvironment} from '../support/TestDevice';

const environment = setUpEnvironment();
let device;
let storage;

beforeEach(async () => {
  device = await environment.launchSignedUpDevice();
  storage = device.adapters.storage;
});

function findKey(suffixPattern) {
  return [...storage.entries.keys()].find(key => suffixPattern.test(key));
}

async function measureSaveBytes() {
  await device.setOnline(false);
  const byteCount = storage.writtenByteCount;
  await device.createRecord();
  return storage.writtenByteCount - byteCount;
}

describe('1,500 records with the longest notes', () => {
  it.each([
    ['Hangul', '가'],
    ['characters that JSON escapes', '\u0001'],
  ])('load offline from values of at most 512 KB: %s', async (_, character) => {
    storage.maxValueBytes = 512 * 1024;
    environment.seedRecords(1500, () => ({
      title: character.repeat(60),
      note: character.repeat(500),
    }));
    await device.sync();
    await device.setOnline(false);
    await device.launch();

    expect(device.state.records).toHaveLength(1500);
  });
});

it('writes as much for a save at 2,000 records as at 500', async () => {
  const byteCounts = [];
  for (const addedCount of [500, 1500]) {
    environment.seedRecords(addedCount);
    await device.createRecord();
    await device.account.unlockQueue.dismissAll();
    await device.sync();
    byteCounts.push(await measureSaveBytes());
    await device.setOnline(true);
  }

  // The sequence number may gain a digit.
  expect(byteCounts[1] - byteCounts[0]).toBeLessThanOrEqual(1);
});

describe('a failed write', () => {
  it('rejects the save and changes nothing', async () => {
    storage.failNextWrite();

    await expect(
      device.account.records.create(buildFields()),
    ).rejects.toMatchObject({code: 'storage_failed'});
    expect(device.titles).toEqual([]);
    expect(device.state.unlockedIds.size).toBe(0);
  });

  it('does not bring back a confirmed write whose key could not be removed', async () => {
    jest
      .spyOn(storage, 'removeMany')
      .mockRejectedValue(new Error('Disk error'));
    await device.createRecord();
    await device.setOnline(false);
    await device.launch();

    expect(device.state).toMatchObject({outbox: [], unreadableWriteCount: 0});
  });
});

describe('with one synced and one pending record', () => {
  beforeEach(async () => {
    await device.createRecord({title: 'Synced'});
    await device.setOnline(false);
    await device.createRecord({title: 'Pending'});
  });

  it('reports a failed read, and a retry loads both', async () => {
    storage.failNextRead();
    await device.launch();
    expect(device.session.status).toBe('storageError');

    await device.services.session.retryRestore();
    expect(device.titles.sort()).toEqual(['Pending', 'Synced']);
  });

  it.each([
    ['truncated chunk', /records\/0$/, '{"version":1,"data":[{"id"'],
    ['invalid chunk', /records\/0$/, '{"version":1,"data":[{"id":1}]}'],
    [
      'chunk of another format version',
      /records\/0$/,
      '{"version":2,"data":[]}',
    ],
    ['invalid cursor', /download$/, 'null'],
  ])('downloads the cache again after a %s', async (_, keyPattern, value) => {
    storage.entries.set(findKey(keyPattern), value);
    await device.launch();
    expect(device.titles).toEqual(['Pending']);

    await device.setOnline(true);
    expect(device.titles.sort()).toEqual(['Pending', 'Synced']);
  });

  it('gives up a cache whose read fails twice, and keeps the outbox', async () => {
    const getMany = storage.getMany.bind(storage);
    const chunkKey = findKey(/records\/0$/);
    jest
      .spyOn(storage, 'getMany')
      .mockImplementation(keys =>
        keys.includes(chunkKey)
          ? Promise.reject(new Error('Row too big'))
          : getMany(keys),
      );
    await device.launch();
    await device.services.session.retryRestore();

    expect(device.titles).toEqual(['Pending']);
  });

  it('counts an unreadable outbox entry and never overwrites it', async () => {
    const key = findKey(/outbox\//);
    storage.entries.set(key, '{"version":1,"da');
    await device.launch();
    await device.setOnline(true);
    await device.createRecord();

    expect(storage.entries.get(key)).toBe('{"version":1,"da');
    expect(device.state.unreadableWriteCount).toBe(1);
  });
});
