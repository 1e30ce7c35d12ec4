import {METERS_PER_MILE} from '../../../src/constants/units';
import {expectWithinPercent, getHairpinPosition, startHarness} from './harness';

let gps;
beforeEach(async () => {
  gps = await startHarness();
});

const getGapMeters = () => gps.samples.at(-1).deltaMiles * METERS_PER_MILE;

describe('after a straight', () => {
  beforeEach(() => gps.emitFixes({from: 0, to: 100}));

  test.each([3, 10, 40, 600])(
    'a gap of %d s is added by the next fix',
    seconds => {
      gps.emitFix(100 + seconds);
      expect(getGapMeters()).toBeCloseTo(10 * seconds, 0);
    },
  );

  test('mileage is held while fixes are inaccurate', () => {
    gps.emitFixes({from: 101, to: 130}, () => ({accuracy: 45}));
    expect(gps.getMeters()).toBeCloseTo(1000, 1);
  });

  test('a stop within the gap is not counted as riding', () => {
    gps.emitFix(160, {north: 1200});
    expect(getGapMeters()).toBeCloseTo(200, 0);
  });

  test.each([0, 3, 30])(
    'inaccurate fixes with a wrong speed of %d m/s are overruled',
    speed => {
      gps.emitFixes({from: 101, to: 129}, () => ({accuracy: 45, speed}));
      gps.emitFix(130);
      expectWithinPercent(getGapMeters(), 300, 3);
    },
  );

  test('a bend is measured along its arc, not its chord of 288 m', () => {
    const radius = 300;
    gps.emitFix(130, {
      east: radius * (1 - Math.cos(1)),
      north: 1000 + radius * Math.sin(1),
    });
    expectWithinPercent(getGapMeters(), 300, 1);
  });

  test('a U-turn does not multiply a long gap', () => {
    gps.emitFix(1000, {north: -2000, speed: 0});
    expectWithinPercent(getGapMeters(), 3000, 5);
  });

  test('a frozen position is bridged when it moves again', () => {
    gps.emitFixes({from: 101, to: 129}, () => ({north: 1000}));
    gps.emitFixes({from: 130, to: 140});
    expect(gps.getMeters()).toBeCloseTo(1400, 0);
  });
});

describe('on hairpins, where the chord is a third short', () => {
  beforeEach(() => gps.emitFixes({from: 0, to: 100}, getHairpinPosition));

  test.each([5, 15, 40, 120])('a gap of %d s follows the trail', seconds => {
    gps.emitFix(100 + seconds, getHairpinPosition(100 + seconds));
    expectWithinPercent(getGapMeters(), 10 * seconds, 5);
  });

  test('a gap that ends with an unknown speed follows the trail', () => {
    gps.emitFix(130, {...getHairpinPosition(130), speed: -1});
    expectWithinPercent(getGapMeters(), 300, 3);
  });

  test('a gap that ends at rest counts only the riding', () => {
    gps.emitFix(400, {...getHairpinPosition(125), speed: 0});
    expectWithinPercent(getGapMeters(), 250, 15);
  });

  test('a long stop within the gap is not counted as riding', () => {
    gps.emitFix(700, getHairpinPosition(125));
    expectWithinPercent(getGapMeters(), 250, 15);
  });

  test('the speeds of inaccurate fixes reveal a change of pace', () => {
    gps.emitFixes({from: 101, to: 139}, () => ({accuracy: 45, speed: 6}));
    gps.emitFix(140, getHairpinPosition(124.4));
    expectWithinPercent(getGapMeters(), 244, 2);
  });
});

test.each([-1, 0])('a gap is bridged when every speed is %d', speed => {
  gps.emitFixes({from: 0, to: 20}, () => ({speed}));
  gps.emitFixes({from: 50, to: 60}, () => ({speed}));
  expect(gps.getMeters()).toBeCloseTo(600, 0);
});
