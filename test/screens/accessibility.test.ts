import { fireEventAsync, screen } from '@testing-library/react-native';
import { buildWaypoints } from '../support/factories';
import { renderApp } from '../support/renderApp';
import {
  getAnnouncements,
  getLabel,
  getLabels,
  getWaypointRows,
  queryButton,
  queryHeading,
} from '../support/screenQueries';
import {
  enterText,
  openTab,
  performAccessibilityAction,
  pressButton,
  pressElement,
} from '../support/userActions';
import {
  addRoute,
  addWaypoints,
  fillWalk,
  renderRouteDetail,
} from '../support/userFlows';

function stepChart(actionName: 'increment' | 'decrement') {
  return performAccessibilityAction(screen.getByRole('adjustable'), actionName);
}

test('the core job can be done by labels and actions alone', async () => {
  await renderApp();
  await addRoute('Ridge loop');
  await addWaypoints(['0', '120'], ['1', '999'], ['2', '400'], ['4', '200']);
  await performAccessibilityAction(
    screen.getByLabelText(/^1 kilometre, height 999/),
    'delete',
  );
  await pressButton('Log walk');
  await pressButton('Previous day');
  await fillWalk();
  await pressButton('Save');
  await pressButton('Back');

  expect(getLabels(/^Ridge loop/)).toEqual([
    'Ridge loop, Walked 1 time · last 14 Apr, 4 kilometres, ascent 280 metres, descent 200 metres, highest 400 metres at 2 kilometres',
  ]);
  await openTab('Totals');
  expect(getLabels(/^Total /)).toEqual([
    'Total hours 2.2, 2 hours 10 minutes over 1 walk',
    'Total distance 4 kilometres',
    'Total ascent 280 metres',
    'Total descent 200 metres',
  ]);
});

describe('the chart', () => {
  test('speaks a summary', async () => {
    await renderRouteDetail();

    expect(screen.getByRole('adjustable')).toHaveAccessibleName(
      'Profile: 8 kilometres, ascent 580 metres, descent 600 metres, highest 500 metres at 6 kilometres',
    );
  });

  test('steps through the waypoints', async () => {
    await renderRouteDetail();

    for (const actionName of [
      'increment',
      'increment',
      'increment',
      'decrement',
    ] as const) {
      await stepChart(actionName);
    }

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: 'Waypoint 2, 400 metres at 2 kilometres, so far ascent 280 metres, descent 0 metres',
    });
  });

  test('stops at the last waypoint', async () => {
    await renderRouteDetail({
      waypoints: buildWaypoints({ heightsM: [120, 400] }),
    });
    await stepChart('increment');
    await stepChart('increment');

    await stepChart('increment');

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: /^Waypoint 2,/,
    });
  });
});

test("a row's Move action offers Edit distance", async () => {
  await renderRouteDetail();

  await performAccessibilityAction(getWaypointRows()[1], 'move');

  expect(queryButton('Edit distance')).toBeOnTheScreen();
});

test('the escape gesture closes a sheet', async () => {
  await renderApp();
  await pressButton('New route');

  await fireEventAsync(
    screen.getByLabelText('New route'),
    'accessibilityEscape',
  );

  expect(queryHeading('No routes yet')).toBeOnTheScreen();
});

test('the discard prompt hides the form behind it', async () => {
  await renderApp();
  await pressButton('New route');
  await enterText('Name', 'Ridge');

  await pressButton('Close');

  expect(screen.getAllByRole('button').map(getLabel)).toEqual([
    'Keep editing',
    'Discard',
  ]);
});

describe('announcements', () => {
  test('a field error', async () => {
    await renderApp();

    await addRoute('');

    expect(getAnnouncements()).toEqual(['Enter a name']);
  });

  test('a field error again when Save is rejected again', async () => {
    await renderApp();
    await addRoute('');

    await pressButton('Save');

    expect(getAnnouncements()).toEqual(['Enter a name', 'Enter a name']);
  });

  test('a toast, once, although it moves from the sheet to the screen', async () => {
    await renderRouteDetail();
    await pressElement(getWaypointRows()[1]);

    await pressButton('Delete waypoint');

    expect(getAnnouncements()).toEqual(['Waypoint at 2.00\u00a0km deleted']);
  });

  test('a save that keeps the sheet open', async () => {
    await renderRouteDetail({ waypoints: [] });
    await pressButton('Add waypoint');
    await enterText('Height', '120');

    await pressButton('Save and add next');

    expect(getAnnouncements()).toEqual(['Waypoint saved']);
  });
});
