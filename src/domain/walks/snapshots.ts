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

/** The walks whose snapshot differs from the route. All values are whole micrometres, so `!==` is exact. */
export function findOutdatedWalks(
  walks: readonly Walk[],
  stats: ProfileStats,
): Walk[] {
  const current = takeSnapshot(stats);
  return walks.filter(
    walk =>
      walk.routeLengthM !== current.routeLengthM ||
      walk.routeAscentM !== current.routeAscentM ||
      walk.routeDescentM !== current.routeDescentM,
  );
}
