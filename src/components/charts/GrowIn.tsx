import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { LAYOUT } from '../../styles/layout';
import { GROW_TIMING } from '../../styles/motion';

interface GrowInProps {
  /** The y from which the layer grows upward. */
  baselineY: number;
  children: ReactNode;
}

/** A chart layer that grows once, when it mounts. */
export function GrowIn({ baselineY, children }: GrowInProps): ReactElement {
  const progress = useSharedValue(0.01);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: progress.get() }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, GROW_TIMING));
  }, [progress]);

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        LAYOUT.ignoresTouches,
        { transformOrigin: `0px ${Math.round(baselineY)}px` },
        scaleStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}
