import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { toLocalDate } from '../domain/format/dates';
import type { DatePickerProps } from '../services/AppServices';
import { getDatePickerRange } from './datePickerRange';
import { logError } from './logError';

/**
 * Opens the system dialog once per mount. Confirming closes the dialog, so `onDismiss` follows
 * `onSelect`. The dialog takes its colours from the activity's theme.
 */
export function AndroidDatePicker({
  date,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): null {
  const getRange = useEffectEvent(() => getDatePickerRange(date, maximumDate));
  const reportResult = useEffectEvent((selectedInstant?: Date) => {
    if (selectedInstant !== undefined) {
      onSelect(toLocalDate(selectedInstant));
    }
    onDismiss();
  });

  useEffect(() => {
    let isOpen = true;
    function handleClose(selectedInstant?: Date): void {
      if (isOpen) {
        isOpen = false;
        reportResult(selectedInstant);
      }
    }

    DateTimePickerAndroid.open({
      ...getRange(),
      mode: 'date',
      onValueChange: (_event, selectedInstant) => handleClose(selectedInstant),
      onDismiss: () => handleClose(),
      onError: error => {
        logError('openDatePicker', error);
        handleClose();
      },
    });
    return () => {
      if (isOpen) {
        isOpen = false;
        // Rejects when the activity is gone, and its dialog with it.
        DateTimePickerAndroid.dismiss('date').catch(error =>
          logError('dismissDatePicker', error),
        );
      }
    };
  }, []);

  return null;
}
