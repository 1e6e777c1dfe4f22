import { screen } from '@testing-library/react-native';
import { buildRoute } from '../support/factories';
import { getAlerts, queryButton, queryHeading } from '../support/screenQueries';
import { enterText, openTab, pressButton } from '../support/userActions';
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

test('the sheet shows what the file holds before anything is written', async () => {
  const { database } = await selectFile(buildSelection());

  expect(
    screen.getByText('Holds 1 route, 5 waypoints and 2 walks'),
  ).toBeOnTheScreen();
  expect(database.getDataSet().routes).toEqual([]);
});

test("Restore on an empty phone shows the routes in the file's units", async () => {
  const { database } = await selectFile(buildSelection());

  await pressButton('Restore');

  expect(database.getDataSet()).toEqual(DATA_SET);
  expect(screen.getByText('4.97 mi')).toBeOnTheScreen();
});

test('a file that is already on the phone offers nothing to restore', async () => {
  await selectFile(buildSelection(), DATA_SET);

  expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
  expect(queryButton('Restore')).toBeNull();
});

test('the sheet names a route that differs on the phone', async () => {
  await selectFile(buildSelection(), {
    routes: [buildRoute({ name: 'High ridge' })],
  });

  expect(
    screen.getByText(/stays as it is on this phone: “High ridge”/),
  ).toBeOnTheScreen();
});

test('a failed write keeps the sheet and shows the toast', async () => {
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
