import vectors from '../../../catalog/rule-vectors.json';
import {achievements, findDistrictByCode} from '../../../src/domain/catalog';
import {findNewUnlocks, summarizeActivity} from '../../../src/domain/rules';
import {buildRecord, listDatesEndingAt} from '../../support/builders';

function expandRecord({repeatCount = 1, consecutiveDayCount = 1, ...fields}) {
  return listDatesEndingAt(fields.date, consecutiveDayCount).flatMap(date =>
    Array(repeatCount).fill(buildRecord({...fields, date})),
  );
}

function getExpectedIds(vectorName) {
  return vectors.find(({name}) => name === vectorName).expectedNewIds;
}

describe('rule vectors', () => {
  it.each(vectors)('$name', vector => {
    const summary = summarizeActivity(
      vector.records.flatMap(expandRecord),
      vector.visits.map(findDistrictByCode),
    );

    const unlocks = findNewUnlocks(
      summary,
      new Set(vector.unlockedIds),
      vector.today,
    );

    expect(unlocks.map(({id}) => id)).toEqual(vector.expectedNewIds);
  });

  it.each(achievements)('cover both sides of the threshold of $id', ({id}) => {
    expect(getExpectedIds(`${id}: below threshold`)).not.toContain(id);
    expect(getExpectedIds(`${id}: at threshold`)).toContain(id);
  });
});
