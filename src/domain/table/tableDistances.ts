import { min, pairs, sum } from 'd3-array';
import { addMetres, subtractMetres } from '../format/exactNumbers';
import type { LengthUnit } from '../format/units';
import { DISTANCE_RANGE_M } from '../limits';
import type { TableRow } from './cells';
import type { CellValue } from './columnValues';

/** A row's numbers, before its distance is measured along the route. */
export interface RowValues {
  row: TableRow;
  name: string;
  distance?: CellValue;
  heightM?: number;
}

const TOTAL_NAME = /^(totals?|sum|summe|gesamt)\W*$/i;

function listDistancesM(rows: readonly RowValues[]): number[] {
  return rows.flatMap(({ distance }) => distance?.metres ?? []);
}

/** Whether the last row is named like a total, and repeats the last distance or the sum of the legs. */
export function endsWithTotal(rows: readonly RowValues[]): boolean {
  const { name, distance } = rows.at(-1) ?? {};
  if (distance === undefined || !TOTAL_NAME.test(name!)) {
    return false;
  }
  const earlierM = listDistancesM(rows.slice(0, -1));
  return (
    earlierM.at(-1) === distance.metres ||
    Math.abs(sum(earlierM) - distance.metres) <= 0.02 * distance.metres
  );
}

function isDescending(distancesM: readonly number[]): boolean {
  return (
    distancesM[0] > distancesM.at(-1)! &&
    pairs(distancesM).every(([first, second]) => second <= first)
  );
}

/** The first row that suggests that the distances are legs: one that falls, or one of many that repeat. */
export function findNonRisingRow(
  rows: readonly RowValues[],
): TableRow | undefined {
  if (isDescending(listDistancesM(rows))) {
    return undefined;
  }
  const steps = pairs(rows.filter(({ distance }) => distance !== undefined));
  const fall = steps.find(
    ([first, second]) => second.distance!.metres < first.distance!.metres,
  );
  const repeats = steps.filter(
    ([first, second]) =>
      second.distance!.metres === first.distance!.metres &&
      second.heightM !== undefined &&
      second.heightM !== first.heightM,
  );
  return (fall ??
    (repeats.length * 3 >= steps.length ? repeats[0] : undefined))?.[1].row;
}

function replaceDistance(
  values: RowValues,
  metres: number,
  unit: LengthUnit,
): RowValues {
  return {
    ...values,
    distance: { metres, unit: values.distance?.unit ?? unit },
  };
}

/** A row without a height still adds its leg. The row at the open end needs no leg. */
export function accumulateLegs(
  rows: readonly RowValues[],
  startM: number,
  isToNext: boolean,
  unit: LengthUnit,
): RowValues[] {
  const openRow = rows
    .filter(row => row.heightM !== undefined)
    .at(isToNext ? -1 : 0);
  let totalM = startM;
  return rows.map(values => {
    const legM =
      values.distance?.metres ?? (values === openRow ? 0 : undefined);
    if (legM === undefined || legM < 0) {
      return values;
    }
    const previousM = totalM;
    totalM = addMetres(totalM, legM);
    return replaceDistance(values, isToNext ? previousM : totalM, unit);
  });
}

/** The distances of the rows that can become waypoints. */
export function listUsableDistancesM(rows: readonly RowValues[]): number[] {
  return listDistancesM(rows.filter(({ heightM }) => heightM !== undefined));
}

/** Distances that count down, or that start beyond the limit, can only be meant from the first row. */
export function needsRebasing(rows: readonly RowValues[]): boolean {
  const distancesM = listUsableDistancesM(rows);
  return isDescending(distancesM) || distancesM[0] > DISTANCE_RANGE_M.max;
}

export function measureFromFirstRow(
  rows: readonly RowValues[],
  unit: LengthUnit,
): RowValues[] {
  const distancesM = listUsableDistancesM(rows);
  const isFalling = isDescending(distancesM);
  const originM = isFalling ? distancesM[0] : min(distancesM)!;
  return rows.map(values => {
    const metres = values.distance?.metres;
    return metres === undefined
      ? values
      : replaceDistance(
          values,
          isFalling
            ? subtractMetres(originM, metres)
            : subtractMetres(metres, originM),
          unit,
        );
  });
}
