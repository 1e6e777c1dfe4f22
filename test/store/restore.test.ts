import { groupByRoute } from '../../src/domain/routeRecord';
import { applyRestore, pickRestoreFile } from '../../src/store/restoreThunks';
import { insertRoute } from '../../src/store/routeThunks';
import { undoChange } from '../../src/store/undoThunks';
import { removeWalk } from '../../src/store/walkThunks';
import {
  changeExport,
  changeExportRow,
  VERSION_1_EXPORT,
} from '../domain/exportFixture';
import { buildRoute, buildWalk, buildWaypoint } from '../support/factories';
import { listItems, pickFile, restoreFile } from './restoreSteps';
import { EMPTY_DATA_SET, getRows, startTestStore } from './testStore';

const { routes, waypoints, walks } = JSON.parse(VERSION_1_EXPORT);
const FILE_DATA_SET = { routes, waypoints, walks };
const FILE_ROWS = {
  records: groupByRoute(FILE_DATA_SET),
  dataSet: FILE_DATA_SET,
};
const FILE_SETTINGS = {
  units: 'imperial',
  routeSort: 'name',
  appearance: 'dark',
};
const DEFAULT_SETTINGS = {
  units: 'metric',
  routeSort: 'lastWalked',
  appearance: 'system',
};

function reverseKeys(_key: string, value: unknown) {
  return value === null || typeof value !== 'object' || Array.isArray(value)
    ? value
    : Object.fromEntries(Object.entries(value).reverse());
}

test.each([
  ['as it was written', VERSION_1_EXPORT],
  ['with a byte-order mark', `\ufeff${VERSION_1_EXPORT}`],
  ['with CRLF', VERSION_1_EXPORT.replace(/\n/g, '\r\n')],
  [
    'with reordered keys',
    JSON.stringify(JSON.parse(VERSION_1_EXPORT, reverseKeys)),
  ],
  ['with an unknown section', changeExport({ photos: [] })],
  ['with an unknown field', changeExportRow('routes', 0, { colour: 'red' })],
  [
    'without optional notes',
    changeExportRow('routes', 1, { notes: undefined }),
  ],
  [
    'without an optional label',
    changeExportRow('waypoints', 0, { label: undefined }),
  ],
  [
    "without a walk's optional text",
    changeExportRow('walks', 1, { note: undefined, weatherNote: undefined }),
  ],
])('a version 1 export restores every row %s', async (_variant, text) => {
  const store = await startTestStore();

  await restoreFile(store, text);

  expect(getRows(store)).toEqual(FILE_ROWS);
});

describe('picking a file', () => {
  test('lists a new route as one item, and the new walk of a stored route as another', async () => {
    const store = await startTestStore({
      dataSet: { routes: [routes[0]], waypoints },
    });

    await pickFile(store, VERSION_1_EXPORT);

    expect(listItems(store).map(item => item.key)).toEqual([
      'addWalk:walk-1',
      'addRoute:route-2',
    ]);
  });

  test('writes nothing', async () => {
    const store = await startTestStore();

    await pickFile(store, VERSION_1_EXPORT);

    expect(getRows(store)).toEqual({ records: [], dataSet: EMPTY_DATA_SET });
  });

  test('can be cancelled', async () => {
    const { dispatch, getState } = await startTestStore();

    expect(await dispatch(pickRestoreFile())).toBe(false);
    expect(getState().restore).toBeNull();
  });
});

test('restoring twice adds nothing', async () => {
  const store = await startTestStore();
  await restoreFile(store, VERSION_1_EXPORT);

  expect(await restoreFile(store, VERSION_1_EXPORT)).toBe(true);
  expect(getRows(store)).toEqual(FILE_ROWS);
});

test('a failed write changes neither rows nor settings', async () => {
  const store = await startTestStore();
  store.database.failures.write = true;

  expect(await restoreFile(store, VERSION_1_EXPORT)).toBe(false);
  expect(getRows(store)).toEqual({ records: [], dataSet: EMPTY_DATA_SET });
  expect(store.getState().settings).toEqual(DEFAULT_SETTINGS);
});

test('a write that commits just before the restore stays in the store', async () => {
  const store = await startTestStore();
  const { value: content } = await pickFile(store, VERSION_1_EXPORT);

  await Promise.all([
    store.dispatch(insertRoute({ name: 'Col path', notes: null })),
    store.dispatch(applyRestore(content!, new Set(['addRoute:route-1']))),
  ]);

  expect(store.getState().records.map(({ route }) => route.name)).toEqual([
    'Col path',
    'Ridge loop',
  ]);
});

test('Undo after a restore does not duplicate a restored walk', async () => {
  const store = await startTestStore({ dataSet: FILE_DATA_SET });
  await store.dispatch(removeWalk(walks[0]));
  await restoreFile(store, VERSION_1_EXPORT);

  await store.dispatch(undoChange());

  expect(store.getState().records).toEqual(FILE_ROWS.records);
});

describe('taking the version in the file', () => {
  test('a route gets its waypoints back and keeps a later walk', async () => {
    const laterWalk = buildWalk({ date: '2026-10-01' });
    const store = await startTestStore({
      dataSet: {
        routes,
        waypoints: [waypoints[0], { ...waypoints[1], heightM: 50 }],
        walks: [...walks, laterWalk],
      },
    });

    await restoreFile(store, VERSION_1_EXPORT, () => true);

    expect(store.getState().records[0]).toEqual({
      route: routes[0],
      waypoints,
      walks: [laterWalk, walks[0]],
    });
  });

  test('a walk gets its fields back', async () => {
    const store = await startTestStore({
      dataSet: {
        routes,
        waypoints,
        walks: [{ ...walks[0], durationS: 60 }, walks[1]],
      },
    });

    await restoreFile(store, VERSION_1_EXPORT, () => true);

    expect(store.getState().records).toEqual(FILE_ROWS.records);
  });

  test('a walk stays if its route in the file is not restored', async () => {
    const movedWalk = { ...walks[1], routeId: 'route-1' };
    const store = await startTestStore({
      dataSet: { routes: [routes[0]], waypoints, walks: [walks[0], movedWalk] },
    });

    await restoreFile(
      store,
      VERSION_1_EXPORT,
      item => item.type === 'replaceWalk',
    );

    expect(store.getState().records[0].walks).toContainEqual(movedWalk);
  });
});

describe('rows that are already on the phone', () => {
  test('a route keeps its name and waypoints, and gains the missing walks', async () => {
    const route = buildRoute({ name: 'Renamed' });
    const waypoint = buildWaypoint();
    const store = await startTestStore({
      dataSet: { routes: [route], waypoints: [waypoint] },
    });

    await restoreFile(store, VERSION_1_EXPORT);

    expect(store.getState().records[0]).toEqual({
      route,
      waypoints: [waypoint],
      walks: [walks[0]],
    });
  });

  test('a walk keeps its edits', async () => {
    const editedWalk = buildWalk({ id: 'walk-1', durationS: 60 });
    const store = await startTestStore({
      dataSet: { routes, walks: [editedWalk] },
    });

    await restoreFile(store, VERSION_1_EXPORT);

    expect(store.database.getDataSet().walks).toEqual([editedWalk, walks[1]]);
  });

  test("a new route's waypoint whose id is taken gets a new id", async () => {
    const store = await startTestStore({
      dataSet: {
        routes: [buildRoute({ id: 'other' })],
        waypoints: [buildWaypoint({ id: 'waypoint-1', routeId: 'other' })],
      },
    });

    await restoreFile(store, VERSION_1_EXPORT);

    expect(store.database.getDataSet().waypoints.map(({ id }) => id)).toEqual([
      'waypoint-1',
      'created-000001',
      'waypoint-2',
      'waypoint-3',
    ]);
  });

  test.each([
    ['nothing', VERSION_1_EXPORT, []],
    [
      'only updatedAt',
      changeExportRow('routes', 0, { updatedAt: '2026-05-01T00:00:00.000Z' }),
      [],
    ],
    [
      'a name',
      changeExportRow('routes', 1, { name: 'Renamed' }),
      ['Ötscher 🥾'],
    ],
    ['notes', changeExportRow('routes', 0, { notes: null }), ['Ridge loop']],
    [
      'a distance',
      changeExportRow('waypoints', 1, { distanceM: 1600 }),
      ['Ridge loop'],
    ],
    [
      'a height',
      changeExportRow('waypoints', 1, { heightM: 501 }),
      ['Ridge loop'],
    ],
    [
      'a label',
      changeExportRow('waypoints', 1, { label: null }),
      ['Ridge loop'],
    ],
    [
      'the waypoint count',
      changeExport({ waypoints: waypoints.slice(0, 2) }),
      ['Ridge loop'],
    ],
  ])(
    'the differing routes are named when the file changes %s',
    async (_change, text, expected) => {
      const store = await startTestStore({ dataSet: FILE_DATA_SET });

      await pickFile(store, text);

      expect(
        listItems(store).map(item => item.storedRecord.route.name),
      ).toEqual(expected);
    },
  );
});

describe('settings', () => {
  test('are applied and stored when the phone had no routes', async () => {
    const store = await startTestStore();

    await restoreFile(store, VERSION_1_EXPORT);

    expect(store.getState().settings).toEqual(FILE_SETTINGS);
    expect(Object.fromEntries(store.storedSettings)).toEqual(FILE_SETTINGS);
  });

  test('are left when the phone had a route', async () => {
    const store = await startTestStore({
      dataSet: { routes: [buildRoute({ id: 'other' })] },
    });

    await restoreFile(store, VERSION_1_EXPORT);

    expect(store.getState().settings).toEqual(DEFAULT_SETTINGS);
  });

  test('that cannot be stored do not make the restore look failed', async () => {
    const store = await startTestStore();
    jest
      .spyOn(store.services.settingsStorage, 'setItem')
      .mockRejectedValue(new Error('ENOSPC'));

    expect(await restoreFile(store, VERSION_1_EXPORT)).toBe(true);
    expect(store.getState().toast?.message).toBe(
      "Your routes and walks have been restored, but your settings couldn't be",
    );
  });
});
