import type { LocalDate, RouteSnapshot, Walk } from '../entities';
import type { ProfileStats } from '../routes/profile';

export interface WalkHistory {
  walkCount: number;
  lastWalked: LocalDate;
  /** Of equal times, the walk that set the time first. */
  fastestWalk: Walk;
  totalDurationS: number;
}

/** `walks` is newest first. Returns `null` when it is empty. */
export function computeWalkHistory(walks: readonly Walk[]): WalkHistory | null {
  if (walks.length === 0) {
    return null;
  }
  let fastestWalk = walks[0];
  let totalDurationS = 0;
  for (const walk of walks) {
    totalDurationS += walk.durationS;
    if (walk.durationS <= fastestWalk.durationS) {
      fastestWalk = walk;
    }
  }
  return {
    walkCount: walks.length,
    lastWalked: walks[0].date,
    fastestWalk,
    totalDurationS,
  };
}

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

export function getSnapshot({
  routeLengthM,
  routeAscentM,
  routeDescentM,
}: Walk): RouteSnapshot {
  return { routeLengthM, routeAscentM, routeDescentM };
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

/** A route's only walk is not marked: there is nothing to be faster than. */
export function isMarkedFastest(
  walk: Walk,
  history: WalkHistory | null,
): boolean {
  return (
    history !== null && history.walkCount > 1 && walk === history.fastestWalk
  );
}
