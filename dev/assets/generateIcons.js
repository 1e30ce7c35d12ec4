import {launchChromium} from '../chromium';
import {writeAndroidIcons} from './androidIcons';
import {writeIosIcons} from './iosIcons';

const generateIcons = async () => {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    const renderPng = async (svg, sizePx) => {
      await page.setViewportSize({width: sizePx, height: sizePx});
      await page.setContent(`<body style="margin: 0">${svg}</body>`);
      return page.screenshot({omitBackground: true});
    };
    await writeAndroidIcons(renderPng);
    await writeIosIcons(renderPng);
  } finally {
    await browser.close();
  }
};

generateIcons();
