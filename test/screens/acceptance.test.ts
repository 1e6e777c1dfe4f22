import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import {
  getAlerts,
  getFigure,
  getHighPointText,
  getLabels,
  getTexts,
  getWaypointDistances,
  queryDrawing,
  queryHeading,
} from '../support/screenQueries';
import {
  openTab,
  performAccessibilityAction,
  pressButton,
  pressRadio,
} from '../support/userActions';
import {
  addRoute,
  addWaypoints,
  fillWalk,
  logWalk,
  openRoute,
  renderTab,
  selectMenuItem,
} from '../support/userFlows';

async function startRoute() {
  const services = await renderApp();
  await addRoute('Ridge loop');
  return services;
}

async function startRidgeLoop() {
  await startRoute();
  await addWaypoints(
    ['0', '120'],
    ['2', '400'],
    ['4', '200'],
    ['6', '500'],
    ['8', '100'],
  );
}

async function startWalkedRidgeLoop() {
  await startRidgeLoop();
  await logWalk({ date: '2026-03-10', hours: '2 h', minutes: '10 min' });
  await logWalk({ date: '2026-04-02', hours: '1 h', minutes: '55 min' });
}

async function leaveForTab(name) {
  await pressButton('Back');
  await openTab(name);
}

// test/native/launch.test.ts checks that no permission is requested.
test.each([
  ['Routes', 'No routes yet'],
  ['Totals', 'Log a walk to see totals.'],
])('1. after a fresh install, %s is empty', async (tabName, heading) => {
  await renderTab(tabName);

  expect(queryHeading(heading)).toBeOnTheScreen();
});

test('2. a route with one waypoint has no profile', async () => {
  await startRoute();

  await addWaypoints(['0', '120']);

  expect(
    screen.getByText('No profile yet — add at least two waypoints'),
  ).toBeOnTheScreen();
  expect(queryDrawing('profile-chart')).toBeNull();
  expect(getFigure('Ascent')).toBe('—');
});

test('3. waypoints typed in metres give the profile and its figures', async () => {
  await startRoute();
  await addWaypoints(['0', '120']);
  await pressButton('Add waypoint');
  await pressButton('km, switch to metres');
  await pressButton('Close');

  await addWaypoints(
    ['2000', '400'],
    ['4000', '200'],
    ['6000', '500'],
    ['8000', '100'],
  );

  expect(queryDrawing('profile-chart')).toBeOnTheScreen();
  expect(getFigure('Length')).toBe('8.00 km');
  expect(getFigure('Ascent')).toBe('580 m');
  expect(getFigure('Descent')).toBe('600 m');
  expect(getHighPointText()).toBe('500 m · 6.00 km');
});

test.each([
  { lastHeight: '100', descent: '600 m' },
  { lastHeight: '0', descent: '700 m' },
])(
  '4. each summit counts on a route that ends at $lastHeight m',
  async ({ lastHeight, descent }) => {
    await startRoute();

    await addWaypoints(
      ['0', '100'],
      ['1', '400'],
      ['2', '200'],
      ['3', '500'],
      ['4', lastHeight],
    );

    expect(getFigure('Ascent')).toBe('600 m');
    expect(getFigure('Descent')).toBe(descent);
  },
);

test('5. a duplicate distance shows an error and is not saved', async () => {
  const { database } = await startRoute();
  await addWaypoints(['2', '400']);

  await addWaypoints(['2', '450']);

  expect(getAlerts()).toEqual(['A waypoint already exists at this distance']);
  expect(database.getDataSet().waypoints).toMatchObject([{ heightM: 400 }]);
});

test('6. the list and the chart keep waypoints in distance order', async () => {
  await startRoute();
  await addWaypoints(['0', '100'], ['4', '200']);

  await addWaypoints(['2', '400']);

  expect(getWaypointDistances()).toEqual(['0.00 km', '2.00 km', '4.00 km']);
  await performAccessibilityAction(screen.getByRole('adjustable'), 'increment');
  await performAccessibilityAction(screen.getByRole('adjustable'), 'increment');
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: /^Waypoint 2, 400 metres at 2 kilometres/,
  });
});

test('7. two walks give the count, the last date and the fastest time', async () => {
  await startWalkedRidgeLoop();

  expect(getFigure('Walked')).toBe('2 times');
  expect(getFigure('Last walked')).toBe('2 Apr');
  expect(getFigure('Fastest')).toBe('1:55');
});

describe('8. Totals', () => {
  beforeEach(async () => {
    await startWalkedRidgeLoop();
    await leaveForTab('Totals');
  });

  test('sums the walks', () => {
    expect(
      ['Total distance', 'Total ascent', 'Total descent', 'Total hours'].map(
        getFigure,
      ),
    ).toEqual(['16.00 km', '1,160 m', '1,200 m', '4.1 h']);
  });

  test('has the biggest ascent', () => {
    expect(getFigure('Biggest single ascent')).toBe('580 m');
  });

  test('has bars in March and April only', () => {
    expect(
      ['02', '03', '04'].map(
        month => queryDrawing(`bar-2026-${month}`).props.height > 0,
      ),
    ).toEqual([false, true, true]);
  });

  test('gives Ridge loop all the distance', () => {
    expect(getTexts(screen.getByLabelText(/%$/))).toEqual([
      'Ridge loop',
      '16.00 km',
      '100%',
    ]);
  });
});

test('9. deleting a waypoint changes the route but not past totals', async () => {
  await startWalkedRidgeLoop();

  await pressButton(/^8 kilometres, height/);
  await pressButton('Delete waypoint');

  expect(getFigure('Length')).toBe('6.00 km');
  expect(
    screen.getByText('Route changed since some walks were logged'),
  ).toBeOnTheScreen();
  await leaveForTab('Totals');
  expect(getFigure('Total distance')).toBe('16.00 km');
});

test('10. imperial shows miles and feet', async () => {
  await startRidgeLoop();
  await leaveForTab('Settings');

  await pressRadio('Imperial (mi, ft)');

  await openTab('Routes');
  await openRoute();
  expect(getFigure('Length')).toBe('4.97 mi');
  expect(getFigure('High point')).toBe('1,640 ft');
});

test('11. deleting a route removes it from the stack and from Totals', async () => {
  await startWalkedRidgeLoop();
  await pressButton('Back');
  await addRoute('Quarry path');
  await addWaypoints(['0', '50'], ['3', '150']);
  await logWalk();
  await pressButton('Back');
  await openRoute('Ridge loop');

  await selectMenuItem('Delete route');
  await pressButton('Delete route');

  expect(screen.queryByText('Ridge loop')).toBeNull();
  await openTab('Totals');
  expect(getFigure('Total distance')).toBe('3.00 km');
  expect(getLabels(/%$/)).toEqual(['Quarry path, 3 kilometres, 100%']);
});

test("12. tomorrow's date blocks Save", async () => {
  const { database } = await startRoute();
  await pressButton('Log walk');
  await fillWalk();

  await pressButton('Next day');
  await pressButton('Save');

  expect(getAlerts()).toEqual(["Date can't be in the future"]);
  expect(database.getDataSet().walks).toEqual([]);
});
