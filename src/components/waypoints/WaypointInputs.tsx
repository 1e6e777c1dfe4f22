import { useRef, type ReactElement, type RefObject } from 'react';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import { toggleSign } from '../../domain/format/lengthInput';
import { KILOMETRE, METRE, type LengthUnit } from '../../domain/format/units';
import type { FieldErrors } from '../../domain/Result';
import type { WaypointDraft } from '../../domain/routes/waypointForm';
import type { WaypointFormState } from '../../hooks/forms/useWaypointForm';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { LAYOUT } from '../../styles/layout';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { DiffIcon } from '../common/icons';
import { PressTarget } from '../common/PressTarget';
import { Segment } from '../forms/SegmentedControl';
import { TextField } from '../forms/TextField';

/** On iOS a return key type would add a toolbar above the keypad. */
const KEYPAD_PROPS = {
  keyboardType: 'decimal-pad',
  returnKeyType: Platform.OS === 'ios' ? undefined : 'next',
  submitBehavior: 'submit',
} as const;

function UnitSuffix({ unit }: { unit: LengthUnit }): ReactElement {
  return (
    <AppText aria-hidden color="onSurfaceMuted" style={styles.suffix}>
      {unit.symbol}
    </AppText>
  );
}

/** One control rather than two, so that it is large enough to tap. */
function UnitSwitch({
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

interface WaypointInputsProps {
  form: WaypointFormState;
  errors: FieldErrors<keyof WaypointDraft>;
  distanceRef: RefObject<TextInput | null>;
  focusedField: 'distance' | 'height';
  onSubmit(): void;
}

export function WaypointInputs({
  form,
  errors,
  distanceRef,
  focusedField,
  onSubmit,
}: WaypointInputsProps): ReactElement {
  const { isStacked } = useScreenLayout();
  const heightRef = useRef<TextInput>(null);
  const { distanceUnit, heightUnit, toggleDistanceUnit, changeDraft } = form;

  function handleToggleSign(): void {
    changeDraft({ height: toggleSign(form.height.text) });
    heightRef.current?.focus();
  }

  return (
    <>
      <View style={[LAYOUT.stack, !isStacked && styles.row]}>
        <View style={!isStacked && styles.distanceColumn}>
          <TextField
            {...KEYPAD_PROPS}
            ref={distanceRef}
            label="Distance from start"
            accessibilityHint={`In ${distanceUnit.spokenPlural}`}
            value={form.distance.text}
            error={errors.distance}
            autoFocus={focusedField === 'distance'}
            trailing={
              toggleDistanceUnit ? (
                <UnitSwitch unit={distanceUnit} onToggle={toggleDistanceUnit} />
              ) : (
                <UnitSuffix unit={distanceUnit} />
              )
            }
            onChangeText={distance => changeDraft({ distance })}
            onSubmitEditing={() => heightRef.current?.focus()}
          />
        </View>
        <View style={!isStacked && LAYOUT.fill}>
          <TextField
            {...KEYPAD_PROPS}
            ref={heightRef}
            label="Height"
            accessibilityHint={`In ${heightUnit.spokenPlural}`}
            value={form.height.text}
            error={errors.height}
            autoFocus={focusedField === 'height'}
            leading={
              <IconButton
                label="Plus or minus"
                isRepeatable
                icon={DiffIcon}
                hasBadge
                onPress={handleToggleSign}
              />
            }
            trailing={<UnitSuffix unit={heightUnit} />}
            onChangeText={height => changeDraft({ height })}
            onSubmitEditing={onSubmit}
          />
        </View>
      </View>
      <TextField
        label="Name (optional)"
        placeholder="Name (optional)"
        isLabelHidden
        value={form.label}
        error={errors.label}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={label => changeDraft({ label })}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  distanceColumn: { flex: 1.08 },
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
