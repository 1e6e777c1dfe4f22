import {
  WEATHER_KINDS,
  type DataSet,
  type LocalDate,
} from '../../src/domain/entities';
import { buildDataSet, type RouteSeed, type WalkSeed } from './buildDataSet';

export interface DataSize {
  routeCount: number;
  waypointCount: number;
  walkCount: number;
  /** Of the first route, which is named `FIRST_ROUTE_NAME` and is the last one walked. */
  firstRouteWaypointCount: number;
}

export const TYPICAL_SIZE: DataSize = {
  routeCount: 50,
  waypointCount: 2_000,
  walkCount: 1_000,
  firstRouteWaypointCount: 40,
};
export const LARGE_SIZE: DataSize = {
  routeCount: 500,
  waypointCount: 20_000,
  walkCount: 10_000,
  firstRouteWaypointCount: 3_000,
};
export const FIRST_ROUTE_NAME = 'The long trail';

const NAME_PREFIXES = [
  'Raven',
  'Ötscher',
  'Birch',
  'Eagle',
  'Crêt',
  'Heather',
  'Slate',
  'Otter',
  'Juniper',
  'Larch',
];
const NAME_SUFFIXES = [
  'ridge',
  'horseshoe',
  'loop',
  'traverse',
  'round',
  'edge',
  'pass',
];
const HISTORY_DAY_COUNT = 30 * 365;

type GetRandom = (limit: number) => number;

/** The Park-Miller generator. It returns integers from 0 to `limit - 1`. */
function createRandom(seed: number): GetRandom {
  const modulus = 2_147_483_647;
  let state = seed;
  return limit => {
    state = (state * 48_271) % modulus;
    return Math.floor((state / modulus) * limit);
  };
}

/** A random walk with momentum, which gives climbs of several legs. */
function generatePoints(
  count: number,
  getRandom: GetRandom,
): RouteSeed['points'] {
  let distanceM = 0;
  let heightM = 300 + getRandom(900);
  let riseM = 0;
  return Array.from({ length: count }, () => {
    const point = [distanceM, heightM] as const;
    distanceM += 60 + getRandom(200);
    riseM = Math.round(
      riseM * 0.85 + getRandom(31) - 15 + (900 - heightM) / 600,
    );
    heightM += riseM;
    return point;
  });
}

/** The size of part `index` when `total` is split into `partCount` nearly equal parts. */
function getPartSize(total: number, partCount: number, index: number): number {
  return Math.floor(total / partCount) + (index < total % partCount ? 1 : 0);
}

/** The same arguments always give the same data. */
export function generateDataSet(
  size: DataSize,
  today: LocalDate,
  seed: number,
): DataSet {
  const getRandom = createRandom(seed);
  const { routeCount, waypointCount, walkCount, firstRouteWaypointCount } =
    size;

  const seeds = Array.from(
    { length: routeCount },
    (_, routeIndex): RouteSeed => {
      const isFirst = routeIndex === 0;
      const pointCount = isFirst
        ? firstRouteWaypointCount
        : getPartSize(
            waypointCount - firstRouteWaypointCount,
            routeCount - 1,
            routeIndex - 1,
          );
      const generateWalk = (_value: unknown, walkIndex: number): WalkSeed => ({
        daysAgo:
          isFirst && walkIndex === 0 ? 0 : 1 + getRandom(HISTORY_DAY_COUNT),
        minutes: 60 + getRandom(300),
        weather: WEATHER_KINDS[getRandom(WEATHER_KINDS.length)],
      });
      return {
        name: isFirst
          ? FIRST_ROUTE_NAME
          : `${NAME_PREFIXES[getRandom(NAME_PREFIXES.length)]} ${NAME_SUFFIXES[getRandom(NAME_SUFFIXES.length)]} ${routeIndex}`,
        points: generatePoints(pointCount, getRandom),
        walks: Array.from(
          { length: getPartSize(walkCount, routeCount, routeIndex) },
          generateWalk,
        ),
      };
    },
  );
  return buildDataSet(seeds, today);
}
