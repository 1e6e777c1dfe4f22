import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { buildWaypoint } from '../support/factories';
import { relaunchApp } from '../support/renderApp';
import {
  getAlerts,
  getFieldValue,
  getFigure,
  getLabels,
  getWaypointRows,
  queryButton,
  queryHeading,
} from '../support/screenQueries';
import { AMERICAN_LOCALE, GERMAN_LOCALE } from '../support/fakeServices';
import {
  enterText,
  openTab,
  pressButton,
  pressElement,
  pressRadio,
} from '../support/userActions';
import {
  buildRidgeLoop,
  buildWalkedRidgeLoop,
  renderRouteDetail,
  renderTab,
} from '../support/userFlows';

const EXPORT_FILE_NAME = 'ridgebook-2026-04-15.json';

describe('units', () => {
  test('a device in a non-metric region starts in imperial', async () => {
    await renderTab('Settings', { locale: AMERICAN_LOCALE });

    expect(
      screen.getByRole('radio', { name: 'Imperial (mi, ft)' }),
    ).toBeChecked();
  });

  test('screens that are already open follow at once', async () => {
    await renderTab('Totals', buildWalkedRidgeLoop());
    await openTab('Settings');

    await pressRadio('Imperial (mi, ft)');

    await openTab('Totals');
    expect(getLabels(/%$/)).toEqual(['Ridge loop, 9.94 miles, 100%']);
    await openTab('Routes');
    expect(screen.getByText('4.97 mi')).toBeOnTheScreen();
  });

  test('the choice survives a relaunch', async () => {
    const services = await renderTab('Settings', buildRidgeLoop());
    await pressRadio('Imperial (mi, ft)');

    await relaunchApp(services);

    expect(screen.getByText('4.97 mi')).toBeOnTheScreen();
  });

  test('a failed write keeps the old units and shows the toast', async () => {
    const { settingsStorage } = await renderTab('Settings');
    settingsStorage.setItem.mockRejectedValue(new Error('Disk full'));

    await pressRadio('Imperial (mi, ft)');

    expect(screen.getByRole('radio', { name: 'Metric (km, m)' })).toBeChecked();
    expect(getAlerts()).toEqual(["Couldn't save — try again"]);
  });
});

test('Dark reaches the text, the status bar and native dialogs', async () => {
  const { applyAppearance } = await renderTab('Settings');

  await pressRadio('Dark');

  expect(queryHeading('Settings')).toHaveStyle({ color: '#F9FAFB' });
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'light-content',
  );
  expect(applyAppearance).toHaveBeenLastCalledWith('dark');
});

test('the privacy statement rules out location and network use', async () => {
  await renderTab('Settings');

  expect(
    screen.getByText(/never uses your location and never uses the network/),
  ).toBeOnTheScreen();
});

describe('a German device', () => {
  test('shows figures in its number format', async () => {
    await renderTab('Totals', {
      ...buildWalkedRidgeLoop(),
      locale: GERMAN_LOCALE,
    });

    expect(
      ['Total distance', 'Total ascent', 'Total hours'].map(getFigure),
    ).toEqual(['16,00 km', '1.160 m', '4,1 h']);
  });

  test('prefills a decimal comma', async () => {
    await renderRouteDetail({
      waypoints: [buildWaypoint({ distanceM: 4300 })],
      locale: GERMAN_LOCALE,
    });

    await pressElement(getWaypointRows()[0]);

    expect(getFieldValue('Distance from start')).toBe('4,3');
  });
});

describe('Export all data', () => {
  test('is disabled while there are no routes', async () => {
    await renderTab('Settings');

    expect(
      queryButton('Export all data, Nothing to export yet'),
    ).toBeDisabled();
  });

  test('shares a file that holds every row', async () => {
    const dataSet = buildWalkedRidgeLoop();
    const { files } = await renderTab('Settings', dataSet);

    await pressButton('Export all data');

    const [[, text]] = files.writeExport.mock.calls;
    expect(JSON.parse(text)).toMatchObject({
      ...dataSet,
      walks: expect.arrayContaining(dataSet.walks),
    });
    expect(files.shareExport).toHaveBeenCalledWith(EXPORT_FILE_NAME);
  });

  test('a failed share shows a message and deletes the file', async () => {
    const { files } = await renderTab('Settings', buildRidgeLoop());
    files.shareExport.mockRejectedValue(new Error('No receiver'));

    await pressButton('Export all data');

    expect(getAlerts()).toEqual(["Couldn't export — try again"]);
    expect(files.deleteExport).toHaveBeenCalledWith(EXPORT_FILE_NAME);
  });

  test('a share sheet that never settles does not block the next export', async () => {
    const { files } = await renderTab('Settings', buildRidgeLoop());
    files.shareExport.mockReturnValue(new Promise(() => undefined));
    await pressButton('Export all data');

    await pressButton('Export all data');

    expect(files.shareExport).toHaveBeenCalledTimes(2);
  });
});

describe('Delete all data', () => {
  async function openConfirmation(text = 'DELETE') {
    const services = await renderTab('Settings', {
      ...buildWalkedRidgeLoop(),
      settings: { units: 'imperial' },
    });
    await pressButton('Delete all data');
    await enterText('Type DELETE to confirm', text);
    return services;
  }

  test('is disabled until DELETE is typed', async () => {
    await openConfirmation('DELET');

    expect(queryButton('Delete everything')).toBeDisabled();
  });

  test('returns the app to a fresh install', async () => {
    const { database } = await openConfirmation();

    await pressButton('Delete everything');

    expect(queryHeading('No routes yet')).toBeOnTheScreen();
    expect(database.getDataSet()).toEqual({
      routes: [],
      waypoints: [],
      walks: [],
    });
    await openTab('Settings');
    expect(screen.getByRole('radio', { name: 'Metric (km, m)' })).toBeChecked();
  });

  test('Export first shares the data and keeps the sheet', async () => {
    const { files } = await openConfirmation();

    await pressButton('Export first');

    expect(files.shareExport).toHaveBeenCalledWith(EXPORT_FILE_NAME);
    expect(queryHeading('Delete all data?')).toBeOnTheScreen();
  });

  test('a failed write keeps the sheet and shows the toast', async () => {
    const { database } = await openConfirmation();
    database.failures.write = true;

    await pressButton('Delete everything');

    expect(queryHeading('Delete all data?')).toBeOnTheScreen();
    expect(getAlerts()).toEqual(["Couldn't delete your data — try again"]);
  });
});

test('after an export, Delete all data says that its copy stays', async () => {
  await renderTab('Settings', buildRidgeLoop());

  await pressButton('Export all data');

  expect(
    queryButton(/^Delete all data, .*export, which stays for a day/),
  ).toBeOnTheScreen();
});
