import fc from 'fast-check';
import { groupByRoute } from '../../../src/domain/routeRecord';
import { listMonths } from '../../../src/domain/walks/monthlyFigures';
import { filterByYear, groupByMonth } from '../../../src/domain/walks/periods';
import {
  computeTotals,
  EMPTY_WALK_SUMS,
  type Totals,
} from '../../../src/domain/walks/totals';
import { dataSetArbitrary } from '../arbitraries';

const walkedDataSetArbitrary = dataSetArbitrary.filter(
  ({ walks }) => walks.length > 0,
);

/** Sums decimal digits, so it shares no arithmetic with the code under test. */
function sumExactly(values: number[]) {
  const millionths = values.reduce(
    (sum, value) => sum + BigInt(value.toFixed(6).replace('.', '')),
    0n,
  );
  return Number(`${millionths}e-6`);
}

test('totals equal an independent BigInt calculation', () => {
  fc.assert(
    fc.property(walkedDataSetArbitrary, dataSet => {
      const { walks } = dataSet;

      expect(computeTotals(groupByRoute(dataSet))).toMatchObject({
        walkCount: walks.length,
        durationS: sumExactly(walks.map(walk => walk.durationS)),
        distanceM: sumExactly(walks.map(walk => walk.routeLengthM)),
        ascentM: sumExactly(walks.map(walk => walk.routeAscentM)),
        descentM: sumExactly(walks.map(walk => walk.routeDescentM)),
      });
    }),
  );
});

test.each([
  [
    'month',
    (totals: Totals) =>
      Array.from(totals.sumsByMonth.values(), sums => sums.durationS),
  ],
  [
    'year',
    (totals: Totals) => totals.durationByYear.map(entry => entry.durationS),
  ],
  [
    'route',
    (totals: Totals) => totals.durationByRoute.map(entry => entry.value),
  ],
])('hours by %s sum to the total', (_grouping, listDurations) => {
  fc.assert(
    fc.property(walkedDataSetArbitrary, dataSet => {
      const totals = computeTotals(groupByRoute(dataSet))!;

      expect(sumExactly(listDurations(totals))).toBe(totals.durationS);
    }),
  );
});

test('distances by route sum to the total', () => {
  fc.assert(
    fc.property(walkedDataSetArbitrary, dataSet => {
      const { distanceByRoute, distanceM } = computeTotals(
        groupByRoute(dataSet),
      )!;

      expect(sumExactly(distanceByRoute.map(entry => entry.value))).toBe(
        distanceM,
      );
    }),
  );
});

const SUM_FIELDS = [
  'walkCount',
  'durationS',
  'distanceM',
  'ascentM',
  'descentM',
];

function addUp(sumsList) {
  return Object.fromEntries(
    SUM_FIELDS.map(field => [
      field,
      sumExactly(sumsList.map(sums => sums[field])),
    ]),
  );
}

function listYearTotals(records) {
  return computeTotals(records)!.durationByYear.map(({ year }) => ({
    year,
    totals: computeTotals(filterByYear(records, year))!,
  }));
}

test('the years sum to all time', () => {
  fc.assert(
    fc.property(walkedDataSetArbitrary.map(groupByRoute), records => {
      expect(computeTotals(records)).toMatchObject(
        addUp(listYearTotals(records).map(({ totals }) => totals)),
      );
    }),
  );
});

test("a year's twelve bars sum to the year", () => {
  fc.assert(
    fc.property(walkedDataSetArbitrary.map(groupByRoute), records => {
      for (const { year, totals } of listYearTotals(records)) {
        expect(totals).toMatchObject(
          addUp(
            listMonths('2026-10', year).map(
              month => totals.sumsByMonth.get(month) ?? EMPTY_WALK_SUMS,
            ),
          ),
        );
      }
    }),
  );
});

test("the walks under each heading of All walks sum to that month's bar", () => {
  fc.assert(
    fc.property(walkedDataSetArbitrary.map(groupByRoute), records => {
      const sumsByHeading = groupByMonth(records).map(({ month, items }) => [
        month,
        addUp(
          items.map(walk => ({
            walkCount: 1,
            durationS: walk.durationS,
            distanceM: walk.routeLengthM,
            ascentM: walk.routeAscentM,
            descentM: walk.routeDescentM,
          })),
        ),
      ]);

      expect(new Map(sumsByHeading)).toEqual(
        computeTotals(records)!.sumsByMonth,
      );
    }),
  );
});
