import * as v from 'valibot';
import {recordSchema} from '../../src/services/schemas';
import {buildRecord} from '../support/builders';

describe('recordSchema', () => {
  it('accepts a record with every optional field', () => {
    const record = buildRecord({
      note: 'Note',
      distanceKm: 1.5,
      qualificationCode: '1320',
      eventTypes: ['cooking'],
    });

    expect(v.is(recordSchema, record)).toBe(true);
  });

  it.each(Object.keys(buildRecord()))('refuses a record without %s', key => {
    expect(v.is(recordSchema, buildRecord({[key]: undefined}))).toBe(false);
  });

  it.each([
    null,
    'text',
    buildRecord({categoryId: 'region'}),
    buildRecord({date: '2027-13-01'}),
    buildRecord({distanceKm: '10'}),
    buildRecord({eventTypes: [1]}),
  ])('refuses invalid value %#', value => {
    expect(v.is(recordSchema, value)).toBe(false);
  });
});
