import {BLUETOOTH_PROBLEMS, createBluetoothGate} from './bluetoothGate';

const EMPTY_SCAN_TIMEOUT_MS = 10000;
// A sensor advertises several times a second, with a noisy RSSI.
const MIN_RSSI_CHANGE_DB = 4;

const SCAN_PROBLEMS = {
  ...BLUETOOTH_PROBLEMS,
  locationOff: 'locationOff',
  failed: 'scanFailed',
};

/** Lists nearby speed sensors in order of discovery, so that rows do not move. */
export const createSensorScan = ({bluetooth, clock, onChange}) => {
  const sensorsById = new Map();
  let scanProblem = null;
  let hasTimedOut = false;
  let timeoutTimer = null;
  let stopDeviceScan = null;

  const handleSensor = sensor => {
    const knownSensor = sensorsById.get(sensor.id);
    const name = sensor.name ?? knownSensor?.name ?? null;
    const isUnchanged =
      knownSensor?.name === name &&
      Math.abs(knownSensor.rssi - sensor.rssi) < MIN_RSSI_CHANGE_DB;
    if (!isUnchanged) {
      sensorsById.set(sensor.id, {...sensor, name});
      onChange();
    }
  };

  const handleError = reason => {
    scanProblem = SCAN_PROBLEMS[reason];
    onChange();
  };

  const handleTimeout = () => {
    hasTimedOut = true;
    onChange();
  };

  const stopScan = () => {
    clock.clearTimeout(timeoutTimer);
    stopDeviceScan();
    sensorsById.clear();
    scanProblem = null;
    hasTimedOut = false;
  };

  const startScan = () => {
    timeoutTimer = clock.setTimeout(handleTimeout, EMPTY_SCAN_TIMEOUT_MS);
    stopDeviceScan = bluetooth.scanSensors({
      onSensor: handleSensor,
      onError: handleError,
    });
    return stopScan;
  };

  const gate = createBluetoothGate({
    bluetooth,
    startActivity: startScan,
    onChange,
  });

  return {
    /** Also restarts a scan that has failed. */
    start: options => {
      if (scanProblem) {
        stopScan();
        startScan();
      }
      return gate.start(options);
    },
    stop: gate.stop,
    getReading: () => ({
      sensors: [...sensorsById.values()],
      problem: gate.getProblem() ?? scanProblem,
      hasTimedOut,
    }),
  };
};
