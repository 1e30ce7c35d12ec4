import {buildStoredItems, getTimeAfterKey} from '../support/builders';

export const PHONES = {
  small: {width: 320, height: 568},
  medium: {width: 390, height: 844, insets: {top: 47, bottom: 34}},
  large: {width: 430, height: 932, insets: {top: 59, bottom: 34}},
  smallLandscape: {width: 568, height: 320},
  mediumLandscape: {
    width: 844,
    height: 390,
    insets: {left: 47, right: 47, bottom: 21},
  },
  largeLandscape: {
    width: 932,
    height: 430,
    insets: {left: 59, right: 59, bottom: 21},
  },
};

const SWIPE_STEP_COUNT = 8;
// A finger lifted while moving starts a fling, and Chromium then drops the next tap.
const FLING_TIMEOUT_MS = 120;
// In a browser, safe-area-context learns of new insets from a CSS transition.
const INSET_TRANSITION_MS = 150;

const seedStorage = items => {
  if (localStorage.length === 0) {
    Object.entries(items).forEach(([key, text]) =>
      localStorage.setItem(key, text),
    );
  }
};

const createDriver = (page, devTools) => {
  const waitForFrames = () =>
    page.evaluate(
      () =>
        new Promise(resolve =>
          requestAnimationFrame(() => requestAnimationFrame(resolve)),
        ),
    );

  const dispatchTouch = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', {type, touchPoints});

  const findCenter = async locator => {
    // A trial action waits until the element is stable and uncovered.
    await locator.hover({trial: true});
    const {x, y, width, height} = await locator.boundingBox();
    return {x: x + width / 2, y: y + height / 2};
  };

  const app = {
    page,
    devTools,
    waitForFrames,
    close: () => page.context().close(),
    setPhone: async ({width, height, insets = {}}) => {
      await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets});
      await page.setViewportSize({width, height});
      await page.waitForTimeout(INSET_TRANSITION_MS);
      await waitForFrames();
      await waitForFrames();
    },

    getButton: name => page.getByRole('button', {name, exact: true}),
    getField: name => page.getByRole('textbox', {name, exact: true}),
    getText: text =>
      page.getByText(text, {exact: true}).filter({visible: true}),
    readText: testId => page.getByTestId(testId).textContent(),
    readLineRows: async () =>
      (
        await page
          .getByTestId('line-row')
          .evaluateAll(rows =>
            rows
              .sort(
                (first, second) =>
                  first.getBoundingClientRect().y -
                  second.getBoundingClientRect().y,
              )
              .map(row => row.innerText),
          )
      ).map(text => text.replaceAll('\n', ' | ')),
    readStored: key =>
      page.evaluate(name => JSON.parse(localStorage.getItem(name))?.data, key),

    tap: (name, role = 'button') =>
      page.getByRole(role, {name, exact: true}).tap(),
    swipe: async (locator, distanceX, distanceY = 0) => {
      const {x, y} = await findCenter(locator);
      for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
        const offset = step / SWIPE_STEP_COUNT - 0.5;
        await dispatchTouch(step === 0 ? 'touchStart' : 'touchMove', {
          x: x + distanceX * offset,
          y: y + distanceY * offset,
        });
      }
      await page.waitForTimeout(FLING_TIMEOUT_MS);
      await dispatchTouch('touchEnd');
      await waitForFrames();
    },
    /** Presses `locator` until `waitForRelease(moveFinger)` resolves. */
    hold: async (locator, waitForRelease, releaseType = 'touchCancel') => {
      const {x, y} = await findCenter(locator);
      await dispatchTouch('touchStart', {x, y});
      await waitForRelease((deltaX, deltaY) =>
        dispatchTouch('touchMove', {x: x + deltaX, y: y + deltaY}),
      );
      await dispatchTouch(releaseType);
    },
    openKeypad: () =>
      app.hold(page.getByRole('slider', {name: 'Mileage'}), () =>
        app.getButton('Set mileage').waitFor(),
      ),
    typeMileage: async text => {
      await app.openKeypad();
      for (const character of text) {
        await app.tap(character === '.' ? 'Decimal point' : character);
      }
      await app.tap('Set mileage');
    },
    startRide: async () => {
      await page
        .getByRole('button', {name: /^Ride /})
        .first()
        .tap();
      await page.getByTestId('mileage').waitFor();
    },

    setControls: changes =>
      page.evaluate(values => window.simulator.setControls(values), changes),
    advanceSeconds: async seconds => {
      await page.evaluate(
        ms => window.simulator.devices.clock.advanceBy(ms),
        seconds * 1000,
      );
      await waitForFrames();
    },
  };
  return app;
};

/** Opens the preview as a touch phone, with its clock paused at `secondsAfterKey`. */
export const openApp = async (
  {browser, url},
  {
    phone = PHONES.medium,
    stored = {},
    secondsAfterKey = -60,
    controls,
    ...contextOptions
  } = {},
) => {
  const {width, height, insets = {}} = phone;
  const context = await browser.newContext({
    viewport: {width, height},
    hasTouch: true,
    ...contextOptions,
  });
  const simulatorState = {
    time: getTimeAfterKey(secondsAfterKey),
    realTime: Date.now(),
    controls: {clockRate: 0, ...controls},
  };
  await context.addInitScript(seedStorage, {
    ...buildStoredItems(stored),
    simulator: JSON.stringify(simulatorState),
  });

  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.goto(url);
  await page.evaluate(() =>
    Promise.all(Array.from(document.fonts, font => font.load())).then(() => {}),
  );
  return createDriver(page, devTools);
};
