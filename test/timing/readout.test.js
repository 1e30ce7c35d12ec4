import {
  buildFreeTime,
  buildReset,
  buildSpeed,
  getTimeAfterKey,
} from '../support/builders';
import {createTimedRide} from '../support/timedRide';

const createRide = (...lines) => createTimedRide([buildSpeed(0, 24), ...lines]);

/** The next possible is 23.00, due at 3450 s. */
const createRideAfterCheck = mileage =>
  createRide().setMileage(20).recordCheck().setMileage(mileage);

describe('status', () => {
  test.each([
    [290, 'early', 10],
    [299.999, 'early', 1],
    [300, 'onTime', 0],
    [359.999, 'onTime', 59],
    [360, 'late', 1],
  ])('due at 300 s, at %d s is %s %i', (time, status, seconds) => {
    expect(createRide().setMileage(2).readAt(time)).toMatchObject({
      status,
      seconds,
    });
  });

  test('is on time at a due time that floating point overshoots', () => {
    const ride = createRide().swipeRight().swipeRight().swipeRight();
    expect(ride.readAt(45)).toMatchObject({status: 'onTime', seconds: 0});
  });

  test('holds between two samples of a moving rider', () => {
    const readout = createRide()
      .setMileage(2)
      .readAt(300.4, {measuredAt: getTimeAfterKey(299.5)});
    expect(readout.status).toBe('early');
  });

  test('follows the clock once the last sample is a second old', () => {
    const readout = createRide()
      .setMileage(2)
      .readAt(300.5, {measuredAt: getTimeAfterKey(299.5)});
    expect(readout.status).toBe('onTime');
  });

  test('next changes at a fractional due time', () => {
    expect(createRide().setMileage(2.01).readAt(301.2).nextChangeAt).toBe(
      getTimeAfterKey(301.5),
    );
  });
});

describe('countdown', () => {
  test('runs to the start with no GO or warning', () => {
    expect(createRide().readAt(-10.5)).toMatchObject({
      state: 'ready',
      countdown: 11,
      keySeconds: 49,
      go: false,
      warning: false,
    });
  });

  test.each([
    ['longer for an early rider', 1400, 'reset', 400],
    ['shorter for a late rider', 1620, 'reset', 180],
    ['over when the rider is due to leave', 1800, 'riding', null],
  ])('of a reset is %s', (_, time, state, countdown) => {
    expect(
      createRide(buildReset(10, 12)).setMileage(10).readAt(time),
    ).toMatchObject({state, countdown});
  });
});

describe('GO for an early rider', () => {
  test.each([
    ['arriving at the due time', 21, 3090, 20, true],
    ['arriving a second early', 21, 3089, 20, false],
    ['stopped over 20 s from the possible', 22.86, 3100, 2, true],
    ['stopped within 20 s of the possible', 22.87, 3100, 2, false],
  ])('%s', (_, mileage, time, speedMph, go) => {
    expect(
      createRideAfterCheck(mileage).readAt(time, {speedMph}),
    ).toMatchObject({status: 'early', go});
  });

  test('ignores the last speed without signal', () => {
    const readout = createRideAfterCheck(22).readAt(3100, {
      speedMph: 60,
      hasSignal: false,
    });
    expect(readout).toMatchObject({go: true, speedMph: 0});
  });

  test('is off if the sheet has no possible left', () => {
    const ride = createTimedRide([buildSpeed(0, 24), buildFreeTime(1, 7)], {
      wholeMinuteChecks: true,
    });
    expect(ride.setMileage(5).readAt(700)).toMatchObject({
      status: 'early',
      nextPossible: null,
      go: false,
    });
  });
});

describe('warning', () => {
  test.each([
    ['20 s from the possible', 22.9, 18, true],
    ['21 s from the possible', 22.9, 17, false],
    ['stopped 0.01 mi from the possible', 22.99, 0, true],
    ['stopped 0.02 mi from the possible', 22.98, 0, false],
  ])('%s', (_, mileage, speedMph, warning) => {
    expect(createRideAfterCheck(mileage).readAt(3400, {speedMph}).warning).toBe(
      warning,
    );
  });

  test.each([
    [19, true],
    [20, false],
  ])(
    'after %i s in open ground has isWarningFlashing %s',
    (seconds, isWarningFlashing) => {
      const ride = createRide();
      expect(
        ride.readAt(seconds, {previousReadout: ride.readAt(0)}),
      ).toMatchObject({warning: true, isWarningFlashing});
    },
  );
});
