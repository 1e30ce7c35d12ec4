import {RANGES} from '../constants/limits';
import {MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND} from '../constants/units';
import {formatHourMinute, parseHourMinute} from '../utils/dates';
import {findNearestIndex} from '../utils/numbers';

/** Converts device time to the app's clock. Both are epoch ms. */
export const applyClockOffset = (deviceTime, clockOffsetSec) =>
  deviceTime + Math.round(clockOffsetSec * MS_PER_SECOND);

/** Returns the occurrence of local `keyTime` (HH:MM) nearest to `clockNow`. */
export const findKeyInstant = (keyTime, clockNow) => {
  const {hours, minutes} = parseHourMinute(keyTime);
  const today = new Date(clockNow);
  const occurrences = [-1, 0, 1].flatMap(dayOffset => {
    const instant = new Date(
      today.getFullYear(),
      today.getMonth(),
      today.getDate() + dayOffset,
      hours,
      minutes,
    ).getTime();
    // One hour occurs twice when daylight saving ends.
    const isRepeated =
      formatHourMinute(new Date(instant + MS_PER_HOUR)) === keyTime;
    return isRepeated ? [instant, instant + MS_PER_HOUR] : [instant];
  });
  return occurrences[findNearestIndex(occurrences, clockNow)];
};

/** Returns the offset that puts the app's clock on its nearest whole minute. */
export const getSyncedOffsetSec = (deviceTime, clockOffsetSec) => {
  const clockNow = applyClockOffset(deviceTime, clockOffsetSec);
  const offsetMs =
    Math.round(clockNow / MS_PER_MINUTE) * MS_PER_MINUTE - deviceTime;
  const isInRange =
    Math.abs(offsetMs) <= RANGES.clockOffsetSec.max * MS_PER_SECOND;
  return (
    (isInRange ? offsetMs : offsetMs - Math.sign(offsetMs) * MS_PER_MINUTE) /
    MS_PER_SECOND
  );
};
