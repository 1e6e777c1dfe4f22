import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { LAYOUT } from '../../styles/layout';
import { SCREEN_MARGIN, SPACING } from '../../styles/metrics';
import { AppText } from './AppText';

const MIN_RELATIVE_HEIGHT = 540;

interface EmptyMessageProps {
  illustration?: ReactNode;
  /** Keeps the message and its buttons clear of an open keyboard and a floating button. */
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
  const { windowHeight, fontScale } = useScreenLayout();
  // With little room the picture goes, and the buttons stay in sight while the text scrolls.
  const isCramped = !isAtTop && windowHeight / fontScale < MIN_RELATIVE_HEIGHT;
  const actions = (
    <View style={[styles.actions, isCramped && styles.pinned]}>{children}</View>
  );
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          LAYOUT.centered,
          isAtTop && styles.atTop,
          isCramped && styles.cramped,
        ]}
      >
        {!isCramped && illustration}
        <AppText role="heading" variant="headline" style={LAYOUT.centeredText}>
          {title}
        </AppText>
        <AppText
          color="onSurfaceMuted"
          style={[styles.message, LAYOUT.centeredText]}
        >
          {message}
        </AppText>
        {!isCramped && actions}
      </ScrollView>
      {isCramped && actions}
    </>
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
  atTop: {
    justifyContent: 'flex-start',
    paddingTop: SPACING.xxl,
    paddingBottom: 3 * SPACING.xxl,
  },
  cramped: { paddingTop: 0, paddingBottom: 0 },
  pinned: { margin: SCREEN_MARGIN, marginTop: SPACING.sm },
  message: { maxWidth: 320 },
  actions: {
    minWidth: 176,
    maxWidth: '100%',
    marginTop: SPACING.lg,
    gap: SPACING.sm,
  },
});
