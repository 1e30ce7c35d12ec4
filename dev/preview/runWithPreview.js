import {launchChromium} from '../chromium';
import {startPreviewServer} from './server';

/** Calls `task({browser, url})` with Chromium and a production build of the preview. */
export const runWithPreview = async task => {
  const browser = await launchChromium();
  const server = await startPreviewServer({isProduction: true});
  try {
    await task({browser, url: server.url});
  } finally {
    await browser.close();
    await server.close();
  }
};
