import {listDatesEndingAt} from '../../support/builders';
import {setUpEnvironment} from '../support/TestDevice';

const environment = setUpEnvironment();

async function launchAt(now) {
  environment.clock.setNow(now);
  return environment.launchSignedUpDevice();
}

async function createRecordsOn(device, dates) {
  for (const date of dates) {
    await device.createRecord({date});
  }
}

async function moveClock(device, now) {
  environment.clock.setNow(now);
  await device.emitForeground();
}

describe('after a move to a zone where it is still yesterday', () => {
  const dates = listDatesEndingAt('2027-01-10', 3);
  let device;

  beforeEach(async () => {
    device = await launchAt('2027-01-10T12:00:00+09:00');
    await createRecordsOn(device, dates);
    environment.clock.timeZone = 'Pacific/Honolulu';
    await device.emitForeground();
  });

  it('shifts no date', () => {
    expect(device.state.records.map(({date}) => date)).toEqual(dates);
  });

  it("uploads an edit of tomorrow's record", async () => {
    await device.updateRecord(device.state.records[0], {title: 'Edited'});

    expect(environment.listServerTitles()).toContain('Edited');
  });

  it('counts the whole streak once the date arrives', async () => {
    expect(device.streakDayCount).toBe(2);
    await moveClock(device, '2027-01-10T00:01:00-10:00');
    expect(device.streakDayCount).toBe(3);
  });
});

it('keeps the streak across a clock change', async () => {
  environment.clock.timeZone = 'America/New_York';
  const device = await launchAt('2027-03-15T00:30:00-04:00');
  await createRecordsOn(device, ['2027-03-13', '2027-03-14']);

  expect(device.streakDayCount).toBe(2);
});

it('saves the given date when midnight passed while the form was open', async () => {
  const device = await launchAt('2027-01-09T23:59:00+09:00');
  const {today} = device.services.device.store.getState();
  await environment.advanceTime(120_000);

  expect(await device.createRecord({date: today})).toMatchObject({
    date: '2027-01-09',
    syncState: 'synced',
  });
});

it('changes today at midnight without a foreground event', async () => {
  const device = await launchAt('2027-01-09T22:58:30+09:00');
  await environment.advanceTime(90_000);
  await environment.advanceTime(3_599_999);
  expect(device.services.device.store.getState().today).toBe('2027-01-09');

  await environment.advanceTime(1);
  expect(device.services.device.store.getState().today).toBe('2027-01-10');
});

it('ends the streak offline after a day without a record', async () => {
  const device = await launchAt('2027-01-08T12:00:00+09:00');
  await createRecordsOn(device, listDatesEndingAt('2027-01-08', 10));
  await device.setOnline(false);

  await moveClock(device, '2027-01-09T12:00:00+09:00');
  expect(device.streakDayCount).toBe(10);
  await moveClock(device, '2027-01-10T12:00:00+09:00');
  expect(device.streakDayCount).toBe(0);
});

it('confirms a week logged offline with the date of its last write', async () => {
  const device = await launchAt('2027-01-01T12:00:00+09:00');
  await device.setOnline(false);
  for (const date of listDatesEndingAt('2027-01-07', 7).reverse()) {
    await moveClock(device, `${date}T12:00:00+09:00`);
    await device.createRecord({date});
  }
  await moveClock(device, '2027-01-10T12:00:00+09:00');
  await device.setOnline(true);

  expect(device.state.unlocksById.get('streak_7')).toMatchObject({
    isProvisional: false,
    unlockedAt: '2027-01-07T03:00:00.000Z',
  });
});
