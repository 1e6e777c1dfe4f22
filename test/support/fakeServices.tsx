import { TextInput } from 'react-native';
import type { DataSet } from '../../src/domain/entities';
import type {
  AppServices,
  CachedExport,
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

export interface FakeServiceOptions extends Partial<DataSet> {
  settings?: Record<string, string>;
  locale?: DeviceLocale;
  currentTime?: Date;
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

/** In-memory services for the store and screen tests. The clock defaults to noon on 15 April 2026. */
export function createFakeServices({
  settings = {},
  locale = BRITISH_LOCALE,
  currentTime = new Date(2026, 3, 15, 12),
  ...dataSet
}: FakeServiceOptions = {}) {
  const storedSettings = new Map<string, string>(Object.entries(settings));
  const cachedExports = new Map<string, CachedExport & { text: string }>();
  let idCount = 0;

  const services = {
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
      writeExport: jest.fn(async (fileName: string, text: string) => {
        cachedExports.set(fileName, {
          fileName,
          text,
          modifiedAt: currentTime,
        });
      }),
      shareExport: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      deleteExport: jest.fn(async (fileName: string) => {
        cachedExports.delete(fileName);
      }),
      listExports: jest.fn(async () => Array.from(cachedExports.values())),
      pickTextFile: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    },
    DatePicker: TypedDatePicker,
    locale,
    applyAppearance: jest.fn(),
    getFontScale: () => 1,
    getCurrentTime: jest.fn(() => currentTime),
    createId: () => `created-${String(++idCount).padStart(6, '0')}`,
    logError: jest.fn(),
  } satisfies AppServices;
  return { ...services, storedSettings, cachedExports };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
