import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Figure } from '../../domain/format/formatter';
import { LAYOUT } from '../../styles/layout';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/metrics';
import { AppText } from './AppText';
import { LinkButton, type LinkButtonProps } from './LinkButton';
import { ReadableGroup } from './ReadableGroup';

interface SectionHeaderProps {
  title: string;
  link?: LinkButtonProps;
  caption?: Pick<Figure, 'text' | 'spoken'>;
}

export function SectionHeader({
  title,
  link,
  caption,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, LAYOUT.spread]}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {link && <LinkButton {...link} />}
      {caption && (
        <ReadableGroup label={caption.spoken}>
          <AppText variant="secondary">{caption.text}</AppText>
        </ReadableGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, marginTop: SPACING.md },
  title: { flexShrink: 1, paddingVertical: SPACING.md },
});
