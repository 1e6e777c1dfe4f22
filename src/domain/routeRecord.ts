import type { DataSet, ProfilePoint, Route, Walk, Waypoint } from './entities';

/** A route with its rows. */
export interface RouteRecord {
  route: Route;
  /** In ascending order of distance. */
  waypoints: readonly Waypoint[];
  /** Newest first. */
  walks: readonly Walk[];
}

/** Dates and timestamps sort chronologically as strings. */
export function compareDescending(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first > second ? -1 : 1;
}

export function compareByDistance(
  first: ProfilePoint,
  second: ProfilePoint,
): number {
  return first.distanceM - second.distanceM;
}

export function compareWalksNewestFirst(first: Walk, second: Walk): number {
  return (
    compareDescending(first.date, second.date) ||
    compareDescending(first.createdAt, second.createdAt) ||
    compareDescending(first.id, second.id)
  );
}

export function findRecord(
  records: readonly RouteRecord[],
  routeId: string,
): RouteRecord | undefined {
  return records.find(record => record.route.id === routeId);
}

/** Every `routeId` in `dataSet` must name one of its routes. */
export function groupByRoute({
  routes,
  waypoints,
  walks,
}: DataSet): RouteRecord[] {
  const records = routes.map(route => ({
    route,
    waypoints: [] as Waypoint[],
    walks: [] as Walk[],
  }));
  const recordsById = new Map(records.map(record => [record.route.id, record]));
  for (const waypoint of waypoints) {
    recordsById.get(waypoint.routeId)!.waypoints.push(waypoint);
  }
  for (const walk of walks) {
    recordsById.get(walk.routeId)!.walks.push(walk);
  }
  for (const record of records) {
    record.waypoints.sort(compareByDistance);
    record.walks.sort(compareWalksNewestFirst);
  }
  return records;
}

export function toDataSet(records: readonly RouteRecord[]): DataSet {
  return {
    routes: records.map(record => record.route),
    waypoints: records.flatMap(record => record.waypoints),
    walks: records.flatMap(record => record.walks),
  };
}
