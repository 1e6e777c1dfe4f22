import { readdirSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import {
  APP_VERSION,
  findCaptures,
  readBytes,
  readPngHeader,
  readText,
  ROOT_DIRECTORY,
} from './projectFiles';

const MAIN = 'android/app/src/main';
const buildScript = readText('android/app/build.gradle');
const manifest = readText(`${MAIN}/AndroidManifest.xml`);
const activity = readText(`${MAIN}/java/com/ridgebook/app/MainActivity.kt`);
const backupRules = readText(`${MAIN}/res/xml/data_extraction_rules.xml`);

const resourcePaths = readdirSync(`${ROOT_DIRECTORY}/${MAIN}/res`, {
  recursive: true,
  encoding: 'utf8',
}).filter(path => /\.(xml|png)$/.test(path));

/** Returns the `type/name` of each resource that the file at `path` defines. */
function listDefinedResources(path: string): string[] {
  const [type] = dirname(path).split('-');
  if (type !== 'values') {
    return [`${type}/${basename(path).split('.')[0]}`];
  }
  const elements = readText(`${MAIN}/res/${path}`).matchAll(
    /<(\w+) name="(\w+)"/g,
  );
  return Array.from(elements, ([, tag, name]) => `${tag}/${name}`);
}

test('the application id is com.ridgebook.app', () => {
  expect(buildScript).toContain('applicationId "com.ridgebook.app"');
});

test("the version is package.json's", () => {
  expect(buildScript).toContain(`versionName "${APP_VERSION}"`);
});

test('the activity starts the component that index.js registers', () => {
  const { name } = JSON.parse(readText('app.json'));

  expect(activity).toContain(`getMainComponentName(): String = "${name}"`);
});

test("the activity sets react-native-screens' fragment factory before super.onCreate", () => {
  expect(activity).toMatch(/RNScreensFragmentFactory\(\)\s+super\.onCreate/);
});

test('the activity is portrait', () => {
  expect(manifest).toContain('android:screenOrientation="portrait"');
});

test('edge-to-edge is on', () => {
  expect(readText('android/gradle.properties')).toMatch(
    /^edgeToEdgeEnabled=true$/m,
  );
});

test('only the debug build type uses the debug key', () => {
  expect(
    findCaptures(buildScript, /(\w+) \{[^{}]*signingConfigs\.debug/g),
  ).toEqual(['debug']);
});

test('cloud backup is off', () => {
  const [cloudRules] = findCaptures(
    backupRules,
    /<cloud-backup>(.*)<\/cloud-backup>/gs,
  );

  expect(manifest).toContain('android:allowBackup="false"');
  expect(cloudRules).toContain('<exclude domain="database" path="." />');
});

test('device transfer includes the database', () => {
  expect(manifest).toContain('"@xml/data_extraction_rules"');
  expect(backupRules).toMatch(/<device-transfer>.*<include domain="database"/s);
});

test('the bundled font is a copy of the one in src/assets', () => {
  const bundledFont = readBytes(`${MAIN}/assets/fonts/Comfortaa-Bold.ttf`);

  expect(
    bundledFont.equals(readBytes('src/assets/fonts/Comfortaa-Bold.ttf')),
  ).toBe(true);
});

test('every resource reference resolves', () => {
  const xmlText = resourcePaths
    .filter(path => path.endsWith('.xml'))
    .map(path => readText(`${MAIN}/res/${path}`))
    .join('');
  // Names that start with abc_ are AppCompat's.
  const references = findCaptures(manifest + xmlText, /@(\w+\/(?!abc_)\w+)/g);

  expect(resourcePaths.flatMap(listDefinedResources)).toEqual(
    expect.arrayContaining(references),
  );
});

test.each([
  ['mdpi', 48, 108],
  ['hdpi', 72, 162],
  ['xhdpi', 96, 216],
  ['xxhdpi', 144, 324],
  ['xxxhdpi', 192, 432],
])(
  '%s has %i px legacy icons and %i px adaptive layers',
  (density, legacyPx, layerPx) => {
    const widthsPx = [
      '',
      '_round',
      '_background',
      '_foreground',
      '_monochrome',
    ].map(
      suffix =>
        readPngHeader(`${MAIN}/res/mipmap-${density}/ic_launcher${suffix}.png`)
          .widthPx,
    );

    expect(widthsPx).toEqual([legacyPx, legacyPx, layerPx, layerPx, layerPx]);
  },
);
