import { compareDescending, type RouteRecord } from '../routeRecord';
import type { RouteSort } from '../settings';
import { foldText } from '../format/text';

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

/** Keeps the routes whose name contains every word of `query`, ignoring case and accents. */
export function searchRoutes(
  records: readonly RouteRecord[],
  query: string,
): readonly RouteRecord[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return records;
  }
  return records.filter(({ route }) => {
    const name = foldText(route.name);
    return words.every(word => name.includes(word));
  });
}
