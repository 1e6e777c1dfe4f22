import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { toLocalDate } from '../domain/format/dates';
import type { DatePickerProps } from '../services/AppServices';
import { getDatePickerRange } from './datePickerRange';

/** An inline calendar. Turning its month or year wheel also calls `onSelect`; it never dismisses itself. */
export function IosDatePicker({
  date,
  maximumDate,
  colorScheme,
  accentColor,
  onSelect,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...getDatePickerRange(date, maximumDate)}
      mode="date"
      display="inline"
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, instant) => onSelect(toLocalDate(instant))}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({
  // The library overrides `width` with the calendar's natural width, which can exceed the sheet's.
  calendar: { alignSelf: 'center', maxWidth: '100%' },
});
