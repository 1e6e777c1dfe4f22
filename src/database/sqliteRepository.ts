import { migrateSchema } from './migrations';
import type { Repository } from './Repository';
import type { SqlConnection } from './SqlConnection';
import {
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
): Promise<Repository> {
  const queue = createTransactionQueue(connection);
  try {
    await enableForeignKeys(connection);
    await migrateSchema(connection, queue);
  } catch (error) {
    await connection.close().catch(() => undefined);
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

function createRepository(
  connection: SqlConnection,
  { runTask, runTransaction }: TransactionQueue,
): Repository {
  function runStatements(
    statements: string[],
    parameters?: string[],
  ): Promise<void> {
    return runTransaction(async () => {
      for (const statement of statements) {
        await connection.execute(statement, parameters);
      }
    });
  }

  return {
    loadDataSet: () =>
      runTask(async () => ({
        routes: await selectRows(connection, ROUTES_TABLE),
        waypoints: await selectRows(connection, WAYPOINTS_TABLE),
        walks: await selectRows(connection, WALKS_TABLE),
      })),

    insertDataSet: ({ routes = [], waypoints = [], walks = [] }) =>
      runTransaction(async () => {
        await insertRows(connection, ROUTES_TABLE, routes);
        await insertRows(connection, WAYPOINTS_TABLE, waypoints);
        await insertRows(connection, WALKS_TABLE, walks);
      }),

    saveRoute: route =>
      runTransaction(() => updateRows(connection, ROUTES_TABLE, [route])),

    saveWaypoint: waypoint =>
      runTransaction(() => updateRows(connection, WAYPOINTS_TABLE, [waypoint])),

    saveWalks: walks =>
      runTransaction(() => updateRows(connection, WALKS_TABLE, walks)),

    removeRoute: routeId =>
      runStatements(
        [
          'DELETE FROM walks WHERE routeId = ?',
          'DELETE FROM waypoints WHERE routeId = ?',
          'DELETE FROM routes WHERE id = ?',
        ],
        [routeId],
      ),

    removeWaypoint: waypointId =>
      runStatements(['DELETE FROM waypoints WHERE id = ?'], [waypointId]),

    removeWalk: walkId =>
      runStatements(['DELETE FROM walks WHERE id = ?'], [walkId]),

    removeAllRows: () =>
      runStatements([
        'DELETE FROM walks',
        'DELETE FROM waypoints',
        'DELETE FROM routes',
      ]),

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
