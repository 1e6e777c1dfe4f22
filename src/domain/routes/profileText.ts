import { groups, sum } from 'd3-array';
import type { ProfilePoint, Waypoint } from '../entities';
import { toMetres, toMicrometres } from '../format/exactNumbers';
import type { Figure, Formatter } from '../format/formatter';
import { formatScaledInteger } from '../format/numberFormat';
import { convertToMetres, toScaledInteger } from '../format/units';
import { describeEstimate, type Pace } from '../walks/timeEstimate';
import { computeStatsSoFar, type ProfileStats } from './profile';
import { SLOPE_NOUNS, type Slope } from './slopes';

/** The distance of the point at `index`, with a third decimal if two would match a neighbour's. */
export function formatPointDistance(
  points: readonly ProfilePoint[],
  index: number,
  formatter: Formatter,
): Figure {
  const { distanceM } = points[index];
  const figure = formatter.formatLength(distanceM);
  const hasCollision = [points[index - 1], points[index + 1]].some(
    neighbour =>
      neighbour !== undefined &&
      formatter.formatLength(neighbour.distanceM).value === figure.value,
  );
  return hasCollision
    ? formatter.formatLength(
        distanceM,
        formatter.distanceUnit.inputDecimalCount,
      )
    : figure;
}

/** What a screen reader says for a profile chart. */
export function describeProfile(
  points: readonly ProfilePoint[],
  stats: ProfileStats,
  { formatLength, formatHeight }: Formatter,
): string {
  if (!stats.hasProfile) {
    return 'No profile yet';
  }
  return [
    formatLength(stats.lengthM).spoken,
    `ascent ${formatHeight(stats.ascentM).spoken}`,
    `descent ${formatHeight(stats.descentM).spoken}`,
    `highest ${formatHeight(stats.highM).spoken} at ${formatLength(points[stats.highIndex].distanceM).spoken}`,
  ].join(', ');
}

export function getWaypointName(
  waypoints: readonly Waypoint[],
  index: number,
  { separators }: Formatter,
): string {
  return (
    waypoints[index].label ??
    `Waypoint ${formatScaledInteger(index + 1, 0, separators)}`
  );
}

export interface WaypointDescription {
  /** "790 m · 8.30 km". */
  position: string;
  name: string;
  /** From the start of the route to this waypoint. */
  ascentM: number;
  descentM: number;
  /** Absent without a pace, and at the start. */
  estimate?: string;
  spoken: string;
}

export function describeWaypoint(
  waypoints: readonly Waypoint[],
  index: number,
  formatter: Formatter,
  pace: Pace | null = null,
): WaypointDescription {
  const { formatHeight } = formatter;
  const { distanceM, heightM } = waypoints[index];
  const { ascentM, descentM } = computeStatsSoFar(waypoints, index);
  const height = formatHeight(heightM);
  const distance = formatPointDistance(waypoints, index, formatter);
  const name = getWaypointName(waypoints, index, formatter);
  const estimate =
    pace && distanceM > 0
      ? describeEstimate(
          {
            routeLengthM: distanceM,
            routeAscentM: ascentM,
            routeDescentM: descentM,
          },
          pace,
          formatter,
        )
      : undefined;
  return {
    estimate: estimate?.text,
    position: `${height.text} · ${distance.text}`,
    name,
    ascentM,
    descentM,
    spoken: `${name}, ${height.spoken} at ${distance.spoken}, so far ascent ${formatHeight(ascentM).spoken}, descent ${formatHeight(descentM).spoken}${estimate ? `, ${estimate.spoken}` : ''}`,
  };
}

/** Says where the displayed climbs or descents do not add up to their displayed total. Empty when they do. */
export function describeRoundingGaps(
  slopes: readonly Slope[],
  { heightUnit, formatHeight }: Formatter,
): string {
  const roundHeight = (metres: number): number =>
    toScaledInteger(metres, heightUnit, 0);
  return groups(slopes, slope => slope.direction)
    .flatMap(([direction, rows]) => {
      const totalM = toMetres(
        sum(rows, row => toMicrometres(row.heightChangeM)),
      );
      const gap =
        sum(rows, row => roundHeight(row.heightChangeM)) - roundHeight(totalM);
      const amount = formatHeight(
        convertToMetres(Math.abs(gap), heightUnit),
      ).text;
      return gap === 0
        ? []
        : `Each ${SLOPE_NOUNS[direction]} is rounded, so they add up to ${amount} ${gap < 0 ? 'less' : 'more'} than the total ${direction}.`;
    })
    .join(' ');
}
