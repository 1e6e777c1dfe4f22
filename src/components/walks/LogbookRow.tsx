import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Walk } from '../../domain/entities';
import { formatDate } from '../../domain/format/dates';
import { createFigure } from '../../domain/format/formatter';
import { WEATHER_LABELS } from '../../domain/walks/weather';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { GroupedRow, type GroupPosition } from '../common/GroupedRow';
import { IconBadge } from '../common/IconBadge';
import { PressTarget } from '../common/PressTarget';
import { HeightChangePair } from '../figures/HeightChange';
import { WEATHER_ICONS } from './weatherIcons';

interface LogbookRowProps extends GroupPosition {
  walk: Walk;
  routeName: string;
  onPress(walk: Walk): void;
}

/** A walk among those of all routes. Its month's heading gives the year. */
export const LogbookRow = memo(function LogbookRowView({
  walk,
  routeName,
  onPress,
  ...position
}: LogbookRowProps): ReactElement {
  const { formatLength, formatHeight, formatWalkTime } = useFormatter();
  const { isStacked } = useScreenLayout();
  const date = formatDate(walk.date, walk.date);
  const duration = formatWalkTime(walk.durationS);
  const hasDistance = walk.routeLengthM > 0;
  const length = hasDistance
    ? formatLength(walk.routeLengthM)
    : createFigure('Time only');
  const spokenHeights = `ascent ${formatHeight(walk.routeAscentM).spoken}, descent ${formatHeight(walk.routeDescentM).spoken}`;

  return (
    <GroupedRow {...position}>
      <PressTarget
        isRow
        label={[
          routeName,
          date,
          WEATHER_LABELS[walk.weather],
          duration.spoken,
          length.spoken,
          hasDistance && spokenHeights,
        ]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onPress(walk)}
        style={[styles.row, LAYOUT.row]}
      >
        {!isStacked && <IconBadge icon={WEATHER_ICONS[walk.weather]} />}
        <View style={LAYOUT.fill}>
          <View style={!isStacked && styles.titleLine}>
            <View style={!isStacked && LAYOUT.fill}>
              <AppText variant="bodyStrong">{routeName}</AppText>
            </View>
            <AppText variant="bodyStrong">{duration.text}</AppText>
          </View>
          <View style={[LAYOUT.wrap, styles.figures]}>
            <AppText variant="secondary">
              {[date, isStacked && WEATHER_LABELS[walk.weather], length.text]
                .filter(Boolean)
                .join(' · ')}
            </AppText>
            {hasDistance && (
              <View style={[LAYOUT.wrap, styles.figures]}>
                <HeightChangePair
                  ascentM={walk.routeAscentM}
                  descentM={walk.routeDescentM}
                  variant="small"
                />
              </View>
            )}
          </View>
        </View>
      </PressTarget>
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: 10 },
  titleLine: { flexDirection: 'row', gap: SPACING.sm },
  figures: { columnGap: 6, rowGap: 0 },
});
