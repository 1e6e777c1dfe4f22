import { shallowEqual } from 'react-redux';
import type { RouteSnapshot, Walk, WalkFields } from '../domain/entities';
import { formatDate } from '../domain/format/dates';
import { findOutdatedWalks, takeSnapshot } from '../domain/walks/snapshots';
import { commitRouteWrite, type WriteThunk } from './commitWrite';
import { getProfileStats } from './memoizedFunctions';
import { selectRouteRecord } from './selectors';
import type { AppThunk } from './store';
import { showSuccess } from './toastSlice';

export function insertWalk(routeId: string, fields: WalkFields): WriteThunk {
  return commitRouteWrite(
    'insertWalk',
    routeId,
    ({ waypoints }, { createId, timestamp, today }) => {
      const walk = {
        id: createId(),
        routeId,
        ...fields,
        ...takeSnapshot(getProfileStats(waypoints)),
        createdAt: timestamp,
      };
      return {
        value: {
          added: { walks: [walk] },
          message: `Walk on ${formatDate(walk.date, today)} saved`,
        },
      };
    },
  );
}

export function saveWalk(
  { id, routeId }: Walk,
  fields: WalkFields,
): WriteThunk {
  return commitRouteWrite('saveWalk', routeId, ({ walks }) => {
    const walk = walks.find(row => row.id === id);
    return walk === undefined
      ? { error: 'This walk has been deleted' }
      : {
          value: {
            removed: { walks: [walk] },
            added: { walks: [{ ...walk, ...fields }] },
          },
        };
  });
}

export function removeWalk({ id, routeId }: Walk): WriteThunk {
  return commitRouteWrite('removeWalk', routeId, ({ walks }) => ({
    value: {
      removed: { walks: walks.filter(row => row.id === id) },
      isUndoable: true,
    },
  }));
}

/** Gives the walks with `walkIds` the route's current figures. */
export function retakeSnapshots(
  routeId: string,
  walkIds: ReadonlySet<string>,
): WriteThunk {
  return commitRouteWrite(
    'retakeSnapshots',
    routeId,
    (record, { formatter }) => {
      const snapshot = takeSnapshot(getProfileStats(record.waypoints));
      const walks = record.walks.filter(({ id }) => walkIds.has(id));
      return {
        value: {
          removed: { walks },
          added: { walks: walks.map(walk => ({ ...walk, ...snapshot })) },
          message: `${formatter.formatCount(walks.length, 'walk')} updated`,
          isUndoable: true,
        },
      };
    },
  );
}

/** Offers to review the route's walks if its figures differ from `previousSnapshot`, and some walks from them. */
export function offerReview(
  routeId: string,
  previousSnapshot: RouteSnapshot,
): AppThunk {
  return (dispatch, getState) => {
    const record = selectRouteRecord(getState(), routeId);
    if (record === undefined) {
      return;
    }
    const stats = getProfileStats(record.waypoints);
    if (
      stats.hasProfile &&
      !shallowEqual(takeSnapshot(stats), previousSnapshot) &&
      findOutdatedWalks(record.walks, stats).length > 0
    ) {
      dispatch(
        showSuccess('Logged walks keep their old figures.', {
          type: 'reviewWalks',
          routeId,
        }),
      );
    }
  };
}
