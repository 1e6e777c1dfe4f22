import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/announcements';
import type { DiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { LAYOUT } from '../../styles/layout';
import { RADII, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { LinkButton } from '../common/LinkButton';
import { Surface } from '../common/Surface';

const TITLE = 'Discard changes?';

/** Shown while `guard` blocks a navigation action. */
export function DiscardPrompt({
  guard: { isPromptOpen, discardInput, closePrompt },
}: {
  guard: DiscardGuard;
}): ReactElement | null {
  const { colors } = useTheme();
  useAnnouncement(isPromptOpen ? TITLE : undefined);
  if (!isPromptOpen) {
    return null;
  }

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={[
        StyleSheet.absoluteFill,
        styles.backdrop,
        { backgroundColor: colors.backdrop },
      ]}
    >
      <Surface
        role="alertdialog"
        aria-modal
        aria-label={TITLE}
        onAccessibilityEscape={closePrompt}
        style={styles.dialog}
      >
        <AppText role="heading" variant="section" style={LAYOUT.centeredText}>
          {TITLE}
        </AppText>
        <AppText
          color="onSurfaceMuted"
          style={[styles.message, LAYOUT.centeredText]}
        >
          What you typed hasn't been saved.
        </AppText>
        <Button label="Keep editing" onPress={closePrompt} />
        {/* Narrow, so that it never lies where Close was. */}
        <View style={LAYOUT.centered}>
          <LinkButton label="Discard" color="danger" onPress={discardInput} />
        </View>
      </Surface>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    borderRadius: RADII.sheet,
    padding: SPACING.xl,
    paddingBottom: SPACING.md,
    gap: SPACING.sm,
  },
  message: { marginBottom: SPACING.sm },
});
