import {createMoments, interpolate, updateMoments} from './statistics';

export const SPAN_SECONDS = [4, 8, 16, 32, 64];
const HISTORY_LENGTH = Math.max(...SPAN_SECONDS) + 1;
const SPEED_MEMORY_SECONDS = 120;
const SHAPE_MEMORY_METERS = 1500;
const RANDOM_WALK_EXPONENT = 0.5;

const EMPTY_STATE = {
  speed: createMoments(),
  acceleration: createMoments(),
  straightness: SPAN_SECONDS.map(createMoments),
};

const copyState = state => ({
  speed: {...state.speed},
  acceleration: {...state.acceleration},
  straightness: state.straightness.map(moments => ({...moments})),
});

/**
 * Running statistics of the recent riding, stops excluded: speed, acceleration
 * and straightness (chord / path) over each of SPAN_SECONDS. `savedState` is an
 * earlier `getState()`.
 */
export const createTrailProfile = (savedState = EMPTY_STATE) => {
  const state = copyState(savedState);

  // A ring buffer with one point a second. The points are dead-reckoned from
  // lengths and turns, so that position jumps and gaps add no false corners.
  const history = [{x: 0, y: 0, meters: 0}];
  let lastIndex = 0;
  let heading = 0;

  const getPoint = index => history[index % HISTORY_LENGTH];

  const addPoint = meters => {
    const last = getPoint(lastIndex);
    const point = {
      x: last.x + meters * Math.cos(heading),
      y: last.y + meters * Math.sin(heading),
      meters: last.meters + meters,
    };
    lastIndex += 1;
    history[lastIndex % HISTORY_LENGTH] = point;

    state.straightness.forEach((moments, spanIndex) => {
      const startIndex = lastIndex - SPAN_SECONDS[spanIndex];
      if (startIndex >= 0) {
        const start = getPoint(startIndex);
        const chord = Math.hypot(point.x - start.x, point.y - start.y);
        const ratio = Math.min(1, chord / (point.meters - start.meters));
        updateMoments(moments, ratio, meters, SHAPE_MEMORY_METERS);
      }
    });
  };

  const addStep = ({speed, acceleration, seconds, turnAngle}) => {
    updateMoments(state.speed, speed, seconds, SPEED_MEMORY_SECONDS);
    updateMoments(
      state.acceleration,
      acceleration,
      seconds,
      SPEED_MEMORY_SECONDS,
    );
    const pointCount = Math.round(seconds);
    for (let index = 0; index < pointCount; index++) {
      heading += turnAngle / pointCount;
      addPoint((speed * seconds) / pointCount);
    }
  };

  /** Interpolates between the measured spans, and extrapolates beyond them. */
  const getStraightness = seconds => {
    let lower = {mean: 1, variance: 0};
    let lowerSeconds = 0;
    for (let index = 0; state.straightness[index]?.weight > 0; index++) {
      const upper = state.straightness[index];
      const upperSeconds = SPAN_SECONDS[index];
      if (seconds <= upperSeconds) {
        const fraction =
          (seconds - lowerSeconds) / (upperSeconds - lowerSeconds);
        return {
          mean: interpolate(lower.mean, upper.mean, fraction),
          variance: interpolate(lower.variance, upper.variance, fraction),
        };
      }
      lower = upper;
      lowerSeconds = upperSeconds;
    }
    // The chord of a random walk grows with the square root of its length. The
    // exponent goes from that to 0, for a trail that has been straight.
    const exponent = Math.min(1 - lower.mean, RANDOM_WALK_EXPONENT);
    const decay = (lowerSeconds / seconds) ** exponent;
    return {mean: lower.mean * decay, variance: lower.variance * decay ** 2};
  };

  return {
    addStep,
    getStraightness,
    getSpeed: () => state.speed,
    getAcceleration: () => state.acceleration,
    getState: () => copyState(state),
  };
};
