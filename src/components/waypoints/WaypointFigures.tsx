import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WaypointSummary } from '../../domain/routes/waypointSummary';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { MountainIcon, TriangleAlertIcon } from '../common/icons';
import { HeightChange } from '../figures/HeightChange';

const DISTANCE_COLUMN_WIDTH = 76;
const HEIGHT_COLUMN_WIDTH = 72;

/** The content of a waypoint's row: its distance and name, the leg that leads to it, and its height. */
export function WaypointFigures({
  distanceText,
  heightText,
  label,
  riseM,
  legText,
  isSteep,
  isHighPoint,
}: WaypointSummary): ReactElement {
  const { fontScale, isNarrow, isStacked } = useScreenLayout();
  const height = (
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
      <AppText variant="bodyStrong">{heightText}</AppText>
    </View>
  );
  const rise = riseM !== 0 && (
    <HeightChange
      direction={riseM > 0 ? 'ascent' : 'descent'}
      heightChangeM={Math.abs(riseM)}
      variant="pill"
    />
  );
  const leg = legText !== undefined && (
    <View style={LAYOUT.inline}>
      {isSteep && <Icon icon={TriangleAlertIcon} color="danger" size={14} />}
      <AppText
        variant={isSteep ? 'captionStrong' : 'caption'}
        color={isSteep ? 'danger' : undefined}
        style={LAYOUT.shrink}
      >
        {legText}
      </AppText>
    </View>
  );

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
        {label !== null && <AppText variant="secondary">{label}</AppText>}
      </View>
      {isNarrow ? (
        <View style={isStacked ? LAYOUT.wrap : styles.column}>
          {height}
          {rise}
          {leg}
        </View>
      ) : (
        <>
          <View style={styles.column}>
            {rise}
            {leg}
          </View>
          {height}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  column: { alignItems: 'flex-end', gap: 2 },
  height: { justifyContent: 'flex-end' },
});
