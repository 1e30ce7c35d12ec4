import {LAUNCH_MARK_SIZE} from '../../src/assets/icons/brandMark';
import {IOS_ASSET_CATALOG_DIRECTORY} from '../native/projectPaths';
import {buildMarkSvg} from './markArtwork';
import {writeAsset} from './writeAsset';

const APP_ICON_MARK_RATIO = 0.68;

const createIconSlot = (idiom, sizePt, scale) => ({
  filename: `icon-${sizePt}@${scale}x.png`,
  idiom,
  scale: `${scale}x`,
  size: `${sizePt}x${sizePt}`,
  sizePx: sizePt * scale,
});

const APP_ICON_SLOTS = [
  ...[20, 29, 40, 60].flatMap(sizePt =>
    [2, 3].map(scale => createIconSlot('iphone', sizePt, scale)),
  ),
  createIconSlot('ios-marketing', 1024, 1),
];

const LAUNCH_MARK_SLOTS = [2, 3].map(scale => ({
  filename: `launch-mark@${scale}x.png`,
  idiom: 'universal',
  scale: `${scale}x`,
  sizePx: LAUNCH_MARK_SIZE * scale,
}));

export const writeIosIcons = async renderPng => {
  const writeImageSet = async (setName, slots, svg) => {
    const contents = {images: [], info: {author: 'xcode', version: 1}};
    for (const {sizePx, ...image} of slots) {
      contents.images.push(image);
      writeAsset(
        IOS_ASSET_CATALOG_DIRECTORY,
        `${setName}/${image.filename}`,
        await renderPng(svg, sizePx),
      );
    }
    writeAsset(
      IOS_ASSET_CATALOG_DIRECTORY,
      `${setName}/Contents.json`,
      `${JSON.stringify(contents, null, 2)}\n`,
    );
  };

  await writeImageSet(
    'AppIcon.appiconset',
    APP_ICON_SLOTS,
    buildMarkSvg({markRatio: APP_ICON_MARK_RATIO}),
  );
  await writeImageSet(
    'LaunchMark.imageset',
    LAUNCH_MARK_SLOTS,
    buildMarkSvg({markRatio: 1, background: 'none'}),
  );
};
