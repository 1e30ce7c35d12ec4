import {isMovingSpeed} from './gates';
import {getTurnAngle} from './geodesy';
import {createStep, getChordSpeed, isContinuation} from './step';

const MIN_LEG_METERS = 6;
const MIN_DEPARTURE_METERS = 15;
const MAX_SPEED_GAIN_MPS = 6;

const createLeg = origin => ({origin, countedMeters: 0});

const isReversal = (previousStep, step) =>
  Math.abs(getTurnAngle(previousStep, step)) > Math.PI / 2;

/**
 * Measures a run of steps without a reported speed, from `firstFix` on. Drift
 * stays near one point and riding leaves it, so distance is the progress away
 * from the origin of a leg. From rest, nothing is counted until the position
 * has left the origin's error radius; then the whole leg is.
 */
export const createPositionTracker = firstFix => {
  let leg = createLeg(firstFix);
  let legBeforeJump = null;

  const replaceJump = (step, speed) => {
    const meters = speed * step.seconds;
    legBeforeJump = {...leg, countedMeters: leg.countedMeters + meters};
    leg = createLeg(step.to);
    return {meters, speed};
  };

  const advanceLeg = (step, wasMoving) => {
    const progress = createStep(leg.origin, step.to);
    if (!isMovingSpeed(getChordSpeed(progress))) {
      leg = createLeg(step.to);
      return {meters: 0, speed: 0};
    }
    const speed = getChordSpeed(step);
    const hasDeparted =
      progress.meters > MIN_DEPARTURE_METERS &&
      progress.meters > leg.origin.accuracy + step.to.accuracy;
    if (!isMovingSpeed(speed) || !(wasMoving || hasDeparted)) {
      return {meters: 0, speed: 0};
    }
    const meters = Math.max(0, progress.meters - leg.countedMeters);
    leg.countedMeters += meters;
    if (leg.countedMeters >= MIN_LEG_METERS) {
      leg = createLeg(step.to);
    }
    return {meters, speed};
  };

  /** @returns {{meters: number, speed: number}} */
  const measureStep = ({step, previousStep, startSpeed}) => {
    const followsJump = legBeforeJump !== null;
    if (isContinuation(previousStep, step)) {
      // A jump that continues was an acceleration.
      leg = legBeforeJump ?? leg;
    } else if (getChordSpeed(step) > startSpeed + MAX_SPEED_GAIN_MPS) {
      return replaceJump(step, startSpeed);
    }
    legBeforeJump = null;
    const keepsDirection = followsJump || !isReversal(previousStep, step);
    return advanceLeg(step, isMovingSpeed(startSpeed) && keepsDirection);
  };

  return {measureStep};
};
