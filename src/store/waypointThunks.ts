import { applyChange } from '../domain/dataChange';
import type { Waypoint, WaypointFields } from '../domain/entities';
import { subtractMetres } from '../domain/format/exactNumbers';
import type { Formatter } from '../domain/format/formatter';
import { KILOMETRE, METRE } from '../domain/format/units';
import { MAX_WAYPOINTS_PER_ROUTE } from '../domain/limits';
import type { Result } from '../domain/Result';
import type { RouteRecord } from '../domain/routeRecord';
import {
  describeWaypointLimit,
  findMoveError,
} from '../domain/routes/distanceRules';
import {
  DUPLICATE_DISTANCE_MESSAGE,
  findNewDuplicates,
} from '../domain/routes/duplicateDistances';
import { formatOffset, shiftPoints } from '../domain/routes/legs';
import { takeSnapshot } from '../domain/walks/snapshots';
import {
  commitRouteWrite,
  type PlanContext,
  type WritePlan,
  type WriteThunk,
} from './commitWrite';
import { getProfileStats } from './memoizedFunctions';
import type { AppThunk } from './store';
import { offerReview } from './walkThunks';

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
  { separators }: Formatter,
): Result<WritePlan> {
  const [{ waypoints }] = applyChange([record], plan);
  if (waypoints.length > MAX_WAYPOINTS_PER_ROUTE) {
    return { error: describeWaypointLimit(separators) };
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

export function insertTable(
  routeId: string,
  rows: readonly WaypointFields[],
): WriteThunk {
  return commitRouteWrite('insertTable', routeId, (record, context) =>
    checkWaypoints(
      record,
      {
        added: { waypoints: createWaypoints(routeId, rows, context) },
        message: `${context.formatter.formatCount(rows.length, 'waypoint')} added`,
        isUndoable: true,
      },
      context.formatter,
    ),
  );
}

/** With `movesLater`, the later waypoints keep their spacing from this one, and Undo is offered. */
export function saveWaypoint(
  { id, routeId }: Waypoint,
  fields: Partial<WaypointFields>,
  movesLater = false,
): WriteThunk {
  return commitRouteWrite('saveWaypoint', routeId, (record, { formatter }) => {
    const waypoint = record.waypoints.find(row => row.id === id);
    if (waypoint === undefined) {
      return { error: 'This waypoint has been deleted' };
    }
    const edited = { ...waypoint, ...fields };
    const offsetM = subtractMetres(edited.distanceM, waypoint.distanceM);
    if (!movesLater || offsetM === 0) {
      return checkWaypoints(
        record,
        { removed: { waypoints: [waypoint] }, added: { waypoints: [edited] } },
        formatter,
      );
    }

    const otherWaypoints = record.waypoints.filter(row => row !== waypoint);
    const error = findMoveError(waypoint.distanceM, edited.distanceM, {
      distanceUnit: KILOMETRE,
      separators: formatter.separators,
      otherWaypoints,
    });
    if (error !== undefined) {
      return { error };
    }
    const later = otherWaypoints.filter(
      row => row.distanceM > waypoint.distanceM,
    );
    return {
      value: {
        removed: { waypoints: [waypoint, ...later] },
        added: { waypoints: [edited, ...shiftPoints(later, offsetM)] },
        message: `${formatter.formatCount(later.length + 1, 'waypoint')} moved by ${formatOffset(offsetM, formatter)}`,
        isUndoable: true,
      },
    };
  });
}

export function startAtFirstWaypoint({
  route,
  waypoints,
}: RouteRecord): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(saveWaypoint(waypoints[0], { distanceM: 0 }, true));
    dispatch(offerReview(route.id, takeSnapshot(getProfileStats(waypoints))));
  };
}

export function removeWaypoint({ id, routeId }: Waypoint): WriteThunk {
  return commitRouteWrite('removeWaypoint', routeId, ({ waypoints }) => ({
    value: {
      removed: { waypoints: waypoints.filter(row => row.id === id) },
      isUndoable: true,
    },
  }));
}
