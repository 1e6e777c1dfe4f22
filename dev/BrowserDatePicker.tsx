import type { ReactElement } from 'react';
import type { DatePickerProps } from '../src/services/AppServices';

/** Inline, like the iOS calendar. */
export function BrowserDatePicker({
  date,
  maximumDate,
  accentColor,
  onSelect,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      className="date-picker"
      aria-label="Choose a date"
      defaultValue={date}
      min="1900-01-01"
      max={maximumDate}
      required
      autoFocus
      style={{ borderColor: accentColor }}
      onChange={({ target }) => target.validity.valid && onSelect(target.value)}
    />
  );
}
