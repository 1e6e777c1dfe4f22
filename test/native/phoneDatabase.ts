import { mkdirSync, writeFileSync } from 'node:fs';
import { NativeModules, Platform } from 'react-native';
import { createDatabaseService } from '../../src/native/databaseService';
import type { DatabaseService } from '../../src/services/AppServices';
import {
  createFakeSqliteModule,
  type FakeSqliteModule,
} from '../support/fakeSqliteModule';
import { deleteSandbox, SANDBOX_DIRECTORY } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));

export interface PhoneDatabase {
  service: DatabaseService;
  sqlite: FakeSqliteModule;
  logError: jest.Mock;
  directory: string;
  writeFile(fileName: string, content: string | Uint8Array): void;
}

const IOS_DIRECTORIES: Record<string, string> = {
  libs: 'Library',
  nosync: 'Library/LocalDatabase',
  docs: 'Documents',
};

function getDirectory(dblocation: string): string {
  const directory =
    Platform.OS === 'ios' ? IOS_DIRECTORIES[dblocation] : 'databases';
  return `${SANDBOX_DIRECTORY}/${directory}`;
}

/**
 * Gives each test the phone's database service, on the library's real JavaScript and an empty
 * file system. The returned object's fields are replaced before each test.
 */
export function setUpPhoneDatabase(
  platform: 'ios' | 'android' = 'ios',
): PhoneDatabase {
  const phone = {} as PhoneDatabase;

  phone.writeFile = (fileName, content) => {
    mkdirSync(phone.directory, { recursive: true });
    writeFileSync(`${phone.directory}/${fileName}`, content);
  };

  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', platform);
    phone.sqlite = await createFakeSqliteModule(
      ({ name, dblocation }) => `${getDirectory(dblocation)}/${name}`,
    );
    NativeModules.SQLite = phone.sqlite.nativeModule;
    phone.logError = jest.fn();
    phone.service = createDatabaseService(phone.logError);
    phone.directory = getDirectory('libs');
  });

  afterEach(async () => {
    // Closes the connection, which the library would otherwise reuse in the next test.
    await phone.service.archiveDatabase();
    deleteSandbox();
  });

  return phone;
}
