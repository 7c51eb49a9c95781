import sortBy from 'lodash-es/sortBy';
import {addCalendarDays} from '../../src/domain/dates';
import type {LifeRecord, RecordFields} from '../../src/domain/types';
import type {Account} from '../../src/services/account/Account';
import type {
  FailedItem,
  SyncQueueItem,
} from '../../src/services/outbox/syncQueueItems';
import type {Device} from './Device';
import {type Choice, getTitleNumber} from './Model';

type Resolution = 'retry' | 'edit' | 'discard' | 'keepMine' | 'saveAsNew';

/** The buttons that the app offers for each kind of failure. */
const resolutionsByStatus: Record<FailedItem['status'], Resolution[]> = {
  refused: ['retry', 'edit', 'discard'],
  editConflict: ['keepMine', 'saveAsNew', 'discard'],
  deleteConflict: ['keepMine', 'discard'],
  deletedElsewhere: ['saveAsNew', 'discard'],
};

function createFields(device: Device): RecordFields {
  const {random} = device.world;
  const title = device.world.model.createTitle();
  const categoryId = random.pickElement([
    'everyday',
    'exercise',
    'learning',
    'travel',
  ] as const);
  return {
    categoryId,
    title,
    date: addCalendarDays(
      device.getToday(),
      -random.pickElement([0, 0, 1, 2, 5]),
    ),
    note: random.getBoolean() ? `${title}의 메모 🌰` : null,
    distanceKm:
      categoryId === 'exercise' ? random.pickElement([null, 3, 9.9, 10]) : null,
    qualificationCode: null,
    eventTypes: [],
  };
}

export function createRecord(device: Device, {records}: Account): void {
  const savedFields = createFields(device);
  device.logEvent('create', savedFields.title);
  device.runAction(() => records.create(savedFields), [{savedFields}]);
}

function editRecord(
  device: Device,
  {records}: Account,
  base: LifeRecord,
): void {
  const savedFields = createFields(device);
  device.logEvent('edit', `${base.id} ${base.title} to ${savedFields.title}`);
  device.runAction(
    () => records.update(base, savedFields),
    [{recordId: base.id, savedFields, releasedTitle: base.title}],
  );
}

function deleteRecord(
  device: Device,
  {records}: Account,
  base: LifeRecord,
): void {
  device.logEvent('delete', `${base.id} ${base.title}`);
  device.runAction(
    () => records.delete(base),
    [{recordId: base.id, isDelete: true, releasedTitle: base.title}],
  );
}

/** Favours the latest versions, whose writes may be unconfirmed, and the lowest ID, on which all devices agree. */
function pickRecord(
  {world: {random}}: Device,
  records: readonly LifeRecord[],
): LifeRecord {
  return random.getBoolean(0.4)
    ? random.pickElement(
        sortBy(records, ({title}) => getTitleNumber(title)).slice(-3),
      )
    : sortBy(records, 'id')[0]!;
}

/** The form may stay open while sync continues. */
export function openRecordForm(device: Device, account: Account): void {
  const {random} = device.world;
  const {records} = account.data.state;
  if (records.length > 0) {
    device.openRecord = pickRecord(device, records);
    device.logEvent('openForm', device.openRecord.title);
    if (random.getBoolean(0.7)) {
      submitRecordForm(device, account, device.openRecord);
    }
  }
}

/** The user often switches apps before submitting. The pull on return can make `base` stale. */
export function continueRecordForm(
  device: Device,
  account: Account,
  base: LifeRecord,
): void {
  const isStale = account.data.findRecord(base.id)?.title !== base.title;
  if (isStale || device.world.random.getBoolean(0.2)) {
    submitRecordForm(device, account, base);
  } else {
    device.logEvent('foreground');
    device.process.lifecycle.emitForeground();
  }
}

function submitRecordForm(
  device: Device,
  account: Account,
  base: LifeRecord,
): void {
  device.openRecord = null;
  const submit = device.world.random.getBoolean(0.8)
    ? editRecord
    : deleteRecord;
  submit(device, account, base);
}

/** Returns the choice of giving up this device's unsent change. */
export function createDiscardChoice({
  action,
  record,
}: SyncQueueItem): Pick<Choice, 'recordId' | 'releasedTitle'> {
  return {
    recordId: record.id,
    releasedTitle: action === 'delete' ? undefined : record.title,
  };
}

export function listFailedItems({data}: Account): FailedItem[] {
  return data.state.syncQueue.filter(item => item.status !== 'pending');
}

export function resolveFailedItem(device: Device, account: Account): void {
  const {random} = device.world;
  const items = listFailedItems(account);
  if (items.length === 0) {
    return;
  }
  const {records} = account;
  const item = random.pickElement(items);
  const resolution = random.pickElement(resolutionsByStatus[item.status]);
  const {id: recordId, title} = item.record;
  const isDelete = item.action === 'delete';
  const savedFields = isDelete
    ? undefined
    : device.world.model.findSavedFields(title);
  device.logEvent(`${item.status}.${resolution}`, `${recordId} ${title}`);

  if (resolution === 'edit') {
    editRecord(device, account, item.record);
  } else if (resolution === 'discard') {
    device.runAction(() => records.discard(item), [createDiscardChoice(item)]);
  } else if (resolution === 'keepMine' && 'theirs' in item) {
    const releasedTitle = item.theirs.title;
    device.runAction(
      () => records.keepMine(item),
      [{recordId, savedFields, isDelete, releasedTitle}],
    );
  } else if (resolution === 'saveAsNew') {
    device.runAction(
      () => records.saveAsNew(item),
      [{recordId, savedFields, isSavedAsNew: true}],
    );
  } else {
    device.runAction(
      () => records.retry(item),
      [{recordId, savedFields, isDelete}],
    );
  }
}
