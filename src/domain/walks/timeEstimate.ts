import { median } from 'd3-array';
import type { RouteSnapshot, Walk } from '../entities';
import { SECONDS_PER_HOUR } from '../format/durations';
import type { Figure, Formatter } from '../format/formatter';
import { compareWalksNewestFirst } from '../routeRecord';

/** The usual time and the pace come from this many of the latest walks. */
export const RECENT_WALK_COUNT = 10;

const ESTIMATE_STEP_S = 5 * 60;

/** How a user's times compare with the standard time. */
export interface Pace {
  factor: number;
  walkCount: number;
  isFromRoute: boolean;
}

/** DIN 33466: 4 km, 300 m up and 500 m down an hour. The smaller of the level and the vertical time counts half. */
export function computeStandardTimeS({
  routeLengthM,
  routeAscentM,
  routeDescentM,
}: RouteSnapshot): number {
  const levelHours = routeLengthM / 4000;
  const verticalHours = routeAscentM / 300 + routeDescentM / 500;
  return (
    (Math.max(levelHours, verticalHours) +
      Math.min(levelHours, verticalHours) / 2) *
    SECONDS_PER_HOUR
  );
}

function listRecentMeasuredWalks(walks: readonly Walk[]): Walk[] {
  return walks
    .filter(walk => walk.routeLengthM > 0)
    .slice(0, RECENT_WALK_COUNT);
}

function toPace(walks: readonly Walk[], isFromRoute: boolean): Pace | null {
  const factor = median(
    walks,
    walk => walk.durationS / computeStandardTimeS(walk),
  );
  return factor === undefined
    ? null
    : { factor, walkCount: walks.length, isFromRoute };
}

/** `walks` is newest first. Returns `null` if none has a distance. */
export function computeRoutePace(walks: readonly Walk[]): Pace | null {
  return toPace(listRecentMeasuredWalks(walks), true);
}

/** Each of `walkLists` is newest first. Returns `null` if no walk has a distance. */
export function computeOverallPace(
  walkLists: readonly (readonly Walk[])[],
): Pace | null {
  let recentWalks: Walk[] = [];
  for (const walks of walkLists) {
    const oldestDate = recentWalks[RECENT_WALK_COUNT - 1]?.date ?? '';
    if (walks.length > 0 && walks[0].date >= oldestDate) {
      recentWalks = listRecentMeasuredWalks(
        [...recentWalks, ...listRecentMeasuredWalks(walks)].sort(
          compareWalksNewestFirst,
        ),
      );
    }
  }
  return toPace(recentWalks, false);
}

/** To the nearest 5 minutes, and at least 5. */
export function estimateTimeS(
  figures: RouteSnapshot,
  { factor }: Pace,
): number {
  return (
    Math.max(
      1,
      Math.round((factor * computeStandardTimeS(figures)) / ESTIMATE_STEP_S),
    ) * ESTIMATE_STEP_S
  );
}

/** "From your 6 walks here", or "From your last 10 walks". */
export function describePaceSource({ walkCount, isFromRoute }: Pace): string {
  const walks = walkCount === 1 ? 'walk' : `${walkCount} walks`;
  const isLatest = !isFromRoute || walkCount === RECENT_WALK_COUNT;
  return `From your ${isLatest ? 'last ' : ''}${walks}${isFromRoute ? ' here' : ''}`;
}

/** "About 2 h 05 min, from your 3 walks here". */
export function describeEstimate(
  figures: RouteSnapshot,
  pace: Pace,
  formatter: Formatter,
): Pick<Figure, 'text' | 'spoken'> {
  const time = formatter.formatShortTime(estimateTimeS(figures, pace));
  const source = describePaceSource(pace).toLowerCase();
  return {
    text: `About ${time.text}, ${source}`,
    spoken: `about ${time.spoken}, ${source}`,
  };
}
