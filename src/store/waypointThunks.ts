import type { Waypoint, WaypointFields } from '../domain/entities';
import { commitWrite, type WriteThunk } from './commitWrite';
import { waypointRemoved, waypointSaved } from './recordsSlice';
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

export function saveWaypoint(waypoint: Waypoint): WriteThunk {
  return commitWrite(
    repository => repository.saveWaypoint(waypoint),
    waypointSaved(waypoint),
  );
}

export function removeWaypoint(waypoint: Waypoint): WriteThunk {
  return async dispatch => {
    const isCommitted = await dispatch(
      commitWrite(
        repository => repository.removeWaypoint(waypoint.id),
        waypointRemoved(waypoint),
      ),
    );
    if (isCommitted) {
      dispatch(
        showSuccess('Waypoint deleted', {
          type: 'reinsertWaypoint',
          routeId: waypoint.routeId,
          waypoint,
        }),
      );
    }
    return isCommitted;
  };
}
