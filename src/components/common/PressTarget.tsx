import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../styles/theme';

interface PressTargetProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. It starts with the visible text. */
  label: string;
  /** A list row is highlighted while pressed, not dimmed. */
  isRow?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: one screen-reader stop that shows when it is pressed. */
export function PressTarget({
  label,
  role = 'button',
  isRow = false,
  style,
  ...pressableProps
}: PressTargetProps): ReactElement {
  const { colors } = useTheme();
  const pressedStyle = isRow
    ? { backgroundColor: colors.surfaceMuted }
    : styles.dimmed;
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.6 },
});
