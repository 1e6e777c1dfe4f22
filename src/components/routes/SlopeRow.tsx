import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProfilePoint } from '../../domain/entities';
import { subtractMetres } from '../../domain/format/exactNumbers';
import { formatGradient } from '../../domain/format/formatter';
import { formatPointDistance } from '../../domain/routes/profileText';
import type { Slope } from '../../domain/routes/slopes';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { ShareBar } from '../charts/ShareBar';
import { AppText } from '../common/AppText';

import { GroupedRow, type GroupPosition } from '../common/GroupedRow';
import { HeightChange } from '../figures/HeightChange';
import { PressTarget } from '../common/PressTarget';

interface SlopeRowProps extends GroupPosition {
  slope: Slope;
  points: readonly ProfilePoint[];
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
  const { isNarrow } = useScreenLayout();
  const { direction, heightChangeM } = slope;
  const start = formatPointDistance(points, slope.startIndex, formatter);
  const end = formatPointDistance(points, slope.endIndex, formatter);
  const gradient = `${formatGradient(heightChangeM, subtractMetres(slope.endDistanceM, slope.startDistanceM))} gradient`;
  const gradientText = <AppText variant="caption">{gradient}</AppText>;
  const kind = direction === 'ascent' ? 'climb' : 'descent';

  return (
    <GroupedRow {...position}>
      <PressTarget
        isRow
        role="checkbox"
        label={`${start.value} to ${end.spoken}, ${gradient}, ${kind} of ${formatter.formatHeight(heightChangeM).spoken}`}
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
          <AppText
            style={LAYOUT.shrink}
          >{`${start.value} – ${end.text}`}</AppText>
          <View style={LAYOUT.wrap}>
            {!isNarrow && gradientText}
            <HeightChange direction={direction} heightChangeM={heightChangeM} />
          </View>
        </View>
        {isNarrow && gradientText}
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
