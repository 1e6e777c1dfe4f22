import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useToast } from '../../hooks/useToast';
import { LAYOUT } from '../../styles/layout';
import { CONTROL_HEIGHT, RADII, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { CircleAlertIcon, CircleCheckIcon } from './icons';
import { LinkButton } from './LinkButton';

/** On a narrow screen, a longer message has its action beneath it. */
const LONG_MESSAGE_LENGTH = 40;

/** Every screen and sheet has a host, because a native modal would cover one at the root. */
export function ToastHost({
  isInSheet = false,
}: {
  isInSheet?: boolean;
}): ReactElement | null {
  const { colors } = useTheme();
  const layout = useScreenLayout();
  const isFocused = useIsFocused();
  const toast = useToast(isInSheet);
  if (toast === null || !isFocused) {
    return null;
  }

  const { tone, message, action, onDismiss } = toast;
  const isStacked =
    layout.isStacked ||
    (layout.isNarrow && message.length > LONG_MESSAGE_LENGTH);
  return (
    <Animated.View
      key={message}
      entering={FadeIn}
      style={[
        styles.toast,
        isStacked ? styles.stacked : LAYOUT.row,
        !action && LAYOUT.ignoresTouches,
        { backgroundColor: colors.inverseSurface },
      ]}
    >
      {/* A toast with an action stays longer and takes touches, so tapping its message dismisses it. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        style={[styles.message, LAYOUT.row, !isStacked && LAYOUT.fill]}
      >
        <Icon
          icon={tone === 'success' ? CircleCheckIcon : CircleAlertIcon}
          color="onInverseSurface"
        />
        <AppText
          role="alert"
          variant="secondary"
          color="onInverseSurface"
          style={LAYOUT.fill}
        >
          {message}
        </AppText>
      </Pressable>
      {action && <LinkButton {...action} color="inverseLink" />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.field,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
  stacked: { justifyContent: 'center' },
  message: { paddingVertical: SPACING.md },
});
