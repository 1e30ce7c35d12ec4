import {MPS_PER_MPH} from '../../constants/units';

export const MAX_ACCURACY_METERS = 20;
export const MAX_SPEED_MPS = 120 * MPS_PER_MPH;
/** A longer interval between two accepted fixes is a gap. */
export const MAX_STEP_SECONDS = 2.5;
/** Drift and multipath can move an accurate fix by this much. */
export const MAX_POSITION_ERROR_METERS = 40;

const MIN_SPEED_MPS = 1 * MPS_PER_MPH;

const isWithin = (value, limit) =>
  Number.isFinite(value) && Math.abs(value) <= limit;

/** An unknown accuracy is 0 on Android and negative on iOS; both fail. */
export const isAccurate = ({latitude, longitude, accuracy}) =>
  accuracy > 0 &&
  isWithin(accuracy, MAX_ACCURACY_METERS) &&
  isWithin(latitude, 90) &&
  isWithin(longitude, 180);

export const isMovingSpeed = speedMps => speedMps > MIN_SPEED_MPS;

/**
 * The speed of a raw fix in m/s, or null if it is unknown or impossible. 0 is
 * ambiguous: Android reports it both at rest and without a measurement.
 */
export const getReportedSpeed = ({speed}) =>
  speed >= 0 && isWithin(speed, MAX_SPEED_MPS) ? speed : null;
