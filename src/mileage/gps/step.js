import {getDisplacement} from './geodesy';

/**
 * @typedef {object} Step The movement between two fixes.
 * @property {import('./fixTiming').Fix} from
 * @property {import('./fixTiming').Fix} to
 * @property {number} east Meters.
 * @property {number} north Meters.
 * @property {number} meters Length of the chord.
 * @property {number} seconds
 */

const MAX_VELOCITY_CHANGE_RATIO = 0.5;

/** @returns {Step} */
export const createStep = (from, to) => {
  const {east, north, meters} = getDisplacement(from, to);
  return {from, to, east, north, meters, seconds: to.time - from.time};
};

export const getChordSpeed = step => step.meters / step.seconds;

/**
 * Whether `step` has about the velocity of `previousStep`, which may be null.
 * A position jump does not, and neither does the return from one.
 */
export const isContinuation = (previousStep, step) => {
  if (!previousStep) {
    return false;
  }
  const velocityChange = Math.hypot(
    step.east / step.seconds - previousStep.east / previousStep.seconds,
    step.north / step.seconds - previousStep.north / previousStep.seconds,
  );
  return velocityChange <= MAX_VELOCITY_CHANGE_RATIO * getChordSpeed(step);
};
