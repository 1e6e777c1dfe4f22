import { median } from 'd3-array';
import { allowsGrouping } from '../format/lengthInput';
import type { NumberSeparators } from '../format/numberFormat';
import { toNumber } from '../format/numberText';
import {
  convertToMetres,
  convertToUnit,
  FOOT,
  roundToTypeable,
  type LengthUnit,
} from '../format/units';
import type { NumberCell } from './cells';

export type ColumnRole = 'distance' | 'height';

export interface CellValue {
  metres: number;
  unit: LengthUnit;
}

export interface NumberColumn {
  cells: readonly (NumberCell | undefined)[];
  unit: LengthUnit;
  /** The unit that the table names. Cells in it follow `unit`, so that the user can correct it. */
  namedUnit?: LengthUnit;
  maxM: number;
}

/** The marks that some cell of a column can only mean as decimal marks, or as group marks. */
interface KnownMarks {
  decimal: Set<string>;
  group: Set<string>;
}

function findKnownMarks({ cells }: NumberColumn): KnownMarks {
  const marks = { decimal: new Set<string>(), group: new Set<string>() };
  for (const cell of cells) {
    const numeral =
      cell?.grouped && cell.ungrouped
        ? undefined
        : (cell?.grouped ?? cell?.ungrouped);
    if (numeral?.decimalMark) {
      marks.decimal.add(numeral.decimalMark);
    }
    if (numeral?.groupMark) {
      marks.group.add(numeral.groupMark);
    }
  }
  return marks;
}

function getCellUnit(
  cell: NumberCell,
  { unit, namedUnit }: NumberColumn,
): LengthUnit {
  return cell.unit === undefined || cell.unit === namedUnit ? unit : cell.unit;
}

/** The first cell such as "1.415", which can be grouped or a fraction. */
export function findAmbiguousCell({
  cells,
}: NumberColumn): NumberCell | undefined {
  return cells.find(cell => cell?.grouped && cell.ungrouped);
}

/** Whether `cell` as a fraction is far smaller than its column's other values: "1.415" beside "980.0". */
function isOutlier(cell: NumberCell, { cells }: NumberColumn): boolean {
  const otherValues = cells.flatMap(other =>
    other?.ungrouped && !other.grouped ? toNumber('', other.ungrouped) : [],
  );
  return (median(otherValues) ?? 0) > 50 * toNumber('', cell.ungrouped!);
}

/** Whether the ambiguous cells of `column` are grouped, or `undefined` if only the user can tell. */
export function inferGrouping(
  column: NumberColumn,
  otherColumn: NumberColumn,
  { decimalSeparator }: NumberSeparators,
): boolean | undefined {
  const cell = findAmbiguousCell(column);
  if (cell === undefined) {
    return false;
  }
  const mark = cell.grouped!.groupMark!;
  const { decimal, group } = findKnownMarks(column);
  const takesGroups = allowsGrouping(getCellUnit(cell, column));
  if (decimal.has(mark)) {
    return takesGroups && isOutlier(cell, column) ? undefined : false;
  }
  if (decimal.size > 0 || group.has(mark)) {
    return true;
  }
  if (!takesGroups) {
    return false;
  }
  const otherDecimals = findKnownMarks(otherColumn).decimal;
  if (
    !(otherDecimals.size > 0
      ? otherDecimals.has(mark)
      : mark === decimalSeparator)
  ) {
    return true;
  }
  // "457.692" is too large for a height in any unit.
  return toNumber('', cell.grouped!) > convertToUnit(column.maxM, FOOT)
    ? false
    : undefined;
}

/** Decimals beyond those that can be typed are rounded. */
export function convertColumn(
  column: NumberColumn,
  isGrouped: boolean,
): (CellValue | undefined)[] {
  return column.cells.map(cell => {
    if (cell === undefined) {
      return undefined;
    }
    const unit = getCellUnit(cell, column);
    const numeral =
      (isGrouped && cell.grouped) || cell.ungrouped || cell.grouped!;
    return {
      metres: roundToTypeable(
        convertToMetres(toNumber(cell.sign, numeral), unit),
        unit,
      ),
      unit,
    };
  });
}
