import { Picker } from '@react-native-picker/picker';
import { useMemo, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../styles/layout';
import { CONTROL_HEIGHT, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ChevronDownIcon, type LucideIcon } from '../common/icons';
import { PressTarget } from '../common/PressTarget';
import { FieldFrame } from './FieldFrame';
import { FieldLabel } from './FieldLabel';
import { ScrollIntoViewOnLayout } from './ScrollIntoViewOnLayout';

export interface PickerOption<Value> {
  /** `null` marks the option that stands for no choice yet. */
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface PickerFieldProps<Value> {
  label: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  error?: string;
  isInvalid?: boolean;
  /** iOS only: Android's picker opens its own dialog. */
  isWheelOpen: boolean;
  onToggleWheel(): void;
  onChange(value: Value): void;
}

export function PickerField<Value extends string | number | null>({
  label,
  options,
  value,
  error,
  isInvalid,
  isWheelOpen,
  onToggleWheel,
  onChange,
}: PickerFieldProps<Value>): ReactElement {
  const { colors } = useTheme();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const selected = options.find(option => option.value === value) ?? options[0];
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
  const pickerProps = {
    accessibilityLabel: label,
    selectedValue: selected.label,
    // Android reports index -1 when nothing is selected.
    onValueChange: (_label: string, index: number) =>
      onChange((options[index] ?? selected).value),
  };

  const display = (
    <View aria-hidden style={styles.display}>
      {selected.icon && <Icon icon={selected.icon} color="ascent" />}
      <AppText
        color={value === null ? 'onSurfaceMuted' : 'onSurface'}
        style={LAYOUT.fill}
      >
        {selected.label}
      </AppText>
      <Icon icon={ChevronDownIcon} />
    </View>
  );

  if (Platform.OS === 'ios') {
    return (
      <View>
        <FieldFrame
          label={<FieldLabel text={label} />}
          isActive={isWheelOpen}
          error={error}
          isInvalid={isInvalid}
        >
          <PressTarget
            label={`${label}, ${selected.label}`}
            aria-expanded={isWheelOpen}
            onPress={onToggleWheel}
            style={styles.target}
          >
            {display}
          </PressTarget>
        </FieldFrame>
        {isWheelOpen && (
          <ScrollIntoViewOnLayout>
            <Picker {...pickerProps} itemStyle={{ color: colors.onSurface }}>
              {items}
            </Picker>
          </ScrollIntoViewOnLayout>
        )}
      </View>
    );
  }

  return (
    <FieldFrame
      label={<FieldLabel text={label} />}
      isActive={isDialogOpen}
      error={error}
      isInvalid={isInvalid}
    >
      {display}
      <Picker
        {...pickerProps}
        prompt={label}
        onFocus={() => setIsDialogOpen(true)}
        onBlur={() => setIsDialogOpen(false)}
        style={[StyleSheet.absoluteFill, styles.overlay]}
      >
        {items}
      </Picker>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, flexDirection: 'row' },
  display: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  // The native field takes the taps above our own. TalkBack would skip it at opacity 0.
  overlay: { width: '100%', height: '100%', opacity: 0.011 },
});
