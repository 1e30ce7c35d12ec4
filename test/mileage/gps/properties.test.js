import fc from 'fast-check';
import {MPS_PER_MPH} from '../../../src/constants/units';
import {parseCheckpoint} from '../../../src/mileage/gps/checkpoint';
import {MAX_SPEED_MPS} from '../../../src/mileage/gps/gates';
import {expectWithinPercent, getTimeAt, startHarness} from './harness';

const fixArbitrary = fc.record({
  delaySeconds: fc.constantFrom(-20, 0, 0.2, 0.9, 1, 1, 1, 2, 3, 30, 4000),
  timestampErrorSeconds: fc.constantFrom(0, 0, 0, -1, 1, -30, 1e6, NaN),
  east: fc.constantFrom(0, 0, 0, 0.01, 3, 35, 90, 2000),
  north: fc.oneof(fc.constant(0), fc.integer({min: -40, max: 40})),
  accuracy: fc.constantFrom(5, 5, 5, 20, 45, 0, NaN),
  speed: fc.constantFrom(-1, 0, 0.2, 0.5, 3, 10, 50, 1e9, NaN),
});

/** Runs `check` on a source that has received arbitrary faulty fixes. */
const assertAfterFaults = check =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fixArbitrary, {maxLength: 60, size: 'max'}),
      async fixes => {
        const gps = await startHarness();
        let second = 0;
        gps.emitFix(second);
        for (const {delaySeconds, timestampErrorSeconds, ...fields} of fixes) {
          second += delaySeconds;
          const timestamp = getTimeAt(second + timestampErrorSeconds);
          gps.emitFix(second, {...fields, timestamp});
        }
        check(gps, second);
      },
    ),
    {seed: 1, numRuns: 300},
  );

test('every sample has a finite, non-negative distance', () =>
  assertAfterFaults(gps => {
    const invalidSamples = gps.samples.filter(
      ({deltaMiles}) => !Number.isFinite(deltaMiles) || deltaMiles < 0,
    );
    expect(invalidSamples).toEqual([]);
  }));

test('every sample has a possible speed', () =>
  assertAfterFaults(gps => {
    const speeds = gps.samples.map(sample => sample.speedMph);
    expect(Math.min(...speeds)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...speeds)).toBeLessThanOrEqual(
      MAX_SPEED_MPS / MPS_PER_MPH,
    );
  }));

test('every checkpoint can be restored', () =>
  assertAfterFaults(gps => {
    const json = JSON.stringify(gps.source.getCheckpoint());
    expect(parseCheckpoint(JSON.parse(json))).not.toBeNull();
  }));

test('counting always recovers within five good fixes', () =>
  assertAfterFaults((gps, lastSecond) => {
    const getFields = second => ({north: 10 * (second - lastSecond)});
    gps.emitFixes({from: lastSecond + 1, to: lastSecond + 5.5}, getFields);
    const startMeters = gps.getMeters();
    gps.emitFixes({from: lastSecond + 6, to: lastSecond + 55.5}, getFields);
    expectWithinPercent(gps.getMeters() - startMeters, 500, 1);
  }));
