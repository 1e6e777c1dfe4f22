import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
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
import {
  SheetScrollContext,
  useSheetScroll,
} from '../../hooks/forms/useSheetScroll';
import type { Submission } from '../../hooks/forms/useSubmission';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { LAYOUT } from '../../styles/layout';
import { RADII, SCREEN_MARGIN, SPACING } from '../../styles/metrics';
import { SPRING } from '../../styles/motion';
import { useTheme } from '../../styles/theme';
import { GuardedPressable } from '../common/GuardedPressable';
import { ToastHost } from '../common/ToastHost';
import { DiscardPrompt } from './DiscardPrompt';
import { MoreBelowHint } from './MoreBelowHint';
import { SheetHeader } from './SheetHeader';

/** The header, the footer and the secondary action, at 100% text. */
const PINNED_HEIGHT = 188;
const MIN_CONTENT_HEIGHT = 200;

interface SheetProps {
  title: string;
  submission?: Submission;
  /** Each increase returns the content to its top, for the next entry. */
  entryCount?: number;
  /** The content scrolls by itself, and the sheet takes its full height. */
  isList?: boolean;
  /** Stays above the keyboard while the content scrolls. */
  footer?: ReactNode;
  /** Beneath the footer, or at the end of the content where space is short. */
  secondaryAction?: ReactNode;
  children: ReactNode;
}

/** The content of a `transparentModal` screen. */
export function Sheet({
  title,
  submission,
  entryCount = 0,
  isList = false,
  footer,
  secondaryAction,
  children,
}: SheetProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { windowHeight, fontScale } = useScreenLayout();
  // What the keyboard leaves.
  const [availableHeight, setAvailableHeight] = useState(windowHeight);
  const isSecondaryPinned =
    availableHeight >= MIN_CONTENT_HEIGHT + PINNED_HEIGHT * fontScale;
  const guard = submission?.guard;
  const { scrollViewProps, contentRef, actions, hasMoreBelow } = useSheetScroll(
    submission?.rejectionCount ?? 0,
    entryCount,
  );
  const offsetY = useSharedValue(windowHeight / 2);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));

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
        style={[LAYOUT.fill, { paddingTop: insets.top + SPACING.sm }]}
      >
        <GuardedPressable
          aria-hidden
          tabIndex={-1}
          testID="sheet-backdrop"
          onPress={closeSheet}
          style={StyleSheet.absoluteFill}
        />
        <View
          onLayout={({ nativeEvent }) =>
            setAvailableHeight(nativeEvent.layout.height)
          }
          style={styles.availableArea}
        >
          <ToastHost isInSheet />
          <Animated.View
            style={[
              styles.sheet,
              isList && styles.listSheet,
              { backgroundColor: colors.surface, paddingBottom: insets.bottom },
              offsetStyle,
            ]}
          >
            <SheetHeader title={title} offsetY={offsetY} onClose={closeSheet} />
            {isList ? (
              children
            ) : (
              <View style={LAYOUT.shrink}>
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
                    <SheetScrollContext value={actions}>
                      {children}
                    </SheetScrollContext>
                    {!isSecondaryPinned && secondaryAction}
                  </View>
                </ScrollView>
                {hasMoreBelow && <MoreBelowHint />}
              </View>
            )}
            {footer && (
              <View style={[styles.section, styles.footer]}>
                {footer}
                {isSecondaryPinned && secondaryAction}
              </View>
            )}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
      {guard && <DiscardPrompt guard={guard} />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  availableArea: {
    flex: 1,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  // Yoga would stretch the sheet to the whole window around a child that can grow.
  scrollView: { flexGrow: 0 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  listSheet: { flex: 1, marginTop: SPACING.xxl },
  section: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  footer: {
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    gap: SPACING.xs,
  },
});
