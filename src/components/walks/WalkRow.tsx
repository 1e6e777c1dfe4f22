import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Walk } from '../../domain/entities';
import { formatDate } from '../../domain/format/dates';
import { WEATHER_LABELS } from '../../domain/walks/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useToday } from '../../hooks/useToday';
import { LAYOUT } from '../../styles/layout';
import { RADII, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { GroupedRow, type GroupPosition } from '../common/GroupedRow';
import { Icon } from '../common/Icon';
import { TrophyIcon } from '../common/icons';
import { PressTarget } from '../common/PressTarget';
import { RowContent } from '../common/RowContent';
import { WEATHER_ICONS } from './weatherIcons';

interface WalkRowProps extends GroupPosition {
  walk: Walk;
  isFastest: boolean;
  onPress(walk: Walk): void;
}

export const WalkRow = memo(function WalkRowView({
  walk,
  isFastest,
  onPress,
  ...position
}: WalkRowProps): ReactElement {
  const { colors } = useTheme();
  const { isNarrow, isStacked } = useScreenLayout();
  const duration = useFormatter().formatWalkTime(walk.durationS);
  const date = formatDate(walk.date, useToday());
  const details = [
    WEATHER_LABELS[walk.weather],
    walk.weatherNote,
    walk.note,
  ].filter(Boolean);

  return (
    <GroupedRow {...position}>
      <PressTarget
        isRow
        label={[
          date,
          duration.spoken,
          ...(isFastest ? ['fastest'] : []),
          ...details,
        ].join(', ')}
        onPress={() => onPress(walk)}
      >
        <RowContent
          icon={WEATHER_ICONS[walk.weather]}
          title={date}
          subtitle={details.join(' · ')}
          maxSubtitleLines={2}
        >
          <View
            style={isNarrow && !isStacked ? styles.timeAboveBadge : LAYOUT.wrap}
          >
            {isFastest && (
              <View
                style={[
                  styles.badge,
                  LAYOUT.inline,
                  { backgroundColor: colors.ascentTint },
                ]}
              >
                <Icon icon={TrophyIcon} color="ascent" size={14} />
                <AppText variant="captionStrong" color="ascent">
                  Fastest
                </AppText>
              </View>
            )}
            <AppText variant="bodyStrong">{duration.text}</AppText>
          </View>
        </RowContent>
      </PressTarget>
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  timeAboveBadge: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  badge: {
    borderRadius: RADII.chip,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
  },
});
