import type { WriteThunk } from './commitWrite';
import { deleteExpiredExports } from './exportThunks';
import { recordsLoaded } from './recordsSlice';
import { DEFAULT_DISTANCE_INPUT, distanceInputChanged } from './sessionSlice';
import { resetSettings } from './settingsThunks';
import { showSuccess, showWarning } from './toastSlice';
import { undoWithdrawn } from './undoSlice';

/** Resolves with whether everything was deleted. Every step can be repeated. */
export function deleteAllData(): WriteThunk {
  return async (dispatch, _getState, { databaseSession, services }) => {
    try {
      await databaseSession.runExclusively(async repository => {
        await repository.removeAllRows();
        dispatch(recordsLoaded([]));
        dispatch(undoWithdrawn());
      });
    } catch (error) {
      services.logError('removeAllRows', error);
      dispatch(showWarning("Couldn't delete your data — try again"));
      return false;
    }
    dispatch(distanceInputChanged(DEFAULT_DISTANCE_INPUT));
    const results = await Promise.allSettled([
      dispatch(resetSettings()),
      dispatch(deleteExpiredExports()),
      services.database.deleteArchivedDatabases(),
      databaseSession.runExclusively(repository => repository.vacuum()),
    ]);
    const failures = results.filter(result => result.status === 'rejected');
    failures.forEach(({ reason }) =>
      services.logError('deleteAllData', reason),
    );
    const isComplete = failures.length === 0;
    dispatch(
      isComplete
        ? showSuccess('All data deleted')
        : showWarning(
            "Your routes and walks are deleted, but some files couldn't be cleared — try again",
          ),
    );
    return isComplete;
  };
}
