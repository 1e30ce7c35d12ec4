import {createObservable} from '../../src/utils/observable';
import {BrowserDateTimePicker} from '../../test/standIns/BrowserDateTimePicker';
import {createBrowserSound} from '../../test/standIns/browserSound';
import {browserStorage} from '../../test/standIns/browserStorage';
import {createStandInDevices} from '../../test/standIns/devices';
import {createMotorcycle} from '../../test/standIns/motorcycle';
import {createScaledClock} from '../../test/standIns/scaledClock';
import {createPaceFollower} from './paceFollower';

const STATE_KEY = 'simulator';

const DEFAULT_CONTROLS = {
  clockRate: 1,
  speedMph: 0,
  isHoldingPace: false,
  hasGps: true,
  hasSensor: true,
  locationAccess: 'granted',
  bluetoothState: 'on',
};

const loadState = () => {
  const realNow = Date.now();
  const saved = JSON.parse(localStorage.getItem(STATE_KEY)) ?? {
    time: realNow,
    realTime: realNow,
  };
  const controls = {...DEFAULT_CONTROLS, ...saved.controls};
  const time =
    saved.time + (realNow - saved.realTime) * Math.min(1, controls.clockRate);
  return {controls, time, miles: saved.miles};
};

/** The world around the previewed phone: its clock, its signals and the motorcycle. */
export const createSimulator = () => {
  const state = loadState();
  const controls = createObservable(state.controls);
  const telemetry = createObservable({time: state.time, speedMph: 0});
  const clock = createScaledClock(state.time, state.controls.clockRate);
  const motorcycle = createMotorcycle(state.miles);
  const paceFollower = createPaceFollower(browserStorage);
  const devices = createStandInDevices({
    clock,
    storage: paceFollower.storage,
    sound: createBrowserSound('/static/sounds/'),
    DateTimePicker: BrowserDateTimePicker,
  });

  const setControls = changes => {
    const values = {...controls.getValue(), ...changes};
    controls.setValue(values);
    clock.setRate(values.clockRate);
    devices.location.setAccess(values.locationAccess);
    devices.bluetooth.setAdapterState(values.bluetoothState);
    devices.bluetooth.setSensorInRange(values.hasSensor);
    if ('locationAccess' in changes) {
      // On a phone the rider comes back from system settings.
      devices.appState.setForeground(true);
    }
  };

  const scheduleNextSecond = () => clock.setTimeout(simulateSecond, 1000);

  const simulateSecond = () => {
    const {isHoldingPace, hasGps, speedMph: manualMph} = controls.getValue();
    const speedMph = isHoldingPace
      ? paceFollower.getPaceMph(clock.now())
      : manualMph;
    scheduleNextSecond();
    motorcycle.rideOneSecond(devices, speedMph, {hasGps});
    telemetry.setValue({time: clock.now(), speedMph});
  };

  const saveState = () =>
    localStorage.setItem(
      STATE_KEY,
      JSON.stringify({
        controls: controls.getValue(),
        time: clock.now(),
        realTime: Date.now(),
        miles: motorcycle.getMiles(),
      }),
    );

  const eraseData = () => {
    localStorage.clear();
    setControls(DEFAULT_CONTROLS);
    clock.setTime(Date.now());
  };

  setControls({});
  scheduleNextSecond();
  window.addEventListener('pagehide', saveState);

  return {devices, controls, telemetry, setControls, eraseData};
};
