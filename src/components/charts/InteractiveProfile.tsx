import { memo, useEffect, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { hasWideLegs } from '../../domain/charts/legPaths';
import { projectPoint } from '../../domain/charts/profilePaths';
import type { Waypoint } from '../../domain/entities';
import type { ProfileStats } from '../../domain/routes/profile';
import { describeProfile } from '../../domain/routes/profileText';
import type { Pace } from '../../domain/walks/timeEstimate';
import { useProfileChartLayout } from '../../hooks/useChartLayout';
import { useFormatter } from '../../hooks/useFormatter';
import { Surface } from '../common/Surface';
import { ChartMarker, NO_SELECTION, type PointPositions } from './ChartMarker';
import { ChartReadout } from './ChartReadout';
import { findNearestIndex } from './findNearestIndex';
import { ProfileChart } from './ProfileChart';

const CHART_HEIGHT = 236;

interface InteractiveProfileProps {
  waypoints: readonly Waypoint[];
  stats: ProfileStats;
  pace: Pace | null;
  onEdit(waypoint: Waypoint): void;
}

/** The profile chart, where sliding or tapping selects the nearest waypoint. */
export const InteractiveProfile = memo(function InteractiveProfileView({
  waypoints,
  stats,
  pace,
  onEdit,
}: InteractiveProfileProps): ReactElement {
  const formatter = useFormatter();
  const layout = useProfileChartLayout(waypoints, stats, CHART_HEIGHT);
  const selectedIndex = useSharedValue(NO_SELECTION);

  const positions = useMemo<PointPositions>(() => {
    const points = waypoints.map(waypoint =>
      projectPoint(waypoint, layout.scale),
    );
    return {
      xValues: points.map(({ x }) => x),
      yValues: points.map(({ y }) => y),
    };
  }, [waypoints, layout]);

  // After an edit, the same index can be another waypoint.
  useEffect(() => {
    selectedIndex.set(NO_SELECTION);
  }, [selectedIndex, waypoints]);

  const gesture = useMemo(() => {
    const { xValues } = positions;
    const selectNearest = ({ x }: { x: number }): void => {
      'worklet';
      selectedIndex.set(findNearestIndex(xValues, x));
    };
    // A mostly vertical movement fails the pan, and the screen scrolls.
    const pan = Gesture.Pan()
      .withTestId('chart-slide')
      .activeOffsetX([-6, 6])
      .failOffsetY([-10, 10])
      .onStart(selectNearest)
      .onUpdate(selectNearest);
    return Gesture.Race(
      pan,
      Gesture.Tap().maxDistance(6).onStart(selectNearest),
    );
  }, [positions, selectedIndex]);

  return (
    <Surface>
      <ChartReadout
        chartHeight={CHART_HEIGHT}
        onEdit={onEdit}
        pace={pace}
        hasKey={hasWideLegs(waypoints, layout.scale)}
        waypoints={waypoints}
        summary={describeProfile(waypoints, stats, formatter)}
        selectedIndex={selectedIndex}
      >
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false}>
            <ProfileChart points={waypoints} stats={stats} layout={layout} />
            <ChartMarker
              {...positions}
              selectedIndex={selectedIndex}
              baselineY={layout.plot.bottom}
            />
          </View>
        </GestureDetector>
      </ChartReadout>
    </Surface>
  );
});
