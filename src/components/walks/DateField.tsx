import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '../../domain/entities';
import { addDays, formatDateWithWeekday } from '../../domain/format/dates';
import { useAnnouncement } from '../../hooks/announcements';
import { useToday } from '../../hooks/useToday';
import { useServices } from '../../services/ServicesContext';
import { LAYOUT } from '../../styles/layout';
import { CONTROL_HEIGHT, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import {
  CalendarIcon,
  ChevronLeftIcon,
  ChevronRightIcon,
} from '../common/icons';
import { PressTarget } from '../common/PressTarget';
import { FieldFrame } from '../forms/FieldFrame';
import { FieldLabel } from '../forms/FieldLabel';
import { ScrollIntoViewOnLayout } from '../forms/ScrollIntoViewOnLayout';

interface DateFieldProps {
  date: LocalDate;
  error?: string;
  isPickerOpen: boolean;
  onOpenPicker(): void;
  onClosePicker(): void;
  onChange(date: LocalDate): void;
}

export function DateField({
  date,
  error,
  isPickerOpen,
  onOpenPicker,
  onClosePicker,
  onChange,
}: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const { colors, colorScheme } = useTheme();
  const today = useToday();
  useAnnouncement(error);
  const dateText = formatDateWithWeekday(date, today);

  return (
    <View>
      <FieldFrame
        label={<FieldLabel text="Date" />}
        isActive={isPickerOpen}
        error={error}
      >
        <IconButton
          label="Previous day"
          isRepeatable
          icon={ChevronLeftIcon}
          onPress={() => onChange(addDays(date, -1))}
        />
        <PressTarget
          label={`Date, ${dateText}`}
          aria-expanded={isPickerOpen}
          onPress={isPickerOpen ? onClosePicker : onOpenPicker}
          style={[styles.date, LAYOUT.centered]}
        >
          <Icon icon={CalendarIcon} color="onSurface" size={18} />
          <AppText style={[LAYOUT.shrink, LAYOUT.centeredText]}>
            {dateText}
          </AppText>
        </PressTarget>
        <IconButton
          label="Next day"
          isRepeatable
          icon={ChevronRightIcon}
          isDisabled={date > today}
          onPress={() => onChange(addDays(date, 1))}
        />
      </FieldFrame>
      {isPickerOpen && (
        <ScrollIntoViewOnLayout>
          <DatePicker
            date={date > today ? today : date}
            maximumDate={today}
            colorScheme={colorScheme}
            accentColor={colors.ascent}
            onSelect={onChange}
            onDismiss={onClosePicker}
          />
        </ScrollIntoViewOnLayout>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  date: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
});
