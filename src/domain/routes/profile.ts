import { bisector } from 'd3-array';
import type { ProfilePoint } from '../entities';
import { toMetres, toMicrometres } from '../format/exactNumbers';

// Every function here takes points in ascending order of distance.

/** `null` means "no data": heights need one point, the other figures two. */
export interface ProfileStats {
  hasProfile: boolean;
  lengthM: number | null;
  ascentM: number | null;
  descentM: number | null;
  highM: number | null;
  lowM: number | null;
  /** The first point at `highM`. */
  highIndex: number;
}

export function computeProfileStats(
  points: readonly ProfilePoint[],
): ProfileStats {
  if (points.length < 2) {
    const heightM = points[0]?.heightM ?? null;
    return {
      hasProfile: false,
      lengthM: null,
      ascentM: null,
      descentM: null,
      highM: heightM,
      lowM: heightM,
      highIndex: 0,
    };
  }

  let highM = points[0].heightM;
  let lowM = highM;
  let highIndex = 0;
  let previousUm = toMicrometres(highM);
  let ascentUm = 0;
  let descentUm = 0;
  for (let index = 1; index < points.length; index++) {
    const { heightM } = points[index];
    const heightUm = toMicrometres(heightM);
    if (heightUm > previousUm) {
      ascentUm += heightUm - previousUm;
    } else {
      descentUm += previousUm - heightUm;
    }
    if (heightM > highM) {
      highM = heightM;
      highIndex = index;
    } else if (heightM < lowM) {
      lowM = heightM;
    }
    previousUm = heightUm;
  }

  return {
    hasProfile: true,
    lengthM: points[points.length - 1].distanceM,
    ascentM: toMetres(ascentUm),
    descentM: toMetres(descentUm),
    highM,
    lowM,
    highIndex,
  };
}

/** The figures of the route from its start to the point at `index`. */
export function computeStatsSoFar(
  points: readonly ProfilePoint[],
  index: number,
): { ascentM: number; descentM: number } {
  const { ascentM, descentM } = computeProfileStats(points.slice(0, index + 1));
  return { ascentM: ascentM ?? 0, descentM: descentM ?? 0 };
}

const distanceBisector = bisector((point: ProfilePoint) => point.distanceM);

/** The index of the first point at or beyond `distanceM`. */
export function findInsertionIndex(
  points: readonly ProfilePoint[],
  distanceM: number,
): number {
  return distanceBisector.left(points, distanceM);
}

export function insertByDistance<Point extends ProfilePoint>(
  points: readonly Point[],
  point: Point,
): Point[] {
  const result = points.slice();
  result.splice(findInsertionIndex(points, point.distanceM), 0, point);
  return result;
}
