import {emitNativeEvent} from './reactNative';

export const SENSOR_ID = 'C4:2F:90:11:22:33';
export const RADIO_LATENCY_MS = 100;

export const expandUuid = shortUuid =>
  `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;

const ERROR_CODES = {
  cancelled: 2,
  timedOut: 3,
  connectionFailed: 200,
  disconnected: 201,
  deviceNotFound: 204,
  notConnected: 205,
  serviceNotFound: 302,
};

const serializeError = errorCode => JSON.stringify({errorCode});
const createError = name => new Error(serializeError(ERROR_CODES[name]));

const waitForRadio = () =>
  new Promise(resolve => setTimeout(resolve, RADIO_LATENCY_MS));
const waitForever = () => new Promise(() => {});

/**
 * Double of the native module of react-native-ble-plx, with one sensor. Tests
 * change the fields of `sensor` to inject faults.
 */
export const createBleModule = ({platform, adapterState = 'PoweredOn'}) => {
  const sensor = {
    serviceUuid: expandUuid('1816'),
    characteristicUuid: expandUuid('2a5b'),
    isInRange: true,
    connectErrorName: null,
    hangsInDiscovery: false,
    hangsInCancellation: false,
  };
  const rejectByTransactionId = new Map();
  let currentState = adapterState;
  let hasClient = false;
  let isConnected = false;
  let failPendingConnect = null;
  let scan = null;

  const emitDisconnectEvent = () =>
    emitNativeEvent('DisconnectionEvent', [null, {id: SENSOR_ID}]);

  const endMonitor = (transactionId, errorName) => {
    rejectByTransactionId.get(transactionId)?.(createError(errorName));
    rejectByTransactionId.delete(transactionId);
  };

  const dropConnection = () => {
    isConnected = false;
    for (const transactionId of [...rejectByTransactionId.keys()]) {
      if (platform === 'ios') {
        // iOS reports one failure twice: as an event and as a cancellation.
        const error = serializeError(ERROR_CODES.disconnected);
        emitNativeEvent('ReadEvent', [error, null, transactionId]);
        endMonitor(transactionId, 'cancelled');
      } else {
        endMonitor(transactionId, 'disconnected');
      }
    }
    emitDisconnectEvent();
  };

  const assertConnected = () => {
    if (!isConnected) {
      throw createError('notConnected');
    }
  };

  const connectToDevice = (id, {timeout}) =>
    new Promise((resolve, reject) => {
      const failConnect = errorName => {
        clearTimeout(timerId);
        failPendingConnect = null;
        reject(createError(errorName));
        emitDisconnectEvent();
      };
      const completeConnect = () => {
        if (sensor.connectErrorName) {
          failConnect(sensor.connectErrorName);
          return;
        }
        failPendingConnect = null;
        isConnected = true;
        resolve({id});
      };
      const timerId = sensor.isInRange
        ? setTimeout(completeConnect, RADIO_LATENCY_MS)
        : setTimeout(() => failConnect('timedOut'), timeout);
      failPendingConnect?.('cancelled');
      failPendingConnect = failConnect;
    });

  const cancelDeviceConnection = async id => {
    failPendingConnect?.('cancelled');
    assertConnected();
    await (sensor.hangsInCancellation ? waitForever() : waitForRadio());
    dropConnection();
    return {id};
  };

  return {
    DisconnectionEvent: 'DisconnectionEvent',
    ReadEvent: 'ReadEvent',
    ScanEvent: 'ScanEvent',
    StateChangeEvent: 'StateChangeEvent',
    addListener: () => {},
    removeListeners: () => {},
    createClient: () => {
      hasClient = true;
    },
    state: async () => currentState,
    startDeviceScan: async (serviceUuids, options) => {
      scan = {serviceUuids, options};
    },
    stopDeviceScan: async () => {
      scan = null;
    },
    connectToDevice,
    cancelDeviceConnection,
    isDeviceConnected: async () => {
      await waitForRadio();
      return isConnected;
    },
    discoverAllServicesAndCharacteristicsForDevice: async id => {
      await (sensor.hangsInDiscovery ? waitForever() : waitForRadio());
      assertConnected();
      return {id};
    },
    servicesForDevice: async () => [{uuid: sensor.serviceUuid}],
    characteristicsForDevice: async (_id, serviceUuid) => {
      assertConnected();
      if (serviceUuid !== sensor.serviceUuid) {
        throw createError('serviceNotFound');
      }
      return [{uuid: sensor.characteristicUuid}];
    },
    monitorCharacteristicForDevice: (_id, _service, _uuid, transactionId) =>
      new Promise((_resolve, reject) => {
        rejectByTransactionId.set(transactionId, reject);
      }),
    cancelTransaction: async transactionId => {
      await waitForRadio();
      endMonitor(transactionId, 'cancelled');
    },

    sensor,
    dropConnection,
    emitDisconnectEvent,
    emitMeasurement: value =>
      [...rejectByTransactionId.keys()].forEach(transactionId =>
        emitNativeEvent('ReadEvent', [null, {value}, transactionId]),
      ),
    emitAdvertisement: device => emitNativeEvent('ScanEvent', [null, device]),
    emitScanError: errorCode =>
      emitNativeEvent('ScanEvent', [serializeError(errorCode), null]),
    setAdapterState: state => {
      currentState = state;
      emitNativeEvent('StateChangeEvent', state);
    },
    getScan: () => scan,
    hasClient: () => hasClient,
    isSensorInUse: () =>
      isConnected ||
      failPendingConnect !== null ||
      rejectByTransactionId.size > 0,
  };
};
