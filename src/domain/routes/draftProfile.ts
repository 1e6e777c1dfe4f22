import type { ProfilePoint, Waypoint } from '../entities';
import { getLeg, isImplausiblySteep, type Leg } from './legs';
import {
  computeProfileStats,
  findInsertionIndex,
  insertByDistance,
  type ProfileStats,
} from './profile';

/** The route as it would be with the waypoint that is being typed. */
export interface DraftProfile {
  points: readonly ProfilePoint[];
  stats: ProfileStats;
  /** The typed point's index in `points`, once both of its fields are valid. */
  draftIndex?: number;
  /** The waypoint before the typed distance, or the last one until a distance is valid. */
  previousWaypoint?: Waypoint;
  /** A leg to or from the typed point that suggests a typing error. */
  steepLeg?: Leg;
}

export function createDraftProfile(
  otherWaypoints: readonly Waypoint[],
  { distanceM, heightM }: Partial<ProfilePoint>,
): DraftProfile {
  const index =
    distanceM === undefined
      ? otherWaypoints.length
      : findInsertionIndex(otherWaypoints, distanceM);
  const isComplete = distanceM !== undefined && heightM !== undefined;
  const points = isComplete
    ? insertByDistance<ProfilePoint>(otherWaypoints, { distanceM, heightM })
    : otherWaypoints;
  return {
    points,
    stats: computeProfileStats(points),
    draftIndex: isComplete ? index : undefined,
    previousWaypoint: otherWaypoints[index - 1],
    steepLeg: isComplete
      ? [getLeg(points, index), getLeg(points, index + 1)].find(
          leg => leg && isImplausiblySteep(leg),
        )
      : undefined,
  };
}
