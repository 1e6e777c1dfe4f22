import { range } from 'd3-array';
import type { ProfilePoint } from '../entities';
import { subtractMetres } from '../format/exactNumbers';
import { findSteepestLeg, getLeg, type Leg } from './legs';

export type SlopeDirection = 'ascent' | 'descent';

export const SLOPE_NOUNS: Record<SlopeDirection, string> = {
  ascent: 'climb',
  descent: 'descent',
};

/** A climb or a descent: a maximal run of legs in one direction. */
export interface Slope {
  direction: SlopeDirection;
  startIndex: number;
  endIndex: number;
  startDistanceM: number;
  endDistanceM: number;
  /** Positive in both directions. */
  heightChangeM: number;
  steepestLeg: Leg;
}

type SlopeBounds = Pick<Slope, 'direction' | 'startIndex' | 'endIndex'>;

/** Level legs inside a run belong to it. Level legs between two runs belong to neither. */
export function findSlopes(points: readonly ProfilePoint[]): Slope[] {
  const runs: SlopeBounds[] = [];
  let run: SlopeBounds | undefined;
  for (let index = 1; index < points.length; index++) {
    const riseM = points[index].heightM - points[index - 1].heightM;
    if (riseM === 0) {
      continue;
    }
    const direction = riseM > 0 ? 'ascent' : 'descent';
    if (run?.direction === direction) {
      run.endIndex = index;
    } else {
      run = { direction, startIndex: index - 1, endIndex: index };
      runs.push(run);
    }
  }

  return runs.map(({ direction, startIndex, endIndex }) => ({
    direction,
    startIndex,
    endIndex,
    startDistanceM: points[startIndex].distanceM,
    endDistanceM: points[endIndex].distanceM,
    heightChangeM: Math.abs(
      subtractMetres(points[endIndex].heightM, points[startIndex].heightM),
    ),
    steepestLeg: findSteepestLeg(
      range(startIndex + 1, endIndex + 1).map(index => getLeg(points, index)!),
    )!,
  }));
}

export interface SlopeSummary {
  count: number;
  steepestLeg?: Leg;
}

export function summarizeSlopes(
  slopes: readonly Slope[],
  direction: SlopeDirection,
): SlopeSummary {
  const legs = slopes
    .filter(slope => slope.direction === direction)
    .map(slope => slope.steepestLeg);
  return { count: legs.length, steepestLeg: findSteepestLeg(legs) };
}
