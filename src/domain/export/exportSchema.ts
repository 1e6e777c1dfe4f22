import * as v from 'valibot';
import { WEATHER_KINDS, type DataSet } from '../entities';
import { isRealDate } from '../format/dates';
import { normalizeMetres } from '../format/exactNumbers';
import { countCodePoints, normalizeText } from '../format/text';
import {
  DISTANCE_RANGE_M,
  DURATION_RANGE_S,
  HEIGHT_CHANGE_RANGE_M,
  HEIGHT_RANGE_M,
  isInRange,
  NOTE_RULE,
  ROUTE_NAME_RULE,
  WAYPOINT_LABEL_RULE,
  WEATHER_NOTE_RULE,
  type Range,
  type TextRule,
} from '../limits';

// Each message completes the sentence "the <field> must …" in a restore error.

/** In UTF-16 units. Longer text is rejected before it is normalised, which could exhaust the heap. */
const MAX_RAW_TEXT_LENGTH = 10_000;

const ID_PATTERN = /^[\w-]{1,64}$/;
const TIMESTAMP_PATTERN =
  /^.{10}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?Z$/;

type Schema<Output> = v.GenericSchema<unknown, Output>;

function createTextSchema(rule: TextRule): Schema<string> {
  const message = `be ${rule.maxLength} characters or fewer`;
  return v.pipe(
    v.string('be text'),
    v.maxLength(MAX_RAW_TEXT_LENGTH, message),
    v.transform(text => normalizeText(text, rule)),
    v.check(text => countCodePoints(text) <= rule.maxLength, message),
  );
}

function createOptionalTextSchema(rule: TextRule): Schema<string | null> {
  return v.nullish(
    v.pipe(
      createTextSchema(rule),
      v.transform(text => text || null),
    ),
    null,
  );
}

function createMetresSchema(range: Range): Schema<number> {
  return v.pipe(
    v.custom<number>(
      input => typeof input === 'number' && isInRange(input, range),
      `be a number from ${range.min} to ${range.max} metres`,
    ),
    v.transform(normalizeMetres),
  );
}

function createStringSchema(
  isValid: (text: string) => boolean,
  message: string,
): Schema<string> {
  return v.custom<string>(
    input => typeof input === 'string' && isValid(input),
    message,
  );
}

const idSchema = createStringSchema(
  text => ID_PATTERN.test(text),
  'be 1 to 64 letters, digits, hyphens or underscores',
);

const timestampSchema = createStringSchema(
  text => TIMESTAMP_PATTERN.test(text) && isRealDate(text.slice(0, 10)),
  'be a UTC date and time, such as 2026-10-18T09:30:00.000Z',
);

const DURATION_MESSAGE = `be a whole number from ${DURATION_RANGE_S.min} to ${DURATION_RANGE_S.max} seconds`;

const routeSchema = v.object({
  id: idSchema,
  name: v.pipe(createTextSchema(ROUTE_NAME_RULE), v.nonEmpty('not be empty')),
  notes: createOptionalTextSchema(NOTE_RULE),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const waypointSchema = v.object({
  id: idSchema,
  routeId: idSchema,
  distanceM: createMetresSchema(DISTANCE_RANGE_M),
  heightM: createMetresSchema(HEIGHT_RANGE_M),
  label: createOptionalTextSchema(WAYPOINT_LABEL_RULE),
  createdAt: timestampSchema,
});

const walkSchema = v.object({
  id: idSchema,
  routeId: idSchema,
  date: createStringSchema(isRealDate, 'be a real date, written as YYYY-MM-DD'),
  durationS: v.custom<number>(
    input =>
      Number.isInteger(input) && isInRange(input as number, DURATION_RANGE_S),
    DURATION_MESSAGE,
  ),
  weather: v.picklist(WEATHER_KINDS, `be one of ${WEATHER_KINDS.join(', ')}`),
  weatherNote: createOptionalTextSchema(WEATHER_NOTE_RULE),
  note: createOptionalTextSchema(NOTE_RULE),
  routeLengthM: createMetresSchema(DISTANCE_RANGE_M),
  routeAscentM: createMetresSchema(HEIGHT_CHANGE_RANGE_M),
  routeDescentM: createMetresSchema(HEIGHT_CHANGE_RANGE_M),
  createdAt: timestampSchema,
});

export const dataSetSchema: Schema<DataSet> = v.object({
  routes: v.array(routeSchema),
  waypoints: v.array(waypointSchema),
  walks: v.array(walkSchema),
});
