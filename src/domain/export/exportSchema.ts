import { z } from 'zod/v3';
import { WEATHER_KINDS } from '../entities';
import { normalizeMetres } from '../format/exactNumbers';
import {
  DISTANCE_RANGE_M,
  DURATION_RANGE_S,
  HEIGHT_CHANGE_RANGE_M,
  HEIGHT_RANGE_M,
  NOTE_RULE,
  ROUTE_NAME_RULE,
  WAYPOINT_LABEL_RULE,
  WEATHER_NOTE_RULE,
  type Range,
  type TextRule,
} from '../limits';
import { countCodePoints, normalizeText } from '../format/text';

// Each message completes the sentence "<field> …" in a restore error.

function describeRequirement(requirement: string): z.RawCreateParams {
  return {
    errorMap: (_issue, { data }) => ({
      message: data === undefined ? 'is missing' : `must be ${requirement}`,
    }),
  };
}

function createRangeSchema({ min, max }: Range, unit: string): z.ZodNumber {
  return z
    .number(describeRequirement(`a number from ${min} to ${max} ${unit}`))
    .min(min)
    .max(max);
}

function createMetresSchema(rangeM: Range): z.ZodType<number> {
  return createRangeSchema(rangeM, 'metres').transform(normalizeMetres);
}

function createTextSchema(rule: TextRule): z.ZodType<string> {
  return z
    .string(describeRequirement('text'))
    .transform(text => normalizeText(text, rule))
    .refine(
      text => countCodePoints(text) <= rule.maxLength,
      `must be ${rule.maxLength} characters or fewer`,
    );
}

function createOptionalTextSchema(
  rule: TextRule,
): z.ZodType<string | null, z.ZodTypeDef, unknown> {
  return createTextSchema(rule)
    .nullish()
    .transform(text => text || null);
}

const idSchema = z
  .string(
    describeRequirement('1 to 64 letters, digits, hyphens or underscores'),
  )
  .regex(/^[\w-]{1,64}$/);
// `.datetime()` would compile its pattern again for every row.
const timestampSchema = z
  .string(
    describeRequirement(
      'a UTC date and time, such as 2026-10-18T09:30:00.000Z',
    ),
  )
  .regex(z.datetimeRegex({}));

const routeSchema = z.object(
  {
    id: idSchema,
    name: createTextSchema(ROUTE_NAME_RULE).refine(
      name => name !== '',
      'must not be empty',
    ),
    notes: createOptionalTextSchema(NOTE_RULE),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  },
  describeRequirement('a route'),
);

const waypointSchema = z.object(
  {
    id: idSchema,
    routeId: idSchema,
    distanceM: createMetresSchema(DISTANCE_RANGE_M),
    heightM: createMetresSchema(HEIGHT_RANGE_M),
    label: createOptionalTextSchema(WAYPOINT_LABEL_RULE),
    createdAt: timestampSchema,
  },
  describeRequirement('a waypoint'),
);

const walkSchema = z.object(
  {
    id: idSchema,
    routeId: idSchema,
    date: z
      .string(describeRequirement('a real date, written as YYYY-MM-DD'))
      .date(),
    durationS: createRangeSchema(DURATION_RANGE_S, 'whole seconds').int(),
    weather: z.enum(
      WEATHER_KINDS,
      describeRequirement(`one of ${WEATHER_KINDS.join(', ')}`),
    ),
    weatherNote: createOptionalTextSchema(WEATHER_NOTE_RULE),
    note: createOptionalTextSchema(NOTE_RULE),
    routeLengthM: createMetresSchema(DISTANCE_RANGE_M),
    routeAscentM: createMetresSchema(HEIGHT_CHANGE_RANGE_M),
    routeDescentM: createMetresSchema(HEIGHT_CHANGE_RANGE_M),
    createdAt: timestampSchema,
  },
  describeRequirement('a walk'),
);

export const dataSetSchema = z.object({
  routes: z.array(routeSchema, describeRequirement('a list')),
  waypoints: z.array(waypointSchema, describeRequirement('a list')),
  walks: z.array(walkSchema, describeRequirement('a list')),
});
