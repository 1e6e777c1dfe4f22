import { minIndex, range } from 'd3-array';
import type { WaypointFields } from '../entities';
import type { Formatter } from '../format/formatter';
import { parseLength } from '../format/lengthInput';
import { createTextMatcher } from '../format/text';

/** The indexes of the waypoints that `query` finds: from the nearest one onward if it is a distance, and otherwise by name. */
export function searchWaypoints(
  waypoints: readonly WaypointFields[],
  query: string,
  { distanceUnit, separators }: Formatter,
): number[] {
  const indexes = range(waypoints.length);
  if (query.trim() === '') {
    return indexes;
  }
  const distanceM = parseLength(query, distanceUnit, separators, '').value;
  if (distanceM !== undefined) {
    return indexes.slice(
      minIndex(waypoints, waypoint => Math.abs(waypoint.distanceM - distanceM)),
    );
  }
  const isMatch = createTextMatcher(query);
  return indexes.filter(
    index => waypoints[index].label !== null && isMatch(waypoints[index].label),
  );
}
