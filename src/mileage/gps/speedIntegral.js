const READING_VARIANCE = 1;
const READING_SCALE_ERROR = 0.02;
const MIN_SPEED_VARIANCE = 0.25;
const MIN_ACCELERATION_VARIANCE = 0.01;

/**
 * Integrates speed from `startTime` through sparse readings. Between two
 * readings, speed is modelled as an Ornstein-Uhlenbeck process: it follows the
 * readings near them, and the mean speed of `profile` far from them.
 */
export const createSpeedIntegral = ({profile, startTime, startSpeed}) => {
  const recentSpeed = profile.getSpeed();
  const meanSpeed = recentSpeed.weight > 0 ? recentSpeed.mean : startSpeed;
  const speedVariance = Math.max(recentSpeed.variance, MIN_SPEED_VARIANCE);
  const correlationSeconds =
    (2 * speedVariance) /
    Math.max(profile.getAcceleration().variance, MIN_ACCELERATION_VARIANCE);

  const total = {meters: 0, variance: 0, longestIntervalSeconds: 0};
  let lastTime = startTime;
  let lastSpeed = startSpeed;

  /** `speed` is in m/s, or null if unknown. */
  const addReading = (time, speed) => {
    const seconds = Math.max(0, time - lastTime);
    const endSpeed = speed ?? meanSpeed;
    const nearSeconds =
      2 * correlationSeconds * Math.tanh(seconds / (2 * correlationSeconds));
    const farSeconds = seconds - nearSeconds;
    total.meters +=
      (nearSeconds * (lastSpeed + endSpeed)) / 2 + farSeconds * meanSpeed;
    total.variance +=
      nearSeconds * READING_VARIANCE +
      farSeconds * 2 * speedVariance * correlationSeconds;
    total.longestIntervalSeconds = Math.max(
      total.longestIntervalSeconds,
      seconds,
    );
    lastTime += seconds;
    lastSpeed = endSpeed;
  };

  const getTotal = () => ({
    ...total,
    variance: total.variance + (READING_SCALE_ERROR * total.meters) ** 2,
  });

  return {addReading, getTotal};
};
