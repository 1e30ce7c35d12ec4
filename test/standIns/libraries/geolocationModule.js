import {emitNativeEvent} from './reactNative';

const SETTINGS_CHECK_MS = 200;

/** Double of the native module of react-native-geolocation-service. */
export const createGeolocationModule = ({platform, iosStatus}) => {
  // One provider for each startObserving call, as in the library.
  const providers = [];
  let authorizationRequestCount = 0;

  return {
    addListener: () => {},
    removeListeners: () => {},
    requestAuthorization: async () => {
      authorizationRequestCount += 1;
      return iosStatus;
    },
    startObserving: options => {
      const provider = {options, isRunning: platform === 'ios'};
      providers.push(provider);
      if (platform === 'android') {
        // stopObserving does not cancel the settings check.
        setTimeout(() => {
          provider.isRunning = true;
        }, SETTINGS_CHECK_MS);
      }
    },
    stopObserving: () => {
      providers.at(-1).isRunning = false;
    },

    providers,
    emitPosition: position => emitNativeEvent('geolocationDidChange', position),
    emitError: error => emitNativeEvent('geolocationError', error),
    getAuthorizationRequestCount: () => authorizationRequestCount,
    isGpsRunning: () => providers.some(provider => provider.isRunning),
  };
};
