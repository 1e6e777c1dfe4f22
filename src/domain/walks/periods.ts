import { groups, sum } from 'd3-array';
import type { LocalDate, Walk } from '../entities';
import { getMonth, getYear, padNumber, type Month } from '../format/dates';
import { compareDescending, compareWalksNewestFirst } from '../routeRecord';
import type { RouteWalks } from './totals';

/**
 * The count of `walks`, which are newest first, that are later than `date`. For recent dates, which
 * are the usual case, a linear scan is faster than a bisection.
 */
function countWalksAfter(walks: readonly Walk[], date: string): number {
  let count = 0;
  while (count < walks.length && walks[count].date > date) {
    count++;
  }
  return count;
}

/** Each route's walks from the start of `year` to `lastDay` (`MM-DD`), inclusive. */
export function filterByYear(
  routes: readonly RouteWalks[],
  year: string,
  lastDay = '12-31',
): RouteWalks[] {
  const lastDate = `${year}-${lastDay}`;
  // Every date of a year sorts after the bare year.
  return routes.map(({ route, walks }) => ({
    route,
    walks: walks.slice(
      countWalksAfter(walks, lastDate),
      countWalksAfter(walks, year),
    ),
  }));
}

export interface YearComparison {
  year: string;
  durationS: number;
}

/** The hours of the year before `today`, up to the same day. `null` if that whole year has no walks. */
export function compareWithLastYear(
  routes: readonly RouteWalks[],
  today: LocalDate,
): YearComparison | null {
  const year = padNumber(Number(getYear(today)) - 1, 4);
  const listWalks = (lastDay?: string): Walk[] =>
    filterByYear(routes, year, lastDay).flatMap(({ walks }) => walks);
  return listWalks().length === 0
    ? null
    : {
        year,
        durationS: sum(listWalks(today.slice(5)), walk => walk.durationS),
      };
}

export interface MonthWalks {
  month: Month;
  /** Newest first. */
  items: Walk[];
}

/** Every walk, in months from the newest. */
export function groupByMonth(routes: readonly RouteWalks[]): MonthWalks[] {
  return groups(
    routes.flatMap(({ walks }) => walks),
    walk => getMonth(walk.date),
  )
    .map(([month, walks]) => ({
      month,
      items: walks.sort(compareWalksNewestFirst),
    }))
    .sort((first, second) => compareDescending(first.month, second.month));
}
