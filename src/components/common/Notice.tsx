import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { LAYOUT } from '../../styles/layout';
import { RADII, SPACING } from '../../styles/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { InfoIcon, TriangleAlertIcon } from './icons';
import { LinkButton, type LinkButtonProps } from './LinkButton';
import { Surface } from './Surface';

/** A longer link goes beneath the message. */
const MAX_INLINE_LINK_LENGTH = 10;

interface NoticeProps {
  message: string;
  isWarning?: boolean;
  link?: LinkButtonProps;
}

export function Notice({
  message,
  isWarning = false,
  link,
}: NoticeProps): ReactElement {
  const isStacked =
    useScreenLayout().isStacked ||
    (link?.label.length ?? 0) > MAX_INLINE_LINK_LENGTH;
  return (
    <Surface
      tint="surfaceMuted"
      style={[styles.notice, !isStacked && LAYOUT.row]}
    >
      <View style={[styles.message, LAYOUT.row, !isStacked && LAYOUT.fill]}>
        <Icon
          icon={isWarning ? TriangleAlertIcon : InfoIcon}
          color={isWarning ? 'danger' : undefined}
        />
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
