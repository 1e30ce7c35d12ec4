import {fireEvent, screen} from '@testing-library/react-native';
import {expectFigure, pressControl, renderApp, typeInField} from './renderApp';

const renderSettings = async options => {
  const app = await renderApp(options);
  await pressControl(/^Settings/);
  return app;
};

test('the source is saved at once', async () => {
  const app = await renderSettings();
  await pressControl('Sensor', 'radio');
  expect(app.readStored('settings').source).toBe('sensor');
});

test('a beep switch is saved at once', async () => {
  const app = await renderSettings();
  await pressControl('Early beep', 'switch');
  expect(app.readStored('settings')).toMatchObject({
    beepEarly: false,
    beepOnTime: true,
  });
});

test('a valid number is saved as it is typed', async () => {
  const app = await renderSettings();
  await typeInField('Calibration', '-2,5');
  expect(app.readStored('settings').calibrationPct).toBe(-2.5);
});

test('a number out of range shows the range and the value in use', async () => {
  await renderSettings();
  await typeInField('Circumference', '3001');
  expect(
    screen.getByText('Must be from 1000 to 3000. Still using 2100.'),
  ).toBeOnTheScreen();
});

test('the valid prefix of an invalid number is not kept', async () => {
  const app = await renderSettings({stored: {settings: {calibrationPct: 3}}});
  await typeInField('Calibration', '1');
  await typeInField('Calibration', '15');
  expect(app.readStored('settings').calibrationPct).toBe(3);
});

test('the test beep plays at the set volume', async () => {
  const {outputs} = await renderSettings();
  fireEvent(screen.getByLabelText('Volume'), 'valueChange', 0.35);
  await pressControl('Test early');
  expect(outputs.cues).toEqual([{cue: 'early', volume: 0.35}]);
});

test('Sync now moves the clock to the nearest whole minute', async () => {
  const app = await renderSettings({secondsAfterKey: -12.5});
  await pressControl('Sync now');
  expectFigure('clock', '09:00:00');
  expect(app.readStored('settings').clockOffsetSec).toBe(12.5);
});

test('the clock changes on the seconds of its offset', async () => {
  const app = await renderSettings({
    stored: {settings: {clockOffsetSec: 0.75}},
  });
  await app.advanceSeconds(0.25);
  expectFigure('clock', '08:59:01');
});

test('no timer runs after leaving Settings', async () => {
  const {clock} = await renderSettings();
  await pressControl(/^Route Sheets/);
  expect(clock.getTimerCount()).toBe(0);
});
