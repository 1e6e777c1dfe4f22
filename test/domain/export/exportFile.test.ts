import {
  parseExport,
  serializeExport,
} from '../../../src/domain/export/exportFile';
import { getDefaultSettings } from '../../../src/domain/settings';
import { buildWaypoint } from '../../support/factories';
import {
  changeExport,
  changeExportRow,
  VERSION_1_EXPORT,
} from '../exportFixture';

const DEFAULT_SETTINGS = getDefaultSettings(true);

function parseText(text: string) {
  return parseExport(text, DEFAULT_SETTINGS, jest.fn());
}

test('a version 1 export loads every row', () => {
  const { routes, waypoints, walks } = JSON.parse(VERSION_1_EXPORT);

  expect(parseText(VERSION_1_EXPORT).value).toEqual({
    dataSet: { routes, waypoints, walks },
    settings: { units: 'imperial', routeSort: 'name', appearance: 'dark' },
  });
});

test('an export is written in the version 1 format', () => {
  const text = serializeExport(
    parseText(VERSION_1_EXPORT).value!,
    new Date('2026-10-18T09:30:00.000Z'),
  );

  expect(JSON.parse(text)).toEqual(JSON.parse(VERSION_1_EXPORT));
});

test.each([
  ['a future date', changeExportRow('walks', 0, { date: '2099-01-01' })],
  ['a leap day', changeExportRow('walks', 0, { date: '2024-02-29' })],
  [
    'more decimals than can be typed',
    changeExportRow('waypoints', 0, { heightM: 12.345 }),
  ],
  [
    'a near-duplicate distance',
    changeExportRow('waypoints', 1, { distanceM: 0.1 }),
  ],
  [
    'values at the limits',
    changeExportRow('waypoints', 2, { distanceM: 500_000, heightM: 9000 }),
  ],
  [
    'a name of 60 emoji',
    changeExportRow('routes', 0, { name: '🥾'.repeat(60) }),
  ],
  ['no rows', changeExport({ routes: [], waypoints: [], walks: [] })],
  [
    '10,000 waypoints on a route',
    changeExport({
      waypoints: Array.from({ length: 10_000 }, (_, distanceM) =>
        buildWaypoint({ distanceM }),
      ),
    }),
  ],
])('a file with %s is valid', (_description, text) => {
  expect(parseText(text).error).toBeUndefined();
});

test('lengths are normalised to whole micrometres', () => {
  const text = changeExportRow('waypoints', 1, {
    distanceM: 2009.9999999999998,
  });

  expect(parseText(text).value?.dataSet.waypoints[1].distanceM).toBe(2010);
});

test('missing settings take the defaults', () => {
  expect(
    parseText(changeExport({ settings: undefined })).value?.settings,
  ).toEqual({
    units: 'metric',
    routeSort: 'lastWalked',
    appearance: 'system',
  });
});

test('an unreadable setting takes its default and leaves the others', () => {
  const text = changeExport({
    settings: { units: 'cubits', appearance: 'dark' },
  });

  expect(parseText(text).value?.settings).toEqual({
    units: 'metric',
    routeSort: 'lastWalked',
    appearance: 'dark',
  });
});
