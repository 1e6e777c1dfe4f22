import { NewerSchemaError } from '../database/Repository';
import { groupByRoute } from '../domain/routeRecord';
import { readClock } from './clockThunks';
import { deleteExpiredExports } from './exportThunks';
import { recordsLoaded } from './recordsSlice';
import { databaseOpenFinished } from './sessionSlice';
import { loadSettings } from './settingsThunks';
import type { AppThunk } from './store';
import { showWarning, toastDismissed } from './toastSlice';

function openDatabase(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { databaseSession, services }) => {
    try {
      dispatch(recordsLoaded(groupByRoute(await databaseSession.open())));
      dispatch(databaseOpenFinished('ready'));
    } catch (error) {
      services.logError('openDatabase', error);
      dispatch(
        databaseOpenFinished(
          error instanceof NewerSchemaError ? 'newerSchema' : 'failed',
        ),
      );
    }
  };
}

export function startApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(readClock());
    await Promise.all([dispatch(loadSettings()), dispatch(openDatabase())]);
    // An export that cannot be deleted now is tried again at the next launch.
    await dispatch(deleteExpiredExports()).catch(error =>
      services.logError('deleteExpiredExports', error),
    );
  };
}

export function retryOpen(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(toastDismissed());
    await dispatch(openDatabase());
    if (getState().session.databaseStatus !== 'ready') {
      dispatch(showWarning("Your routes still won't open"));
    }
  };
}

/** Keeps the unreadable database under another name, and opens an empty one. Resolves with whether that succeeded. */
export function startOver(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    dispatch(toastDismissed());
    try {
      await services.database.archiveDatabase();
      await dispatch(openDatabase());
    } catch (error) {
      services.logError('archiveDatabase', error);
    }
    const isReady = getState().session.databaseStatus === 'ready';
    if (!isReady) {
      dispatch(
        showWarning("Couldn't start over — free some storage and try again"),
      );
    }
    return isReady;
  };
}
