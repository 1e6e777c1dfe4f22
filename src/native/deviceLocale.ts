import {
  getLocales,
  getNumberFormatSettings,
  usesMetricSystem,
} from 'react-native-localize';
import type { DeviceLocale } from '../services/AppServices';

/** Hermes's Intl ignores the region's number format on iOS, so it can disagree with the keypad. */
export function getDeviceLocale(): DeviceLocale {
  const { decimalSeparator, groupingSeparator } = getNumberFormatSettings();
  return {
    languageTag: getLocales()[0].languageTag,
    decimalSeparator,
    groupingSeparator,
    usesMetricSystem: usesMetricSystem(),
  };
}
