import { readFileSync } from 'node:fs';

/** Immutable: every later release must restore it. */
export const VERSION_1_EXPORT = readFileSync(
  `${__dirname}/../fixtures/export-v1.json`,
  'utf8',
);

/** The version 1 export with top-level keys replaced. `undefined` removes a key. */
export function changeExport(changes: Record<string, unknown>): string {
  return JSON.stringify({ ...JSON.parse(VERSION_1_EXPORT), ...changes });
}

/** The version 1 export with fields of one row replaced. `undefined` removes a field. */
export function changeExportRow(
  table: 'routes' | 'waypoints' | 'walks',
  index: number,
  changes: Record<string, unknown>,
): string {
  const file = JSON.parse(VERSION_1_EXPORT);
  Object.assign(file[table][index], changes);
  return JSON.stringify(file);
}
