import {Linking, Platform} from 'react-native';
import {ignoreError} from './ignoreError';

// Each action needs an entry under <queries> in AndroidManifest.xml.
const ANDROID_ACTION_BY_PROBLEM = {
  bluetoothOff: 'android.settings.BLUETOOTH_SETTINGS',
  locationOff: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export const systemSettings = {
  /**
   * Opens the system page that resolves `problem`. iOS allows only the app's
   * own page.
   */
  openSettings: problem => {
    const action = ANDROID_ACTION_BY_PROBLEM[problem];
    if (Platform.OS === 'android' && action) {
      Linking.sendIntent(action).catch(ignoreError);
    } else {
      Linking.openSettings().catch(ignoreError);
    }
  },
};
