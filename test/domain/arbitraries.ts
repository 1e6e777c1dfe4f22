import fc from 'fast-check';
import {
  WEATHER_KINDS,
  type DataSet,
  type ProfilePoint,
} from '../../src/domain/entities';
import {
  NOTE_RULE,
  ROUTE_NAME_RULE,
  WAYPOINT_LABEL_RULE,
  WEATHER_NOTE_RULE,
  type TextRule,
} from '../../src/domain/limits';
import { normalizeText } from '../../src/domain/format/text';

// Applies to every test file that imports an arbitrary from here.
fc.configureGlobal({ seed: 20261018, numRuns: 200 });

const MICROMETRES_PER_METRE = 1e6;

/** Whole multiples of `stepUm` from `min` to `max` steps, in metres. */
function createStepArbitrary(min: number, max: number, stepUm: number) {
  return fc
    .integer({ min, max })
    .map(count => (count * stepUm) / MICROMETRES_PER_METRE);
}

/** Any height that can be typed in metres or feet. The third source makes level legs and ties common. */
export const heightArbitrary = fc.oneof(
  createStepArbitrary(-5000, 90_000, 100_000),
  createStepArbitrary(-16_404, 295_275, 30_480),
  fc.constantFrom(0, 100, 200),
);

/** Any distance that can be typed in kilometres or miles. */
export const distanceArbitrary = fc.oneof(
  createStepArbitrary(0, 500_000, 1_000_000),
  createStepArbitrary(0, 310_685, 1_609_344),
);

/** Points in ascending order of distance. */
export function createProfileArbitrary(
  minLength = 2,
  maxLength = 40,
): fc.Arbitrary<ProfilePoint[]> {
  return fc
    .uniqueArray(
      fc.record({ distanceM: distanceArbitrary, heightM: heightArbitrary }),
      {
        minLength,
        maxLength,
        size: 'max',
        selector: point => point.distanceM,
      },
    )
    .map(points =>
      points
        .slice()
        .sort((first, second) => first.distanceM - second.distanceM),
    );
}

/** Text as a form stores it. */
function createTextArbitrary(rule: TextRule) {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom('a', 'Ö', '🥾', ' ', '\n', '"', '\\', "'"),
  );
  return fc
    .string({ unit, maxLength: rule.maxLength })
    .map(text => normalizeText(text, rule) || null);
}

const timestampArbitrary = fc
  .date({
    min: new Date('2023-01-01'),
    max: new Date('2026-10-18'),
    noInvalidDate: true,
  })
  .map(instant => instant.toISOString());

const heightChangeArbitrary = heightArbitrary.map(Math.abs);

const walkArbitrary = fc.record({
  date: timestampArbitrary.map(timestamp => timestamp.slice(0, 10)),
  durationS: fc.integer({ min: 60, max: 259_200 }),
  weather: fc.constantFrom(...WEATHER_KINDS),
  weatherNote: createTextArbitrary(WEATHER_NOTE_RULE),
  note: createTextArbitrary(NOTE_RULE),
  routeLengthM: distanceArbitrary,
  routeAscentM: heightChangeArbitrary,
  routeDescentM: heightChangeArbitrary,
  createdAt: timestampArbitrary,
});

const routeArbitrary = fc.record({
  name: createTextArbitrary(ROUTE_NAME_RULE).map(name => name ?? 'Route'),
  notes: createTextArbitrary(NOTE_RULE),
  label: createTextArbitrary(WAYPOINT_LABEL_RULE),
  createdAt: timestampArbitrary,
  points: createProfileArbitrary(0, 6),
  walks: fc.array(walkArbitrary, { maxLength: 8 }),
});

export const dataSetArbitrary: fc.Arbitrary<DataSet> = fc
  .array(routeArbitrary, { maxLength: 5 })
  .map(routes => ({
    routes: routes.map(({ name, notes, createdAt }, index) => ({
      id: `route-${index}`,
      name,
      notes,
      createdAt,
      updatedAt: createdAt,
    })),
    waypoints: routes.flatMap(({ points, label, createdAt }, routeIndex) =>
      points.map((point, index) => ({
        id: `waypoint-${routeIndex}-${index}`,
        routeId: `route-${routeIndex}`,
        ...point,
        label,
        createdAt,
      })),
    ),
    walks: routes.flatMap(({ walks }, routeIndex) =>
      walks.map((walk, index) => ({
        id: `walk-${routeIndex}-${index}`,
        routeId: `route-${routeIndex}`,
        ...walk,
      })),
    ),
  }));
