import { addMonths, MONTHS_PER_YEAR, type Month } from '../format/dates';
import { SECONDS_PER_HOUR } from '../format/durations';
import type { Figure, Formatter } from '../format/formatter';
import { EMPTY_WALK_SUMS, type WalkSums } from './totals';
import { convertToUnit } from '../format/units';

export type MonthlyMetric = 'distance' | 'ascent' | 'descent' | 'hours';

export interface MonthPage {
  /** Twelve consecutive months, oldest first. */
  months: readonly { month: Month; sums: WalkSums }[];
  hasEarlierPage: boolean;
  hasLaterPage: boolean;
}

/** Page 0 ends with `currentMonth`; page 1 is the twelve months before it. */
export function getMonthPage(
  sumsByMonth: ReadonlyMap<Month, WalkSums>,
  currentMonth: Month,
  pageIndex: number,
): MonthPage {
  const firstMonth = addMonths(
    currentMonth,
    1 - (pageIndex + 1) * MONTHS_PER_YEAR,
  );
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, offset) => {
    const month = addMonths(firstMonth, offset);
    return { month, sums: sumsByMonth.get(month) ?? EMPTY_WALK_SUMS };
  });
  const lastMonth = months[MONTHS_PER_YEAR - 1].month;
  const walkedMonths = Array.from(sumsByMonth.keys());
  return {
    months,
    // A walk can lie after `currentMonth`, on a negative page, once the clock or time zone has moved back.
    hasEarlierPage:
      pageIndex < 0 || walkedMonths.some(month => month < firstMonth),
    hasLaterPage:
      pageIndex > 0 || walkedMonths.some(month => month > lastMonth),
  };
}

export interface MetricValue {
  /** In the display unit, unrounded. */
  value: number;
  figure: Figure;
}

export function getMetricValue(
  sums: WalkSums,
  metric: MonthlyMetric,
  formatter: Formatter,
): MetricValue {
  if (metric === 'hours') {
    return {
      value: sums.durationS / SECONDS_PER_HOUR,
      figure: formatter.formatHours(sums.durationS),
    };
  }
  if (metric === 'distance') {
    return {
      value: convertToUnit(sums.distanceM, formatter.distanceUnit),
      figure: formatter.formatLength(sums.distanceM),
    };
  }
  const heightChangeM = metric === 'ascent' ? sums.ascentM : sums.descentM;
  return {
    value: convertToUnit(heightChangeM, formatter.heightUnit),
    figure: formatter.formatHeight(heightChangeM),
  };
}
