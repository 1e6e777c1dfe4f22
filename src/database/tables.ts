import type { Route, Walk, Waypoint } from '../domain/entities';
import type { SqlConnection, SqlValue } from './SqlConnection';

/** SQLITE_MAX_VARIABLE_NUMBER before SQLite 3.32. */
const MAX_PARAMETER_COUNT = 999;

type SqlRow<Row> = { id: string } & Record<keyof Row, SqlValue>;

/** Columns have the names of the entity's fields, so a result row needs no mapping. */
export interface Table<Row> {
  name: string;
  columns: readonly (keyof Row & string)[];
}

/** A record and not an array, so that omitting a field of `Row` is a type error. */
function defineTable<Row>(
  name: string,
  columns: Record<keyof Row, true>,
): Table<Row> {
  return { name, columns: Object.keys(columns) as (keyof Row & string)[] };
}

export const ROUTES_TABLE = defineTable<Route>('routes', {
  id: true,
  name: true,
  notes: true,
  createdAt: true,
  updatedAt: true,
});

export const WAYPOINTS_TABLE = defineTable<Waypoint>('waypoints', {
  id: true,
  routeId: true,
  distanceM: true,
  heightM: true,
  label: true,
  createdAt: true,
});

export const WALKS_TABLE = defineTable<Walk>('walks', {
  id: true,
  routeId: true,
  date: true,
  durationS: true,
  weather: true,
  weatherNote: true,
  note: true,
  routeLengthM: true,
  routeAscentM: true,
  routeDescentM: true,
  createdAt: true,
});

function getParameters<Row extends SqlRow<Row>>(
  row: Row,
  columns: Table<Row>['columns'],
): SqlValue[] {
  return columns.map(column => {
    const value: SqlValue = row[column];
    if (typeof value === 'number' && !Number.isFinite(value)) {
      throw new RangeError(
        `Column ${column} is ${value}; expected a finite number`,
      );
    }
    return value;
  });
}

export function selectRows<Row>(
  connection: SqlConnection,
  { name, columns }: Table<Row>,
): Promise<Row[]> {
  return connection.execute<Row>(`SELECT ${columns.join(', ')} FROM ${name}`);
}

/** Each statement is one native call, so each carries as many rows as fit. */
function splitIntoBatches<Row>(
  rows: readonly Row[],
  parametersPerRow: number,
): Row[][] {
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / parametersPerRow);
  return Array.from(
    { length: Math.ceil(rows.length / batchSize) },
    (_, index) => rows.slice(index * batchSize, (index + 1) * batchSize),
  );
}

export async function insertRows<Row extends SqlRow<Row>>(
  connection: SqlConnection,
  { name, columns }: Table<Row>,
  rows: readonly Row[],
): Promise<void> {
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  for (const batch of splitIntoBatches(rows, columns.length)) {
    const placeholders = batch.map(() => rowPlaceholders).join(', ');
    await connection.execute(
      `INSERT INTO ${name} (${columns.join(', ')}) VALUES ${placeholders}`,
      batch.flatMap(row => getParameters(row, columns)),
    );
  }
}

export async function deleteRows<Row extends SqlRow<Row>>(
  connection: SqlConnection,
  { name }: Table<Row>,
  rows: readonly Row[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows, 1)) {
    await connection.execute(
      `DELETE FROM ${name} WHERE id IN (${batch.map(() => '?').join(', ')})`,
      batch.map(row => row.id),
    );
  }
}

export async function updateRows<Row extends SqlRow<Row>>(
  connection: SqlConnection,
  { name, columns }: Table<Row>,
  rows: readonly Row[],
): Promise<void> {
  const valueColumns = columns.filter(column => column !== 'id');
  const assignments = valueColumns.map(column => `${column} = ?`).join(', ');
  for (const row of rows) {
    await connection.execute(`UPDATE ${name} SET ${assignments} WHERE id = ?`, [
      ...getParameters(row, valueColumns),
      row.id,
    ]);
  }
}
