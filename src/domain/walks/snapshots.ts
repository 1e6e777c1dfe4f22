import type { RouteSnapshot, Walk } from '../entities';
import type { ProfileStats } from '../routes/profile';

export function takeSnapshot({
  lengthM,
  ascentM,
  descentM,
}: ProfileStats): RouteSnapshot {
  return {
    routeLengthM: lengthM ?? 0,
    routeAscentM: ascentM ?? 0,
    routeDescentM: descentM ?? 0,
  };
}

/** All values are whole micrometres, so `===` is exact. */
export function matchesProfile(
  snapshot: RouteSnapshot,
  stats: ProfileStats,
): boolean {
  const current = takeSnapshot(stats);
  return (
    snapshot.routeLengthM === current.routeLengthM &&
    snapshot.routeAscentM === current.routeAscentM &&
    snapshot.routeDescentM === current.routeDescentM
  );
}

export function findOutdatedWalks(
  walks: readonly Walk[],
  stats: ProfileStats,
): Walk[] {
  return walks.filter(walk => !matchesProfile(walk, stats));
}
