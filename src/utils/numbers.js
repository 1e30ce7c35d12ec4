export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** The remainder in [0, divisor), also for a negative `value`. */
export const modulo = (value, divisor) =>
  ((value % divisor) + divisor) % divisor;

export const roundToHundredths = value => Math.round(value * 100) / 100;

/** Returns the index of the value nearest to `target`; the first on a tie. */
export const findNearestIndex = (values, target) => {
  const distances = values.map(value => Math.abs(value - target));
  return distances.indexOf(Math.min(...distances));
};
