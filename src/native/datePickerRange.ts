import { toLocalNoon } from '../domain/format/dates';
import type { LocalDate } from '../domain/entities';

interface DatePickerRange {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
}

/** Android's own lower limit. Without one, the iOS year wheel reaches year 1. */
const MINIMUM_DATE: LocalDate = '1900-01-01';

/** iOS compares instants, not days, so `maximumDate` is the end of its day. */
export function getDatePickerRange(
  date: LocalDate,
  maximumDate: LocalDate,
): DatePickerRange {
  const endOfMaximumDate = toLocalNoon(maximumDate);
  endOfMaximumDate.setHours(23, 59, 59, 999);
  return {
    value: toLocalNoon(date > maximumDate ? maximumDate : date),
    minimumDate: toLocalNoon(MINIMUM_DATE),
    maximumDate: endOfMaximumDate,
  };
}
