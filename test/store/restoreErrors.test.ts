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
    "The file's “walks” section is missing.",
  ],
  [
    'a section that is no list',
    changeExport({ routes: {} }),
    "The file's “routes” section must be a list.",
  ],
  ['a null row', changeExport({ walks: [null] }), 'Walk 1 must be a walk.'],
  [
    'a duplicate route id',
    changeExportRow('routes', 1, { id: 'route-1' }),
    'Two routes have the same id, “route-1”.',
  ],
  [
    'a duplicate waypoint id',
    changeExportRow('waypoints', 1, { id: 'waypoint-1' }),
    'Two waypoints have the same id, “waypoint-1”.',
  ],
  [
    'a duplicate walk id',
    changeExportRow('walks', 1, { id: 'walk-1' }),
    'Two walks have the same id, “walk-1”.',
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
    'Walk 1: date must be a real date, written as YYYY-MM-DD, but is "2026-02-30".',
  ],
  [
    'an out-of-range height',
    changeExportRow('waypoints', 1, { heightM: 9000.1 }),
    'Waypoint 2: heightM must be a number from -500 to 9000 metres, but is 9000.1.',
  ],
  [
    'a distance as text',
    changeExportRow('waypoints', 2, { distanceM: '8000' }),
    'Waypoint 3: distanceM must be a number from 0 to 500000 metres, but is "8000".',
  ],
  [
    'a duration of 0',
    changeExportRow('walks', 0, { durationS: 0 }),
    'Walk 1: durationS must be a number from 60 to 259200 whole seconds, but is 0.',
  ],
  [
    'unknown weather',
    changeExportRow('walks', 0, { weather: 'hail' }),
    'Walk 1: weather must be one of sunny, cloudy, rain, wind, snow, fog, but is "hail".',
  ],
  [
    'a missing snapshot',
    changeExportRow('walks', 0, { routeDescentM: undefined }),
    'Walk 1: routeDescentM is missing.',
  ],
  [
    'a blank name',
    changeExportRow('routes', 0, { name: ' ' }),
    'Route 1: name must not be empty, but is " ".',
  ],
  [
    'a name of 61 characters',
    changeExportRow('routes', 0, { name: 'a'.repeat(61) }),
    'Route 1: name must be 60 characters or fewer.',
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
    preview: {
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

  expect(getState().restore?.preview).toEqual({
    error:
      "The file couldn't be read. It may be empty, or not on this phone yet.",
  });
});
