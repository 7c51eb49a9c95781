import omit from 'lodash-es/omit';
import pick from 'lodash-es/pick';
import sortBy from 'lodash-es/sortBy';
import {isDeepStrictEqual} from 'node:util';
import type {
  LifeRecord,
  RecordFields,
  Unlock,
  Visit,
} from '../../src/domain/types';
import type {Schemas} from '../memoryServer/apiTypes';
import type {SampleAccount} from '../sampleData/SampleAccount';
import type {Device} from './Device';
import type {World} from './World';

interface Snapshot {
  records: LifeRecord[];
  unlocks: Unlock[];
  visits: Visit[];
  settings: Pick<Schemas['Settings'], 'autoLocation' | 'notifications'>;
}

/** A sample of the catalog, restated here so that the check does not use either rule engine. */
const conditionsByAchievementId: Record<
  string,
  (records: RecordFields[], visitCount: number) => boolean
> = {
  first_record: records => records.length >= 1,
  records_10: records => records.length >= 10,
  records_50: records => records.length >= 50,
  exercise_10km: records =>
    records.some(({distanceKm}) => (distanceKm ?? 0) >= 10),
  travel_1: records => records.some(({categoryId}) => categoryId === 'travel'),
  districts_1: (_, visitCount) => visitCount >= 1,
  districts_5: (_, visitCount) => visitCount >= 5,
};

function normalizeSnapshot({
  records,
  unlocks,
  visits,
  settings,
}: Snapshot): Snapshot {
  return {
    records: sortBy(records, 'id').map(
      record => omit(record, 'syncState', 'failureCode') as LifeRecord,
    ),
    unlocks: sortBy(unlocks, 'achievementId').map(
      unlock => omit(unlock, 'isProvisional') as Unlock,
    ),
    visits: sortBy(visits, 'id'),
    settings: pick(settings, 'autoLocation', 'notifications'),
  };
}

function checkDevice(device: Device, serverSnapshot: Snapshot): void {
  const {world, name} = device;
  const state = device.account!.data.state;
  const snapshot = normalizeSnapshot({
    ...state,
    records: [...state.records],
    unlocks: [...state.unlocksById.values()],
  });
  for (const key of Object.keys(snapshot) as (keyof Snapshot)[]) {
    world.checkInvariant(
      'convergence',
      isDeepStrictEqual(snapshot[key], serverSnapshot[key]),
      () =>
        `The ${key} of ${name} are ${JSON.stringify(snapshot[key])}; the server has ${JSON.stringify(serverSnapshot[key])}`,
    );
  }
  const notifiedIds = device.adapters.notifier.shownNotifications.map(
    ({title}) => title,
  );
  world.checkInvariant(
    'overlayOnce',
    new Set(notifiedIds).size === notifiedIds.length,
    () => `${name} repeated a notification: ${notifiedIds}`,
  );
}

function checkRecords(world: World, {records}: Snapshot): void {
  const titles = records.map(({title}) => title);
  world.checkInvariant(
    'noDuplicate',
    new Set(titles).size === titles.length,
    () => `The titles are ${titles}`,
  );
  for (const title of world.model.listRequiredTitles()) {
    world.checkInvariant(
      'noLoss',
      titles.includes(title),
      () => `${title} was saved and never released, but is gone`,
    );
  }
  for (const id of world.model.listDeletedIds()) {
    world.checkInvariant(
      'noResurrection',
      records.every(record => record.id !== id),
      () => `${id} was deleted, but exists`,
    );
  }
}

function checkVisits(world: World, {visits}: Snapshot): void {
  const districtKeys = visits.map(
    ({province, district}) => `${province}|${district}`,
  );
  world.checkInvariant(
    'noDuplicate',
    new Set(districtKeys).size === visits.length,
    () => `The visits are ${districtKeys}`,
  );
  for (const id of world.model.confirmedVisitIds) {
    world.checkInvariant(
      'noLoss',
      visits.some(visit => visit.id === id),
      () => `The visit ${id} is gone`,
    );
  }
}

function checkUnlocks(
  world: World,
  {records, unlocks, visits}: Snapshot,
): void {
  const unlocksById = new Map(
    unlocks.map(unlock => [unlock.achievementId, unlock]),
  );
  for (const [id, unlockedAt] of world.model.confirmedUnlocks) {
    world.checkInvariant(
      'unlocksKept',
      unlocksById.get(id)?.unlockedAt === unlockedAt,
      () =>
        `${id} was confirmed with the time ${unlockedAt}, and is now ${JSON.stringify(unlocksById.get(id))}`,
    );
  }
  for (const {achievementId, seen} of unlocks) {
    world.checkInvariant(
      'convergence',
      seen,
      () => `${achievementId} is unseen after every overlay was dismissed`,
    );
  }
  // What exists now must have unlocked; what all saved versions together cannot earn must not.
  const savedVersions = world.model
    .listPossibleChoices()
    .flatMap(({savedFields}) => savedFields ?? []);
  for (const [id, isEarned] of Object.entries(conditionsByAchievementId)) {
    const isUnlocked = unlocksById.has(id);
    const isCorrect = isUnlocked
      ? isEarned(savedVersions, visits.length)
      : !isEarned(records, visits.length);
    world.checkInvariant(
      'unlocksEarned',
      isCorrect,
      () => `${id} is wrongly ${isUnlocked ? 'unlocked' : 'locked'}`,
    );
  }
}

/** Compares the server with the model, and each idle, signed-in device with the server. */
export async function checkFinalState(
  world: World,
  devices: Device[],
  client: SampleAccount,
): Promise<void> {
  const snapshot = normalizeSnapshot({
    records: await client.listRecords(),
    unlocks: (await client.getBook()).unlocks,
    visits: await client.listVisits(),
    settings: (await client.http.get('/settings')).data,
  });
  checkRecords(world, snapshot);
  checkVisits(world, snapshot);
  checkUnlocks(world, snapshot);
  devices.forEach(device => checkDevice(device, snapshot));
}
