import type { DataSet } from '../entities';
import { MAX_WAYPOINTS_PER_ROUTE } from '../limits';
import { groupByRoute } from '../routeRecord';
import { ROW_NAMES } from './describeIssue';

function findDuplicateId(
  dataSet: DataSet,
  table: keyof DataSet,
): string | undefined {
  const ids = new Set<string>();
  for (const row of dataSet[table]) {
    if (ids.has(row.id)) {
      const route =
        'routeId' in row
          ? dataSet.routes.find(({ id }) => id === row.routeId)!
          : row;
      return `Two ${table} have the same id, “${row.id}”. The second is ${table === 'routes' ? '' : 'on '}“${route.name}”.`;
    }
    ids.add(row.id);
  }
  return undefined;
}

function findOrphan(
  dataSet: DataSet,
  table: 'waypoints' | 'walks',
): string | undefined {
  const routeIds = new Set(dataSet.routes.map(route => route.id));
  const index = dataSet[table].findIndex(row => !routeIds.has(row.routeId));
  return index < 0
    ? undefined
    : `${ROW_NAMES[table]} ${index + 1} belongs to a route that isn't in the file.`;
}

function findInvalidProfile(dataSet: DataSet): string | undefined {
  for (const { route, waypoints } of groupByRoute({ ...dataSet, walks: [] })) {
    if (waypoints.length > MAX_WAYPOINTS_PER_ROUTE) {
      return `“${route.name}” has ${waypoints.length} waypoints, and a route can have up to ${MAX_WAYPOINTS_PER_ROUTE}.`;
    }
    const duplicate = waypoints.find(
      (waypoint, index) =>
        waypoint.distanceM === waypoints[index - 1]?.distanceM,
    );
    if (duplicate !== undefined) {
      return `“${route.name}” has two waypoints at the same distance, ${duplicate.distanceM} metres.`;
    }
  }
  return undefined;
}

/** The first violated rule between rows, as text for the user; `undefined` when all hold. */
export function findIntegrityError(dataSet: DataSet): string | undefined {
  return (
    findDuplicateId(dataSet, 'routes') ??
    findOrphan(dataSet, 'waypoints') ??
    findOrphan(dataSet, 'walks') ??
    findDuplicateId(dataSet, 'waypoints') ??
    findDuplicateId(dataSet, 'walks') ??
    findInvalidProfile(dataSet)
  );
}
