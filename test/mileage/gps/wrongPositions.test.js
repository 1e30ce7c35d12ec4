import {expectWithinPercent, getTimeAt, startHarness} from './harness';

let gps;
beforeEach(async () => {
  gps = await startHarness();
});

describe.each([10, -1])('with a reported speed of %d', speed => {
  /** Rides 1000 m; the fixes from second `from` to `to` are `east` m off. */
  const rideWithOffset = ({from, to = from, east}) =>
    gps.emitFixes({from: 0, to: 100}, second => ({
      speed,
      east: second >= from && second <= to ? east : 0,
    }));

  describe.each([30, 80, 500, 50000])('an error of %d m', east => {
    test('in the first fix costs one step at most', () => {
      rideWithOffset({from: 0, east});
      expectWithinPercent(gps.getMeters(), 995, 0.51);
    });

    test('in the second fix costs two steps at most', () => {
      rideWithOffset({from: 1, east});
      expectWithinPercent(gps.getMeters(), 990, 1.02);
    });

    test.each([1, 2, 5, 20])('in %d consecutive fixes adds nothing', count => {
      rideWithOffset({from: 50, to: 49 + count, east});
      expect(gps.getMeters()).toBeCloseTo(1000, 0);
    });

    test('that persists costs one step at most', () => {
      rideWithOffset({from: 50, to: 100, east});
      expectWithinPercent(gps.getMeters(), 995, 0.51);
    });
  });

  test('repeated positions lose nothing', () => {
    gps.emitFixes({from: 0, to: 100}, second => ({
      speed,
      north: 10 * (second % 5 === 4 ? second - 1 : second),
    }));
    expect(gps.getMeters()).toBeCloseTo(1000, 1);
  });
});

test('an unreachable fix emits no sample', () => {
  gps.emitFixes({from: 0, to: 4});
  gps.emitFix(5, {east: 5000});
  expect(gps.samples).toHaveLength(5);
});

test.each([900, 50000])('a fix %d m off after a gap adds nothing', east => {
  gps.emitFixes({from: 0, to: 20});
  gps.emitFix(50, {east});
  gps.emitFixes({from: 51, to: 60});
  expect(gps.getMeters()).toBeCloseTo(600, 1);
});

test('scattered unreachable fixes are treated as a gap', () => {
  gps.emitFixes({from: 0, to: 20});
  gps.emitFixes({from: 21, to: 40}, second => ({east: 1000 * second}));
  gps.emitFix(41);
  expect(gps.getMeters()).toBeCloseTo(410, 1);
});

test('a run of fixes stuck at 0, 0 adds nothing and loses nothing', () => {
  gps.emitFixes({from: 0, to: 60});
  gps.emitFixes({from: 61, to: 80}, () => ({latitude: 0, longitude: 0}));
  gps.emitFixes({from: 81, to: 100});
  expect(gps.getMeters()).toBeCloseTo(1000, 1);
});

test('fast riding during a gap counts once later fixes confirm it', () => {
  gps.emitFixes({from: 0, to: 20});
  gps.emitFixes({from: 50, to: 52}, second => ({north: 600 + 10 * second}));
  expect(gps.getMeters()).toBeCloseTo(1120, 1);
});

test('a wrong first fix followed by a gap adds nothing', () => {
  gps.emitFix(0, {east: 1000});
  gps.emitFixes({from: 30, to: 40});
  expect(gps.getMeters()).toBeCloseTo(100, 1);
});

test('a cached first fix from before the ride adds nothing', () => {
  gps.emitFix(0, {north: -100, timestamp: getTimeAt(-600)});
  gps.emitFixes({from: 30, to: 40});
  expect(gps.getMeters()).toBeCloseTo(100, 1);
});

test('an old fix delivered again adds nothing', () => {
  gps.emitFixes({from: 0, to: 20});
  gps.emitFix(21, {north: 170, timestamp: getTimeAt(17)});
  gps.emitFixes({from: 22, to: 30});
  expect(gps.getMeters()).toBeCloseTo(300, 1);
});
