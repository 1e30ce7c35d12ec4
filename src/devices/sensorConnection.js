import {toByteArray} from 'base64-js';
import {BleErrorCode} from 'react-native-ble-plx';
import {CSC_MEASUREMENT_UUID, CSC_SERVICE_UUID} from './cscUuids';
import {ignoreError} from './ignoreError';

const ATTEMPT_TIMEOUT_MS = 10000;
const CANCEL_TIMEOUT_MS = 2000;

const REASON_BY_ERROR_CODE = {
  [BleErrorCode.InvalidIdentifiers]: 'unknownSensor',
  [BleErrorCode.DeviceNotFound]: 'unknownSensor',
  [BleErrorCode.ServiceNotFound]: 'notSpeedSensor',
};

/**
 * Always resolves. The library rejects when nothing is connected, and on iOS it
 * waits for the system's confirmation without a timeout.
 */
const cancelConnection = (manager, sensorId) =>
  new Promise(resolve => {
    const timerId = setTimeout(resolve, CANCEL_TIMEOUT_MS);
    const handleResult = () => {
      clearTimeout(timerId);
      resolve();
    };
    manager.cancelDeviceConnection(sensorId).then(handleResult, handleResult);
  });

/**
 * Makes one attempt to connect to `sensorId` and monitor its measurements.
 *
 * The library identifies a connection only by its device id, so the attempt
 * waits for `previousTeardown`: the `teardown` promise of the last connection to
 * the same sensor, which resolves once that connection makes no more calls.
 */
export const openSensorConnection = (
  {manager, sensorId, previousTeardown},
  {onConnect, onPacket, onClose},
) => {
  const subscriptions = [];
  let isClosed = false;
  let connectRequest = null;
  let resolveTeardown;
  const teardown = new Promise(resolve => {
    resolveTeardown = resolve;
  });

  const releaseSensor = async () => {
    await cancelConnection(manager, sensorId);
    // On Android, connectToDevice awaits another call before it connects, so
    // the first cancellation can arrive too early to have an effect.
    await connectRequest.catch(ignoreError);
    await cancelConnection(manager, sensorId);
  };

  const disconnect = () => {
    if (isClosed) {
      return;
    }
    isClosed = true;
    clearTimeout(attemptTimerId);
    subscriptions.forEach(subscription => subscription.remove());
    resolveTeardown(connectRequest ? releaseSensor() : previousTeardown);
  };

  const closeWithReason = reason => {
    if (!isClosed) {
      disconnect();
      onClose(reason);
    }
  };

  const handleError = error =>
    closeWithReason(REASON_BY_ERROR_CODE[error.errorCode] ?? 'disconnected');

  const handleMeasurement = (error, characteristic) => {
    if (error) {
      handleError(error);
    } else if (!isClosed && characteristic.value) {
      onPacket(toByteArray(characteristic.value));
    }
  };

  // The event may belong to an earlier connection to the same sensor.
  const handleDisconnectEvent = async () => {
    const isConnected = await manager
      .isDeviceConnected(sensorId)
      .catch(() => false);
    if (!isConnected) {
      closeWithReason('disconnected');
    }
  };

  const discoverMeasurement = async () => {
    await manager.discoverAllServicesAndCharacteristicsForDevice(sensorId);
    const characteristics = await manager.characteristicsForDevice(
      sensorId,
      CSC_SERVICE_UUID,
    );
    return characteristics.some(({uuid}) => uuid === CSC_MEASUREMENT_UUID);
  };

  const runAttempt = async () => {
    await previousTeardown;
    if (isClosed) {
      return;
    }
    connectRequest = manager.connectToDevice(sensorId, {
      timeout: ATTEMPT_TIMEOUT_MS,
    });
    await connectRequest;
    if (isClosed) {
      return;
    }
    subscriptions.push(
      manager.onDeviceDisconnected(sensorId, handleDisconnectEvent),
    );
    const hasMeasurement = await discoverMeasurement();
    if (!hasMeasurement) {
      closeWithReason('notSpeedSensor');
    }
    if (isClosed) {
      return;
    }
    subscriptions.push(
      manager.monitorCharacteristicForDevice(
        sensorId,
        CSC_SERVICE_UUID,
        CSC_MEASUREMENT_UUID,
        handleMeasurement,
      ),
    );
    clearTimeout(attemptTimerId);
    onConnect();
  };

  // The library's timeout covers the connection but not the discovery.
  const attemptTimerId = setTimeout(
    () => closeWithReason('disconnected'),
    ATTEMPT_TIMEOUT_MS,
  );
  runAttempt().catch(handleError);

  return {disconnect, teardown};
};
