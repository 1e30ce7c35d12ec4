import {createBluetoothGate} from './bluetoothGate';
import {decodeCscPacket} from './cscPacket';

const RETRY_DELAY_MS = 3000;
// Combined sensors can alternate wheel and crank packets.
const CADENCE_ONLY_PACKET_COUNT = 3;

const CLOSE_PROBLEMS = {
  unknownSensor: 'sensorUnknown',
  notSpeedSensor: 'sensorCadenceOnly',
};

/** Keeps one connection to `sensorId` and passes on its wheel measurements. */
export const createSensorLink = ({
  bluetooth,
  clock,
  sensorId,
  onMeasurement,
  onChange,
}) => {
  let isConnected = false;
  let problem = null;
  let disconnect = null;
  let retryTimer = null;
  let hasWheelData = false;
  let crankPacketCount = 0;

  const handleConnect = () => {
    isConnected = true;
    problem = null;
    hasWheelData = false;
    crankPacketCount = 0;
    onChange();
  };

  const handlePacket = bytes => {
    const measurement = decodeCscPacket(bytes);
    if (measurement === null) {
      return;
    }
    if (measurement.wheelRevs !== null) {
      hasWheelData = true;
      problem = null;
      onMeasurement(measurement);
      return;
    }
    crankPacketCount += 1;
    if (!hasWheelData && crankPacketCount === CADENCE_ONLY_PACKET_COUNT) {
      problem = 'sensorCadenceOnly';
      onChange();
    }
  };

  const handleClose = reason => {
    isConnected = false;
    problem = CLOSE_PROBLEMS[reason] ?? null;
    disconnect = null;
    retryTimer = clock.setTimeout(connect, RETRY_DELAY_MS);
    onChange();
  };

  const connect = () => {
    disconnect = bluetooth.connectSensor(sensorId, {
      onConnect: handleConnect,
      onPacket: handlePacket,
      onClose: handleClose,
    });
  };

  const closeLink = () => {
    clock.clearTimeout(retryTimer);
    disconnect?.();
    disconnect = null;
    isConnected = false;
  };

  const openLink = () => {
    connect();
    return closeLink;
  };

  const gate = createBluetoothGate({
    bluetooth,
    startActivity: openLink,
    onChange,
  });

  return {
    start: gate.start,
    stop: gate.stop,
    getState: () => ({isConnected, problem: gate.getProblem() ?? problem}),
  };
};
