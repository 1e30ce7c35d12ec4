import {LAUNCH_MARK_SIZE} from '../../src/assets/icons/brandMark';
import {ANDROID_RESOURCE_DIRECTORY} from '../native/projectPaths';
import {buildMarkSvg, buildMarkVectorDrawable} from './markArtwork';
import {writeAsset} from './writeAsset';

// Adaptive icons and splash icons both show only their central two thirds.
const VECTOR_SIZES = {
  ic_launcher_foreground: {sizeDp: 108, markSizeDp: 48},
  launch_mark: {sizeDp: 288, markSizeDp: LAUNCH_MARK_SIZE},
};

// Bitmap icons serve Android 7, which has no adaptive icons.
const BITMAP_MARK_RATIO = 0.7;
const BITMAP_CORNER_RATIOS = {ic_launcher: 0.2, ic_launcher_round: 0.5};
const BITMAP_SIZES_PX = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

export const writeAndroidIcons = async renderPng => {
  for (const [name, sizes] of Object.entries(VECTOR_SIZES)) {
    writeAsset(
      ANDROID_RESOURCE_DIRECTORY,
      `drawable/${name}.xml`,
      buildMarkVectorDrawable(sizes),
    );
  }
  for (const [name, cornerRatio] of Object.entries(BITMAP_CORNER_RATIOS)) {
    const svg = buildMarkSvg({markRatio: BITMAP_MARK_RATIO, cornerRatio});
    for (const [density, sizePx] of Object.entries(BITMAP_SIZES_PX)) {
      writeAsset(
        ANDROID_RESOURCE_DIRECTORY,
        `mipmap-${density}/${name}.png`,
        await renderPng(svg, sizePx),
      );
    }
  }
};
