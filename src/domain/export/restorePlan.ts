import type { DataSet, Route } from '../entities';
import { groupByRoute, toDataSet, type RouteRecord } from '../routeRecord';

export interface RestorePlan {
  additions: DataSet;
  /** The phone's copy of each route that the file holds with another name, notes or waypoints. */
  differingRoutes: Route[];
}

function hasSameContent(first: RouteRecord, second: RouteRecord): boolean {
  return (
    first.route.name === second.route.name &&
    first.route.notes === second.route.notes &&
    first.waypoints.length === second.waypoints.length &&
    first.waypoints.every(({ distanceM, heightM, label }, index) => {
      const other = second.waypoints[index];
      return (
        distanceM === other.distanceM &&
        heightM === other.heightM &&
        label === other.label
      );
    })
  );
}

/** A restore only adds: the routes (with their waypoints) and the walks whose id is not on the phone. */
export function planRestore(
  file: DataSet,
  storedRecords: readonly RouteRecord[],
  createId: () => string,
): RestorePlan {
  const stored = toDataSet(storedRecords);
  const recordsById = new Map(
    storedRecords.map(record => [record.route.id, record]),
  );
  const waypointIds = new Set(stored.waypoints.map(waypoint => waypoint.id));
  const walkIds = new Set(stored.walks.map(walk => walk.id));

  return {
    additions: {
      routes: file.routes.filter(route => !recordsById.has(route.id)),
      waypoints: file.waypoints
        .filter(waypoint => !recordsById.has(waypoint.routeId))
        // In an edited file, a new route can reuse the waypoint ids of a stored one.
        .map(waypoint =>
          waypointIds.has(waypoint.id)
            ? { ...waypoint, id: createId() }
            : waypoint,
        ),
      walks: file.walks.filter(walk => !walkIds.has(walk.id)),
    },
    differingRoutes: groupByRoute({ ...file, walks: [] }).flatMap(
      fileRecord => {
        const storedRecord = recordsById.get(fileRecord.route.id);
        return storedRecord === undefined ||
          hasSameContent(storedRecord, fileRecord)
          ? []
          : [storedRecord.route];
      },
    ),
  };
}
