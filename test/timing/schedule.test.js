import {compileSchedule} from '../../src/timing/compileSchedule';
import {
  getDueSec,
  getGroundMiles,
  getPosition,
  getSheetMph,
} from '../../src/timing/schedule';
import {
  buildFreeTime,
  buildLoopEnd,
  buildReset,
  buildSpeed,
} from '../support/builders';

const compileAt24Mph = (...lines) =>
  compileSchedule([buildSpeed(0, 24), ...lines]);

describe('due time', () => {
  test('sums each speed over its own miles', () => {
    expect(getDueSec(compileAt24Mph(buildSpeed(2, 18)), 5)).toBeCloseTo(900);
  });

  test('includes a free time from its mileage onward', () => {
    const schedule = compileAt24Mph(buildFreeTime(2, 600));
    expect(getDueSec(schedule, 1.99)).toBeCloseTo(298.5);
    expect(getDueSec(schedule, 2)).toBeCloseTo(900);
  });

  test('counts a typed reset duration in place of the skipped miles', () => {
    const schedule = compileAt24Mph(buildReset(10, 12, {durationSec: 60}));
    expect(getDueSec(schedule, 13)).toBeCloseTo(1710);
  });

  test('counts an automatic reset unrounded across a speed change', () => {
    const schedule = compileAt24Mph(
      buildReset(9.61, 10.37),
      buildSpeed(10, 17),
    );
    expect(getDueSec(schedule, 10.37)).toBeCloseTo(1578.3529, 4);
  });

  test('counts the miles of overlapping automatic resets once', () => {
    const schedule = compileAt24Mph(buildReset(10, 12), buildReset(11, 13));
    expect(getDueSec(schedule, 13)).toBeCloseTo(1950);
  });

  test('carries time and speed into the next loop', () => {
    const schedule = compileAt24Mph(buildLoopEnd(20));
    expect(getDueSec(schedule, getPosition(schedule, 1, 2))).toBeCloseTo(3300);
  });
});

describe('breaks', () => {
  test('lines that touch merge into one break', () => {
    const {breaks} = compileAt24Mph(
      buildReset(10, 12),
      buildFreeTime(11, 120),
      buildReset(12, 12.4),
    );
    expect(breaks).toMatchObject([
      {
        type: 'reset',
        start: 10,
        end: 12.4,
        arrivalSec: 1500,
        departureSec: expect.closeTo(1980),
      },
    ]);
  });

  test('lines a hundredth apart stay separate', () => {
    expect(
      compileAt24Mph(buildReset(10, 12), buildFreeTime(12.01, 60)).breaks,
    ).toHaveLength(2);
  });

  test('a break continues across the end of a loop', () => {
    const {breaks} = compileAt24Mph(
      buildReset(18, 20),
      buildLoopEnd(20),
      buildReset(0, 1, {loop: 1}),
    );
    expect(breaks).toMatchObject([{start: 18, end: 21}]);
  });

  test('a speed change inside a skipped span holds after it', () => {
    expect(
      getSheetMph(compileAt24Mph(buildReset(10, 12), buildSpeed(11, 18)), 12),
    ).toBe(18);
  });

  test('ground miles exclude skipped spans', () => {
    expect(
      getGroundMiles(compileAt24Mph(buildReset(1, 2), buildReset(5, 8)), 10),
    ).toBe(6);
  });
});
