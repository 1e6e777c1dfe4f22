import { NewerSchemaError } from '../../src/database/Repository';
import { retryOpen, startApp, startOver } from '../../src/store/startupThunks';
import {
  createTestStore,
  EMPTY_DATA_SET,
  getRows,
  RIDGE_LOOP,
  type TestStore,
} from './testStore';

const LOADED_RECORDS = [
  {
    route: RIDGE_LOOP.routes[0],
    waypoints: RIDGE_LOOP.waypoints,
    walks: RIDGE_LOOP.walks,
  },
];

let store: TestStore;

function getStatus() {
  return store.getState().session.databaseStatus;
}

function createPendingPromise() {
  return new Promise<never>(() => undefined);
}

/** Makes the next open succeed with a repository that loads through `loadDataSet`. */
async function replaceLoad(loadDataSet: () => Promise<never>) {
  const repository = {
    ...(await store.database.openRepository()),
    loadDataSet,
    close: jest.fn(async () => undefined),
  };
  jest
    .spyOn(store.database, 'openRepository')
    .mockResolvedValueOnce(repository);
  return repository;
}

beforeEach(() => {
  jest.useFakeTimers();
  store = createTestStore({ dataSet: RIDGE_LOOP });
});

afterEach(() => {
  jest.useRealTimers();
});

test('a launch loads the stored rows', async () => {
  await store.dispatch(startApp());

  expect(store.getState()).toMatchObject({
    session: { databaseStatus: 'ready' },
    records: LOADED_RECORDS,
  });
});

test('an open that never settles fails after 10 s', async () => {
  jest
    .spyOn(store.database, 'openRepository')
    .mockImplementation(createPendingPromise);
  store.dispatch(startApp());

  await jest.advanceTimersByTimeAsync(9999);
  expect(getStatus()).toBe('opening');
  await jest.advanceTimersByTimeAsync(1);
  expect(getStatus()).toBe('failed');
});

test('a load that never settles fails after 60 s', async () => {
  await replaceLoad(createPendingPromise);
  store.dispatch(startApp());

  await jest.advanceTimersByTimeAsync(59_999);
  expect(getStatus()).toBe('opening');
  await jest.advanceTimersByTimeAsync(1);
  expect(getStatus()).toBe('failed');
});

test('a failed load closes the database and counts as a failed open', async () => {
  const repository = await replaceLoad(() =>
    Promise.reject(new Error('database disk image is malformed')),
  );

  await store.dispatch(startApp());

  expect(getStatus()).toBe('failed');
  expect(repository.close).toHaveBeenCalledTimes(1);
});

test('a database from a newer version has its own status, and counts no failure', async () => {
  jest
    .spyOn(store.database, 'openRepository')
    .mockRejectedValue(new NewerSchemaError(2, 1));

  await store.dispatch(startApp());

  expect(store.getState().session).toMatchObject({
    databaseStatus: 'newerSchema',
    openFailureCount: 0,
  });
});

describe('after a failed open', () => {
  beforeEach(async () => {
    store.database.failures.open = true;
    await store.dispatch(startApp());
  });

  test('the status is failed, and settings are loaded', () => {
    expect(store.getState().session).toMatchObject({
      databaseStatus: 'failed',
      openFailureCount: 1,
      areSettingsLoaded: true,
    });
  });

  test('a retry opens the same data', async () => {
    store.database.failures.open = false;

    await store.dispatch(retryOpen());

    expect(store.getState()).toMatchObject({
      session: { databaseStatus: 'ready', openFailureCount: 0 },
      records: LOADED_RECORDS,
    });
  });

  test('a failed retry is counted and reported', async () => {
    await store.dispatch(retryOpen());

    expect(store.getState()).toMatchObject({
      session: { openFailureCount: 2 },
      toast: { message: "Your routes still won't open" },
    });
  });

  test('a failed retry leaves the database', async () => {
    await store.dispatch(retryOpen());

    expect(store.database.getDataSet()).toEqual(RIDGE_LOOP);
  });

  test('Start over opens an empty database', async () => {
    store.database.failures.open = false;

    await store.dispatch(startOver());

    expect(getStatus()).toBe('ready');
    expect(getRows(store)).toEqual({ records: [], dataSet: EMPTY_DATA_SET });
  });

  test('Start over keeps the unreadable database', async () => {
    await store.dispatch(startOver());

    expect(store.database.getArchivedDataSets()).toEqual([RIDGE_LOOP]);
  });

  test.each(['archiveDatabase', 'openRepository'] as const)(
    'Start over reports a failure of %s',
    async method => {
      store.database.failures.open = false;
      jest.spyOn(store.database, method).mockRejectedValue(new Error('ENOSPC'));

      await store.dispatch(startOver());

      expect(store.getState()).toMatchObject({
        session: { databaseStatus: 'failed' },
        toast: {
          message: "Couldn't start over — free some storage and try again",
        },
      });
    },
  );
});
