import { screen } from '@testing-library/react-native';
import { buildRoute, buildWalk, buildWaypoint } from '../support/factories';
import { renderApp } from '../support/renderApp';
import {
  getAlerts,
  getFigure,
  getLabels,
  queryButton,
  queryHeading,
} from '../support/screenQueries';
import { enterText, pressButton } from '../support/userActions';
import {
  buildWalkedRidgeLoop,
  renderRouteDetail,
  selectMenuItem,
} from '../support/userFlows';

const GUIDEBOOK_WAYPOINTS = [
  buildWaypoint({ distanceM: 0, heightM: 100, label: 'Car park' }),
  buildWaypoint({ distanceM: 2000, heightM: 400 }),
  buildWaypoint({ distanceM: 5000, heightM: 250 }),
];

describe('editing', () => {
  test('Rename changes the title', async () => {
    await renderRouteDetail();
    await selectMenuItem('Rename');
    await enterText('Name', 'High ridge');

    await pressButton('Save');

    expect(queryHeading('High ridge')).toBeOnTheScreen();
  });

  test('Edit notes adds notes to Route detail', async () => {
    await renderRouteDetail();
    await selectMenuItem('Edit notes');
    await enterText('Notes', 'Boggy after rain');

    await pressButton('Save');

    expect(screen.getByText('Boggy after rain')).toBeOnTheScreen();
  });

  test('emptying the notes removes their section', async () => {
    await renderRouteDetail({ routes: [buildRoute({ notes: 'Boggy' })] });
    await pressButton('Edit');
    await enterText('Notes', ' ');

    await pressButton('Save');

    expect(queryHeading('Ridge loop')).toBeOnTheScreen();
    expect(queryHeading('Notes')).toBeNull();
  });
});

describe('deleting', () => {
  async function openConfirmation() {
    const services = await renderRouteDetail(buildWalkedRidgeLoop());
    await selectMenuItem('Delete route');
    return services;
  }

  test('the confirmation says what will be removed', async () => {
    await openConfirmation();

    expect(
      screen.getByText(/“Ridge loop” with its 5 waypoints and 2 walks/),
    ).toBeOnTheScreen();
  });

  test('Keep route deletes nothing', async () => {
    const { database } = await openConfirmation();

    await pressButton('Keep route');

    expect(queryHeading('Ridge loop')).toBeOnTheScreen();
    expect(database.getDataSet().routes).toHaveLength(1);
  });

  test('confirming removes the route with its rows and returns to Routes', async () => {
    const { database } = await openConfirmation();

    await pressButton('Delete route');

    expect(queryHeading('No routes yet')).toBeOnTheScreen();
    expect(database.getDataSet()).toEqual({
      routes: [],
      waypoints: [],
      walks: [],
    });
  });

  test('a failed delete keeps the confirmation open', async () => {
    const { database } = await openConfirmation();
    database.failures.write = true;

    await pressButton('Delete route');

    expect(queryHeading('Delete this route?')).toBeOnTheScreen();
    expect(getAlerts()).toEqual(["Couldn't save — try again"]);
  });
});

describe('route transforms', () => {
  test.each([
    {
      transform: 'Duplicate',
      name: 'Ridge loop (copy)',
      figures: ['5.00 km', '300 m', '150 m'],
    },
    {
      transform: 'Reverse',
      name: 'Ridge loop (reversed)',
      figures: ['5.00 km', '150 m', '300 m'],
    },
    {
      transform: 'There and back',
      name: 'Ridge loop (there and back)',
      figures: ['10.00 km', '450 m', '450 m'],
    },
  ])(
    '$transform opens a new route without walks',
    async ({ transform, name, figures }) => {
      await renderRouteDetail({
        waypoints: GUIDEBOOK_WAYPOINTS,
        walks: [buildWalk()],
      });

      await selectMenuItem(transform);

      expect(queryHeading(name)).toBeOnTheScreen();
      expect(['Length', 'Ascent', 'Descent'].map(getFigure)).toEqual(figures);
      expect(screen.getByText('Not walked yet')).toBeOnTheScreen();
    },
  );

  test('waypoint names carry over', async () => {
    await renderRouteDetail({ waypoints: GUIDEBOOK_WAYPOINTS });

    await selectMenuItem('Reverse');

    expect(getLabels(/Car park/)).toEqual([
      '5 kilometres, Car park, height 100 metres, down 300 metres, leg of 2 kilometres, 15%',
    ]);
  });

  test('Back returns to the unchanged original', async () => {
    await renderRouteDetail({ waypoints: GUIDEBOOK_WAYPOINTS });
    await selectMenuItem('Reverse');

    await pressButton('Back');

    expect(queryHeading('Ridge loop')).toBeOnTheScreen();
    expect(getFigure('Ascent')).toBe('300 m');
  });

  test.each([
    {
      transform: 'Reverse',
      distancesM: [0],
      reason: 'Add at least two waypoints first',
    },
    {
      transform: 'Reverse',
      distancesM: [1000, 2000],
      reason: 'Add a waypoint at 0 first',
    },
    {
      transform: 'There and back',
      distancesM: [0, 300_000],
      reason: 'It would be 600.00 km',
    },
  ])(
    '$transform is rejected: $reason',
    async ({ transform, distancesM, reason }) => {
      await renderRouteDetail({
        waypoints: distancesM.map(distanceM => buildWaypoint({ distanceM })),
      });

      await pressButton('Route menu');

      expect(
        queryButton(new RegExp(`^${transform}, ${reason}`)),
      ).toBeDisabled();
    },
  );
});

test("the title of a long route's copy keeps its end", async () => {
  await renderApp({
    routes: [
      buildRoute({
        name: 'The long way round by the reservoir and the quarry',
      }),
    ],
  });
  await pressButton(/^The long way/);

  await selectMenuItem(/^Duplicate/);

  expect(
    screen.getByText(/^The long way.*….*quarry \(copy\)$/),
  ).toBeOnTheScreen();
});
