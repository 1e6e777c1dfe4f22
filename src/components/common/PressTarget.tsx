import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface PressTargetProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. It starts with the visible text. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: one screen-reader stop that dims while pressed. */
export function PressTarget({
  label,
  role = 'button',
  style,
  ...pressableProps
}: PressTargetProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
