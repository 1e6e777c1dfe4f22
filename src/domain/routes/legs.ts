import { greatest } from 'd3-array';
import type { ProfilePoint } from '../entities';
import { addMetres, subtractMetres } from '../format/exactNumbers';
import {
  formatGradient,
  type Figure,
  type Formatter,
} from '../format/formatter';
import { toScaledInteger } from '../format/units';

/** The way from one waypoint to the next. */
export interface Leg {
  lengthM: number;
  /** Negative for a fall. */
  riseM: number;
}

/** The leg that ends at `index`, or `undefined` where there is none. */
export function getLeg(
  points: readonly ProfilePoint[],
  index: number,
): Leg | undefined {
  const start = points[index - 1];
  const end = points[index];
  return (
    start &&
    end && {
      lengthM: subtractMetres(end.distanceM, start.distanceM),
      riseM: subtractMetres(end.heightM, start.heightM),
    }
  );
}

/** Steeper than 100%, which is nearly always a typing error. */
export function isImplausiblySteep({ lengthM, riseM }: Leg): boolean {
  return Math.abs(riseM) > lengthM;
}

export function findSteepestLeg(legs: readonly Leg[]): Leg | undefined {
  return greatest(legs, ({ lengthM, riseM }) => Math.abs(riseM) / lengthM);
}

export function formatLegGradient({ lengthM, riseM }: Leg): string {
  return riseM === 0 ? 'level' : formatGradient(Math.abs(riseM), lengthM);
}

export function shiftPoints<Point extends ProfilePoint>(
  points: readonly Point[],
  offsetM: number,
): Point[] {
  return points.map(point => ({
    ...point,
    distanceM: addMetres(point.distanceM, offsetM),
  }));
}

/** "+0.80 km". */
export function formatOffset(offsetM: number, formatter: Formatter): string {
  return `${offsetM > 0 ? '+' : '\u2212'}${formatShortLength(Math.abs(offsetM), formatter).text}`;
}

/** With a third decimal where two would show 0. */
export function formatShortLength(
  lengthM: number,
  { formatLength, distanceUnit }: Formatter,
): Figure {
  const isRoundedAway =
    toScaledInteger(lengthM, distanceUnit, distanceUnit.displayDecimalCount) ===
    0;
  return formatLength(
    lengthM,
    isRoundedAway ? distanceUnit.inputDecimalCount : undefined,
  );
}
