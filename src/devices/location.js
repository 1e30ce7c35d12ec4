import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation, {PositionError} from 'react-native-geolocation-service';
import {requestAndroidPermissions} from './androidPermissions';

const WATCH_OPTIONS = {
  accuracy: {android: 'high', ios: 'bestForNavigation'},
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 500,
  // GPS alone is enough when the rider declines Google's accuracy dialog.
  forceRequestLocation: true,
  showsBackgroundLocationIndicator: true,
};

const SETTINGS_CHECK_TIMEOUT_MS = 3000;

const ACCESS_BY_IOS_STATUS = {
  denied: 'denied',
  disabled: 'off',
  granted: 'granted',
  restricted: 'denied',
};

// iOS gives POSITION_UNAVAILABLE for transient failures too. Only this message,
// from the library's LocationProvider.swift, identifies the location switch.
const IOS_LOCATION_OFF_MESSAGE = 'Location service is turned off';

const ANDROID_LOCATION_OFF_CODES = [
  PositionError.POSITION_UNAVAILABLE,
  PositionError.SETTINGS_NOT_SATISFIED,
];

const requestAndroidAccess = async ({canPrompt}) => {
  const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} =
    PermissionsAndroid.PERMISSIONS;
  const [hasFineAccess, hasCoarseAccess] = await requestAndroidPermissions(
    [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION],
    {canPrompt},
  );
  if (hasFineAccess) {
    return 'granted';
  }
  return hasCoarseAccess ? 'approximate' : 'denied';
};

const requestIosAccess = async ({canPrompt}) => {
  // The library's only status call prompts while the status is undetermined,
  // as it is again after "Allow Once" expires.
  if (!canPrompt) {
    return 'granted';
  }
  const status = await Geolocation.requestAuthorization('whenInUse');
  return ACCESS_BY_IOS_STATUS[status];
};

/** Returns 'denied', 'off', or null for a transient failure. */
const getErrorCause = ({code, message}) => {
  if (code === PositionError.PERMISSION_DENIED) {
    return 'denied';
  }
  const isLocationOff =
    Platform.OS === 'android'
      ? ANDROID_LOCATION_OFF_CODES.includes(code)
      : message === IOS_LOCATION_OFF_MESSAGE;
  return isLocationOff ? 'off' : null;
};

/**
 * Resolves to 'granted', 'denied', 'approximate' or 'off'. 'granted' means that
 * no obstacle is known: only the watch detects Android's location switch and,
 * when `canPrompt` is false, a refusal on iOS. iOS never reports 'approximate'.
 */
const requestAccess = options =>
  Platform.OS === 'android'
    ? requestAndroidAccess(options)
    : requestIosAccess(options);

/**
 * Reports raw fixes to `onFix`, and 'denied' or 'off' to `onError`, until the
 * returned function is called. After an error, stop and watch again.
 */
const watchFixes = ({canPrompt, onFix, onError}) => {
  let isStopped = false;
  // Android starts updates after an asynchronous settings check that clearWatch
  // does not cancel. Clearing before the check ends would leave GPS running.
  let isCheckingSettings = Platform.OS === 'android';
  let clearTimerId = null;

  const endSettingsCheck = () => {
    if (isCheckingSettings && isStopped) {
      clearTimeout(clearTimerId);
      Geolocation.clearWatch(watchId);
    }
    isCheckingSettings = false;
  };

  const handlePosition = ({coords, timestamp}) => {
    endSettingsCheck();
    if (!isStopped) {
      const {latitude, longitude, accuracy, speed} = coords;
      onFix({latitude, longitude, accuracy, speed, timestamp});
    }
  };

  const handleError = error => {
    endSettingsCheck();
    const cause = getErrorCause(error);
    if (!isStopped && cause) {
      onError(cause);
    }
  };

  const watchId = Geolocation.watchPosition(handlePosition, handleError, {
    ...WATCH_OPTIONS,
    showLocationDialog: canPrompt,
  });

  return () => {
    // The library reuses ids, so a second clearWatch would end a later watch.
    if (isStopped) {
      return;
    }
    isStopped = true;
    if (isCheckingSettings) {
      clearTimerId = setTimeout(endSettingsCheck, SETTINGS_CHECK_TIMEOUT_MS);
    } else {
      Geolocation.clearWatch(watchId);
    }
  };
};

export const location = {requestAccess, watchFixes};
