import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Waypoint } from '../../domain/entities';
import {
  describeWaypoint,
  type WaypointDescription,
} from '../../domain/routes/profileText';
import type { Pace } from '../../domain/walks/timeEstimate';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { createFlexibleStyle, LAYOUT } from '../../styles/layout';
import { BORDER_WIDTH, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { PencilIcon } from '../common/icons';
import { HeightChangePair } from '../figures/HeightChange';
import { NO_SELECTION } from './ChartMarker';
import { SteepnessKey } from './SteepnessKey';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const MIN_NAME_WIDTH = 56;
const HINT = 'Slide along the profile to read each waypoint';

function DescriptionLines({
  description,
}: {
  description: WaypointDescription;
}): ReactElement {
  const { fontScale } = useScreenLayout();
  return (
    <>
      <View style={[LAYOUT.spread, styles.besideButton]}>
        <AppText variant="bodyStrong">{description.position}</AppText>
        <AppText
          variant="secondary"
          numberOfLines={1}
          style={createFlexibleStyle(MIN_NAME_WIDTH * fontScale)}
        >
          {description.name}
        </AppText>
      </View>
      <View style={[LAYOUT.wrap, styles.besideButton]}>
        <AppText variant="secondary">So far</AppText>
        <HeightChangePair
          ascentM={description.ascentM}
          descentM={description.descentM}
          variant="pill"
        />
      </View>
      {description.estimate !== undefined && (
        <AppText variant="caption">{description.estimate}</AppText>
      )}
    </>
  );
}

interface ChartReadoutProps {
  waypoints: readonly Waypoint[];
  summary: string;
  pace: Pace | null;
  hasKey: boolean;
  chartHeight: number;
  onEdit(waypoint: Waypoint): void;
  selectedIndex: SharedValue<number>;
  /** The chart. As a child it does not render again when the selection changes. */
  children: ReactNode;
}

/** Shows the selected waypoint beneath the chart, and lets a screen reader step through them. */
export function ChartReadout({
  waypoints,
  summary,
  pace,
  hasKey,
  chartHeight,
  onEdit,
  selectedIndex,
  children,
}: ChartReadoutProps): ReactElement {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { fontScale } = useScreenLayout();
  const [index, setIndex] = useState(NO_SELECTION);
  const description =
    index in waypoints
      ? describeWaypoint(waypoints, index, formatter, pace)
      : undefined;

  useAnimatedReaction(
    () => selectedIndex.get(),
    (current, previous) => {
      if (current !== (previous ?? NO_SELECTION)) {
        scheduleOnRN(setIndex, current);
      }
    },
  );

  function handleStep({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    selectedIndex.set(
      Math.min(Math.max(index + step, 0), waypoints.length - 1),
    );
  }

  return (
    <View testID="chart-readout">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={`Profile: ${summary}`}
        aria-valuemin={0}
        aria-valuemax={waypoints.length}
        aria-valuenow={index + 1}
        aria-valuetext={description?.spoken ?? 'No waypoint selected'}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={handleStep}
      >
        {children}
        <View
          style={[
            styles.readout,
            {
              borderColor: colors.divider,
              minHeight: (pace ? 64 : 48) * fontScale + 2 * SPACING.sm,
            },
          ]}
        >
          {description ? (
            <DescriptionLines description={description} />
          ) : (
            <>
              <AppText variant="secondary">{HINT}</AppText>
              {hasKey && <SteepnessKey />}
            </>
          )}
        </View>
      </View>
      {description && (
        <View style={[styles.editButton, { top: chartHeight }]}>
          <IconButton
            label="Edit this waypoint"
            icon={PencilIcon}
            hasBadge
            onPress={() => onEdit(waypoints[index])}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    borderTopWidth: BORDER_WIDTH,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },

  besideButton: { paddingRight: SPACING.xxl },
  editButton: { position: 'absolute', right: SPACING.xs },
});
