import { del, get, set } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import { SCHEMA_VERSION } from '../src/database/migrations';
import type { Repository } from '../src/database/Repository';
import type { SqlConnection, SqlValue } from '../src/database/SqlConnection';
import { openSqliteRepository } from '../src/database/sqliteRepository';
import type { LocalDate } from '../src/domain/entities';
import { logError } from '../src/native/logError';
import type { DatabaseService } from '../src/services/AppServices';
import { createEdgeCaseData } from './data/edgeCaseData';
import {
  generateDataSet,
  LARGE_SIZE,
  TYPICAL_SIZE,
} from './data/generatedData';
import { createSampleData } from './data/sampleData';
import type { PreviewOptions } from './previewOptions';
import { createSqlJsConnection } from './sqlJsConnection';

const DATA_FACTORIES = {
  sample: createSampleData,
  edgeCases: createEdgeCaseData,
  typical: (today: LocalDate, seed: number) =>
    generateDataSet(TYPICAL_SIZE, today, seed),
  large: (today: LocalDate, seed: number) =>
    generateDataSet(LARGE_SIZE, today, seed),
};

async function persistDatabase(key: string, database: Database): Promise<void> {
  const bytes = database.export();
  // export() reopens the database, which turns foreign keys off.
  database.run('PRAGMA foreign_keys = ON');
  await set(key, bytes);
}

/** The app's SQLite repository over sql.js. Each `data` option has a database of its own in IndexedDB. */
export function createBrowserDatabase(
  { data, seed, fail, storage }: PreviewOptions,
  today: LocalDate,
): DatabaseService {
  const key = `database:${data ?? 'default'}`;
  const archiveKey = `${key}:archived`;
  const isPersistent = storage === 'persistent';
  let hasStartedOver = false;

  async function openRepository(): Promise<Repository> {
    if (fail === 'open' && !hasStartedOver) {
      throw new Error('Open failure requested by fail=open');
    }
    if (fail === 'hang' && !hasStartedOver) {
      return new Promise(() => undefined);
    }

    const sqlJs = await initSqlJs({ locateFile: () => sqlWasmUrl });
    const bytes = isPersistent ? await get<Uint8Array>(key) : undefined;
    const database = new sqlJs.Database(bytes);
    if (fail === 'newerSchema') {
      database.run(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
    }

    const baseConnection = createSqlJsConnection(database);
    let isSeeded = false;
    const connection: SqlConnection = {
      close: baseConnection.close,
      async execute<Row>(
        sql: string,
        parameters?: readonly SqlValue[],
      ): Promise<Row[]> {
        if (isSeeded && fail === 'write' && sql === 'COMMIT') {
          throw new Error('Write failure requested by fail=write');
        }
        const rows = await baseConnection.execute<Row>(sql, parameters);
        if (
          isSeeded &&
          isPersistent &&
          (sql === 'COMMIT' || sql === 'VACUUM')
        ) {
          await persistDatabase(key, database);
        }
        return rows;
      },
    };

    const repository = await openSqliteRepository(connection, logError);
    if (bytes === undefined && data !== undefined && !hasStartedOver) {
      await repository.applyChange({
        added: DATA_FACTORIES[data](today, seed),
      });
    }
    if (bytes === undefined && isPersistent) {
      await persistDatabase(key, database);
    }
    isSeeded = true;
    // The launch benchmark starts here.
    performance.mark('database-opened');
    return repository;
  }

  return {
    openRepository,
    async archiveDatabase() {
      await set(archiveKey, await get(key));
      await del(key);
      hasStartedOver = true;
    },
    deleteArchivedDatabases: () => del(archiveKey),
  };
}
