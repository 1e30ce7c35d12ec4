import {SECONDS_PER_HOUR} from '../constants/units';
import {ceilSeconds, floorSeconds, hasPassed} from './precision';

const LAST_ON_TIME_SECOND = 59;
const WARNING_SEC = 20;
const WARNING_MILES = 0.01;
const MAX_STOPPED_MPH = 2;

const getTravelSec = (miles, mph) => (miles / mph) * SECONDS_PER_HOUR;

const isWithinWarningTime = (miles, mph) =>
  ceilSeconds(getTravelSec(miles, mph)) <= WARNING_SEC;

export const isMoving = speedMph => speedMph > MAX_STOPPED_MPH;

/** @param {number} deltaSec Clock minus due time, in whole seconds. */
export const getStatus = deltaSec => {
  if (deltaSec < 0) {
    return {status: 'early', seconds: -deltaSec};
  }
  if (deltaSec <= LAST_ON_TIME_SECOND) {
    return {status: 'onTime', seconds: deltaSec};
  }
  return {status: 'late', seconds: deltaSec - LAST_ON_TIME_SECOND};
};

export const isAtPossible = possible =>
  possible !== null && !hasPassed(possible.distanceMiles, WARNING_MILES);

export const isApproachingPossible = (possible, speedMph) =>
  possible !== null &&
  isMoving(speedMph) &&
  isWithinWarningTime(possible.distanceMiles, speedMph);

/** Whether an early rider can move without reaching `possible` early. */
export const canEarlyRiderGo = ({possible, elapsedSec, speedMph, sheetMph}) => {
  // A mistyped line can leave a sheet without possibles, so their absence is
  // no evidence that riding early is safe.
  if (possible === null) {
    return false;
  }
  if (!isMoving(speedMph)) {
    return !isWithinWarningTime(possible.distanceMiles, sheetMph);
  }
  const arrivalSec =
    elapsedSec + getTravelSec(possible.distanceMiles, speedMph);
  return floorSeconds(arrivalSec - possible.dueSec) >= 0;
};
