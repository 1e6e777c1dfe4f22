import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/announcements';
import { LAYOUT } from '../../styles/layout';
import { RADII, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { LinkButton } from '../common/LinkButton';
import { Surface } from '../common/Surface';

const TITLE = 'Discard changes?';

interface DiscardPromptProps {
  onDiscard(): void;
  onKeepEditing(): void;
}

export function DiscardPrompt({
  onDiscard,
  onKeepEditing,
}: DiscardPromptProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(TITLE);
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
        onAccessibilityEscape={onKeepEditing}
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
        <Button label="Keep editing" onPress={onKeepEditing} />
        {/* Narrow, so that it never lies where Close was. */}
        <View style={LAYOUT.centered}>
          <LinkButton label="Discard" color="danger" onPress={onDiscard} />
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
