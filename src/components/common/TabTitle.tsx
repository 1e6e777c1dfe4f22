import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../styles/layout';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../styles/metrics';
import { AppText } from './AppText';
import { LinkButton, type LinkButtonProps } from './LinkButton';

interface TabTitleProps {
  title: string;
  link?: LinkButtonProps;
}

export function TabTitle({ title, link }: TabTitleProps): ReactElement {
  return (
    <View style={[styles.header, LAYOUT.spread]}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {link && <LinkButton {...link} hasChevron />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SCREEN_MARGIN,
    minHeight: MIN_TOUCH_SIZE + SPACING.lg,
    alignContent: 'center',
    paddingTop: SPACING.md - 2,
    paddingBottom: SPACING.sm - 2,
  },
});
