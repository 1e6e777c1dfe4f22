import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance, Platform } from 'react-native';
import { AndroidDatePicker } from '../../src/native/AndroidDatePicker';
import { IosDatePicker } from '../../src/native/IosDatePicker';
import { createNativeServices } from '../../src/native/nativeServices';
import { saveSettings } from '../../src/store/settingsThunks';
import { createAppStore } from '../../src/store/store';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-documents/picker', () => ({ errorCodes: {} }));
jest.mock('react-native-share', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// A phone in English with the German region.
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'en-DE' }, { languageTag: 'de-DE' }],
  getNumberFormatSettings: () => ({
    decimalSeparator: ',',
    groupingSeparator: '.',
  }),
  usesMetricSystem: () => true,
}));

afterEach(() => jest.restoreAllMocks());

test("the locale has the first language and the region's number format", () => {
  expect(createNativeServices().locale).toEqual({
    languageTag: 'en-DE',
    decimalSeparator: ',',
    groupingSeparator: '.',
    usesMetricSystem: true,
  });
});

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('appearance %s sets colour scheme %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createNativeServices().applyAppearance(appearance);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});

test.each([
  ['ios', IosDatePicker],
  ['android', AndroidDatePicker],
] as const)('%s gets its own date picker', (platform, expectedComponent) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativeServices().DatePicker).toBe(expectedComponent);
});

test('a changed setting is written to AsyncStorage under its own key', async () => {
  await createAppStore(createNativeServices()).dispatch(
    saveSettings({ units: 'imperial' }),
  );

  expect(AsyncStorage.setItem).toHaveBeenCalledWith('units', 'imperial');
});

test.each([
  [0, '00000000-0000-4000-8000-000000000000'],
  [0.999, 'ffffffff-ffff-4fff-bfff-ffffffffffff'],
])('an id from random value %d is a version 4 UUID', (value, expectedId) => {
  jest.spyOn(Math, 'random').mockReturnValue(value);

  expect(createNativeServices().createId()).toBe(expectedId);
});

test('ids do not repeat', () => {
  const ids = Array.from({ length: 10_000 }, createNativeServices().createId);

  expect(new Set(ids).size).toBe(10_000);
});
