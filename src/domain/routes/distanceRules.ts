import type { Waypoint } from '../entities';
import { addMetres, subtractMetres } from '../format/exactNumbers';
import {
  checkRange,
  formatLengthInput,
  formatRange,
  parseLength,
} from '../format/lengthInput';
import {
  formatCount,
  formatShortestDecimal,
  type NumberSeparators,
} from '../format/numberFormat';
import { splitLength } from '../format/numberText';
import { KILOMETRE, type LengthUnit } from '../format/units';
import {
  DISTANCE_RANGE_M,
  isInRange,
  MAX_WAYPOINTS_PER_ROUTE,
} from '../limits';
import type { Result } from '../Result';
import {
  areDuplicateDistances,
  DUPLICATE_DISTANCE_MESSAGE,
  hasDuplicateDistance,
} from './duplicateDistances';
import { findInsertionIndex } from './profile';

export interface DistanceContext {
  distanceUnit: LengthUnit;
  separators: NumberSeparators;
  /** The route's waypoints in distance order, without the one being edited. */
  otherWaypoints: readonly Waypoint[];
  /** The typed distance is measured from the last waypoint. */
  isFromPrevious?: boolean;
}

export function describeWaypointLimit(separators: NumberSeparators): string {
  return `A route can have up to ${formatCount(MAX_WAYPOINTS_PER_ROUTE, 'waypoint', separators)}`;
}

function describeLengthLimit({
  distanceUnit,
  separators,
}: DistanceContext): string {
  return `a route can be ${formatRange(DISTANCE_RANGE_M, distanceUnit, separators)}`;
}

/** Detects metres typed into a kilometre field. The unit is suggested, never assumed. */
function findUnitHint(
  typedM: number,
  { distanceUnit, separators, otherWaypoints }: DistanceContext,
): string | undefined {
  // Up to twice the route's length so far, kilometres are the likelier meaning.
  const maxPlausibleM = Math.max(
    DISTANCE_RANGE_M.max,
    2 * (otherWaypoints.at(-1)?.distanceM ?? 0),
  );
  if (
    distanceUnit !== KILOMETRE ||
    typedM <= maxPlausibleM ||
    !isInRange(typedM / 1000, DISTANCE_RANGE_M)
  ) {
    return undefined;
  }
  const limit = formatLengthInput(DISTANCE_RANGE_M.max, KILOMETRE, separators);
  const suggestion = formatShortestDecimal(typedM, 3, separators);
  return `Up to ${limit}\u00a0km. For ${suggestion}\u00a0m, switch to m`;
}

/** The distance from the start that `text` gives. It is in range, but not compared with other waypoints. */
export function parseDistance(
  text: string,
  context: DistanceContext,
): Result<number> {
  const { distanceUnit, separators, otherWaypoints, isFromPrevious } = context;
  const { value: typedM, error } = parseLength(
    text,
    distanceUnit,
    separators,
    'Enter a distance',
  );
  if (error !== undefined) {
    return { error };
  }
  const { sign, unit } = splitLength(text);
  if (sign === '+' && !isFromPrevious) {
    return { error: 'Remove the +, or add the leg with “From previous”' };
  }
  const unitHint =
    unit === undefined ? findUnitHint(typedM, context) : undefined;
  if (unitHint !== undefined) {
    return { error: unitHint };
  }
  const result = checkRange(typedM, DISTANCE_RANGE_M, distanceUnit, separators);
  if (result.error !== undefined || !isFromPrevious) {
    return result;
  }
  const distanceM = addMetres(otherWaypoints.at(-1)!.distanceM, typedM);
  return distanceM > DISTANCE_RANGE_M.max
    ? { error: `Too far: ${describeLengthLimit(context)}` }
    : { value: distanceM };
}

/** Why a waypoint cannot be at `distanceM` among the others; `undefined` when it can. */
export function findPositionError(
  distanceM: number,
  { otherWaypoints, distanceUnit, separators }: DistanceContext,
): string | undefined {
  if (otherWaypoints.length >= MAX_WAYPOINTS_PER_ROUTE) {
    return describeWaypointLimit(separators);
  }
  return hasDuplicateDistance(otherWaypoints, distanceM, distanceUnit)
    ? DUPLICATE_DISTANCE_MESSAGE
    : undefined;
}

/** Why the waypoint at `fromM` cannot move to `toM` together with the later ones; `undefined` when it can. */
export function findMoveError(
  fromM: number,
  toM: number,
  context: DistanceContext,
): string | undefined {
  const { otherWaypoints, distanceUnit } = context;
  const previous =
    otherWaypoints[findInsertionIndex(otherWaypoints, fromM) - 1];
  if (
    previous !== undefined &&
    (toM < previous.distanceM ||
      areDuplicateDistances(previous.distanceM, toM, distanceUnit))
  ) {
    return 'To move the later waypoints, stay after the previous one';
  }
  const lastM = Math.max(fromM, otherWaypoints.at(-1)?.distanceM ?? 0);
  return addMetres(lastM, subtractMetres(toM, fromM)) > DISTANCE_RANGE_M.max
    ? `Too far for the last waypoint: ${describeLengthLimit(context)}`
    : undefined;
}
