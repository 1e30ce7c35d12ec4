import * as v from 'valibot';
import {MS_PER_HOUR} from '../../constants/units';
import {modulo} from '../../utils/numbers';

export const MAX_WHEEL_MPH = 100;

const COUNTER_MODULUS = 2 ** 32;
// A count may exceed what the elapsed time allows by this much, because a
// suspended app receives its queued packets at once.
const LEAP_TOLERANCE_REVS = 1000;
const MAX_ROLLBACK_REVS_PER_PACKET = 20;

/**
 * `countedRevs` is the highest sensor count already turned into distance, and
 * `lastRevs` is the count received at device time `at`. They differ only after
 * the wheel has rolled back.
 */
export const CounterSchema = v.object({
  countedRevs: v.number(),
  lastRevs: v.number(),
  at: v.number(),
});

const subtractCounts = (minuend, subtrahend) =>
  modulo(minuend - subtrahend + COUNTER_MODULUS / 2, COUNTER_MODULUS) -
  COUNTER_MODULUS / 2;

const isContinuous = (counter, {wheelRevs, at}, milesPerRev) => {
  const changeRevs = subtractCounts(wheelRevs, counter.lastRevs);
  if (changeRevs < 0) {
    // A count nearer to 0 than to the previous count is a restart.
    return -changeRevs <= Math.min(MAX_ROLLBACK_REVS_PER_PACKET, wheelRevs + 1);
  }
  const elapsedHours = Math.max(0, at - counter.at) / MS_PER_HOUR;
  return (
    changeRevs <=
    (elapsedHours * MAX_WHEEL_MPH) / milesPerRev + LEAP_TOLERANCE_REVS
  );
};

/**
 * Turns the sensor's cumulative count into new forward revolutions.
 *
 * @param {?object} counter Null before the first packet.
 * @returns {{counter: object, addedRevs: number, isBaseline: boolean}}
 */
export const countRevolutions = (counter, packet, milesPerRev) => {
  const {wheelRevs, at} = packet;
  const isBaseline =
    counter === null || !isContinuous(counter, packet, milesPerRev);
  const forwardRevs = isBaseline
    ? 0
    : subtractCounts(wheelRevs, counter.countedRevs);
  return {
    counter: {
      countedRevs: forwardRevs < 0 ? counter.countedRevs : wheelRevs,
      lastRevs: wheelRevs,
      at,
    },
    addedRevs: Math.max(0, forwardRevs),
    isBaseline,
  };
};
