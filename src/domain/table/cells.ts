import {
  findUnit,
  parseGrouped,
  parseUngrouped,
  splitLength,
  type NumberText,
  type Numeral,
} from '../format/numberText';
import type { LengthUnit } from '../format/units';

/** One line of pasted text, or several where a quoted cell spans them. */
export interface TableRow {
  lineNumber: number;
  cells: string[];
  /** Why the cells cannot be matched to the columns. It completes "Line 3 …". */
  fault?: string;
}

/** A cell that holds a length. At least one numeral is present; with both, its column decides. */
export interface NumberCell {
  sign: string;
  unit?: LengthUnit;
  ungrouped?: Numeral;
  grouped?: Numeral;
}

/** Longer text is no number, and is not worth normalising. */
const MAX_NUMBER_LENGTH = 48;

/** An approximation sign before a number; a footnote or a conversion in brackets after it. */
const DECORATION = /^(?:~|≈|ca?\.)\s*|\s*(?:[([].*|[*†]+)$/g;
/** Most cells match, and need no normalising. */
const PLAIN_NUMBER = /^([\d.,]*)(?: (km|m|mi|ft))?$/;
const UNIT_PREFIX = /^(km|mile)\s+(.*)$/i;

function splitCell(text: string): NumberText {
  const match = PLAIN_NUMBER.exec(text);
  return match === null
    ? splitLength(text.replace(DECORATION, '').replace(UNIT_PREFIX, '$2 $1'))
    : { sign: '', digits: match[1], unit: findUnit(match[2] ?? '') };
}

export function parseNumberCell(text: string): NumberCell | undefined {
  if (text.length > MAX_NUMBER_LENGTH) {
    return undefined;
  }
  const { sign, digits, unit } = splitCell(text);
  const ungrouped = parseUngrouped(digits);
  const grouped = parseGrouped(digits);
  return ungrouped || grouped ? { sign, unit, ungrouped, grouped } : undefined;
}

export function countNumbers({ cells }: TableRow): number {
  return cells.filter(cell => parseNumberCell(cell) !== undefined).length;
}

/** A row with at least a distance and a height, for all that can be told before the columns are known. */
export function isDataRow(row: TableRow): boolean {
  return countNumbers(row) >= 2;
}

/** Enough rows to tell a table's layout from, however long it is. */
export const SAMPLE_ROW_COUNT = 200;

export const MAX_COLUMN_COUNT = 50;
