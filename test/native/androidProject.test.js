import fs from 'node:fs';
import path from 'node:path';
import {displayName, name as appName} from '../../app.json';
import {ACCENT_COLOR} from '../../dev/assets/markArtwork';
import {
  ANDROID_MAIN_DIRECTORY,
  ANDROID_RESOURCE_DIRECTORY,
  ROOT_DIRECTORY,
} from '../../dev/native/projectPaths';
import {version} from '../../package.json';
import {readPngHeader, readText, readXml} from './projectFiles';

const readManifest = sourceSet =>
  readXml(ANDROID_MAIN_DIRECTORY, '..', sourceSet, 'AndroidManifest.xml')
    .manifest;

const readResource = filePath => readXml(ANDROID_RESOURCE_DIRECTORY, filePath);

const manifest = readManifest('main');
const buildScript = readText(ROOT_DIRECTORY, 'android/app/build.gradle');
const mainActivity = readText(
  ANDROID_MAIN_DIRECTORY,
  'java/app/onminute/MainActivity.kt',
);
const resourcePaths = fs.readdirSync(ANDROID_RESOURCE_DIRECTORY, {
  recursive: true,
});
const xmlResourcePaths = resourcePaths.filter(name => name.endsWith('.xml'));

test('the launcher label is the display name', () => {
  expect(readResource('values/strings.xml').resources.string).toEqual({
    name: 'app_name',
    '#text': displayName,
  });
});

test('the version is that of package.json', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});

test('the activity renders the component that index.js registers', () => {
  expect(mainActivity).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

test('the activity sets the fragment factory before it restores state', () => {
  expect(mainActivity).toMatch(
    /RNScreensFragmentFactory\(\)\s+super\.onCreate/,
  );
});

test('a rotation does not restart the activity', () => {
  expect(manifest.application.activity.configChanges.split('|')).toEqual(
    expect.arrayContaining(['orientation', 'screenSize']),
  );
});

test('the manifest declares exactly the permissions in use', () => {
  expect(manifest['uses-permission']).toEqual([
    {name: 'android.permission.ACCESS_FINE_LOCATION'},
    {name: 'android.permission.ACCESS_COARSE_LOCATION'},
    {
      name: 'android.permission.BLUETOOTH_SCAN',
      usesPermissionFlags: 'neverForLocation',
    },
    {name: 'android.permission.BLUETOOTH_CONNECT'},
    {name: 'android.permission.BLUETOOTH', maxSdkVersion: '30'},
    {name: 'android.permission.BLUETOOTH_ADMIN', maxSdkVersion: '30'},
    {name: 'android.permission.VIBRATE'},
  ]);
});

test('the release build removes the INTERNET permission', () => {
  expect(readManifest('release')['uses-permission']).toEqual({
    name: 'android.permission.INTERNET',
    node: 'remove',
  });
});

test.each(['debug', 'debugOptimized'])('the %s build can reach Metro', name => {
  expect(readManifest(name)['uses-permission']).toEqual({
    name: 'android.permission.INTERNET',
  });
});

test('the manifest queries each settings page that the app opens', () => {
  const source = readText(ROOT_DIRECTORY, 'src/devices/systemSettings.js');
  expect(manifest.queries.intent.map(({action}) => action.name)).toEqual(
    source.match(/android\.settings\.\w+/g),
  );
});

test('the manifest turns off backup', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes all data', mode => {
  const rules = readResource('xml/data_extraction_rules.xml');
  const {exclude} = rules['data-extraction-rules'][mode];
  expect(exclude).toEqual(
    ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
      domain,
      path: '.',
    })),
  );
});

test.each(['storeFile', 'storePassword', 'keyAlias', 'keyPassword'])(
  'the signing value %s comes from a Gradle property',
  setting => {
    const lines = buildScript
      .split('\n')
      .filter(line => line.includes(setting));
    expect(lines).toEqual([expect.stringContaining('project.property(')]);
  },
);

test.each(xmlResourcePaths)('%s is well-formed', filePath => {
  expect(() => readResource(filePath)).not.toThrow();
});

test('every referenced file resource exists', () => {
  const declaredNames = resourcePaths.map(filePath => {
    const {dir, name} = path.parse(filePath);
    return `@${dir.split('-')[0]}/${name}`;
  });
  const referencedNames = ['../AndroidManifest.xml', ...xmlResourcePaths]
    .map(filePath => readText(ANDROID_RESOURCE_DIRECTORY, filePath))
    .join('')
    .match(/@(drawable|mipmap|raw|xml)\/(?!abc_)\w+/g); // AppCompat owns abc_*.
  expect(declaredNames).toEqual(expect.arrayContaining(referencedNames));
});

test('the accent color is that of the icons', () => {
  expect(readResource('values/colors.xml').resources.color).toEqual({
    name: 'accent',
    '#text': ACCENT_COLOR,
  });
});

describe.each(['ic_launcher', 'ic_launcher_round'])('%s', name => {
  test('has adaptive and monochrome layers', () => {
    const icon = readResource(`mipmap-anydpi-v26/${name}.xml`)['adaptive-icon'];
    expect(Object.keys(icon)).toEqual([
      'background',
      'foreground',
      'monochrome',
    ]);
  });

  test.each([
    ['mdpi', 48],
    ['hdpi', 72],
    ['xhdpi', 96],
    ['xxhdpi', 144],
    ['xxxhdpi', 192],
  ])('has a %s bitmap of %i pixels', (density, sizePx) => {
    expect(
      readPngHeader(
        ANDROID_RESOURCE_DIRECTORY,
        `mipmap-${density}/${name}.png`,
      ),
    ).toMatchObject({width: sizePx, height: sizePx});
  });
});
