import {findZeroLoop} from '../../src/timing/session';
import {
  buildFreeTime,
  buildLoopEnd,
  buildReset,
  buildSpeed,
  getTimeAfterKey,
} from '../support/builders';
import {createTimedRide} from '../support/timedRide';

const createResetRide = () =>
  createTimedRide([buildSpeed(0, 24), buildReset(10, 12)]);
const createLoopRide = () =>
  createTimedRide([buildSpeed(0, 24), buildLoopEnd(20)]);

describe('measured distance', () => {
  test('0.1 + 0.2 miles reach a line at 0.30', () => {
    const ride = createTimedRide([buildSpeed(0, 24), buildFreeTime(0.3, 60)]);
    expect(ride.addMiles(0.1).addMiles(0.2).readAt(45).state).toBe('free');
  });

  test('carries past a reset', () => {
    expect(createResetRide().addMiles(10.004).session.mileage).toBeCloseTo(
      12.004,
      9,
    );
  });

  test('carries into the next loop', () => {
    expect(createLoopRide().addMiles(20.5).session).toMatchObject({
      loop: 1,
      mileage: 0.5,
    });
  });

  test('starts at the resume mileage of a reset at 0.00', () => {
    expect(
      createTimedRide([buildSpeed(0, 24), buildReset(0, 2)]).addMiles(1).session
        .mileage,
    ).toBe(3);
  });
});

describe('a swipe', () => {
  test('reaches a line although eight tenths sum to less than 0.8', () => {
    const ride = createTimedRide([buildSpeed(0, 24), buildFreeTime(0.8, 60)]);
    Array.from({length: 8}, ride.swipeRight);
    expect(ride.readAt(1).state).toBe('free');
  });

  test('adds to manualAdjustTotal', () => {
    expect(
      createResetRide().swipeRight().swipeRight().swipeLeft().session
        .manualAdjustTotal,
    ).toBe(0.1);
  });

  test('stops at 0.00 of the current loop', () => {
    expect(
      createLoopRide().setMileage(0.05, 1).swipeLeft().session,
    ).toMatchObject({loop: 1, mileage: 0});
  });

  test('into a skipped span lands on the resume mileage', () => {
    expect(
      createResetRide().setMileage(9.95).swipeRight().session.mileage,
    ).toBe(12);
  });

  test('back and forward does not apply a reset again', () => {
    const ride = createTimedRide([
      buildSpeed(0, 24),
      buildReset(10, 10.1),
    ]).setMileage(10);
    expect(
      ride.swipeLeft().swipeLeft().swipeRight().session.mileage,
    ).toBeCloseTo(10, 9);
  });
});

describe('a typed mileage', () => {
  test('inside a skipped span lands on the resume mileage', () => {
    expect(createResetRide().setMileage(11).session.mileage).toBe(12);
  });

  test('beyond a reset stays, and applies the reset', () => {
    expect(createResetRide().setMileage(15).readAt(2250)).toMatchObject({
      mileage: 15,
      nextBreak: null,
    });
  });

  test('that is lower re-arms the lines beyond it', () => {
    expect(
      createResetRide().setMileage(50).setMileage(5).readAt(750),
    ).toMatchObject({
      state: 'riding',
      nextBreak: {type: 'reset', atMileage: 10},
    });
  });

  test('that is lower clears a last check beyond it', () => {
    expect(
      createResetRide().setMileage(6).recordCheck().setMileage(5).readAt(750)
        .nextPossible,
    ).toBe(5);
  });

  test('that is lower keeps a last check before it', () => {
    const ride = createResetRide()
      .setMileage(4)
      .recordCheck()
      .setMileage(50)
      .setMileage(5);
    expect(ride.readAt(750).nextPossible).toBe(7);
  });

  test('can return to an earlier loop', () => {
    expect(
      createLoopRide().setMileage(1, 1).setMileage(19, 0).readAt(1),
    ).toMatchObject({
      loop: 0,
      nextBreak: {type: 'newLoop', atMileage: 20},
    });
  });
});

describe('zero', () => {
  test('clears the mileage, applied lines and last check', () => {
    expect(
      createResetRide().setMileage(30).recordCheck().zeroMileage().session,
    ).toMatchObject({
      mileage: 0,
      appliedLineIds: [],
      lastCheckMileage: null,
    });
  });

  test.each([
    [1499, 0],
    [1501, 1],
  ])(
    'at %i s selects loop %i, whose start is due nearest',
    (seconds, expectedLoop) => {
      const {course, session} = createLoopRide();
      expect(findZeroLoop(course, session, getTimeAfterKey(seconds))).toBe(
        expectedLoop,
      );
    },
  );
});
