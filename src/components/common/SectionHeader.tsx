import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../styles/layout';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/metrics';
import { AppText } from './AppText';
import { LinkButton, type LinkButtonProps } from './LinkButton';

interface SectionHeaderProps {
  title: string;
  link?: LinkButtonProps;
}

export function SectionHeader({
  title,
  link,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, LAYOUT.spread]}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {link && <LinkButton {...link} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, marginTop: SPACING.md },
  title: { flexShrink: 1, paddingVertical: SPACING.md },
});
