import {PermissionsAndroid, Platform} from 'react-native';
import {BleManager, State} from 'react-native-ble-plx';
import {requestAndroidPermissions} from './androidPermissions';
import {openSensorConnection} from './sensorConnection';
import {startSensorScan} from './sensorScan';

const ANDROID_12_API_LEVEL = 31;

// The transient states Unknown and Resetting are not reported.
const STATE_BY_ADAPTER_STATE = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

const requestAndroidAccess = async ({canPrompt}) => {
  const {ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN} =
    PermissionsAndroid.PERMISSIONS;
  const permissions =
    Platform.Version >= ANDROID_12_API_LEVEL
      ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
      : [ACCESS_FINE_LOCATION];
  const grants = await requestAndroidPermissions(permissions, {canPrompt});
  return grants.every(Boolean) ? 'granted' : 'denied';
};

export const createBluetooth = () => {
  const teardownBySensorId = new Map();
  let manager = null;
  let stopLastScan = null;

  // Creating the manager shows the permission dialog on iOS.
  const getManager = () => {
    manager = manager ?? new BleManager();
    return manager;
  };

  /**
   * Reports the current and each later 'on', 'off', 'denied' or 'unsupported'.
   * Android reports 'on' regardless of permissions.
   */
  const watchState = listener => {
    const subscription = getManager().onStateChange(adapterState => {
      const state = STATE_BY_ADAPTER_STATE[adapterState];
      if (state) {
        listener(state);
      }
    }, true);
    return () => subscription.remove();
  };

  // The adapter state stays Unknown until the rider answers the dialog.
  const waitForState = () =>
    new Promise(resolve => {
      const unsubscribe = watchState(state => {
        unsubscribe();
        resolve(state);
      });
    });

  const requestIosAccess = async ({canPrompt}) => {
    if (!canPrompt && !manager) {
      return 'granted';
    }
    return (await waitForState()) === 'denied' ? 'denied' : 'granted';
  };

  /**
   * Resolves to 'granted' or 'denied'. iOS cannot be asked without a manager,
   * so with `canPrompt` false a refusal may show only in `watchState`.
   */
  const requestAccess = options =>
    Platform.OS === 'android'
      ? requestAndroidAccess(options)
      : requestIosAccess(options);

  /**
   * Replaces any running scan. `onSensor({id, name, rssi})` repeats for each
   * advertisement. `onError` ends the scan with 'denied', 'off', 'locationOff'
   * or 'failed'.
   */
  const scanSensors = listeners => {
    stopLastScan?.();
    stopLastScan = startSensorScan(getManager(), listeners);
    return stopLastScan;
  };

  /**
   * Makes one connection attempt and returns its disconnect function. Until that
   * is called, `onConnect()` and each `onPacket(bytes)` are followed by one
   * `onClose` with 'unknownSensor', 'notSpeedSensor' or 'disconnected'. A sensor
   * has one connection at a time: a second attempt waits for the first to close.
   */
  const connectSensor = (sensorId, listeners) => {
    const {disconnect, teardown} = openSensorConnection(
      {
        manager: getManager(),
        sensorId,
        previousTeardown: teardownBySensorId.get(sensorId),
      },
      listeners,
    );
    teardownBySensorId.set(sensorId, teardown);
    return disconnect;
  };

  return {requestAccess, watchState, scanSensors, connectSensor};
};
