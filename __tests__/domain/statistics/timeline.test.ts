import {buildTimeline, listYearsWithData} from '../../../src/domain/statistics';
import {buildRecord, buildUnlock, buildVisit} from '../../support/builders';

const record = buildRecord({date: '2016-02-29'});
const visit = buildVisit({firstVisitedOn: '2025-12-31'});

function buildHistory(unlocks) {
  return {records: [record], visits: [visit], unlocks};
}

function listIds(unlocks, period = 'all') {
  return buildTimeline(buildHistory(unlocks), period).map(
    ({achievement}) => achievement.id,
  );
}

describe('buildTimeline', () => {
  const visitUnlock = buildUnlock({
    achievementId: 'region_all_clear',
    triggerType: 'cumulative',
    triggerId: visit.id,
  });

  it('dates an unlock by its record', () => {
    expect(buildTimeline(buildHistory([buildUnlock()]), 'all')).toMatchObject([
      {date: '2016-02-29', record, visit: null},
    ]);
  });

  it('dates a cumulative unlock by its visit', () => {
    expect(buildTimeline(buildHistory([visitUnlock]), 'all')).toMatchObject([
      {date: '2025-12-31', record: null, visit},
    ]);
  });

  it('falls back to the local unlock date when the record was deleted', () => {
    const unlockedAt = new Date(2027, 0, 1, 0, 30).toISOString();
    const unlocks = [buildUnlock({triggerId: 'deleted', unlockedAt})];

    expect(buildTimeline(buildHistory(unlocks), 'all')).toMatchObject([
      {date: '2027-01-01', record: null, visit: null},
    ]);
  });

  it('puts the newest trigger first', () => {
    expect(listIds([buildUnlock(), visitUnlock])).toEqual([
      'region_all_clear',
      'first_record',
    ]);
  });

  it('keeps catalog order for unlocks made together', () => {
    expect(
      listIds([buildUnlock(), buildUnlock({achievementId: 'exercise_1'})]),
    ).toEqual(['exercise_1', 'first_record']);
  });

  it('filters by the year of the trigger', () => {
    expect(listIds([buildUnlock(), visitUnlock], 2016)).toEqual([
      'first_record',
    ]);
  });

  it('leaves out an achievement that the catalog lacks', () => {
    expect(listIds([buildUnlock({achievementId: 'added_later'})])).toEqual([]);
  });
});

describe('listYearsWithData', () => {
  it('lists the years of records, visits and timeline entries, newest first', () => {
    expect(
      listYearsWithData(buildHistory([buildUnlock({triggerId: 'deleted'})])),
    ).toEqual([2027, 2025, 2016]);
  });
});
