import type {ParseResult} from './result';
import {normalizeText, toHalfWidth} from './text';

export const MAX_DISTANCE_KM = 40_000;

/** Within this precision a distance converts to a double and back to the same digits. */
export const MAX_DISTANCE_DECIMAL_COUNT = 6;

export type DistanceError =
  | 'not_a_number'
  | 'ambiguous_comma'
  | 'unsupported_unit'
  | 'too_many_decimals'
  | 'too_small'
  | 'too_large';

const QUANTITY = /^([+\-−]?)([\d.,]+)([^\d.,]*)$/;
const KILOMETER_UNIT =
  /^(|k|kms?|㎞|kilomet(er|re)s?|킬로|키로|킬로미터|키로미터)$/i;
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DECIMAL = /^(\d+(\.\d*)?|\.\d+)$/;
const EXCESS_DECIMALS = new RegExp(
  `\\.\\d{${MAX_DISTANCE_DECIMAL_COUNT}}0*[1-9]`,
);

/**
 * Parses a typed distance in kilometres, without rounding. Blank text is null.
 * `42,195` is refused because its comma may separate decimals or thousands.
 */
export function parseDistanceKm(
  text: string,
): ParseResult<number | null, DistanceError> {
  const normalizedText = toHalfWidth(normalizeText(text));
  if (normalizedText === '') {
    return {isValid: true, value: null};
  }
  const [, sign, digits = '', unit = ''] = QUANTITY.exec(normalizedText) ?? [];
  const decimal = GROUPED_THOUSANDS.test(digits)
    ? digits.replace(/,/g, '')
    : digits.replace(',', '.');
  const value = Number(decimal) * (sign === '' || sign === '+' ? 1 : -1);

  const error =
    findNotationError(digits, decimal, unit.trim()) ??
    findDistanceRangeError(value);
  return error ? {isValid: false, error} : {isValid: true, value};
}

export function findDistanceRangeError(
  distanceKm: number,
): DistanceError | undefined {
  if (distanceKm > MAX_DISTANCE_KM) {
    return 'too_large';
  }
  return distanceKm > 0 ? undefined : 'too_small';
}

function findNotationError(
  digits: string,
  decimal: string,
  unit: string,
): DistanceError | undefined {
  if (!DECIMAL.test(decimal)) {
    return 'not_a_number';
  }
  if (!KILOMETER_UNIT.test(unit)) {
    return 'unsupported_unit';
  }
  if (AMBIGUOUS_COMMA.test(digits)) {
    return 'ambiguous_comma';
  }
  return EXCESS_DECIMALS.test(decimal) ? 'too_many_decimals' : undefined;
}
