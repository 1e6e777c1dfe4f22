import type { Waypoint } from '../domain/entities';
import { getYear } from '../domain/format/dates';
import type { YearComparison } from '../domain/walks/periods';
import type { Totals } from '../domain/walks/totals';
import {
  selectLastYearComparison,
  selectPeriodTotals,
  selectRouteRecord,
} from '../store/selectors';
import { useAppSelector } from './storeHooks';
import { useToday } from './useToday';

export interface Period {
  /** `undefined` for all time. */
  year?: string;
  /** `null` when there are no walks at all. */
  totals: Totals | null;
  /** For the current year only. */
  comparison: YearComparison | null;
  /** The profile of the route with the most hours, if it has one. */
  skyline?: readonly Waypoint[];
}

/** The figures of `chosenYear`, or of all time if that has no walks. */
export function usePeriod(chosenYear: string | undefined): Period {
  const today = useToday();
  const year = useAppSelector(state =>
    selectPeriodTotals(state, chosenYear) === null ? undefined : chosenYear,
  );
  const totals = useAppSelector(state => selectPeriodTotals(state, year));
  const comparison = useAppSelector(state =>
    year === getYear(today) ? selectLastYearComparison(state) : null,
  );
  const waypoints = useAppSelector(
    state =>
      totals &&
      selectRouteRecord(state, totals.durationByRoute[0].route.id)?.waypoints,
  );
  return {
    year,
    totals,
    comparison,
    skyline: waypoints && waypoints.length >= 2 ? waypoints : undefined,
  };
}
