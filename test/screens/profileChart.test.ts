import { screen } from '@testing-library/react-native';
import { buildWaypoint, buildWaypoints } from '../support/factories';
import { advanceTime, onCommit } from '../support/renderApp';
import {
  findRenderedElements,
  getFieldValue,
  getFigure,
  getTexts,
  getWaypointRows,
  queryDrawing,
  queryHeading,
} from '../support/screenQueries';
import {
  performAccessibilityAction,
  performPan,
  pressButton,
  pressCheckbox,
} from '../support/userActions';
import { addWaypoints, renderRouteDetail } from '../support/userFlows';

/** Positions on a 390 pt phone near the waypoints at 0, 2, 4 and 8 km. */
const START_X = 0;
const SECOND_X = 120;
const THIRD_X = 195;
const END_X = 390;

function slideTo(x: number) {
  return performPan('chart-slide', { x });
}

function getReadout() {
  return getTexts(screen.getByRole('adjustable'));
}

describe('figures', () => {
  const FIGURE_LABELS = [
    'Length',
    'Ascent',
    'Descent',
    'High point',
    'Low point',
  ];

  test.each([
    {
      kind: 'one waypoint',
      heightsM: [120],
      figures: ['—', '—', '—', '120 m', '120 m'],
    },
    {
      kind: 'a flat route',
      heightsM: [80, 80],
      figures: ['2.00 km', '0 m', '0 m', '80 m', '80 m'],
    },
  ])('$kind', async ({ heightsM, figures }) => {
    await renderRouteDetail({ waypoints: buildWaypoints({ heightsM }) });

    expect(FIGURE_LABELS.map(getFigure)).toEqual(figures);
  });

  test('rising and falling legs differ in colour', async () => {
    await renderRouteDetail();

    expect(queryDrawing('rising-legs').props.stroke).not.toEqual(
      queryDrawing('falling-legs').props.stroke,
    );
  });
});

describe('sliding', () => {
  test('reads out the nearest waypoint with ascent and descent so far', async () => {
    await renderRouteDetail();

    await slideTo(THIRD_X);

    expect(getReadout()).toEqual([
      '200 m · 4.00 km',
      'Waypoint 3',
      'So far',
      '280 m',
      '200 m',
    ]);
  });

  test("reads out a waypoint's name", async () => {
    await renderRouteDetail({
      waypoints: [
        buildWaypoint(),
        buildWaypoint({ distanceM: 2000, label: 'Cairn' }),
      ],
    });

    await slideTo(END_X);

    expect(getReadout()).toContain('Cairn');
  });

  test('commits once for each waypoint crossed', async () => {
    await renderRouteDetail();
    onCommit.mockClear();

    for (const x of [
      START_X,
      START_X + 5,
      SECOND_X,
      SECOND_X + 5,
      SECOND_X + 10,
      THIRD_X,
    ]) {
      await slideTo(x);
    }

    expect(onCommit).toHaveBeenCalledTimes(3);
  });

  test('renders neither the chart nor the rest of the screen', async () => {
    await renderRouteDetail();

    const renderedElements = await findRenderedElements(() => slideTo(THIRD_X));

    const readoutElements = screen
      .getByTestId('chart-readout')
      .findAll(() => true);
    expect(renderedElements).not.toHaveLength(0);
    expect(
      renderedElements.every(element => readoutElements.includes(element)),
    ).toBe(true);
    expect(renderedElements.includes(queryDrawing('profile-chart'))).toBe(
      false,
    );
  });

  test('the readout opens its waypoint in the editor', async () => {
    await renderRouteDetail();
    await slideTo(THIRD_X);

    await pressButton('Edit this waypoint');

    expect(getFieldValue('Distance from start')).toBe('4');
  });

  test('an edit clears the selection', async () => {
    await renderRouteDetail();
    await slideTo(THIRD_X);

    await addWaypoints(['1', '300']);

    expect(getReadout()[0]).toBe(
      'Slide along the profile to read each waypoint',
    );
  });
});

describe('Ascent and descent', () => {
  async function openSlopes(tile = /^Ascent \d/) {
    await renderRouteDetail();
    await pressButton(tile);
  }

  test.each([/^Ascent \d/, /^Descent \d/])(
    'the tile %s lists every climb and descent in order',
    async tile => {
      await openSlopes(tile);

      expect(screen.getAllByRole('checkbox').map(getTexts)).toEqual([
        ['0.00 – 2.00 km', '280 m', '14% average · steepest 14%'],
        ['2.00 – 4.00 km', '200 m', '10% average · steepest 10%'],
        ['4.00 – 6.00 km', '300 m', '15% average · steepest 15%'],
        ['6.00 – 8.00 km', '400 m', '20% average · steepest 20%'],
      ]);
    },
  );

  test('tapping a row highlights it on the chart', async () => {
    await openSlopes();

    await pressCheckbox(/climb of 300 metres/);

    expect(
      screen.getByRole('checkbox', { checked: true }),
    ).toHaveAccessibleName(/climb of 300 metres/);
    expect(queryDrawing('highlighted-slope')).toBeOnTheScreen();
  });

  test('tapping it again removes the highlight', async () => {
    await openSlopes();
    await pressCheckbox(/climb of 300 metres/);

    await pressCheckbox(/climb of 300 metres/);

    expect(queryDrawing('highlighted-slope')).toBeNull();
  });
});

test('Ascent and descent shows the placeholder when its route loses its profile', async () => {
  const { database } = await renderRouteDetail({
    waypoints: buildWaypoints({ heightsM: [100, 400] }),
  });
  const resumeWrites = database.suspendWrites();
  await performAccessibilityAction(getWaypointRows()[1], 'delete');
  await pressButton(/^Ascent \d/);

  resumeWrites();
  await advanceTime();

  expect(queryHeading('Ascent and descent')).toBeOnTheScreen();
  expect(screen.getByText(/^No profile yet/)).toBeOnTheScreen();
});

test('Ascent and descent says when the rounded climbs miss the ascent', async () => {
  await renderRouteDetail({
    waypoints: buildWaypoints({ heightsM: [100, 110.4, 100.4, 110.8] }),
  });

  await pressButton(/^Ascent \d/);

  expect(
    screen.getByText(
      'Each climb is rounded, so they add up to 1 m less than the total ascent.',
    ),
  ).toBeOnTheScreen();
});
