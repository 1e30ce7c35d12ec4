import {RANGES} from '../../src/constants/limits';
import {SECONDS_PER_HOUR} from '../../src/constants/units';
import {getDueSec, getGroundMiles} from '../../src/timing/schedule';

const BISECTION_STEP_COUNT = 45;

/** The ground miles covered after `elapsedSec` by a rider exactly on schedule. */
const getScheduledGroundMiles = (schedule, elapsedSec) => {
  let low = 0;
  let high =
    (Math.max(0, elapsedSec) * RANGES.avgMph.max) / SECONDS_PER_HOUR +
    (schedule.breaks.at(-1)?.end ?? 0);
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middle = (low + high) / 2;
    if (getDueSec(schedule, middle) <= elapsedSec) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return getGroundMiles(schedule, low);
};

/** That rider's speed over the second that ends at `elapsedSec`. */
export const getScheduledMph = (schedule, elapsedSec) =>
  Math.max(
    0,
    getScheduledGroundMiles(schedule, elapsedSec) -
      getScheduledGroundMiles(schedule, elapsedSec - 1),
  ) * SECONDS_PER_HOUR;
