import { MAX_WAYPOINTS_PER_ROUTE } from '../domain/limits';
import type { Result } from '../domain/Result';
import type { RouteRecord } from '../domain/routeRecord';
import type { WriteThunk } from './commitWrite';
import { selectRouteRecord } from './selectors';
import type { AppThunk } from './store';
import { showWarning, toastDismissed, type UndoAction } from './toastSlice';
import { insertWalkRow, saveWalks } from './walkThunks';
import { insertWaypointRow } from './waypointThunks';

/** The write that performs `action` on the route as it is now, or the reason why none can. */
function planUndo(
  action: UndoAction,
  record: RouteRecord | undefined,
): Result<WriteThunk> {
  if (record === undefined) {
    return { error: 'the route has been deleted' };
  }
  switch (action.type) {
    case 'reinsertWaypoint':
      if (
        record.waypoints.some(
          ({ distanceM }) => distanceM === action.waypoint.distanceM,
        )
      ) {
        return { error: 'a waypoint already exists at this distance' };
      }
      return record.waypoints.length >= MAX_WAYPOINTS_PER_ROUTE
        ? { error: 'the route has no room for another waypoint' }
        : { value: insertWaypointRow(action.waypoint, action) };
    case 'reinsertWalk':
      return record.walks.some(({ id }) => id === action.walk.id)
        ? { error: 'the walk has already been restored' }
        : { value: insertWalkRow(action.walk, action) };
    case 'revertSnapshots': {
      const snapshots = new Map(
        action.changes.map(({ walkId, snapshot }) => [walkId, snapshot]),
      );
      const walks = record.walks
        .filter(({ id }) => snapshots.has(id))
        .map(walk => ({ ...walk, ...snapshots.get(walk.id) }));
      return { value: saveWalks(action.routeId, walks, action) };
    }
  }
}

export function undoChange(action: UndoAction): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(toastDismissed());
    const { value: write, error } = planUndo(
      action,
      selectRouteRecord(getState(), action.routeId),
    );
    if (error === undefined) {
      await dispatch(write);
    } else {
      dispatch(showWarning(`Can't undo: ${error}`));
    }
  };
}
