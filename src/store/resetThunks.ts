import { commitWrite, type WriteThunk } from './commitWrite';
import { deleteExpiredExports } from './exportThunks';
import { recordsLoaded } from './recordsSlice';
import { distanceInputUnitChanged } from './sessionSlice';
import { resetSettings } from './settingsThunks';
import { showSuccess, showWarning } from './toastSlice';

/** Resolves with whether everything was deleted. Every step can be repeated. */
export function deleteAllData(): WriteThunk {
  return async (dispatch, _getState, context) => {
    if (
      !(await dispatch(
        commitWrite(
          repository => repository.removeAllRows(),
          recordsLoaded([]),
        ),
      ))
    ) {
      return false;
    }
    dispatch(distanceInputUnitChanged(false));
    const results = await Promise.allSettled([
      dispatch(resetSettings()),
      dispatch(deleteExpiredExports()),
      context.services.database.deleteArchivedDatabases(),
      context.repository?.vacuum(),
    ]);
    const isComplete = results.every(({ status }) => status === 'fulfilled');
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
