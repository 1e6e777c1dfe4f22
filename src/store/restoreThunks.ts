import type { DataSet } from '../domain/entities';
import { parseExport } from '../domain/export/exportFile';
import { MAX_EXPORT_MEGABYTES } from '../domain/limits';
import { planRestore } from '../domain/export/restorePlan';
import type { Result } from '../domain/Result';
import { groupByRoute, toDataSet } from '../domain/routeRecord';
import { commitWrite, type WriteThunk } from './commitWrite';
import { recordsLoaded } from './recordsSlice';
import { restoreFileRead, type RestorePreview } from './restoreSlice';
import { saveSettings } from './settingsThunks';
import type { AppThunk, RootState } from './store';
import { showSuccess, showWarning, toastDismissed } from './toastSlice';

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
      .catch(() => null);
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
    dispatch(toastDismissed());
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

/** Reads the store after the commit, so that it includes every write that was queued earlier. */
function mergeAdditions(additions: DataSet): AppThunk {
  return (dispatch, getState) => {
    const stored = toDataSet(getState().records);
    const records = groupByRoute({
      routes: [...stored.routes, ...additions.routes],
      waypoints: [...stored.waypoints, ...additions.waypoints],
      walks: [...stored.walks, ...additions.walks],
    });
    dispatch(recordsLoaded(records));
  };
}

export function applyRestore({
  additions,
  settings,
}: RestorePreview): WriteThunk {
  return async dispatch => {
    const isCommitted = await dispatch(
      commitWrite(
        repository => repository.insertDataSet(additions),
        mergeAdditions(additions),
      ),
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
