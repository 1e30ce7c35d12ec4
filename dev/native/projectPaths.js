import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const SOUND_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/assets/sounds');
export const FONT_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/assets/fonts');

export const ANDROID_MAIN_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'android/app/src/main',
);
export const ANDROID_RESOURCE_DIRECTORY = path.join(
  ANDROID_MAIN_DIRECTORY,
  'res',
);

export const IOS_DIRECTORY = path.join(ROOT_DIRECTORY, 'ios');
export const IOS_ASSET_CATALOG_DIRECTORY = path.join(
  IOS_DIRECTORY,
  'OnMinute/Images.xcassets',
);
