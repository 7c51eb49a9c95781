import {RecordCache} from '../../../src/services/records/RecordCache';
import {buildRecord} from '../../support/builders';

function buildRecords(count) {
  return Array.from({length: count}, (_, index) =>
    buildRecord({id: `record-${index}`}),
  );
}

function createCache(recordCount) {
  const cache = new RecordCache([]);
  cache.applyPatch(cache.createPatch({upserts: buildRecords(recordCount)}));
  return cache;
}

it('is unchanged until a patch is applied', () => {
  const cache = createCache(3);
  cache.createPatch({
    deletedIds: ['record-0'],
    upserts: [buildRecord({id: 'new'})],
  });

  expect(cache.listRecords()).toEqual(buildRecords(3));
});

it('rewrites one chunk for an update', () => {
  const upserts = [buildRecord({id: 'record-300', revision: 'next'})];
  const patch = createCache(1000).createPatch({upserts});

  expect([...patch.chunksByIndex.keys()]).toEqual([2]);
});

it('rewrites nothing for a revision that it holds', () => {
  const patch = createCache(10).createPatch({upserts: buildRecords(10)});

  expect(patch.chunksByIndex.size).toBe(0);
});

it('reuses the space of a deleted record', () => {
  const cache = createCache(1000);
  cache.applyPatch(cache.createPatch({deletedIds: ['record-0']}));
  const patch = cache.createPatch({upserts: [buildRecord({id: 'new'})]});

  expect([...patch.chunksByIndex.keys()]).toEqual([0]);
});

it('keeps only the upserts of a reset', () => {
  const cache = createCache(300);
  cache.applyPatch(
    cache.createPatch({upserts: buildRecords(2), isReset: true}),
  );

  expect(cache.listRecords()).toEqual(buildRecords(2));
  expect(cache.recordCount).toBe(2);
});
