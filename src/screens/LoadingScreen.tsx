import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { RidgeIllustration } from '../components/common/illustrations';
import { LAYOUT } from '../styles/layout';
import { useTheme } from '../styles/theme';

/** A launch that finishes sooner shows only the page colour, without a flash of this screen. */
const APPEARANCE_DELAY_MS = 300;

export function LoadingScreen(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[LAYOUT.fill, LAYOUT.centered]}>
      <Animated.View
        entering={FadeIn.delay(APPEARANCE_DELAY_MS)}
        style={LAYOUT.stack}
      >
        <RidgeIllustration />
        <ActivityIndicator
          aria-label="Opening your routes"
          color={colors.ascent}
        />
      </Animated.View>
    </View>
  );
}
