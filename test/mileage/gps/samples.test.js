import {METERS_PER_MILE, MPS_PER_MPH} from '../../../src/constants/units';
import {getTimeAt, startHarness} from './harness';

let gps;
beforeEach(async () => {
  gps = await startHarness();
});

describe('samples', () => {
  test('the first fix is a baseline', () => {
    gps.emitFix(3);
    expect(gps.samples).toMatchObject([
      {deltaMiles: 0, isBaseline: true, since: getTimeAt(3)},
    ]);
  });

  test('each later fix reports its step', () => {
    gps.emitFixes({from: 0, to: 1});
    expect(gps.samples[1]).toEqual({
      source: 'gps',
      deltaMiles: expect.closeTo(10 / METERS_PER_MILE, 6),
      speedMph: expect.closeTo(10 / MPS_PER_MPH, 6),
      since: getTimeAt(0),
      at: getTimeAt(1),
      isBaseline: false,
      isEstimated: false,
    });
  });

  test('a fix at rest reports no distance and no speed', () => {
    gps.emitFixes({from: 0, to: 1}, second => ({north: second, speed: 0.3}));
    expect(gps.samples[1]).toMatchObject({deltaMiles: 0, speedMph: 0});
  });

  test.each([
    [10, false],
    [10.001, true],
  ])('after a gap of %d s, isEstimated is %s', (gapSeconds, isEstimated) => {
    gps.emitFix(0);
    gps.emitFix(gapSeconds);
    expect(gps.samples[1]).toMatchObject({isEstimated, since: getTimeAt(0)});
  });
});

describe('signal', () => {
  test('is absent before the first fix', () => {
    expect(gps.source.getReading()).toEqual({
      hasSignal: false,
      speedMph: 0,
      problem: null,
    });
  });

  test('lasts 10 s after a fix', () => {
    gps.emitFix(0);
    gps.advanceTo(10);
    expect(gps.source.getReading().hasSignal).toBe(true);
  });

  test('expires after 10 s, and the speed with it', () => {
    gps.emitFix(0);
    gps.advanceTo(10.001);
    expect(gps.source.getReading()).toMatchObject({
      hasSignal: false,
      speedMph: 0,
    });
  });

  test('is not extended by inaccurate fixes', () => {
    gps.emitFix(0);
    gps.emitFixes({from: 1, to: 11}, () => ({accuracy: 21}));
    expect(gps.source.getReading().hasSignal).toBe(false);
  });
});

describe('gates', () => {
  test('an accuracy of exactly 20 m is accepted', () => {
    gps.emitFix(0, {accuracy: 20});
    expect(gps.samples).toHaveLength(1);
  });

  test.each([
    {accuracy: 20.1},
    {accuracy: 0},
    {accuracy: -1},
    {accuracy: NaN},
    {accuracy: null},
    {latitude: NaN},
    {latitude: 91},
    {latitude: null},
    {longitude: Infinity},
    {longitude: '-75'},
  ])('a fix with %p is rejected', fields => {
    gps.emitFix(0, fields);
    expect(gps.samples).toEqual([]);
  });

  test.each([
    [1, 0],
    [1.1, 49.2],
  ])('100 s at %d mph count %d m', (mph, expectedMeters) => {
    const speed = mph * MPS_PER_MPH;
    gps.emitFixes({from: 0, to: 100}, second => ({
      north: speed * second,
      speed,
    }));
    expect(gps.getMeters()).toBeCloseTo(expectedMeters, 1);
  });
});
