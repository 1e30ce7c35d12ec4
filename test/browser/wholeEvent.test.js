import {
  buildFreeTime,
  buildLoopEnd,
  buildReset,
  buildSpeed,
} from '../support/builders';
import {enterLines} from './enterLines';
import {expectVisible, setUpBrowser} from './setUpBrowser';

const {launchApp} = setUpBrowser();

// Mile 6.00 of the second loop is due 61 minutes after key time.
const LINES = [
  buildSpeed(0, 24),
  buildReset(4.37, 5.9),
  buildSpeed(8, 18),
  buildFreeTime(14, 540),
  buildLoopEnd(14),
  buildSpeed(0, 30, {loop: 1}),
];

test('a new rider sets up and finishes on time through a lost signal and a restart', async () => {
  const app = await launchApp({
    secondsAfterKey: -72,
    controls: {isHoldingPace: true},
  });
  await app.tap('Add your first sheet');
  await enterLines(app, LINES);
  await app.tap('Save sheet');

  await app.tap('Settings', 'tab');
  await app.tap('Sync now');
  await app.tap('Wheel sensor');
  await app.tap('SPD-2107');
  await app.tap('Use it for mileage');
  await app.tap('Back');
  await app.tap('Route Sheets', 'tab');

  await app.startRide();
  await app.advanceSeconds(600);
  await app.setControls({hasSensor: false});
  await app.advanceSeconds(900);
  await app.page.reload();
  await expectVisible(app.getText('NO SIGNAL'));
  await app.setControls({hasSensor: true});
  await app.advanceSeconds(10);
  await app.advanceSeconds(2219);

  const figures = await Promise.all(
    ['clock', 'mileage', 'status', 'status-seconds'].map(app.readText),
  );
  expect(figures).toEqual(['10:01:09', '6.00', 'ON TIME', '+8']);
});
