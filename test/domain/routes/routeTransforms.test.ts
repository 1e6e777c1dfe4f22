import { computeProfileStats } from '../../../src/domain/routes/profile';
import {
  deriveRouteName,
  deriveWaypoints,
  findTransformError,
  type RouteTransform,
} from '../../../src/domain/routes/routeTransforms';
import { imperialFormatter, metricFormatter, toPlainText } from '../formatters';

const START = { distanceM: 0, heightM: 100, label: 'Gate' };
const SUMMIT = { distanceM: 2000, heightM: 400, label: 'Summit' };
const END = { distanceM: 5000, heightM: 250, label: null };
const WAYPOINTS = [START, SUMMIT, END];

describe('deriveWaypoints', () => {
  test('duplicate keeps every waypoint', () => {
    expect(deriveWaypoints(WAYPOINTS, 'duplicate')).toEqual(WAYPOINTS);
  });

  test('reverse measures from the other end', () => {
    expect(deriveWaypoints(WAYPOINTS, 'reverse')).toEqual([
      { distanceM: 0, heightM: 250, label: null },
      { distanceM: 3000, heightM: 400, label: 'Summit' },
      { distanceM: 5000, heightM: 100, label: 'Gate' },
    ]);
  });

  test('there and back has the turning point once', () => {
    expect(deriveWaypoints(WAYPOINTS, 'thereAndBack')).toEqual([
      ...WAYPOINTS,
      { distanceM: 8000, heightM: 400, label: 'Summit' },
      { distanceM: 10_000, heightM: 100, label: 'Gate' },
    ]);
  });

  test.each([
    ['reverse', 5000, 150, 300],
    ['thereAndBack', 10_000, 450, 450],
  ] as const)(
    '%s gives length %d, ascent %d and descent %d',
    (transform, lengthM, ascentM, descentM) => {
      expect(
        computeProfileStats(deriveWaypoints(WAYPOINTS, transform)),
      ).toMatchObject({ lengthM, ascentM, descentM });
    },
  );
});

describe('findTransformError', () => {
  function findError(
    distancesM: number[],
    transform: RouteTransform,
    formatter = metricFormatter,
  ) {
    const waypoints = distancesM.map(distanceM => ({ ...START, distanceM }));
    const validationError = findTransformError(waypoints, transform, formatter);
    return validationError && toPlainText(validationError);
  }

  function listDistances(length: number) {
    return Array.from({ length }, (_, index) => index);
  }

  test.each([
    ['duplicate', []],
    ['duplicate', [2000, 5000]],
    ['reverse', [0, 500_000]],
    ['thereAndBack', [0, 250_000]],
  ] as [RouteTransform, number[]][])(
    '%s accepts distances %j',
    (transform, distancesM) => {
      expect(findError(distancesM, transform)).toBeUndefined();
    },
  );

  test.each(['reverse', 'thereAndBack'] as const)(
    '%s needs a profile',
    transform => {
      expect(findError([0], transform)).toBe(
        'Add at least two waypoints first',
      );
    },
  );

  test.each(['reverse', 'thereAndBack'] as const)(
    '%s needs a waypoint at 0',
    transform => {
      expect(findError([2000, 5000], transform)).toBe(
        'Add a waypoint at 0 first, or the way back would come out too short',
      );
    },
  );

  test.each([
    ['It would be 600.00 km, and a route can be 0 to 500 km', metricFormatter],
    [
      'It would be 372.82 mi, and a route can be 0 to 310.68 mi',
      imperialFormatter,
    ],
  ])(
    'there and back beyond the distance limit says "%s"',
    (expected, formatter) => {
      expect(findError([0, 300_000], 'thereAndBack', formatter)).toBe(expected);
    },
  );

  test('there and back accepts 5,000 waypoints', () => {
    expect(findError(listDistances(5000), 'thereAndBack')).toBeUndefined();
  });

  test('there and back rejects 5,001 waypoints', () => {
    expect(findError(listDistances(5001), 'thereAndBack')).toBe(
      'It would have 10,001 waypoints, and a route can have up to 10,000 waypoints',
    );
  });
});

describe('deriveRouteName', () => {
  test.each([
    ['duplicate', 'Ridge loop (copy)'],
    ['reverse', 'Ridge loop (reversed)'],
    ['thereAndBack', 'Ridge loop (there and back)'],
  ] as const)('%s gives "%s"', (transform, expected) => {
    expect(deriveRouteName('Ridge loop', transform)).toBe(expected);
  });

  test('a name that fits exactly is not truncated', () => {
    expect(deriveRouteName('a'.repeat(53), 'duplicate')).toBe(
      `${'a'.repeat(53)} (copy)`,
    );
  });

  test('a long name is cut in the middle, to 60 code points', () => {
    expect(deriveRouteName(`${'🥾'.repeat(54)} day 2`, 'duplicate')).toBe(
      `${'🥾'.repeat(26)}…${'🥾'.repeat(20)} day 2 (copy)`,
    );
  });
});
