import {createBleModule} from '../standIns/libraries/bleModule';
import {createPermissionsModule} from '../standIns/libraries/permissionsModule';
import {loadReactNative} from '../standIns/libraries/reactNative';

/** Loads the wrapper and the real library over doubles of the native modules. */
export const setUpBluetooth = options => {
  jest.clearAllTimers();
  const radio = createBleModule(options);
  const permissions = createPermissionsModule(options);
  const {DeviceEventEmitter} = loadReactNative({
    ...options,
    nativeModules: {BlePlx: radio, PermissionsAndroid: permissions},
  });
  const {createBluetooth} = require('../../src/devices/bluetooth');

  const getSubscribedEvents = () =>
    ['DisconnectionEvent', 'ReadEvent', 'ScanEvent', 'StateChangeEvent'].filter(
      eventName => DeviceEventEmitter.listenerCount(eventName) > 0,
    );

  return {
    bluetooth: createBluetooth(),
    radio,
    permissions,
    getSubscribedEvents,
  };
};
