import {PHONES} from './appDriver';
import {DASHBOARD_OVERLAY_SCENES, DASHBOARD_SCENES} from './dashboardScenes';
import {computeContrast, measureControls, measureTexts} from './pageInspection';
import {PREPARATION_SCENES} from './preparationScenes';
import {expectVisible, setUpBrowser} from './setUpBrowser';

const {launchApp} = setUpBrowser();

const DARK_TILE_COLOR = 'rgb(28, 30, 36)';
const GLOVE_CONTROLS = ['Check passed', 'Zero'];

const {onTime, reset, locationDenied} = DASHBOARD_SCENES;
const SCENES = {
  onTime,
  reset,
  locationDenied,
  ...DASHBOARD_OVERLAY_SCENES,
  ...PREPARATION_SCENES,
};

describe.each(Object.keys(SCENES))('%s', sceneName => {
  let texts;
  let controls;

  beforeAll(async () => {
    const {options, prepare} = SCENES[sceneName];
    const app = await launchApp({...options, phone: PHONES.small});
    await prepare(app);
    await expectVisible(app.page.getByRole('button').first());
    await app.waitForFrames();
    texts = await measureTexts(app.page);
    controls = await measureControls(app.page);
  });

  test('text has enough contrast', () => {
    const getMinContrast = text =>
      text.backgroundColor === DARK_TILE_COLOR ? 7 : 4.5;
    expect(texts).not.toHaveLength(0);
    expect(
      texts.filter(text => computeContrast(text) < getMinContrast(text)),
    ).toEqual([]);
  });

  test('controls are named and large enough', () => {
    const getMinSize = ({name}) => (GLOVE_CONTROLS.includes(name) ? 64 : 44);
    expect(controls).not.toHaveLength(0);
    expect(
      controls.filter(
        control => !control.name || control.size < getMinSize(control),
      ),
    ).toEqual([]);
  });
});
