import {MS_PER_HOUR, MS_PER_SECOND} from '../../../src/constants/units';
import {
  expectWithinPercent,
  getHairpinPosition,
  getTimeAt,
  startHarness,
} from './harness';

const WEEK_ROLLOVER_MS = 1024 * 7 * 24 * MS_PER_HOUR;

const TIMESTAMP_FAULTS = {
  'are 1024 weeks old': second => getTimeAt(second) - WEEK_ROLLOVER_MS,
  'are an hour ahead': second => getTimeAt(second) + MS_PER_HOUR,
  'are frozen': () => getTimeAt(0),
  'are missing': () => undefined,
  'are in seconds': second => getTimeAt(second) / MS_PER_SECOND,
  'are rounded to seconds': second => getTimeAt(Math.floor(second)),
  'run backwards': second => getTimeAt(-second),
  'run at double speed': second => getTimeAt(2 * second),
  'leap a minute ahead': second =>
    getTimeAt(second < 20 ? second : second + 60),
};

let gps;
beforeEach(async () => {
  gps = await startHarness();
});

describe.each(Object.entries(TIMESTAMP_FAULTS))(
  'timestamps that %s',
  (_, getTimestamp) => {
    const getFields = second => ({timestamp: getTimestamp(second)});

    test.each([0.5, 1, 5])('lose nothing at %d fixes a second', rateHz => {
      gps.emitFixes({from: 0, to: 60, rateHz}, getFields);
      expect(gps.getMeters()).toBeCloseTo(600, 1);
    });

    test('lose nothing across a gap', () => {
      gps.emitFixes({from: 0, to: 15}, getFields);
      gps.emitFixes({from: 45, to: 60}, getFields);
      expect(gps.getMeters()).toBeCloseTo(600, 1);
    });

    test('do not change when the signal expires', () => {
      gps.emitFixes({from: 0, to: 30}, getFields);
      const signals = [40, 41].map(second => {
        gps.advanceTo(second);
        return gps.source.getReading().hasSignal;
      });
      expect(signals).toEqual([true, false]);
    });
  },
);

describe('device time that differs from the time of measurement', () => {
  /** Rides 1000 m of hairpins; each fix arrives at `getDeviceSecond`. */
  const rideWithDelivery = getDeviceSecond => {
    for (let second = 0; second <= 100; second++) {
      gps.emitFix(getDeviceSecond(second), {
        ...getHairpinPosition(second),
        timestamp: getTimeAt(second),
      });
    }
  };

  test('a burst of fixes after a stall is counted once', () => {
    rideWithDelivery(second => (second > 60 && second < 80 ? 80 : second));
    expectWithinPercent(gps.getMeters(), 1000, 0.25);
  });

  test.each([-3600, -15, 15, 3600])(
    'a clock change of %d s does not change the distance',
    offset => {
      rideWithDelivery(second => (second > 60 ? second + offset : second));
      expectWithinPercent(gps.getMeters(), 1000, 0.25);
    },
  );

  test('a sample never ends before it begins', () => {
    gps.emitFix(100);
    gps.emitFix(50, {north: 1010, timestamp: getTimeAt(101)});
    expect(gps.samples[1].since).toBe(gps.samples[1].at);
  });

  test('a clock set back an hour does not keep the signal', () => {
    gps.emitFix(0);
    gps.clock.setTime(getTimeAt(-3600));
    expect(gps.source.getReading().hasSignal).toBe(false);
  });
});
