import { findSlopes, summarizeSlopes } from '../../../src/domain/routes/slopes';
import { buildWaypoints } from '../../support/factories';

function listSlopes(heightsM: number[]) {
  return findSlopes(buildWaypoints({ heightsM })).map(slope => [
    slope.direction,
    slope.startDistanceM,
    slope.endDistanceM,
    slope.heightChangeM,
  ]);
}

test('consecutive legs in one direction are one slope', () => {
  expect(listSlopes([100, 200, 400, 300, 50])).toEqual([
    ['ascent', 0, 4000, 300],
    ['descent', 4000, 8000, 350],
  ]);
});

test('a level leg does not split a climb', () => {
  expect(listSlopes([100, 200, 200, 400])).toEqual([['ascent', 0, 6000, 300]]);
});

test('a level leg between a climb and a descent belongs to neither', () => {
  expect(listSlopes([100, 200, 200, 150])).toEqual([
    ['ascent', 0, 2000, 100],
    ['descent', 4000, 6000, 50],
  ]);
});

test('a flat route has no slopes', () => {
  expect(listSlopes([100, 100, 100])).toEqual([]);
});

test('the summary finds the steepest leg inside a gentle climb', () => {
  const slopes = findSlopes(
    buildWaypoints({
      heightsM: [100, 300, 300, 500],
      distancesM: [0, 500, 9500, 10_000],
    }),
  );

  expect(summarizeSlopes(slopes, 'ascent')).toEqual({
    count: 1,
    steepestLeg: { lengthM: 500, riseM: 200 },
  });
});
