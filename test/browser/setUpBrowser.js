import {launchChromium} from '../../dev/chromium';
import {openApp} from './appDriver';

/** Registers Chromium for a test file. An uncaught page error fails the test. */
export const setUpBrowser = () => {
  const preview = {url: process.env.PREVIEW_URL};

  beforeAll(async () => {
    preview.browser = await launchChromium();
  });

  afterEach(async () => {
    const contexts = preview.browser.contexts();
    const pages = contexts.flatMap(context => context.pages());
    const pageErrors = await Promise.all(pages.map(page => page.pageErrors()));
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors.flat()).toEqual([]);
  });

  afterAll(() => preview.browser.close());

  return {preview, launchApp: options => openApp(preview, options)};
};

/** These wait for the state, and fail with Playwright's timeout error. */
export const expectVisible = locator => locator.waitFor({state: 'visible'});

export const expectHidden = locator => locator.waitFor({state: 'hidden'});
