import { renderAsync, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { PermissionsAndroid, Platform } from 'react-native';
import { App } from '../../src/App';
import { createNativeServices } from '../../src/native/nativeServices';
import { setUpPhoneDatabase } from '../native/phoneDatabase';

jest.mock('@react-native-documents/picker', () => ({ errorCodes: {} }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../native/fakeFileSystem'),
);
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const phone = setUpPhoneDatabase(Platform.OS);

// The fake SQLite module calls back on real timers.
beforeAll(() => jest.useRealTimers());

test("a fresh install on the phone's own services requests no permission", async () => {
  const permissionRequests = [
    jest.spyOn(PermissionsAndroid, 'request'),
    jest.spyOn(PermissionsAndroid, 'requestMultiple'),
  ];
  const services = createNativeServices();

  await renderAsync(createElement(App, { services }));
  await screen.findByText('No routes yet', {}, { timeout: 60_000 });

  expect(phone.sqlite.isOpen()).toBe(true);
  expect(permissionRequests.flatMap(spy => spy.mock.calls)).toEqual([]);
  await services.database.archiveDatabase();
});
