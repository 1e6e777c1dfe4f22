import { concatRows } from '../../../src/domain/dataChange';
import { describeRemoval } from '../../../src/domain/undo/describeRemoval';
import { buildRoute, buildWalk, buildWaypoint } from '../../support/factories';
import { metricFormatter } from '../formatters';

test.each([
  [{ walks: [buildWalk({ date: '2026-03-21' })] }, 'Walk on 21 Mar deleted'],
  [
    { waypoints: [buildWaypoint({ distanceM: 2000 })] },
    'Waypoint at 2.00\u00a0km deleted',
  ],
  [{ waypoints: [buildWaypoint({ label: 'The col' })] }, '“The col” deleted'],
  [{ routes: [buildRoute()], walks: [buildWalk()] }, '“Ridge loop” deleted'],
  [{ walks: [buildWalk(), buildWalk()] }, '2 walks deleted'],
  [
    {
      routes: [buildRoute({ id: 'route-2' })],
      waypoints: [buildWaypoint()],
      walks: [buildWalk()],
    },
    '1 route, 1 waypoint and 1 walk deleted',
  ],
])('removal %# is described', (rows, expected) => {
  expect(
    describeRemoval(concatRows([rows]), metricFormatter, '2026-04-15'),
  ).toBe(expected);
});
