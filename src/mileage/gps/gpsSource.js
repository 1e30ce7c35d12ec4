import {
  METERS_PER_MILE,
  MPS_PER_MPH,
  MS_PER_SECOND,
} from '../../constants/units';
import {getDisplacement} from './geodesy';
import {createLocationWatch} from './locationWatch';

const MAX_ACCURACY_METERS = 20;
const MAX_SPEED_MPS = 50;
const SIGNAL_TIMEOUT_MS = 10000;

/** @returns {import('../createMileageSource').MileageSource} */
export const createGpsSource = ({
  location,
  clock,
  checkpoint,
  onSample,
  onChange,
}) => {
  let anchor = checkpoint;
  let latest = null;
  let problem = null;

  const handleFix = ({latitude, longitude, accuracy, speed}) => {
    if (!(accuracy > 0 && accuracy <= MAX_ACCURACY_METERS)) {
      return;
    }
    const fix = {latitude, longitude, at: clock.now()};
    const previous = anchor ?? fix;
    const seconds = (fix.at - previous.at) / MS_PER_SECOND;
    const {meters} = getDisplacement(previous, fix);
    if (meters > MAX_SPEED_MPS * seconds) {
      return;
    }
    const speedMph = (speed < 0 ? meters / seconds || 0 : speed) / MPS_PER_MPH;
    anchor = fix;
    latest = {at: fix.at, speedMph};
    problem = null;
    onSample({
      source: 'gps',
      deltaMiles: speedMph > 1 ? meters / METERS_PER_MILE : 0,
      speedMph,
      since: previous.at,
      at: fix.at,
      isBaseline: previous === fix,
      isEstimated: fix.at - previous.at > SIGNAL_TIMEOUT_MS,
    });
  };

  const watch = createLocationWatch({
    location,
    clock,
    onFix: handleFix,
    onProblem: newProblem => {
      problem = newProblem;
      onChange();
    },
  });

  return {
    ...watch,
    getReading: () => {
      const hasSignal =
        latest !== null && clock.now() - latest.at <= SIGNAL_TIMEOUT_MS;
      return {hasSignal, speedMph: hasSignal ? latest.speedMph : 0, problem};
    },
    getCheckpoint: () => anchor,
  };
};
