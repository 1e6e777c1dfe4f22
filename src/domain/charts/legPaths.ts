import type { ProfilePoint } from '../entities';
import type { SlopeDirection } from '../routes/slopes';
import { PATH_UNITS_PER_POINT, type ProfileScale } from './profilePaths';

/** With narrower legs on average, their colours would blur into one. */
const MIN_LEG_WIDTH = 4;

/** SVG path data for the legs of one direction, in path units. A path without legs is the empty string. */
export interface DirectionPaths {
  line: string;
  /** The areas beneath the legs under 10%, from 10 to 20%, and over 20%. */
  areas: [string, string, string];
}

export type LegPaths = Record<SlopeDirection | 'level', DirectionPaths>;

export function hasWideLegs(
  points: readonly ProfilePoint[],
  { xFactor }: ProfileScale,
): boolean {
  const legCount = points.length - 1;
  return (
    (points[legCount].distanceM - points[0].distanceM) * xFactor >=
    legCount * MIN_LEG_WIDTH
  );
}

/** One path for each class of leg, not for each leg. */
export function buildLegPaths(
  points: readonly ProfilePoint[],
  scale: ProfileScale,
  baselineY: number,
): LegPaths {
  const { xOffset, xFactor, yOffset, yFactor } = scale;
  const paths: LegPaths = {
    ascent: { line: '', areas: ['', '', ''] },
    descent: { line: '', areas: ['', '', ''] },
    level: { line: '', areas: ['', '', ''] },
  };
  const toBaseline = `V${Math.round(baselineY * PATH_UNITS_PER_POINT)}H`;
  let previousX = '';
  let previousVertex = '';

  for (let index = 0; index < points.length; index++) {
    const { distanceM, heightM } = points[index];
    const x =
      '' + Math.round((xOffset + distanceM * xFactor) * PATH_UNITS_PER_POINT);
    const vertex =
      x +
      ',' +
      Math.round((yOffset + heightM * yFactor) * PATH_UNITS_PER_POINT);
    if (index > 0) {
      const previous = points[index - 1];
      const riseM = heightM - previous.heightM;
      const direction =
        riseM > 0 ? paths.ascent : riseM < 0 ? paths.descent : paths.level;
      const leg = 'M' + previousVertex + 'L' + vertex;
      direction.line += leg;
      direction.areas[
        classifyGradient(riseM, distanceM - previous.distanceM)
      ] += leg + toBaseline + previousX + 'Z';
    }
    previousX = x;
    previousVertex = vertex;
  }
  return paths;
}

/** Absorbs floating-point error, so that a leg of exactly 10% or 20% is in the middle class. */
const TOLERANCE = 1e-9;

function classifyGradient(riseM: number, lengthM: number): 0 | 1 | 2 {
  const gradient = (riseM < 0 ? -riseM : riseM) / lengthM;
  if (gradient < 0.1 - TOLERANCE) {
    return 0;
  }
  return gradient > 0.2 + TOLERANCE ? 2 : 1;
}
