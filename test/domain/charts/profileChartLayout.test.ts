import fc from 'fast-check';
import { estimateTextWidth } from '../../../src/domain/charts/axes';
import type { ProfilePoint } from '../../../src/domain/entities';
import { computeProfileStats } from '../../../src/domain/routes/profile';
import {
  clampLabelCenter,
  computeProfileChartLayout,
  type ProfileChartLayout,
  type Tick,
} from '../../../src/domain/charts/profileChartLayout';
import { projectPoint } from '../../../src/domain/charts/profilePaths';
import { buildWaypoints } from '../../support/factories';
import { createProfileArbitrary } from '../arbitraries';
import {
  germanFormatter,
  imperialFormatter,
  metricFormatter,
} from '../formatters';

/** The chart's width on a 320 pt screen. */
const CHART_SIZE = { width: 286, height: 220, fontSize: 12 };
const RIDGE_LOOP = buildWaypoints({ heightsM: [120, 400, 200, 500, 100] });
const LONGEST_ROUTE = buildWaypoints({
  heightsM: [100, 9000, 8990],
  distancesM: [0, 499_000, 500_000],
});

const formatterArbitrary = fc.constantFrom(metricFormatter, imperialFormatter);

function computeLayout(
  points: ProfilePoint[],
  formatter = metricFormatter,
  fontSize = CHART_SIZE.fontSize,
) {
  return computeProfileChartLayout(
    computeProfileStats(points),
    { ...CHART_SIZE, fontSize },
    formatter,
  );
}

function listLabels(ticks: Tick[]) {
  return ticks.map(tick => tick.label);
}

/** The labels that overlap their predecessor or leave the chart. */
function findOverlappingLabels({
  distanceTicks,
  heightTicks,
  fontSize,
  width,
}: ProfileChartLayout) {
  const bounds = distanceTicks.map(({ position, label }) => {
    const halfWidth = estimateTextWidth(label, fontSize) / 2;
    return { left: position - halfWidth, right: position + halfWidth };
  });
  return listLabels([
    ...distanceTicks.filter(
      (_, index) =>
        bounds[index].left < (bounds[index - 1]?.right ?? 0) ||
        bounds[index].right > width,
    ),
    ...heightTicks
      .slice(1)
      .filter(
        (tick, index) => heightTicks[index].position - tick.position < fontSize,
      ),
  ]);
}

describe('ticks', () => {
  test.each([
    ['metres', metricFormatter, ['100', '200', '300', '400', '500']],
    ['feet', imperialFormatter, ['500', '1,000', '1,500']],
  ])('are round in %s', (_unit, formatter, expected) => {
    expect(
      listLabels(computeLayout(RIDGE_LOOP, formatter).heightTicks),
    ).toEqual(expected);
  });

  test.each([
    ['kilometres', metricFormatter, ['0', '2', '4', '6', '8 km']],
    ['miles', imperialFormatter, ['0', '1', '2', '3', '4 mi']],
  ])('are round in %s', (_unit, formatter, expected) => {
    expect(
      listLabels(computeLayout(RIDGE_LOOP, formatter).distanceTicks),
    ).toEqual(expected);
  });

  test('go below sea level', () => {
    const layout = computeLayout(buildWaypoints({ heightsM: [339, -168] }));

    expect(listLabels(layout.heightTicks)).toEqual([
      '-200',
      '-100',
      '0',
      '100',
      '200',
      '300',
    ]);
  });

  test("use the device's separators", () => {
    const points = buildWaypoints({ heightsM: [0, 0], distancesM: [0, 1500] });

    expect(
      listLabels(computeLayout(points, germanFormatter).distanceTicks),
    ).toEqual(['0', '0,5', '1', '1,5 km']);
  });

  test.each([
    [50, ['0', '0.02', '0.04 km'], metricFormatter],
    [1, ['0', '0.0005', '0.001 km'], metricFormatter],
    [0.5, ['0', '0.0002 mi'], imperialFormatter],
    [0.1, ['0', '0.00005 mi'], imperialFormatter],
  ])('of a route %d m long are %j', (lengthM, expected, formatter) => {
    const points = buildWaypoints({
      heightsM: [0, 0],
      distancesM: [0, lengthM],
    });

    expect(listLabels(computeLayout(points, formatter).distanceTicks)).toEqual(
      expected,
    );
  });

  test.each([
    ['metric', metricFormatter],
    ['imperial', imperialFormatter],
  ])(
    'of the longest and highest route do not overlap in %s',
    (_units, formatter) => {
      expect(
        findOverlappingLabels(computeLayout(LONGEST_ROUTE, formatter)),
      ).toEqual([]);
    },
  );

  test('of any route do not overlap, at font sizes 11 to 18', () => {
    fc.assert(
      fc.property(
        createProfileArbitrary(2, 3),
        formatterArbitrary,
        fc.integer({ min: 11, max: 18 }),
        (points, formatter, fontSize) => {
          expect(
            findOverlappingLabels(computeLayout(points, formatter, fontSize)),
          ).toEqual([]);
        },
      ),
    );
  });
});

test('the distance axis starts at 0 when the first waypoint is further on', () => {
  const points = buildWaypoints({
    heightsM: [100, 200],
    distancesM: [3000, 8000],
  });

  const { distanceTicks, plot } = computeLayout(points);

  expect(distanceTicks[0]).toEqual({ label: '0', position: plot.left });
});

test('a 2 m rise is drawn on an axis of at least 100 m', () => {
  const layout = computeLayout(buildWaypoints({ heightsM: [200, 202] }));

  expect(listLabels(layout.heightTicks)).toEqual([
    '140',
    '160',
    '180',
    '200',
    '220',
    '240',
    '260',
  ]);
});

test('every point of any route is inside the plot', () => {
  fc.assert(
    fc.property(
      createProfileArbitrary(2, 5),
      formatterArbitrary,
      (points, formatter) => {
        const { plot, scale } = computeLayout(points, formatter);

        const overshoots = points
          .map(point => projectPoint(point, scale))
          .flatMap(({ x, y }) => [
            plot.left - x,
            x - plot.right,
            plot.top - y,
            y - plot.bottom,
          ]);

        expect(Math.max(...overshoots)).toBeLessThan(1e-6);
      },
    ),
  );
});

test.each([
  [10, 60],
  [140, 140],
  [272, 226],
])(
  'a label 120 wide for x = %d is centred at %d, inside the chart',
  (x, expected) => {
    expect(clampLabelCenter(x, 120, 0, 286)).toBe(expected);
  },
);

test('a profile with over 100 m of range fills two thirds of the plot, and has two ticks', () => {
  fc.assert(
    fc.property(
      createProfileArbitrary(2, 4),
      formatterArbitrary,
      fc.integer({ min: 11, max: 18 }),
      (points, formatter, fontSize) => {
        const { highM, lowM } = computeProfileStats(points);
        fc.pre(highM! - lowM! > 100);

        const { plot, scale, heightTicks } = computeLayout(
          points,
          formatter,
          fontSize,
        );

        expect(
          ((lowM! - highM!) * scale.yFactor) / (plot.bottom - plot.top),
        ).toBeGreaterThanOrEqual(2 / 3);
        expect(heightTicks.length).toBeGreaterThanOrEqual(2);
      },
    ),
  );
});
