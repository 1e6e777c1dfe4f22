import { deleteAllData } from '../../src/store/resetThunks';
import { distanceInputChanged } from '../../src/store/sessionSlice';
import { startApp } from '../../src/store/startupThunks';
import {
  createTestStore,
  EMPTY_DATA_SET,
  getRows,
  RIDGE_LOOP,
  startTestStore,
} from './testStore';

const OPTIONS = {
  dataSet: RIDGE_LOOP,
  settings: { units: 'imperial', routeSort: 'name', appearance: 'dark' },
};

test('the state is that of a fresh install, with a confirmation', async () => {
  const freshInstall = await startTestStore();
  const { dispatch, getState } = await startTestStore(OPTIONS);
  dispatch(distanceInputChanged({ isInMetres: true, isFromPrevious: true }));

  await dispatch(deleteAllData());

  expect(getState()).toEqual({
    ...freshInstall.getState(),
    toast: { kind: 'success', message: 'All data deleted' },
  });
});

test('no row or setting stays stored', async () => {
  const { dispatch, database, storedSettings } = await startTestStore(OPTIONS);

  await dispatch(deleteAllData());

  expect(database.getDataSet()).toEqual(EMPTY_DATA_SET);
  expect(storedSettings.size).toBe(0);
});

test('a database that Start over archived is deleted', async () => {
  const { dispatch, database } = await startTestStore(OPTIONS);
  await database.archiveDatabase();

  await dispatch(deleteAllData());

  expect(database.getArchivedDataSets()).toEqual([]);
});

test('the database is vacuumed after its rows are removed', async () => {
  const { dispatch, database } = createTestStore(OPTIONS);
  const vacuumedDataSets: unknown[] = [];
  const repository = await database.openRepository();
  jest.spyOn(repository, 'vacuum').mockImplementation(async () => {
    vacuumedDataSets.push(database.getDataSet());
  });
  jest.spyOn(database, 'openRepository').mockResolvedValue(repository);
  await dispatch(startApp());

  await dispatch(deleteAllData());

  expect(vacuumedDataSets).toEqual([EMPTY_DATA_SET]);
});

test('a failed write keeps the rows and settings', async () => {
  const store = await startTestStore(OPTIONS);
  const rowsBefore = getRows(store);
  store.database.failures.write = true;

  expect(await store.dispatch(deleteAllData())).toBe(false);
  expect(getRows(store)).toEqual(rowsBefore);
  expect(Object.fromEntries(store.storedSettings)).toEqual(OPTIONS.settings);
});

test('a file that cannot be cleared is reported', async () => {
  const { dispatch, getState, database } = await startTestStore(OPTIONS);
  jest
    .spyOn(database, 'deleteArchivedDatabases')
    .mockRejectedValue(new Error('EPERM'));

  expect(await dispatch(deleteAllData())).toBe(false);
  expect(getState().toast?.message).toBe(
    "Your routes and walks are deleted, but some files couldn't be cleared — try again",
  );
});
