import { screen } from '@testing-library/react-native';
import { buildRoute, buildWalk } from '../support/factories';
import {
  getFigure,
  getLabel,
  getLabels,
  getTexts,
  queryButton,
  queryDrawing,
  queryHeading,
} from '../support/screenQueries';
import { pressButton, pressRadio } from '../support/userActions';
import {
  buildRidgeLoop,
  buildWalkedRidgeLoop,
  logWalk,
  renderTab,
} from '../support/userFlows';

const NO_PROFILE = { routeLengthM: 0, routeAscentM: 0, routeDescentM: 0 };

/** Adds a 4 km walk of five hours on another route in December 2024. */
function buildTwoRoutes() {
  const { routes, waypoints, walks } = buildWalkedRidgeLoop();
  return {
    routes: [buildRoute({ id: 'quarry', name: 'Quarry path' }), ...routes],
    waypoints,
    walks: [
      ...walks,
      buildWalk({
        routeId: 'quarry',
        date: '2024-12-01',
        durationS: 18_000,
        routeLengthM: 4000,
        routeAscentM: 900,
      }),
    ],
  };
}

function renderTotals() {
  return renderTab('Totals', buildTwoRoutes());
}

function getMonthLabels() {
  return screen.getAllByRole('radio', { name: /^\w+ \d{4}, / }).map(getLabel);
}

test('the empty state leads to Routes', async () => {
  await renderTab('Totals');

  await pressButton('Go to routes');

  expect(screen.getByLabelText('Routes')).toBeSelected();
});

describe('cards', () => {
  test('Total hours has the exact time and the walk count', async () => {
    await renderTab('Totals', buildWalkedRidgeLoop());

    expect(getTexts(screen.getByLabelText(/^Total hours/))).toEqual([
      'Total hours',
      '4.1 h',
      '4 h 05 min over 2 walks',
    ]);
  });

  test('the biggest ascent names its route and date', async () => {
    await renderTotals();

    expect(getLabels(/^Biggest/)).toEqual([
      'Biggest single ascent 900 metres, Quarry path, 1 Dec 2024',
    ]);
  });

  test('a walk logged later is added', async () => {
    await renderTotals();
    await pressButton(/^Ridge loop, .*%$/);
    await logWalk();

    await pressButton('Back');

    expect(getFigure('Total distance')).toBe('28.00 km');
  });
});

describe('monthly bars', () => {
  test('cover this month and the eleven before', async () => {
    await renderTotals();

    const labels = getMonthLabels();
    expect(labels).toHaveLength(12);
    expect([labels[0], labels[11]]).toEqual([
      'May 2025, 0 walks, 0 kilometres',
      'April 2026, 1 walk, 8 kilometres',
    ]);
  });

  test.each([
    ['Ascent', '580 metres'],
    ['Descent', '600 metres'],
    ['Hours', '1.9 hours'],
  ])('switch to %s', async (metric, figure) => {
    await renderTotals();

    await pressRadio(metric);

    expect(getMonthLabels()[11]).toBe(`April 2026, 1 walk, ${figure}`);
  });

  test('tapping a bar reads it out', async () => {
    await renderTotals();

    await pressRadio(/^March 2026/);

    expect(screen.getByText('March 2026')).toBeOnTheScreen();
  });
});

describe('a year', () => {
  async function chooseYear(year: string, options = buildTwoRoutes()) {
    await renderTab('Totals', options);
    await pressRadio(year);
  }

  test('is offered if it has walks, after All time', async () => {
    await renderTotals();

    expect(getTexts(screen.getByLabelText('Period'))).toEqual([
      'All time',
      '2026',
      '2024',
    ]);
  });

  test('limits the cards', async () => {
    await chooseYear('2026');

    expect(
      [
        'Total hours',
        'Total distance',
        'Total ascent',
        'Biggest single ascent',
      ].map(getFigure),
    ).toEqual(['4.1 h', '16.00 km', '1,160 m', '580 m']);
  });

  test('has the bars of January to December', async () => {
    await chooseYear('2024');

    expect([0, 11].map(index => getMonthLabels()[index])).toEqual([
      'January 2024, 0 walks, 0 kilometres',
      'December 2024, 1 walk, 4 kilometres',
    ]);
  });

  test('limits the ranking', async () => {
    await chooseYear('2024');

    expect(getLabels(/%$/)).toEqual(['Quarry path, 4 kilometres, 100%']);
  });

  test('limits Walking hours', async () => {
    await chooseYear('2024');

    await pressButton(/^Total hours/);

    expect(getLabels(/%$/)).toEqual(['Quarry path, 5 hours 0 minutes, 100%']);
  });

  test('that loses its last walk falls back to All time', async () => {
    await chooseYear('2024');
    await pressButton('1 walk');
    await pressButton(/^Quarry path, 1 Dec/);
    await pressButton('Delete walk');

    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'All time' })).toBeChecked();
  });

  test('that is the current one is compared with last year up to this date', async () => {
    const { routes, walks } = buildWalkedRidgeLoop();
    const lastYearWalks = ['2025-04-15', '2025-04-16'].map(date =>
      buildWalk({ date, durationS: 5400 }),
    );

    await chooseYear('2026', { routes, walks: [...walks, ...lastYearWalks] });

    expect(screen.getByText('1.5 h by this date in 2025')).toBeOnTheScreen();
  });

  test('is not compared with a year without walks', async () => {
    await chooseYear('2026');

    expect(screen.queryByText(/by this date/)).toBeNull();
  });

  test('has the skyline of its most walked route', async () => {
    await chooseYear('2026');

    // The five waypoints of Ridge loop, from edge to edge.
    expect(queryDrawing('skyline').props.d).toMatch(
      /^M360,779L820,205L1280,615L1740,0L2200,820V/,
    );
  });
});

test('walks that count for time only lead to Review once their route has a profile', async () => {
  await renderTab('Totals', {
    ...buildRidgeLoop(),
    walks: [buildWalk(NO_PROFILE)],
  });
  expect(
    screen.getByText(
      '1 walk on “Ridge loop” counts for time only, but the route now has a profile.',
    ),
  ).toBeOnTheScreen();

  await pressButton('Review');

  expect(queryHeading('Review walks')).toBeOnTheScreen();
});

describe('Distance by route', () => {
  test('ranks the routes with their shares', async () => {
    await renderTotals();

    expect(getLabels(/%$/)).toEqual([
      'Ridge loop, 16 kilometres, 80%',
      'Quarry path, 4 kilometres, 20%',
    ]);
  });

  test("scales the bars to the leader's", async () => {
    await renderTotals();

    const bars = screen.getAllByTestId('share-bar', {
      includeHiddenElements: true,
    });

    expect(bars.map(bar => bar.props.width)).toEqual([324, 81]);
  });

  test('a row opens its route', async () => {
    await renderTotals();

    await pressButton(/^Quarry path, .*%$/);

    expect(queryHeading('Quarry path')).toBeOnTheScreen();
  });
});

test('walks without distance show hours, flat bars and no ranking', async () => {
  await renderTab('Totals', {
    routes: [buildRoute()],
    walks: [buildWalk(NO_PROFILE)],
  });

  expect(getFigure('Total hours')).toBe('2.2 h');
  expect(queryDrawing('bar-2026-03').props.height).toBe(0);
  expect(screen.getByText('No climbs yet')).toBeOnTheScreen();
  expect(screen.getByText(/^No distance yet/)).toBeOnTheScreen();
});

describe('Walking hours', () => {
  async function openWalkingHours() {
    await renderTotals();
    await pressButton(/^Total hours \d/);
  }

  test('shows this month, the average and the longest walk', async () => {
    await openWalkingHours();

    expect(
      ['This month', 'Average walk', 'Longest walk'].map(getFigure),
    ).toEqual(['1.9 h', '3:02', '5:00']);
  });

  test('shows hours by year', async () => {
    await openWalkingHours();

    expect(getLabels(/^\d{4}, /)).toEqual([
      '2026, 4 hours 5 minutes',
      '2024, 5 hours 0 minutes',
    ]);
  });

  test('ranks the routes by hours', async () => {
    await openWalkingHours();

    expect(getLabels(/%$/)).toEqual([
      'Quarry path, 5 hours 0 minutes, 55%',
      'Ridge loop, 4 hours 5 minutes, 45%',
    ]);
  });

  test('Longest walk opens that walk', async () => {
    await openWalkingHours();

    await pressButton(/^Longest walk \d/);

    expect(queryButton('Date, Sun 1 Dec 2024')).toBeOnTheScreen();
  });
});
