import {addCalendarDays} from '../../../src/domain/dates';
import {flushPromises, setUpEnvironment} from '../support/TestDevice';

const environment = setUpEnvironment();
let device;

beforeEach(async () => {
  device = await environment.launchSignedUpDevice();
});

/** Signs in on a new device and holds its request for the second page. */
async function startDownload() {
  const newDevice = await environment.launchDevice();
  const firstPage = newDevice.connection.holdNext('GET /records');
  const secondPage = newDevice.connection.holdNext('GET /records');
  firstPage.release();
  await newDevice.signIn();
  return {newDevice, secondPage};
}

it('shows identical records, visits and unlocks on a second device', async () => {
  await device.createRecord({categoryId: 'exercise', distanceKm: 10});
  await device.account.regions.checkNow();
  await device.sync();
  const {state} = await environment.launchSignedInDevice();

  expect(state.records).toEqual(device.state.records);
  expect(state.visits).toEqual(device.state.visits);
  expect(state.unlocksById).toEqual(device.state.unlocksById);
  expect(state.unlocksById.size).toBe(5);
});

it('pulls the book, the settings, the regions and then the records', async () => {
  device.connection.requests.length = 0;
  await device.sync();

  expect(device.connection.requests.map(({path}) => path)).toEqual([
    '/book',
    '/settings',
    '/regions',
    '/records',
  ]);
});

it('changes nothing that screens read when a pull brings nothing new', async () => {
  await device.createRecord();
  const previous = device.state;
  await environment.advanceTime(1000);
  await device.sync();

  for (const key of [
    'records',
    'summary',
    'unlocksById',
    'settings',
    'visits',
  ]) {
    expect(device.state[key]).toBe(previous[key]);
  }
});

it('replaces the cache when the server cannot honour the cursor', async () => {
  await device.createRecord({title: 'Lost in the restore'});
  environment.server.getAccount('mina').records.rowsById.clear();
  environment.seedRecords(1, () => ({title: 'Restored'}));
  device.connection.addFault(
    {kind: 'status', status: 410, body: {code: 'cursor_invalid'}},
    {route: 'GET /records'},
  );
  await device.sync();
  await device.setOnline(false);
  await device.launch();

  expect(device.titles).toEqual(['Restored']);
});

it('ends a provisional unlock that the server did not grant', async () => {
  environment.seedRecords(9);
  await device.sync();
  const otherDevice = await environment.launchSignedInDevice();
  await otherDevice.deleteRecord(otherDevice.state.records[0]);
  await device.setOnline(false);
  await device.createRecord();
  expect(device.state.unlockedIds.has('records_10')).toBe(true);

  await device.setOnline(true);
  expect(device.state.unlockedIds.has('records_10')).toBe(false);
});

describe('a first download', () => {
  beforeEach(() => {
    environment.seedRecords(1200, index => ({
      date: addCalendarDays('2027-01-10', index - 1199),
    }));
  });

  it('reports its progress', async () => {
    const {newDevice} = await startDownload();

    expect(newDevice.state).toMatchObject({
      confirmedRecordCount: 500,
      book: {recordCount: 1200},
      download: {isComplete: false},
    });
  });

  it("shows the server's streak meanwhile", async () => {
    const {newDevice} = await startDownload();

    expect(newDevice.streakDayCount).toBe(1200);
  });

  it('resumes from the stored cursor after a restart', async () => {
    const {newDevice} = await startDownload();
    newDevice.connection.requests.length = 0;
    await newDevice.launch();

    expect(
      newDevice.connection
        .findRequests('GET /records')
        .map(({query}) => query.cursor),
    ).toEqual(['500', '1000']);
    expect(newDevice.state.records).toHaveLength(1200);
  });

  it('uploads a new record before the remaining pages', async () => {
    const {newDevice, secondPage} = await startDownload();
    await newDevice.createRecord({title: 'New'});
    newDevice.connection.holdNext('GET /records');
    secondPage.release();
    await flushPromises();

    expect(environment.listServerTitles()).toContain('New');
    expect(newDevice.state.download.isComplete).toBe(false);
  });
});

it('lists every stored page when a download is interrupted', async () => {
  environment.seedRecords(3000);
  await device.sync();
  environment.seedRecords(600);
  device.connection.holdNext('GET /records').release();
  device.connection.addFault({kind: 'lostRequest'}, {route: 'GET /records'});
  await device.sync();

  expect(device.state.records).toHaveLength(3500);
});
