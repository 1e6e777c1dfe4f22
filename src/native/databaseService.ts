import { openSqliteRepository } from '../database/sqliteRepository';
import type { LogError } from '../domain/LogError';
import type { DatabaseService } from '../services/AppServices';
import { withTimeout } from '../services/withTimeout';
import {
  archiveDatabaseFiles,
  DATABASE_OPTIONS,
  deleteArchivedDatabases,
} from './databaseFiles';
import {
  openSqliteConnection,
  type NativeSqlConnection,
} from './sqliteConnection';

/** Shorter than the store's open timeout, which includes closing the previous connection. */
const CLOSE_TIMEOUT_MS = 3000;

export function createDatabaseService(logError: LogError): DatabaseService {
  let latestConnection: NativeSqlConnection | null = null;

  /** Closing rejects after a failed open, and may never settle after a hung one. Neither is fatal. */
  async function closeLatestConnection(): Promise<void> {
    if (latestConnection !== null) {
      await withTimeout(latestConnection.close(), CLOSE_TIMEOUT_MS).catch(
        error => logError('closeConnection', error),
      );
    }
  }

  return {
    async openRepository() {
      await closeLatestConnection();
      const connection = openSqliteConnection(DATABASE_OPTIONS);
      latestConnection = connection;
      await connection.opened;
      return openSqliteRepository(connection, logError);
    },

    async archiveDatabase() {
      await closeLatestConnection();
      await archiveDatabaseFiles();
    },

    deleteArchivedDatabases,
  };
}
