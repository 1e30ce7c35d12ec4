import {MS_PER_SECOND} from '../../constants/units';
import {getReportedSpeed} from './gates';
import {getDisplacement} from './geodesy';

/**
 * @typedef {object} Fix
 * @property {number} latitude
 * @property {number} longitude
 * @property {number} accuracy Meters.
 * @property {?number} speed Reported speed in m/s; null if unknown.
 * @property {number} timestamp The provider's time in ms; may be wrong.
 * @property {number} receivedAt Device time, epoch ms.
 * @property {number} time Seconds on a timeline that never runs backwards.
 * @property {boolean} followsStaleFix The timestamps say that the previous fix
 *   was already old when it was received.
 */

const MAX_DELIVERY_JITTER_MS = 2000;
const MAX_AGE_MS = 3000;
const CLOCK_AGREEMENT_RATIO = 0.25;
const MIN_TRAVEL_MPS = 1;

const createFix = (rawFix, receivedAt) => ({
  latitude: rawFix.latitude,
  longitude: rawFix.longitude,
  accuracy: rawFix.accuracy,
  speed: getReportedSpeed(rawFix),
  timestamp: Number.isFinite(rawFix.timestamp) ? rawFix.timestamp : receivedAt,
  receivedAt,
  time: 0,
  followsStaleFix: false,
});

/**
 * Converts raw fixes to Fix objects. Neither clock is reliable alone: provider
 * timestamps can be offset, frozen or stale, and device time is distorted by
 * late delivery and by clock changes. `lastFix` is null, or a Fix whose
 * timeline is continued.
 */
export const createFixTimeline = lastFix => {
  let previous = lastFix;
  // Device time that the timeline has not used. Timestamps may catch up by no
  // more than this, so a cached first fix cannot add time before the ride.
  let backlogMs = 0;
  let droppedTimestamp = null;

  const getDeviceIntervalMs = now => Math.max(0, now - previous.receivedAt);

  /** If the clocks disagree, the distance covered at `speed` decides. */
  const isProviderCredible = ({fix, speed, providerMs, deviceMs}) => {
    if (Math.abs(providerMs - deviceMs) < CLOCK_AGREEMENT_RATIO * providerMs) {
      return true;
    }
    const {meters} = getDisplacement(previous, fix);
    const travelMs = (meters / Math.max(speed, MIN_TRAVEL_MPS)) * MS_PER_SECOND;
    const geometricMeanMs = Math.sqrt(Math.abs(providerMs) * deviceMs);
    return Math.abs(providerMs) < deviceMs
      ? travelMs <= geometricMeanMs
      : travelMs > geometricMeanMs;
  };

  /**
   * `lastSpeed` is used if `rawFix` reports none.
   *
   * @returns {?Fix} Null for a stale fix, which must not end a gap.
   */
  const addFix = (rawFix, receivedAt, lastSpeed) => {
    const fix = createFix(rawFix, receivedAt);
    if (!previous) {
      previous = fix;
      return fix;
    }
    const speed = fix.speed || lastSpeed;
    const deviceMs = getDeviceIntervalMs(receivedAt);
    const providerMs = fix.timestamp - previous.timestamp;
    fix.followsStaleFix =
      providerMs > deviceMs + backlogMs + MAX_DELIVERY_JITTER_MS;
    const isCredible =
      !fix.followsStaleFix &&
      isProviderCredible({fix, speed, providerMs, deviceMs});

    // Several different stale fixes mean that the device clock was set forward
    // or that a queue is draining, so only the first is dropped.
    const isStale = isCredible && deviceMs - Math.abs(providerMs) > MAX_AGE_MS;
    if (isStale && (droppedTimestamp ?? fix.timestamp) === fix.timestamp) {
      droppedTimestamp = fix.timestamp;
      return null;
    }

    const intervalMs = isCredible && providerMs > 0 ? providerMs : deviceMs;
    fix.time = previous.time + intervalMs / MS_PER_SECOND;
    backlogMs = Math.max(0, backlogMs + deviceMs - intervalMs);
    droppedTimestamp = null;
    previous = fix;
    return fix;
  };

  return {
    addFix,
    /** Converts the device time `now` to seconds on the timeline. */
    getTime: now =>
      previous ? previous.time + getDeviceIntervalMs(now) / MS_PER_SECOND : 0,
  };
};
