import type { UnknownAction } from '@reduxjs/toolkit';
import type { Repository } from '../database/Repository';
import type { AppThunk } from './store';
import {
  showSuccess,
  showWarning,
  toastDismissed,
  type UndoAction,
} from './toastSlice';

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

/** Commits a removal, then shows `message` with an offer of `undoAction`. */
export function commitRemoval(
  write: (repository: Repository) => Promise<void>,
  removedAction: UnknownAction,
  message: string,
  undoAction: UndoAction,
): WriteThunk {
  return commitWrite(write, dispatch => {
    dispatch(removedAction);
    dispatch(showSuccess(message, undoAction));
  });
}
