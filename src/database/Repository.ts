import type { DataChange } from '../domain/dataChange';
import type { DataSet } from '../domain/entities';

/** Each write is one transaction: when it rejects, nothing has changed. */
export interface Repository {
  loadDataSet(): Promise<DataSet>;
  /** Rejects on a duplicate id, a duplicate distance within a route, or an unknown `routeId`. */
  applyChange(change: DataChange): Promise<void>;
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
