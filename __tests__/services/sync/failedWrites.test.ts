import {buildFields} from '../../support/builders';
import {REFUSED, setUpEnvironment} from '../support/TestDevice';

const environment = setUpEnvironment();
let device;

beforeEach(async () => {
  device = await environment.launchSignedUpDevice();
});

describe('a refused create', () => {
  let record;

  beforeEach(async () => {
    device.connection.addFault(REFUSED, {route: 'POST /records'});
    record = await device.createRecord({title: 'A'});
  });

  it('is marked failed with the reason, also after a restart', async () => {
    await device.launch();

    expect(device.state.records).toMatchObject([
      {syncState: 'failed', failureCode: 'validation_failed'},
    ]);
    expect(device.state.syncQueue).toMatchObject([
      {status: 'refused', action: 'create', fieldErrors: {date: 'in_future'}},
    ]);
  });

  it('loses its provisional unlock', () => {
    expect(device.state.unlockedIds.size).toBe(0);
  });

  it('is not counted by the rules', () => {
    expect(device.state.summary.recordCount).toBe(0);
  });

  it('does not hold the writes of other records', async () => {
    await device.createRecord({title: 'B'});

    expect(environment.listServerTitles()).toEqual(['B']);
  });

  it('is uploaded by a retry', async () => {
    await device.resolveFirstItem('retry');

    expect(environment.listServerTitles()).toEqual(['A']);
    expect(device.state.syncQueue).toEqual([]);
  });

  it('is replaced by an edit', async () => {
    await device.updateRecord(record, {title: 'B'});

    expect(environment.listServerTitles()).toEqual(['B']);
    expect(device.state.syncQueue).toEqual([]);
  });

  it('is replaced by a delete', async () => {
    await device.deleteRecord(record);

    expect(device.titles).toEqual([]);
    expect(device.state.syncQueue).toEqual([]);
  });

  it('is removed by a discard', async () => {
    await device.resolveFirstItem('discard');

    expect(device.titles).toEqual([]);
  });
});

describe('writes queued behind a refused write', () => {
  let record;

  beforeEach(async () => {
    await device.setOnline(false);
    record = await device.createRecord({title: 'A'});
    device.connection.addFault(REFUSED, {route: 'POST /records'});
  });

  it('are held, and a retry uploads the latest text', async () => {
    await device.updateRecord(record, {title: 'B'});
    await device.setOnline(true);
    expect(device.connection.findRequests('PUT /records')).toEqual([]);

    await device.resolveFirstItem('retry');
    expect(environment.listServerTitles()).toEqual(['B']);
  });

  it('leave nothing to resolve when the last is a delete', async () => {
    await device.deleteRecord(record);
    await device.setOnline(true);

    expect(device.titles).toEqual([]);
    expect(device.state.syncQueue).toEqual([]);
  });
});

it('restores the confirmed version when a refused edit is discarded', async () => {
  const record = await device.createRecord({title: 'A'});
  device.connection.addFault(REFUSED, {route: 'PUT /records'});
  await device.updateRecord(record, {title: 'B'});
  await device.resolveFirstItem('discard');

  expect(device.state.records).toMatchObject([
    {title: 'A', syncState: 'synced'},
  ]);
});

it('keeps the edit of a refused create that an earlier attempt had stored', async () => {
  const route = 'POST /records';
  device.connection.addFault({kind: 'lostResponse'}, {route});
  device.connection.addFault(REFUSED, {route});
  const record = await device.createRecord({title: 'A'});
  await device.sync();
  await device.updateRecord(record, {title: 'B'});

  expect(device.state.syncQueue).toMatchObject([
    {status: 'editConflict', record: {title: 'B'}, theirs: {title: 'A'}},
  ]);
});

it('treats a replayed create of a deleted record as done', async () => {
  device.connection.addFault({kind: 'lostResponse'}, {route: 'POST /records'});
  await device.account.records.create(buildFields());
  await environment.advanceTime(0);
  const otherDevice = await environment.launchSignedInDevice();
  await otherDevice.deleteRecord(otherDevice.state.records[0]);
  await device.sync();

  expect(device.titles).toEqual([]);
  expect(device.state.syncQueue).toEqual([]);
});
