import type { RouteSnapshot, Walk, WalkFields } from '../domain/entities';
import { formatDate } from '../domain/format/dates';
import { findRecord } from '../domain/routeRecord';
import {
  findOutdatedWalks,
  matchesProfile,
  takeSnapshot,
} from '../domain/walks/snapshots';
import { describeSavedWalk } from '../domain/walks/walkHistory';
import { commitRouteWrite, type WriteThunk } from './commitWrite';
import { getProfileStats } from './memoizedFunctions';
import { selectRouteRecord } from './selectors';
import type { AppThunk } from './store';
import { showSuccess } from './toastSlice';

export function insertWalk(routeId: string, fields: WalkFields): WriteThunk {
  return commitRouteWrite(
    'insertWalk',
    routeId,
    ({ waypoints, walks }, { createId, timestamp, formatter, today }) => {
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
          message: describeSavedWalk(walk, walks, formatter, today),
        },
      };
    },
  );
}

/** With another `targetRouteId`, the walk moves to that route and takes its current figures, and Undo is offered. */
export function saveWalk(
  { id, routeId }: Walk,
  fields: WalkFields,
  targetRouteId = routeId,
): WriteThunk {
  return commitRouteWrite(
    'saveWalk',
    targetRouteId,
    (target, { records, formatter, today }) => {
      const walk = findRecord(records, routeId)?.walks.find(
        row => row.id === id,
      );
      if (walk === undefined) {
        return { error: 'This walk has been deleted' };
      }
      const removed = { walks: [walk] };
      const edited = { ...walk, ...fields };
      if (targetRouteId === routeId) {
        // An unchanged time is no new record.
        const rivalWalks =
          edited.durationS === walk.durationS
            ? []
            : target.walks.filter(row => row !== walk);
        return {
          value: {
            removed,
            added: { walks: [edited] },
            message: describeSavedWalk(edited, rivalWalks, formatter, today),
          },
        };
      }
      const moved = {
        ...edited,
        routeId: targetRouteId,
        ...takeSnapshot(getProfileStats(target.waypoints)),
      };
      return {
        value: {
          removed,
          added: { walks: [moved] },
          message: `Walk on ${formatDate(moved.date, today)} moved to ${target.route.name}`,
          isUndoable: true,
        },
      };
    },
  );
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
      !matchesProfile(previousSnapshot, stats) &&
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
