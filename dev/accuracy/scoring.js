import {METERS_PER_MILE} from '../../src/constants/units';
import {MAX_ACCURACY_METERS} from '../../src/mileage/gps/gates';
import {measurePositionPath} from './rules';

/** Linearly interpolated quantile of `values`; NaN if there are none. */
export const getQuantile = (values, fraction) => {
  const sorted = [...values].sort((first, second) => first - second);
  const rank = fraction * (sorted.length - 1);
  const lower = sorted[Math.floor(rank)];
  return lower + (sorted[Math.ceil(rank)] - lower) * (rank % 1);
};

const getErrorPercent = (measured, expected) =>
  expected > 0 ? (100 * (measured - expected)) / expected : NaN;

const getLargestMagnitude = values =>
  values.reduce((largest, value) =>
    Math.abs(value) > Math.abs(largest) ? value : largest,
  );

/**
 * Splits `track` at the first accurate fix after each true mile, and returns
 * the absolute error of `readings` over each piece, in percent.
 */
export const getMileErrors = (track, readings) => {
  const getMileIndex = index =>
    Math.floor(track[index].trueMeters / METERS_PER_MILE);
  const errors = [];
  let startIndex = 0;
  track.forEach(({accuracy, trueMeters}, index) => {
    if (
      accuracy <= MAX_ACCURACY_METERS &&
      getMileIndex(index) > getMileIndex(startIndex)
    ) {
      const measured = readings[index] - readings[startIndex];
      const expected = trueMeters - track[startIndex].trueMeters;
      errors.push(Math.abs(getErrorPercent(measured, expected)));
      startIndex = index;
    }
  });
  return errors;
};

const getReferenceMeters = track => {
  const {trueMeters} = track.at(-1);
  return Number.isNaN(trueMeters)
    ? measurePositionPath(track).at(-1)
    : trueMeters - track[0].trueMeters;
};

/** Scores one of RULES on `tracks`. A figure that does not apply is NaN. */
export const scoreRule = async (measureTrack, tracks) => {
  const mileErrors = [];
  const trackErrorsPercent = [];
  const trackErrorsMeters = [];
  for (const track of tracks) {
    const readings = await measureTrack(track);
    const expected = getReferenceMeters(track);
    mileErrors.push(...getMileErrors(track, readings));
    trackErrorsPercent.push(getErrorPercent(readings.at(-1), expected));
    trackErrorsMeters.push(readings.at(-1) - expected);
  }
  return {
    mileCount: mileErrors.length,
    medianPercent: getQuantile(mileErrors, 0.5),
    p95Percent: getQuantile(mileErrors, 0.95),
    worstTrackPercent: getLargestMagnitude(trackErrorsPercent),
    worstTrackMeters: getLargestMagnitude(trackErrorsMeters),
  };
};
