import { State } from 'react-native-gesture-handler';
import { buildWaypoints } from '../support/factories';
import { advanceTime } from '../support/renderApp';
import {
  findRenderedElements,
  getAlerts,
  getFieldValue,
  getLabel,
  getWaypointDistances,
  getWaypointRows,
  queryButton,
  queryHeading,
} from '../support/screenQueries';
import { performPan, pressButton, pressElement } from '../support/userActions';
import { addWaypoints, renderRouteDetail } from '../support/userFlows';

const WAYPOINTS = buildWaypoints({ heightsM: [120, 400, 200] });
const ALL_DISTANCES = ['0.00 km', '2.00 km', '4.00 km'];

function renderRows() {
  return renderRouteDetail({ waypoints: WAYPOINTS });
}

function swipeMiddleRow(translationX = -150, endState = State.END) {
  return performPan(`swipe-${WAYPOINTS[1].id}`, { translationX }, endState);
}

function dragRow(index: number, translationY: number) {
  return performPan(`drag-${WAYPOINTS[index].id}`, { translationY });
}

test('each row has the rise or fall from the one before', async () => {
  await renderRows();

  expect(getWaypointRows().map(getLabel)).toEqual([
    '0 kilometres, height 120 metres',
    '2 kilometres, height 400 metres, up 280 metres, leg of 2 kilometres, 14%, high point',
    '4 kilometres, height 200 metres, down 200 metres, leg of 2 kilometres, 10%',
  ]);
});

test('adding a waypoint does not render the rows beyond the next one again', async () => {
  await renderRows();

  const renderedElements = await findRenderedElements(() =>
    addWaypoints(['1', '200']),
  );

  expect(
    getWaypointRows()
      .filter(row => renderedElements.includes(row))
      .map(getLabel),
  ).toEqual([
    expect.stringMatching(/^1 kilometre,/),
    expect.stringMatching(/^2 kilometres,/),
  ]);
});

describe('swiping', () => {
  test('deletes the waypoint', async () => {
    const { database } = await renderRows();

    await swipeMiddleRow();

    expect(getWaypointDistances()).toEqual(['0.00 km', '4.00 km']);
    expect(database.getDataSet().waypoints).toHaveLength(2);
  });

  test.each([
    ['short', -40, State.END],
    ['cancelled', -150, State.CANCELLED],
  ])('a %s swipe deletes nothing', async (_kind, translationX, endState) => {
    await renderRows();

    await swipeMiddleRow(translationX, endState);

    expect(getWaypointDistances()).toEqual(ALL_DISTANCES);
  });

  test('Undo reinserts the identical waypoint', async () => {
    const { database } = await renderRows();
    await swipeMiddleRow();

    await pressButton('Undo');

    expect(getWaypointDistances()).toEqual(ALL_DISTANCES);
    expect(database.getDataSet().waypoints).toContainEqual(WAYPOINTS[1]);
  });

  test('Undo says why it cannot when the distance has been taken', async () => {
    await renderRows();
    await swipeMiddleRow();
    await addWaypoints(['2', '450']);

    await pressButton('Undo');

    expect(getAlerts()).toEqual([
      "Can't undo: a waypoint already exists at this distance",
    ]);
  });

  test('Undo is withdrawn after ten seconds', async () => {
    await renderRows();
    await swipeMiddleRow();
    await advanceTime(9000);
    expect(queryButton('Undo')).toBeOnTheScreen();

    await advanceTime(1000);

    expect(queryButton('Undo')).toBeNull();
  });

  test('a failed delete keeps the row and shows the toast', async () => {
    const { database } = await renderRows();
    database.failures.write = true;

    await swipeMiddleRow();

    expect(getWaypointDistances()).toEqual(ALL_DISTANCES);
    expect(getAlerts()).toEqual(["Couldn't save — try again"]);
  });

  test('a row that failed to delete can be opened once it has slid back', async () => {
    const { database } = await renderRows();
    database.failures.write = true;
    await swipeMiddleRow();
    await advanceTime(2000);

    await pressElement(getWaypointRows()[1]);

    expect(queryHeading('Edit waypoint')).toBeOnTheScreen();
  });
});

describe('dragging', () => {
  test('a drop at another index warns and writes nothing', async () => {
    const { database } = await renderRows();

    await dragRow(1, 70);

    expect(getAlerts()).toEqual([
      'Waypoints stay in distance order. Change its distance to move it.',
    ]);
    expect(database.getDataSet().waypoints).toEqual(WAYPOINTS);
  });

  test('Edit distance opens the dragged waypoint', async () => {
    await renderRows();
    await dragRow(1, -70);

    await pressButton('Edit distance');

    expect(getFieldValue('Distance from start')).toBe('2');
    expect(getAlerts()).toEqual([]);
  });

  test.each([
    ['at its own index', 1, 10],
    ['above the first row', 0, -70],
    ['below the last row', 2, 70],
  ])('a drop %s warns of nothing', async (_position, index, translationY) => {
    await renderRows();

    await dragRow(index, translationY);

    expect(getAlerts()).toEqual([]);
  });
});
