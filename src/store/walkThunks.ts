import type { Walk, WalkFields } from '../domain/entities';
import { getSnapshot, takeSnapshot } from '../domain/walks/snapshots';
import { commitRemoval, commitWrite, type WriteThunk } from './commitWrite';
import { getProfileStats } from './memoizedFunctions';
import { walkRemoved, walksSaved } from './recordsSlice';
import { requireRouteRecord } from './selectors';
import { showSuccess, type UndoAction } from './toastSlice';

export function insertWalkRow(
  walk: Walk,
  retryAction?: UndoAction,
): WriteThunk {
  return commitWrite(
    repository => repository.insertDataSet({ walks: [walk] }),
    walksSaved({ routeId: walk.routeId, walks: [walk] }),
    retryAction,
  );
}

export function insertWalk(routeId: string, fields: WalkFields): WriteThunk {
  return (dispatch, getState, { services }) => {
    const { waypoints } = requireRouteRecord(getState(), routeId);
    return dispatch(
      insertWalkRow({
        id: services.createId(),
        routeId,
        ...fields,
        ...takeSnapshot(getProfileStats(waypoints)),
        createdAt: services.getCurrentTime().toISOString(),
      }),
    );
  };
}

export function saveWalks(
  routeId: string,
  walks: readonly Walk[],
  retryAction?: UndoAction,
): WriteThunk {
  return commitWrite(
    repository => repository.saveWalks(walks),
    walksSaved({ routeId, walks }),
    retryAction,
  );
}

export function removeWalk(walk: Walk): WriteThunk {
  return commitRemoval(
    repository => repository.removeWalk(walk.id),
    walkRemoved(walk),
    'Walk deleted',
    { type: 'reinsertWalk', routeId: walk.routeId, walk },
  );
}

/** Gives `walks` the route's current figures, and offers Undo. */
export function retakeSnapshots(
  routeId: string,
  walks: readonly Walk[],
): WriteThunk {
  return async (dispatch, getState) => {
    const snapshot = takeSnapshot(
      getProfileStats(requireRouteRecord(getState(), routeId).waypoints),
    );
    const isCommitted = await dispatch(
      saveWalks(
        routeId,
        walks.map(walk => ({ ...walk, ...snapshot })),
      ),
    );
    if (isCommitted) {
      const changes = walks.map(walk => ({
        walkId: walk.id,
        snapshot: getSnapshot(walk),
      }));
      dispatch(
        showSuccess(walks.length === 1 ? 'Walk updated' : 'Walks updated', {
          type: 'revertSnapshots',
          routeId,
          changes,
        }),
      );
    }
    return isCommitted;
  };
}
