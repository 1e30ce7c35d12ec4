import {estimateGapMeters} from './gapEstimate';
import {
  MAX_POSITION_ERROR_METERS,
  MAX_SPEED_MPS,
  MAX_STEP_SECONDS,
  isMovingSpeed,
} from './gates';
import {getTurnAngle} from './geodesy';
import {createPositionTracker} from './positionTracker';
import {createSpeedFusion} from './speedFusion';
import {createSpeedIntegral} from './speedIntegral';
import {createStep, getChordSpeed} from './step';

/**
 * @typedef {object} Anchor The point that the next step is measured from.
 * @property {import('./fixTiming').Fix} fix
 * @property {number} speed Reported or derived m/s; 0 at rest.
 * @property {number} countedMeters Distance beyond `fix` already returned.
 */

// Position noise would add up with the fix rate if shorter steps were summed.
const MIN_STEP_SECONDS = 0.9;
// Without a reported speed, a position unchanged for longer means a stop.
const MAX_REPEAT_SECONDS = 1.25;
// Movement from rest is withheld up to this length, as it may be speed noise.
const MIN_START_METERS = 1.5;
// A chord that differs more from the measured speed has no usable heading.
const MAX_HEADING_MISMATCH_MPS = 2.5;

const applySpeedGate = speed =>
  isMovingSpeed(speed) ? Math.min(speed, MAX_SPEED_MPS) : 0;

/** The distance that both the positions and `speed` support. */
const getAgreedMeters = (step, speed) =>
  Math.min(step.meters, speed * step.seconds);

/** @returns {Anchor} */
export const createAnchor = (fix, speed = applySpeedGate(fix.speed)) => ({
  fix,
  speed,
  countedMeters: 0,
});

/**
 * Measures the distance along a continuous track of accepted fixes, from
 * `initialAnchor` on. It adds the riding to `profile` and reads it at gaps.
 */
export const createOdometer = (initialAnchor, profile) => {
  const fusion = createSpeedFusion();
  let anchor = initialAnchor;
  let previousStep = null;
  let headingStep = null;
  let positionTracker = null;
  let speedIntegral = null;
  let withheldMeters = 0;

  /** A receiver that reported 0 while moving is reporting no speed: null. */
  const getKnownSpeed = ({speed}) =>
    speed === 0 && anchor.fix.speed === 0 && anchor.speed > 0 ? null : speed;

  /** Some receivers repeat their last position when they have no new one. */
  const isRepeat = step => {
    const assumedSpeed = step.seconds < MAX_REPEAT_SECONDS ? anchor.speed : 0;
    return (
      step.meters === 0 && isMovingSpeed(getKnownSpeed(step.to) ?? assumedSpeed)
    );
  };

  const isUnconfirmedStart = (step, speed) =>
    (anchor.speed === 0 || withheldMeters > 0) &&
    withheldMeters + getAgreedMeters(step, speed) < MIN_START_METERS;

  const isGap = step => {
    const isDrift =
      anchor.speed === 0 &&
      !isMovingSpeed(step.to.speed) &&
      step.meters <= MAX_POSITION_ERROR_METERS;
    return step.seconds > MAX_STEP_SECONDS && !isDrift;
  };

  /** Records a speed at `time` as evidence for the estimate of a gap. */
  const addSpeedReading = (time, speed) => {
    speedIntegral =
      speedIntegral ??
      createSpeedIntegral({
        profile,
        startTime: anchor.fix.time,
        startSpeed: anchor.speed,
      });
    speedIntegral.addReading(time, speed);
  };

  const updateProfile = (step, {meters, speed: endSpeed}) => {
    const {seconds} = step;
    const speed = meters / seconds;
    if (anchor.speed === 0 || !isMovingSpeed(speed)) {
      headingStep = null;
      return;
    }
    const hasHeading =
      Math.abs(speed - getChordSpeed(step)) < MAX_HEADING_MISMATCH_MPS;
    profile.addStep({
      speed,
      seconds,
      acceleration: (endSpeed - anchor.speed) / seconds,
      turnAngle: hasHeading ? getTurnAngle(headingStep, step) : 0,
    });
    headingStep = hasHeading ? step : headingStep;
  };

  const measureGap = step => {
    const endSpeed = getKnownSpeed(step.to);
    addSpeedReading(step.to.time, endSpeed);
    const meters = estimateGapMeters({
      step,
      profile,
      entryAngle: getTurnAngle(headingStep, step),
      hasStandingEnd:
        anchor.speed === 0 || (endSpeed !== null && !isMovingSpeed(endSpeed)),
      integral: speedIntegral.getTotal(),
    });
    previousStep = null;
    headingStep = null;
    positionTracker = null;
    return {meters, speed: endSpeed ?? meters / step.seconds};
  };

  const measureWithSpeed = step => {
    positionTracker = null;
    if (!isMovingSpeed(step.to.speed)) {
      return {meters: 0, speed: 0};
    }
    const meters = fusion.measureStep({
      step,
      previousStep,
      startSpeed: anchor.speed,
      turnAngle: getTurnAngle(headingStep, step),
    });
    return {meters, speed: step.to.speed};
  };

  const measureWithoutSpeed = step => {
    positionTracker = positionTracker ?? createPositionTracker(step.from);
    return positionTracker.measureStep({
      step,
      previousStep,
      startSpeed: anchor.speed,
    });
  };

  const measureStep = step => {
    const measurement =
      step.to.speed > 0 ? measureWithSpeed(step) : measureWithoutSpeed(step);
    updateProfile(step, measurement);
    previousStep = step;
    return measurement;
  };

  /** Counts the progress within an incomplete step, so mileage does not lag. */
  const addPartialStep = step => {
    const speed = applySpeedGate(getKnownSpeed(step.to) ?? anchor.speed);
    const progressMeters = getAgreedMeters(step, speed);
    const meters = isUnconfirmedStart(step, speed)
      ? 0
      : Math.max(0, progressMeters - anchor.countedMeters);
    anchor = {...anchor, countedMeters: anchor.countedMeters + meters};
    return {meters, speed};
  };

  const addCompleteStep = step => {
    const measurement = isGap(step) ? measureGap(step) : measureStep(step);
    const speed = applySpeedGate(measurement.speed);
    const dueMeters =
      Math.max(0, measurement.meters - anchor.countedMeters) +
      (speed > 0 ? withheldMeters : 0);
    withheldMeters = isUnconfirmedStart(step, speed) ? dueMeters : 0;
    anchor = createAnchor(step.to, speed);
    speedIntegral = null;
    return {meters: dueMeters - withheldMeters, speed};
  };

  /** Returns the `meters` to add for `fix`, and the `speed` at it in m/s. */
  const addFix = fix => {
    const step = createStep(anchor.fix, fix);
    return step.seconds < MIN_STEP_SECONDS || isRepeat(step)
      ? addPartialStep(step)
      : addCompleteStep(step);
  };

  return {addFix, addSpeedReading, getAnchor: () => anchor};
};
