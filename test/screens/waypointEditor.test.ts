import { screen } from '@testing-library/react-native';
import { buildWaypoint, buildWaypoints } from '../support/factories';
import {
  getAlerts,
  getFieldValue,
  getFigure,
  getLabels,
  getLastFocusedLabel,
  getTexts,
  getWaypointDistances,
  getWaypointRows,
  queryButton,
  queryDrawing,
  queryHeading,
} from '../support/screenQueries';
import {
  enterText,
  pressButton,
  pressElement,
  submitField,
} from '../support/userActions';
import { fillWaypoint, renderRouteDetail } from '../support/userFlows';

const DISTANCE = 'Distance from start';
const HEIGHT = 'Height';
const NAME = 'Name (optional)';

async function openNewWaypoint(options = {}) {
  const services = await renderRouteDetail({
    waypoints: [buildWaypoint()],
    ...options,
  });
  await pressButton('Add waypoint');
  return services;
}

/** Opens the waypoint at 2,000 m, which is 500 m high. */
async function openStoredWaypoint(options = {}) {
  const services = await renderRouteDetail({
    waypoints: [buildWaypoint({ distanceM: 2000, heightM: 500 })],
    ...options,
  });
  await pressElement(getWaypointRows()[0]);
  return services;
}

describe('adding', () => {
  test('the first waypoint starts at 0, with the focus on its height', async () => {
    await openNewWaypoint({ waypoints: [] });

    expect(screen.getByLabelText(DISTANCE)).toHaveDisplayValue('0');
    expect(screen.getByLabelText(HEIGHT)).toHaveProp('autoFocus', true);
  });

  test('Save closes the sheet and lists the waypoint with its name and rise', async () => {
    await openNewWaypoint();
    await fillWaypoint('4,3', '1,200');
    await enterText(NAME, 'Summit cairn');

    await pressButton('Save');

    expect(getLabels(/Summit cairn/)).toEqual([
      '4.3 kilometres, Summit cairn, height 1,200 metres, up 1,080 metres, leg of 4.3 kilometres, 25%, high point',
    ]);
  });

  test('Save and add next empties the sheet and returns the focus to distance', async () => {
    await openNewWaypoint({ waypoints: [] });
    await enterText(HEIGHT, '120');
    await enterText(NAME, 'Car park');

    await pressButton('Save and add next');

    expect([DISTANCE, HEIGHT, NAME].map(getFieldValue)).toEqual(['', '', '']);
    expect(getAlerts()).toEqual([]);
    expect(getLastFocusedLabel()).toBe(DISTANCE);
  });

  test('the return key moves from distance to height', async () => {
    await openNewWaypoint();

    await submitField(DISTANCE);

    expect(getLastFocusedLabel()).toBe(HEIGHT);
  });

  test('the return key in height saves and keeps the sheet', async () => {
    const { database } = await openNewWaypoint();
    await fillWaypoint('2', '400');

    await submitField(HEIGHT);

    expect(database.getDataSet().waypoints).toHaveLength(2);
    expect(queryHeading('Add waypoint')).toBeOnTheScreen();
  });

  test('the ± button gives a height below sea level', async () => {
    await openNewWaypoint();
    await fillWaypoint('2', '168');

    await pressButton('Plus or minus');
    await pressButton('Save');

    expect(getFigure('Low point')).toBe('-168 m');
  });
});

describe('the km | m switch', () => {
  test('converts a prefilled distance', async () => {
    await openStoredWaypoint();

    await pressButton('km, switch to metres');

    expect(getFieldValue(DISTANCE)).toBe('2000');
  });

  test('converts a prefilled distance that was typed over and restored', async () => {
    await renderRouteDetail();
    await pressButton(/^2 kilometres/);
    await enterText('Distance from start', '25');
    await enterText('Distance from start', '2');

    await pressButton('km, switch to metres');

    expect(getFieldValue('Distance from start')).toBe('2000');
  });

  test('leaves typed text as it is', async () => {
    const { database } = await openNewWaypoint();
    await fillWaypoint('2000', '400');

    await pressButton('km, switch to metres');
    await pressButton('Save');

    expect(database.getDataSet().waypoints[1].distanceM).toBe(2000);
  });

  test('is kept for the next sheet', async () => {
    await openNewWaypoint();
    await pressButton('km, switch to metres');
    await pressButton('Close');

    await pressButton('Add waypoint');

    expect(queryButton('m, switch to kilometres')).toBeOnTheScreen();
  });
});

describe('errors', () => {
  test.each([
    ['', '', ['Enter a distance', 'Enter a height']],
    ['2000', '400', ['Up to 500 km. For 2,000 m, switch to m']],
    [
      '1.2.3',
      '9001',
      ['Enter a number of kilometres', 'Enter -500 to 9,000 m'],
    ],
  ])(
    'distance "%s" and height "%s" are rejected',
    async (distance, height, messages) => {
      const { database } = await openNewWaypoint();
      await fillWaypoint(distance, height);

      await pressButton('Save');

      expect(getAlerts()).toEqual(messages);
      expect(database.getDataSet().waypoints).toHaveLength(1);
    },
  );

  test('an error clears when its field is corrected', async () => {
    await openNewWaypoint();
    await pressButton('Save');

    await enterText(DISTANCE, '2');

    expect(getAlerts()).toEqual(['Enter a height']);
  });
});

describe('imperial', () => {
  const settings = { units: 'imperial' };

  test('miles and feet are stored as metres', async () => {
    const { database } = await openNewWaypoint({ settings });
    await fillWaypoint('1', '5,280');

    await pressButton('Save');

    expect(database.getDataSet().waypoints[1]).toMatchObject({
      distanceM: 1609.344,
      heightM: 1609.344,
    });
  });

  test('untouched fields keep their stored values', async () => {
    const { database } = await openStoredWaypoint({ settings });
    await enterText(NAME, 'Col');

    await pressButton('Save');

    expect(database.getDataSet().waypoints).toMatchObject([
      { distanceM: 2000, heightM: 500, label: 'Col' },
    ]);
  });
});

describe('the preview', () => {
  test('names the previous waypoint and shows both running totals', async () => {
    await openNewWaypoint({
      waypoints: buildWaypoints({ heightsM: [120, 400] }),
    });

    await fillWaypoint('4', '200');

    expect(getTexts(screen.getByLabelText(/Route ascent/))).toEqual([
      'After 2.00 km · 400 m',
      '280 m',
      '200 m',
    ]);
  });

  test('redraws as the height is typed', async () => {
    await openNewWaypoint();
    await fillWaypoint('2', '400');
    const risingPath = queryDrawing('draft-legs').props.d;

    await enterText(HEIGHT, '40');

    expect(queryDrawing('draft-legs').props.d).not.toBe(risingPath);
  });
});

test('changing a distance moves the waypoint in the list', async () => {
  await renderRouteDetail({
    waypoints: buildWaypoints({ heightsM: [120, 400, 200] }),
  });
  await pressButton(/^2 kilometres, height/);
  await enterText(DISTANCE, '5');

  await pressButton('Save');

  expect(getWaypointDistances()).toEqual(['0.00 km', '4.00 km', '5.00 km']);
});
