import type { LocalDate } from '../entities';

/** A calendar month, as `YYYY-MM`. */
export type Month = string;

export const MONTHS_PER_YEAR = 12;

// Intl.DateTimeFormat differs between Android and iOS, and is slow on Hermes.
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const SHORT_MONTH_NAMES =
  'Jan Feb Mar Apr May Jun Jul Aug Sept Oct Nov Dec'.split(' ');
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

export function toLocalDate(instant: Date): LocalDate {
  const year = padNumber(instant.getFullYear(), 4);
  const month = padNumber(instant.getMonth() + 1, 2);
  return `${year}-${month}-${padNumber(instant.getDate(), 2)}`;
}

/** Noon keeps the calendar date across daylight-saving changes and a stale cached zone offset. */
export function toLocalNoon(date: LocalDate): Date {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

const DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

export function isRealDate(text: string): boolean {
  // Every month has 28 days, which spares most dates the conversion.
  return (
    DATE_PATTERN.test(text) &&
    (text.slice(8) <= '28' || toLocalDate(toLocalNoon(text)) === text)
  );
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  const instant = toLocalNoon(date);
  instant.setDate(instant.getDate() + dayCount);
  return toLocalDate(instant);
}

export function getMonth(date: LocalDate): Month {
  return date.slice(0, 7);
}

export function getYear(date: LocalDate | Month): string {
  return date.slice(0, 4);
}

function getMonthIndex(date: LocalDate | Month): number {
  return Number(date.slice(5, 7)) - 1;
}

export function addMonths(month: Month, monthCount: number): Month {
  const firstDay = toLocalNoon(`${month}-01`);
  firstDay.setMonth(firstDay.getMonth() + monthCount);
  return getMonth(toLocalDate(firstDay));
}

/** "11 Oct", or "28 Dec 2025" outside the year of `today`. */
export function formatDate(date: LocalDate, today: LocalDate): string {
  const dayAndMonth = `${Number(date.slice(8))} ${SHORT_MONTH_NAMES[getMonthIndex(date)]}`;
  return getYear(date) === getYear(today)
    ? dayAndMonth
    : `${dayAndMonth} ${getYear(date)}`;
}

/** "Sat 22 Aug", or "Today, 18 Oct". */
export function formatDateWithWeekday(
  date: LocalDate,
  today: LocalDate,
): string {
  const prefix =
    date === today ? 'Today,' : WEEKDAY_NAMES[toLocalNoon(date).getDay()];
  return `${prefix} ${formatDate(date, today)}`;
}

/** "August 2026". */
export function formatMonth(month: Month): string {
  return `${MONTH_NAMES[getMonthIndex(month)]} ${getYear(month)}`;
}
