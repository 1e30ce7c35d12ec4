import path from 'node:path';
import {parseArgs} from 'node:util';
import {PHONES, openApp} from '../../test/browser/appDriver';
import {
  DASHBOARD_OVERLAY_SCENES,
  DASHBOARD_SCENES,
} from '../../test/browser/dashboardScenes';
import {PREPARATION_SCENES} from '../../test/browser/preparationScenes';
import {runWithPreview} from '../preview/runWithPreview';

const SCENES = {
  ...DASHBOARD_SCENES,
  ...DASHBOARD_OVERLAY_SCENES,
  ...PREPARATION_SCENES,
};
const ANIMATION_TIMEOUT_MS = 400;

const DOCS_SHOTS = [
  ...[
    'early',
    'reset',
    'sheetList',
    'sheetEditor',
    'lineEditor',
    'settings',
    'paired',
  ].map(scene => [scene, 'medium']),
  ['onTime', 'mediumLandscape'],
];

const ALL_SHOTS = Object.keys(SCENES).flatMap(scene =>
  Object.keys(PHONES)
    .filter(
      phone => !(scene in PREPARATION_SCENES && phone.endsWith('Landscape')),
    )
    .map(phone => [scene, phone]),
);

const {values} = parseArgs({options: {all: {type: 'boolean'}}});
const outputDirectory = values.all ? 'build/screenshots' : 'docs/images';

runWithPreview(async preview => {
  for (const [scene, phone] of values.all ? ALL_SHOTS : DOCS_SHOTS) {
    const {options, prepare} = SCENES[scene];
    const app = await openApp(preview, {
      ...options,
      phone: PHONES[phone],
      deviceScaleFactor: 2,
      reducedMotion: 'reduce',
    });
    await prepare(app);
    await app.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    const outputPath = path.join(outputDirectory, `${scene}-${phone}.png`);
    await app.page.screenshot({path: outputPath});
    await app.close();
    console.log(outputPath);
  }
});
