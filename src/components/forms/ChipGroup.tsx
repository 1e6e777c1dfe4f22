import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  BORDER_WIDTH,
  MIN_TOUCH_SIZE,
  RADII,
  SCREEN_MARGIN,
  SPACING,
} from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { PressTarget } from '../common/PressTarget';
import type { ChoiceProps } from './SegmentedControl';

/** A single choice, in one line that scrolls to the screen's edges. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  const selectedStyle = {
    backgroundColor: colors.ascentTint,
    borderColor: colors.ascent,
  };
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <PressTarget
              key={option.value}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.option}
            >
              <View
                style={[
                  styles.chip,
                  isSelected ? selectedStyle : { borderColor: colors.divider },
                ]}
              >
                <AppText
                  variant={isSelected ? 'secondaryStrong' : 'secondary'}
                  color={isSelected ? 'ascent' : undefined}
                >
                  {option.label}
                </AppText>
              </View>
            </PressTarget>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  group: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  option: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.chip,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
  },
});
