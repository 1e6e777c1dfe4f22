import type { Repository } from '../database/Repository';
import { createTaskQueue } from '../database/taskQueue';
import type { DataSet } from '../domain/entities';
import type { AppServices } from '../services/AppServices';
import { withTimeout } from '../services/withTimeout';

// After some native errors the driver never calls back. Loading gets longer, as it grows with the data.
const OPEN_TIMEOUT_MS = 10_000;
const LOAD_TIMEOUT_MS = 60_000;

/** Owns the open repository for the store. */
export interface DatabaseSession {
  /** Opens the database and loads it. One that opens but cannot be read is closed again, and rejects. */
  open(): Promise<DataSet>;
  /** Starts `task` when every earlier task has settled. */
  runExclusively<Value>(
    task: (repository: Repository) => Promise<Value>,
  ): Promise<Value>;
}

export function createDatabaseSession({
  database,
  logError,
}: AppServices): DatabaseSession {
  const runTask = createTaskQueue();
  let openRepository: Repository | null = null;

  return {
    async open() {
      const repository = await withTimeout(
        database.openRepository(),
        OPEN_TIMEOUT_MS,
      );
      try {
        const dataSet = await withTimeout(
          repository.loadDataSet(),
          LOAD_TIMEOUT_MS,
        );
        openRepository = repository;
        return dataSet;
      } catch (error) {
        await withTimeout(repository.close(), OPEN_TIMEOUT_MS).catch(
          closeError => logError('closeRepository', closeError),
        );
        throw error;
      }
    },

    runExclusively: task =>
      runTask(() => {
        if (openRepository === null) {
          throw new Error('runExclusively was called before open succeeded');
        }
        return task(openRepository);
      }),
  };
}
