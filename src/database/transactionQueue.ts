import type { SqlConnection } from './SqlConnection';

/** Serialises all access to one connection, so that statements of two tasks never interleave. */
export interface TransactionQueue {
  runTask<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Runs `task` between BEGIN and COMMIT, and rolls back if any step rejects. */
  runTransaction(task: () => Promise<unknown>): Promise<void>;
}

export function createTransactionQueue(
  connection: SqlConnection,
): TransactionQueue {
  let tail: Promise<unknown> = Promise.resolve();

  function runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  }

  function runTransaction(task: () => Promise<unknown>): Promise<void> {
    return runTask(async () => {
      try {
        await connection.execute('BEGIN');
        await task();
        await connection.execute('COMMIT');
      } catch (error) {
        // ROLLBACK itself fails when SQLite has already rolled back, as it does on a full disk.
        await connection.execute('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  return { runTask, runTransaction };
}
