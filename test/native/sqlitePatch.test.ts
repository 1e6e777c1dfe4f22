import { readFileSync } from 'node:fs';

function readInstalledFile(path: string): string {
  return readFileSync(
    `${__dirname}/../../node_modules/react-native-sqlite-storage/${path}`,
    'utf8',
  );
}

test('the Gradle script does not call jcenter, which Gradle 9 removed', () => {
  expect(readInstalledFile('platforms/android/build.gradle')).not.toContain(
    'jcenter',
  );
});

test('Android opens with an error handler that keeps a corrupt file', () => {
  expect(
    readInstalledFile(
      'platforms/android/src/main/java/org/pgsqlite/SQLitePlugin.java',
    ),
  ).toMatch(/openFlags,\s+new DatabaseErrorHandler\(\)/);
});

test('iOS calls back after a failed open', () => {
  expect(readInstalledFile('platforms/ios/SQLite.m')).toMatch(
    /@"Unable to open DB"\];\s+sqlite3_close\(db\);\s+\} else/,
  );
});

test('the autolinking configuration has no invalid ios.project key', () => {
  expect(readInstalledFile('react-native.config.js')).not.toContain('project:');
});
