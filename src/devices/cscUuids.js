// The Bluetooth Cycling Speed and Cadence (CSC) profile, in the lower-case
// 128-bit form that react-native-ble-plx reports on both platforms.
export const CSC_SERVICE_UUID = '00001816-0000-1000-8000-00805f9b34fb';
export const CSC_MEASUREMENT_UUID = '00002a5b-0000-1000-8000-00805f9b34fb';
