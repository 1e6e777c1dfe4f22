import type { BaseIssue } from 'valibot';
import type { DataSet, Route, Walk, Waypoint } from '../entities';
import { ROUTE_NAME_RULE } from '../limits';

const MAX_QUOTED_LENGTH = 30;

type Field = keyof Route | keyof Waypoint | keyof Walk;
type JsonObject = Record<string, unknown>;

export const ROW_NAMES: Record<keyof DataSet, string> = {
  routes: 'Route',
  waypoints: 'Waypoint',
  walks: 'Walk',
};

const FIELD_NAMES: Record<Field, string> = {
  id: 'id',
  routeId: 'route id',
  name: 'name',
  label: 'name',
  notes: 'note',
  note: 'note',
  createdAt: 'time of creation',
  updatedAt: 'time of the last change',
  distanceM: 'distance',
  heightM: 'height',
  date: 'date',
  durationS: 'duration',
  weather: 'weather',
  weatherNote: 'weather note',
  routeLengthM: 'length',
  routeAscentM: 'ascent',
  routeDescentM: 'descent',
};

/** Only a short primitive is quoted: an object can be nested too deeply to convert to text. */
function quoteValue(value: unknown): string {
  const isShort =
    typeof value === 'string'
      ? value.length <= MAX_QUOTED_LENGTH
      : typeof value !== 'object' || value === null;
  return isShort ? `, but is ${JSON.stringify(value)}` : '';
}

/** The name of the route that `row` is or belongs to, if the file has a usable one. */
function findRouteName(
  file: JsonObject,
  table: keyof DataSet,
  row: JsonObject,
): string | undefined {
  // The routes are validated first, so they are all objects if another table has an issue.
  const route =
    table === 'routes'
      ? row
      : (file.routes as JsonObject[]).find(({ id }) => id === row.routeId);
  const name = route?.name;
  return typeof name === 'string' &&
    name.length <= 2 * ROUTE_NAME_RULE.maxLength
    ? name.trim() || undefined
    : undefined;
}

/** "In walk 3, on “Ridge loop”, the date must be a real date, written as YYYY-MM-DD, but is "2026-02-30"." */
export function describeIssue(
  { path, message }: BaseIssue<unknown>,
  file: JsonObject,
): string {
  const [table, index, field] = path!.map(({ key }) => key) as [
    keyof DataSet,
    number?,
    Field?,
  ];
  if (index === undefined) {
    return `The file's list of ${table} is ${file[table] === undefined ? 'missing' : 'damaged'}.`;
  }
  const rowName = `${ROW_NAMES[table]} ${index + 1}`;
  if (field === undefined) {
    return `${rowName} in the file is empty or damaged.`;
  }
  const row = (file[table] as JsonObject[])[index];
  const routeName =
    field === 'name' ? undefined : findRouteName(file, table, row);
  const location =
    routeName === undefined
      ? ''
      : `, ${table === 'routes' ? '' : 'on '}“${routeName}”`;
  const problem =
    row[field] === undefined
      ? 'is missing'
      : `must ${message}${quoteValue(row[field])}`;
  return `In ${rowName.toLowerCase()}${location}, the ${FIELD_NAMES[field]} ${problem}.`;
}
