import { parseExport, type ExportContent } from '../domain/export/exportFile';
import { planRestore } from '../domain/export/restorePlan';
import { MAX_EXPORT_MEGABYTES } from '../domain/limits';
import type { Settings } from '../domain/settings';
import type { AppServices } from '../services/AppServices';
import { commitWrite, type WriteThunk } from './commitWrite';
import { restoreFileRead, type RestoreFile } from './restoreSlice';
import { selectHasRoutes } from './selectors';
import { saveSettings } from './settingsThunks';
import type { AppThunk } from './store';
import { showWarning } from './toastSlice';

const MAX_EXPORT_BYTES = MAX_EXPORT_MEGABYTES * 1024 * 1024;

/** Resolves with `null` when the user cancels. */
async function readExport(
  { files, logError }: AppServices,
  defaultSettings: Settings,
): Promise<RestoreFile | null> {
  try {
    const selection = await files.pickTextFile(MAX_EXPORT_BYTES);
    if (selection.status === 'cancelled') {
      return null;
    }
    return {
      fileName: selection.fileName,
      content:
        selection.status === 'tooLarge'
          ? {
              error: `The file is larger than the ${MAX_EXPORT_MEGABYTES} MB that Ridgebook can restore.`,
            }
          : parseExport(selection.text, defaultSettings, logError),
    };
  } catch (error) {
    logError('pickRestoreFile', error);
    return {
      fileName: 'Unreadable file',
      content: {
        error:
          error instanceof URIError
            ? "This file isn't UTF-8 text. Use the export as Ridgebook wrote it, or save it again as UTF-8."
            : "The file couldn't be read. It may be empty, or not on this phone yet.",
      },
    };
  }
}

/** Stores the chosen file's content or its error. Resolves with `false` when the user cancels. */
export function pickRestoreFile(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const file = await readExport(services, getState().settings);
    if (file !== null) {
      dispatch(restoreFileRead(file));
    }
    return file !== null;
  };
}

/** The file's settings apply only to a phone that had no routes. */
export function applyRestore(
  { dataSet, settings }: ExportContent,
  selectedKeys: ReadonlySet<string>,
): WriteThunk {
  return async (dispatch, getState) => {
    const hadRoutes = selectHasRoutes(getState());
    const isCommitted = await dispatch(
      commitWrite('applyRestore', ({ records, createId }) => ({
        value: {
          ...planRestore(dataSet, records, selectedKeys, createId),
          message: 'Your export has been restored',
        },
      })),
    );
    if (
      isCommitted &&
      !hadRoutes &&
      !(await dispatch(saveSettings(settings)))
    ) {
      dispatch(
        showWarning(
          "Your routes and walks have been restored, but your settings couldn't be",
        ),
      );
    }
    return isCommitted;
  };
}
