import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { estimateTextWidth } from '../../domain/charts/axes';
import type { ProfilePoint } from '../../domain/entities';
import {
  clampLabelCenter,
  type ProfileChartLayout,
} from '../../domain/charts/profileChartLayout';
import { projectPoint } from '../../domain/charts/profilePaths';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { ChartLabel } from './ChartLabel';
import { SummitDot } from './ProfileShapes';

interface HighPointLabelProps {
  point: ProfilePoint;
  layout: ProfileChartLayout;
}

export function HighPointLabel({
  point,
  layout: { scale, plot, width, fontSize },
}: HighPointLabelProps): ReactElement {
  const { colors } = useTheme();
  const { formatHeight, formatLength } = useFormatter();
  const text = `${formatHeight(point.heightM).text} · ${formatLength(point.distanceM).text}`;
  const summit = projectPoint(point, scale);
  const labelWidth = estimateTextWidth(text, fontSize) + SPACING.md;
  const labelHeight = fontSize * 2;
  const x = clampLabelCenter(
    summit.x,
    labelWidth,
    plot.left - SPACING.xs,
    width - SPACING.sm,
  );
  const top = summit.y - labelHeight - 10;
  return (
    <>
      <SummitDot {...summit} radius={6} />
      <Rect
        x={x - labelWidth / 2}
        y={top}
        width={labelWidth}
        height={labelHeight}
        rx={labelHeight / 2}
        fill={colors.inverseSurface}
      />
      <ChartLabel
        testID="high-point-label"
        x={x}
        y={top + labelHeight / 2}
        text={text}
        fontSize={fontSize}
        color="onInverseSurface"
        isBold
      />
    </>
  );
}
