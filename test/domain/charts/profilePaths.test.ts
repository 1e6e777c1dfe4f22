import fc from 'fast-check';
import {
  buildProfilePaths,
  createProfileScale,
  getHeightRangeM,
  getSilhouetteRangeM,
  reducePoints,
} from '../../../src/domain/charts/profilePaths';
import { computeProfileStats } from '../../../src/domain/routes/profile';
import { buildWaypoints } from '../../support/factories';
import { createProfileArbitrary } from '../arbitraries';

const PLOT = { left: 0, top: 0, right: 100, bottom: 50 };

test.each([
  [[100, 500], 100, 500],
  [[200, 200], 150, 250],
  [[200, 202], 151, 251],
  [[2, 4], 0, 100],
  [[-400, -400], -450, -350],
])('heights %j are plotted from %d to %d m', (heightsM, min, max) => {
  expect(
    getHeightRangeM(computeProfileStats(buildWaypoints({ heightsM }))),
  ).toEqual({ min, max });
});

describe('buildProfilePaths', () => {
  function buildPaths(heightsM: number[], distancesM?: number[]) {
    const points = buildWaypoints({ heightsM, distancesM });
    const stats = computeProfileStats(points);
    return buildProfilePaths(
      points,
      createProfileScale(stats.lengthM!, getHeightRangeM(stats), PLOT),
      PLOT.bottom,
    );
  }

  test('joins the points with straight segments', () => {
    expect(buildPaths([100, 200, 150]).line).toBe('M0,500L500,0L1000,250');
  });

  test('draws a flat route as a level line', () => {
    expect(buildPaths([200, 200]).line).toBe('M0,250L1000,250');
  });

  test('leaves a gap before a first waypoint that is not at 0', () => {
    expect(buildPaths([100, 200], [2000, 8000]).area).toBe(
      'M250,500L1000,0V500H250Z',
    );
  });

  test('fills to the bottom edge below sea level', () => {
    expect(buildPaths([-400, -400]).area).toBe('M0,250L1000,250V500H0Z');
  });
});

describe('reducePoints', () => {
  const scale = createProfileScale(500_000, { min: -500, max: 9000 }, PLOT);
  const denseProfileArbitrary = createProfileArbitrary(60, 200);

  function buildDenseProfile(getHeightM: (index: number) => number) {
    return Array.from({ length: 3001 }, (_, index) => ({
      distanceM: (index * 500_000) / 3000,
      heightM: getHeightM(index),
    }));
  }

  test('keeps every point of a sparse route', () => {
    const points = buildWaypoints({
      heightsM: [1, 2, 3, 4],
      distancesM: [0, 1, 2, 500_000],
    });

    expect(reducePoints(points, scale)).toEqual(points);
  });

  test('leaves no more points than the plot is wide', () => {
    expect(
      reducePoints(
        buildDenseProfile(index => index % 7),
        scale,
      ).length,
    ).toBeLessThanOrEqual(100);
  });

  test('keeps every isolated summit and valley', () => {
    const extremes: Record<number, number> = {
      401: 900,
      402: -200,
      1500: 700,
      2222: -90,
      2999: 800,
    };

    const reduced = reducePoints(
      buildDenseProfile(index => extremes[index] ?? 100),
      scale,
    );

    expect(
      reduced.map(point => point.heightM).filter(heightM => heightM !== 100),
    ).toEqual([900, -200, 700, -90, 800]);
  });

  test('keeps both ends, the marked high point and the low height', () => {
    fc.assert(
      fc.property(denseProfileArbitrary, points => {
        const { highIndex, lowM } = computeProfileStats(points);

        const reduced = reducePoints(points, scale);

        expect(reduced).toEqual(
          expect.arrayContaining([
            points[0],
            points[points.length - 1],
            points[highIndex],
            expect.objectContaining({ heightM: lowM }),
          ]),
        );
      }),
    );
  });

  test('keeps the points in distance order', () => {
    fc.assert(
      fc.property(denseProfileArbitrary, points => {
        const reduced = reducePoints(points, scale);

        expect(reduced).toEqual(
          points.filter(point => reduced.includes(point)),
        );
      }),
    );
  });
});

test.each([
  [0, 0],
  [2, 0.15],
  [250, 0.5],
  [1000, 1],
  [1325, 1],
])('a silhouette with %d m of range takes %d of its height', (spanM, share) => {
  const { min, max } = getSilhouetteRangeM(
    computeProfileStats(buildWaypoints({ heightsM: [100, 100 + spanM] })),
  );

  expect(spanM / (max - min)).toBeCloseTo(share);
});
