import type { Route, Walk, Waypoint } from '../../src/domain/entities';

const DEFAULT_ROUTE_ID = 'route-1';
const DEFAULT_TIMESTAMP = '2026-01-01T09:00:00.000Z';
const DEFAULT_SPACING_M = 2000;

let idCount = 0;

/** Unique within a test file. The padding makes string order equal creation order. */
function createRowId(prefix: string): string {
  idCount += 1;
  return `${prefix}-${String(idCount).padStart(6, '0')}`;
}

/** The default `id` is the default `routeId` of the other factories; a second route needs its own. */
export function buildRoute(overrides: Partial<Route> = {}): Route {
  return {
    id: DEFAULT_ROUTE_ID,
    name: 'Ridge loop',
    notes: null,
    createdAt: DEFAULT_TIMESTAMP,
    updatedAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildWaypoint(overrides: Partial<Waypoint> = {}): Waypoint {
  return {
    id: createRowId('waypoint'),
    routeId: DEFAULT_ROUTE_ID,
    distanceM: 0,
    heightM: 120,
    label: null,
    createdAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

interface WaypointSeries {
  heightsM: readonly number[];
  /** Defaults to 0, 2000, 4000 and so on. */
  distancesM?: readonly number[];
  routeId?: string;
}

export function buildWaypoints({
  heightsM,
  distancesM = heightsM.map((_, index) => index * DEFAULT_SPACING_M),
  routeId = DEFAULT_ROUTE_ID,
}: WaypointSeries): Waypoint[] {
  return heightsM.map((heightM, index) =>
    buildWaypoint({ routeId, distanceM: distancesM[index], heightM }),
  );
}

/** The default snapshots are those of `buildWaypoints({ heightsM: [120, 400, 200, 500, 100] })`. */
export function buildWalk(overrides: Partial<Walk> = {}): Walk {
  return {
    id: createRowId('walk'),
    routeId: DEFAULT_ROUTE_ID,
    date: '2026-03-10',
    durationS: 7800,
    weather: 'sunny',
    weatherNote: null,
    note: null,
    routeLengthM: 8000,
    routeAscentM: 580,
    routeDescentM: 600,
    createdAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}
