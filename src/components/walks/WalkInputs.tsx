import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { WEATHER_KINDS, type Weather } from '../../domain/entities';
import { padNumber } from '../../domain/format/dates';
import {
  formatDuration,
  splitDuration,
  toSeconds,
} from '../../domain/format/durations';
import { DURATION_RANGE_S } from '../../domain/limits';
import type { WalkDraft, WalkErrors } from '../../domain/walks/walkForm';
import { WEATHER_LABELS } from '../../domain/walks/weather';
import { SPACING } from '../../styles/metrics';
import { EqualColumns } from '../common/EqualColumns';
import { HistoryIcon } from '../common/icons';
import { Chip } from '../forms/Chip';
import { FieldGroup } from '../forms/FieldGroup';
import { PickerField } from '../forms/PickerField';
import type { PickerOption } from '../forms/PickerParts';
import { TextField } from '../forms/TextField';
import { DateField } from './DateField';
import { WEATHER_ICONS } from './weatherIcons';

const MAX_HOURS = splitDuration(DURATION_RANGE_S.max).hours;
const HOUR_OPTIONS = Array.from({ length: MAX_HOURS + 1 }, (_, value) => ({
  value,
  label: `${value} h`,
}));
const MINUTE_OPTIONS = Array.from({ length: 60 }, (_, value) => ({
  value,
  label: `${padNumber(value, 2)} min`,
}));
const WEATHER_OPTIONS: PickerOption<Weather | null>[] = [
  { value: null, label: 'Choose' },
  ...WEATHER_KINDS.map(value => ({
    value,
    label: WEATHER_LABELS[value],
    icon: WEATHER_ICONS[value],
  })),
];

type PickerName = 'date' | 'duration' | 'weather';

interface WalkInputsProps {
  draft: WalkDraft;
  errors: WalkErrors;
  /** Offered as "Same as last time". */
  lastDurationS?: number;
  onChange(changes: Partial<WalkDraft>): void;
}

export function WalkInputs({
  draft,
  errors,
  lastDurationS,
  onChange,
}: WalkInputsProps): ReactElement {
  // One picker is open at a time: a calendar and three wheels do not fit a small screen.
  const [openPicker, setOpenPicker] = useState<PickerName | null>(null);

  function togglePicker(name: PickerName): void {
    Keyboard.dismiss();
    setOpenPicker(openPicker === name ? null : name);
  }

  const durationProps = {
    isInvalid: errors.duration !== undefined,
    isWheelOpen: openPicker === 'duration',
    onToggleWheel: () => togglePicker('duration'),
  };

  return (
    <>
      <DateField
        date={draft.date}
        error={errors.date}
        isPickerOpen={openPicker === 'date'}
        onOpenPicker={() => togglePicker('date')}
        onClosePicker={() => setOpenPicker(null)}
        onChange={date => onChange({ date })}
      />
      <View>
        <FieldGroup error={errors.duration}>
          <EqualColumns>
            <PickerField
              {...durationProps}
              label="Hours"
              options={HOUR_OPTIONS}
              value={draft.hours}
              onChange={hours => onChange({ hours })}
            />
            <PickerField
              {...durationProps}
              label="Minutes"
              options={MINUTE_OPTIONS}
              value={draft.minutes}
              onChange={minutes => onChange({ minutes })}
            />
          </EqualColumns>
        </FieldGroup>
        {lastDurationS !== undefined && (
          <View style={styles.suggestion}>
            <Chip
              icon={HistoryIcon}
              label={`Same as last time, ${formatDuration(lastDurationS)}`}
              isSelected={
                toSeconds(draft) === toSeconds(splitDuration(lastDurationS))
              }
              onPress={() => onChange(splitDuration(lastDurationS))}
            />
          </View>
        )}
      </View>
      <PickerField
        label="Weather"
        options={WEATHER_OPTIONS}
        value={draft.weather}
        error={errors.weather}
        isWheelOpen={openPicker === 'weather'}
        onToggleWheel={() => togglePicker('weather')}
        onChange={weather => onChange({ weather })}
      />
      <TextField
        label="Weather note"
        placeholder="Weather note (optional)"
        isLabelHidden
        value={draft.weatherNote}
        error={errors.weatherNote}
        onChangeText={weatherNote => onChange({ weatherNote })}
      />
      <TextField
        label="Note"
        placeholder="Note (optional)"
        isLabelHidden
        multiline
        value={draft.note}
        error={errors.note}
        onChangeText={note => onChange({ note })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The chip's touch target is taller than it looks.
  suggestion: { marginTop: SPACING.xs, marginBottom: -SPACING.sm },
});
