import { getMonth, toLocalDate } from '../../../src/domain/format/dates';
import {
  getMonthPage,
  getMetricValue,
} from '../../../src/domain/walks/monthPage';
import { imperialFormatter, metricFormatter, toPlainText } from '../formatters';

const SUMS = {
  walkCount: 1,
  durationS: 5400,
  distanceM: 8000,
  ascentM: 580,
  descentM: 600,
};

function getPage(walkedMonths: string[], pageIndex: number) {
  return getMonthPage(
    new Map(walkedMonths.map(month => [month, SUMS])),
    '2026-03',
    pageIndex,
  );
}

test('on 31 March, the last 12 months are April to March', () => {
  const currentMonth = getMonth(toLocalDate(new Date(2026, 2, 31, 23, 30)));

  expect(
    getMonthPage(new Map(), currentMonth, 0).months.map(({ month }) => month),
  ).toEqual([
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

test('a month without walks is zero', () => {
  expect(
    getPage(['2025-04', '2026-02'], 0).months.map(({ sums }) => sums.distanceM),
  ).toEqual([8000, 0, 0, 0, 0, 0, 0, 0, 0, 0, 8000, 0]);
});

test('page 1 ends with the month before page 0', () => {
  expect(getPage([], 1).months[11].month).toBe('2025-03');
});

test.each([
  ['2025-04', 0, false, false],
  ['2025-03', 0, true, false],
  ['2025-03', 1, false, true],
  ['2022-01', 1, true, true],
])(
  'with a walk in %s, page %d has earlier page: %s, later page: %s',
  (month, pageIndex, hasEarlierPage, hasLaterPage) => {
    expect(getPage([month], pageIndex)).toMatchObject({
      hasEarlierPage,
      hasLaterPage,
    });
  },
);

describe('a walk after the current month', () => {
  test('is on a later page', () => {
    expect(getPage(['2026-04'], 0).hasLaterPage).toBe(true);
  });

  test('has a page that leads back to the current one', () => {
    expect(getPage(['2026-04'], -1)).toMatchObject({
      hasEarlierPage: true,
      hasLaterPage: false,
    });
  });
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
