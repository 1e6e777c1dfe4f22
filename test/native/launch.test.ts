import { PermissionsAndroid } from 'react-native';
import { createNativeServices } from '../../src/native/nativeServices';
import { startApp } from '../../src/store/startupThunks';
import { createAppStore } from '../../src/store/store';
import { setUpPhoneDatabase } from './phoneDatabase';

jest.mock('@react-native-documents/picker', () => ({ errorCodes: {} }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

describe.each(['ios', 'android'] as const)('on %s', platform => {
  setUpPhoneDatabase(platform);

  test("a launch on the phone's own services requests no permission", async () => {
    const permissionRequests = [
      jest.spyOn(PermissionsAndroid, 'request'),
      jest.spyOn(PermissionsAndroid, 'requestMultiple'),
    ];
    const services = createNativeServices();
    const store = createAppStore(services);

    await store.dispatch(startApp());

    expect(store.getState().session.databaseStatus).toBe('ready');
    expect(permissionRequests.flatMap(spy => spy.mock.calls)).toEqual([]);
    await services.database.archiveDatabase();
  });
});
