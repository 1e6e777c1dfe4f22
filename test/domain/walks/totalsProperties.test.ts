import fc from 'fast-check';
import { groupByRoute } from '../../../src/domain/routeRecord';
import { computeTotals, type Totals } from '../../../src/domain/walks/totals';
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
