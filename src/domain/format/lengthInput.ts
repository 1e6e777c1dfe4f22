import { normalizeMetres, toMetres, toMicrometres } from './exactNumbers';
import { isInRange, type Range } from '../limits';
import {
  formatShortestDecimal,
  pluralizeNoun,
  type NumberSeparators,
} from './numberFormat';
import type { Result } from '../Result';
import { toScaledInteger, type LengthUnit } from './units';

const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const SIGNED_NUMBER = /^([-+]?) ?(.*)$/;
const DECIMAL_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
/** Groups of three digits with one separator, then an optional fraction with another. */
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const GROUP_SIZE = 3;

/** Maps the characters that keypads and pasted text produce to ASCII. */
function toAscii(text: string): string {
  return text
    .replace(DIRECTION_MARKS, '')
    .replace(ARABIC_INDIC_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    .replace(/[\u2212\u2013]/g, '-')
    .replace(/\u066b/g, '.')
    .replace(/[\u066c\u2019]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

function removeSuffix(text: string, suffix: string): string {
  return text.toLowerCase().endsWith(suffix)
    ? text.slice(0, -suffix.length).trim()
    : text;
}

/** Parses typed text into metres. It checks the syntax and the decimal count, but no range. */
export function parseLength(
  text: string,
  unit: LengthUnit,
  missingMessage: string,
): Result<number> {
  const [, sign, digits] = SIGNED_NUMBER.exec(
    removeSuffix(toAscii(text), unit.symbol),
  )!;
  if (digits === '') {
    return { error: missingMessage };
  }

  // Where three decimals are valid (km, mi), "1,200" is a fraction and not a thousands group.
  const allowsGrouping = unit.inputDecimalCount < GROUP_SIZE;
  const grouped = allowsGrouping ? GROUPED_NUMBER.exec(digits) : null;
  const decimal = DECIMAL_NUMBER.exec(
    grouped ? `${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? ''}` : digits,
  );
  if (decimal === null || !/\d/.test(digits)) {
    return { error: `Enter a number of ${unit.spokenPlural}` };
  }

  const [, integer, fraction = ''] = decimal;
  // "0.500" m is neither a valid group nor clearly half a metre.
  const isAmbiguous =
    allowsGrouping && !grouped && fraction.length === GROUP_SIZE;
  if (
    isAmbiguous ||
    fraction.replace(/0+$/, '').length > unit.inputDecimalCount
  ) {
    const places = pluralizeNoun('place', unit.inputDecimalCount);
    return { error: `Use at most ${unit.inputDecimalCount} decimal ${places}` };
  }
  const value = Number(`${sign}0${integer}.${fraction}0`);
  return { value: normalizeMetres(value * toMetres(unit.sizeUm)) };
}

/** "0 to 310.68 mi". The bounds round inward, so that both are accepted as shown. */
export function formatRange(
  rangeM: Range,
  unit: LengthUnit,
  separators: NumberSeparators,
): string {
  const decimalCount = unit.displayDecimalCount;
  const stepUm = unit.sizeUm / 10 ** decimalCount;
  const [min, max] = [
    Math.ceil(toMicrometres(rangeM.min) / stepUm),
    Math.floor(toMicrometres(rangeM.max) / stepUm),
  ].map(bound => formatShortestDecimal(bound, decimalCount, separators));
  return `${min} to ${max}\u00a0${unit.symbol}`;
}

export function checkRange(
  metres: number,
  rangeM: Range,
  unit: LengthUnit,
  separators: NumberSeparators,
): Result<number> {
  return isInRange(metres, rangeM)
    ? { value: metres }
    : { error: `Enter ${formatRange(rangeM, unit, separators)}` };
}

/** The text that prefills a field. It has no grouping, which km and mi would misread. */
export function formatLengthInput(
  metres: number,
  unit: LengthUnit,
  { decimalSeparator }: NumberSeparators,
): string {
  const decimalCount = unit.inputDecimalCount;
  return formatShortestDecimal(
    toScaledInteger(metres, unit, decimalCount),
    decimalCount,
    {
      decimalSeparator,
      groupingSeparator: '',
    },
  );
}

export function toggleSign(text: string): string {
  const [, sign, digits] = SIGNED_NUMBER.exec(toAscii(text))!;
  return sign === '-' ? digits : `-${digits}`;
}
