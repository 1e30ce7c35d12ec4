import {createObservable} from '../../src/utils/observable';

export const STAND_IN_SENSOR = {
  id: 'C4:7F:51:0A:21:9E',
  name: 'SPD-2107',
  rssi: -58,
};

/** Encodes a wheel-only Cycling Speed and Cadence measurement. */
export const encodeWheelPacket = (wheelRevs, eventTimeSec) => {
  const view = new DataView(new ArrayBuffer(7));
  view.setUint8(0, 1);
  view.setUint32(1, wheelRevs, true);
  view.setUint16(5, Math.round(eventTimeSec * 1024) % 2 ** 16, true);
  return new Uint8Array(view.buffer);
};

/** Stand-in for src/devices/bluetooth.js, with one sensor that emits raw bytes. */
export const createBluetoothStandIn = () => {
  const adapterState = createObservable('on');
  const scans = new Set();
  const links = new Set();
  let access = 'granted';
  let isSensorInRange = true;
  let attemptCount = 0;

  const defer = callback => Promise.resolve().then(callback);

  const closeLink = (link, reason) => {
    if (links.delete(link)) {
      link.onClose(reason);
    }
  };

  const closeLinks = () =>
    [...links].forEach(link => closeLink(link, 'disconnected'));

  const emitAdvertisement = sensor =>
    scans.forEach(scan => scan.onSensor(sensor));

  const advertiseSensor = () => {
    if (isSensorInRange) {
      emitAdvertisement(STAND_IN_SENSOR);
    }
  };

  const finishAttempt = (link, sensorId) => {
    if (sensorId !== STAND_IN_SENSOR.id) {
      closeLink(link, 'unknownSensor');
    } else if (!isSensorInRange) {
      closeLink(link, 'disconnected');
    } else if (links.has(link)) {
      link.isConnected = true;
      link.onConnect();
    }
  };

  return {
    requestAccess: async () => access,
    watchState: listener => {
      listener(adapterState.getValue());
      return adapterState.subscribe(listener);
    },
    scanSensors: scan => {
      scans.add(scan);
      defer(advertiseSensor);
      return () => scans.delete(scan);
    },
    connectSensor: (sensorId, handlers) => {
      const link = {...handlers, isConnected: false};
      attemptCount += 1;
      links.add(link);
      defer(() => finishAttempt(link, sensorId));
      return () => links.delete(link);
    },

    emitAdvertisement,
    emitPacket: bytes =>
      [...links]
        .filter(link => link.isConnected)
        .forEach(link => link.onPacket(bytes)),
    failScans: reason => scans.forEach(scan => scan.onError(reason)),
    setAccess: newAccess => {
      access = newAccess;
    },
    setAdapterState: state => {
      if (state !== 'on') {
        closeLinks();
      }
      adapterState.setValue(state);
    },
    setSensorInRange: isInRange => {
      isSensorInRange = isInRange;
      if (!isInRange) {
        closeLinks();
      }
      advertiseSensor();
    },
    getAttemptCount: () => attemptCount,
    getLinkCount: () => links.size,
    getScanCount: () => scans.size,
  };
};
