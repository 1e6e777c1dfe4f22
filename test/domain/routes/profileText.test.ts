import { computeProfileStats } from '../../../src/domain/routes/profile';
import {
  describeProfile,
  formatPointDistance,
  describeWaypoint,
} from '../../../src/domain/routes/profileText';
import { buildWaypoint, buildWaypoints } from '../../support/factories';
import { imperialFormatter, metricFormatter, toPlainText } from '../formatters';

const WAYPOINTS = buildWaypoints({ heightsM: [120, 400, 200, 500, 100] });

test('only rows whose distances would look equal show a third decimal', () => {
  const points = buildWaypoints({
    heightsM: [0, 0, 0, 0],
    distancesM: [0, 1995.58656, 2000, 4000],
  });

  expect(
    points.map(
      (_, index) => formatPointDistance(points, index, imperialFormatter).value,
    ),
  ).toEqual(['0.00', '1.240', '1.243', '2.49']);
});

test('a profile is described with its units in words', () => {
  expect(
    describeProfile(WAYPOINTS, computeProfileStats(WAYPOINTS), metricFormatter),
  ).toBe(
    '8 kilometres, ascent 580 metres, descent 600 metres, highest 500 metres at 6 kilometres',
  );
});

test('a route without a profile says so', () => {
  expect(describeProfile([], computeProfileStats([]), metricFormatter)).toBe(
    'No profile yet',
  );
});

describe('a readout', () => {
  test("has the waypoint's height and distance", () => {
    expect(
      toPlainText(describeWaypoint(WAYPOINTS, 3, metricFormatter).position),
    ).toBe('500 m · 6.00 km');
  });

  test('has the ascent and descent so far', () => {
    expect(describeWaypoint(WAYPOINTS, 3, metricFormatter)).toMatchObject({
      ascentM: 580,
      descentM: 200,
    });
  });

  test.each([
    ['Summit cairn', 'Summit cairn'],
    [null, 'Waypoint 1'],
  ])('names a waypoint with label %j "%s"', (label, expected) => {
    expect(
      describeWaypoint([buildWaypoint({ label })], 0, metricFormatter).name,
    ).toBe(expected);
  });
});
