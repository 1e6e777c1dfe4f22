import { range } from 'd3-array';
import {
  computeOverallPace,
  computeRoutePace,
  computeStandardTimeS,
  describePaceSource,
  estimateTimeS,
} from '../../../src/domain/walks/timeEstimate';
import { buildWalk } from '../../support/factories';

const WALKS = [130, 115, 126].map(minutes =>
  buildWalk({ durationS: minutes * 60 }),
);
const TIME_ONLY = { routeLengthM: 0, routeAscentM: 0, routeDescentM: 0 };

test('8 km with 580 m up and 600 m down is 248 standard minutes', () => {
  expect(computeStandardTimeS(WALKS[0]) / 60).toBeCloseTo(248);
});

test.each([
  [8000, 580, 600, 125],
  [5000, 600, 0, 80],
  [5000, 0, 600, 55],
  [10, 0, 0, 5],
])(
  'at the pace of 2:10, 1:55 and 2:06, %d m with %d up and %d down takes %d min',
  (routeLengthM, routeAscentM, routeDescentM, minutes) => {
    expect(
      estimateTimeS(
        { routeLengthM, routeAscentM, routeDescentM },
        computeRoutePace(WALKS)!,
      ),
    ).toBe(minutes * 60);
  },
);

test('walks without a distance give no pace', () => {
  expect(computeOverallPace([[buildWalk(TIME_ONLY)], []])).toBeNull();
});

test('the overall pace is that of the latest ten walks with a distance', () => {
  const buildWalks = (month: string, overrides) =>
    range(19, 9, -1).map(day =>
      buildWalk({ date: `2026-${month}-${day}`, ...overrides }),
    );

  const pace = computeOverallPace([
    buildWalks('01', { durationS: 60 }),
    [
      ...buildWalks('05', TIME_ONLY),
      ...buildWalks('03', { durationS: 14_880 }),
    ],
    buildWalks('02', { durationS: 60 }),
  ]);

  expect(pace?.factor).toBeCloseTo(1);
});

test.each([
  [1, true, 'From your walk here'],
  [6, true, 'From your 6 walks here'],
  [10, true, 'From your last 10 walks here'],
  [10, false, 'From your last 10 walks'],
])(
  'a pace from %d walks with isFromRoute %s is "%s"',
  (walkCount, isFromRoute, expected) => {
    expect(describePaceSource({ factor: 1, walkCount, isFromRoute })).toBe(
      expected,
    );
  },
);
