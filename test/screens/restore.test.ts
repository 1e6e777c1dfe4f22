import { screen } from '@testing-library/react-native';
import { groupByRoute } from '../../src/domain/routeRecord';
import { buildRoute } from '../support/factories';
import {
  getAlerts,
  getTexts,
  queryButton,
  queryHeading,
} from '../support/screenQueries';
import {
  enterText,
  openTab,
  pressButton,
  pressCheckbox,
} from '../support/userActions';
import { buildWalkedRidgeLoop, renderTab } from '../support/userFlows';

const DATA_SET = buildWalkedRidgeLoop();
const EXPORT_FILE = {
  format: 'ridgebook-export',
  version: 1,
  exportedAt: '2026-04-10T09:30:00.000Z',
  settings: { units: 'imperial', routeSort: 'name', appearance: 'system' },
  ...DATA_SET,
};

function buildSelection(text = JSON.stringify(EXPORT_FILE)) {
  return { status: 'read', fileName: 'walks.json', text };
}

async function selectFile(selection, storedDataSet = {}) {
  const services = await renderTab('Settings', storedDataSet);
  services.files.pickTextFile.mockResolvedValue(selection);
  await pressButton('Restore from export');
  return services;
}

test('cancelling the file picker opens nothing', async () => {
  await selectFile({ status: 'cancelled' });

  expect(queryHeading('Settings')).toBeOnTheScreen();
});

test('the screen shows what the file holds before anything is written', async () => {
  const { database } = await selectFile(buildSelection());

  expect(
    screen.getByText('Holds 1 route, 5 waypoints and 2 walks'),
  ).toBeOnTheScreen();
  expect(database.getDataSet().routes).toEqual([]);
});

test("Restore on an empty phone shows the routes in the file's units", async () => {
  const { database } = await selectFile(buildSelection());

  await pressButton('Restore');

  expect(groupByRoute(database.getDataSet())).toEqual(groupByRoute(DATA_SET));
  expect(screen.getByText('4.97 mi')).toBeOnTheScreen();
});

test('a file that is already on the phone offers nothing to restore', async () => {
  await selectFile(buildSelection(), DATA_SET);

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  expect(queryButton('Restore')).toBeNull();
});

describe('on a phone whose route has changed', () => {
  const STORED_DATA_SET = {
    routes: DATA_SET.routes,
    waypoints: DATA_SET.waypoints.slice(0, 4),
    walks: [{ ...DATA_SET.walks[0], durationS: 600 }],
  };

  beforeEach(() => selectFile(buildSelection(), STORED_DATA_SET));

  test('an addition is ticked, and each difference is not', () => {
    expect(
      screen
        .getAllByRole('checkbox')
        .map(row => [getTexts(row)[0], row.props.accessibilityState.checked]),
    ).toEqual([
      ['Ridge loop', false],
      ['2 Apr', true],
      ['10 Mar', false],
    ]);
  });

  test("a route's row has the phone's and the file's figures", () => {
    expect(
      getTexts(screen.getByRole('checkbox', { name: /^Ridge loop/ })).slice(2),
    ).toEqual([
      'Profile',
      '4 waypoints',
      '5 waypoints',
      'Length',
      '6.00 km',
      '8.00 km',
      'Descent',
      '200 m',
      '600 m',
    ]);
  });

  test("a walk's row has the phone's and the file's time", () => {
    expect(
      getTexts(screen.getByRole('checkbox', { name: /^10 Mar/ })).slice(2),
    ).toEqual(['Time', '0:10', '2:10']);
  });

  test('Restore applies only the ticked rows', async () => {
    await pressCheckbox(/^Ridge loop/);
    await pressCheckbox(/^2 Apr/);

    await pressButton('Restore');

    expect(
      queryButton(/^Ridge loop, Walked 1 time.*8 kilometres/),
    ).toBeOnTheScreen();
  });

  test('Restore is disabled when nothing is ticked', async () => {
    await pressCheckbox(/^2 Apr/);

    expect(queryButton('Restore')).toBeDisabled();
  });
});

test('of 500 new routes, only the rows near the viewport are rendered', async () => {
  const routes = Array.from({ length: 500 }, (_, index) =>
    buildRoute({ id: `route-${index}` }),
  );

  await selectFile(buildSelection(JSON.stringify({ ...EXPORT_FILE, routes })));

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(40);
});

test('a failed write keeps the screen and shows the toast', async () => {
  const { database } = await selectFile(buildSelection());
  database.failures.write = true;

  await pressButton('Restore');

  expect(queryButton('Restore')).toBeOnTheScreen();
  expect(getAlerts()).toEqual(["Couldn't save — try again"]);
});

test.each([
  ['truncated', buildSelection('{"format":"ridge'), /cut short or damaged/],
  [
    'foreign',
    buildSelection('{"type":"FeatureCollection"}'),
    /isn't a Ridgebook export/,
  ],
  [
    'newer',
    buildSelection(JSON.stringify({ ...EXPORT_FILE, version: 2 })),
    /newer version of Ridgebook/,
  ],
  [
    'large',
    { status: 'tooLarge', fileName: 'walks.json' },
    /larger than the 64 MB/,
  ],
])(
  'a %s file is rejected with its cause',
  async (_kind, selection, message) => {
    await selectFile(selection);

    expect(queryHeading("Can't restore this file")).toBeOnTheScreen();
    expect(getAlerts()).toEqual([expect.stringMatching(message)]);
  },
);

test('Choose another file replaces the error with the new file', async () => {
  const { files } = await selectFile(buildSelection(''));
  files.pickTextFile.mockResolvedValue(buildSelection());

  await pressButton('Choose another file');

  expect(queryButton('Restore')).toBeOnTheScreen();
});

test('export, Delete all data and Restore give identical rows', async () => {
  const { database, files } = await renderTab('Settings', DATA_SET);
  await pressButton('Export all data');
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
  files.pickTextFile.mockResolvedValue(
    buildSelection(files.writeExport.mock.calls[0][1]),
  );

  await openTab('Settings');
  await pressButton('Restore from export');
  await pressButton('Restore');

  const { walks, ...otherTables } = database.getDataSet();
  expect(otherTables).toEqual({
    routes: DATA_SET.routes,
    waypoints: DATA_SET.waypoints,
  });
  expect(new Set(walks)).toEqual(new Set(DATA_SET.walks));
});
