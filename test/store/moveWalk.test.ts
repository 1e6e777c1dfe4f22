import fc from 'fast-check';
import { selectRouteRecord, selectTotals } from '../../src/store/selectors';
import { saveWalk } from '../../src/store/walkThunks';
import { dataSetArbitrary } from '../domain/arbitraries';
import { startTestStore } from './testStore';

test('moving a walk keeps the total hours', async () => {
  await fc.assert(
    fc.asyncProperty(
      dataSetArbitrary.filter(({ walks }) => walks.length > 0),
      fc.nat(),
      async (dataSet, number) => {
        const { dispatch, getState } = await startTestStore({ dataSet });
        const { durationS } = selectTotals(getState())!;
        const walk = dataSet.walks[number % dataSet.walks.length];
        const targetRouteId = dataSet.routes[number % dataSet.routes.length].id;

        await dispatch(saveWalk(walk, walk, targetRouteId));

        expect(
          selectRouteRecord(getState(), targetRouteId)!.walks.map(
            ({ id }) => id,
          ),
        ).toContain(walk.id);
        expect(selectTotals(getState())!.durationS).toBe(durationS);
      },
    ),
  );
});
