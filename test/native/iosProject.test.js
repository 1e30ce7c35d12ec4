import fs from 'node:fs';
import path from 'node:path';
import {displayName, name as appName} from '../../app.json';
import {ACCENT_COLOR} from '../../dev/assets/markArtwork';
import {
  IOS_ASSET_CATALOG_DIRECTORY,
  IOS_DIRECTORY,
} from '../../dev/native/projectPaths';
import {version} from '../../package.json';
import {
  listBuildPhaseFiles,
  listXcodeSection,
  readPlist,
  readPngHeader,
  readText,
  readXcodeObjects,
  readXml,
} from './projectFiles';

const APP_DIRECTORY = path.join(IOS_DIRECTORY, 'OnMinute');

const readAssetSet = setName =>
  JSON.parse(readText(IOS_ASSET_CATALOG_DIRECTORY, setName, 'Contents.json'));

const info = readPlist('Info.plist');

test('the home screen label is the display name', () => {
  expect(info.CFBundleDisplayName).toBe(displayName);
});

test('both configurations have the version of package.json', () => {
  const versions = listXcodeSection(readXcodeObjects().XCBuildConfiguration)
    .map(({buildSettings}) => buildSettings.MARKETING_VERSION)
    .filter(Boolean);
  expect(versions).toEqual([version, version]);
});

test('the target compiles both delegates', () => {
  expect(listBuildPhaseFiles('PBXSourcesBuildPhase')).toEqual([
    path.join(APP_DIRECTORY, 'AppDelegate.swift'),
    path.join(APP_DIRECTORY, 'SceneDelegate.swift'),
  ]);
});

test('every resource of the target exists', () => {
  const filePaths = listBuildPhaseFiles('PBXResourcesBuildPhase');
  expect(filePaths.filter(filePath => !fs.existsSync(filePath))).toEqual([]);
});

test('the scene manifest names the scene delegate', () => {
  const {UISceneConfigurations} = info.UIApplicationSceneManifest;
  expect(
    UISceneConfigurations.UIWindowSceneSessionRoleApplication,
  ).toMatchObject([
    {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
  ]);
});

test('the scene renders the component that index.js registers', () => {
  expect(readText(APP_DIRECTORY, 'SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

test('the audio session ignores the silent switch and mixes with music', () => {
  expect(readText(APP_DIRECTORY, 'AppDelegate.swift')).toMatch(
    /setCategory\(\.playback,.*options: \[\.mixWithOthers\]/,
  );
});

test('usage texts exist for location and Bluetooth only', () => {
  const usageTexts = Object.entries(info).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  const expectedText = expect.stringContaining('mileage');
  expect(Object.fromEntries(usageTexts)).toEqual({
    NSBluetoothAlwaysUsageDescription: expectedText,
    NSLocationAlwaysAndWhenInUseUsageDescription: expectedText,
    NSLocationWhenInUseUsageDescription: expectedText,
  });
});

test('background modes cover beeps and both mileage sources', () => {
  expect(info.UIBackgroundModes).toEqual([
    'audio',
    'bluetooth-central',
    'location',
  ]);
});

test('the app supports portrait and both landscape orientations', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight',
  ]);
});

test('the StatusBar component controls the status bar', () => {
  expect(info.UIViewControllerBasedStatusBarAppearance).toBe(false);
});

test('the privacy manifest declares no collected data', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

test('the launch screen shows the mark on the accent color', () => {
  const storyboard = readXml(
    APP_DIRECTORY,
    `${info.UILaunchStoryboardName}.storyboard`,
  );
  const {view} = storyboard.document.scenes.scene.objects.viewController;
  expect(view).toMatchObject({
    color: {key: 'backgroundColor', name: 'AccentColor'},
    subviews: {imageView: {image: 'LaunchMark'}},
  });
});

test('the accent color is that of the icons', () => {
  const [{color}] = readAssetSet('AccentColor.colorset').colors;
  const {red, green, blue} = color.components;
  expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(ACCENT_COLOR);
});

// The App Store rejects an icon with an alpha channel.
test.each(readAssetSet('AppIcon.appiconset').images)(
  '$filename is opaque and has the size of its slot',
  ({filename, size, scale}) => {
    const sizePx = parseFloat(size) * parseFloat(scale);
    expect(
      readPngHeader(
        IOS_ASSET_CATALOG_DIRECTORY,
        'AppIcon.appiconset',
        filename,
      ),
    ).toEqual({width: sizePx, height: sizePx, isOpaque: true});
  },
);
