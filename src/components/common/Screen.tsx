import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAYOUT } from '../../styles/layout';
import { BORDER_WIDTH, SCREEN_MARGIN, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { ToastHost } from './ToastHost';

interface ScreenProps {
  /** The tab bar already clears the home indicator. */
  isTab?: boolean;
  /** From screen readers, behind a prompt. */
  isHidden?: boolean;
  header?: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  children: ReactNode;
}

export function Screen({
  isTab = false,
  isHidden,
  header,
  footer,
  floatingButton,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = isTab || footer ? 0 : insets.bottom;
  return (
    <View
      aria-hidden={isHidden}
      style={[
        LAYOUT.fill,
        { backgroundColor: colors.page, paddingTop: insets.top, paddingBottom },
      ]}
    >
      {header}
      <View style={LAYOUT.fill}>
        {children}
        {floatingButton && (
          <View style={styles.floatingButton}>{floatingButton}</View>
        )}
      </View>
      <ToastHost />
      {footer && (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: colors.surface,
              borderColor: colors.divider,
              paddingBottom: insets.bottom + SPACING.md,
            },
          ]}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  floatingButton: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SPACING.lg,
  },
  footer: {
    borderTopWidth: BORDER_WIDTH,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
  },
});
