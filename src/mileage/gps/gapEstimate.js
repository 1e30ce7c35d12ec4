import {getNormalDensity, interpolate} from './statistics';

const CHORD_VARIANCE = 4;
// A bend that starts at an angle to its chord is longer by factor * angle^2.
// The factor is 1/6 for a circular arc and 1/10 for a bend that straightens.
const BEND_EXCESS_FACTOR = 1 / 8;
const MAX_BEND_RADIANS = Math.PI / 2;
const MAX_BEND_SECONDS = 40;
const BEND_RELATIVE_ERROR = 0.5;
const PROFILE_RELATIVE_ERROR = 0.2;
// The bend and the profile weigh the same at this value of 1 - straightness.
const EQUAL_WEIGHT_WINDING = 0.25;
const MIN_STRAIGHTNESS = 1 / 3;
const SOLVER_ITERATION_COUNT = 4;
const MIN_STOP_SECONDS = 4;
const MEAN_STOP_SECONDS = 60;
const MEAN_SECONDS_BETWEEN_STOPS = 300;

/**
 * Predicts chord / path for `seconds` of riding. An open road is one bend,
 * which `entryAngle` reveals; a winding trail is like the recent trail.
 */
const predictStraightness = ({profile, entryAngle}, seconds) => {
  const bendAngle = Math.min(Math.abs(entryAngle), MAX_BEND_RADIANS);
  const bendFraction = Math.min(1, MAX_BEND_SECONDS / seconds);
  const bendMean = 1 / (1 + BEND_EXCESS_FACTOR * bendFraction * bendAngle ** 2);
  const bendVariance = (BEND_RELATIVE_ERROR * (1 - bendMean)) ** 2;
  const recent = profile.getStraightness(seconds);
  const winding = 1 - recent.mean;
  const recentVariance =
    recent.variance + (PROFILE_RELATIVE_ERROR * winding) ** 2;
  const weight = winding ** 2 / (winding ** 2 + EQUAL_WEIGHT_WINDING ** 2);
  return {
    mean: interpolate(bendMean, recent.mean, weight),
    variance:
      interpolate(bendVariance, recentVariance, weight) +
      weight * (1 - weight) * (bendMean - recent.mean) ** 2,
  };
};

/**
 * Assumes no stop: the speed integral is the prior, and the chord corrects it
 * with one Kalman update. `likelihood` is the density of the observed chord.
 */
const estimateNonstop = gap => {
  const {step, integral} = gap;
  const {mean, variance} = predictStraightness(gap, step.seconds);
  const expectedChord = mean * integral.meters;
  const innovation = step.meters - expectedChord;
  const innovationVariance =
    mean ** 2 * integral.variance +
    variance * integral.meters ** 2 +
    CHORD_VARIANCE;
  const gain = (mean * integral.variance) / innovationVariance;
  return {
    meters: integral.meters + gain * innovation,
    expectedChord,
    likelihood: getNormalDensity(innovation, innovationVariance),
  };
};

/** The riding time is unknown, so solves for the path that gives this chord. */
const estimateWithStop = gap => {
  const meanSpeed = gap.profile.getSpeed().mean;
  let meters = gap.step.meters;
  for (
    let count = 0;
    count < SOLVER_ITERATION_COUNT && meanSpeed > 0;
    count++
  ) {
    const {mean} = predictStraightness(gap, meters / meanSpeed);
    meters = gap.step.meters / Math.max(mean, MIN_STRAIGHTNESS);
  }
  return meters;
};

const isStopLikely = ({step, integral, hasStandingEnd}, nonstop) => {
  const seconds = integral.longestIntervalSeconds;
  if (seconds < MIN_STOP_SECONDS) {
    return false;
  }
  if (hasStandingEnd) {
    return true;
  }
  // The stop must both begin and end while no speed was read. After a stop,
  // every chord up to the nonstop one is equally likely.
  const prior =
    (1 - Math.exp(-seconds / MEAN_SECONDS_BETWEEN_STOPS)) *
    (seconds / (seconds + MEAN_STOP_SECONDS));
  return (
    step.meters < nonstop.expectedChord &&
    prior / nonstop.expectedChord > (1 - prior) * nonstop.likelihood
  );
};

/**
 * Estimates the meters ridden across a gap; never less than its chord.
 *
 * @param {object} gap
 * @param {import('./step').Step} gap.step Joins the fixes around the gap.
 * @param {number} gap.entryAngle Radians from the last heading to the chord.
 * @param {boolean} gap.hasStandingEnd The rider was at rest at either fix.
 * @param {object} gap.integral The total of a speed integral over the gap.
 * @param {object} gap.profile The trail profile before the gap.
 */
export const estimateGapMeters = gap => {
  const nonstop = estimateNonstop(gap);
  const meters = isStopLikely(gap, nonstop)
    ? Math.min(estimateWithStop(gap), nonstop.meters)
    : nonstop.meters;
  return Math.max(gap.step.meters, meters);
};
