import {loadReactNative} from '../standIns/libraries/reactNative';

const APP_PAGE = 'app settings';

test.each([
  ['android', 'locationDenied', APP_PAGE],
  ['android', 'locationApproximate', APP_PAGE],
  ['android', 'locationOff', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ['android', 'bluetoothDenied', APP_PAGE],
  ['android', 'bluetoothOff', 'android.settings.BLUETOOTH_SETTINGS'],
  ['ios', 'locationOff', APP_PAGE],
  ['ios', 'bluetoothOff', APP_PAGE],
])('on %s, %s opens %s', (platform, problem, expectedPage) => {
  const openedPages = [];
  const {Linking} = loadReactNative({platform});
  Linking.openSettings = async () => openedPages.push(APP_PAGE);
  Linking.sendIntent = async action => openedPages.push(action);
  const {systemSettings} = require('../../src/devices/systemSettings');

  systemSettings.openSettings(problem);

  expect(openedPages).toEqual([expectedPage]);
});
