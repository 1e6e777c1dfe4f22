import { useRef, type ReactElement, type RefObject } from 'react';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import { toggleSign } from '../../domain/format/lengthInput';
import type { FieldErrors } from '../../domain/Result';
import { formatOffset } from '../../domain/routes/legs';
import type { WaypointDraft } from '../../domain/routes/waypointForm';
import type { WaypointFormState } from '../../hooks/forms/useWaypointForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { LAYOUT } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { DiffIcon } from '../common/icons';
import { Checkbox } from '../forms/Checkbox';
import { TextField } from '../forms/TextField';
import { DistanceOriginSwitch } from './DistanceOriginSwitch';
import { UnitSuffix, UnitSwitch } from './UnitControls';

/** On iOS a return key type would add a toolbar above the keypad. */
const KEYPAD_PROPS = {
  keyboardType: 'decimal-pad',
  returnKeyType: Platform.OS === 'ios' ? undefined : 'next',
  submitBehavior: 'submit',
} as const;

interface MoveCheckboxProps {
  waypointCount: number;
  offsetM: number;
  isChecked: boolean;
  onToggle(): void;
}

function MoveCheckbox({
  waypointCount,
  offsetM,
  ...checkboxProps
}: MoveCheckboxProps): ReactElement {
  const formatter = useFormatter();
  const waypoints =
    waypointCount === 1
      ? 'later waypoint'
      : formatter.formatCount(waypointCount, 'later waypoint');
  const label = `Move the ${waypoints} by ${formatOffset(offsetM, formatter)}`;
  return (
    <Checkbox label={label} {...checkboxProps}>
      <AppText>{label}</AppText>
    </Checkbox>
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
  const { move, distanceUnit, heightUnit, toggleDistanceUnit, changeDraft } =
    form;

  function handleToggleSign(): void {
    changeDraft({ height: toggleSign(form.height.text) });
    heightRef.current?.focus();
  }

  return (
    <>
      {form.setIsFromPrevious && (
        <DistanceOriginSwitch
          isFromPrevious={form.isFromPrevious}
          onChange={form.setIsFromPrevious}
        />
      )}
      <View style={[LAYOUT.stack, !isStacked && styles.row]}>
        <View
          style={
            !isStacked && [
              styles.distanceColumn,
              form.isFromPrevious && styles.wideLabel,
            ]
          }
        >
          <TextField
            {...KEYPAD_PROPS}
            ref={distanceRef}
            label={
              form.isFromPrevious
                ? 'Distance from previous'
                : 'Distance from start'
            }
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
      {move && (
        <MoveCheckbox
          {...move}
          isChecked={form.draft.movesLater}
          onToggle={() => changeDraft({ movesLater: !form.draft.movesLater })}
        />
      )}
      <TextField
        label="Name (optional)"
        placeholder="Name (optional)"
        isLabelHidden
        value={form.draft.label}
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
  // Keeps "Distance from previous" on one line on the narrowest phone.
  wideLabel: { minWidth: 154 },
});
