import { exportAllData } from '../../src/store/exportThunks';
import { deleteAllData } from '../../src/store/resetThunks';
import { startApp } from '../../src/store/startupThunks';
import { createAppStore } from '../../src/store/store';
import {
  CURRENT_TIME,
  RIDGE_LOOP,
  startTestStore,
  type TestStore,
} from './testStore';

const FILE_NAME = 'ridgebook-2026-10-18.json';
const DAY_MS = 86_400_000;

let store: TestStore;

function listCachedFileNames() {
  return Array.from(store.cachedExports.keys());
}

function cacheExport(fileName: string, ageMs: number) {
  store.cachedExports.set(fileName, {
    fileName,
    text: '',
    modifiedAt: new Date(CURRENT_TIME.getTime() - ageMs),
  });
}

beforeEach(async () => {
  store = await startTestStore({
    dataSet: RIDGE_LOOP,
    settings: { appearance: 'dark' },
  });
});

test('the file holds every row and the settings', async () => {
  await store.dispatch(exportAllData());

  expect(JSON.parse(store.cachedExports.get(FILE_NAME)!.text)).toEqual({
    format: 'ridgebook-export',
    version: 1,
    exportedAt: CURRENT_TIME.toISOString(),
    settings: { units: 'metric', routeSort: 'lastWalked', appearance: 'dark' },
    ...RIDGE_LOOP,
  });
});

test('the file goes to the share sheet', async () => {
  const shareExport = jest.spyOn(store.services.files, 'shareExport');

  await store.dispatch(exportAllData());

  expect(shareExport.mock.calls).toEqual([[FILE_NAME]]);
});

test.each([
  ['is completed or cancelled', () => Promise.resolve()],
  ['never settles', () => new Promise<void>(() => undefined)],
])(
  'a share that %s keeps the file and shows nothing',
  async (_outcome, shareExport) => {
    jest
      .spyOn(store.services.files, 'shareExport')
      .mockImplementation(shareExport);

    await store.dispatch(exportAllData());

    expect(listCachedFileNames()).toEqual([FILE_NAME]);
    expect(store.getState().toast).toBeNull();
  },
);

test.each(['writeExport', 'shareExport'] as const)(
  'a failure of %s is reported and deletes the file',
  async method => {
    // Stands for the part of a file that a failed write leaves.
    cacheExport(FILE_NAME, 0);
    jest
      .spyOn(store.services.files, method)
      .mockRejectedValue(new Error('ENOSPC'));

    await store.dispatch(exportAllData());

    expect(store.getState().toast).toEqual({
      kind: 'warning',
      message: "Couldn't export — try again",
    });
    expect(listCachedFileNames()).toEqual([]);
  },
);

describe('a second export on one day', () => {
  beforeEach(() => store.dispatch(exportAllData()));

  test('gets a name of its own, also after a relaunch', async () => {
    const relaunchedStore = createAppStore(store.services);
    await relaunchedStore.dispatch(startApp());

    await relaunchedStore.dispatch(exportAllData());

    expect(listCachedFileNames()).toEqual([
      FILE_NAME,
      'ridgebook-2026-10-18-2.json',
    ]);
  });

  test('that fails leaves the first', async () => {
    store.services.files.shareExport.mockRejectedValue(new Error('EIO'));

    await store.dispatch(exportAllData());

    expect(listCachedFileNames()).toEqual([FILE_NAME]);
  });
});

describe('expiry', () => {
  test.each([
    ['a launch', () => store.dispatch(startApp())],
    ['Delete all data', () => store.dispatch(deleteAllData())],
  ])(
    '%s deletes only the exports that are 24 hours old',
    async (_trigger, runTrigger) => {
      cacheExport('expired.json', DAY_MS);
      cacheExport('recent.json', DAY_MS - 1);

      await runTrigger();

      expect(listCachedFileNames()).toEqual(['recent.json']);
    },
  );

  test('an export that cannot be deleted does not block the others', async () => {
    cacheExport('locked.json', DAY_MS);
    cacheExport('expired.json', DAY_MS);
    jest
      .spyOn(store.services.files, 'deleteExport')
      .mockRejectedValueOnce(new Error('EPERM'));

    await store.dispatch(startApp());

    expect(listCachedFileNames()).toEqual(['locked.json']);
  });

  test('a cache that cannot be listed does not affect a launch', async () => {
    jest
      .spyOn(store.services.files, 'listExports')
      .mockRejectedValue(new Error('EIO'));

    await store.dispatch(startApp());

    expect(store.getState()).toMatchObject({
      session: { databaseStatus: 'ready' },
      toast: null,
    });
  });
});
