import type { UnknownAction } from '@reduxjs/toolkit';
import type { Repository } from '../database/Repository';
import type { RouteRecord } from '../domain/routeRecord';
import { selectRouteRecord } from './selectors';
import type { AppThunk, RootState } from './store';
import { showWarning, toastDismissed, type UndoAction } from './toastSlice';

export const WRITE_FAILURE_MESSAGE = "Couldn't save — try again";

/** Resolves with whether the write committed. */
export type WriteThunk = AppThunk<Promise<boolean>>;

/**
 * The only path from the store to the database: `committedAction` is dispatched after `write` commits.
 * A failure shows a toast, which offers `retryAction` so that a failed Undo can be repeated.
 */
export function commitWrite(
  write: (repository: Repository) => Promise<void>,
  committedAction: UnknownAction | AppThunk,
  retryAction?: UndoAction,
): WriteThunk {
  return async (dispatch, getState, { repository }) => {
    if (repository === null) {
      throw new Error('commitWrite was dispatched before the database opened');
    }
    try {
      await write(repository);
    } catch {
      dispatch(showWarning(WRITE_FAILURE_MESSAGE, retryAction));
      return false;
    }
    if (getState().toast?.message === WRITE_FAILURE_MESSAGE) {
      dispatch(toastDismissed());
    }
    dispatch(committedAction);
    return true;
  };
}

export function requireRouteRecord(
  state: RootState,
  routeId: string,
): RouteRecord {
  const record = selectRouteRecord(state, routeId);
  if (record === undefined) {
    throw new Error(`No route has id ${routeId}`);
  }
  return record;
}
