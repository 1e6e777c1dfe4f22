import { extent } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { createTimeAxis, estimateTextWidth } from '../../domain/charts/axes';
import { TICK_LABEL_GAP } from '../../domain/charts/profileChartLayout';
import type { Walk } from '../../domain/entities';
import { formatDate } from '../../domain/format/dates';
import { formatDuration } from '../../domain/format/durations';
import { getUsualDurationS } from '../../domain/walks/walkHistory';
import { useChartMetrics } from '../../hooks/useChartLayout';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { ChartLabel } from '../charts/ChartLabel';
import { SummitDot } from '../charts/ProfileShapes';
import { ValueAxis } from '../charts/ValueAxis';
import { AppText } from '../common/AppText';
import { Surface } from '../common/Surface';

export const MIN_CHARTED_WALK_COUNT = 3;

const CHART_HEIGHT = 136;
const MAX_TICK_COUNT = 4;
const DOT_MARGIN = 8;
/** With less width for each walk, the dots are small and not joined. */
const MIN_WIDTH_PER_WALK = 7;

interface TimesChartProps {
  /** Newest first. */
  walks: readonly Walk[];
  fastestWalk: Walk;
}

/** A route's times in date order, with the fastest marked and the usual time as a dashed line. */
export function TimesChart({
  walks,
  fastestWalk,
}: TimesChartProps): ReactElement {
  const { colors } = useTheme();
  const { formatWalkTime, formatCount } = useFormatter();
  const today = useToday();
  const { width, fontSize } = useChartMetrics();

  const [min, max] = extent(walks, walk => walk.durationS) as [number, number];
  const axis = createTimeAxis({ min, max }, MAX_TICK_COUNT);
  const plot = {
    left:
      SPACING.lg +
      estimateTextWidth(formatDuration(axis.max), fontSize) +
      TICK_LABEL_GAP,
    right: width - SPACING.lg,
    top: fontSize,
    bottom: CHART_HEIGHT - fontSize * 2.5,
  };
  const walkWidth =
    (plot.right - plot.left - 2 * DOT_MARGIN) / (walks.length - 1);
  const getY = (durationS: number): number =>
    plot.bottom -
    ((durationS - axis.min) / (axis.max - axis.min)) * (plot.bottom - plot.top);
  const getX = (index: number): number =>
    plot.right - DOT_MARGIN - index * walkWidth;
  const vertices = walks.map(
    (walk, index) =>
      `${getX(index).toFixed(1)},${getY(walk.durationS).toFixed(1)}`,
  );
  const isSparse = walkWidth >= MIN_WIDTH_PER_WALK;

  const usualS = getUsualDurationS(walks);
  const [firstDate, lastDate, fastestDate] = [
    walks.at(-1)!,
    walks[0],
    fastestWalk,
  ].map(walk => formatDate(walk.date, today));
  const dateProps = { y: plot.bottom + fontSize * 1.3, fontSize };
  const summary = [
    `Your times: ${formatCount(walks.length, 'walk')} from ${firstDate} to ${lastDate}`,
    `usually ${formatWalkTime(usualS).spoken}`,
    `fastest ${formatWalkTime(min).spoken} on ${fastestDate}`,
    `latest ${formatWalkTime(walks[0].durationS).spoken}`,
  ].join(', ');

  return (
    <Surface accessible role="img" aria-label={summary}>
      <View style={[styles.heading, LAYOUT.spread]}>
        <AppText variant="bodyStrong">Your times</AppText>
        <AppText variant="secondary">{`Usually ${formatDuration(usualS)}`}</AppText>
      </View>
      <Svg width={width} height={CHART_HEIGHT}>
        <ValueAxis
          ticks={axis.tickValues.map(value => ({
            label: formatDuration(value),
            position: getY(value),
          }))}
          plot={plot}
          fontSize={fontSize}
        />
        <ChartLabel
          {...dateProps}
          x={plot.left}
          anchor="start"
          text={firstDate}
        />
        <ChartLabel
          {...dateProps}
          x={plot.right}
          anchor="end"
          text={lastDate}
        />
        {isSparse && (
          <Path
            d={`M${vertices.join('L')}`}
            fill="none"
            stroke={colors.chartBar}
            strokeOpacity={0.5}
            strokeWidth={1.25}
          />
        )}
        {/* One path for all the dots: each is a round cap on a very short segment. */}
        <Path
          testID="time-dots"
          d={vertices.map(vertex => `M${vertex}h0.01`).join('')}
          stroke={colors.chartBar}
          strokeWidth={isSparse ? 6.5 : 3}
          strokeLinecap="round"
        />
        <Line
          x1={plot.left}
          x2={plot.right}
          y1={getY(usualS)}
          y2={getY(usualS)}
          stroke={colors.onSurfaceMuted}
          strokeDasharray={[4, 3]}
        />
        <SummitDot
          x={getX(walks.indexOf(fastestWalk))}
          y={getY(min)}
          radius={6}
        />
      </Svg>
    </Surface>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
