import {
  SENSOR_SETTINGS,
  buildFreeTime,
  buildLoopEnd,
  buildReset,
  buildSheet,
  buildSpeed,
} from '../support/builders';
import {buildSession} from '../support/buildSession';

const sheet = buildSheet([
  buildSpeed(0, 24),
  buildReset(10, 12),
  buildSpeed(16.4, 18),
  buildFreeTime(24.5, 600),
  buildFreeTime(180, 7200),
  buildSpeed(190, 22.5),
  buildLoopEnd(288.88),
]);

const createScene = (
  mileage,
  secondsAfterKey,
  {lastCheckMileage, settings, controls} = {},
) => ({
  options: {
    secondsAfterKey: secondsAfterKey - 3,
    controls: {speedMph: 0, ...controls},
    stored: {
      sheets: [sheet],
      session: buildSession(sheet, {mileage, lastCheckMileage}),
      settings,
    },
  },
  prepare: async app => {
    await app.page.getByTestId('mileage').waitFor();
    await app.advanceSeconds(3);
  },
});

const extendScene = (scene, prepare) => ({
  ...scene,
  prepare: async app => {
    await scene.prepare(app);
    await prepare(app);
  },
});

const moving = {lastCheckMileage: 16.1, controls: {speedMph: 21}};

/** Dashboard states, with the widest values, as `{options, prepare}` for openApp. */
export const DASHBOARD_SCENES = {
  early: createScene(18.79, 2929, moving),
  onTime: createScene(19.0, 2991, {...moving, settings: SENSOR_SETTINGS}),
  late: createScene(17.89, 2929, moving),
  hoursEarly: createScene(179.99, 5000),
  hoursLate: createScene(199.99, 85000),
  start: createScene(0, -95),
  startInHours: createScene(0, -11.5 * 3600),
  reset: createScene(10, 1578, {lastCheckMileage: 9.5}),
  twoHourFreeTime: createScene(180, 35781),
  noSignal: createScene(18.8, 2960, {controls: {hasGps: false}}),
  locationDenied: createScene(199.99, 85000, {
    controls: {locationAccess: 'denied'},
  }),
  locationApproximate: createScene(0, -95, {
    controls: {locationAccess: 'approximate'},
  }),
  locationOff: createScene(18.8, 2960, {controls: {locationAccess: 'off'}}),
  bluetoothDenied: createScene(180, 35781, {
    settings: SENSOR_SETTINGS,
    controls: {bluetoothState: 'denied'},
  }),
  bluetoothOff: createScene(18.8, 2960, {
    settings: SENSOR_SETTINGS,
    controls: {bluetoothState: 'off'},
  }),
  sensorUnpaired: createScene(18.8, 2960, {settings: {source: 'sensor'}}),
  sensorUnknown: createScene(18.8, 2960, {
    settings: {source: 'sensor', sensorId: 'unknown'},
  }),
};

const {early} = DASHBOARD_SCENES;

export const DASHBOARD_OVERLAY_SCENES = {
  checkToast: extendScene(early, app => app.tap('Check passed')),
  endRide: extendScene(early, app => app.tap('End ride')),
  zero: extendScene(early, app =>
    app.hold(app.getButton('Zero'), () =>
      app.getButton('Set to 0.00').waitFor(),
    ),
  ),
  keypad: extendScene(early, app => app.typeMileage('299.5')),
};
