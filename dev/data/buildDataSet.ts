import type {
  DataSet,
  LocalDate,
  RouteSnapshot,
  Weather,
} from '../../src/domain/entities';
import { addDays, toLocalNoon } from '../../src/domain/format/dates';
import { toDataSet, type RouteRecord } from '../../src/domain/routeRecord';
import { computeProfileStats } from '../../src/domain/routes/profile';
import { takeSnapshot } from '../../src/domain/walks/snapshots';

export interface WalkSeed {
  daysAgo: number;
  minutes: number;
  weather: Weather;
  weatherNote?: string;
  note?: string;
  /** Figures that differ from the route's current ones. */
  snapshot?: Partial<RouteSnapshot>;
}

export interface RouteSeed {
  name: string;
  notes?: string;
  points: readonly (readonly [
    distanceM: number,
    heightM: number,
    label?: string,
  ])[];
  walks?: readonly WalkSeed[];
}

function buildRecord(
  { name, notes, points, walks = [] }: RouteSeed,
  routeIndex: number,
  today: LocalDate,
): RouteRecord {
  const routeId = `route-${routeIndex}`;
  const getTimestamp = (daysAgo: number): string =>
    toLocalNoon(addDays(today, -daysAgo)).toISOString();
  const createdAt = getTimestamp(400 + routeIndex);
  const waypoints = points.map(([distanceM, heightM, label], index) => ({
    id: `${routeId}-waypoint-${index}`,
    routeId,
    distanceM,
    heightM,
    label: label ?? null,
    createdAt,
  }));
  const currentSnapshot = takeSnapshot(computeProfileStats(waypoints));
  return {
    route: {
      id: routeId,
      name,
      notes: notes ?? null,
      createdAt,
      updatedAt: createdAt,
    },
    waypoints,
    walks: walks.map(
      ({ daysAgo, minutes, weather, weatherNote, note, snapshot }, index) => ({
        id: `${routeId}-walk-${index}`,
        routeId,
        date: addDays(today, -daysAgo),
        durationS: minutes * 60,
        weather,
        weatherNote: weatherNote ?? null,
        note: note ?? null,
        ...currentSnapshot,
        ...snapshot,
        createdAt: getTimestamp(daysAgo),
      }),
    ),
  };
}

export function buildDataSet(
  seeds: readonly RouteSeed[],
  today: LocalDate,
): DataSet {
  return toDataSet(seeds.map((seed, index) => buildRecord(seed, index, today)));
}
