import { screen } from '@testing-library/react-native';
import { buildRoute, buildWalk, buildWaypoint } from '../support/factories';
import { relaunchApp, renderApp } from '../support/renderApp';
import {
  findRenderedElements,
  getAlerts,
  getLabel,
  getTexts,
  queryButton,
  queryDrawing,
  queryHeading,
  sortByListPosition,
} from '../support/screenQueries';
import { enterText, pressButton, pressRadio } from '../support/userActions';
import {
  addRoute,
  addWaypoints,
  buildRidgeLoop,
  buildWalkedRidgeLoop,
  logWalk,
  openRoute,
} from '../support/userFlows';

const CARD_LABEL = /, (Not walked yet|Walked \d)/;

const FOUR_ROUTES = {
  routes: [
    buildRoute({
      id: 'a',
      name: 'Route 10',
      createdAt: '2026-01-04T09:00:00.000Z',
    }),
    buildRoute({
      id: 'b',
      name: 'Ötscher',
      createdAt: '2026-01-01T09:00:00.000Z',
    }),
    buildRoute({
      id: 'c',
      name: 'Route 2',
      createdAt: '2026-01-03T09:00:00.000Z',
    }),
    buildRoute({
      id: 'd',
      name: 'alpha',
      createdAt: '2026-01-02T09:00:00.000Z',
    }),
  ],
  walks: [
    buildWalk({ routeId: 'b', date: '2026-04-01' }),
    buildWalk({ routeId: 'c', date: '2026-03-01' }),
  ],
};

function getRouteNames() {
  return sortByListPosition(screen.queryAllByLabelText(CARD_LABEL)).map(
    card => getTexts(card)[0],
  );
}

describe('cards', () => {
  test('a card shows the silhouette, figures and history', async () => {
    await renderApp(buildWalkedRidgeLoop());

    expect(queryDrawing('silhouette-line')).toBeOnTheScreen();
    expect(getTexts(screen.getByLabelText(CARD_LABEL))).toEqual([
      'Ridge loop',
      'Walked 2 times · last 2 Apr',
      'Length',
      '8.00 km',
      'Ascent',
      '580 m',
      'Descent',
      '600 m',
      'High point',
      '500 m',
    ]);
  });

  test('a route with one waypoint shows a placeholder and no line', async () => {
    await renderApp({ routes: [buildRoute()], waypoints: [buildWaypoint()] });

    expect(screen.getByText('No profile yet')).toBeOnTheScreen();
    expect(queryDrawing('silhouette-line')).toBeNull();
  });

  test.each([
    { row: 'waypoint', saveRow: () => addWaypoints(['10', '300']) },
    { row: 'walk', saveRow: () => logWalk() },
  ])(
    "saving a $row renders only that route's card again",
    async ({ saveRow }) => {
      await renderApp({
        ...buildWalkedRidgeLoop(),
        routes: [
          buildRoute(),
          buildRoute({ id: 'other', name: 'Quarry path' }),
        ],
      });
      await openRoute();

      const renderedElements = await findRenderedElements(saveRow);

      const cardLabels = renderedElements
        .map(getLabel)
        .filter(label => CARD_LABEL.test(label));
      expect(cardLabels).toEqual([expect.stringMatching(/^Ridge loop, /)]);
    },
  );

  test('saving a walk does not render the card of an unwalked route whose estimate stays the same', async () => {
    const { routes, waypoints, walks } = buildWalkedRidgeLoop();
    await renderApp({
      routes: [...routes, buildRoute({ id: 'other', name: 'Quarry path' })],
      waypoints: [
        ...waypoints,
        ...waypoints.map(row => ({
          ...row,
          id: `other-${row.id}`,
          routeId: 'other',
        })),
      ],
      walks: Array.from({ length: 10 }, (_, index) => ({
        ...walks[0],
        id: `walk-${index}`,
      })),
    });
    await openRoute();

    const renderedElements = await findRenderedElements(() =>
      logWalk({ hours: '5 h' }),
    );

    expect(
      renderedElements.map(getLabel).filter(label => CARD_LABEL.test(label)),
    ).toEqual([expect.stringMatching(/^Ridge loop, /)]);
  });
});

describe('sorting', () => {
  test('the default is last walked, with unwalked routes last', async () => {
    await renderApp(FOUR_ROUTES);

    expect(getRouteNames()).toEqual([
      'Ötscher',
      'Route 2',
      'Route 10',
      'alpha',
    ]);
  });

  test.each([
    ['Name', ['alpha', 'Ötscher', 'Route 2', 'Route 10']],
    ['Date created', ['Route 10', 'Route 2', 'alpha', 'Ötscher']],
  ])('sorts by %s', async (order, expectedNames) => {
    await renderApp(FOUR_ROUTES);

    await pressRadio(order);

    expect(getRouteNames()).toEqual(expectedNames);
  });

  test('the order survives a relaunch', async () => {
    const services = await renderApp(FOUR_ROUTES);
    await pressRadio('Name');

    await relaunchApp(services);

    expect(screen.getByRole('radio', { name: 'Name' })).toBeChecked();
  });
});

describe('search', () => {
  test('ignores case and accents', async () => {
    await renderApp(FOUR_ROUTES);

    await enterText('Search routes', 'OTSCH');

    expect(getRouteNames()).toEqual(['Ötscher']);
  });

  test('says when nothing matches', async () => {
    await renderApp(FOUR_ROUTES);

    await enterText('Search routes', 'lake');

    expect(
      screen.getByText('No route has “lake” in its name.'),
    ).toBeOnTheScreen();
  });

  test.each(['Show all routes', 'Clear search'])(
    '%s ends the search',
    async button => {
      await renderApp(FOUR_ROUTES);
      await enterText('Search routes', 'lake');

      await pressButton(button);

      expect(getRouteNames()).toHaveLength(4);
    },
  );
});

describe('New route', () => {
  test('Save opens the route with its notes', async () => {
    await renderApp();
    await pressButton('New route');
    await enterText('Name', '  Quarry path ');
    await enterText('Notes', 'Park by the gate');

    await pressButton('Save');

    expect(queryHeading('Quarry path')).toBeOnTheScreen();
    expect(screen.getByText('Park by the gate')).toBeOnTheScreen();
  });

  test.each([
    ['blank', '   ', 'Enter a name'],
    ['long', 'a'.repeat(61), 'Use 60 characters or fewer (this has 61)'],
  ])('a %s name is rejected', async (_kind, name, message) => {
    const { database } = await renderApp();

    await addRoute(name);

    expect(getAlerts()).toEqual([message]);
    expect(database.getDataSet().routes).toEqual([]);
  });
});

test('an old search does not hide a new route', async () => {
  await renderApp(buildRidgeLoop());
  await enterText('Search routes', 'ridge');

  await addRoute('Glen');
  await pressButton('Back');

  expect(queryButton(/^Glen, /)).toBeOnTheScreen();
});
