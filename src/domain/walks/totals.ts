import { greatest } from 'd3-array';
import { getMonth, getYear, type Month } from '../format/dates';
import type { Route, Walk } from '../entities';
import { toMetres, toMicrometres } from '../format/exactNumbers';
import {
  compareDescending,
  compareWalksNewestFirst,
  type RouteRecord,
} from '../routeRecord';

export interface WalkSums {
  walkCount: number;
  durationS: number;
  distanceM: number;
  ascentM: number;
  descentM: number;
}

export interface RankedRoute {
  route: Route;
  /** Metres, seconds or walks, according to the ranking. */
  value: number;
}

export type RouteWalks = Pick<RouteRecord, 'route' | 'walks'>;

export interface Totals extends WalkSums {
  /** `null` when no walk has any ascent. */
  biggestAscent: { walk: Walk; route: Route } | null;
  longestWalk: Walk;
  /** Months without walks are absent. */
  sumsByMonth: ReadonlyMap<Month, WalkSums>;
  /** Newest first. */
  durationByYear: readonly { year: string; durationS: number }[];
  /** The rankings are in descending order, and omit routes whose value is 0. */
  distanceByRoute: readonly RankedRoute[];
  durationByRoute: readonly RankedRoute[];
  /** The count of the walks that have no distance. */
  timeOnlyByRoute: readonly RankedRoute[];
}

interface ExactSums {
  walkCount: number;
  durationS: number;
  distanceUm: number;
  ascentUm: number;
  descentUm: number;
}

function createExactSums(): ExactSums {
  return {
    walkCount: 0,
    durationS: 0,
    distanceUm: 0,
    ascentUm: 0,
    descentUm: 0,
  };
}

function toWalkSums({
  walkCount,
  durationS,
  distanceUm,
  ascentUm,
  descentUm,
}: ExactSums): WalkSums {
  return {
    walkCount,
    durationS,
    distanceM: toMetres(distanceUm),
    ascentM: toMetres(ascentUm),
    descentM: toMetres(descentUm),
  };
}

export const EMPTY_WALK_SUMS = toWalkSums(createExactSums());

function addExactSums(first: ExactSums, second: ExactSums): ExactSums {
  return {
    walkCount: first.walkCount + second.walkCount,
    durationS: first.durationS + second.durationS,
    distanceUm: first.distanceUm + second.distanceUm,
    ascentUm: first.ascentUm + second.ascentUm,
    descentUm: first.descentUm + second.descentUm,
  };
}

/** The walk with the greatest `field`. A tie goes to the earlier walk. `walks` is not empty. */
function findGreatestWalk(
  walks: readonly Walk[],
  field: 'routeAscentM' | 'durationS',
): Walk {
  return greatest(
    walks,
    (first, second) =>
      first[field] - second[field] || compareWalksNewestFirst(first, second),
  )!;
}

function rankRoutes(
  summaries: readonly RouteSummary[],
  field: 'distanceM' | 'durationS' | 'timeOnlyCount',
): RankedRoute[] {
  return summaries
    .filter(summary => summary[field] > 0)
    .map(summary => ({ route: summary.route, value: summary[field] }))
    .sort(
      (first, second) =>
        second.value - first.value ||
        compareDescending(second.route.createdAt, first.route.createdAt),
    );
}

function sumDurationByYear(
  sumsByMonth: Map<Month, ExactSums>,
): Totals['durationByYear'] {
  const durationsByYear = new Map<string, number>();
  sumsByMonth.forEach(({ durationS }, month) => {
    const year = getYear(month);
    durationsByYear.set(year, (durationsByYear.get(year) ?? 0) + durationS);
  });
  return Array.from(durationsByYear, ([year, durationS]) => ({
    year,
    durationS,
  })).sort((first, second) => compareDescending(first.year, second.year));
}

interface RouteSummary {
  route: Route;
  distanceM: number;
  durationS: number;
  timeOnlyCount: number;
  biggestAscentWalk: Walk;
  longestWalk: Walk;
}

/** Also adds each walk to `sumsByMonth`, so that it is read only once. `walks` is newest first, and not empty. */
function summarizeRoute(
  { route, walks }: RouteWalks,
  sumsByMonth: Map<Month, ExactSums>,
): RouteSummary {
  let routeDistanceUm = 0;
  let routeDurationS = 0;
  let timeOnlyCount = 0;
  let biggestAscentWalk = walks[0];
  let longestWalk = walks[0];

  for (let index = 0; index < walks.length; index++) {
    const walk = walks[index];
    const { durationS, routeAscentM } = walk;
    const distanceUm = toMicrometres(walk.routeLengthM);
    const month = getMonth(walk.date);
    let sums = sumsByMonth.get(month);
    if (sums === undefined) {
      sums = createExactSums();
      sumsByMonth.set(month, sums);
    }
    sums.walkCount += 1;
    sums.durationS += durationS;
    sums.distanceUm += distanceUm;
    sums.ascentUm += toMicrometres(routeAscentM);
    sums.descentUm += toMicrometres(walk.routeDescentM);
    routeDistanceUm += distanceUm;
    routeDurationS += durationS;
    if (distanceUm === 0) {
      timeOnlyCount += 1;
    }
    if (routeAscentM >= biggestAscentWalk.routeAscentM) {
      biggestAscentWalk = walk;
    }
    if (durationS >= longestWalk.durationS) {
      longestWalk = walk;
    }
  }
  return {
    route,
    distanceM: toMetres(routeDistanceUm),
    durationS: routeDurationS,
    timeOnlyCount,
    biggestAscentWalk,
    longestWalk,
  };
}

/** Reads only the walks' snapshots. Returns `null` when there are no walks. */
export function computeTotals(records: readonly RouteWalks[]): Totals | null {
  const sumsByMonth = new Map<Month, ExactSums>();
  const summaries = records
    .filter(record => record.walks.length > 0)
    .map(record => summarizeRoute(record, sumsByMonth));
  if (summaries.length === 0) {
    return null;
  }
  const biggestAscentWalk = findGreatestWalk(
    summaries.map(summary => summary.biggestAscentWalk),
    'routeAscentM',
  );
  const { route } = summaries.find(
    summary => summary.biggestAscentWalk === biggestAscentWalk,
  )!;

  return {
    ...toWalkSums(Array.from(sumsByMonth.values()).reduce(addExactSums)),
    biggestAscent:
      biggestAscentWalk.routeAscentM > 0
        ? { walk: biggestAscentWalk, route }
        : null,
    longestWalk: findGreatestWalk(
      summaries.map(summary => summary.longestWalk),
      'durationS',
    ),
    sumsByMonth: new Map(
      Array.from(sumsByMonth, ([month, sums]) => [month, toWalkSums(sums)]),
    ),
    durationByYear: sumDurationByYear(sumsByMonth),
    distanceByRoute: rankRoutes(summaries, 'distanceM'),
    durationByRoute: rankRoutes(summaries, 'durationS'),
    timeOnlyByRoute: rankRoutes(summaries, 'timeOnlyCount'),
  };
}
