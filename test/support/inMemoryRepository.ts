import type { Repository } from '../../src/database/Repository';
import type { DataSet } from '../../src/domain/entities';
import type { DatabaseService } from '../../src/services/AppServices';

export interface InMemoryDatabase extends DatabaseService {
  /** While a flag is true, every operation of that kind rejects and changes nothing. */
  failures: { open: boolean; write: boolean };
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
  replacements: readonly Row[],
): Row[] {
  const replacementsById = new Map(replacements.map(row => [row.id, row]));
  return rows.map(row => replacementsById.get(row.id) ?? row);
}

export function createInMemoryDatabase(
  initialDataSet: Partial<DataSet> = {},
): InMemoryDatabase {
  let stored = EMPTY_DATA_SET;
  let archivedDataSets: DataSet[] = [];

  function commitTables(changedTables: Partial<DataSet>): void {
    const dataSet = copyDataSet({ ...stored, ...changedTables });
    assertConstraints(dataSet);
    stored = dataSet;
  }

  async function writeTables(changedTables: Partial<DataSet>): Promise<void> {
    if (database.failures.write) {
      throw new Error('Write rejected: failures.write is true');
    }
    commitTables(changedTables);
  }

  function createRepository(): Repository {
    return {
      loadDataSet: async () => copyDataSet(stored),
      insertDataSet: ({ routes = [], waypoints = [], walks = [] }) =>
        writeTables({
          routes: [...stored.routes, ...routes],
          waypoints: [...stored.waypoints, ...waypoints],
          walks: [...stored.walks, ...walks],
        }),
      saveRoute: route =>
        writeTables({ routes: replaceRows(stored.routes, [route]) }),
      saveWaypoint: waypoint =>
        writeTables({ waypoints: replaceRows(stored.waypoints, [waypoint]) }),
      saveWalks: walks =>
        writeTables({ walks: replaceRows(stored.walks, walks) }),
      removeRoute: routeId =>
        writeTables({
          routes: stored.routes.filter(row => row.id !== routeId),
          waypoints: stored.waypoints.filter(row => row.routeId !== routeId),
          walks: stored.walks.filter(row => row.routeId !== routeId),
        }),
      removeWaypoint: waypointId =>
        writeTables({
          waypoints: stored.waypoints.filter(row => row.id !== waypointId),
        }),
      removeWalk: walkId =>
        writeTables({ walks: stored.walks.filter(row => row.id !== walkId) }),
      removeAllRows: () => writeTables(EMPTY_DATA_SET),
      vacuum: () => writeTables({}),
      close: async () => undefined,
    };
  }

  const database: InMemoryDatabase = {
    failures: { open: false, write: false },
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
