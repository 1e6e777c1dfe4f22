import type { WaypointFields } from '../entities';
import type { Formatter } from '../format/formatter';
import { shortenInMiddle } from '../format/text';
import { ROUTE_NAME_RULE } from '../limits';
import { shiftPoints } from './legs';
import { mirrorWaypoints } from './routeTransforms';

/** The stretch between two waypoints, measured from the first. With `toIndex` before `fromIndex`, it is the way back. */
export function extractSection(
  waypoints: readonly WaypointFields[],
  fromIndex: number,
  toIndex: number,
): WaypointFields[] {
  const startM = waypoints[fromIndex].distanceM;
  return fromIndex <= toIndex
    ? shiftPoints(waypoints.slice(fromIndex, toIndex + 1), -startM)
    : mirrorWaypoints(waypoints.slice(toIndex, fromIndex + 1), startM);
}

/** "Raven Crag to East top". An end without a name is given by its distance, after the route's name. */
export function nameSection(
  routeName: string,
  ends: readonly WaypointFields[],
  { formatLength }: Formatter,
): string {
  const name = ends
    .map(
      ({ label, distanceM }) =>
        label ?? formatLength(distanceM).text.replace('\u00a0', ' '),
    )
    .join(' to ');
  return shortenInMiddle(
    ends.every(({ label }) => label !== null) ? name : `${routeName}, ${name}`,
    ROUTE_NAME_RULE.maxLength,
  );
}
