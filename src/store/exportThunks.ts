import {
  getExportFileName,
  serializeExport,
} from '../domain/export/exportFile';
import { toDataSet, type RouteRecord } from '../domain/routeRecord';
import { formatRouteTable } from '../domain/table/formatRouteTable';
import { formatWalkSpreadsheet } from '../domain/table/formatWalkSpreadsheet';
import { getFormatter } from './memoizedFunctions';
import { cachedExportDeleted, cachedExportsFound } from './sessionSlice';
import type { AppThunk } from './store';
import { showWarning } from './toastSlice';

/** The app that received an export can still be reading it after the share sheet has closed. */
const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1000;

function deleteCachedExport(fileName: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.files.deleteExport(fileName);
    dispatch(cachedExportDeleted(fileName));
  };
}

/** Resolves once the file is written. It does not await the share sheet, which may never settle. */
function shareAsFile(
  extension: 'json' | 'csv',
  createText: (exportedAt: Date) => string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { files, logError } = services;
    const exportedAt = services.getCurrentTime();
    const fileName = getExportFileName(
      exportedAt,
      extension,
      getState().session.cachedExportNames,
    );

    async function reportFailure(error: unknown): Promise<void> {
      logError('shareAsFile', error);
      dispatch(showWarning("Couldn't export — try again"));
      // A file that cannot be deleted now expires like any other.
      await dispatch(deleteCachedExport(fileName)).catch(deleteError =>
        logError('deleteExport', deleteError),
      );
    }

    try {
      dispatch(cachedExportsFound([fileName]));
      await files.writeExport(fileName, createText(exportedAt));
      files.shareExport(fileName).catch(reportFailure);
    } catch (error) {
      await reportFailure(error);
    }
  };
}

export function exportAllData(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const { records, settings } = getState();
    return dispatch(
      shareAsFile('json', exportedAt =>
        serializeExport({ dataSet: toDataSet(records), settings }, exportedAt),
      ),
    );
  };
}

export function exportWalkSpreadsheet(): AppThunk<Promise<void>> {
  return (dispatch, getState, { services }) => {
    const { records, settings } = getState();
    return dispatch(
      shareAsFile('csv', () =>
        formatWalkSpreadsheet(
          records,
          getFormatter(settings.units, services.locale),
        ),
      ),
    );
  };
}

export function shareRouteTable({ route, waypoints }: RouteRecord): AppThunk {
  return (dispatch, getState, { services: { files, locale, logError } }) => {
    const formatter = getFormatter(getState().settings.units, locale);
    files
      .shareText(formatRouteTable(route.name, waypoints, formatter))
      .catch(error => {
        logError('shareRouteTable', error);
        dispatch(showWarning("Couldn't share — try again"));
      });
  };
}

export function deleteExpiredExports(): AppThunk<Promise<void>> {
  return async (
    dispatch,
    _getState,
    { services: { files, getCurrentTime } },
  ) => {
    const cachedExports = await files.listExports();
    dispatch(cachedExportsFound(cachedExports.map(({ fileName }) => fileName)));
    const expiryTimeMs = getCurrentTime().getTime() - EXPORT_RETENTION_MS;
    await Promise.all(
      cachedExports
        .filter(({ modifiedAt }) => modifiedAt.getTime() <= expiryTimeMs)
        .map(({ fileName }) => dispatch(deleteCachedExport(fileName))),
    );
  };
}
