import {PHONES} from './appDriver';
import {DASHBOARD_OVERLAY_SCENES, DASHBOARD_SCENES} from './dashboardScenes';
import {doBoxesOverlap, measureTexts} from './pageInspection';
import {setUpBrowser} from './setUpBrowser';

const {launchApp} = setUpBrowser();

const listLayoutFaults = (texts, {width, height, insets}) => {
  const {top = 0, right = 0, bottom = 0, left = 0} = insets ?? {};

  return texts.flatMap(item => {
    const {box} = item;
    const faults = {
      'is clipped': item.isClipped,
      'is outside the safe area':
        box.left < left ||
        box.top < top ||
        box.right > width - right ||
        box.bottom > height - bottom,
      'overlaps another text': texts.some(
        other => other !== item && doBoxesOverlap(box, other.box),
      ),
    };
    return Object.keys(faults)
      .filter(fault => faults[fault])
      .map(fault => `"${item.text}" ${fault}`);
  });
};

const readBox = (app, testId) =>
  app.page
    .getByTestId(testId)
    .evaluate(element => element.getBoundingClientRect().toJSON());

test.each(Object.keys(DASHBOARD_SCENES))(
  '%s has no layout fault on any phone',
  async sceneName => {
    const {options, prepare} = DASHBOARD_SCENES[sceneName];
    const app = await launchApp(options);
    await prepare(app);

    for (const [phoneName, phone] of Object.entries(PHONES)) {
      await app.setPhone(phone);
      const faults = listLayoutFaults(await measureTexts(app.page), phone);
      expect({phoneName, faults}).toEqual({phoneName, faults: []});
    }
  },
);

test.each(Object.keys(PHONES))(
  'a toast does not cover the status on the %s phone',
  async phoneName => {
    const {options, prepare} = DASHBOARD_OVERLAY_SCENES.checkToast;
    const app = await launchApp({...options, phone: PHONES[phoneName]});
    await prepare(app);
    await app.getButton(/Undo$/).hover();
    expect(
      doBoxesOverlap(
        await readBox(app, 'toast'),
        await readBox(app, 'status-tile'),
      ),
    ).toBe(false);
  },
);

test('no figure moves or resizes as its digits change', async () => {
  const {options, prepare} = DASHBOARD_SCENES.early;
  const app = await launchApp(options);
  await prepare(app);
  const measureFigures = async () =>
    (await measureTexts(app.page))
      .filter(({testId}) => testId)
      .map(({testId, box}) => ({testId, box}));

  const initialFigures = await measureFigures();
  await app.advanceSeconds(22);
  expect(await measureFigures()).toEqual(initialFigures);
});
