import {METERS_PER_MILE, MPS_PER_MPH} from '../../constants/units';
import {parseCheckpoint} from './checkpoint';
import {createFixTimeline} from './fixTiming';
import {getReportedSpeed, isAccurate} from './gates';
import {createLocationWatch} from './locationWatch';
import {createPrecisionMonitor} from './precisionMonitor';
import {createTrackSelector} from './trackSelector';

const SIGNAL_TIMEOUT_MS = 10000;

/**
 * Measures mileage from the fixes of `location`; see docs/accuracy.md.
 *
 * @returns {import('../createMileageSource').MileageSource}
 */
export const createGpsSource = ({
  location,
  clock,
  checkpoint,
  onSample,
  onChange,
}) => {
  const savedState = parseCheckpoint(checkpoint);
  const savedFix = savedState?.anchor.fix ?? null;
  const timeline = createFixTimeline(savedFix);
  const selector = createTrackSelector(savedState);
  const precision = createPrecisionMonitor();
  let lastSample = null;
  let accessProblem = null;

  const setAccessProblem = problem => {
    if (problem !== accessProblem) {
      accessProblem = problem;
      onChange();
    }
  };

  const emitSample = ({meters, speed, isBaseline}, now) => {
    // The previous time is later than `now` if the device clock was set back.
    const since = Math.min(lastSample?.at ?? savedFix?.receivedAt ?? now, now);
    accessProblem = null;
    lastSample = {
      source: 'gps',
      deltaMiles: meters / METERS_PER_MILE,
      speedMph: speed / MPS_PER_MPH,
      since,
      at: now,
      isBaseline,
      isEstimated: meters > 0 && now - since > SIGNAL_TIMEOUT_MS,
    };
    onSample(lastSample);
  };

  const handleFix = rawFix => {
    const now = clock.now();
    precision.addAccuracy(rawFix.accuracy, now);
    if (isAccurate(rawFix)) {
      const fix = timeline.addFix(rawFix, now, selector.getSpeed());
      const measurement = fix && selector.addFix(fix);
      if (measurement) {
        emitSample(measurement, now);
      }
    } else if (getReportedSpeed(rawFix) > 0) {
      // Doppler speed stays usable when the position does not.
      selector.addSpeedReading(timeline.getTime(now), rawFix.speed);
    }
  };

  const watch = createLocationWatch({
    location,
    clock,
    onFix: handleFix,
    onProblem: setAccessProblem,
  });

  const getReading = () => {
    const now = clock.now();
    const hasSignal =
      lastSample !== null && Math.abs(now - lastSample.at) <= SIGNAL_TIMEOUT_MS;
    const inferredProblem = precision.isApproximate(now)
      ? 'locationApproximate'
      : null;
    return {
      hasSignal,
      speedMph: hasSignal ? lastSample.speedMph : 0,
      problem: accessProblem ?? inferredProblem,
    };
  };

  return {
    start: options => {
      precision.clearPreciseFix();
      return watch.start(options);
    },
    stop: watch.stop,
    getReading,
    getCheckpoint: selector.getState,
  };
};
