import { countRows, type DataChange } from '../domain/dataChange';
import type { LocalDate, Timestamp } from '../domain/entities';
import type { Formatter } from '../domain/format/formatter';
import type { Result } from '../domain/Result';
import { findRecord, type RouteRecord } from '../domain/routeRecord';
import { getFormatter } from './memoizedFunctions';
import { changeCommitted } from './recordsSlice';
import type { AppThunk } from './store';
import { showSuccess, showWarning, showWriteFailure } from './toastSlice';
import { undoOffered } from './undoSlice';

/** Resolves with whether the write committed. */
export type WriteThunk = AppThunk<Promise<boolean>>;

export interface WritePlan extends DataChange {
  /** Shown after the commit. */
  message?: string;
  isUndoable?: boolean;
}

export interface PlanContext {
  /** Includes every earlier write. */
  records: readonly RouteRecord[];
  formatter: Formatter;
  today: LocalDate;
  timestamp: Timestamp;
  createId(): string;
}

/**
 * The path of every change of rows. Writes run one at a time: `planWrite` is called when
 * the earlier ones have finished, and the store changes after the commit. An error of `planWrite` is
 * shown as a toast. A failure is logged under `operation`.
 */
export function commitWrite(
  operation: string,
  planWrite: (context: PlanContext) => Result<WritePlan>,
): WriteThunk {
  return (dispatch, getState, { databaseSession, services }) =>
    databaseSession.runExclusively(async repository => {
      const { records, settings, session } = getState();
      const { value: plan, error } = planWrite({
        records,
        formatter: getFormatter(settings.units, services.locale),
        today: session.today,
        timestamp: services.getCurrentTime().toISOString(),
        createId: services.createId,
      });
      if (error !== undefined) {
        dispatch(showWarning(error));
        return false;
      }

      const { message, isUndoable, ...change } = plan;
      if (countRows(change.removed) + countRows(change.added) === 0) {
        return true;
      }
      try {
        await repository.applyChange(change);
      } catch (writeError) {
        services.logError(operation, writeError);
        dispatch(showWriteFailure());
        return false;
      }

      dispatch(changeCommitted(change));
      if (isUndoable) {
        dispatch(undoOffered({ ...change, message, previousRecords: records }));
      } else if (message !== undefined) {
        dispatch(showSuccess(message));
      }
      return true;
    });
}

/** As `commitWrite`, for a write to a route that an earlier write can have deleted. */
export function commitRouteWrite(
  operation: string,
  routeId: string,
  planWrite: (record: RouteRecord, context: PlanContext) => Result<WritePlan>,
): WriteThunk {
  return commitWrite(operation, context => {
    const record = findRecord(context.records, routeId);
    return record === undefined
      ? { error: 'This route has been deleted' }
      : planWrite(record, context);
  });
}
