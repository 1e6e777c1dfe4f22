import type { LocalDate, Walk } from '../entities';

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

/** A route's only walk is not marked: there is nothing to be faster than. */
export function isMarkedFastest(
  walk: Walk,
  history: WalkHistory | null,
): boolean {
  return (
    history !== null && history.walkCount > 1 && walk === history.fastestWalk
  );
}
