// Must precede every import that reaches uuid.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {appState} from './src/devices/appState';
import {createBluetooth} from './src/devices/bluetooth';
import {clock} from './src/devices/clock';
import {haptics} from './src/devices/haptics';
import {keepAwake} from './src/devices/keepAwake';
import {location} from './src/devices/location';
import {NativeDateTimePicker} from './src/devices/NativeDateTimePicker';
import {sound} from './src/devices/sound';
import {storage} from './src/devices/storage';
import {systemSettings} from './src/devices/systemSettings';

const devices = {
  appState,
  bluetooth: createBluetooth(),
  clock,
  DateTimePicker: NativeDateTimePicker,
  haptics,
  keepAwake,
  location,
  sound,
  storage,
  systemSettings,
};

const Root = () => <App devices={devices} />;

AppRegistry.registerComponent(appName, () => Root);
