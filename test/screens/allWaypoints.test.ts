import { fireEventAsync, screen } from '@testing-library/react-native';
import { buildWaypoints } from '../support/factories';
import { advanceTime } from '../support/renderApp';
import {
  getTexts,
  getWaypointDistances,
  getWaypointRows,
  sortByListPosition,
} from '../support/screenQueries';
import { enterText, performPan, pressElement } from '../support/userActions';
import { renderRouteDetail } from '../support/userFlows';

/** The height that FlashList's Jest setup gives each row. */
const ROW_HEIGHT = 100;

/** Waypoints every 2 km. */
async function renderLongRoute(waypointCount: number) {
  const waypoints = buildWaypoints({
    heightsM: Array(waypointCount).fill(100),
  });
  await renderRouteDetail({ waypoints });
  return waypoints;
}

async function openAllWaypoints(waypointCount: number) {
  const waypoints = await renderLongRoute(waypointCount);
  await pressElement(screen.getByText(`Show all ${waypointCount} waypoints`));
  return waypoints;
}

async function scrollToRow(index: number) {
  await fireEventAsync.scroll(getWaypointRows()[0], {
    nativeEvent: {
      contentOffset: { x: 0, y: index * ROW_HEIGHT },
      contentSize: { width: 400, height: 20_000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await advanceTime();
}

/** Reanimated exposes an animated view's current style as `jestAnimatedStyle`. */
function getSwipeOffset(element): number {
  return (
    element.props.jestAnimatedStyle?.value.transform[0].translateX ??
    getSwipeOffset(element.parent)
  );
}

test('30 waypoints need no Show all', async () => {
  await renderLongRoute(30);

  expect(getWaypointRows()).toHaveLength(30);
  expect(screen.queryByText(/^Show all/)).toBeNull();
});

test('Route detail stops at 30 rows and offers Show all', async () => {
  await renderLongRoute(31);

  expect(getWaypointRows()).toHaveLength(30);
  expect(screen.getByText('Show all 31 waypoints')).toBeOnTheScreen();
});

test('Show all renders only the rows near the viewport', async () => {
  await openAllWaypoints(200);

  await scrollToRow(100);

  const distances = getWaypointDistances();
  expect(distances).toContain('200.00 km');
  expect(distances).not.toContain('398.00 km');
});

test('searching for a distance lists the waypoints from the nearest one', async () => {
  await openAllWaypoints(200);

  await enterText('Name or distance (km)', '100.4');
  await advanceTime();

  expect(getTexts(sortByListPosition(getWaypointRows())[0])[0]).toBe(
    '100.00 km',
  );
});

test('swiping the last row deletes it', async () => {
  const waypoints = await openAllWaypoints(40);
  await scrollToRow(31);

  await performPan(`swipe-${waypoints[39].id}`, { translationX: -150 });

  expect(screen.getByText('39 waypoints')).toBeOnTheScreen();
  expect(getWaypointDistances()).not.toContain('78.00 km');
});

test('a cell that is recycled after a swipe is back in position', async () => {
  const waypoints = await openAllWaypoints(200);
  await scrollToRow(50);
  await performPan(`swipe-${waypoints[52].id}`, { translationX: -150 });

  await scrollToRow(100);

  expect(new Set(getWaypointRows().map(getSwipeOffset))).toEqual(new Set([0]));
});
