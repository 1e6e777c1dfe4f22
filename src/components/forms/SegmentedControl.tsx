import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { LAYOUT } from '../../styles/layout';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { PressTarget } from '../common/PressTarget';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  /** `undefined` until a choice is made. */
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

interface SegmentProps {
  label: string;
  isSelected: boolean;
  style?: ViewStyle;
}

export function Segment({
  label,
  isSelected,
  style,
}: SegmentProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      // Android flattens a view without a background, and loses its radius when it gains one.
      collapsable={false}
      style={[
        styles.segment,
        LAYOUT.centered,
        isSelected && [
          styles.selected,
          { backgroundColor: colors.surfaceRaised },
        ],
        style,
      ]}
    >
      <AppText
        variant={isSelected ? 'secondaryStrong' : 'secondary'}
        style={[LAYOUT.centeredText, LAYOUT.shrink]}
      >
        {label}
      </AppText>
    </View>
  );
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { isStacked } = useScreenLayout();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        !isStacked && styles.row,
        { backgroundColor: colors.surfaceMuted },
      ]}
    >
      {options.map(option => (
        <PressTarget
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.option, !isStacked && LAYOUT.fill]}
        >
          <Segment
            label={option.label}
            isSelected={option.value === value}
            style={LAYOUT.fill}
          />
        </PressTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.field, paddingHorizontal: SPACING.xs },
  row: { flexDirection: 'row' },
  option: {
    flexDirection: 'row',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
  },
  segment: {
    minWidth: 28,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.field - 3,
  },
  selected: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.18)' },
});
