import {SECONDS_PER_HOUR} from '../constants/units';
import {searchLastIndex} from '../utils/binarySearch';
import {hasReached} from './precision';

// Look-ups in a compiled schedule; see compileSchedule.js for its shape.
// A position is the mileage from the start of the first loop, including
// skipped miles. All times are seconds after key time.

/** Index of the last item whose `start` is at or before `position`, or -1. */
export const findIndexAt = (items, position) =>
  searchLastIndex(items, item => hasReached(position, item.start));

const findItemAt = (items, position) => items[findIndexAt(items, position)];

export const getPosition = (schedule, loop, mileage) =>
  schedule.loops[loop].start + mileage;

export const getLoopMileage = (schedule, position) => {
  const loop = findIndexAt(schedule.loops, position);
  return {loop, mileage: Math.max(0, position - schedule.loops[loop].start)};
};

export const getSheetMph = (schedule, position) =>
  findItemAt(schedule.speeds, position).mph;

/** Time to ride to `position` at the sheet's speeds, ignoring every break. */
export const getNominalSec = (speeds, position) => {
  const {start, mph, nominalSec} = findItemAt(speeds, position);
  return nominalSec + ((position - start) / mph) * SECONDS_PER_HOUR;
};

/** The last break that starts at or before `position`, if any. */
export const findLastBreak = (schedule, position) =>
  findItemAt(schedule.breaks, position);

/** Due time at `position`. Anywhere in a break this is its departure time. */
export const getDueSec = (schedule, position) => {
  const {end = 0, offsetSec = 0} = findLastBreak(schedule, position) ?? {};
  return getNominalSec(schedule.speeds, Math.max(position, end)) + offsetSec;
};

/** Miles on the ground up to `position`, which excludes skipped spans. */
export const getGroundMiles = (schedule, position) => {
  const {end = 0, totalSkippedMiles = 0} =
    findLastBreak(schedule, position) ?? {};
  return Math.max(position, end) - totalSkippedMiles;
};
