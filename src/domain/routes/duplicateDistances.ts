import { pairs } from 'd3-array';
import { indexById } from '../dataChange';
import type { ProfilePoint, Waypoint } from '../entities';
import { subtractMetres } from '../format/exactNumbers';
import { METRE, toScaledInteger, type LengthUnit } from '../format/units';
import { findInsertionIndex } from './profile';

export const DUPLICATE_DISTANCE_MESSAGE =
  'A waypoint already exists at this distance';

/** Two distances are duplicates when they are equal to the metre, or to the last decimal typeable in `unit`. */
export function areDuplicateDistances(
  firstM: number,
  secondM: number,
  unit: LengthUnit,
): boolean {
  const { inputDecimalCount } = unit;
  return (
    toScaledInteger(firstM, METRE, 0) === toScaledInteger(secondM, METRE, 0) ||
    toScaledInteger(firstM, unit, inputDecimalCount) ===
      toScaledInteger(secondM, unit, inputDecimalCount)
  );
}

/** `points` is in ascending order of distance. */
export function hasDuplicateDistance(
  points: readonly ProfilePoint[],
  distanceM: number,
  unit: LengthUnit,
): boolean {
  const index = findInsertionIndex(points, distanceM);
  return points
    .slice(Math.max(0, index - 1), index + 1)
    .some(point => areDuplicateDistances(point.distanceM, distanceM, unit));
}

/**
 * The neighbours in `waypoints` whose distances are duplicates. A pair with the same spacing in
 * `previousWaypoints` is exempt: a restore, or typing in another unit, can have stored it.
 */
export function findNewDuplicates(
  waypoints: readonly Waypoint[],
  previousWaypoints: readonly Waypoint[],
  unit: LengthUnit,
): [Waypoint, Waypoint][] {
  const previousById = indexById(previousWaypoints);
  const getSpacingM = (
    first?: Waypoint,
    second?: Waypoint,
  ): number | undefined =>
    first && second && subtractMetres(second.distanceM, first.distanceM);
  return pairs(waypoints).filter(
    ([first, second]) =>
      areDuplicateDistances(first.distanceM, second.distanceM, unit) &&
      getSpacingM(first, second) !==
        getSpacingM(previousById.get(first.id), previousById.get(second.id)),
  );
}
