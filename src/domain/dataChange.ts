import { group } from 'd3-array';
import type { DataSet, Walk, Waypoint } from './entities';
import {
  compareByDistance,
  compareWalksNewestFirst,
  type RouteRecord,
} from './routeRecord';

/**
 * The rows that one transaction replaces. An edited row is in both sets under the same id, and a
 * route that is only in `removed` is accompanied by its waypoints and walks.
 */
export interface DataChange {
  removed?: Partial<DataSet>;
  added?: Partial<DataSet>;
}

export function countRows({
  routes = [],
  waypoints = [],
  walks = [],
}: Partial<DataSet> = {}): number {
  return routes.length + waypoints.length + walks.length;
}

export function concatRows(
  dataSets: readonly (Partial<DataSet> | undefined)[],
): DataSet {
  return {
    routes: dataSets.flatMap(dataSet => dataSet?.routes ?? []),
    waypoints: dataSets.flatMap(dataSet => dataSet?.waypoints ?? []),
    walks: dataSets.flatMap(dataSet => dataSet?.walks ?? []),
  };
}

export function indexById<Row extends { id: string }>(
  rows: readonly Row[] = [],
): Map<string, Row> {
  return new Map(rows.map(row => [row.id, row]));
}

/** Returns a function that applies one table's change to a route's rows, and keeps their identity if it has none. */
function createRowUpdater<Row extends Waypoint | Walk>(
  compare: (first: Row, second: Row) => number,
  removed: readonly Row[] = [],
  added: readonly Row[] = [],
): (routeId: string, rows: readonly Row[]) => readonly Row[] {
  const removedIds = new Set(removed.map(row => row.id));
  const reducedRouteIds = new Set(removed.map(row => row.routeId));
  const addedByRoute = group(added, row => row.routeId);
  return (routeId, rows) =>
    reducedRouteIds.has(routeId) || addedByRoute.has(routeId)
      ? rows
          .filter(row => !removedIds.has(row.id))
          .concat(addedByRoute.get(routeId) ?? [])
          .sort(compare)
      : rows;
}

/** Whatever `change` does not touch keeps its identity, so that its figures stay cached and it does not render again. */
export function applyChange(
  records: readonly RouteRecord[],
  { removed = {}, added = {} }: DataChange,
): RouteRecord[] {
  const removedRoutes = indexById(removed.routes);
  const addedRoutes = indexById(added.routes);
  const updateWaypoints = createRowUpdater(
    compareByDistance,
    removed.waypoints,
    added.waypoints,
  );
  const updateWalks = createRowUpdater(
    compareWalksNewestFirst,
    removed.walks,
    added.walks,
  );

  const keptRecords = records.filter(
    ({ route }) => !removedRoutes.has(route.id) || addedRoutes.has(route.id),
  );
  const newRecords = (added.routes ?? [])
    .filter(route => !removedRoutes.has(route.id))
    .map(route => ({ route, waypoints: [], walks: [] }));

  return [...keptRecords, ...newRecords].map(record => {
    const { id } = record.route;
    const route = addedRoutes.get(id) ?? record.route;
    const waypoints = updateWaypoints(id, record.waypoints);
    const walks = updateWalks(id, record.walks);
    const isUnchanged =
      route === record.route &&
      waypoints === record.waypoints &&
      walks === record.walks;
    return isUnchanged ? record : { route, waypoints, walks };
  });
}
