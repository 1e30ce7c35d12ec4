import {createGeolocationModule} from '../standIns/libraries/geolocationModule';
import {createPermissionsModule} from '../standIns/libraries/permissionsModule';
import {loadReactNative} from '../standIns/libraries/reactNative';

jest.useFakeTimers();

const FINE = 'ACCESS_FINE_LOCATION';
const COARSE = 'ACCESS_COARSE_LOCATION';
const COORDINATES = {latitude: 39.8, longitude: -74.5, accuracy: 4, speed: -1};
const POSITION = {coords: {...COORDINATES, heading: 90}, timestamp: 1000.5};

const setUpLocation = options => {
  const gps = createGeolocationModule(options);
  const permissions = createPermissionsModule(options);
  loadReactNative({
    ...options,
    nativeModules: {RNFusedLocation: gps, PermissionsAndroid: permissions},
  });
  const {location} = require('../../src/devices/location');
  const startWatch = (canPrompt = false) => {
    const listeners = {onFix: jest.fn(), onError: jest.fn()};
    return {...listeners, stop: location.watchFixes({canPrompt, ...listeners})};
  };
  return {location, gps, permissions, startWatch};
};

describe('requestAccess on android', () => {
  const platform = 'android';

  test.each([
    [[FINE, COARSE], 'granted'],
    [[COARSE], 'approximate'],
    [[], 'denied'],
  ])('maps a grant of %j to %s', async (grantedOnPrompt, expected) => {
    const {location} = setUpLocation({platform, grantedOnPrompt});
    expect(await location.requestAccess({canPrompt: true})).toBe(expected);
  });

  test('asks for fine and coarse location in one dialog', async () => {
    const {location, permissions} = setUpLocation({platform});
    await location.requestAccess({canPrompt: true});
    expect(permissions.prompts).toEqual([[FINE, COARSE]]);
  });

  test('only checks the permissions when canPrompt is false', async () => {
    const {location, permissions} = setUpLocation({
      platform,
      granted: [COARSE],
    });
    expect(await location.requestAccess({canPrompt: false})).toBe(
      'approximate',
    );
    expect(permissions.prompts).toEqual([]);
  });

  test('resolves when there is no activity to show the dialog', async () => {
    const {location} = setUpLocation({platform, hasActivity: false});
    expect(await location.requestAccess({canPrompt: true})).toBe('denied');
  });
});

describe('requestAccess on ios', () => {
  const platform = 'ios';

  test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
    ['disabled', 'off'],
  ])('maps the status %s to %s', async (iosStatus, expected) => {
    const {location} = setUpLocation({platform, iosStatus});
    expect(await location.requestAccess({canPrompt: true})).toBe(expected);
  });

  test('makes no call that can prompt when canPrompt is false', async () => {
    const {location, gps} = setUpLocation({platform});
    expect(await location.requestAccess({canPrompt: false})).toBe('granted');
    expect(gps.getAuthorizationRequestCount()).toBe(0);
  });
});

describe.each(['android', 'ios'])('watchFixes on %s', platform => {
  let gps;
  let startWatch;

  beforeEach(() => {
    ({gps, startWatch} = setUpLocation({platform}));
  });

  test('requests every fix at the highest accuracy', () => {
    startWatch();
    expect(gps.providers[0].options).toMatchObject({
      accuracy: {android: 'high', ios: 'bestForNavigation'},
      distanceFilter: 0,
      forceRequestLocation: true,
      interval: 1000,
    });
  });

  test.each([true, false])('sets the dialog option to %s', canPrompt => {
    startWatch(canPrompt);
    expect(gps.providers[0].options.showLocationDialog).toBe(canPrompt);
  });

  test('passes on the raw fields of a fix', () => {
    const {onFix} = startWatch();
    gps.emitPosition(POSITION);
    expect(onFix.mock.calls).toEqual([[{...COORDINATES, timestamp: 1000.5}]]);
  });

  test('stops the first watch, whose id is 0', () => {
    const {stop} = startWatch();
    jest.runAllTimers();
    gps.emitPosition(POSITION);
    stop();
    expect(gps.isGpsRunning()).toBe(false);
  });

  test('leaves GPS off when stopped immediately after starting', () => {
    startWatch().stop();
    jest.runAllTimers();
    expect(gps.isGpsRunning()).toBe(false);
  });

  test('reports no fix after stop', () => {
    const {onFix, stop} = startWatch();
    stop();
    gps.emitPosition(POSITION);
    expect(onFix).not.toHaveBeenCalled();
  });

  test('reports no error after stop', () => {
    const {onError, stop} = startWatch();
    stop();
    gps.emitError({code: 1});
    expect(onError).not.toHaveBeenCalled();
  });

  test('keeps a watch that starts immediately after a stop', () => {
    startWatch().stop();
    const {onFix} = startWatch();
    jest.runAllTimers();
    gps.emitPosition(POSITION);
    expect(gps.isGpsRunning()).toBe(true);
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  test('ignores a repeated stop after the library has reused the id', () => {
    const firstWatch = startWatch();
    gps.emitPosition(POSITION);
    firstWatch.stop();
    const secondWatch = startWatch();
    firstWatch.stop();
    gps.emitPosition(POSITION);
    expect(secondWatch.onFix).toHaveBeenCalledTimes(1);
  });

  test('starts a new native watch after a refusal', () => {
    const {stop} = startWatch();
    gps.emitError({code: 1});
    stop();
    startWatch();
    expect(gps.providers).toHaveLength(2);
  });
});

test.each([
  ['android', {code: 1}, ['denied']],
  ['android', {code: 2}, ['off']],
  ['android', {code: 5}, ['off']],
  ['android', {code: -1}, []],
  ['ios', {code: 1}, ['denied']],
  ['ios', {code: 2, message: 'Location service is turned off'}, ['off']],
  ['ios', {code: 2, message: 'Unable to retrieve location'}, []],
])('a watch on %s reports error %j as %j', (platform, error, expected) => {
  const {gps, startWatch} = setUpLocation({platform});
  const {onError} = startWatch();
  gps.emitError(error);
  expect(onError.mock.calls.flat()).toEqual(expected);
});
