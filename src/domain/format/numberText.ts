import { FOOT, KILOMETRE, METRE, MILE, type LengthUnit } from './units';

const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
/** The full-width signs, marks and digits of an East Asian keyboard, which are at a fixed offset from ASCII. */
const FULL_WIDTH_CHARACTERS = /[\uff0b-\uff19]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
export const ARABIC_DECIMAL_MARK = '\u066b';

const SIGNED_NUMBER = /^([-+]?) ?(.*)$/;
const DECIMAL_NUMBER = /^(\d*)(?:([.,\u066b])(\d*))?$/;
/** Groups of three digits with one mark, then an optional fraction with another. */
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)([.,\u066b])(\d*))?$/;

const UNIT_SUFFIX = /^(.*[\d.,]) ?([a-z]+|')\.?$/i;

const UNITS_BY_NAME = new Map(
  (
    [
      [KILOMETRE, 'km kms kilometre kilometres kilometer kilometers'],
      [METRE, 'm metre metres meter meters'],
      [MILE, 'mi mile miles'],
      [FOOT, "ft foot feet '"],
    ] as const
  ).flatMap(([unit, names]) =>
    names.split(' ').map(name => [name, unit] as const),
  ),
);

export function findUnit(name: string): LengthUnit | undefined {
  return UNITS_BY_NAME.get(name.toLowerCase());
}

/** The parts of a typed or pasted length. */
export interface NumberText {
  sign: string;
  /** With their marks. They are not validated. */
  digits: string;
  /** The unit that follows the number. */
  unit?: LengthUnit;
}

/** One way to understand `NumberText.digits`. */
export interface Numeral {
  integer: string;
  fraction: string;
  decimalMark?: string;
  groupMark?: string;
}

/** Maps the characters that keypads and pasted text produce to ASCII. */
function toAscii(text: string): string {
  return text
    .replace(DIRECTION_MARKS, '')
    .replace(FULL_WIDTH_CHARACTERS, character =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(ARABIC_INDIC_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    .replace(/[\u2212\u2013]/g, '-')
    .replace(/[\u066c\u2019\u2032]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

export function splitSign(text: string): NumberText {
  const [, sign, digits] = SIGNED_NUMBER.exec(toAscii(text))!;
  return { sign, digits };
}

/** "-1,200 ft." has the sign "-", the digits "1,200" and the unit foot. */
export function splitLength(text: string): NumberText {
  const { sign, digits } = splitSign(text);
  const [, number, suffix] = UNIT_SUFFIX.exec(digits) ?? [];
  const unit = suffix === undefined ? undefined : findUnit(suffix);
  return unit === undefined ? { sign, digits } : { sign, digits: number, unit };
}

/** Understands "1,200" as 1.2. */
export function parseUngrouped(digits: string): Numeral | undefined {
  const match = DECIMAL_NUMBER.exec(digits);
  return match !== null && /\d/.test(digits)
    ? { integer: match[1], decimalMark: match[2], fraction: match[3] ?? '' }
    : undefined;
}

/** Understands "1,200" as 1200. */
export function parseGrouped(digits: string): Numeral | undefined {
  const match = GROUPED_NUMBER.exec(digits);
  return match === null
    ? undefined
    : {
        integer: match[1].replace(/\D/g, ''),
        groupMark: match[2],
        decimalMark: match[3],
        fraction: match[4] ?? '',
      };
}

export function toNumber(sign: string, { integer, fraction }: Numeral): number {
  return Number(`${sign}0${integer}.${fraction}0`);
}
