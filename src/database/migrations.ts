import { NewerSchemaError } from './Repository';
import type { SqlConnection } from './SqlConnection';
import type { TransactionQueue } from './transactionQueue';

/**
 * The entry at index N upgrades schema version N to N + 1. Released entries are immutable.
 * Every statement must be valid in SQLite 3.9, the version in Android 7.
 */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE routes (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      notes TEXT,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    )`,
    `CREATE TABLE waypoints (
      id TEXT PRIMARY KEY NOT NULL,
      routeId TEXT NOT NULL REFERENCES routes (id) ON DELETE CASCADE,
      distanceM REAL NOT NULL,
      heightM REAL NOT NULL,
      label TEXT,
      createdAt TEXT NOT NULL,
      UNIQUE (routeId, distanceM)
    )`,
    `CREATE TABLE walks (
      id TEXT PRIMARY KEY NOT NULL,
      routeId TEXT NOT NULL REFERENCES routes (id) ON DELETE CASCADE,
      date TEXT NOT NULL,
      durationS INTEGER NOT NULL,
      weather TEXT NOT NULL,
      weatherNote TEXT,
      note TEXT,
      routeLengthM REAL NOT NULL,
      routeAscentM REAL NOT NULL,
      routeDescentM REAL NOT NULL,
      createdAt TEXT NOT NULL
    )`,
    'CREATE INDEX walksByRouteId ON walks (routeId)',
  ],
];

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function migrateSchema(
  connection: SqlConnection,
  queue: TransactionQueue,
): Promise<void> {
  const [{ user_version: storedVersion }] = await connection.execute<{
    user_version: number;
  }>('PRAGMA user_version');
  if (storedVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(storedVersion, SCHEMA_VERSION);
  }
  for (let version = storedVersion; version < SCHEMA_VERSION; version++) {
    await queue.runTransaction(async () => {
      for (const statement of MIGRATIONS[version]) {
        await connection.execute(statement);
      }
      await connection.execute(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
