import { concatRows, indexById, type DataChange } from '../domain/dataChange';
import type { LogError } from '../domain/LogError';
import { migrateSchema } from './migrations';
import type { Repository } from './Repository';
import type { SqlConnection } from './SqlConnection';
import {
  deleteRows,
  insertRows,
  ROUTES_TABLE,
  selectRows,
  updateRows,
  WALKS_TABLE,
  WAYPOINTS_TABLE,
} from './tables';
import {
  createTransactionQueue,
  type TransactionQueue,
} from './transactionQueue';

/** Takes ownership of `connection`, and closes it if it cannot be prepared. */
export async function openSqliteRepository(
  connection: SqlConnection,
  logError: LogError,
): Promise<Repository> {
  const queue = createTransactionQueue(connection, logError);
  try {
    await enableForeignKeys(connection);
    await migrateSchema(connection, queue);
  } catch (error) {
    await connection
      .close()
      .catch(closeError => logError('closeConnection', closeError));
    throw error;
  }
  return createRepository(connection, queue);
}

/** Foreign keys are off on every new connection, and the pragma can fail silently. */
async function enableForeignKeys(connection: SqlConnection): Promise<void> {
  await connection.execute('PRAGMA foreign_keys = ON');
  const [row] = await connection.execute<{ foreign_keys: number }>(
    'PRAGMA foreign_keys',
  );
  if (row?.foreign_keys !== 1) {
    throw new Error(`PRAGMA foreign_keys is ${row?.foreign_keys}; expected 1`);
  }
}

/**
 * An edited waypoint or walk is deleted and inserted again. That takes few statements for many rows,
 * and lets a waypoint move onto a distance that another one leaves. An edited route is updated,
 * because deleting it would cascade.
 */
async function writeChange(
  connection: SqlConnection,
  change: DataChange,
): Promise<void> {
  const removed = concatRows([change.removed]);
  const added = concatRows([change.added]);
  const removedRoutes = indexById(removed.routes);
  const addedRoutes = indexById(added.routes);

  await deleteRows(connection, WALKS_TABLE, removed.walks);
  await deleteRows(connection, WAYPOINTS_TABLE, removed.waypoints);
  await deleteRows(
    connection,
    ROUTES_TABLE,
    removed.routes.filter(({ id }) => !addedRoutes.has(id)),
  );
  await updateRows(
    connection,
    ROUTES_TABLE,
    added.routes.filter(({ id }) => removedRoutes.has(id)),
  );
  await insertRows(
    connection,
    ROUTES_TABLE,
    added.routes.filter(({ id }) => !removedRoutes.has(id)),
  );
  await insertRows(connection, WAYPOINTS_TABLE, added.waypoints);
  await insertRows(connection, WALKS_TABLE, added.walks);
}

function createRepository(
  connection: SqlConnection,
  { runTask, runTransaction }: TransactionQueue,
): Repository {
  return {
    loadDataSet: () =>
      runTask(async () => ({
        routes: await selectRows(connection, ROUTES_TABLE),
        waypoints: await selectRows(connection, WAYPOINTS_TABLE),
        walks: await selectRows(connection, WALKS_TABLE),
      })),

    applyChange: change =>
      runTransaction(() => writeChange(connection, change)),

    removeAllRows: () =>
      runTransaction(async () => {
        for (const { name } of [WALKS_TABLE, WAYPOINTS_TABLE, ROUTES_TABLE]) {
          await connection.execute(`DELETE FROM ${name}`);
        }
      }),

    // Neither statement may run inside a transaction.
    vacuum: () =>
      runTask(async () => {
        await connection.execute('VACUUM');
        await connection.execute('PRAGMA wal_checkpoint(TRUNCATE)');
      }),

    // Bypasses the queue, which a statement that never settles would block.
    close: () => connection.close(),
  };
}
