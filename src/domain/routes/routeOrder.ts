import { createTextMatcher } from '../format/text';
import { compareDescending, type RouteRecord } from '../routeRecord';
import type { RouteSort } from '../settings';

type Comparator = (first: RouteRecord, second: RouteRecord) => number;

const compareByCreation: Comparator = (first, second) =>
  compareDescending(first.route.createdAt, second.route.createdAt);

// A route without walks compares as the empty string, which sorts last.
const compareByLastWalk: Comparator = (first, second) =>
  compareDescending(first.walks[0]?.date ?? '', second.walks[0]?.date ?? '');

/** Orders "Route 2" before "Route 10". Constructing a collator is slow on Hermes, so reuse it. */
export function createNameCollator(languageTag: string): Intl.Collator {
  return new Intl.Collator(languageTag, { numeric: true, sensitivity: 'base' });
}

export function sortRoutes(
  records: readonly RouteRecord[],
  routeSort: RouteSort,
  collator: Intl.Collator,
): RouteRecord[] {
  const comparators: Record<RouteSort, Comparator> = {
    lastWalked: compareByLastWalk,
    name: (first, second) =>
      collator.compare(first.route.name, second.route.name),
    created: compareByCreation,
  };
  const compare = comparators[routeSort];
  return records
    .slice()
    .sort(
      (first, second) =>
        compare(first, second) || compareByCreation(first, second),
    );
}

export function searchRoutes(
  records: readonly RouteRecord[],
  query: string,
): readonly RouteRecord[] {
  const isMatch = createTextMatcher(query);
  return query.trim() === ''
    ? records
    : records.filter(({ route }) => isMatch(route.name));
}
