import * as v from 'valibot';
import {MM_PER_MILE} from '../../constants/units';
import {CounterSchema, countRevolutions} from './revolutionCounter';
import {createSensorLink} from './sensorLink';
import {SPEED_EXPIRY_MS, createSpeedometer} from './speedometer';

/**
 * The MileageSource for a Bluetooth wheel sensor. Its reading also has
 * `revolutionCount`, the revolutions counted since it was created.
 */
export const createWheelSource = ({
  bluetooth,
  clock,
  settings,
  checkpoint,
  onSample,
  onChange,
}) => {
  const {sensorId, wheelCircMm, calibrationPct} = settings;
  const milesPerRev = (wheelCircMm * (1 + calibrationPct / 100)) / MM_PER_MILE;
  const speedometer = createSpeedometer();
  let counter = v.is(CounterSchema, checkpoint) ? checkpoint : null;
  let revolutionCount = 0;
  let speedExpiryTimer = null;

  const handleMeasurement = ({wheelRevs, wheelEventTime}) => {
    const at = clock.now();
    const packet = {wheelRevs, wheelEventTime, at};
    const previousCounter = counter;
    const result = countRevolutions(previousCounter, packet, milesPerRev);
    const deltaMiles = result.addedRevs * milesPerRev;
    counter = result.counter;
    revolutionCount += result.addedRevs;

    if (wheelRevs !== previousCounter?.lastRevs) {
      speedometer.addEvent(packet, deltaMiles);
      clock.clearTimeout(speedExpiryTimer);
      speedExpiryTimer = clock.setTimeout(onChange, SPEED_EXPIRY_MS);
    }
    onSample({
      source: 'sensor',
      deltaMiles,
      speedMph: speedometer.getSpeedMph(at),
      since: previousCounter?.at ?? at,
      at,
      isBaseline: result.isBaseline,
      isEstimated: false,
    });
  };

  const link = createSensorLink({
    bluetooth,
    clock,
    sensorId,
    onMeasurement: handleMeasurement,
    onChange,
  });

  return {
    start: async options => {
      if (sensorId) {
        await link.start(options);
      }
    },
    stop: () => {
      clock.clearTimeout(speedExpiryTimer);
      link.stop();
    },
    getReading: () => {
      const {isConnected, problem} = link.getState();
      return {
        hasSignal: isConnected && problem === null,
        speedMph: speedometer.getSpeedMph(clock.now()),
        problem: sensorId ? problem : 'sensorUnpaired',
        revolutionCount,
      };
    },
    getCheckpoint: () => counter,
  };
};
