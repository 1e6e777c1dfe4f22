import { getMonth, toLocalDate } from '../../../src/domain/format/dates';
import {
  getMetricValue,
  listMonths,
} from '../../../src/domain/walks/monthlyFigures';
import { imperialFormatter, metricFormatter, toPlainText } from '../formatters';

const SUMS = {
  walkCount: 1,
  durationS: 5400,
  distanceM: 8000,
  ascentM: 580,
  descentM: 600,
};

test('on 31 March, the last 12 months are April to March', () => {
  const currentMonth = getMonth(toLocalDate(new Date(2026, 2, 31, 23, 30)));

  expect(listMonths(currentMonth)).toEqual([
    '2025-04',
    '2025-05',
    '2025-06',
    '2025-07',
    '2025-08',
    '2025-09',
    '2025-10',
    '2025-11',
    '2025-12',
    '2026-01',
    '2026-02',
    '2026-03',
  ]);
});

test("a year's months are January to December", () => {
  const months = listMonths('2026-03', '2024');

  expect([months.length, months[0], months[11]]).toEqual([
    12,
    '2024-01',
    '2024-12',
  ]);
});

test.each([
  ['distance', 8, '8.00 km'],
  ['ascent', 580, '580 m'],
  ['descent', 600, '600 m'],
  ['hours', 1.5, '1.5 h'],
] as const)(
  'the %s bar has value %d and reads %s',
  (metric, expectedValue, expectedText) => {
    const { value, figure } = getMetricValue(SUMS, metric, metricFormatter);

    expect([value, toPlainText(figure)]).toEqual([expectedValue, expectedText]);
  },
);

test("a bar's value is in the display unit", () => {
  expect(
    getMetricValue({ ...SUMS, ascentM: 304.8 }, 'ascent', imperialFormatter)
      .value,
  ).toBe(1000);
});
