import type { ProfilePoint } from '../entities';
import type { Range } from '../limits';
import type { ProfileStats } from '../routes/profile';

/** Keeps a small height range from being scaled to the full plot height. */
const MIN_HEIGHT_SPAN_M = 100;

/** Points in one column are reduced to its highest and lowest. */
const COLUMN_WIDTH = 3;

export interface PlotArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Maps metres to chart coordinates: x = xOffset + distanceM * xFactor, and likewise y. */
export interface ProfileScale {
  xOffset: number;
  xFactor: number;
  yOffset: number;
  yFactor: number;
}

export interface ChartPoint {
  x: number;
  y: number;
}

/** The height range to plot. A range widened to the minimum span stays at or above 0 if the route does. */
export function getHeightRangeM({ lowM, highM }: ProfileStats): Range {
  const min = lowM ?? 0;
  const max = highM ?? 0;
  if (max - min >= MIN_HEIGHT_SPAN_M) {
    return { min, max };
  }
  const centredMin = (min + max - MIN_HEIGHT_SPAN_M) / 2;
  const widenedMin = min >= 0 ? Math.max(0, centredMin) : centredMin;
  return { min: widenedMin, max: widenedMin + MIN_HEIGHT_SPAN_M };
}

/** The height range of a silhouette that uses its full height. */
const FULL_SILHOUETTE_RANGE_M = 1000;
const MIN_SILHOUETTE_SHARE = 0.15;

/** The height range to plot without axes, so that the profile takes √(range ÷ 1,000 m) of the height. */
export function getSilhouetteRangeM({ lowM, highM }: ProfileStats): Range {
  const min = lowM ?? 0;
  const spanM = (highM ?? 0) - min;
  const share = Math.min(
    1,
    Math.max(MIN_SILHOUETTE_SHARE, Math.sqrt(spanM / FULL_SILHOUETTE_RANGE_M)),
  );
  return { min, max: min + (spanM || 1) / share };
}

/** The x axis starts at 0, wherever the first point is. */
export function createProfileScale(
  lengthM: number,
  heightRangeM: Range,
  plot: PlotArea,
): ProfileScale {
  const yFactor =
    (plot.top - plot.bottom) / (heightRangeM.max - heightRangeM.min);
  return {
    xOffset: plot.left,
    xFactor: lengthM > 0 ? (plot.right - plot.left) / lengthM : 0,
    yOffset: plot.bottom - heightRangeM.min * yFactor,
    yFactor,
  };
}

export function projectPoint(
  { distanceM, heightM }: ProfilePoint,
  scale: ProfileScale,
): ChartPoint {
  return {
    x: scale.xOffset + distanceM * scale.xFactor,
    y: scale.yOffset + heightM * scale.yFactor,
  };
}

/** Keeps the first and last point, and the highest and lowest point of each column. */
export function reducePoints(
  points: readonly ProfilePoint[],
  { xFactor }: ProfileScale,
): readonly ProfilePoint[] {
  const lastIndex = points.length - 1;
  const columnWidthM = COLUMN_WIDTH / xFactor;
  if (
    lastIndex < 2 ||
    points.length <= points[lastIndex].distanceM / columnWidthM
  ) {
    return points;
  }

  const reduced = [points[0]];
  let index = 1;
  while (index < lastIndex) {
    let low = points[index];
    let high = low;
    const columnEndM = low.distanceM + columnWidthM;
    for (
      index++;
      index < lastIndex && points[index].distanceM < columnEndM;
      index++
    ) {
      const point = points[index];
      if (point.heightM < low.heightM) {
        low = point;
      } else if (point.heightM > high.heightM) {
        high = point;
      }
    }
    if (low === high) {
      reduced.push(low);
    } else if (low.distanceM < high.distanceM) {
      reduced.push(low, high);
    } else {
      reduced.push(high, low);
    }
  }
  reduced.push(points[lastIndex]);
  return reduced;
}

/** Path coordinates are integers in this fraction of a point: integers convert to text fastest. */
export const PATH_UNITS_PER_POINT = 10;

/** SVG path data, in path units. */
export interface ProfilePaths {
  line: string;
  /** `line`, closed along `baselineY`. */
  area: string;
}

/** `points` must not be empty. */
export function buildProfilePaths(
  points: readonly ProfilePoint[],
  scale: ProfileScale,
  baselineY: number,
): ProfilePaths {
  const { xOffset, xFactor, yOffset, yFactor } = scale;
  const drawnPoints = reducePoints(points, scale);
  let line = '';
  for (let index = 0; index < drawnPoints.length; index++) {
    const { distanceM, heightM } = drawnPoints[index];
    const x = Math.round(
      (xOffset + distanceM * xFactor) * PATH_UNITS_PER_POINT,
    );
    const y = Math.round((yOffset + heightM * yFactor) * PATH_UNITS_PER_POINT);
    line += (index === 0 ? 'M' : 'L') + x + ',' + y;
  }
  const startX = Math.round(
    projectPoint(points[0], scale).x * PATH_UNITS_PER_POINT,
  );
  return {
    line,
    area: `${line}V${Math.round(baselineY * PATH_UNITS_PER_POINT)}H${startX}Z`,
  };
}
