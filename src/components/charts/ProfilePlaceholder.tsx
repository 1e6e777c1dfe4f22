import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../styles/layout';
import { BORDER_WIDTH, RADII, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { MountainIcon } from '../common/icons';

/** Stands where the chart would be while a route has fewer than two waypoints. */
export function ProfilePlaceholder({
  isCompact = false,
}: {
  isCompact?: boolean;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.frame,
        LAYOUT.centered,
        isCompact ? styles.compact : styles.full,
        { borderColor: colors.inputBorder },
      ]}
    >
      <Icon icon={MountainIcon} size={isCompact ? 20 : 32} />
      <AppText variant="secondary" style={[LAYOUT.centeredText, LAYOUT.shrink]}>
        {isCompact
          ? 'No profile yet'
          : 'No profile yet — add at least two waypoints'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderRadius: RADII.field,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  compact: {
    flexDirection: 'row',
    minHeight: 60,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.sm,
  },
  full: { minHeight: 188, margin: SPACING.lg, paddingVertical: SPACING.lg },
});
