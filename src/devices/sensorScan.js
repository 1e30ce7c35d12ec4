import {BleErrorCode, ScanMode} from 'react-native-ble-plx';
import {CSC_SERVICE_UUID} from './cscUuids';
import {ignoreError} from './ignoreError';

const SCAN_OPTIONS = {allowDuplicates: true, scanMode: ScanMode.LowLatency};

const RSSI_UNAVAILABLE = 127;

const CAUSE_BY_ERROR_CODE = {
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.BluetoothPoweredOff]: 'off',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

/**
 * Scans for speed sensors until an error occurs or the returned function is
 * called. `manager` supports one scan at a time.
 */
export const startSensorScan = (manager, {onSensor, onError}) => {
  let isStopped = false;

  const stopScan = () => {
    if (!isStopped) {
      isStopped = true;
      manager.stopDeviceScan().catch(ignoreError);
    }
  };

  const handleError = error => {
    if (!isStopped) {
      stopScan();
      onError(CAUSE_BY_ERROR_CODE[error.errorCode] ?? 'failed');
    }
  };

  const handleDevice = ({id, name, localName, rssi}) => {
    if (!isStopped && rssi !== RSSI_UNAVAILABLE) {
      onSensor({id, name: name || localName || null, rssi});
    }
  };

  manager
    .startDeviceScan([CSC_SERVICE_UUID], SCAN_OPTIONS, (error, device) =>
      error ? handleError(error) : handleDevice(device),
    )
    .catch(handleError);

  return stopScan;
};
