import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useToasts, type VisibleToast } from '../../hooks/useToasts';
import { LAYOUT } from '../../styles/layout';
import {
  CONTROL_HEIGHT,
  RADII,
  SCREEN_MARGIN,
  SPACING,
} from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { GuardedPressable } from './GuardedPressable';
import { Icon } from './Icon';
import { CircleAlertIcon, CircleCheckIcon } from './icons';
import { LinkButton } from './LinkButton';

/** On a narrow screen, a longer message has its action beneath it. */
const LONG_MESSAGE_LENGTH = 40;

function ToastView({
  isSuccess,
  message,
  action,
  onDismiss,
}: VisibleToast): ReactElement {
  const { colors } = useTheme();
  const layout = useScreenLayout();
  const isStacked =
    layout.isStacked ||
    (layout.isNarrow && message.length > LONG_MESSAGE_LENGTH);
  return (
    <Animated.View
      entering={FadeIn}
      style={[
        styles.toast,
        isStacked ? styles.stacked : LAYOUT.row,
        { backgroundColor: colors.inverseSurface },
      ]}
    >
      <GuardedPressable
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        style={[styles.message, LAYOUT.row, !isStacked && LAYOUT.fill]}
      >
        <Icon
          icon={isSuccess ? CircleCheckIcon : CircleAlertIcon}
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
      </GuardedPressable>
      {action && <LinkButton {...action} color="inverseLink" />}
    </Animated.View>
  );
}

/**
 * Every screen and sheet has a host, because a native modal would cover one at the root. It takes its
 * own space in the layout, so a toast covers nothing.
 */
export function ToastHost({
  isInSheet = false,
}: {
  isInSheet?: boolean;
}): ReactElement | null {
  const isFocused = useIsFocused();
  const toasts = useToasts(isInSheet);
  if (toasts.length === 0 || !isFocused) {
    return null;
  }
  return (
    <View style={styles.host}>
      {toasts.map(toast => (
        <ToastView key={toast.message} {...toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
    gap: SPACING.sm,
  },
  toast: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.field,
  },
  stacked: { justifyContent: 'center' },
  message: { paddingVertical: SPACING.md },
});
