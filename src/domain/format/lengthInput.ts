import { isInRange, type Range } from '../limits';
import type { Result } from '../Result';
import { toMicrometres } from './exactNumbers';
import {
  formatShortestDecimal,
  pluralizeNoun,
  type NumberSeparators,
} from './numberFormat';
import {
  ARABIC_DECIMAL_MARK,
  parseGrouped,
  parseUngrouped,
  splitLength,
  splitSign,
  toNumber,
  type Numeral,
} from './numberText';
import { convertToMetres, toScaledInteger, type LengthUnit } from './units';

const GROUP_SIZE = 3;

/** Where three decimals are valid (km, mi), "1,200" is a fraction and not a thousands group. */
export function allowsGrouping(unit: LengthUnit): boolean {
  return unit.inputDecimalCount < GROUP_SIZE;
}

/** Whether `numeral` could also be a whole number with one thousands group. */
function isAmbiguous(
  { integer, fraction, decimalMark }: Numeral,
  { decimalSeparator }: NumberSeparators,
): boolean {
  return (
    (decimalMark === decimalSeparator || decimalMark === ARABIC_DECIMAL_MARK) &&
    fraction.length === GROUP_SIZE &&
    /^[1-9]\d{0,2}$/.test(integer)
  );
}

/** "Is this 7,065 m or 7.065 m? Type 7065 or 7.1". */
function describeAmbiguity(
  { integer, fraction }: Numeral,
  unit: LengthUnit,
  separators: NumberSeparators,
): string {
  const whole = Number(integer + fraction);
  const [large, small] = [0, GROUP_SIZE].map(
    decimalCount =>
      `${formatShortestDecimal(whole, decimalCount, separators)}\u00a0${unit.symbol}`,
  );
  const typeableSmall = formatLengthInput(
    convertToMetres(whole / 1000, unit),
    unit,
    separators,
  );
  return `Is this ${large} or ${small}? Type ${whole} or ${typeableSmall}`;
}

/** Parses typed text into metres, from its own unit if it has one. It checks the syntax and the decimal count, but no range. */
export function parseLength(
  text: string,
  fieldUnit: LengthUnit,
  separators: NumberSeparators,
  missingMessage: string,
): Result<number> {
  const { sign, digits, unit = fieldUnit } = splitLength(text);
  if (digits === '') {
    return { error: missingMessage };
  }

  const ungrouped = parseUngrouped(digits);
  if (allowsGrouping(unit) && ungrouped && isAmbiguous(ungrouped, separators)) {
    return { error: describeAmbiguity(ungrouped, unit, separators) };
  }
  const numeral = (allowsGrouping(unit) && parseGrouped(digits)) || ungrouped;
  if (numeral === undefined) {
    return { error: `Enter a number of ${unit.spokenPlural}` };
  }

  // "0.500" m is neither a valid group nor clearly half a metre.
  const resemblesGroup =
    allowsGrouping(unit) &&
    numeral === ungrouped &&
    numeral.fraction.length === GROUP_SIZE;
  if (
    resemblesGroup ||
    /[1-9]/.test(numeral.fraction.slice(unit.inputDecimalCount))
  ) {
    const places = pluralizeNoun('place', unit.inputDecimalCount);
    return { error: `Use at most ${unit.inputDecimalCount} decimal ${places}` };
  }
  return { value: convertToMetres(toNumber(sign, numeral), unit) };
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
  const { sign, digits } = splitSign(text);
  return sign === '-' ? digits : `-${digits}`;
}
