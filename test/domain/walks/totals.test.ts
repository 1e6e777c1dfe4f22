import type { Walk } from '../../../src/domain/entities';
import { groupByRoute } from '../../../src/domain/routeRecord';
import { computeProfileStats } from '../../../src/domain/routes/profile';
import { takeSnapshot } from '../../../src/domain/walks/snapshots';
import { computeTotals } from '../../../src/domain/walks/totals';
import { buildRoute, buildWalk, buildWaypoints } from '../../support/factories';
import { imperialFormatter, metricFormatter, toPlainText } from '../formatters';

const ROUTES = [
  buildRoute(),
  buildRoute({ id: 'route-2' }),
  buildRoute({ id: 'route-3' }),
];
const NO_PROFILE = { routeLengthM: 0, routeAscentM: 0, routeDescentM: 0 };

function sumWalks(walks: Walk[]) {
  return computeTotals(groupByRoute({ routes: ROUTES, waypoints: [], walks }))!;
}

test('there are no totals without walks', () => {
  expect(sumWalks([])).toBeNull();
});

test('two walks of one route sum their snapshots', () => {
  expect(
    sumWalks([buildWalk(), buildWalk({ date: '2026-04-02', durationS: 6900 })]),
  ).toMatchObject({
    walkCount: 2,
    distanceM: 16_000,
    ascentM: 1160,
    descentM: 1200,
    durationS: 14_700,
    biggestAscent: { walk: { routeAscentM: 580 } },
  });
});

test('61 min and 80 min are summed before rounding, to 2.4 h', () => {
  const { durationS } = sumWalks([
    buildWalk({ durationS: 3660 }),
    buildWalk({ durationS: 4800 }),
  ]);

  expect(toPlainText(metricFormatter.formatHours(durationS))).toBe('2.4 h');
});

test('260 walks from 1001 ft to 2003 ft climb 260,520 ft', () => {
  const snapshot = takeSnapshot(
    computeProfileStats(buildWaypoints({ heightsM: [305.1048, 610.5144] })),
  );

  const { ascentM } = sumWalks(
    Array.from({ length: 260 }, () => buildWalk(snapshot)),
  );

  expect(toPlainText(imperialFormatter.formatHeight(ascentM))).toBe(
    '260,520 ft',
  );
});

test('a walk without a profile counts for time only', () => {
  expect(sumWalks([buildWalk(NO_PROFILE)])).toMatchObject({
    durationS: 7800,
    distanceM: 0,
    biggestAscent: null,
    distanceByRoute: [],
    durationByRoute: [{ value: 7800 }],
  });
});

test.each(['route-1', 'route-2', 'route-3'])(
  'a tie for biggest ascent goes to the earliest date, on %s',
  routeId => {
    const earliest = buildWalk({ routeId, date: '2025-01-01' });

    expect(
      sumWalks([buildWalk({ routeId: 'route-2' }), earliest]).biggestAscent
        ?.walk,
    ).toEqual(earliest);
  },
);

test('the longest walk is the one with the most time', () => {
  const longest = buildWalk({
    routeId: 'route-2',
    durationS: 9000,
    ...NO_PROFILE,
  });

  expect(sumWalks([buildWalk(), longest]).longestWalk).toEqual(longest);
});

test('routes rank by total distance, without those that have none', () => {
  const { distanceByRoute } = sumWalks([
    buildWalk({ routeLengthM: 8000 }),
    buildWalk({ routeId: 'route-2', routeLengthM: 5000 }),
    buildWalk({ routeId: 'route-2', routeLengthM: 5000 }),
    buildWalk({ routeId: 'route-3', ...NO_PROFILE }),
  ]);

  expect(distanceByRoute.map(({ route, value }) => [route.id, value])).toEqual([
    ['route-2', 10_000],
    ['route-1', 8000],
  ]);
});

test('of two routes with equal distance, the older ranks first', () => {
  const routes = [
    buildRoute({ id: 'newer', createdAt: '2026-02-01T00:00:00.000Z' }),
    buildRoute({ id: 'older' }),
  ];
  const walks = routes.map(({ id }) => buildWalk({ routeId: id }));

  const { distanceByRoute } = computeTotals(
    groupByRoute({ routes, waypoints: [], walks }),
  )!;

  expect(distanceByRoute.map(({ route }) => route.id)).toEqual([
    'older',
    'newer',
  ]);
});

test('hours by year are newest first', () => {
  const { durationByYear } = sumWalks([
    buildWalk({ date: '2025-12-31', durationS: 600 }),
    buildWalk({ date: '2025-01-01', durationS: 60 }),
    buildWalk({ routeId: 'route-2', date: '2026-01-01', durationS: 120 }),
  ]);

  expect(durationByYear).toEqual([
    { year: '2026', durationS: 120 },
    { year: '2025', durationS: 660 },
  ]);
});
