import { Picker, type PickerProps } from '@react-native-picker/picker';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../styles/layout';
import { useTheme } from '../../styles/theme';
import type { LucideIcon } from '../common/icons';
import { PressTarget } from '../common/PressTarget';
import { ScrollIntoViewOnLayout } from './ScrollIntoViewOnLayout';

export interface PickerOption<Value> {
  /** `null` marks the option that stands for no choice yet. */
  value: Value;
  label: string;
  icon?: LucideIcon;
}

export interface PickerModel<Value> {
  label: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  /** iOS only: Android's picker opens its own dialog. */
  isWheelOpen: boolean;
  onToggleWheel(): void;
  onChange(value: Value): void;
}

export function getSelectedOption<Value>({
  options,
  value,
}: PickerModel<Value>): PickerOption<Value> {
  return options.find(option => option.value === value) ?? options[0];
}

function NativePicker<Value>({
  picker,
  ...nativeProps
}: PickerProps<string> & { picker: PickerModel<Value> }): ReactElement {
  const { label, options, onChange } = picker;
  const selected = getSelectedOption(picker);
  // Labels serve as the picker's values, because it cannot hold `null`.
  const items = useMemo(
    () =>
      options.map(option => (
        <Picker.Item
          key={option.label}
          label={option.label}
          value={option.label}
        />
      )),
    [options],
  );
  return (
    <Picker
      accessibilityLabel={label}
      selectedValue={selected.label}
      // Android reports index -1 when nothing is selected.
      onValueChange={(_label, index) =>
        onChange((options[index] ?? selected).value)
      }
      {...nativeProps}
    >
      {items}
    </Picker>
  );
}

interface PickerTargetProps<Value> {
  picker: PickerModel<Value>;
  /** Android only. */
  onToggleDialog?(isOpen: boolean): void;
  /** Displays the selected option. */
  children: ReactNode;
}

/** Fills a row. A tap toggles `PickerWheel` on iOS, and opens the system dialog on Android. */
export function PickerTarget<Value>({
  picker,
  onToggleDialog,
  children,
}: PickerTargetProps<Value>): ReactElement {
  return Platform.OS === 'ios' ? (
    <PressTarget
      label={`${picker.label}, ${getSelectedOption(picker).label}`}
      aria-expanded={picker.isWheelOpen}
      onPress={picker.onToggleWheel}
      style={styles.target}
    >
      {children}
    </PressTarget>
  ) : (
    <View style={styles.target}>
      <NativePicker
        picker={picker}
        prompt={picker.label}
        onFocus={() => onToggleDialog?.(true)}
        onBlur={() => onToggleDialog?.(false)}
        style={[StyleSheet.absoluteFill, styles.nativeField]}
      />
      <View style={[styles.target, LAYOUT.ignoresTouches]}>{children}</View>
    </View>
  );
}

export function PickerWheel<Value>({
  picker,
}: {
  picker: PickerModel<Value>;
}): ReactElement | null {
  const { colors } = useTheme();
  return picker.isWheelOpen ? (
    <ScrollIntoViewOnLayout>
      <NativePicker picker={picker} itemStyle={{ color: colors.onSurface }} />
    </ScrollIntoViewOnLayout>
  ) : null;
}

const styles = StyleSheet.create({
  target: { flex: 1, flexDirection: 'row' },
  // It receives the touches that `children` ignores. TalkBack would skip it at opacity 0.
  nativeField: { width: '100%', height: '100%', opacity: 0.011 },
});
