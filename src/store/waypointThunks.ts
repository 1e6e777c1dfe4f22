import type { Waypoint, WaypointFields } from '../domain/entities';
import { findOutdatedWalks } from '../domain/walks/snapshots';
import { commitRemoval, commitWrite, type WriteThunk } from './commitWrite';
import { getProfileStats } from './memoizedFunctions';
import { waypointRemoved, waypointSaved } from './recordsSlice';
import { selectRouteRecord } from './selectors';
import type { RootState } from './store';
import { showSuccess, type UndoAction } from './toastSlice';

export function insertWaypointRow(
  waypoint: Waypoint,
  retryAction?: UndoAction,
): WriteThunk {
  return commitWrite(
    repository => repository.insertDataSet({ waypoints: [waypoint] }),
    waypointSaved(waypoint),
    retryAction,
  );
}

export function insertWaypoint(
  routeId: string,
  fields: WaypointFields,
): WriteThunk {
  return (dispatch, _getState, { services }) =>
    dispatch(
      insertWaypointRow({
        id: services.createId(),
        routeId,
        ...fields,
        createdAt: services.getCurrentTime().toISOString(),
      }),
    );
}

function countOutdatedWalks(state: RootState, routeId: string): number {
  const record = selectRouteRecord(state, routeId);
  return record
    ? findOutdatedWalks(record.walks, getProfileStats(record.waypoints)).length
    : 0;
}

/** An edit usually repairs a typo, so it offers to repair the walks that it outdates as well. */
export function saveWaypoint(waypoint: Waypoint): WriteThunk {
  return async (dispatch, getState) => {
    const { routeId } = waypoint;
    const previousCount = countOutdatedWalks(getState(), routeId);
    const isCommitted = await dispatch(
      commitWrite(
        repository => repository.saveWaypoint(waypoint),
        waypointSaved(waypoint),
      ),
    );
    if (
      isCommitted &&
      countOutdatedWalks(getState(), routeId) > previousCount
    ) {
      dispatch(
        showSuccess('Saved. Logged walks keep their old figures.', {
          type: 'reviewWalks',
          routeId,
        }),
      );
    }
    return isCommitted;
  };
}

export function removeWaypoint(waypoint: Waypoint): WriteThunk {
  return commitRemoval(
    repository => repository.removeWaypoint(waypoint.id),
    waypointRemoved(waypoint),
    'Waypoint deleted',
    { type: 'reinsertWaypoint', routeId: waypoint.routeId, waypoint },
  );
}
