import path from 'node:path';
import {ACCENT_COLOR} from '../../dev/assets/markArtwork';
import {synthesizeSounds} from '../../dev/assets/synthesizeSounds';
import {encodeWav} from '../../dev/assets/wav';
import {
  ANDROID_MAIN_DIRECTORY,
  ANDROID_RESOURCE_DIRECTORY,
  FONT_DIRECTORY,
  ROOT_DIRECTORY,
  SOUND_DIRECTORY,
} from '../../dev/native/projectPaths';
import {
  CUE_FILE_NAMES,
  KEEP_ALIVE_FILE_NAME,
} from '../../src/assets/sounds/soundFiles';
import {
  listBuildPhaseFiles,
  readBytes,
  readPlist,
  readText,
  readXml,
} from './projectFiles';

// A quoted PostScript name, such as 'Barlow-Bold'.
const FONT_NAME_PATTERN = /(?<=')[A-Z]\w+-[A-Z]\w+(?=')/g;

const themeSource = readText(ROOT_DIRECTORY, 'src/constants/theme.js');
const fontFileNames = [...new Set(themeSource.match(FONT_NAME_PATTERN))].map(
  name => `${name}.ttf`,
);
const soundFileNames = [...Object.values(CUE_FILE_NAMES), KEEP_ALIVE_FILE_NAME];
const xcodeResourcePaths = listBuildPhaseFiles('PBXResourcesBuildPhase');

test('the icons use a color of the theme', () => {
  expect(themeSource).toContain(`'${ACCENT_COLOR}'`);
});

test('Info.plist registers exactly the fonts of the theme', () => {
  expect(new Set(readPlist('Info.plist').UIAppFonts)).toEqual(
    new Set(fontFileNames),
  );
});

describe.each(fontFileNames)('%s', fileName => {
  test('is a resource of the Xcode target', () => {
    expect(xcodeResourcePaths).toContain(path.join(FONT_DIRECTORY, fileName));
  });

  test('has an identical copy in the Android assets', () => {
    const copy = readBytes(ANDROID_MAIN_DIRECTORY, 'assets/fonts', fileName);
    expect(copy.equals(readBytes(FONT_DIRECTORY, fileName))).toBe(true);
  });
});

describe.each(soundFileNames)('%s', fileName => {
  const wav = readBytes(SOUND_DIRECTORY, fileName);

  test('is the current output of the generator', () => {
    expect(wav.equals(encodeWav(synthesizeSounds()[fileName]))).toBe(true);
  });

  test('is a resource of the Xcode target', () => {
    expect(xcodeResourcePaths).toContain(path.join(SOUND_DIRECTORY, fileName));
  });

  test('has an identical copy in res/raw', () => {
    const copy = readBytes(ANDROID_RESOURCE_DIRECTORY, 'raw', fileName);
    expect(copy.equals(wav)).toBe(true);
  });

  test('is exempt from Android resource shrinking', () => {
    const {resources} = readXml(
      ANDROID_RESOURCE_DIRECTORY,
      'raw/app_onminute_keep.xml',
    );
    expect(resources.keep.split(',')).toContain(
      `@raw/${path.parse(fileName).name}`,
    );
  });
});
