import fc from 'fast-check';
import {parseDistanceKm} from '../../../src/domain/validation';

describe('parseDistanceKm', () => {
  it.each([
    ['10', 10],
    ['10.0', 10],
    ['10,5', 10.5],
    ['10 km', 10],
    ['１０', 10],
    ['9,9', 9.9],
    ['9.9999', 9.9999],
    ['42.195', 42.195],
    ['１０．５ｋｍ', 10.5],
    ['10㎞', 10],
    ['10K', 10],
    ['10 킬로미터', 10],
    ['5키로', 5],
    [' 10. ', 10],
    ['.5', 0.5],
    ['+3', 3],
    ['0,500', 0.5],
    ['1,200.5', 1200.5],
    ['40000', 40000],
    ['10.000000000', 10],
    ['', null],
    ['\u3000', null],
  ])('reads "%s" as %s', (text, value) => {
    expect(parseDistanceKm(text)).toEqual({isValid: true, value});
  });

  it.each([
    ['42,195', 'ambiguous_comma'],
    ['1,200 km', 'ambiguous_comma'],
    ['0', 'too_small'],
    ['0,0', 'too_small'],
    ['-1', 'too_small'],
    ['−1', 'too_small'],
    ['1e3', 'not_a_number'],
    ['1,2,3', 'not_a_number'],
    ['1.2.3', 'not_a_number'],
    ['1 0', 'not_a_number'],
    ['0x10', 'not_a_number'],
    ['Infinity', 'not_a_number'],
    ['.', 'not_a_number'],
    ['km', 'not_a_number'],
    ['500m', 'unsupported_unit'],
    ['3 miles', 'unsupported_unit'],
    ['10²', 'unsupported_unit'],
    ['40000.1', 'too_large'],
    ['1,000,000', 'too_large'],
    ['9.99999999999999999999', 'too_many_decimals'],
  ])('refuses "%s" with %s', (text, error) => {
    expect(parseDistanceKm(text)).toEqual({isValid: false, error});
  });

  it('refuses a number that overflows a double', () => {
    expect(parseDistanceKm('9'.repeat(400)).error).toBe('too_large');
  });

  it('reads back every stored distance as the edit form shows it', () => {
    fc.assert(
      fc.property(fc.bigInt({min: 1n, max: 40_000_000_000n}), millimeters => {
        const value = Number(millimeters) / 1e6;

        expect(parseDistanceKm(String(value))).toEqual({isValid: true, value});
      }),
      {seed: 1},
    );
  });
});
