import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { createRoundAxis, estimateTextWidth } from '../../domain/charts/axes';
import { formatMonth, type Month } from '../../domain/format/dates';
import { TICK_LABEL_GAP } from '../../domain/charts/profileChartLayout';
import { useChartMetrics } from '../../hooks/useChartLayout';
import { useFormatter } from '../../hooks/useFormatter';
import { LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { PressTarget } from '../common/PressTarget';
import { ChartLabel } from './ChartLabel';
import { GrowIn } from './GrowIn';
import { ValueAxis } from './ValueAxis';

const CHART_HEIGHT = 190;
const MAX_TICK_COUNT = 5;
/** Keeps a small value distinct from a month without walks. */
const MIN_BAR_HEIGHT = 3;

export interface MonthlyBar {
  month: Month;
  /** In the unit of the axis. */
  value: number;
  spokenLabel: string;
}

interface MonthlyBarsProps {
  bars: readonly MonthlyBar[];
  unitSymbol: string;
  isDescent: boolean;
  selectedMonth: Month;
  onSelect(month: Month): void;
}

export function MonthlyBars({
  bars,
  unitSymbol,
  isDescent,
  selectedMonth,
  onSelect,
}: MonthlyBarsProps): ReactElement {
  const { colors } = useTheme();
  const { formatTick } = useFormatter();
  const { width, fontSize } = useChartMetrics();

  const [selectedColor, inactiveColor] = isDescent
    ? [colors.descent, colors.descentBar]
    : [colors.ascent, colors.chartBar];
  const axis = createRoundAxis(
    { min: 0, max: Math.max(1, ...bars.map(bar => bar.value)) },
    MAX_TICK_COUNT,
  );
  const labelWidth = Math.max(
    ...axis.tickValues.map(value =>
      estimateTextWidth(formatTick(value), fontSize),
    ),
  );
  const plot = {
    left: SPACING.lg + labelWidth + TICK_LABEL_GAP,
    right: width - SPACING.lg,
    top: fontSize * 2.2,
    bottom: CHART_HEIGHT - fontSize * 2,
  };
  const getHeight = (value: number): number =>
    (value / axis.max) * (plot.bottom - plot.top);
  const ticks = axis.tickValues.map(value => ({
    label: formatTick(value),
    position: plot.bottom - getHeight(value),
  }));
  const columnWidth = (plot.right - plot.left) / bars.length;
  const barWidth = columnWidth * 0.64;
  const getCenterX = (index: number): number =>
    plot.left + (index + 0.5) * columnWidth;

  return (
    <View>
      <View aria-hidden>
        <Svg width={width} height={CHART_HEIGHT}>
          <ValueAxis
            ticks={ticks}
            unitSymbol={unitSymbol}
            plot={plot}
            fontSize={fontSize}
          />
          {bars.map(({ month }, index) => (
            <ChartLabel
              key={month}
              x={getCenterX(index)}
              y={plot.bottom + fontSize * 1.2}
              text={formatMonth(month)[0]}
              fontSize={fontSize}
              color={month === selectedMonth ? 'onSurface' : undefined}
              weight={month === selectedMonth ? '700' : undefined}
            />
          ))}
        </Svg>
        <GrowIn baselineY={plot.bottom}>
          <Svg width={width} height={CHART_HEIGHT}>
            {bars.map(({ month, value }, index) => {
              const height =
                value > 0 ? Math.max(MIN_BAR_HEIGHT, getHeight(value)) : 0;
              return (
                <Rect
                  key={month}
                  testID={`bar-${month}`}
                  x={getCenterX(index) - barWidth / 2}
                  y={plot.bottom - height}
                  width={barWidth}
                  height={height}
                  rx={Math.min(4, height / 2)}
                  fill={month === selectedMonth ? selectedColor : inactiveColor}
                />
              );
            })}
          </Svg>
        </GrowIn>
      </View>
      <View
        role="radiogroup"
        aria-label="Month"
        style={[
          styles.columns,
          { left: plot.left, width: plot.right - plot.left },
        ]}
      >
        {bars.map(({ month, spokenLabel }) => (
          <PressTarget
            key={month}
            role="radio"
            label={spokenLabel}
            aria-checked={month === selectedMonth}
            onPress={() => onSelect(month)}
            style={LAYOUT.fill}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row' },
});
