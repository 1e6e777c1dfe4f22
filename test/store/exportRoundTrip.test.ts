import fc from 'fast-check';
import { groupByRoute } from '../../src/domain/routeRecord';
import { exportAllData } from '../../src/store/exportThunks';
import { deleteAllData } from '../../src/store/resetThunks';
import { selectTotals } from '../../src/store/selectors';
import { dataSetArbitrary } from '../domain/arbitraries';
import { restoreFile } from './restoreSteps';
import { EMPTY_DATA_SET, startTestStore, type TestStore } from './testStore';

const settingsArbitrary = fc.record({
  units: fc.constantFrom('metric', 'imperial'),
  routeSort: fc.constantFrom('lastWalked', 'name', 'created'),
  appearance: fc.constantFrom('system', 'light', 'dark'),
});

function readContent({ getState, database }: TestStore) {
  return {
    records: getState().records,
    storedRecords: groupByRoute(database.getDataSet()),
    settings: getState().settings,
    totals: selectTotals(getState()),
  };
}

test('export, delete all and restore give identical data and totals', async () => {
  await fc.assert(
    fc.asyncProperty(
      dataSetArbitrary,
      settingsArbitrary,
      async (dataSet, settings) => {
        const store = await startTestStore({ dataSet, settings });
        const expected = readContent(store);

        await store.dispatch(exportAllData());
        await store.dispatch(deleteAllData());
        expect(store.database.getDataSet()).toEqual(EMPTY_DATA_SET);
        const [{ text }] = Array.from(store.cachedExports.values());
        await restoreFile(store, text);

        expect(readContent(store)).toEqual(expected);
      },
    ),
  );
});
