import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../styles/layout';
import { SCREEN_MARGIN, SPACING } from '../../styles/metrics';
import { AppText } from './AppText';

interface TabTitleProps {
  title: string;
  caption?: string;
}

export function TabTitle({ title, caption }: TabTitleProps): ReactElement {
  return (
    <View style={[styles.header, LAYOUT.spread]}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText variant="secondary">{caption}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
