import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import {
  ScrollIntoViewContext,
  useScrollIntoView,
} from '../../hooks/forms/useScrollIntoView';
import { LAYOUT } from '../../styles/layout';
import { RADII, SCREEN_MARGIN, SPACING } from '../../styles/metrics';
import { SPRING } from '../../styles/motion';
import { useTheme } from '../../styles/theme';
import { DiscardPrompt } from './DiscardPrompt';
import { SheetHeader } from './SheetHeader';
import { ToastHost } from '../common/ToastHost';

interface SheetProps {
  title: string;
  guard?: DiscardGuard;
  /** Stays above the keyboard while the content scrolls. */
  footer?: ReactNode;
  /** Beneath the footer, or at the end of the content where space is short. */
  secondaryAction?: ReactNode;
  children: ReactNode;
}

/** The content of a `transparentModal` screen. */
export function Sheet({
  title,
  guard,
  footer,
  secondaryAction,
  children,
}: SheetProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { windowHeight, isShort, isStacked } = useScreenLayout();
  const isSecondaryPinned = !isShort && !isStacked;
  const { scrollViewProps, contentRef, scrollIntoView } = useScrollIntoView();
  const offsetY = useSharedValue(windowHeight / 2);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));
  const top = insets.top + SPACING.sm;

  useEffect(() => {
    offsetY.set(withSpring(0, SPRING));
  }, [offsetY]);

  function closeSheet(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={closeSheet}
      style={[styles.root, { backgroundColor: colors.backdrop }]}
    >
      {/* Edge-to-edge Android does not resize for the keyboard. The offset lets the keyboard cover the bottom inset. */}
      <KeyboardAvoidingView
        collapsable={false}
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        aria-hidden={guard?.isPromptOpen}
        style={[styles.keyboardArea, { paddingTop: top }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="sheet-backdrop"
          onPress={closeSheet}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
            offsetStyle,
          ]}
        >
          <SheetHeader title={title} offsetY={offsetY} onClose={closeSheet} />
          <ScrollView
            {...scrollViewProps}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.scrollView}
          >
            <View
              ref={contentRef}
              collapsable={false}
              style={[styles.section, LAYOUT.stack]}
            >
              <ScrollIntoViewContext value={scrollIntoView}>
                {children}
              </ScrollIntoViewContext>
              {!isSecondaryPinned && secondaryAction}
            </View>
          </ScrollView>
          {footer && (
            <View style={[styles.section, styles.footer]}>
              {footer}
              {isSecondaryPinned && secondaryAction}
            </View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
      <View style={[styles.toastArea, { top }]}>
        <ToastHost isInSheet />
      </View>
      {guard?.isPromptOpen && (
        <DiscardPrompt
          onDiscard={guard.discardInput}
          onKeepEditing={guard.closePrompt}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  keyboardArea: { flex: 1, justifyContent: 'flex-end' },
  // Yoga would stretch the sheet to the whole window around a child that can grow.
  scrollView: { flexGrow: 0 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  section: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  footer: {
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    gap: SPACING.xs,
  },
  toastArea: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
});
