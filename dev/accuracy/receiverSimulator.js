import {MS_PER_SECOND} from '../../src/constants/units';
import {getMetersPerDegree} from '../../src/mileage/gps/geodesy';

const ORIGIN = {latitude: 40, longitude: -75};
const DRIFT_CORRELATION = Math.exp(-1 / 60);
const ACCURACY_METERS = [4, 15];
const JUMP_METERS = [5, 35];
const JUMP_SECONDS = [0, 3];
const DEGRADED_SECONDS = [5, 30];
const DEGRADED_ACCURACY_METERS = [21, 60];
const DEGRADED_NOISE_METERS = 3;
const DEGRADED_SPEED_NOISE_MPS = 1;
const DROPOUT_SECONDS = [3, 40];

/** Converts meters east and north of a fixed origin to coordinates. */
export const getCoordinates = ({east, north}) => {
  const latitude =
    ORIGIN.latitude + north / getMetersPerDegree(ORIGIN.latitude).north;
  return {
    latitude,
    longitude: ORIGIN.longitude + east / getMetersPerDegree(latitude).east,
  };
};

/**
 * Converts true states, one a second, to the track that a receiver would log:
 * with Gauss-Markov drift, multipath jumps and periods of degraded accuracy.
 * The two probabilities are per second.
 *
 * @returns {import('./trackFiles').TrackPoint[]}
 */
export const simulateReceiver = ({
  states,
  random,
  driftMeters,
  hasSpeed,
  speedNoiseMps,
  jumpProbability,
  degradedProbability,
}) => {
  const driftStepMeters = driftMeters * Math.sqrt(1 - DRIFT_CORRELATION ** 2);
  const drift = {east: 0, north: 0};
  let jump = {endSecond: 0};
  let degradedEndSecond = 0;

  return states.map((state, second) => {
    if (random.drawBoolean(jumpProbability)) {
      const meters = random.drawUniform(...JUMP_METERS);
      const bearing = random.drawUniform(0, 2 * Math.PI);
      jump = {
        east: meters * Math.sin(bearing),
        north: meters * Math.cos(bearing),
        endSecond: second + random.drawUniform(...JUMP_SECONDS),
      };
    }
    if (random.drawBoolean(degradedProbability)) {
      degradedEndSecond = second + random.drawUniform(...DEGRADED_SECONDS);
    }
    const isDegraded = second < degradedEndSecond;

    const position = {};
    for (const axis of ['east', 'north']) {
      drift[axis] =
        DRIFT_CORRELATION * drift[axis] + random.drawNormal(driftStepMeters);
      position[axis] =
        state[axis] +
        drift[axis] +
        (second < jump.endSecond ? jump[axis] : 0) +
        (isDegraded ? random.drawNormal(DEGRADED_NOISE_METERS) : 0);
    }

    const speedError = random.drawNormal(
      isDegraded ? DEGRADED_SPEED_NOISE_MPS : speedNoiseMps,
    );
    // A receiver at rest has no vibration, so its speed noise is halved.
    const speed = Math.abs(
      state.speed > 0 ? state.speed + speedError : speedError / 2,
    );
    return {
      ...getCoordinates(position),
      timestamp: second * MS_PER_SECOND,
      accuracy: random.drawUniform(
        ...(isDegraded ? DEGRADED_ACCURACY_METERS : ACCURACY_METERS),
      ),
      speed: hasSpeed ? speed : -1,
      trueMeters: state.meters,
    };
  });
};

/** Removes runs of 3 to 40 s from `track`, one every `meanIntervalSeconds`. */
export const cutDropouts = ({track, random, meanIntervalSeconds}) => {
  let dropoutEnd = 0;
  return track.filter(({timestamp}, index) => {
    if (index === 0 || index === track.length - 1) {
      return true;
    }
    if (timestamp > dropoutEnd && random.drawBoolean(1 / meanIntervalSeconds)) {
      dropoutEnd =
        timestamp + random.drawUniform(...DROPOUT_SECONDS) * MS_PER_SECOND;
    }
    return timestamp >= dropoutEnd;
  });
};
