import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import { LAYOUT } from '../../styles/layout';
import { useTheme } from '../../styles/theme';

const MARKER_SIZE = 14;

export const NO_SELECTION = -1;

/** The chart position of each waypoint, as plain arrays that copy cheaply to the UI thread. */
export interface PointPositions {
  xValues: readonly number[];
  yValues: readonly number[];
}

interface ChartMarkerProps extends PointPositions {
  selectedIndex: SharedValue<number>;
  baselineY: number;
}

/** Follows `selectedIndex` on the UI thread, without rendering. */
export function ChartMarker({
  xValues,
  yValues,
  selectedIndex,
  baselineY,
}: ChartMarkerProps): ReactElement {
  const { colors } = useTheme();
  const positionStyle = useAnimatedStyle(() => {
    const index = selectedIndex.get();
    return {
      opacity: xValues[index] === undefined ? 0 : 1,
      transform: [
        { translateX: xValues[index] ?? 0 },
        { translateY: yValues[index] ?? 0 },
      ],
    };
  });
  const lineStyle = { height: baselineY };

  return (
    <>
      <View style={[styles.lineClip, LAYOUT.ignoresTouches, lineStyle]}>
        <Animated.View style={[styles.line, positionStyle]}>
          <Svg width={2} height={baselineY}>
            <Line
              x1={1}
              x2={1}
              y1={0}
              y2={baselineY}
              stroke={colors.onSurface}
              strokeDasharray={[3, 3]}
            />
          </Svg>
        </Animated.View>
      </View>
      <Animated.View
        testID="chart-marker"
        style={[
          styles.dot,
          LAYOUT.ignoresTouches,
          { backgroundColor: colors.surface, borderColor: colors.onSurface },
          positionStyle,
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  lineClip: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
  },
  line: { position: 'absolute', left: -1 },
  dot: {
    position: 'absolute',
    top: -MARKER_SIZE / 2,
    left: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2.5,
  },
});
