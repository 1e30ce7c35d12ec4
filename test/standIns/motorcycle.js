import {METERS_PER_MILE, MPS_PER_MPH} from '../../src/constants/units';
import {encodeWheelPacket} from './bluetooth';

const WHEEL_METERS = 2.1;
// The course runs east along the equator, where a degree has a constant length.
const METERS_PER_DEGREE = 111319.4908;

/** Feeds the location and Bluetooth stand-ins from one true distance. */
export const createMotorcycle = (initialMiles = 0) => {
  let meters = initialMiles * METERS_PER_MILE;
  let wheelEventSec = 0;

  return {
    /** Covers the second that ends now, and emits its fix and its packet. */
    rideOneSecond: (
      {bluetooth, clock, location},
      speedMph,
      {hasGps = true} = {},
    ) => {
      const speed = speedMph * MPS_PER_MPH;
      const timestamp = clock.now();
      const previousRevs = Math.floor(meters / WHEEL_METERS);
      meters += speed;
      const wheelRevs = Math.floor(meters / WHEEL_METERS);
      if (wheelRevs > previousRevs) {
        wheelEventSec =
          timestamp / 1000 - (meters - wheelRevs * WHEEL_METERS) / speed;
      }

      bluetooth.emitPacket(encodeWheelPacket(wheelRevs, wheelEventSec));
      if (hasGps) {
        location.emitFix({
          latitude: 0,
          longitude: meters / METERS_PER_DEGREE - 75,
          accuracy: 5,
          speed,
          timestamp,
        });
      }
    },
    getMiles: () => meters / METERS_PER_MILE,
  };
};
