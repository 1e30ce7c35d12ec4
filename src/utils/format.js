import {SECONDS_PER_HOUR, SECONDS_PER_MINUTE} from '../constants/units';
import {floorSeconds, truncateMileage} from '../timing/precision';
import {formatHourMinute, padTwoDigits, parseHourMinute} from './dates';

const MINUS_SIGN = '−';
export const NO_VALUE = '–';

const HOURS_PER_DAY = 24;
const MAX_PLAIN_STATUS_SECONDS = 999;

const splitSeconds = totalSec => ({
  hours: Math.floor(totalSec / SECONDS_PER_HOUR),
  minutes: Math.floor((totalSec % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE),
  seconds: totalSec % SECONDS_PER_MINUTE,
});

export const formatMileage = mileage => truncateMileage(mileage).toFixed(2);

/** Formats as M:SS, or H:MM:SS from one hour. */
export const formatDuration = durationSec => {
  const {hours, minutes, seconds} = splitSeconds(Math.round(durationSec));
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`
    : `${minutes}:${padTwoDigits(seconds)}`;
};

/** Formats epoch ms as local HH:MM:SS. */
export const formatClockTime = time => {
  const date = new Date(time);
  return `${formatHourMinute(date)}:${padTwoDigits(date.getSeconds())}`;
};

/** Formats the time `dueSec` after `keyTime` (HH:MM) as HH:MM:SS. */
export const formatDueTime = (keyTime, dueSec) => {
  const key = parseHourMinute(keyTime);
  const {hours, minutes, seconds} = splitSeconds(
    key.hours * SECONDS_PER_HOUR +
      key.minutes * SECONDS_PER_MINUTE +
      floorSeconds(dueSec),
  );
  return [hours % HOURS_PER_DAY, minutes, seconds].map(padTwoDigits).join(':');
};

export const formatStatusSeconds = ({status, seconds}) =>
  (status === 'early' ? MINUS_SIGN : '+') +
  (seconds > MAX_PLAIN_STATUS_SECONDS ? formatDuration(seconds) : seconds);
