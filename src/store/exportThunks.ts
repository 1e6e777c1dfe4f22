import {
  getExportFileName,
  serializeExport,
} from '../domain/export/exportFile';
import { toDataSet } from '../domain/routeRecord';
import type { AppThunk } from './store';
import { showWarning } from './toastSlice';

/** The app that received an export can still be reading it after the share sheet has closed. */
const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1000;

/** Resolves once the file is written. It does not await the share sheet, which may never settle. */
export function exportAllData(): AppThunk<Promise<void>> {
  return async (
    dispatch,
    getState,
    { services: { files, getCurrentTime, logError } },
  ) => {
    const { records, settings } = getState();
    const exportedAt = getCurrentTime();
    const fileName = getExportFileName(exportedAt);

    async function reportFailure(error: unknown): Promise<void> {
      logError('exportAllData', error);
      dispatch(showWarning("Couldn't export — try again"));
      // A file that cannot be deleted now expires like any other.
      await files
        .deleteExport(fileName)
        .catch(deleteError => logError('deleteExport', deleteError));
    }

    try {
      await files.writeExport(
        fileName,
        serializeExport({ dataSet: toDataSet(records), settings }, exportedAt),
      );
      files.shareExport(fileName).catch(reportFailure);
    } catch (error) {
      await reportFailure(error);
    }
  };
}

export function deleteExpiredExports(): AppThunk<Promise<void>> {
  return async (
    _dispatch,
    _getState,
    { services: { files, getCurrentTime } },
  ) => {
    const expiryTimeMs = getCurrentTime().getTime() - EXPORT_RETENTION_MS;
    const expiredExports = (await files.listExports()).filter(
      ({ modifiedAt }) => modifiedAt.getTime() <= expiryTimeMs,
    );
    await Promise.all(
      expiredExports.map(({ fileName }) => files.deleteExport(fileName)),
    );
  };
}
