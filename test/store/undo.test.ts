import { groupByRoute } from '../../src/domain/routeRecord';
import { deleteAllData } from '../../src/store/resetThunks';
import { removeRoute } from '../../src/store/routeThunks';
import { undoChange } from '../../src/store/undoThunks';
import {
  removeWalk,
  retakeSnapshots,
  saveWalk,
} from '../../src/store/walkThunks';
import { insertWaypoint, removeWaypoint } from '../../src/store/waypointThunks';
import { buildWalk, buildWaypoint } from '../support/factories';
import { RIDGE_LOOP, startTestStore, type TestStore } from './testStore';

const ROUTE_ID = RIDGE_LOOP.routes[0].id;
const WAYPOINT = RIDGE_LOOP.waypoints[1];
const OUTDATED_WALK = buildWalk({ routeAscentM: 5800 });
const DATA_SET = { ...RIDGE_LOOP, walks: [OUTDATED_WALK] };
const REVIEW = retakeSnapshots(ROUTE_ID, new Set([OUTDATED_WALK.id]));

function addWaypointAt(distanceM: number) {
  return insertWaypoint(ROUTE_ID, { distanceM, heightM: 1, label: null });
}

async function runWrites(writes, dataSet = DATA_SET) {
  const store = await startTestStore({ dataSet });
  for (const write of writes) {
    await store.dispatch(write);
  }
  return store;
}

function getDistancesM({ getState }: TestStore) {
  return getState().records[0].waypoints.map(({ distanceM }) => distanceM);
}

describe.each([
  ['deleting a waypoint', [removeWaypoint(WAYPOINT)]],
  ['deleting a walk', [removeWalk(OUTDATED_WALK)]],
  ['deleting a route', [removeRoute(ROUTE_ID)]],
  [
    'deleting two waypoints',
    RIDGE_LOOP.waypoints.slice(0, 2).map(removeWaypoint),
  ],
  [
    'deleting a walk and then its route',
    [removeWalk(OUTDATED_WALK), removeRoute(ROUTE_ID)],
  ],
  ['a review', [REVIEW]],
])('after %s', (_description, writes) => {
  test('Undo restores the identical rows', async () => {
    const store = await runWrites([...writes, undoChange()]);

    expect(store.getState().records).toEqual(groupByRoute(DATA_SET));
    expect(groupByRoute(store.database.getDataSet())).toEqual(
      groupByRoute(DATA_SET),
    );
  });

  test('Undo is offered only once', async () => {
    const store = await runWrites([...writes, undoChange()]);

    expect(store.getState().undo).toBeNull();
  });

  test('a failed Undo can be repeated', async () => {
    const store = await runWrites(writes);
    store.database.failures.write = true;
    await store.dispatch(undoChange());
    store.database.failures.write = false;

    await store.dispatch(undoChange());

    expect(store.getState().records).toEqual(groupByRoute(DATA_SET));
  });
});

test('a failed deletion keeps the Undo of an earlier one', async () => {
  const store = await runWrites([removeWaypoint(WAYPOINT)]);
  store.database.failures.write = true;
  await store.dispatch(removeWalk(OUTDATED_WALK));
  store.database.failures.write = false;

  await store.dispatch(undoChange());

  expect(getDistancesM(store)).toEqual([0, 2000, 4000, 6000, 8000]);
});

test.each([2000, 2000.4])(
  'Undo of 2,000 m is rejected beside a new waypoint at %d m',
  async distanceM => {
    const store = await runWrites([
      removeWaypoint(WAYPOINT),
      addWaypointAt(distanceM),
      undoChange(),
    ]);

    expect(store.getState().toast?.message).toBe(
      "Can't undo: a waypoint already exists at this distance",
    );
    expect(getDistancesM(store)).toEqual([0, distanceM, 4000, 6000, 8000]);
  },
);

test('Undo reinserts a near-duplicate that was stored before', async () => {
  const waypoints = [WAYPOINT, buildWaypoint({ distanceM: 2000.4 })];

  const store = await runWrites([removeWaypoint(WAYPOINT), undoChange()], {
    ...DATA_SET,
    waypoints,
  });

  expect(getDistancesM(store)).toEqual([2000, 2000.4]);
});

test('a waypoint that cannot be reinserted does not block the other deletions', async () => {
  const store = await runWrites([
    removeWaypoint(WAYPOINT),
    addWaypointAt(2000),
    removeWalk(OUTDATED_WALK),
    undoChange(),
  ]);

  expect(store.getState()).toMatchObject({
    records: [{ walks: [OUTDATED_WALK] }],
    toast: {
      message:
        'Undone, except for 1 waypoint: a waypoint already exists at this distance',
    },
  });
});

test('Undo is rejected when the route has 10,000 waypoints again', async () => {
  const waypoints = Array.from({ length: 10_000 }, (_, distanceM) =>
    buildWaypoint({ distanceM }),
  );

  const store = await runWrites(
    [removeWaypoint(waypoints[0]), addWaypointAt(20_000), undoChange()],
    { ...DATA_SET, waypoints },
  );

  expect(store.getState().toast?.message).toBe(
    "Can't undo: the route has no room for another waypoint",
  );
});

test('undoing a review keeps a later edit of the walk', async () => {
  const { date, durationS, weather, weatherNote } = OUTDATED_WALK;
  const edit = saveWalk(OUTDATED_WALK, {
    date,
    durationS,
    weather,
    weatherNote,
    note: 'Windy',
  });

  const store = await runWrites([REVIEW, edit, undoChange()]);

  expect(store.database.getDataSet().walks).toEqual([
    { ...OUTDATED_WALK, note: 'Windy' },
  ]);
});

test('Delete all data withdraws Undo', async () => {
  const store = await runWrites([removeRoute(ROUTE_ID), deleteAllData()]);

  expect(store.getState().undo).toBeNull();
});
