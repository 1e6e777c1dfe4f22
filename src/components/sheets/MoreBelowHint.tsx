import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../styles/layout';
import { BORDER_WIDTH, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { ChevronDownIcon } from '../common/icons';

const BADGE_SIZE = 22;

/** Marks the lower edge of a scroll view whose content continues. It takes no space. */
export function MoreBelowHint(): ReactElement {
  const { colors } = useTheme();
  const surfaceStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
  };
  return (
    <View
      testID="more-below"
      style={[
        styles.edge,
        LAYOUT.ignoresTouches,
        { borderColor: colors.divider },
      ]}
    >
      <View style={[styles.badge, LAYOUT.centered, surfaceStyle]}>
        <Icon icon={ChevronDownIcon} size={16} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    borderBottomWidth: BORDER_WIDTH,
  },
  badge: {
    width: 2 * BADGE_SIZE,
    height: BADGE_SIZE,
    marginBottom: -SPACING.xs,
    borderRadius: BADGE_SIZE / 2,
    borderWidth: BORDER_WIDTH,
  },
});
