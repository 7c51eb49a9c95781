import fc from 'fast-check';
import {addCalendarDays} from '../../../src/domain/dates';
import {summarizeActivity} from '../../../src/domain/rules';
import {buildFields} from '../../support/builders';
import {setUpEnvironment} from '../support/TestDevice';

const environment = setUpEnvironment();
let device;

beforeEach(async () => {
  device = await environment.launchSignedUpDevice();
});

it('lists records by date and then by creation time, newest first', async () => {
  for (const [title, date] of [
    ['Second', '2027-01-10'],
    ['Third', '2020-05-01'],
    ['First', '2027-01-10'],
  ]) {
    await device.createRecord({title, date});
    await environment.advanceTime(1000);
  }

  expect(device.titles).toEqual(['First', 'Second', 'Third']);
});

it('keeps the object of a record that a save does not change', async () => {
  const record = await device.createRecord({date: '2020-05-01'});
  await device.createRecord();

  expect(device.state.records[1]).toBe(record);
});

it('keeps an unlock after its record is deleted', async () => {
  await device.deleteRecord(await device.createRecord());

  expect(device.titles).toEqual([]);
  expect(device.state.unlockedIds.has('first_record')).toBe(true);
});

it('does not count an edited record twice', async () => {
  environment.seedRecords(9);
  await device.sync();
  await device.setOnline(false);
  await device.updateRecord(device.state.records[0], {title: 'Edited'});

  expect(device.state.unlockedIds.has('records_10')).toBe(false);
});

it('unlocks provisionally from an edit', async () => {
  await device.setOnline(false);
  const record = await device.createRecord({
    categoryId: 'exercise',
    distanceKm: 9.9,
  });
  expect(device.state.unlockedIds.has('exercise_10km')).toBe(false);

  await device.updateRecord(record, {distanceKm: 10});
  expect(device.state.unlockedIds.has('exercise_10km')).toBe(true);
});

it('grants no provisional unlock before the book has loaded', async () => {
  const newDevice = await environment.launchDevice();
  newDevice.connection.holdNext('GET /book');
  await newDevice.signIn();
  await newDevice.createRecord();

  expect(newDevice.state.unlockedIds.size).toBe(0);
});

it('stores each of several concurrent saves', async () => {
  await device.setOnline(false);
  await Promise.all(
    ['A', 'B', 'C'].map(title =>
      device.account.records.create(buildFields({title})),
    ),
  );
  await device.launch();

  expect(device.titles.sort()).toEqual(['A', 'B', 'C']);
});

it('keeps the list and the summary equal to those rebuilt from storage', async () => {
  const step = fc.record({
    action: fc.constantFrom('create', 'update', 'delete', 'toggleNetwork'),
    index: fc.nat(20),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, {maxLength: 20}), async steps => {
      for (const {action, index} of steps) {
        const {records} = device.state;
        const record = records[index % records.length];
        const date = addCalendarDays('2027-01-10', -index);
        if (action === 'toggleNetwork') {
          await device.setOnline(device.connection.isOffline);
        } else if (action === 'create' || !record) {
          await device.createRecord({date});
        } else if (action === 'update') {
          await device.updateRecord(record, {date});
        } else {
          await device.deleteRecord(record);
        }
      }
      const {records, summary} = device.state;
      await device.launch();

      expect(device.state.records).toEqual(records);
      expect(summary).toEqual(summarizeActivity(records, []));
    }),
    {seed: 1, numRuns: 20},
  );
}, 30_000);
