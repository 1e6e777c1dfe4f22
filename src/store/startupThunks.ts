import { NewerSchemaError } from '../database/Repository';
import { groupByRoute } from '../domain/routeRecord';
import { withTimeout } from '../services/withTimeout';
import { readClock } from './clockThunks';
import { deleteExpiredExports } from './exportThunks';
import { recordsLoaded } from './recordsSlice';
import { databaseOpenFinished } from './sessionSlice';
import { loadSettings } from './settingsThunks';
import type { AppThunk } from './store';
import { showWarning, toastDismissed } from './toastSlice';

// After some native errors the driver never calls back. Loading gets longer, as it grows with the data.
const OPEN_TIMEOUT_MS = 10_000;
const LOAD_TIMEOUT_MS = 60_000;

/** A database that opens but cannot be read counts as a failed open. */
function openDatabase(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    try {
      context.repository = await withTimeout(
        context.services.database.openRepository(),
        OPEN_TIMEOUT_MS,
      );
      const dataSet = await withTimeout(
        context.repository.loadDataSet(),
        LOAD_TIMEOUT_MS,
      );
      dispatch(recordsLoaded(groupByRoute(dataSet)));
      dispatch(databaseOpenFinished('ready'));
    } catch (error) {
      if (context.repository !== null) {
        await withTimeout(context.repository.close(), OPEN_TIMEOUT_MS).catch(
          () => undefined,
        );
        context.repository = null;
      }
      dispatch(
        databaseOpenFinished(
          error instanceof NewerSchemaError ? 'newerSchema' : 'failed',
        ),
      );
    }
  };
}

export function startApp(): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(readClock());
    await Promise.all([dispatch(loadSettings()), dispatch(openDatabase())]);
    // An export that cannot be deleted now is tried again at the next launch.
    await dispatch(deleteExpiredExports()).catch(() => undefined);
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

/** Keeps the unreadable database under another name, and opens an empty one. */
export function startOver(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    dispatch(toastDismissed());
    try {
      await services.database.archiveDatabase();
      await dispatch(openDatabase());
    } catch {
      // `databaseStatus` is still `failed`, which is reported below.
    }
    if (getState().session.databaseStatus !== 'ready') {
      dispatch(
        showWarning("Couldn't start over — free some storage and try again"),
      );
    }
  };
}
