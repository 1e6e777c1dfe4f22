import { createDraftProfile } from '../../../src/domain/routes/draftProfile';
import {
  computeProfileStats,
  computeStatsSoFar,
  insertByDistance,
} from '../../../src/domain/routes/profile';
import { buildWaypoint, buildWaypoints } from '../../support/factories';

describe('computeProfileStats', () => {
  test.each([
    [[120, 400, 200, 500, 100], 580, 600],
    [[100, 400, 200, 500, 100], 600, 600],
    [[100, 400, 200, 500, 0], 600, 700],
    [[-400, -100, -430], 300, 330],
    [[250, 250, 250], 0, 0],
    [[100.2, 128.7], 28.5, 0],
  ])(
    'heights %j give ascent %d and descent %d',
    (heightsM, ascentM, descentM) => {
      expect(computeProfileStats(buildWaypoints({ heightsM }))).toMatchObject({
        hasProfile: true,
        ascentM,
        descentM,
      });
    },
  );

  test('finds the high and low point', () => {
    const waypoints = buildWaypoints({ heightsM: [120, 400, 200, 500, 100] });

    expect(computeProfileStats(waypoints)).toMatchObject({
      highM: 500,
      highIndex: 3,
      lowM: 100,
    });
  });

  test('the first of two equal summits is the high point', () => {
    const waypoints = buildWaypoints({ heightsM: [100, 500, 200, 500] });

    expect(computeProfileStats(waypoints).highIndex).toBe(1);
  });

  test('length is measured from 0 when the first waypoint is further on', () => {
    const waypoints = buildWaypoints({
      heightsM: [100, 200],
      distancesM: [3000, 8000],
    });

    expect(computeProfileStats(waypoints).lengthM).toBe(8000);
  });

  test('one waypoint gives a high and low point only', () => {
    expect(
      computeProfileStats(buildWaypoints({ heightsM: [120] })),
    ).toMatchObject({
      hasProfile: false,
      lengthM: null,
      ascentM: null,
      descentM: null,
      highM: 120,
      lowM: 120,
    });
  });

  test('no waypoints give no figures', () => {
    expect(computeProfileStats([])).toMatchObject({
      hasProfile: false,
      lengthM: null,
      ascentM: null,
      descentM: null,
      highM: null,
      lowM: null,
    });
  });
});

test.each([
  [0, 0, 0],
  [2, 280, 200],
  [4, 580, 600],
])(
  'up to index %d, ascent is %d and descent is %d',
  (index, ascentM, descentM) => {
    const waypoints = buildWaypoints({ heightsM: [120, 400, 200, 500, 100] });

    expect(computeStatsSoFar(waypoints, index)).toEqual({ ascentM, descentM });
  },
);

test('a waypoint is inserted in distance order', () => {
  const waypoints = buildWaypoints({
    heightsM: [100, 200],
    distancesM: [0, 4000],
  });

  const result = insertByDistance(
    waypoints,
    buildWaypoint({ distanceM: 2000 }),
  );

  expect(result.map(point => point.distanceM)).toEqual([0, 2000, 4000]);
});

describe('createDraftProfile', () => {
  const waypoints = buildWaypoints({ heightsM: [100, 200, 150] });

  test('a complete draft counts in the figures', () => {
    expect(
      createDraftProfile(waypoints, { distanceM: 1000, heightM: 400 }),
    ).toMatchObject({
      draftIndex: 1,
      stats: { ascentM: 300, descentM: 250 },
    });
  });

  test('a draft without a height is left out', () => {
    expect(createDraftProfile(waypoints, { distanceM: 1000 })).toMatchObject({
      draftIndex: undefined,
      points: waypoints,
    });
  });

  test.each([
    [undefined, 4000],
    [3000, 2000],
    [0, undefined],
  ])(
    'at distance %s, the previous waypoint is at %s',
    (distanceM, expected) => {
      expect(
        createDraftProfile(waypoints, { distanceM }).previousWaypoint
          ?.distanceM,
      ).toBe(expected);
    },
  );
});
