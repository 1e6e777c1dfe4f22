import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { LAYOUT } from '../../styles/layout';
import { MIN_TOUCH_SIZE } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { CheckIcon } from '../common/icons';
import { PressTarget } from '../common/PressTarget';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  isDisabled?: boolean;
  isRow?: boolean;
  style?: StyleProp<ViewStyle>;
  onToggle(): void;
  children: ReactNode;
}

export function Checkbox({
  isChecked,
  isDisabled = false,
  style,
  onToggle,
  children,
  ...targetProps
}: CheckboxProps): ReactElement {
  const { colors } = useTheme();
  const boxStyle = isChecked
    ? { backgroundColor: colors.ascent, borderColor: colors.ascent }
    : { borderColor: isDisabled ? colors.divider : colors.inputBorder };
  return (
    <PressTarget
      {...targetProps}
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onToggle}
      style={[styles.target, LAYOUT.row, style]}
    >
      <View style={[styles.box, LAYOUT.centered, boxStyle]}>
        {isChecked && <Icon icon={CheckIcon} color="surface" size={16} />}
      </View>
      <View style={LAYOUT.fill}>{children}</View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE },
  box: { width: 24, height: 24, borderRadius: 6, borderWidth: 2 },
});
