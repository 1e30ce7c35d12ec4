import {METERS_PER_MILE} from '../../src/constants/units';
import {createRandom} from './random';
import {cutDropouts, simulateReceiver} from './receiverSimulator';
import {simulateTrail} from './trailSimulator';

const RIDE_MILES = 10;

const WOODS = {
  paceRange: [1, 1],
  driftMeters: 3,
  hasSpeed: true,
  speedNoiseMps: 0.35,
  jumpProbability: 1 / 100,
  degradedProbability: 1 / 500,
  dropoutIntervalSeconds: 300,
};

/** The noise levels are assumptions, not measurements of a phone in woods. */
export const SCENARIOS = {
  open: {
    ...WOODS,
    driftMeters: 1.5,
    speedNoiseMps: 0.2,
    jumpProbability: 0,
    degradedProbability: 0,
    dropoutIntervalSeconds: Infinity,
  },
  woods: WOODS,
  'varied-pace': {...WOODS, paceRange: [0.25, 1.3]},
  'no-speed': {...WOODS, hasSpeed: false},
  harsh: {
    ...WOODS,
    driftMeters: 7.5,
    speedNoiseMps: 0.6,
    jumpProbability: 1 / 40,
    degradedProbability: 1 / 250,
    dropoutIntervalSeconds: 120,
  },
};

/** @returns {import('./trackFiles').TrackPoint[]} A ten-mile ride. */
export const simulateRide = (scenario, seed) => {
  const {paceRange, dropoutIntervalSeconds, ...receiver} = scenario;
  const random = createRandom(seed);
  const lengthMeters = RIDE_MILES * METERS_PER_MILE;
  const states = simulateTrail({random, lengthMeters, paceRange});
  return cutDropouts({
    track: simulateReceiver({states, random, ...receiver}),
    random,
    meanIntervalSeconds: dropoutIntervalSeconds,
  });
};
