import {generateHistory} from '../../../dev/sampleData/generateHistory';
import {
  addRecordToSummary,
  previewUnlocks,
  summarizeActivity,
} from '../../../src/domain/rules';
import {buildRecord, buildVisit, TODAY} from '../../support/builders';

function previewIds(otherRecords, record, unlockedIds = ['first_record']) {
  const summary = summarizeActivity(otherRecords, []);
  return previewUnlocks(summary, record, new Set(unlockedIds), TODAY).map(
    ({id}) => id,
  );
}

describe('previewUnlocks', () => {
  it('lists what a new record would unlock, in catalog order', () => {
    const record = buildRecord({categoryId: 'exercise', distanceKm: 10});

    expect(previewIds([], record, [])).toEqual([
      'exercise_1',
      'exercise_5km',
      'exercise_10km',
      'first_record',
    ]);
  });

  it('counts the previewed record towards a total', () => {
    expect(previewIds(Array(9).fill(buildRecord()), buildRecord())).toEqual([
      'records_10',
    ]);
  });

  it('finds the streak that a backdated record would complete', () => {
    const records = [buildRecord({date: '2027-01-08'}), buildRecord()];

    expect(previewIds(records, buildRecord({date: '2027-01-09'}))).toEqual([
      'streak_3',
    ]);
  });
});

describe('addRecordToSummary', () => {
  const records = generateHistory({recordCount: 250, today: TODAY, seed: 1});
  const visits = [buildVisit()];

  it('gives the same summary as a full scan', () => {
    const summary = records.reduce(
      addRecordToSummary,
      summarizeActivity([], visits),
    );

    expect(summary).toEqual(summarizeActivity(records, visits));
  });

  it('leaves its argument unchanged', () => {
    const summary = summarizeActivity(records, visits);

    addRecordToSummary(
      summary,
      buildRecord({
        categoryId: 'travel',
        date: '2027-01-11',
        distanceKm: 9000,
        eventTypes: ['camping'],
      }),
    );

    expect(summary).toEqual(summarizeActivity(records, visits));
  });
});
