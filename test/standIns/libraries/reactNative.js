/**
 * Reloads React Native as `platform` with `nativeModules` installed. Libraries
 * required afterwards run their own JavaScript against those doubles.
 */
export const loadReactNative = ({platform, apiLevel = 36, nativeModules}) => {
  jest.resetModules();
  const reactNative = require('react-native');
  Object.defineProperties(reactNative.Platform, {
    OS: {value: platform},
    Version: {value: apiLevel},
  });
  Object.assign(reactNative.NativeModules, nativeModules);
  return reactNative;
};

export const emitNativeEvent = (eventName, payload) =>
  require('react-native').DeviceEventEmitter.emit(eventName, payload);
