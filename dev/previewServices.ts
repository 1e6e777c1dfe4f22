import { toLocalDate, toLocalNoon } from '../src/domain/format/dates';
import { logError } from '../src/native/logError';
import type {
  AppServices,
  DeviceLocale,
  KeyValueStorage,
} from '../src/services/AppServices';
import { createBrowserDatabase } from './browserDatabase';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserFiles } from './browserFiles';
import type { PreviewOptions } from './previewOptions';

const NON_METRIC_REGIONS = ['US', 'LR', 'MM'];

function getBrowserLocale(): DeviceLocale {
  const languageTag = navigator.language;
  const parts = new Intl.NumberFormat(languageTag).formatToParts(12345.6);
  return {
    languageTag,
    decimalSeparator: parts.find(part => part.type === 'decimal')!.value,
    groupingSeparator: parts.find(part => part.type === 'group')!.value,
    usesMetricSystem: !NON_METRIC_REGIONS.includes(
      new Intl.Locale(languageTag).maximize().region ?? '',
    ),
  };
}

const settingsStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

function FailingDatePicker(): never {
  throw new Error('Render failure requested by fail=render');
}

export function createPreviewServices(options: PreviewOptions): AppServices {
  const clockOffsetMs = options.today
    ? toLocalNoon(options.today).getTime() - Date.now()
    : 0;
  const getCurrentTime = (): Date => new Date(Date.now() + clockOffsetMs);
  return {
    database: createBrowserDatabase(options, toLocalDate(getCurrentTime())),
    settingsStorage,
    files: createBrowserFiles(options, getCurrentTime),
    DatePicker:
      options.fail === 'render' ? FailingDatePicker : BrowserDatePicker,
    locale: getBrowserLocale(),
    applyAppearance: appearance => {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    getFontScale: () => options.fontScale,
    getCurrentTime,
    createId: () => crypto.randomUUID(),
    logError,
  };
}
