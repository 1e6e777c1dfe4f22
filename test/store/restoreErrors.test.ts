import { pickRestoreFile } from '../../src/store/restoreThunks';
import {
  changeExport,
  changeExportRow,
  VERSION_1_EXPORT,
} from '../domain/exportFixture';
import { buildWaypoint } from '../support/factories';
import { pickFile } from './restoreSteps';
import { getRows, RIDGE_LOOP, startTestStore } from './testStore';

const FOREIGN_MESSAGE =
  "This isn't a Ridgebook export. Exports have names like ridgebook-2026-10-18.json.";

test.each([
  ['no content', ' \n', 'The file is empty.'],
  [
    'its end missing',
    VERSION_1_EXPORT.slice(0, 900),
    'The file is cut short or damaged. Export it again, or use another copy.',
  ],
  ['XML', '<?xml version="1.0"?><gpx/>', FOREIGN_MESSAGE],
  ["another app's JSON", '{"version":1,"routes":[]}', FOREIGN_MESSAGE],
  ['only null', 'null', FOREIGN_MESSAGE],
  [
    'a newer version',
    changeExport({ version: 2, routes: {} }),
    'This export comes from a newer version of Ridgebook. Update the app, then try again.',
  ],
  [
    'no version',
    changeExport({ version: undefined }),
    "The file's version number is missing or damaged.",
  ],
  [
    'no walks section',
    changeExport({ walks: undefined }),
    "The file's list of walks is missing.",
  ],
  [
    'a section that is no list',
    changeExport({ routes: {} }),
    "The file's list of routes is damaged.",
  ],
  [
    'a null row',
    changeExport({ walks: [null] }),
    'Walk 1 in the file is empty or damaged.',
  ],
  [
    'a duplicate route id',
    changeExportRow('routes', 1, { id: 'route-1' }),
    'Two routes have the same id, “route-1”. The second is “Ötscher 🥾”.',
  ],
  [
    'a duplicate waypoint id',
    changeExportRow('waypoints', 1, { id: 'waypoint-1' }),
    'Two waypoints have the same id, “waypoint-1”. The second is on “Ridge loop”.',
  ],
  [
    'a duplicate walk id',
    changeExportRow('walks', 1, { id: 'walk-1' }),
    'Two walks have the same id, “walk-1”. The second is on “Ötscher 🥾”.',
  ],
  [
    'a duplicate distance',
    changeExportRow('waypoints', 0, { distanceM: 8000 }),
    '“Ridge loop” has two waypoints at the same distance, 8000 metres.',
  ],
  [
    'distances equal to the micrometre',
    changeExportRow('waypoints', 0, { distanceM: 7999.9999999 }),
    '“Ridge loop” has two waypoints at the same distance, 8000 metres.',
  ],
  [
    'an orphan walk',
    changeExportRow('walks', 1, { routeId: 'unknown' }),
    "Walk 2 belongs to a route that isn't in the file.",
  ],
  [
    'an orphan waypoint',
    changeExportRow('waypoints', 2, { routeId: 'unknown' }),
    "Waypoint 3 belongs to a route that isn't in the file.",
  ],
  [
    '30 February',
    changeExportRow('walks', 0, { date: '2026-02-30' }),
    'In walk 1, on “Ridge loop”, the date must be a real date, written as YYYY-MM-DD, but is "2026-02-30".',
  ],
  [
    'an out-of-range height',
    changeExportRow('waypoints', 1, { heightM: 9000.1 }),
    'In waypoint 2, on “Ridge loop”, the height must be a number from -500 to 9000 metres, but is 9000.1.',
  ],
  [
    'a distance as text',
    changeExportRow('waypoints', 2, { distanceM: '8000' }),
    'In waypoint 3, on “Ridge loop”, the distance must be a number from 0 to 500000 metres, but is "8000".',
  ],
  [
    'a duration of 0',
    changeExportRow('walks', 0, { durationS: 0 }),
    'In walk 1, on “Ridge loop”, the duration must be a whole number from 60 to 259200 seconds, but is 0.',
  ],
  [
    'unknown weather',
    changeExportRow('walks', 0, { weather: 'hail' }),
    'In walk 1, on “Ridge loop”, the weather must be one of sunny, cloudy, rain, wind, snow, fog, but is "hail".',
  ],
  [
    'a missing snapshot',
    changeExportRow('walks', 0, { routeDescentM: undefined }),
    'In walk 1, on “Ridge loop”, the descent is missing.',
  ],
  [
    'a blank name',
    changeExportRow('routes', 0, { name: ' ' }),
    'In route 1, the name must not be empty, but is " ".',
  ],
  [
    'a name of 61 characters',
    changeExportRow('routes', 0, { name: 'a'.repeat(61) }),
    'In route 1, the name must be 60 characters or fewer.',
  ],
  [
    'a name nested 10,000 deep',
    changeExportRow('routes', 0, { name: 'NESTED' }).replace(
      '"NESTED"',
      '['.repeat(10_000) + ']'.repeat(10_000),
    ),
    'In route 1, the name must be text.',
  ],
  [
    '200,000 empty walks',
    changeExport({ walks: new Array(200_000).fill({}) }),
    'In walk 1, the id is missing.',
  ],
  [
    '10,001 waypoints on a route',
    changeExport({
      waypoints: Array.from({ length: 10_001 }, (_, distanceM) =>
        buildWaypoint({ distanceM }),
      ),
    }),
    '“Ridge loop” has 10001 waypoints, and a route can have up to 10000.',
  ],
])(
  'a file with %s gets its own message and changes nothing',
  async (_fault, text, error) => {
    const store = await startTestStore({ dataSet: RIDGE_LOOP });
    const rowsBefore = getRows(store);

    expect(await pickFile(store, text)).toEqual({ error });
    expect(getRows(store)).toEqual(rowsBefore);
  },
);

test('a file over 64 MB is rejected with the limit', async () => {
  const { dispatch, getState, services } = await startTestStore();
  const pickTextFile = jest
    .spyOn(services.files, 'pickTextFile')
    .mockResolvedValue({ status: 'tooLarge', fileName: 'video.mp4' });

  await dispatch(pickRestoreFile());

  expect(pickTextFile).toHaveBeenCalledWith(67_108_864);
  expect(getState().restore).toEqual({
    fileName: 'video.mp4',
    content: {
      error: 'The file is larger than the 64 MB that Ridgebook can restore.',
    },
  });
});

test('a file that cannot be read is reported', async () => {
  const { dispatch, getState, services } = await startTestStore();
  jest
    .spyOn(services.files, 'pickTextFile')
    .mockRejectedValue(new Error('EIO'));

  await dispatch(pickRestoreFile());

  expect(getState().restore?.content).toEqual({
    error:
      "The file couldn't be read. It may be empty, or not on this phone yet.",
  });
});

test('a file that is not UTF-8 is reported as such', async () => {
  const { dispatch, getState, services } = await startTestStore();
  services.files.pickTextFile.mockRejectedValue(new URIError('Malformed'));

  await dispatch(pickRestoreFile());

  expect(getState().restore?.content.error).toMatch(
    /^This file isn't UTF-8 text/,
  );
});
