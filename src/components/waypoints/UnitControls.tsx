import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KILOMETRE, METRE, type LengthUnit } from '../../domain/format/units';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { PressTarget } from '../common/PressTarget';
import { Segment } from '../forms/SegmentedControl';

export function UnitSuffix({ unit }: { unit: LengthUnit }): ReactElement {
  return (
    <AppText aria-hidden color="onSurfaceMuted" style={styles.suffix}>
      {unit.symbol}
    </AppText>
  );
}

/** One control rather than two, so that it is large enough to tap. */
export function UnitSwitch({
  unit,
  onToggle,
}: {
  unit: LengthUnit;
  onToggle(): void;
}): ReactElement {
  const { colors } = useTheme();
  const otherUnit = unit === METRE ? KILOMETRE : METRE;
  return (
    <PressTarget
      label={`${unit.symbol}, switch to ${otherUnit.spokenPlural}`}
      isRepeatable
      onPress={onToggle}
      style={styles.unitSwitch}
    >
      <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
        {[KILOMETRE, METRE].map(option => (
          <Segment
            key={option.symbol}
            label={option.symbol}
            isSelected={option === unit}
          />
        ))}
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  suffix: { paddingLeft: 2, paddingRight: SPACING.md },
  unitSwitch: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 6,
    paddingRight: 6,
  },
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADII.field - 2,
  },
});
