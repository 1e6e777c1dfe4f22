import { cross, greatest, mean, pairs } from 'd3-array';
import { allowsGrouping } from '../format/lengthInput';
import { toNumber } from '../format/numberText';
import {
  FOOT,
  KILOMETRE,
  METRE,
  MILE,
  type DisplayUnits,
  type LengthUnit,
} from '../format/units';
import { parseNumberCell, SAMPLE_ROW_COUNT } from './cells';
import type { ParsedTable } from './parseTable';
import { classifyTitle, findUnits, type TitleKind } from './titles';

/** How a table's columns become waypoints. The user can change each value. */
export interface ColumnChoices {
  distanceColumn: number;
  /** `null` where the table seems to have no heights, such as one with only the gain. */
  heightColumn: number | null;
  nameColumn: number | null;
  distanceUnit: LengthUnit;
  heightUnit: LengthUnit;
}

interface ColumnSample {
  index: number;
  kind?: TitleKind;
  unit?: LengthUnit;
  texts: string[];
  /** Empty unless most cells are numbers. Only their order and rough size are used. */
  values: number[];
}

function sampleColumn(
  { titles, rows }: ParsedTable,
  index: number,
): ColumnSample {
  const texts = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .filter(row => row.fault === undefined)
    .map(row => row.cells[index] ?? '')
    .filter(Boolean);
  const cells = texts.flatMap(text => parseNumberCell(text) ?? []);
  const unit =
    findUnits(titles[index]).at(-1) ?? cells.find(cell => cell.unit)?.unit;
  const prefersGroups =
    unit === undefined
      ? !cells.some(cell => cell.ungrouped?.decimalMark && !cell.grouped)
      : allowsGrouping(unit);
  const values = cells.map(({ sign, grouped, ungrouped }) =>
    toNumber(sign, (prefersGroups && grouped) || ungrouped || grouped!),
  );
  return {
    index,
    kind: classifyTitle(titles[index]),
    unit,
    texts,
    values: cells.length * 2 >= texts.length ? values : [],
  };
}

/** The unit that a column's title or cells name. */
export function findColumnUnit(
  table: ParsedTable,
  index: number | null,
): LengthUnit | undefined {
  return index === null ? undefined : sampleColumn(table, index).unit;
}

function isRowNumber({ values }: ColumnSample): boolean {
  return (
    values[0] === 1 &&
    pairs(values).every(([first, second]) => second === first + 1)
  );
}

/** 1 for values that only rise, 0.7 for those that only fall, and less the more they change direction. */
function getMonotony({ values }: ColumnSample): number {
  const risingShare =
    mean(pairs(values), ([first, second]) => Number(second >= first)) ?? 1;
  return Math.max(risingShare, 0.7 * (1 - risingShare));
}

const DISTANCE_SCORES = {
  distance: 5,
  leg: 4,
  height: -8,
  other: -8,
  name: -2,
};
const HEIGHT_SCORES = { height: 8, distance: -8, leg: -8, other: -6, name: -2 };

function scoreAsDistance(column: ColumnSample): number {
  const { kind, unit, values } = column;
  return (
    (kind ? DISTANCE_SCORES[kind] : 0) +
    (unit && !allowsGrouping(unit) ? 4 : 0) +
    3 * getMonotony(column) +
    (values[0] === 0 ? 1 : 0) -
    (isRowNumber(column) ? 3 : 0)
  );
}

function scoreAsHeight(column: ColumnSample): number {
  const { kind, unit, values } = column;
  const unitScore = unit === undefined ? 0 : allowsGrouping(unit) ? 2 : -4;
  const isLarge = values.some(value => Math.abs(value) >= 50);
  return (
    (kind ? HEIGHT_SCORES[kind] : 0) +
    unitScore +
    (isLarge ? 1 : 0) -
    (values[0] === 0 ? 0.5 : 0) -
    (isRowNumber(column) ? 3 : 0)
  );
}

/** The unit for `column`: its own, or else one of `candidates` that the header names, or else `fallback`. */
function proposeUnit(
  { headerText, titles }: ParsedTable,
  column: ColumnSample,
  candidates: LengthUnit[],
  fallback: LengthUnit,
): LengthUnit {
  const titleUnits = titles.flatMap(findUnits);
  return (
    column.unit ??
    findUnits(headerText).find(
      unit => candidates.includes(unit) && !titleUnits.includes(unit),
    ) ??
    fallback
  );
}

export function proposeColumns(
  table: ParsedTable,
  units: DisplayUnits,
): ColumnChoices {
  const columns = table.titles.map((_title, index) =>
    sampleColumn(table, index),
  );
  const numberColumns = columns.filter(column => column.values.length > 0);
  const candidates = numberColumns.length >= 2 ? numberColumns : columns;
  const [distance, height] = greatest(
    cross(candidates, candidates).filter(([first, second]) => first !== second),
    ([first, second]) => scoreAsDistance(first) + scoreAsHeight(second),
  )!;
  const name = greatest(
    columns.filter(
      column =>
        column !== distance &&
        column !== height &&
        (column.kind === 'name' ||
          (column.values.length === 0 &&
            column.texts.some(text => /\p{L}/u.test(text)))),
    ),
    column =>
      (column.kind === 'name' ? SAMPLE_ROW_COUNT : 0) +
      (column.values.length === 0 ? new Set(column.texts).size : 0),
  );

  return {
    distanceColumn: distance.index,
    heightColumn:
      height.kind === undefined ||
      height.kind === 'height' ||
      height.kind === 'name'
        ? height.index
        : null,
    nameColumn: name?.index ?? null,
    distanceUnit: proposeUnit(
      table,
      distance,
      [KILOMETRE, MILE],
      units.distanceUnit,
    ),
    heightUnit: proposeUnit(table, height, [METRE, FOOT], units.heightUnit),
  };
}
