import { groupByRoute } from '../../src/domain/routeRecord';
import { removeRoute } from '../../src/store/routeThunks';
import type { UndoAction } from '../../src/store/toastSlice';
import { undoChange } from '../../src/store/undoThunks';
import {
  removeWalk,
  retakeSnapshots,
  saveWalks,
} from '../../src/store/walkThunks';
import { insertWaypoint, removeWaypoint } from '../../src/store/waypointThunks';
import { buildWalk, buildWaypoint } from '../support/factories';
import {
  getRows,
  RIDGE_LOOP,
  startTestStore,
  type TestStore,
} from './testStore';

const ROUTE_ID = RIDGE_LOOP.routes[0].id;
const WAYPOINT = RIDGE_LOOP.waypoints[1];
const OUTDATED_WALK = buildWalk({ routeAscentM: 5800 });
const DATA_SET = { ...RIDGE_LOOP, walks: [OUTDATED_WALK] };

function getOfferedUndo({ getState }: TestStore) {
  return getState().toast?.action as UndoAction;
}

describe.each([
  ['Waypoint deleted', removeWaypoint(WAYPOINT)],
  ['Walk deleted', removeWalk(OUTDATED_WALK)],
  ['Walk updated', retakeSnapshots(ROUTE_ID, [OUTDATED_WALK])],
])('after "%s"', (message, write) => {
  let store: TestStore;

  beforeEach(async () => {
    store = await startTestStore({ dataSet: DATA_SET });
    await store.dispatch(write);
  });

  test('a toast offers Undo', () => {
    expect(store.getState().toast).toMatchObject({
      tone: 'success',
      message,
      action: { routeId: ROUTE_ID },
    });
  });

  test('Undo reinserts the identical rows', async () => {
    await store.dispatch(undoChange(getOfferedUndo(store)));

    expect(store.getState().records).toEqual(groupByRoute(DATA_SET));
    expect(groupByRoute(store.database.getDataSet())).toEqual(
      groupByRoute(DATA_SET),
    );
  });

  test('Undo dismisses the toast', async () => {
    await store.dispatch(undoChange(getOfferedUndo(store)));

    expect(store.getState().toast).toBeNull();
  });

  test('a failed Undo is offered again', async () => {
    const action = getOfferedUndo(store);
    store.database.failures.write = true;

    await store.dispatch(undoChange(action));

    expect(store.getState().toast).toEqual({
      tone: 'warning',
      message: "Couldn't save — try again",
      action,
    });
  });

  test('Undo is rejected once the route is deleted', async () => {
    const action = getOfferedUndo(store);
    await store.dispatch(removeRoute(ROUTE_ID));

    await store.dispatch(undoChange(action));

    expect(store.getState().toast?.message).toBe(
      "Can't undo: the route has been deleted",
    );
  });
});

async function expectRejection(
  store: TestStore,
  action: UndoAction,
  message: string,
) {
  const rowsBefore = getRows(store);

  await store.dispatch(undoChange(action));

  expect(store.getState().toast).toEqual({ tone: 'warning', message });
  expect(getRows(store)).toEqual(rowsBefore);
}

test("Undo is rejected when the waypoint's distance is taken", async () => {
  const store = await startTestStore({ dataSet: DATA_SET });
  await store.dispatch(removeWaypoint(WAYPOINT));
  await store.dispatch(
    insertWaypoint(ROUTE_ID, { distanceM: 2000, heightM: 1, label: null }),
  );

  await expectRejection(
    store,
    getOfferedUndo(store),
    "Can't undo: a waypoint already exists at this distance",
  );
});

test('Undo is rejected when the route has 10,000 waypoints again', async () => {
  const waypoints = Array.from({ length: 10_000 }, (_, distanceM) =>
    buildWaypoint({ distanceM }),
  );
  const store = await startTestStore({ dataSet: { ...DATA_SET, waypoints } });
  await store.dispatch(removeWaypoint(waypoints[0]));
  await store.dispatch(
    insertWaypoint(ROUTE_ID, { distanceM: 20_000, heightM: 1, label: null }),
  );

  await expectRejection(
    store,
    getOfferedUndo(store),
    "Can't undo: the route has no room for another waypoint",
  );
});

test('Undo is rejected when the walk is already reinserted', async () => {
  const store = await startTestStore({ dataSet: DATA_SET });
  await store.dispatch(removeWalk(OUTDATED_WALK));
  const action = getOfferedUndo(store);
  await store.dispatch(undoChange(action));

  await expectRejection(
    store,
    action,
    "Can't undo: the walk has already been restored",
  );
});

test('undoing a review keeps a later edit of the walk', async () => {
  const store = await startTestStore({ dataSet: DATA_SET });
  await store.dispatch(retakeSnapshots(ROUTE_ID, [OUTDATED_WALK]));
  const [updatedWalk] = store.getState().records[0].walks;
  await store.dispatch(
    saveWalks(ROUTE_ID, [{ ...updatedWalk, note: 'Windy' }]),
  );

  await store.dispatch(undoChange(getOfferedUndo(store)));

  expect(store.database.getDataSet().walks).toEqual([
    { ...OUTDATED_WALK, note: 'Windy' },
  ]);
});
