import type { DataSet, Route, Walk, Waypoint } from '../domain/entities';

/** Each write is one transaction: when it rejects, nothing has changed. */
export interface Repository {
  loadDataSet(): Promise<DataSet>;
  /** Rejects on a duplicate id, a duplicate distance within a route, or an unknown `routeId`. */
  insertDataSet(dataSet: Partial<DataSet>): Promise<void>;
  /** The `save` methods overwrite the row with the same id, and do nothing when there is none. */
  saveRoute(route: Route): Promise<void>;
  saveWaypoint(waypoint: Waypoint): Promise<void>;
  saveWalks(walks: readonly Walk[]): Promise<void>;
  /** Also removes the route's waypoints and walks. */
  removeRoute(routeId: string): Promise<void>;
  removeWaypoint(waypointId: string): Promise<void>;
  removeWalk(walkId: string): Promise<void>;
  removeAllRows(): Promise<void>;
  /** Erases the content of removed rows from the database files. */
  vacuum(): Promise<void>;
  close(): Promise<void>;
}

/** The database was written by a later release, and has been left untouched. */
export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(
      `Database schema version ${schemaVersion} exceeds supported version ${supportedVersion}`,
    );
    this.name = 'NewerSchemaError';
  }
}
