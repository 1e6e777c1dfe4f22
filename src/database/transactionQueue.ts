import type { LogError } from '../domain/LogError';
import type { SqlConnection } from './SqlConnection';
import { createTaskQueue, type RunTask } from './taskQueue';

/** Serialises all access to one connection, so that statements of two tasks never interleave. */
export interface TransactionQueue {
  runTask: RunTask;
  /** Runs `task` between BEGIN and COMMIT, and rolls back if any step rejects. */
  runTransaction(task: () => Promise<unknown>): Promise<void>;
}

export function createTransactionQueue(
  connection: SqlConnection,
  logError: LogError,
): TransactionQueue {
  const runTask = createTaskQueue();

  function runTransaction(task: () => Promise<unknown>): Promise<void> {
    return runTask(async () => {
      try {
        await connection.execute('BEGIN');
        await task();
        await connection.execute('COMMIT');
      } catch (error) {
        // ROLLBACK itself fails when SQLite has already rolled back, as it does on a full disk.
        await connection
          .execute('ROLLBACK')
          .catch(rollbackError => logError('rollback', rollbackError));
        throw error;
      }
    });
  }

  return { runTask, runTransaction };
}
