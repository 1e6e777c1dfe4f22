import type { Repository } from '../../src/database/Repository';
import type { DataChange } from '../../src/domain/dataChange';
import type { DataSet } from '../../src/domain/entities';
import type { DatabaseService } from '../../src/services/AppServices';

export interface InMemoryDatabase extends DatabaseService {
  /** While a flag is true, every operation of that kind rejects and changes nothing. */
  failures: { open: boolean; write: boolean };
  /** Holds every write until the returned function is called. */
  suspendWrites(): () => void;
  getDataSet(): DataSet;
  /** What each `archiveDatabase` call archived, oldest first. */
  getArchivedDataSets(): DataSet[];
}

const EMPTY_DATA_SET: DataSet = { routes: [], waypoints: [], walks: [] };

/** As with a real database, the caller never shares a row object with the stored data. */
function copyDataSet({ routes, waypoints, walks }: DataSet): DataSet {
  return {
    routes: routes.map(route => ({ ...route })),
    waypoints: waypoints.map(waypoint => ({ ...waypoint })),
    walks: walks.map(walk => ({ ...walk })),
  };
}

function assertUnique(constraintName: string, keys: string[]): void {
  if (new Set(keys).size !== keys.length) {
    throw new Error(`UNIQUE constraint failed: ${constraintName}`);
  }
}

function assertConstraints(dataSet: DataSet): void {
  for (const tableName of ['routes', 'waypoints', 'walks'] as const) {
    assertUnique(
      `${tableName}.id`,
      dataSet[tableName].map(row => row.id),
    );
  }
  assertUnique(
    'waypoints.routeId, waypoints.distanceM',
    dataSet.waypoints.map(row => `${row.routeId} ${row.distanceM}`),
  );
  const routeIds = new Set(dataSet.routes.map(route => route.id));
  const childRows = [...dataSet.waypoints, ...dataSet.walks];
  if (childRows.some(row => !routeIds.has(row.routeId))) {
    throw new Error('FOREIGN KEY constraint failed');
  }
}

function replaceRows<Row extends { id: string }>(
  rows: readonly Row[],
  removed: readonly Row[] = [],
  added: readonly Row[] = [],
): Row[] {
  const removedIds = new Set(removed.map(row => row.id));
  return [...rows.filter(row => !removedIds.has(row.id)), ...added];
}

/** An edited route keeps its position, and a deleted one takes its rows with it. */
function applyToTables(
  stored: DataSet,
  { removed = {}, added = {} }: DataChange,
): DataSet {
  const findPosition = ({ id }) =>
    stored.routes.findIndex(route => route.id === id) + 1 || Infinity;
  const routes = replaceRows(stored.routes, removed.routes, added.routes).sort(
    (first, second) => findPosition(first) - findPosition(second) || 0,
  );
  const routeIds = new Set(routes.map(route => route.id));
  const hasRoute = ({ routeId }) => routeIds.has(routeId);
  return {
    routes,
    waypoints: replaceRows(
      stored.waypoints.filter(hasRoute),
      removed.waypoints,
      added.waypoints,
    ),
    walks: replaceRows(
      stored.walks.filter(hasRoute),
      removed.walks,
      added.walks,
    ),
  };
}

export function createInMemoryDatabase(
  initialDataSet: Partial<DataSet> = {},
): InMemoryDatabase {
  let resumed = Promise.resolve();
  let stored = EMPTY_DATA_SET;
  let archivedDataSets: DataSet[] = [];

  function commitTables(changedTables: Partial<DataSet>): void {
    const dataSet = copyDataSet({ ...stored, ...changedTables });
    assertConstraints(dataSet);
    stored = dataSet;
  }

  async function writeTables(getTables: () => DataSet): Promise<void> {
    await resumed;
    if (database.failures.write) {
      throw new Error('Write rejected: failures.write is true');
    }
    commitTables(getTables());
  }

  function createRepository(): Repository {
    return {
      loadDataSet: async () => copyDataSet(stored),
      applyChange: change => writeTables(() => applyToTables(stored, change)),
      removeAllRows: () => writeTables(() => EMPTY_DATA_SET),
      vacuum: () => writeTables(() => stored),
      close: async () => undefined,
    };
  }

  const database: InMemoryDatabase = {
    failures: { open: false, write: false },
    suspendWrites() {
      let resumeWrites = () => {};
      resumed = new Promise(resolve => {
        resumeWrites = resolve;
      });
      return resumeWrites;
    },
    getDataSet: () => copyDataSet(stored),
    getArchivedDataSets: () => archivedDataSets.map(copyDataSet),

    async openRepository() {
      if (database.failures.open) {
        throw new Error('Open rejected: failures.open is true');
      }
      return createRepository();
    },

    async archiveDatabase() {
      archivedDataSets.push(stored);
      stored = EMPTY_DATA_SET;
    },

    async deleteArchivedDatabases() {
      archivedDataSets = [];
    },
  };

  commitTables(initialDataSet);
  return database;
}
