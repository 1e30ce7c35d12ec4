import {RANGES} from '../constants/limits';
import {MS_PER_HOUR} from '../constants/units';

// How far a typed mileage may exceed the measured one and still describe the
// same stretch of trail.
const CORRECTION_TOLERANCE_MILES = 0.2;

/**
 * Returns the part of a sample that the mileage does not include yet.
 *
 * A sample can cover a long period without signal. Miles that the rider added
 * by hand in that period must not count twice, and miles ridden before key
 * time must not count at all.
 *
 * @param {{deltaMiles: number, since: number, at: number}} sample
 * @param {number} addedMiles Ground miles added by hand without signal.
 * @param {number} exactAt Last time at which the mileage was known exactly.
 */
export const getUncountedMiles = (
  {deltaMiles, since, at},
  {addedMiles, exactAt},
) => {
  if (exactAt <= since) {
    return Math.max(0, deltaMiles - Math.max(0, addedMiles));
  }
  if (exactAt >= at) {
    return 0;
  }

  const remainingMiles = deltaMiles - addedMiles;
  const reachableMiles = (RANGES.avgMph.max * (at - exactAt)) / MS_PER_HOUR;
  const isRemainderPlausible =
    addedMiles >= 0 &&
    remainingMiles >= -CORRECTION_TOLERANCE_MILES &&
    remainingMiles <= reachableMiles;
  return isRemainderPlausible
    ? Math.max(0, remainingMiles)
    : (deltaMiles * (at - exactAt)) / (at - since);
};
