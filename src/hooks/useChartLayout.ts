import { useMemo } from 'react';
import {
  computeProfileChartLayout,
  type ProfileChartLayout,
} from '../domain/charts/profileChartLayout';
import type { WaypointFields } from '../domain/entities';
import type { ProfileStats } from '../domain/routes/profile';
import { BORDER_WIDTH } from '../styles/metrics';
import { TEXT_STYLES } from '../styles/typography';
import { useFormatter } from './useFormatter';
import { useScreenLayout } from './useScreenLayout';

/** Larger labels would leave no room for the plot. Every value is also available as ordinary text. */
const MAX_CHART_FONT_SCALE = 1.3;

/** The width inside a full-width card, and the label size. */
export function useChartMetrics(): { width: number; fontSize: number } {
  const { contentWidth, fontScale } = useScreenLayout();
  return {
    width: contentWidth - 2 * BORDER_WIDTH,
    fontSize:
      TEXT_STYLES.caption.fontSize * Math.min(fontScale, MAX_CHART_FONT_SCALE),
  };
}

export function useProfileChartLayout(
  points: readonly WaypointFields[],
  stats: ProfileStats,
  height: number,
): ProfileChartLayout {
  const formatter = useFormatter();
  const { width, fontSize } = useChartMetrics();
  const hasNamedHighPoint = points[stats.highIndex]?.label != null;
  return useMemo(
    () =>
      computeProfileChartLayout(
        stats,
        { width, height, fontSize },
        formatter,
        hasNamedHighPoint,
      ),
    [stats, width, height, fontSize, formatter, hasNamedHighPoint],
  );
}
