import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Waypoint } from '../../domain/entities';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { HeightChange } from '../figures/HeightChange';
import { Icon } from '../common/Icon';
import { MountainIcon } from '../common/icons';

const DISTANCE_COLUMN_WIDTH = 84;
const HEIGHT_COLUMN_WIDTH = 78;

export interface WaypointSummaryProps {
  waypoint: Waypoint;
  distanceText: string;
  spokenDistance: string;
  /** From the previous waypoint: negative for a fall, 0 for the first waypoint or a level leg. */
  riseM: number;
  isHighPoint: boolean;
}

export function WaypointSummary({
  waypoint,
  distanceText,
  riseM,
  isHighPoint,
}: WaypointSummaryProps): ReactElement {
  const { formatHeight } = useFormatter();
  const { fontScale, isNarrow, isStacked } = useScreenLayout();
  const compactStyle = isStacked ? styles.valuesBelow : styles.valuesInColumn;
  return (
    <View style={!isStacked && styles.row}>
      <View
        style={
          !isStacked && [
            LAYOUT.fill,
            { minWidth: DISTANCE_COLUMN_WIDTH * fontScale },
          ]
        }
      >
        <AppText variant="bodyStrong">{distanceText}</AppText>
        {waypoint.label !== null && (
          <AppText variant="secondary">{waypoint.label}</AppText>
        )}
      </View>
      <View style={isNarrow ? compactStyle : styles.valuesInRow}>
        <View
          style={[
            LAYOUT.inline,
            !isNarrow && [
              styles.height,
              { minWidth: HEIGHT_COLUMN_WIDTH * fontScale },
            ],
          ]}
        >
          {isHighPoint && <Icon icon={MountainIcon} color="ascent" size={16} />}
          <AppText variant="bodyStrong">
            {formatHeight(waypoint.heightM).text}
          </AppText>
        </View>
        {riseM !== 0 && (
          <HeightChange
            direction={riseM > 0 ? 'ascent' : 'descent'}
            heightChangeM={Math.abs(riseM)}
            isPill
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  valuesInRow: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  valuesInColumn: { alignItems: 'flex-end' },
  valuesBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  height: { justifyContent: 'flex-end' },
});
