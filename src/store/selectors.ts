import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { Walk } from '../domain/entities';
import { findRecord, type RouteRecord } from '../domain/routeRecord';
import { sortRoutes } from '../domain/routes/routeOrder';
import type { RouteSort } from '../domain/settings';
import {
  compareWithLastYear,
  filterByYear,
  groupByMonth,
} from '../domain/walks/periods';
import { computeOverallPace, type Pace } from '../domain/walks/timeEstimate';
import { computeTotals, type Totals } from '../domain/walks/totals';
import { getNameCollator, getRoutePace } from './memoizedFunctions';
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
  return findRecord(state.records, routeId);
}

export const selectSortedRecords = createSelector(
  [
    selectRecords,
    (_state, routeSort: RouteSort) => routeSort,
    (_state, _routeSort, languageTag: string) => languageTag,
  ],
  (records, routeSort, languageTag) =>
    sortRoutes(records, routeSort, getNameCollator(languageTag)),
);

/** Keeps the previous array while its items are the same, so that saving a waypoint changes neither list. */
const SAME_ITEMS = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

export const selectRoutes = createSelector(
  [selectRecords],
  records => records.map(record => record.route),
  SAME_ITEMS,
);

const selectWalkLists = createSelector(
  [selectRecords],
  records => records.map(record => record.walks),
  SAME_ITEMS,
);

const selectOverallPace = createSelector([selectWalkLists], computeOverallPace);

/** From the route's `walks` if any has a distance, and otherwise from all routes. */
export function selectPace(
  state: RootState,
  walks: readonly Walk[],
): Pace | null {
  return getRoutePace(walks) ?? selectOverallPace(state);
}

const selectWalkedRoutes = createSelector(
  [selectRoutes, selectWalkLists],
  (routes, walkLists) =>
    routes
      .map((route, index) => ({ route, walks: walkLists[index] }))
      .filter(({ walks }) => walks.length > 0),
);

export const selectTotals = createSelector([selectWalkedRoutes], computeTotals);

const selectYearTotals = createSelector(
  [selectWalkedRoutes, (_state, year: string) => year],
  (routes, year) => computeTotals(filterByYear(routes, year)),
);

/** Of `year`, or of all time without one. */
export function selectPeriodTotals(
  state: RootState,
  year?: string,
): Totals | null {
  return year === undefined
    ? selectTotals(state)
    : selectYearTotals(state, year);
}

/** The routes that have a profile, and in the period, walks that count for time only. */
export const selectReviewableRoutes = createSelector(
  [selectRecords, selectPeriodTotals],
  (records, totals) => {
    const profiledIds = new Set(
      records
        .filter(({ waypoints }) => waypoints.length >= 2)
        .map(({ route }) => route.id),
    );
    return (
      totals?.timeOnlyByRoute.filter(({ route }) =>
        profiledIds.has(route.id),
      ) ?? []
    );
  },
);

export const selectLastYearComparison = createSelector(
  [selectWalkedRoutes, (state: RootState) => state.session.today],
  compareWithLastYear,
);

export const selectWalksByMonth = createSelector(
  [selectWalkedRoutes],
  groupByMonth,
);

export function selectWalkCount(state: RootState): number {
  return state.records.reduce(
    (count, record) => count + record.walks.length,
    0,
  );
}

export function selectHasCachedExport(state: RootState): boolean {
  return state.session.cachedExportNames.length > 0;
}
