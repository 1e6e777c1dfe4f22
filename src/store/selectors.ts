import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { createFormatter } from '../domain/format/formatter';
import { computeProfileStats } from '../domain/routes/profile';
import { createNameCollator, sortRoutes } from '../domain/routes/routeOrder';
import type { RouteRecord } from '../domain/routeRecord';
import { findSlopes } from '../domain/routes/slopes';
import { computeTotals } from '../domain/walks/totals';
import { computeWalkHistory } from '../domain/walks/walkHistory';
import type { RootState } from './store';

// Cached by the identity of the arguments, so a write recomputes only the route that it changed.
export const getProfileStats = weakMapMemoize(computeProfileStats);
export const getSlopes = weakMapMemoize(findSlopes);
export const getWalkHistory = weakMapMemoize(computeWalkHistory);
export const getFormatter = weakMapMemoize(createFormatter);
const getNameCollator = weakMapMemoize(createNameCollator);

function selectRecords(state: RootState): readonly RouteRecord[] {
  return state.records;
}

export function selectHasRoutes(state: RootState): boolean {
  return state.records.length > 0;
}

export function selectRouteRecord(
  state: RootState,
  routeId: string,
): RouteRecord | undefined {
  return state.records.find(record => record.route.id === routeId);
}

export function requireRouteRecord(
  state: RootState,
  routeId: string,
): RouteRecord {
  const record = selectRouteRecord(state, routeId);
  if (record === undefined) {
    throw new Error(`No route has id ${routeId}`);
  }
  return record;
}

export const selectSortedRecords = createSelector(
  [
    selectRecords,
    state => state.settings.routeSort,
    (_state, languageTag: string) => languageTag,
  ],
  (records, routeSort, languageTag) =>
    sortRoutes(records, routeSort, getNameCollator(languageTag)),
);

function haveSameRoutesAndWalks(
  first: readonly RouteRecord[],
  second: readonly RouteRecord[],
): boolean {
  return (
    first.length === second.length &&
    first.every(
      ({ route, walks }, index) =>
        route === second[index].route && walks === second[index].walks,
    )
  );
}

/** Totals read no waypoint, so saving one does not recompute them. */
export const selectTotals = createSelector([selectRecords], computeTotals, {
  memoize: lruMemoize,
  memoizeOptions: haveSameRoutesAndWalks,
});

export function selectWalkCount(state: RootState): number {
  return state.records.reduce(
    (count, record) => count + record.walks.length,
    0,
  );
}
