import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { LAYOUT } from '../../styles/layout';
import {
  BORDER_WIDTH,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
} from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import type { LucideIcon } from '../common/icons';
import { PressTarget } from '../common/PressTarget';

interface ChipProps {
  label: string;
  role?: 'button' | 'radio';
  icon?: LucideIcon;
  isSelected: boolean;
  onPress(): void;
}

export function Chip({
  label,
  role = 'button',
  icon,
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { isStacked } = useScreenLayout();
  const colorStyle = isSelected
    ? { backgroundColor: colors.ascentTint, borderColor: colors.ascent }
    : { borderColor: colors.divider };
  const color = isSelected || role === 'button' ? 'ascent' : 'onSurfaceMuted';
  return (
    <PressTarget
      role={role}
      label={label}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, LAYOUT.inline, colorStyle]}>
        {icon && !isStacked && <Icon icon={icon} color={color} size={16} />}
        <AppText
          variant={color === 'ascent' ? 'secondaryStrong' : 'secondary'}
          color={color}
          style={LAYOUT.shrink}
        >
          {label}
        </AppText>
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    alignSelf: 'flex-start',
  },
  chip: {
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.chip,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
  },
});
