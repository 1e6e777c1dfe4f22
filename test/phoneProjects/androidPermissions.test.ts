import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { findCaptures, readText, ROOT_DIRECTORY } from './projectFiles';

interface AutolinkedLibrary {
  name: string;
  platforms: { android: { sourceDir: string } | null };
}

/** Lists the permissions that a manifest requests, and those that it removes from the merged one. */
function readPermissions(
  path: string,
): Record<'requested' | 'removed', string[]> {
  const elements = findCaptures(readText(path), /<uses-permission([^>]*)>/g);
  const listNames = (isRemoved: boolean) =>
    elements
      .filter(element => element.includes('tools:node="remove"') === isRemoved)
      .flatMap(element => findCaptures(element, /android:name="([^"]+)"/g));
  return { requested: listNames(false), removed: listNames(true) };
}

function readAppPermissions(sourceSet: string) {
  return readPermissions(`android/app/src/${sourceSet}/AndroidManifest.xml`);
}

/** Runs the command that Gradle runs for autolinking. */
function listAutolinkedLibraries(): AutolinkedLibrary[] {
  const output = execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'config', '--platform', 'android'],
    { cwd: ROOT_DIRECTORY, encoding: 'utf8' },
  );
  return Object.values(JSON.parse(output).dependencies);
}

function listLibraryPermissions({
  name,
  platforms,
}: AutolinkedLibrary): string[] {
  if (platforms.android === null) {
    return [];
  }
  const directory = `${platforms.android.sourceDir}/src`;
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => /AndroidManifest\w*\.xml$/.test(path))
    .flatMap(path => readPermissions(`${directory}/${path}`).requested)
    .map(permission => `${name}: ${permission}`);
}

test.each(['main', 'release'])(
  'the %s manifest requests nothing',
  sourceSet => {
    expect(readAppPermissions(sourceSet).requested).toEqual([]);
  },
);

test.each(['debug', 'debugOptimized'])(
  'the %s manifest requests INTERNET only',
  sourceSet => {
    expect(readAppPermissions(sourceSet).requested).toEqual([
      'android.permission.INTERNET',
    ]);
  },
);

test('the release manifest removes INTERNET', () => {
  expect(readAppPermissions('release').removed).toContain(
    'android.permission.INTERNET',
  );
});

test('the main manifest removes both storage permissions', () => {
  expect(readAppPermissions('main').removed).toEqual([
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.READ_EXTERNAL_STORAGE',
  ]);
});

test('autolinked libraries request only the removed storage permission', () => {
  expect(listAutolinkedLibraries().flatMap(listLibraryPermissions)).toEqual([
    '@dr.pogodin/react-native-fs: android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test("React Native's own release manifest requests nothing", () => {
  expect(
    readPermissions(
      'node_modules/react-native/ReactAndroid/src/main/AndroidManifest.xml',
    ).requested,
  ).toEqual([]);
});
