import { PermissionsAndroid, Platform } from 'react-native';
import { createNativeServices } from '../../src/native/nativeServices';
import { setUpPhoneDatabase } from '../native/phoneDatabase';
import { advanceTime, launchApp } from '../support/renderApp';
import { queryHeading } from '../support/screenQueries';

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

test("a fresh install on the phone's own services requests no permission", async () => {
  const permissionRequests = [
    jest.spyOn(PermissionsAndroid, 'request'),
    jest.spyOn(PermissionsAndroid, 'requestMultiple'),
  ];
  const services = createNativeServices();

  await launchApp(services);
  // The fake SQLite module takes one real event loop turn for each statement.
  while (queryHeading('No routes yet') === null) {
    await advanceTime(1);
  }

  expect(phone.sqlite.isOpen()).toBe(true);
  expect(permissionRequests.flatMap(spy => spy.mock.calls)).toEqual([]);
});
