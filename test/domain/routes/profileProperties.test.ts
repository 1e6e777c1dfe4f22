import fc from 'fast-check';
import {
  computeProfileStats,
  insertByDistance,
} from '../../../src/domain/routes/profile';
import { deriveWaypoints } from '../../../src/domain/routes/routeTransforms';
import { findSlopes } from '../../../src/domain/routes/slopes';
import { createProfileArbitrary } from '../arbitraries';

const profileArbitrary = createProfileArbitrary();

/** Route transforms need a waypoint at 0. */
const completeProfileArbitrary = profileArbitrary.map(points =>
  points.map(({ distanceM, heightM }, index) => ({
    distanceM: index === 0 ? 0 : distanceM,
    heightM,
    label: null,
  })),
);

function roundToMicrometres(metres: number | null) {
  return Math.round(metres! * 1e6);
}

test('ascent minus descent equals the last height minus the first', () => {
  fc.assert(
    fc.property(profileArbitrary, points => {
      const { ascentM, descentM } = computeProfileStats(points);

      expect(roundToMicrometres(ascentM) - roundToMicrometres(descentM)).toBe(
        roundToMicrometres(points[points.length - 1].heightM) -
          roundToMicrometres(points[0].heightM),
      );
    }),
  );
});

test('neither ascent nor descent is negative', () => {
  fc.assert(
    fc.property(profileArbitrary, points => {
      const { ascentM, descentM } = computeProfileStats(points);

      expect(Math.min(ascentM!, descentM!)).toBeGreaterThanOrEqual(0);
    }),
  );
});

test("a point within a leg's height range changes neither ascent nor descent", () => {
  fc.assert(
    fc.property(
      profileArbitrary,
      fc.nat(),
      fc.nat(100),
      (points, offset, percent) => {
        const [start, end] = points.slice(offset % (points.length - 1));
        const point = {
          distanceM: (start.distanceM + end.distanceM) / 2,
          heightM:
            roundToMicrometres(
              start.heightM + ((end.heightM - start.heightM) * percent) / 100,
            ) / 1e6,
        };
        const { ascentM, descentM } = computeProfileStats(points);

        expect(
          computeProfileStats(insertByDistance(points, point)),
        ).toMatchObject({ ascentM, descentM });
      },
    ),
  );
});

test.each([
  ['ascent', 'ascentM'],
  ['descent', 'descentM'],
] as const)('the slopes with direction %s sum to %s', (direction, field) => {
  fc.assert(
    fc.property(profileArbitrary, points => {
      const sumUm = findSlopes(points)
        .filter(slope => slope.direction === direction)
        .reduce(
          (sum, slope) => sum + roundToMicrometres(slope.heightChangeM),
          0,
        );

      expect(sumUm).toBe(
        roundToMicrometres(computeProfileStats(points)[field]),
      );
    }),
  );
});

test('reversing swaps ascent and descent, and keeps the length', () => {
  fc.assert(
    fc.property(completeProfileArbitrary, waypoints => {
      const { lengthM, ascentM, descentM } = computeProfileStats(waypoints);

      expect(
        computeProfileStats(deriveWaypoints(waypoints, 'reverse')),
      ).toMatchObject({
        lengthM,
        ascentM: descentM,
        descentM: ascentM,
      });
    }),
  );
});

test('reversing twice gives the original waypoints', () => {
  fc.assert(
    fc.property(completeProfileArbitrary, waypoints => {
      const reversed = deriveWaypoints(waypoints, 'reverse');

      expect(deriveWaypoints(reversed, 'reverse')).toEqual(waypoints);
    }),
  );
});
