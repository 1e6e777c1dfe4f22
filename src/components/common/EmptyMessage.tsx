import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { AppText } from './AppText';

interface EmptyMessageProps {
  illustration?: ReactNode;
  /** Keeps the message clear of an open keyboard. */
  isAtTop?: boolean;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to list, or has failed. */
export function EmptyMessage({
  illustration,
  isAtTop = false,
  title,
  message,
  children,
}: EmptyMessageProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={[
        styles.content,
        LAYOUT.centered,
        isAtTop && styles.atTop,
      ]}
    >
      {illustration}
      <AppText role="heading" variant="headline" style={LAYOUT.centeredText}>
        {title}
      </AppText>
      <AppText
        color="onSurfaceMuted"
        style={[styles.message, LAYOUT.centeredText]}
      >
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.lg,
    paddingBottom: 2 * SPACING.xxl,
  },
  atTop: { justifyContent: 'flex-start', paddingTop: SPACING.xxl },
  message: { maxWidth: 320 },
  actions: {
    minWidth: 176,
    maxWidth: '100%',
    marginTop: SPACING.lg,
    gap: SPACING.sm,
  },
});
