import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { buildRoute, buildWalk, buildWaypoints } from '../support/factories';
import { advanceTime } from '../support/renderApp';
import {
  getAlerts,
  getLabels,
  getSelectedOption,
  getTexts,
  queryHeading,
  sortByListPosition,
} from '../support/screenQueries';
import { enterText, pressButton, pressRadio } from '../support/userActions';
import {
  buildWalkedRidgeLoop,
  fillWalk,
  logWalk,
  renderRouteDetail,
  renderTab,
} from '../support/userFlows';

function buildLogbook() {
  const { routes, waypoints, walks } = buildWalkedRidgeLoop();
  return {
    routes: [buildRoute({ id: 'glen', name: 'Glen' }), ...routes],
    waypoints: [
      ...waypoints,
      ...buildWaypoints({
        routeId: 'glen',
        heightsM: [0, 600],
        distancesM: [0, 5000],
      }),
    ],
    walks: [
      ...walks,
      buildWalk({
        routeId: 'glen',
        date: '2026-03-20',
        durationS: 3600,
        routeLengthM: 0,
        routeAscentM: 0,
        routeDescentM: 0,
      }),
    ],
  };
}

async function openAllWalks(options = buildLogbook()) {
  const services = await renderTab('Totals', options);
  await pressButton('All walks');
  return services;
}

describe('All walks', () => {
  test('lists every walk, newest first', async () => {
    await openAllWalks();

    expect(
      sortByListPosition(
        screen.getAllByRole('button', { name: /minutes/ }),
      ).map(getTexts),
    ).toEqual([
      ['Ridge loop', '1:55', '2 Apr · 8.00 km', '580 m', '600 m'],
      ['Glen', '1:00', '20 Mar · Time only'],
      ['Ridge loop', '2:10', '10 Mar · 8.00 km', '580 m', '600 m'],
    ]);
  });

  test("gives each month's hours and distance", async () => {
    await openAllWalks();

    expect(getLabels(/^[\d.]+ hours, /)).toEqual([
      '1.9 hours, 8 kilometres',
      '3.2 hours, 8 kilometres',
    ]);
  });

  test("opens from a month's readout at that month", async () => {
    const walks = range(100).map(index =>
      buildWalk({ date: index < 97 ? '2026-04-01' : '2026-01-05' }),
    );
    await renderTab('Totals', { routes: [buildRoute()], walks });
    await pressRadio(/^January 2026/);

    await pressButton('3 walks');

    expect(queryHeading('January 2026')).toBeOnTheScreen();
  });

  test('Log walk offers the routes, last walked first', async () => {
    await openAllWalks();

    await pressButton('Log walk');

    expect(getLabels(/last walked/).map(label => label.split(',')[0])).toEqual([
      'Ridge loop',
      'Glen',
    ]);
  });

  test('Log walk logs on the route that a search found', async () => {
    const { database } = await openAllWalks();
    await pressButton('Log walk');
    await enterText('Search routes', 'gle');
    await advanceTime();
    await pressButton(/last walked/);
    await fillWalk();

    await pressButton('Save');

    expect(database.getDataSet().walks.at(-1)).toMatchObject({
      routeId: 'glen',
      routeLengthM: 5000,
    });
  });
});

describe('Move to another route', () => {
  async function chooseGlen() {
    const services = await openAllWalks();
    await pressButton(/^Ridge loop, 2 Apr/);
    await enterText('Note', 'Wrong route');
    await pressButton('Move to another route');
    await pressButton(/^Glen, 5.00/);
    return services;
  }

  function getMovedWalk({ database }) {
    return database
      .getDataSet()
      .walks.find(({ date }) => date === '2026-04-02');
  }

  test('says what it will do before it writes', async () => {
    const services = await chooseGlen();

    expect(
      screen.getByText(
        /^Saving moves this walk from Ridge loop to Glen, and gives it that route's current/,
      ),
    ).toBeOnTheScreen();
    expect(getMovedWalk(services).routeId).toBe('route-1');
  });

  test("gives the walk that route's figures, and keeps what was typed", async () => {
    const services = await chooseGlen();

    await pressButton('Save and move');

    expect(getMovedWalk(services)).toMatchObject({
      routeId: 'glen',
      routeLengthM: 5000,
      routeAscentM: 600,
      routeDescentM: 0,
      note: 'Wrong route',
    });
  });

  test('can be undone', async () => {
    const services = await chooseGlen();
    await pressButton('Save and move');

    await pressButton('Undo');

    expect(getMovedWalk(services)).toMatchObject({
      routeId: 'route-1',
      routeLengthM: 8000,
    });
  });
});

describe('Log walk', () => {
  test('preselects no time, and offers the last one', async () => {
    await renderRouteDetail(buildWalkedRidgeLoop());
    await pressButton('Log walk');
    expect(['Hours', 'Minutes'].map(getSelectedOption)).toEqual([
      '0 h',
      '00 min',
    ]);

    await pressButton('Same as last time, 1:55');

    expect(['Hours', 'Minutes'].map(getSelectedOption)).toEqual([
      '1 h',
      '55 min',
    ]);
  });

  test.each([
    ['51 min', 'Walk on 15 Apr saved. Your fastest, by 4 min'],
    ['55 min', 'Walk on 15 Apr saved'],
  ])('of 1 h %s is confirmed as "%s"', async (minutes, message) => {
    await renderRouteDetail(buildWalkedRidgeLoop());

    await logWalk({ hours: '1 h', minutes });

    expect(getAlerts()).toEqual([message]);
  });

  test('an edit is confirmed too', async () => {
    await renderRouteDetail(buildWalkedRidgeLoop());
    await pressButton(/^2 Apr/);

    await pressButton('Save');

    expect(getAlerts()).toEqual(['Walk on 2 Apr saved']);
  });
});

describe('the chart of times', () => {
  test('needs three walks', async () => {
    await renderRouteDetail(buildWalkedRidgeLoop());

    await pressButton('See all');

    expect(screen.queryByText('Your times')).toBeNull();
  });

  test('speaks the median of the latest ten and the fastest', async () => {
    const walks = range(10, 22).map(day =>
      buildWalk({
        date: `2026-03-${day}`,
        durationS: day < 12 ? 3600 : 7200 + (day - 12) * 120,
      }),
    );
    await renderRouteDetail({ walks });

    await pressButton('See all');

    expect(getLabels(/^Your times/)).toEqual([
      'Your times: 12 walks from 10 Mar to 21 Mar, usually 2 hours 9 minutes, fastest 1 hour 0 minutes on 10 Mar, latest 2 hours 18 minutes',
    ]);
  });
});

test('Export walks as a spreadsheet shares one CSV file', async () => {
  const { files, cachedExports } = await renderTab(
    'Settings',
    buildWalkedRidgeLoop(),
  );

  await pressButton(
    /^Export walks as a spreadsheet, .*Only the JSON export can be restored/,
  );

  expect(files.shareExport.mock.calls).toEqual([['ridgebook-2026-04-15.csv']]);
  expect(cachedExports.get('ridgebook-2026-04-15.csv')!.text).toContain(
    '2026-04-02,Ridge loop,8,580,600,1:55,Rain',
  );
});
