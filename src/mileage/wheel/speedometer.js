import {MS_PER_SECOND, SECONDS_PER_HOUR} from '../../constants/units';
import {modulo} from '../../utils/numbers';
import {MAX_WHEEL_MPH} from './revolutionCounter';

export const SPEED_EXPIRY_MS = 3000;

const EVENT_TICKS_PER_SECOND = 1024;
const EVENT_TIME_MODULUS = 2 ** 16;
// The event time wraps every 64 s, so it cannot measure a longer interval.
const MAX_EVENT_INTERVAL_SEC = 60;

/** Derives speed from the sensor's event times; arrival times are too noisy. */
export const createSpeedometer = () => {
  let lastEvent = null;
  let speedMph = 0;

  const getIntervalSec = ({wheelEventTime, at}) => {
    const eventTicks = modulo(
      wheelEventTime - lastEvent.wheelEventTime,
      EVENT_TIME_MODULUS,
    );
    const arrivalSec = (at - lastEvent.at) / MS_PER_SECOND;
    return eventTicks > 0 && arrivalSec <= MAX_EVENT_INTERVAL_SEC
      ? eventTicks / EVENT_TICKS_PER_SECOND
      : arrivalSec;
  };

  return {
    /** Records a packet whose count changed, with the distance that it added. */
    addEvent: (packet, deltaMiles) => {
      const intervalSec = lastEvent ? getIntervalSec(packet) : 0;
      speedMph =
        intervalSec > 0
          ? Math.min(
              MAX_WHEEL_MPH,
              (deltaMiles / intervalSec) * SECONDS_PER_HOUR,
            )
          : 0;
      lastEvent = packet;
    },
    getSpeedMph: now =>
      lastEvent && now - lastEvent.at < SPEED_EXPIRY_MS ? speedMph : 0,
  };
};
