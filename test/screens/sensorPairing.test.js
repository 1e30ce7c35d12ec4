import {screen} from '@testing-library/react-native';
import {STAND_IN_SENSOR} from '../standIns/bluetooth';
import {SENSOR_SETTINGS} from '../support/builders';
import {expectFigure, pressControl, renderApp, runAndSettle} from './renderApp';

const PAIRED = {stored: {settings: SENSOR_SETTINGS}};
const OUT_OF_RANGE = {
  prepareDevices: ({bluetooth}) => bluetooth.setSensorInRange(false),
};

const renderPairing = async options => {
  const app = await renderApp(options);
  await pressControl(/^Settings/);
  await pressControl('Wheel sensor');
  return app;
};

test('a found sensor shows its signal strength', async () => {
  await renderPairing();
  expect(screen.getByText('Strong signal · -58 dBm')).toBeOnTheScreen();
});

test('tapping a sensor stores its id and stops the scan', async () => {
  const app = await renderPairing();
  await pressControl(STAND_IN_SENSOR.name);
  expect(app.readStored('settings').sensorId).toBe(STAND_IN_SENSOR.id);
  expect(app.bluetooth.getScanCount()).toBe(0);
});

test('a paired sensor shows live revolutions and speed', async () => {
  const app = await renderPairing(PAIRED);
  await app.rideFor(9, 12);
  expectFigure('revolutions', '20');
  expectFigure('wheel-speed', '12.0');
});

test('a paired sensor out of range shows as connecting', async () => {
  await renderPairing({...PAIRED, ...OUT_OF_RANGE});
  expect(screen.getByText('Connecting…')).toBeOnTheScreen();
});

test('Forget clears the sensor and selects GPS', async () => {
  const app = await renderPairing(PAIRED);
  await pressControl('Forget sensor');
  expect(app.readStored('settings')).toMatchObject({
    sensorId: null,
    source: 'gps',
  });
});

test('an empty scan gives advice after 10 s', async () => {
  const app = await renderPairing(OUT_OF_RANGE);
  await app.advanceSeconds(10);
  expect(screen.getByText('No sensor found yet')).toBeOnTheScreen();
});

test('Bluetooth that is off is named', async () => {
  await renderPairing({
    prepareDevices: ({bluetooth}) => bluetooth.setAdapterState('off'),
  });
  expect(screen.getByText('Bluetooth is switched off.')).toBeOnTheScreen();
});

test('the scan starts on return from granting access', async () => {
  const app = await renderPairing({
    prepareDevices: ({bluetooth}) => bluetooth.setAccess('denied'),
  });
  await pressControl('Open settings');
  app.bluetooth.setAccess('granted');
  await runAndSettle(() => app.appState.setForeground(true));
  expect(screen.getByText(STAND_IN_SENSOR.name)).toBeOnTheScreen();
});

test('a sensor that sends only cadence is named', async () => {
  const {bluetooth} = await renderPairing(PAIRED);
  await runAndSettle(() =>
    Array(3).fill(Uint8Array.of(2, 1, 0, 0, 4)).forEach(bluetooth.emitPacket),
  );
  expect(screen.getByText(/sends only cadence/)).toBeOnTheScreen();
});

test.each([
  ['scanning', {}],
  ['connected', PAIRED],
])('leaving while %s releases Bluetooth', async (_, options) => {
  const {bluetooth} = await renderPairing(options);
  await pressControl('Back');
  expect(bluetooth.getScanCount() + bluetooth.getLinkCount()).toBe(0);
});
