import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { buildRoute, buildWalk, buildWaypoints } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  getFigure,
  getTexts,
  getWaypointDistances,
  getWaypointRows,
  queryButton,
  queryDrawing,
  queryHeading,
  sortByListPosition,
} from '../support/screenQueries';
import {
  enterText,
  performPan,
  pressButton,
  pressElement,
} from '../support/userActions';
import {
  buildRidgeLoop,
  renderRouteDetail,
  selectMenuItem,
} from '../support/userFlows';

const LABELS = ['Car park', 'Raven Crag', null, 'Summit', 'Bus stop'];

function buildNamedRoute() {
  const { routes, waypoints } = buildRidgeLoop();
  return {
    routes,
    waypoints: waypoints.map((waypoint, index) => ({
      ...waypoint,
      label: LABELS[index],
    })),
  };
}

const WALKS = [130, 115, 126].map(minutes =>
  buildWalk({ durationS: minutes * 60 }),
);

describe('steepness', () => {
  test('the tiles give the steepest leg', async () => {
    await renderRouteDetail({
      waypoints: buildWaypoints({
        heightsM: [100, 300, 300, 500],
        distancesM: [0, 500, 9500, 10_000],
      }),
    });

    expect(
      queryButton(/^Ascent 400 metres, 1 climb, steepest\s40%/),
    ).toBeOnTheScreen();
  });

  test('Ascent and descent names the ends of a climb', async () => {
    await renderRouteDetail(buildNamedRoute());

    await pressButton(/^Ascent \d/);

    expect(
      screen.getAllByRole('checkbox').map(row => getTexts(row)[0]),
    ).toEqual([
      'Car park → Raven Crag',
      'Raven Crag → 4.00 km',
      '4.00 km → Summit',
      'Summit → Bus stop',
    ]);
  });

  test('wide legs have a key', async () => {
    await renderRouteDetail();

    expect(screen.getByText('10–20%')).toBeOnTheScreen();
  });

  test('narrow legs have one line and no key', async () => {
    await renderRouteDetail({
      waypoints: buildWaypoints({
        heightsM: range(100).map(index => 100 + (index % 2) * 300),
      }),
    });

    expect(queryDrawing('plain-line')).not.toBeNull();
    expect(screen.queryByText('10–20%')).toBeNull();
  });
});

describe('Measure a section', () => {
  async function chooseEnd(end: RegExp, query: string) {
    await pressButton(end);
    await enterText('Name or distance (km)', query);
    await advanceTime();
    await pressElement(sortByListPosition(getWaypointRows())[0]);
  }

  async function measureSection(from: string, to: string) {
    await renderRouteDetail({ ...buildNamedRoute(), walks: WALKS });
    await selectMenuItem('Measure a section');
    await chooseEnd(/^From,/, from);
    await chooseEnd(/^To,/, to);
  }

  test("shows the stretch's own figures", async () => {
    await measureSection('raven', '6');

    expect(
      ['Length', 'Ascent', 'Descent', 'High point', 'Low point'].map(getFigure),
    ).toEqual(['4.00 km', '300 m', '200 m', '500 m', '200 m']);
  });

  test('shows its time', async () => {
    await measureSection('raven', '6');

    expect(
      screen.getByLabelText(
        'Your time, about 1 hour 0 minutes, From your 3 walks here',
      ),
    ).toBeOnTheScreen();
  });

  test('To before From is the way back', async () => {
    await measureSection('6', 'raven');

    expect(['Ascent', 'Descent'].map(getFigure)).toEqual(['200 m', '300 m']);
  });

  test('equal ends cannot be saved', async () => {
    await measureSection('2', '2');

    expect(queryButton('Save as a route')).toBeDisabled();
  });

  test('Save as a route opens a route that starts at 0', async () => {
    await measureSection('raven', 'summit');

    await pressButton('Save as a route');

    expect(queryHeading('Raven Crag to Summit')).toBeOnTheScreen();
    expect(getWaypointDistances()).toEqual(['0.00 km', '2.00 km', '4.00 km']);
  });
});

describe('Your time', () => {
  test('asks for a walk before it estimates', async () => {
    await renderRouteDetail();

    expect(getTexts(screen.getByLabelText(/^Your time/))).toEqual([
      'Your time',
      'Log a walk to see your time for every route',
    ]);
  });

  test("comes from the route's own walks", async () => {
    await renderRouteDetail({ walks: WALKS });

    expect(getTexts(screen.getByLabelText(/^Your time/))).toEqual([
      'Your time',
      'From your 3 walks here',
      'About',
      '2 h 05 min',
    ]);
  });

  test('is in the readout', async () => {
    await renderRouteDetail({ walks: WALKS });

    await performPan('chart-slide', { x: 390 });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: /about 2 hours 5 minutes, from your 3 walks here$/,
    });
  });

  test('is on the card of an unwalked route, from the walks on all routes', async () => {
    const { routes, waypoints } = buildRidgeLoop();

    await renderApp({
      routes: [...routes, buildRoute({ id: 'route-2', name: 'Glen' })],
      waypoints: [
        ...waypoints,
        ...buildWaypoints({
          routeId: 'route-2',
          heightsM: [0, 600],
          distancesM: [0, 5000],
        }),
      ],
      walks: WALKS,
    });

    expect(getTexts(queryButton(/^Glen/)!)).toContain(
      'About 1 h 20 min, from your last 3 walks',
    );
  });
});
