import { toMetres } from '../format/exactNumbers';
import type { Formatter } from '../format/formatter';
import { convertToUnit } from '../format/units';
import type { ProfileStats } from '../routes/profile';
import { createFittedAxis, estimateTextWidth, findTickValues } from './axes';
import {
  createProfileScale,
  getHeightRangeM,
  projectPoint,
  type PlotArea,
  type ProfileScale,
} from './profilePaths';

const EDGE_PADDING = 14;
export const TICK_LABEL_GAP = 8;

/** Between the high point and its label. */
export const HIGH_LABEL_GAP = 10;

export function getHighLabelHeight(fontSize: number, hasName: boolean): number {
  return fontSize * (hasName ? 3.25 : 2);
}

export interface Tick {
  /** The x of the label's centre on the distance axis; the y on the height axis. */
  position: number;
  label: string;
}

export interface ChartSize {
  width: number;
  height: number;
  fontSize: number;
}

export interface ProfileChartLayout extends ChartSize {
  plot: PlotArea;
  scale: ProfileScale;
  distanceTicks: Tick[];
  heightTicks: Tick[];
}

/** The x nearest to `centerX` at which a label `labelWidth` wide is centred within `minX` to `maxX`. */
export function clampLabelCenter(
  centerX: number,
  labelWidth: number,
  minX: number,
  maxX: number,
): number {
  return Math.min(
    Math.max(centerX, minX + labelWidth / 2),
    maxX - labelWidth / 2,
  );
}

function createDistanceTicks(
  lengthM: number,
  plot: PlotArea,
  size: ChartSize,
  formatter: Formatter,
): Tick[] {
  const length = convertToUnit(lengthM, formatter.distanceUnit);
  const getWidth = (label: string): number =>
    estimateTextWidth(label, size.fontSize);

  for (let maxCount = 7; ; maxCount--) {
    const values = findTickValues({ min: 0, max: length }, maxCount);
    const distanceTicks = values.map((value, index) => {
      const unitSuffix =
        index === values.length - 1 ? ` ${formatter.distanceUnit.symbol}` : '';
      const label = formatter.formatTick(value) + unitSuffix;
      const x = plot.left + (value / length) * (plot.right - plot.left);
      return {
        label,
        position: clampLabelCenter(
          x,
          getWidth(label),
          0,
          size.width - TICK_LABEL_GAP / 2,
        ),
      };
    });
    const hasOverlap = distanceTicks
      .slice(1)
      .some(({ label, position }, index) => {
        const previous = distanceTicks[index];
        return (
          position - previous.position <
          (getWidth(label) + getWidth(previous.label)) / 2 + TICK_LABEL_GAP
        );
      });
    if (!hasOverlap || maxCount === 2) {
      return distanceTicks;
    }
  }
}

/** Ticks are round in the display units. The band above `plot.top` is for the high-point label. */
export function computeProfileChartLayout(
  stats: ProfileStats,
  size: ChartSize,
  formatter: Formatter,
  hasNamedHighPoint = false,
): ProfileChartLayout {
  const { heightUnit } = formatter;
  const { width, height, fontSize } = size;
  const lengthM = stats.lengthM ?? 0;
  const top =
    getHighLabelHeight(fontSize, hasNamedHighPoint) +
    HIGH_LABEL_GAP +
    EDGE_PADDING / 2;
  const bottom = height - fontSize - 2 * TICK_LABEL_GAP;

  const rangeM = getHeightRangeM(stats);
  const axis = createFittedAxis(
    {
      min: convertToUnit(rangeM.min, heightUnit),
      max: convertToUnit(rangeM.max, heightUnit),
    },
    Math.max(4, Math.floor((bottom - top) / (fontSize * 2)) + 1),
  );
  const labels = axis.tickValues.map(formatter.formatTick);
  const labelWidth = Math.max(
    ...labels.map(label => estimateTextWidth(label, fontSize)),
  );
  const plot = {
    left: EDGE_PADDING + labelWidth + TICK_LABEL_GAP,
    top,
    right: width - EDGE_PADDING,
    bottom,
  };

  const toHeightM = (value: number): number =>
    toMetres(value * heightUnit.sizeUm);
  const scale = createProfileScale(
    lengthM,
    { min: toHeightM(axis.min), max: toHeightM(axis.max) },
    plot,
  );
  return {
    ...size,
    plot,
    scale,
    distanceTicks: createDistanceTicks(lengthM, plot, size, formatter),
    heightTicks: axis.tickValues.map((value, index) => ({
      label: labels[index],
      position: projectPoint({ distanceM: 0, heightM: toHeightM(value) }, scale)
        .y,
    })),
  };
}
