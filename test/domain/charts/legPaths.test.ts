import { buildLegPaths } from '../../../src/domain/charts/legPaths';
import { createProfileScale } from '../../../src/domain/charts/profilePaths';
import { buildWaypoints } from '../../support/factories';

const PLOT = { left: 0, top: 0, right: 100, bottom: 50 };
const SCALE = createProfileScale(8000, { min: 100, max: 200 }, PLOT);

test('rising, level and falling legs have their own lines', () => {
  const points = buildWaypoints({
    heightsM: [100, 200, 200, 150],
    distancesM: [0, 2000, 4000, 8000],
  });

  expect(buildLegPaths(points, SCALE, PLOT.bottom)).toMatchObject({
    ascent: { line: 'M0,500L250,0', areas: ['M0,500L250,0V500H0Z', '', ''] },
    level: { line: 'M250,0L500,0' },
    descent: { line: 'M500,0L1000,250' },
  });
});

test.each([
  [200, 0],
  [200.1, 1],
  [300.1, 1],
  [300.2, 2],
])('a leg of 1 km from 100.1 m to %d m is in class %d', (heightM, expected) => {
  const points = buildWaypoints({
    heightsM: [100.1, heightM],
    distancesM: [0, 1000],
  });

  expect(
    buildLegPaths(points, SCALE, PLOT.bottom).ascent.areas.findIndex(Boolean),
  ).toBe(expected);
});
