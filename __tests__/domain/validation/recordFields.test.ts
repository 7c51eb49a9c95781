import {findRecordErrors} from '../../../src/domain/validation';
import {buildRecord, TODAY} from '../../support/builders';

describe('findRecordErrors', () => {
  it('returns no keys for a valid record', () => {
    expect(findRecordErrors(buildRecord(), {today: TODAY})).toStrictEqual({});
  });

  it.each([
    [{categoryId: 'region'}, {categoryId: 'unknown'}],
    [{title: '  '}, {title: 'required'}],
    [{distanceKm: 0}, {distanceKm: 'too_small'}],
    [{distanceKm: NaN}, {distanceKm: 'too_small'}],
    [{distanceKm: 40_000.5}, {distanceKm: 'too_large'}],
    [{qualificationCode: '1320'}, {qualificationCode: 'not_allowed'}],
    [
      {categoryId: 'qualification', qualificationCode: '0000'},
      {qualificationCode: 'unknown'},
    ],
    [{eventTypes: ['summit']}, {eventTypes: 'unknown'}],
    [{eventTypes: ['constructor']}, {eventTypes: 'unknown'}],
  ])('refuses %p', (overrides, expected) => {
    expect(findRecordErrors(buildRecord(overrides), {today: TODAY})).toEqual(
      expected,
    );
  });
});
