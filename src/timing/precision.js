// Binary floating point must not move a boundary: 0.1 + 0.2 miles has reached
// 0.30. Both tolerances are far below anything a device can measure.
const MILEAGE_EPSILON = 1e-9;
const SECONDS_EPSILON = 1e-5;

export const hasReached = (position, target) =>
  position >= target - MILEAGE_EPSILON;

export const hasPassed = (position, target) =>
  position > target + MILEAGE_EPSILON;

/** Truncates to hundredths, as an odometer does. */
export const truncateMileage = mileage =>
  Math.floor((mileage + MILEAGE_EPSILON) * 100) / 100;

export const floorSeconds = seconds => Math.floor(seconds + SECONDS_EPSILON);

export const ceilSeconds = seconds => Math.ceil(seconds - SECONDS_EPSILON);

export const isWholeTenth = mileage =>
  Math.abs(mileage - Math.round(mileage * 10) / 10) < MILEAGE_EPSILON;

export const isWholeMinute = seconds =>
  Math.abs(seconds - Math.round(seconds / 60) * 60) < SECONDS_EPSILON;
