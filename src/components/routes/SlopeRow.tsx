import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WaypointFields } from '../../domain/entities';
import { subtractMetres } from '../../domain/format/exactNumbers';
import { formatGradient } from '../../domain/format/formatter';
import { formatLegGradient } from '../../domain/routes/legs';
import { formatPointDistance } from '../../domain/routes/profileText';
import { SLOPE_NOUNS, type Slope } from '../../domain/routes/slopes';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { createFlexibleStyle, LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { ShareBar } from '../charts/ShareBar';
import { AppText } from '../common/AppText';
import { GroupedRow, type GroupPosition } from '../common/GroupedRow';
import { PressTarget } from '../common/PressTarget';
import { HeightChange } from '../figures/HeightChange';

const MIN_TITLE_WIDTH = 120;

interface SlopeRowProps extends GroupPosition {
  slope: Slope;
  points: readonly WaypointFields[];
  /** The height change that fills the bar. */
  maxHeightChangeM: number;
  isSelected: boolean;
  onPress(slope: Slope): void;
}

export const SlopeRow = memo(function SlopeRowView({
  slope,
  points,
  maxHeightChangeM,
  isSelected,
  onPress,
  ...position
}: SlopeRowProps): ReactElement {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { fontScale } = useScreenLayout();
  const { direction, heightChangeM } = slope;
  const start = formatPointDistance(points, slope.startIndex, formatter);
  const end = formatPointDistance(points, slope.endIndex, formatter);
  const names = [slope.startIndex, slope.endIndex].map(
    index => points[index].label,
  );
  const ends = names.some(Boolean)
    ? [names[0] ?? start.text, names[1] ?? end.text]
    : undefined;
  const distances = `${start.value} – ${end.text}`;
  const average = formatGradient(
    heightChangeM,
    subtractMetres(slope.endDistanceM, slope.startDistanceM),
  );
  const gradients = [
    `${average}\u00a0average`,
    `steepest\u00a0${formatLegGradient(slope.steepestLeg)}`,
  ];
  const spokenParts = [
    ends?.join(' to '),
    `${start.value} to ${end.spoken}`,
    ...gradients,
    `${SLOPE_NOUNS[direction]} of ${formatter.formatHeight(heightChangeM).spoken}`,
  ];

  return (
    <GroupedRow {...position}>
      <PressTarget
        isRow
        role="checkbox"
        label={spokenParts.filter(Boolean).join(', ')}
        accessibilityHint="Highlights it on the chart"
        aria-checked={isSelected}
        onPress={() => onPress(slope)}
        style={[
          styles.row,
          isSelected && {
            backgroundColor: colors[`${direction}Tint`],
          },
        ]}
      >
        <View style={LAYOUT.spread}>
          <AppText style={createFlexibleStyle(MIN_TITLE_WIDTH * fontScale)}>
            {ends?.join(' → ') ?? distances}
          </AppText>
          <HeightChange direction={direction} heightChangeM={heightChangeM} />
        </View>
        <AppText variant="caption">
          {[...(ends ? [distances] : []), ...gradients].join(' · ')}
        </AppText>
        <ShareBar
          fraction={heightChangeM / maxHeightChangeM}
          color={direction}
        />
      </PressTarget>
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
