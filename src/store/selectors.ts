import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { RouteRecord } from '../domain/routeRecord';
import { sortRoutes } from '../domain/routes/routeOrder';
import { computeTotals } from '../domain/walks/totals';
import { getNameCollator } from './memoizedFunctions';
import type { RootState } from './store';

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
