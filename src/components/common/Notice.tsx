import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { LAYOUT } from '../../styles/layout';
import { RADII, SPACING } from '../../styles/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { InfoIcon } from './icons';
import { LinkButton, type LinkButtonProps } from './LinkButton';
import { Surface } from './Surface';

interface NoticeProps {
  message: string;
  link?: LinkButtonProps;
}

export function Notice({ message, link }: NoticeProps): ReactElement {
  const { isStacked } = useScreenLayout();
  return (
    <Surface
      tint="surfaceMuted"
      style={[styles.notice, !isStacked && LAYOUT.row]}
    >
      <View style={[styles.message, LAYOUT.row, !isStacked && LAYOUT.fill]}>
        <Icon icon={InfoIcon} />
        <AppText variant="secondary" style={LAYOUT.fill}>
          {message}
        </AppText>
      </View>
      {link && <LinkButton {...link} />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADII.field, paddingHorizontal: SPACING.lg },
  message: { paddingVertical: SPACING.sm },
});
