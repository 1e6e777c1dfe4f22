import { applyChange } from '../domain/dataChange';
import type { Waypoint, WaypointFields } from '../domain/entities';
import type { Formatter } from '../domain/format/formatter';
import { METRE } from '../domain/format/units';
import { MAX_WAYPOINTS_PER_ROUTE } from '../domain/limits';
import type { Result } from '../domain/Result';
import type { RouteRecord } from '../domain/routeRecord';
import {
  DUPLICATE_DISTANCE_MESSAGE,
  findNewDuplicates,
} from '../domain/routes/duplicateDistances';
import {
  commitRouteWrite,
  type PlanContext,
  type WritePlan,
  type WriteThunk,
} from './commitWrite';

export function createWaypoints(
  routeId: string,
  waypointFields: readonly WaypointFields[],
  { createId, timestamp }: PlanContext,
): Waypoint[] {
  return waypointFields.map(({ distanceM, heightM, label }) => ({
    id: createId(),
    routeId,
    distanceM,
    heightM,
    label,
    createdAt: timestamp,
  }));
}

/** Repeats the editor's checks between waypoints, which a write that was still pending can have outdated. */
function checkWaypoints(
  record: RouteRecord,
  plan: WritePlan,
  { formatCount }: Formatter,
): Result<WritePlan> {
  const [{ waypoints }] = applyChange([record], plan);
  if (waypoints.length > MAX_WAYPOINTS_PER_ROUTE) {
    return {
      error: `A route can have up to ${formatCount(MAX_WAYPOINTS_PER_ROUTE, 'waypoint')}`,
    };
  }
  // METRE gives the part of the duplicate rule that holds in every unit.
  return findNewDuplicates(waypoints, record.waypoints, METRE).length > 0
    ? { error: DUPLICATE_DISTANCE_MESSAGE }
    : { value: plan };
}

export function insertWaypoint(
  routeId: string,
  fields: WaypointFields,
): WriteThunk {
  return commitRouteWrite('insertWaypoint', routeId, (record, context) =>
    checkWaypoints(
      record,
      { added: { waypoints: createWaypoints(routeId, [fields], context) } },
      context.formatter,
    ),
  );
}

export function saveWaypoint(
  { id, routeId }: Waypoint,
  fields: WaypointFields,
): WriteThunk {
  return commitRouteWrite('saveWaypoint', routeId, (record, { formatter }) => {
    const waypoint = record.waypoints.find(row => row.id === id);
    if (waypoint === undefined) {
      return { error: 'This waypoint has been deleted' };
    }
    return checkWaypoints(
      record,
      {
        removed: { waypoints: [waypoint] },
        added: { waypoints: [{ ...waypoint, ...fields }] },
      },
      formatter,
    );
  });
}

export function removeWaypoint({ id, routeId }: Waypoint): WriteThunk {
  return commitRouteWrite('removeWaypoint', routeId, ({ waypoints }) => ({
    value: {
      removed: { waypoints: waypoints.filter(row => row.id === id) },
      isUndoable: true,
    },
  }));
}
