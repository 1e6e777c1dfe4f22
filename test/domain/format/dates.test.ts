import { getExportFileName } from '../../../src/domain/export/exportFile';
import {
  addDays,
  addMonths,
  formatDate,
  formatDateWithWeekday,
  formatMonth,
  toLocalDate,
  toLocalNoon,
} from '../../../src/domain/format/dates';
import { groupByRoute } from '../../../src/domain/routeRecord';
import { computeTotals } from '../../../src/domain/walks/totals';
import { buildRoute, buildWalk } from '../../support/factories';

// Instants are built from local fields. `npm run test:timezones` repeats this file east and west of UTC.

test('00:30 on 1 January is in the new year', () => {
  expect(toLocalDate(new Date(2027, 0, 1, 0, 30))).toBe('2027-01-01');
});

test('23:30 on 31 December is in the old year', () => {
  expect(toLocalDate(new Date(2026, 11, 31, 23, 30))).toBe('2026-12-31');
});

test('1 April stays 1 April through an instant', () => {
  expect(toLocalDate(toLocalNoon('2026-04-01'))).toBe('2026-04-01');
});

test.each([
  ['2026-12-31', '2027-01-01'],
  ['2024-02-28', '2024-02-29'],
  ['2026-02-28', '2026-03-01'],
  // Daylight-saving changes in Los Angeles, then in Auckland.
  ['2026-03-07', '2026-03-08'],
  ['2026-11-01', '2026-11-02'],
  ['2026-04-04', '2026-04-05'],
  ['2026-09-26', '2026-09-27'],
])('%s and %s are one day apart', (earlier, later) => {
  expect([addDays(later, -1), addDays(earlier, 1)]).toEqual([earlier, later]);
});

test.each([
  ['2026-03', -1, '2026-02'],
  ['2026-03', -11, '2025-04'],
  ['2026-12', 1, '2027-01'],
])('%s plus %d months is %s', (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected);
});

test.each([
  ['2026-04-01', '1 Apr'],
  ['2025-12-28', '28 Dec 2025'],
])('in 2026, %s shows as %s', (date, expected) => {
  expect(formatDate(date, '2026-10-18')).toBe(expected);
});

test.each([
  ['2026-10-18', 'Today, 18 Oct'],
  ['2026-08-22', 'Sat 22 Aug'],
  ['2025-12-28', 'Sun 28 Dec 2025'],
])('with its weekday, %s shows as %s', (date, expected) => {
  expect(formatDateWithWeekday(date, '2026-10-18')).toBe(expected);
});

test('a month is named with its year', () => {
  expect(formatMonth('2026-09')).toBe('September 2026');
});

test('a three-day walk belongs wholly to the month of its date', () => {
  const walks = [
    buildWalk({ date: '2026-03-31', durationS: 259_200 }),
    buildWalk({ date: '2026-04-01', durationS: 60 }),
  ];

  const { sumsByMonth } = computeTotals(
    groupByRoute({ routes: [buildRoute()], waypoints: [], walks }),
  )!;

  expect(Object.fromEntries(sumsByMonth)).toMatchObject({
    '2026-03': { durationS: 259_200 },
    '2026-04': { durationS: 60 },
  });
});

test.each([0, 23])('an export at %d:30 is named after the local date', hour => {
  expect(getExportFileName(new Date(2026, 9, 18, hour, 30), 'json', [])).toBe(
    'ridgebook-2026-10-18.json',
  );
});
