import {
  APP_VERSION,
  findCaptures,
  readPngHeader,
  readText,
} from './projectFiles';

const ICON_SET = 'ios/Ridgebook/Images.xcassets/AppIcon.appiconset';
const project = readText('ios/Ridgebook.xcodeproj/project.pbxproj');
const infoPlist = readText('ios/Ridgebook/Info.plist');
const privacyManifest = readText('ios/Ridgebook/PrivacyInfo.xcprivacy');
const icons: { filename: string; size: string; scale: string }[] = JSON.parse(
  readText(`${ICON_SET}/Contents.json`),
).images;

function getInfoPlistArray(key: string): string[] {
  const [items] = findCaptures(
    infoPlist,
    new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, 'gs'),
  );
  return findCaptures(items, /<string>(.*?)<\/string>/g);
}

test.each([
  ['PRODUCT_BUNDLE_IDENTIFIER', 'com.ridgebook.app'],
  ['MARKETING_VERSION', APP_VERSION],
])('Debug and Release both set %s to %s', (setting, expected) => {
  expect(findCaptures(project, new RegExp(`${setting} = (.*);`, 'g'))).toEqual([
    expected,
    expected,
  ]);
});

test('the app delegate starts the component that index.js registers', () => {
  const { name } = JSON.parse(readText('app.json'));

  expect(readText('ios/Ridgebook/AppDelegate.swift')).toContain(
    `withModuleName: "${name}"`,
  );
});

test('Info.plist has no location key', () => {
  expect(infoPlist).not.toMatch(/location/i);
});

// App Store Connect requires it because react-native-share and react-native-fs link Photos.
test('the only usage description is for the photo library', () => {
  expect(findCaptures(infoPlist, /<key>(\w+UsageDescription)<\/key>/g)).toEqual(
    ['NSPhotoLibraryUsageDescription'],
  );
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(privacyManifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
  expect(privacyManifest).toMatch(/CollectedDataTypes<\/key>\s*<array\/>/);
});

test('the app is portrait', () => {
  expect(getInfoPlistArray('UISupportedInterfaceOrientations')).toEqual([
    'UIInterfaceOrientationPortrait',
  ]);
});

test('the font is registered and copied into the bundle', () => {
  expect(getInfoPlistArray('UIAppFonts')).toEqual(['Comfortaa-Bold.ttf']);
  expect(project).toContain('path = "../src/assets/fonts/Comfortaa-Bold.ttf"');
  expect(project).toMatch(
    /isa = PBXResourcesBuildPhase;[^}]*Comfortaa-Bold\.ttf in Resources/,
  );
});

test('every object that the Xcode project refers to is defined once', () => {
  const definedIds = findCaptures(project, /^\t\t([0-9A-F]{24})\b/gm);
  const referencedIds = new Set(findCaptures(project, /\b([0-9A-F]{24})\b/g));

  expect(definedIds.sort()).toEqual([...referencedIds].sort());
});

test.each(icons)(
  'the $size icon at $scale has that size and no alpha',
  icon => {
    const sizePx = parseFloat(icon.size) * parseFloat(icon.scale);

    expect(readPngHeader(`${ICON_SET}/${icon.filename}`)).toEqual({
      widthPx: sizePx,
      heightPx: sizePx,
      hasAlpha: false,
    });
  },
);
