import { TextInput } from 'react-native';
import type { DataSet } from '../../src/domain/entities';
import type { Settings } from '../../src/domain/settings';
import type {
  AppServices,
  DatePickerProps,
  DeviceLocale,
} from '../../src/services/AppServices';
import { createInMemoryDatabase } from './inMemoryRepository';

export const BRITISH_LOCALE: DeviceLocale = {
  languageTag: 'en-GB',
  decimalSeparator: '.',
  groupingSeparator: ',',
  usesMetricSystem: true,
};
export const AMERICAN_LOCALE: DeviceLocale = {
  ...BRITISH_LOCALE,
  languageTag: 'en-US',
  usesMetricSystem: false,
};
export const GERMAN_LOCALE: DeviceLocale = {
  languageTag: 'de-DE',
  decimalSeparator: ',',
  groupingSeparator: '.',
  usesMetricSystem: true,
};

export interface ScreenServiceOptions extends Partial<DataSet> {
  settings?: Partial<Settings>;
  locale?: DeviceLocale;
}

/** Typing a `YYYY-MM-DD` date selects it and closes the picker. */
function TypedDatePicker({
  date,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  return (
    <TextInput
      aria-label="Calendar"
      accessibilityHint={`Up to ${maximumDate}`}
      value={date}
      onChangeText={selectedDate => {
        onSelect(selectedDate);
        onDismiss();
      }}
    />
  );
}

/** Stand-ins for a phone whose clock reads noon on 15 April 2026. */
export function createScreenServices({
  settings = {},
  locale = BRITISH_LOCALE,
  ...dataSet
}: ScreenServiceOptions = {}) {
  const storedSettings = new Map<string, string>(Object.entries(settings));
  let idCount = 0;

  return {
    database: createInMemoryDatabase(dataSet),
    settingsStorage: {
      getItem: async (key: string) => storedSettings.get(key) ?? null,
      setItem: jest.fn(async (key: string, value: string) => {
        storedSettings.set(key, value);
      }),
      removeItem: async (key: string) => {
        storedSettings.delete(key);
      },
    },
    files: {
      writeExport: jest.fn().mockResolvedValue(undefined),
      shareExport: jest.fn().mockResolvedValue(undefined),
      deleteExport: jest.fn().mockResolvedValue(undefined),
      listExports: jest.fn().mockResolvedValue([]),
      pickTextFile: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    },
    DatePicker: TypedDatePicker,
    locale,
    applyAppearance: jest.fn(),
    getFontScale: () => 1,
    getCurrentTime: jest.fn(() => new Date(2026, 3, 15, 12)),
    createId: () => `created-${String(++idCount).padStart(6, '0')}`,
  } satisfies AppServices;
}

export type ScreenServices = ReturnType<typeof createScreenServices>;
