import {METERS_PER_MILE} from '../../src/constants/units';
import {getDisplacement} from '../../src/mileage/gps/geodesy';
import {createGpsSource} from '../../src/mileage/gps/gpsSource';
import {createLocationStandIn} from '../../test/standIns/location';
import {createVirtualClock} from '../../test/standIns/virtualClock';

// A rule maps a track to its odometer reading at each point, in meters.

const measureWithGpsSource = async track => {
  const clock = createVirtualClock(track[0].timestamp);
  const location = createLocationStandIn();
  let totalMeters = 0;
  const source = createGpsSource({
    location,
    clock,
    checkpoint: null,
    onSample: sample => {
      totalMeters += sample.deltaMiles * METERS_PER_MILE;
    },
    onChange: () => {},
  });
  await source.start({canPrompt: true});
  const readings = track.map(({trueMeters, ...fix}) => {
    clock.advanceTo(fix.timestamp);
    location.emitFix(fix);
    return totalMeters;
  });
  source.stop();
  return readings;
};

/** OpenTracks: fixes within 50 m of accuracy, steps of 10 m or more. */
const measureWithOpenTracksRule = track => {
  let anchor = null;
  let totalMeters = 0;
  return track.map(point => {
    if (point.accuracy <= 50) {
      anchor = anchor ?? point;
      const {meters} = getDisplacement(anchor, point);
      if (meters >= 10) {
        totalMeters += meters;
        anchor = point;
      }
    }
    return totalMeters;
  });
};

const sumSteps = (track, isCounted) => {
  let totalMeters = 0;
  return track.map((point, index) => {
    if (index > 0 && isCounted(point)) {
      totalMeters += getDisplacement(track[index - 1], point).meters;
    }
    return totalMeters;
  });
};

/** mro66/tripmaster: every step above 1 m/s. */
const measureWithTripmasterRule = track =>
  sumSteps(track, point => point.speed > 1);

/** Every step: the reference for a track without ground truth. */
export const measurePositionPath = track => sumSteps(track, () => true);

export const RULES = {
  OnMinute: measureWithGpsSource,
  OpenTracks: measureWithOpenTracksRule,
  tripmaster: measureWithTripmasterRule,
};
