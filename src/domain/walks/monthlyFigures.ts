import { range } from 'd3-array';
import { addMonths, MONTHS_PER_YEAR, type Month } from '../format/dates';
import { SECONDS_PER_HOUR } from '../format/durations';
import type { Figure, Formatter } from '../format/formatter';
import { convertToUnit } from '../format/units';
import type { WalkSums } from './totals';

export type MonthlyMetric = 'distance' | 'ascent' | 'descent' | 'hours';

/** January to December of `year`, or without one, `currentMonth` and the eleven before it. */
export function listMonths(currentMonth: Month, year?: string): Month[] {
  const firstMonth =
    year === undefined
      ? addMonths(currentMonth, 1 - MONTHS_PER_YEAR)
      : `${year}-01`;
  return range(MONTHS_PER_YEAR).map(offset => addMonths(firstMonth, offset));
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
