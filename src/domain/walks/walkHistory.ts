import { median, min } from 'd3-array';
import type { LocalDate, Walk } from '../entities';
import { formatDate } from '../format/dates';
import { SECONDS_PER_MINUTE } from '../format/durations';
import type { Formatter } from '../format/formatter';
import { RECENT_WALK_COUNT } from './timeEstimate';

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

/** The median of the latest walks. `walks` is newest first, and not empty. */
export function getUsualDurationS(walks: readonly Walk[]): number {
  return median(walks.slice(0, RECENT_WALK_COUNT), walk => walk.durationS)!;
}

/** "Walk on 18 Oct saved", with "Your fastest, by 4 min" if it beats all of `rivalWalks`. */
export function describeSavedWalk(
  walk: Walk,
  rivalWalks: readonly Walk[],
  { formatShortTime }: Formatter,
  today: LocalDate,
): string {
  const confirmation = `Walk on ${formatDate(walk.date, today)} saved`;
  const leadS =
    (min(rivalWalks, rival => rival.durationS) ?? 0) - walk.durationS;
  return leadS >= SECONDS_PER_MINUTE
    ? `${confirmation}. Your fastest, by ${formatShortTime(leadS).text}`
    : confirmation;
}
