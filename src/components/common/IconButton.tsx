import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorToken } from '../../styles/colors';
import { LAYOUT } from '../../styles/layout';
import { MIN_TOUCH_SIZE } from '../../styles/metrics';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import type { LucideIcon } from './icons';
import { PressTarget } from './PressTarget';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  color?: ColorToken;
  hasBadge?: boolean;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  onPress(): void;
}

export function IconButton({
  label,
  icon,
  color = 'ascent',
  hasBadge = false,
  isDisabled = false,
  isRepeatable,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <PressTarget
      label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.button, LAYOUT.centered, isDisabled && styles.disabled]}
    >
      {hasBadge ? (
        <IconBadge icon={icon} />
      ) : (
        <Icon
          icon={icon}
          color={isDisabled ? 'onSurfaceMuted' : color}
          size={24}
        />
      )}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  disabled: { opacity: 0.35 },
});
