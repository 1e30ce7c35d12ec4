import {createRandom} from '../../../dev/accuracy/random';
import {MPS_PER_MPH} from '../../../src/constants/units';
import {expectWithinPercent, getHairpinPosition, startHarness} from './harness';

const RATES_HZ = [0.5, 1, 1.5, 2, 5];

let gps;
beforeEach(async () => {
  gps = await startHarness();
});

describe.each(RATES_HZ)('at %d fixes a second', rateHz => {
  test.each([1.2, 10, 35])('a straight at %d m/s is exact', speed => {
    gps.emitFixes({from: 0, to: 120, rateHz}, second => ({
      north: speed * second,
      speed,
    }));
    expect(gps.getMeters()).toBeCloseTo(120 * speed, 1);
  });

  test.each([1.2, 10, 35])(
    'a straight at %d m/s is exact without a reported speed',
    speed => {
      gps.emitFixes({from: 0, to: 120, rateHz}, second => ({
        north: speed * second,
        speed: -1,
      }));
      expect(gps.getMeters()).toBeCloseTo(120 * speed, 1);
    },
  );

  test('mileage includes the latest fix', () => {
    gps.emitFixes({from: 0, to: 7 / rateHz, rateHz});
    expect(gps.getMeters()).toBeCloseTo(70 / rateHz, 1);
  });

  test('position noise does not lengthen a walk', () => {
    const random = createRandom(1);
    gps.emitFixes({from: 0, to: 1200, rateHz}, second => ({
      east: random.drawNormal(0.4),
      north: 1.4 * second + random.drawNormal(0.4),
      speed: 1.4,
    }));
    expectWithinPercent(gps.getMeters(), 1680, 1);
  });

  test('hairpins are measured along their arcs', () => {
    gps.emitFixes({from: 0, to: 120, rateHz}, getHairpinPosition);
    expectWithinPercent(gps.getMeters(), 1200, rateHz < 1 ? 1.5 : 0.25);
  });
});

describe.each([0.3, 0, -1])('parked with a reported speed of %d', speed => {
  test('drift adds nothing', () => {
    const random = createRandom(1);
    gps.emitFixes({from: 0, to: 600}, () => ({
      east: random.drawNormal(2),
      north: random.drawNormal(2),
      speed,
    }));
    expect(gps.getMeters()).toBe(0);
  });

  test('position jumps add nothing', () => {
    gps.emitFixes({from: 0, to: 60}, second => ({
      north: second % 10 < 7 ? 0 : 30,
      speed,
    }));
    expect(gps.getMeters()).toBe(0);
  });

  test('drift during a dropout adds nothing', () => {
    gps.emitFix(0, {north: 0, speed});
    gps.emitFix(600, {north: 25, speed});
    expect(gps.getMeters()).toBe(0);
  });
});

describe('starts and stops', () => {
  test('single speed spikes at rest add nothing', () => {
    gps.emitFixes({from: 0, to: 60}, second =>
      second % 10 === 5 ? {north: 0.6, speed: 1} : {north: 0, speed: 0},
    );
    expect(gps.getMeters()).toBe(0);
  });

  test('speed noise just above the gate adds nothing', () => {
    gps.emitFixes({from: 0, to: 60}, second => ({
      north: 0.4 * (second % 2),
      speed: second % 10 < 7 ? 0.2 : 0.6,
    }));
    expect(gps.getMeters()).toBe(0);
  });

  test.each([1.2, 10])('stop-and-go at %d m/s loses nothing', speed => {
    let north = 0;
    gps.emitFixes({from: 0, to: 100}, second => {
      const currentSpeed = second % 20 < 10 ? 0 : speed;
      north += currentSpeed;
      return {north, speed: currentSpeed};
    });
    expect(Math.abs(gps.getMeters() - north)).toBeLessThan(2);
  });
});

describe.each([-1, 0, NaN, undefined, 500])('unknown speed as %p', speed => {
  test('speed is derived from the positions', () => {
    gps.emitFixes({from: 0, to: 5}, () => ({speed}));
    expect(gps.source.getReading().speedMph).toBeCloseTo(10 / MPS_PER_MPH, 2);
  });

  test('a stop ends the counting', () => {
    gps.emitFixes({from: 0, to: 30}, () => ({speed}));
    gps.emitFixes({from: 31, to: 60}, () => ({north: 300, speed}));
    expect(gps.getMeters()).toBeCloseTo(300, 1);
    expect(gps.source.getReading().speedMph).toBe(0);
  });

  test('nothing is lost when it alternates with a known speed', () => {
    gps.emitFixes({from: 0, to: 60}, second => (second % 2 ? {speed} : {}));
    expect(gps.getMeters()).toBeCloseTo(600, 1);
  });
});

describe('a wrong reported speed', () => {
  test.each([9.3, 10.5, 2, 36])(
    'of %d m/s at a true 10 m/s yields to the positions',
    speed => {
      gps.emitFixes({from: 0, to: 600}, () => ({speed}));
      expectWithinPercent(gps.getMeters(), 6000, 0.5);
    },
  );

  test('in a single fix adds nothing', () => {
    gps.emitFixes({from: 0, to: 60}, second => ({
      speed: second === 30 ? 45 : 10,
    }));
    expect(gps.getMeters()).toBeCloseTo(600, 1);
  });
});
