import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Waypoint } from '../../domain/entities';
import {
  formatPointDistance,
  getWaypointName,
} from '../../domain/routes/profileText';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { GroupedRow, type GroupPosition } from '../common/GroupedRow';
import { Icon } from '../common/Icon';
import { ChevronDownIcon } from '../common/icons';
import { PressTarget } from '../common/PressTarget';

const LABEL_WIDTH = 40;

interface SectionEndRowProps extends GroupPosition {
  label: string;
  waypoints: readonly Waypoint[];
  index: number;
  onPress(): void;
}

export function SectionEndRow({
  label,
  waypoints,
  index,
  onPress,
  ...position
}: SectionEndRowProps): ReactElement {
  const formatter = useFormatter();
  const { fontScale, isStacked } = useScreenLayout();
  const name = getWaypointName(waypoints, index, formatter);
  const distance = formatPointDistance(waypoints, index, formatter);
  const height = formatter.formatHeight(waypoints[index].heightM);
  const labelText = (
    <AppText variant="secondary" style={{ width: LABEL_WIDTH * fontScale }}>
      {label}
    </AppText>
  );

  return (
    <GroupedRow {...position}>
      <PressTarget
        isRow
        label={`${label}, ${name}, ${distance.spoken}, ${height.spoken}`}
        onPress={onPress}
        style={[styles.row, LAYOUT.row]}
      >
        {!isStacked && labelText}
        <View style={LAYOUT.fill}>
          {isStacked && labelText}
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="secondary">{`${distance.text} · ${height.text}`}</AppText>
        </View>
        <Icon icon={ChevronDownIcon} />
      </PressTarget>
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
