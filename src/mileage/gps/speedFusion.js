import {getArcRatio} from './geodesy';
import {createMoments, interpolate, updateMoments} from './statistics';
import {getChordSpeed, isContinuation} from './step';

const MEMORY_SECONDS = 300;
const MIN_OUTLIER_MPS = 3;
const OUTLIER_DEVIATIONS = 3;
const MIN_BIAS_SIGNAL_TO_NOISE = 2;
const SPEED_RANGE_MARGIN_MPS = 0.5;
// A sharper turn within one step is position noise, not an arc.
const MAX_ARC_RADIANS = Math.PI / 2;
// Position and speed weigh the same at this ratio of speed to position noise,
// or once the bias of the speed reaches this many standard errors.
const EQUAL_WEIGHT_SIGNAL_TO_NOISE = 20;
const EQUAL_WEIGHT_BIAS_SCORE = 1.5;

/**
 * Measures steps that end with a reported speed. Position noise lengthens
 * short steps; reported speed is smooth, but biased on some receivers. The
 * residual (position speed - reported speed) shows which error dominates on
 * this receiver, and sets the weights.
 */
export const createSpeedFusion = () => {
  const residual = createMoments();
  const bias = createMoments();

  const getNoise = () => Math.max(Math.sqrt(residual.variance), Number.EPSILON);

  const updateBias = (step, speed) => {
    // Cross-track noise lengthens a chord by variance / (2 * length), provided
    // that the chord is longer than the noise. What remains is the bias.
    if (speed > MIN_BIAS_SIGNAL_TO_NOISE * getNoise()) {
      const noiseExcess = residual.variance / (2 * speed);
      const excess = getChordSpeed(step) - speed - noiseExcess;
      updateMoments(bias, excess, step.seconds, MEMORY_SECONDS);
    }
  };

  const getPositionWeight = speed => {
    const noise = getNoise();
    // Noise can explain an excess of the positions, never a deficit.
    const biasMps = bias.mean > 0 ? bias.mean : Math.min(0, residual.mean);
    const biasScore = (biasMps * Math.sqrt(bias.weight)) / noise;
    const odds =
      (speed / noise / EQUAL_WEIGHT_SIGNAL_TO_NOISE) ** 2 +
      (biasScore / EQUAL_WEIGHT_BIAS_SCORE) ** 4;
    return odds / (1 + odds);
  };

  /** Returns the meters ridden over `step`, which turns by `turnAngle`. */
  const measureStep = ({step, previousStep, startSpeed, turnAngle}) => {
    const {seconds} = step;
    const reportedSpeed = (startSpeed + step.to.speed) / 2;
    const mismatch = Math.abs(getChordSpeed(step) - reportedSpeed);
    const isOutlier =
      mismatch > MIN_OUTLIER_MPS && mismatch > OUTLIER_DEVIATIONS * getNoise();
    if (isOutlier) {
      const isBetweenEndSpeeds =
        mismatch <=
        Math.abs(reportedSpeed - startSpeed) + SPEED_RANGE_MARGIN_MPS;
      return isBetweenEndSpeeds || isContinuation(previousStep, step)
        ? step.meters
        : reportedSpeed * seconds;
    }

    const arcAngle = Math.abs(turnAngle) < MAX_ARC_RADIANS ? turnAngle : 0;
    const arcSpeed = getChordSpeed(step) * getArcRatio(arcAngle);
    updateMoments(residual, arcSpeed - reportedSpeed, seconds, MEMORY_SECONDS);
    updateBias(step, reportedSpeed);
    const positionWeight = getPositionWeight(reportedSpeed);
    return interpolate(reportedSpeed, arcSpeed, positionWeight) * seconds;
  };

  return {measureStep};
};
