import type { WaypointFields } from '../entities';
import type { Formatter } from '../format/formatter';
import {
  formatLegGradient,
  formatShortLength,
  getLeg,
  isImplausiblySteep,
} from './legs';
import { formatPointDistance } from './profileText';

/** What a waypoint's row shows. Every value is a primitive, so that equal rows compare equal. */
export interface WaypointSummary {
  distanceText: string;
  heightText: string;
  label: string | null;
  /** From the previous waypoint: negative for a fall, 0 for the first waypoint or a level leg. */
  riseM: number;
  /** "1.20 km · 7%". Absent for the first waypoint. */
  legText?: string;
  isSteep: boolean;
  isHighPoint: boolean;
  spoken: string;
}

export function summarizeWaypoint(
  waypoints: readonly WaypointFields[],
  index: number,
  formatter: Formatter,
  isHighPoint = false,
): WaypointSummary {
  const { formatHeight } = formatter;
  const { heightM, label } = waypoints[index];
  const distance = formatPointDistance(waypoints, index, formatter);
  const height = formatHeight(heightM);
  const leg = getLeg(waypoints, index);
  const legLength = leg && formatShortLength(leg.lengthM, formatter);
  const gradient = leg && formatLegGradient(leg);
  const riseM = leg?.riseM ?? 0;
  const isSteep = leg !== undefined && isImplausiblySteep(leg);

  const spokenParts = [
    distance.spoken,
    label,
    `height ${height.spoken}`,
    riseM !== 0 &&
      `${riseM > 0 ? 'up' : 'down'} ${formatHeight(Math.abs(riseM)).spoken}`,
    legLength && `leg of ${legLength.spoken}, ${gradient}`,
    isSteep && 'very steep, check it',
    isHighPoint && 'high point',
  ];
  return {
    distanceText: distance.text,
    heightText: height.text,
    label,
    riseM,
    legText: legLength && `${legLength.text} · ${gradient}`,
    isSteep,
    isHighPoint,
    spoken: spokenParts.filter(Boolean).join(', '),
  };
}
