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

describe('the scene life cycle', () => {
  const appDelegate = readText('ios/Ridgebook/AppDelegate.swift');
  const sceneDelegate = readText('ios/Ridgebook/SceneDelegate.swift');

  test('Info.plist declares one scene, with SceneDelegate', () => {
    expect(
      findCaptures(
        infoPlist,
        /<key>UISceneDelegateClassName<\/key>\s*<string>(.*?)</g,
      ),
    ).toEqual(['$(PRODUCT_MODULE_NAME).SceneDelegate']);
  });

  test('SceneDelegate is compiled', () => {
    expect(project).toMatch(
      /isa = PBXSourcesBuildPhase;[^}]*SceneDelegate\.swift in Sources/,
    );
  });

  test('the only window is created from the scene', () => {
    expect(
      findCaptures(appDelegate + sceneDelegate, /UIWindow\((\w+):/g),
    ).toEqual(['windowScene']);
  });

  test('the app delegate receives the window', () => {
    expect(sceneDelegate).toContain('appDelegate.window = window');
  });

  test('the scene starts the component that index.js registers', () => {
    const { name } = JSON.parse(readText('app.json'));

    expect(sceneDelegate).toContain(`withModuleName: "${name}"`);
  });

  test('the window and the root view have the launch background', () => {
    expect(
      findCaptures(
        appDelegate + sceneDelegate,
        /(\w+)\.backgroundColor = UIColor\(named: "Page"\)/g,
      ),
    ).toEqual(['rootView', 'window']);
  });
});

test("post_install raises every pod target's deployment target", () => {
  expect(readText('ios/Podfile')).toMatch(
    /react_native_post_install\(.*pods_project\.targets\.each.*'IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version_supported/s,
  );
});

test('the CLI is 20.2 or later, which finds the simulator of Xcode 27', () => {
  const { version } = JSON.parse(
    readText(
      'node_modules/@react-native-community/cli-platform-apple/package.json',
    ),
  );

  expect(
    version.localeCompare('20.2.0', 'en', { numeric: true }),
  ).toBeGreaterThanOrEqual(0);
});

test('settings are included in the backup', () => {
  expect(infoPlist).toMatch(
    /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/,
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
