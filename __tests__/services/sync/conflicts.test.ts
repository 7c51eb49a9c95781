import {flushPromises, setUpEnvironment} from '../support/TestDevice';

const environment = setUpEnvironment();
let device;
let otherDevice;
let record;

beforeEach(async () => {
  device = await environment.launchSignedUpDevice();
  record = await device.createRecord({title: 'Original'});
  otherDevice = await environment.launchSignedInDevice();
});

function editElsewhere(title) {
  return otherDevice.updateRecord(otherDevice.state.records[0], {title});
}

describe('an edit of a record edited elsewhere', () => {
  beforeEach(async () => {
    await editElsewhere('Theirs');
    await device.updateRecord(record, {title: 'Mine'});
  });

  it('offers both versions', () => {
    expect(device.state.syncQueue).toMatchObject([
      {
        status: 'editConflict',
        record: {title: 'Mine'},
        theirs: {title: 'Theirs'},
      },
    ]);
  });

  it.each([
    ['keepMine', ['Mine']],
    ['discard', ['Theirs']],
    ['saveAsNew', ['Mine', 'Theirs']],
  ])('converges after %s', async (action, expectedTitles) => {
    await device.resolveFirstItem(action);
    await otherDevice.sync();

    expect(device.titles.sort()).toEqual(expectedTitles);
    expect(otherDevice.state.records).toEqual(device.state.records);
  });

  it('saves one copy when saveAsNew is tapped twice', async () => {
    const [item] = device.state.syncQueue;
    const {records} = device.account;
    await Promise.all([records.saveAsNew(item), records.saveAsNew(item)]);
    await flushPromises();

    expect(environment.listServerTitles()).toEqual(['Theirs', 'Mine']);
  });

  it('conflicts again when the server has a version that the user has not seen', async () => {
    await editElsewhere('Newer');
    await device.resolveFirstItem('keepMine');

    expect(device.state.syncQueue).toMatchObject([{theirs: {title: 'Newer'}}]);
  });

  it('stays a conflict when the user edits it again', async () => {
    await device.updateRecord(device.state.records[0], {title: 'Mine again'});

    expect(environment.listServerTitles()).toEqual(['Theirs']);
    expect(device.state.syncQueue).toMatchObject([
      {status: 'editConflict', record: {title: 'Mine again'}},
    ]);
  });

  it('stops offering their version once it is deleted', async () => {
    await otherDevice.deleteRecord(otherDevice.state.records[0]);
    await device.sync();

    expect(device.state.syncQueue).toMatchObject([
      {status: 'deletedElsewhere', record: {title: 'Mine'}},
    ]);
  });
});

it('conflicts when a pull changed the record while its form was open', async () => {
  await editElsewhere('Theirs');
  await device.sync();
  await device.updateRecord(record, {title: 'Mine'});

  expect(device.state.syncQueue).toMatchObject([{status: 'editConflict'}]);
});

describe('an offline edit of a record deleted elsewhere', () => {
  beforeEach(async () => {
    await otherDevice.deleteRecord(record);
    await device.setOnline(false);
    await device.updateRecord(record, {title: 'Mine'});
    await device.setOnline(true);
  });

  it('leaves the record deleted and keeps the text', () => {
    expect(environment.listServerTitles()).toEqual([]);
    expect(device.state.syncQueue).toMatchObject([
      {status: 'deletedElsewhere', record: {title: 'Mine'}},
    ]);
  });

  it('can be saved as a new record', async () => {
    await device.resolveFirstItem('saveAsNew');

    expect(environment.listServerTitles()).toEqual(['Mine']);
    expect(device.state.records[0].id).not.toBe(record.id);
  });

  it('can be discarded', async () => {
    await device.resolveFirstItem('discard');

    expect(device.titles).toEqual([]);
  });
});

describe('a delete of a record edited elsewhere', () => {
  beforeEach(async () => {
    await editElsewhere('Theirs');
    await device.deleteRecord(record);
  });

  it('shows their version and asks again', () => {
    expect(device.state.records).toMatchObject([
      {title: 'Theirs', syncState: 'failed'},
    ]);
    expect(device.state.syncQueue).toMatchObject([{status: 'deleteConflict'}]);
  });

  it.each([
    ['keepMine', []],
    ['discard', ['Theirs']],
  ])('converges after %s', async (action, expectedTitles) => {
    await device.resolveFirstItem(action);

    expect(device.titles).toEqual(expectedTitles);
    expect(environment.listServerTitles()).toEqual(expectedTitles);
  });

  it('accepts an edit of their version instead', async () => {
    await device.updateRecord(device.state.records[0], {title: 'Merged'});

    expect(environment.listServerTitles()).toEqual(['Merged']);
  });
});

describe('an edit that equals the version stored elsewhere', () => {
  beforeEach(() => editElsewhere('Same'));

  it('is synced without asking the user', async () => {
    await device.updateRecord(record, {title: 'Same'});

    expect(device.state.records).toMatchObject([
      {title: 'Same', syncState: 'synced'},
    ]);
    expect(environment.listServerTitles()).toEqual(['Same']);
  });

  it('remains a valid base for the edit queued behind it', async () => {
    device.adapters.network.setOnline(false);
    await device.updateRecord(record, {title: 'Same'});
    await device.updateRecord(device.state.records[0], {title: 'Later'});
    device.adapters.network.setOnline(true);
    await device.sync();

    expect(device.state.syncQueue).toEqual([]);
    expect(environment.listServerTitles()).toEqual(['Later']);
  });
});
