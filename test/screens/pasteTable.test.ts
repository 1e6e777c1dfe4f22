import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { readTableFixture } from '../domain/table/tableSteps';
import { renderApp } from '../support/renderApp';
import {
  getAlerts,
  getFieldValue,
  getFigure,
  queryButton,
  queryHeading,
  sortByListPosition,
} from '../support/screenQueries';
import {
  enterText,
  pressButton,
  pressRadio,
  selectOption,
} from '../support/userActions';
import {
  addRoute,
  renderRouteDetail,
  selectMenuItem,
} from '../support/userFlows';

async function pasteTable(text: string, options = {}) {
  const services = await renderRouteDetail({ waypoints: [], ...options });
  await pressButton(/^Paste a table/);
  await enterText('Table', text);
  await pressButton('Continue');
  return services;
}

function getRouteFigures() {
  return ['Length', 'Ascent', 'Descent'].map(getFigure);
}

test.each([
  ['spreadsheet.tsv', 'metric', 5, ['12.60 km', '894 m', '864 m']],
  ['german.csv', 'metric', 5, ['11.35 km', '1,051 m', '1,029 m']],
  ['website.md', 'milesAndMetres', 4, ['14.00 mi', '1,448 m', '263 m']],
  ['guidebook.txt', 'imperial', 5, ['7.00 mi', '3,320 ft', '180 ft']],
  ['trail-mileage.csv', 'imperial', 3, ['15.60 mi', '3,426 ft', '3,630 ft']],
  ['no-header.txt', 'metric', 4, ['9.71 km', '421 m', '67 m']],
])(
  '%s gives its figures in %s units',
  async (fileName, units, waypointCount, figures) => {
    await pasteTable(readTableFixture(fileName), { settings: { units } });

    await pressButton(`Add ${waypointCount} waypoints`);

    expect(getRouteFigures()).toEqual(figures);
  },
);

test('legs.tsv adds nothing until the user says that its distances are legs', async () => {
  await pasteTable(readTableFixture('legs.tsv'));
  expect(queryButton(/^Add/)).toBeDisabled();

  await pressRadio('From previous');
  await pressButton('Add 4 waypoints');

  expect(getRouteFigures()).toEqual(['3.50 km', '550 m', '50 m']);
});

test.each([
  [
    'spreadsheet.tsv',
    [
      'Line 6 has no height',
      'Line 10 has no height',
      'Line 1 is a title, not a waypoint',
    ],
  ],
  ['trail-mileage.csv', ['Line 4 repeats the distance of line 3']],
  ['guidebook.txt', ['Line 5 has its name shortened']],
])(
  '%s lists the lines that it leaves out or changes',
  async (fileName, expected) => {
    await pasteTable(readTableFixture(fileName));

    expect(
      sortByListPosition(screen.getAllByText(/^Line \d/)).map(line =>
        line.children.join(''),
      ),
    ).toEqual(expected);
  },
);

test('another column can be chosen', async () => {
  await pasteTable(readTableFixture('website.md'));

  await selectOption('Height', 'Gain so far');

  expect(
    screen.getByLabelText(/Route ascent 1,448 metres, descent 0 metres/),
  ).toBeOnTheScreen();
});

test('another unit can be chosen', async () => {
  await pasteTable('0\t100\n2\t400');

  await pressRadio('mi');

  expect(screen.getByLabelText(/^Length 3.22 kilometres/)).toBeOnTheScreen();
});

test.each(['Edit table', 'Back'])(
  '%s returns to the unchanged text',
  async name => {
    const text = readTableFixture('german.csv');
    await pasteTable(text);

    await pressButton(name);

    expect(getFieldValue('Table')).toBe(text);
  },
);

test('Undo removes every added waypoint', async () => {
  const { database } = await pasteTable(readTableFixture('german.csv'));
  await pressButton('Add 5 waypoints');

  await pressButton('Undo');

  expect(database.getDataSet().waypoints).toEqual([]);
});

test('text without a table keeps the sheet and says why', async () => {
  await pasteTable('A fine day out');

  expect(getAlerts()).toEqual([
    expect.stringMatching(/^That doesn't look like a table/),
  ]);
});

test('a failed write keeps the table', async () => {
  const { database } = await pasteTable('0\t100\n2\t400');
  database.failures.write = true;

  await pressButton('Add 2 waypoints');

  expect(queryHeading('Check the table')).toBeOnTheScreen();
});

describe('Share as a table', () => {
  test('hands the route to the share sheet', async () => {
    const { files } = await renderRouteDetail();

    await selectMenuItem('Share as a table');

    expect(files.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/^Ridge loop\n.*\n8 km \| 100 m$/s),
    );
  });

  test('reports a failure', async () => {
    const { files } = await renderRouteDetail();
    files.shareText.mockRejectedValue(new Error('No activity'));

    await selectMenuItem('Share as a table');

    expect(getAlerts()).toEqual(["Couldn't share — try again"]);
  });
});

test('a table of 55 rows takes five taps and the paste from the Routes tab', async () => {
  const { database } = await renderApp();

  await addRoute('Long way');
  await pressButton(/^Paste a table/);
  await enterText(
    'Table',
    range(55)
      .map(index => `${index}\t${100 + index}`)
      .join('\n'),
  );
  await pressButton('Continue');
  await pressButton('Add 55 waypoints');

  expect(database.getDataSet().waypoints).toHaveLength(55);
});
