import { memo, useContext, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Waypoint } from '../../domain/entities';
import type { WaypointSummary } from '../../domain/routes/waypointSummary';
import type { WaypointActions } from '../../hooks/useWaypointActions';
import { LAYOUT } from '../../styles/layout';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { GroupedRow, type GroupPosition } from '../common/GroupedRow';
import { Icon } from '../common/Icon';
import { GripVerticalIcon, TrashIcon } from '../common/icons';
import { PressTarget } from '../common/PressTarget';
import { RaiseRowContext } from './RaisedRow';
import { ROW_HEIGHT, useDragToReorder } from './useDragToReorder';
import { useSwipeToDelete } from './useSwipeToDelete';
import { WaypointFigures } from './WaypointFigures';

const ROW_ACTIONS = [
  { name: 'delete', label: 'Delete' },
  { name: 'move', label: 'Move' },
];

interface WaypointRowViewProps extends GroupPosition, WaypointSummary {
  waypoint: Waypoint;
  actions: WaypointActions;
}

/** Tap to edit, swipe left to delete, drag by the handle. */
export const WaypointRowView = memo(function WaypointRowContent({
  waypoint,
  actions,
  isFirst,
  isLast,
  ...summary
}: WaypointRowViewProps): ReactElement {
  const { colors } = useTheme();
  const position = { isFirst, isLast };

  const raiseRow = useContext(RaiseRowContext);

  const { gesture: swipe, offsetX } = useSwipeToDelete(
    waypoint,
    actions.onDelete,
  );
  const { gesture: drag, offsetY } = useDragToReorder(
    waypoint,
    position,
    actions.onReorder,
    raiseRow,
  );
  const swipeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }],
  }));
  const deleteLayerStyle = useAnimatedStyle(() => ({
    opacity: offsetX.get() < 0 ? 1 : 0,
  }));
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));
  const shadowStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.abs(offsetY.get()) / SPACING.sm),
  }));

  function handlePress(): void {
    // Releasing a swipe is not a tap.
    if (offsetX.get() === 0) {
      actions.onEdit(waypoint);
    }
  }

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'delete') {
      actions.onDelete(waypoint);
    } else {
      actions.onReorder(waypoint);
    }
  }

  return (
    <Animated.View style={dragStyle}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.shadow, shadowStyle]}
      />
      <GroupedRow {...position}>
        <Animated.View
          aria-hidden
          style={[
            StyleSheet.absoluteFill,
            styles.deleteLayer,
            { backgroundColor: colors.danger },
            deleteLayerStyle,
          ]}
        >
          <Icon icon={TrashIcon} color="onDanger" />
          <AppText variant="secondaryStrong" color="onDanger">
            Delete
          </AppText>
        </Animated.View>
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <Animated.View
            style={[
              styles.row,
              { backgroundColor: colors.surface },
              swipeStyle,
            ]}
          >
            <PressTarget
              isRow
              label={summary.spoken}
              accessibilityActions={ROW_ACTIONS}
              onAccessibilityAction={handleAction}
              onPress={handlePress}
              style={styles.summary}
            >
              <WaypointFigures {...summary} />
            </PressTarget>
            <GestureDetector gesture={drag}>
              <View
                aria-hidden
                testID="drag-handle"
                collapsable={false}
                style={[styles.handle, LAYOUT.centered]}
              >
                <Icon icon={GripVerticalIcon} />
              </View>
            </GestureDetector>
          </Animated.View>
        </GestureDetector>
      </GroupedRow>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  shadow: { boxShadow: '0 2px 14px rgba(0, 0, 0, 0.4)' },
  deleteLayer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  row: { flexDirection: 'row', minHeight: ROW_HEIGHT },
  summary: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: SPACING.lg,
    paddingVertical: 6,
  },
  handle: { width: MIN_TOUCH_SIZE },
});
