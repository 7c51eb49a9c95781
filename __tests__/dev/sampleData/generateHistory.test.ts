import {
  generateHistory,
  generateVisits,
} from '../../../dev/sampleData/generateHistory';
import {findDistrictByName} from '../../../src/domain/catalog';
import {findDayRuns, getCurrentStreak} from '../../../src/domain/streak';
import {findRecordErrors} from '../../../src/domain/validation';

const today = '2027-01-10';

function generateRecords(recordCount, overrides = {}) {
  return generateHistory({recordCount, today, seed: 1, ...overrides});
}

describe('generateHistory', () => {
  it.each([0, 1, 2, 250])('returns exactly %i records', recordCount => {
    expect(generateRecords(recordCount)).toHaveLength(recordCount);
  });

  it('repeats for the same seed', () => {
    expect(generateRecords(50)).toEqual(generateRecords(50));
  });

  it('differs for another seed', () => {
    expect(generateRecords(50, {seed: 2})).not.toEqual(generateRecords(50));
  });

  it.each(['ko', 'en'])('returns only valid records in %s', language => {
    const errors = generateRecords(3000, {language}).flatMap(record =>
      Object.entries(findRecordErrors(record, {today})),
    );

    expect(errors).toEqual([]);
  });

  it.each([
    [250, '2026-01'],
    [10_000, '2017-01'],
  ])('starts %i records in %s', (recordCount, month) => {
    expect(generateRecords(recordCount)[0].date).toContain(month);
  });

  it('ends with a current streak', () => {
    const runs = findDayRuns(generateRecords(10_000).map(({date}) => date));

    expect(getCurrentStreak(runs, today)).toBe(23);
  });

  it('earns each qualification once', () => {
    const codes = generateRecords(10_000).flatMap(
      record => record.qualificationCode ?? [],
    );

    expect(codes).toEqual(['1320', '7910', '7893', '7875', '9630']);
  });
});

describe('generateVisits', () => {
  it('returns distinct catalog districts', () => {
    const visits = generateVisits({recordCount: 10_000, today, seed: 1});
    const codes = visits.map(
      ({province, district}) => findDistrictByName(province, district).code,
    );

    expect(new Set(codes).size).toBe(100);
  });
});
