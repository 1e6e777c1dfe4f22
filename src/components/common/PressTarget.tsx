import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../styles/theme';
import {
  GuardedPressable,
  type GuardedPressableProps,
} from './GuardedPressable';

interface PressTargetProps extends Omit<
  GuardedPressableProps,
  'style' | 'children'
> {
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
  isRepeatable = role === 'checkbox' || role === 'radio',
  style,
  ...pressableProps
}: PressTargetProps): ReactElement {
  const { colors } = useTheme();
  const pressedStyle = isRow
    ? { backgroundColor: colors.surfaceMuted }
    : styles.dimmed;
  return (
    <GuardedPressable
      role={role}
      isRepeatable={isRepeatable}
      aria-label={label}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.6 },
});
