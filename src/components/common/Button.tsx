import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ColorToken } from '../../styles/colors';
import { LAYOUT } from '../../styles/layout';
import {
  BORDER_WIDTH,
  CONTROL_HEIGHT,
  RADII,
  SPACING,
} from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { LucideIcon } from './icons';
import { PressTarget } from './PressTarget';

const VARIANTS = {
  primary: { background: 'brand', border: 'brand', text: 'onBrand' },
  secondary: { background: 'surface', border: 'ascent', text: 'ascent' },
  danger: { background: 'danger', border: 'danger', text: 'onDanger' },
  disabled: {
    background: 'surfaceMuted',
    border: 'surfaceMuted',
    text: 'onSurfaceMuted',
  },
} satisfies Record<string, Record<string, ColorToken>>;

interface ButtonProps {
  label: string;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isDisabled = false,
  isRepeatable,
  isBusy = false,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, border, text } =
    VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <PressTarget
      label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      aria-busy={isBusy}
      onPress={onPress}
      style={[
        styles.button,
        LAYOUT.centered,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon icon={icon} color={text} />
      )}
      <AppText
        variant="button"
        color={text}
        style={[LAYOUT.shrink, LAYOUT.centeredText]}
      >
        {label}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
    borderWidth: BORDER_WIDTH,
  },
});
