import type { WaypointFields } from '../entities';
import { subtractMetres } from '../format/exactNumbers';
import type { Formatter } from '../format/formatter';
import { formatRange } from '../format/lengthInput';
import { shortenInMiddle } from '../format/text';
import {
  DISTANCE_RANGE_M,
  MAX_WAYPOINTS_PER_ROUTE,
  ROUTE_NAME_RULE,
} from '../limits';

export type RouteTransform = 'duplicate' | 'reverse' | 'thereAndBack';

export const PROFILE_REQUIRED_MESSAGE = 'Add at least two waypoints first';

const NAME_SUFFIXES: Record<RouteTransform, string> = {
  duplicate: ' (copy)',
  reverse: ' (reversed)',
  thereAndBack: ' (there and back)',
};

/** Shortens `name` where the suffix would take it past the limit. */
export function deriveRouteName(
  name: string,
  transform: RouteTransform,
): string {
  const suffix = NAME_SUFFIXES[transform];
  return (
    shortenInMiddle(name, ROUTE_NAME_RULE.maxLength - suffix.length) + suffix
  );
}

/** The reason, for the user, why `transform` cannot apply to `waypoints`; `undefined` when it can. */
export function findTransformError(
  waypoints: readonly WaypointFields[],
  transform: RouteTransform,
  formatter: Formatter,
): string | undefined {
  if (transform === 'duplicate') {
    return undefined;
  }
  if (waypoints.length < 2) {
    return PROFILE_REQUIRED_MESSAGE;
  }
  if (waypoints[0].distanceM !== 0) {
    return 'Add a waypoint at 0 first, or the way back would come out too short';
  }
  if (transform === 'reverse') {
    return undefined;
  }
  const lengthM = waypoints[waypoints.length - 1].distanceM * 2;
  if (lengthM > DISTANCE_RANGE_M.max) {
    const range = formatRange(
      DISTANCE_RANGE_M,
      formatter.distanceUnit,
      formatter.separators,
    );
    return `It would be ${formatter.formatLength(lengthM).text}, and a route can be ${range}`;
  }
  const waypointCount = waypoints.length * 2 - 1;
  if (waypointCount > MAX_WAYPOINTS_PER_ROUTE) {
    return `It would have ${formatter.formatCount(waypointCount, 'waypoint')}, and a route can have up to ${formatter.formatCount(MAX_WAYPOINTS_PER_ROUTE, 'waypoint')}`;
  }
  return undefined;
}

/** The waypoints in reverse order, each at `endDistanceM` minus its distance. */
export function mirrorWaypoints(
  waypoints: readonly WaypointFields[],
  endDistanceM: number,
): WaypointFields[] {
  return waypoints
    .map(({ distanceM, heightM, label }) => ({
      distanceM: subtractMetres(endDistanceM, distanceM),
      heightM,
      label,
    }))
    .reverse();
}

/** Requires that `findTransformError` returns `undefined` for the same arguments. */
export function deriveWaypoints(
  waypoints: readonly WaypointFields[],
  transform: RouteTransform,
): readonly WaypointFields[] {
  if (transform === 'duplicate') {
    return waypoints;
  }
  const lengthM = waypoints[waypoints.length - 1].distanceM;
  return transform === 'reverse'
    ? mirrorWaypoints(waypoints, lengthM)
    : [...waypoints, ...mirrorWaypoints(waypoints.slice(0, -1), lengthM * 2)];
}
