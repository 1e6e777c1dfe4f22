import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { LAYOUT } from '../../styles/layout';
import { REGULAR_CONTENT_WIDTH, SPACING } from '../../styles/metrics';
import { Button } from '../common/Button';
import { FootprintsIcon, PlusIcon } from '../common/icons';

interface RouteActionsProps {
  /** Until the route has a profile, adding a waypoint is the main action. */
  hasProfile: boolean;
  onAddWaypoint(): void;
  onLogWalk(): void;
}

/** The two pinned buttons. On a narrow screen they drop their icons and take the width that their labels need. */
export function RouteActions({
  hasProfile,
  onAddWaypoint,
  onLogWalk,
}: RouteActionsProps): ReactElement {
  const { contentWidth, fontScale } = useScreenLayout();
  const isNarrow = contentWidth / fontScale < REGULAR_CONTENT_WIDTH;
  return (
    <View style={styles.buttons}>
      <Button
        label="Add waypoint"
        variant={hasProfile ? 'secondary' : 'primary'}
        icon={isNarrow ? undefined : PlusIcon}
        onPress={onAddWaypoint}
        style={isNarrow ? LAYOUT.grow : styles.half}
      />
      <Button
        label="Log walk"
        variant={hasProfile ? 'primary' : 'secondary'}
        icon={isNarrow ? undefined : FootprintsIcon}
        onPress={onLogWalk}
        style={isNarrow ? LAYOUT.grow : styles.half}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  half: { flexGrow: 1, minWidth: '48%' },
});
