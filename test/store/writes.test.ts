import { groupByRoute } from '../../src/domain/routeRecord';
import {
  insertDerivedRoute,
  insertRoute,
  removeRoute,
  saveRoute,
} from '../../src/store/routeThunks';
import { selectTotals } from '../../src/store/selectors';
import type { AppThunk } from '../../src/store/store';
import {
  insertWalk,
  removeWalk,
  retakeSnapshots,
  saveWalk,
} from '../../src/store/walkThunks';
import {
  insertWaypoint,
  removeWaypoint,
  saveWaypoint,
} from '../../src/store/waypointThunks';
import { buildRoute, buildWalk } from '../support/factories';
import {
  CURRENT_TIME,
  EMPTY_DATA_SET,
  getRows,
  RIDGE_LOOP,
  startTestStore,
} from './testStore';

const {
  routes: [route],
  waypoints,
  walks: [walk],
} = RIDGE_LOOP;
const WALK_FIELDS = {
  date: '2026-04-02',
  durationS: 6900,
  weather: 'fog',
  weatherNote: null,
  note: null,
} as const;
const WAYPOINT_FIELDS = { distanceM: 3000, heightM: 50, label: null };
const ROUTE_FIELDS = { name: 'Col path', notes: null };
const OUTDATED_WALK = buildWalk({ routeAscentM: 5800 });

const WRITES: [string, AppThunk<Promise<unknown>>][] = [
  ['insertRoute', insertRoute(ROUTE_FIELDS)],
  [
    'insertDerivedRoute',
    insertDerivedRoute({ route, waypoints, walks: [walk] }, 'reverse'),
  ],
  ['saveRoute', saveRoute(route.id, ROUTE_FIELDS)],
  ['removeRoute', removeRoute(route.id)],
  ['insertWaypoint', insertWaypoint(route.id, WAYPOINT_FIELDS)],
  ['saveWaypoint', saveWaypoint(waypoints[1], WAYPOINT_FIELDS)],
  ['removeWaypoint', removeWaypoint(waypoints[1])],
  ['insertWalk', insertWalk(route.id, WALK_FIELDS)],
  ['saveWalk', saveWalk(walk, WALK_FIELDS)],
  ['removeWalk', removeWalk(walk)],
  ['retakeSnapshots', retakeSnapshots(route.id, new Set([OUTDATED_WALK.id]))],
];

describe.each(WRITES)('%s', (_name, write) => {
  const dataSet = { ...RIDGE_LOOP, walks: [walk, OUTDATED_WALK] };

  test('changes the store and the database alike', async () => {
    const store = await startTestStore({ dataSet });
    const recordsBefore = store.getState().records;

    await store.dispatch(write);

    expect(store.getState().records).not.toEqual(recordsBefore);
    expect(store.getState().records).toEqual(
      groupByRoute(store.database.getDataSet()),
    );
  });

  test('changes nothing when it fails', async () => {
    const store = await startTestStore({ dataSet });
    const rowsBefore = getRows(store);
    store.database.failures.write = true;

    await store.dispatch(write);

    expect(getRows(store)).toEqual(rowsBefore);
  });

  test('logs a failure', async () => {
    const store = await startTestStore({ dataSet });
    store.database.failures.write = true;

    await store.dispatch(write);

    expect(store.services.logError.mock.calls).toEqual([
      [expect.any(String), expect.any(Error)],
    ]);
  });

  test('reports a failure to the caller and the user', async () => {
    const store = await startTestStore({ dataSet });
    store.database.failures.write = true;

    expect(await store.dispatch(write)).toBeFalsy();
    expect(store.getState().toast).toEqual({
      kind: 'writeFailure',
      message: "Couldn't save — try again",
    });
  });
});

test('the store changes only after the commit', async () => {
  const { dispatch, getState } = await startTestStore();

  const pendingWrite = dispatch(insertRoute(ROUTE_FIELDS));
  const recordCountBeforeCommit = getState().records.length;
  await pendingWrite;

  expect([recordCountBeforeCommit, getState().records.length]).toEqual([0, 1]);
});

test('a successful retry dismisses the failure toast', async () => {
  const { dispatch, getState, database } = await startTestStore();
  database.failures.write = true;
  await dispatch(insertRoute(ROUTE_FIELDS));
  database.failures.write = false;

  await dispatch(insertRoute(ROUTE_FIELDS));

  expect(getState().toast).toBeNull();
});

test('a write keeps the identity of every other route', async () => {
  const { dispatch, getState } = await startTestStore({
    dataSet: { ...RIDGE_LOOP, routes: [route, buildRoute({ id: 'route-2' })] },
  });
  const otherRecord = getState().records[1];

  await dispatch(insertWalk(route.id, WALK_FIELDS));

  expect(getState().records[1]).toBe(otherRecord);
});

describe('routes', () => {
  test('renaming without a change writes nothing', async () => {
    const { dispatch, database } = await startTestStore({
      dataSet: RIDGE_LOOP,
    });

    await dispatch(saveRoute(route.id, { name: route.name }));

    expect(database.getDataSet().routes).toEqual([route]);
  });

  test('renaming sets updatedAt and keeps createdAt', async () => {
    const { dispatch, database } = await startTestStore({
      dataSet: RIDGE_LOOP,
    });

    await dispatch(saveRoute(route.id, ROUTE_FIELDS));

    expect(database.getDataSet().routes).toEqual([
      { ...route, name: 'Col path', updatedAt: CURRENT_TIME.toISOString() },
    ]);
  });

  test('deleting one removes its waypoints and walks', async () => {
    const store = await startTestStore({ dataSet: RIDGE_LOOP });

    await store.dispatch(removeRoute(route.id));

    expect(getRows(store)).toEqual({ records: [], dataSet: EMPTY_DATA_SET });
  });

  test('a transform adds a route without walks, and leaves the original', async () => {
    const { dispatch, getState } = await startTestStore({
      dataSet: RIDGE_LOOP,
    });
    const [original] = getState().records;

    const id = await dispatch(insertDerivedRoute(original, 'duplicate'));

    expect(getState().records).toMatchObject([
      original,
      {
        route: { id, name: 'Ridge loop (copy)' },
        waypoints: [120, 400, 200, 500, 100].map(heightM => ({
          routeId: id,
          heightM,
        })),
        walks: [],
      },
    ]);
  });
});

describe('snapshots', () => {
  test("a new walk takes the route's current figures", async () => {
    const { dispatch, database } = await startTestStore({
      dataSet: { ...RIDGE_LOOP, walks: [] },
    });

    await dispatch(insertWalk(route.id, WALK_FIELDS));

    expect(database.getDataSet().walks).toMatchObject([
      { routeLengthM: 8000, routeAscentM: 580, routeDescentM: 600 },
    ]);
  });

  test('deleting a waypoint leaves the totals', async () => {
    const { dispatch, getState } = await startTestStore({
      dataSet: RIDGE_LOOP,
    });

    await dispatch(removeWaypoint(waypoints[4]));

    expect(selectTotals(getState())).toMatchObject({
      distanceM: 8000,
      descentM: 600,
    });
  });

  test('editing a walk does not retake them', async () => {
    const { dispatch, database } = await startTestStore({
      dataSet: { ...RIDGE_LOOP, walks: [OUTDATED_WALK] },
    });

    await dispatch(saveWalk(OUTDATED_WALK, WALK_FIELDS));

    expect(database.getDataSet().walks).toMatchObject([
      { durationS: 6900, routeAscentM: 5800 },
    ]);
  });

  test('a review updates only the chosen walks', async () => {
    const walks = [OUTDATED_WALK, buildWalk({ routeAscentM: 5800 })];
    const { dispatch, database } = await startTestStore({
      dataSet: { ...RIDGE_LOOP, walks },
    });

    await dispatch(retakeSnapshots(route.id, new Set([OUTDATED_WALK.id])));

    expect(database.getDataSet().walks).toEqual([
      walks[1],
      { ...OUTDATED_WALK, routeAscentM: 580 },
    ]);
  });
});

describe('a write that is dispatched while another is pending', () => {
  async function runTogether(...writes: AppThunk<Promise<unknown>>[]) {
    const store = await startTestStore({
      dataSet: { ...RIDGE_LOOP, walks: [OUTDATED_WALK] },
    });
    await Promise.all(writes.map(write => store.dispatch(write)));
    return store.getState();
  }

  test('does not save a deleted waypoint', async () => {
    const { records, toast } = await runTogether(
      removeWaypoint(waypoints[1]),
      saveWaypoint(waypoints[1], WAYPOINT_FIELDS),
    );

    expect(records[0].waypoints).toHaveLength(4);
    expect(toast?.message).toBe('This waypoint has been deleted');
  });

  test('does not save a deleted walk', async () => {
    const { records, toast } = await runTogether(
      removeWalk(OUTDATED_WALK),
      saveWalk(OUTDATED_WALK, WALK_FIELDS),
    );

    expect(records[0].walks).toEqual([]);
    expect(toast?.message).toBe('This walk has been deleted');
  });

  test('keeps both a review and an edit of the walk', async () => {
    const { records } = await runTogether(
      retakeSnapshots(route.id, new Set([OUTDATED_WALK.id])),
      saveWalk(OUTDATED_WALK, WALK_FIELDS),
    );

    expect(records[0].walks).toMatchObject([
      { routeAscentM: 580, weather: 'fog' },
    ]);
  });

  test('takes its snapshots from the changed route', async () => {
    const { records } = await runTogether(
      removeWaypoint(waypoints[4]),
      insertWalk(route.id, WALK_FIELDS),
    );

    expect(records[0].walks[0].routeLengthM).toBe(6000);
  });

  test('does not duplicate a distance', async () => {
    const { toast } = await runTogether(
      insertWaypoint(route.id, WAYPOINT_FIELDS),
      insertWaypoint(route.id, { ...WAYPOINT_FIELDS, distanceM: 3000.4 }),
    );

    expect(toast?.message).toBe('A waypoint already exists at this distance');
  });
});

describe('totals', () => {
  test('have the new name of a renamed route', async () => {
    const { dispatch, getState } = await startTestStore({
      dataSet: RIDGE_LOOP,
    });
    selectTotals(getState());

    await dispatch(saveRoute(route.id, ROUTE_FIELDS));

    expect(selectTotals(getState())?.distanceByRoute[0].route.name).toBe(
      'Col path',
    );
  });

  test('are not recomputed when a waypoint is saved', async () => {
    const { dispatch, getState } = await startTestStore({
      dataSet: RIDGE_LOOP,
    });
    const totals = selectTotals(getState());

    await dispatch(insertWaypoint(route.id, WAYPOINT_FIELDS));

    expect(selectTotals(getState())).toBe(totals);
  });
});
