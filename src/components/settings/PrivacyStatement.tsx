import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ShieldCheckIcon } from '../common/icons';
import { Surface } from '../common/Surface';

const BACKUP_STATEMENT =
  Platform.OS === 'ios'
    ? "Your iPhone's own backup includes your walks and settings, if you have it turned on."
    : 'Your walks are not in any cloud backup. If you lose this phone, you lose what you have not exported.';

export function PrivacyStatement(): ReactElement {
  return (
    <Surface tint="ascentTint" style={styles.card}>
      <Icon icon={ShieldCheckIcon} color="ascent" size={22} />
      <View style={[LAYOUT.fill, styles.text]}>
        <AppText role="heading" variant="bodyStrong">
          Your walks stay yours
        </AppText>
        <AppText variant="secondary">
          {`Ridgebook never uses your location and never uses the network. It collects nothing and shares nothing. ${BACKUP_STATEMENT}`}
        </AppText>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg },
  text: { gap: SPACING.xs },
});
