import {getCoordinates} from '../../../dev/accuracy/receiverSimulator';
import {METERS_PER_MILE, MS_PER_SECOND} from '../../../src/constants/units';
import {createGpsSource} from '../../../src/mileage/gps/gpsSource';
import {createLocationStandIn} from '../../standIns/location';
import {createVirtualClock} from '../../standIns/virtualClock';

const START_TIME = Date.UTC(2027, 4, 2, 13);

/** Device time at `second` of a test, in epoch ms. */
export const getTimeAt = second => START_TIME + second * MS_PER_SECOND;

/**
 * A GPS source on stand-ins. Unless overridden, a fix has an accuracy of 5 m
 * and belongs to a ride due north at 10 m/s that began at second 0.
 */
export const createHarness = ({
  checkpoint = null,
  location = createLocationStandIn(),
} = {}) => {
  const clock = createVirtualClock(START_TIME);
  const samples = [];
  const onChange = jest.fn();
  const source = createGpsSource({
    location,
    clock,
    checkpoint,
    onSample: sample => samples.push(sample),
    onChange,
  });

  const advanceTo = second => clock.advanceTo(getTimeAt(second));

  const emitFix = (second, {east = 0, north = 10 * second, ...fields} = {}) => {
    advanceTo(second);
    location.emitFix({
      ...getCoordinates({east, north}),
      accuracy: 5,
      speed: 10,
      timestamp: clock.now(),
      ...fields,
    });
  };

  /** Emits fixes from second `from` to `to` inclusive, `rateHz` a second. */
  const emitFixes = ({from, to, rateHz = 1}, getFields = () => ({})) => {
    for (let index = 0; from + index / rateHz <= to; index++) {
      const second = from + index / rateHz;
      emitFix(second, getFields(second));
    }
  };

  return {
    source,
    clock,
    location,
    samples,
    onChange,
    advanceTo,
    emitFix,
    emitFixes,
    getMeters: () =>
      samples.reduce((sum, sample) => sum + sample.deltaMiles, 0) *
      METERS_PER_MILE,
    getProblem: () => source.getReading().problem,
  };
};

export const startHarness = async options => {
  const harness = createHarness(options);
  await harness.source.start({canPrompt: true});
  return harness;
};

/** Starts a second source from the checkpoint of `harness`, through JSON. */
export const restartHarness = harness =>
  startHarness({
    checkpoint: JSON.parse(JSON.stringify(harness.source.getCheckpoint())),
  });

/** Position at `second` on linked hairpins of 20 m radius, ridden at 10 m/s. */
export const getHairpinPosition = second => {
  const radius = 20;
  const angle = (10 * second) / radius;
  const turnCount = Math.floor(angle / Math.PI);
  return {
    east: radius * Math.sin(angle),
    north: radius * (2 * turnCount + 1 - Math.cos(angle % Math.PI)),
  };
};

export const expectWithinPercent = (actual, expected, percent) => {
  expect(actual).toBeGreaterThanOrEqual(expected * (1 - percent / 100));
  expect(actual).toBeLessThanOrEqual(expected * (1 + percent / 100));
};
