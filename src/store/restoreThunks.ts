import { parseExport } from '../domain/export/exportFile';
import { planRestore } from '../domain/export/restorePlan';
import { MAX_EXPORT_MEGABYTES } from '../domain/limits';
import type { Result } from '../domain/Result';
import { commitWrite, type WriteThunk } from './commitWrite';
import { restoreFileRead, type RestorePreview } from './restoreSlice';
import { saveSettings } from './settingsThunks';
import type { AppThunk, RootState } from './store';
import { showSuccess, showWarning } from './toastSlice';
import { undoWithdrawn } from './undoSlice';

const MAX_EXPORT_BYTES = MAX_EXPORT_MEGABYTES * 1024 * 1024;

function createPreview(
  text: string,
  { records, settings }: RootState,
  createId: () => string,
): Result<RestorePreview> {
  const { value: content, error } = parseExport(text, settings);
  if (error !== undefined) {
    return { error };
  }
  const { routes, waypoints, walks } = content.dataSet;
  return {
    value: {
      ...planRestore(content.dataSet, records, createId),
      rowCounts: {
        routes: routes.length,
        waypoints: waypoints.length,
        walks: walks.length,
      },
      settings: records.length === 0 ? content.settings : null,
    },
  };
}

/** Stores the chosen file's preview or its error. Resolves with `false` when the user cancels. */
export function pickRestoreFile(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const selection = await services.files
      .pickTextFile(MAX_EXPORT_BYTES)
      .catch(error => {
        services.logError('pickRestoreFile', error);
        return null;
      });
    if (selection === null) {
      const error =
        "The file couldn't be read. It may be empty, or not on this phone yet.";
      dispatch(
        restoreFileRead({ fileName: 'Unreadable file', preview: { error } }),
      );
      return true;
    }
    if (selection.status === 'cancelled') {
      return false;
    }
    // An Undo that is still on offer would outdate the preview.
    dispatch(undoWithdrawn());
    const preview =
      selection.status === 'tooLarge'
        ? {
            error: `The file is larger than the ${MAX_EXPORT_MEGABYTES} MB that Ridgebook can restore.`,
          }
        : createPreview(selection.text, getState(), services.createId);
    dispatch(restoreFileRead({ fileName: selection.fileName, preview }));
    return true;
  };
}

export function applyRestore({
  additions,
  settings,
}: RestorePreview): WriteThunk {
  return async dispatch => {
    const isCommitted = await dispatch(
      commitWrite('applyRestore', () => ({ value: { added: additions } })),
    );
    if (isCommitted) {
      const areSettingsSaved = await dispatch(saveSettings(settings ?? {}));
      dispatch(
        areSettingsSaved
          ? showSuccess('Your export has been restored')
          : showWarning(
              "Your routes and walks have been restored, but your settings couldn't be",
            ),
      );
    }
    return isCommitted;
  };
}
