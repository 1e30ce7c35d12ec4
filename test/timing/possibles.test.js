import {findNextPossible} from '../../src/timing/possibles';
import {
  buildFreeTime,
  buildLoopEnd,
  buildReset,
  buildSpeed,
} from '../support/builders';
import {createTimedRide} from '../support/timedRide';

const findPossible = ({course, session}) => findNextPossible(course, session);

describe('where a check can be anywhere', () => {
  const createRide = (...lines) =>
    createTimedRide([buildSpeed(0, 24), ...lines]);

  test('the next possible in open ground is the current mileage', () => {
    expect(findPossible(createRide().setMileage(8))).toMatchObject({
      mileage: 8,
      distanceMiles: 0,
    });
  });

  test('a swipe back behind a check keeps its three miles clear', () => {
    expect(
      findPossible(createRide().setMileage(8).recordCheck().swipeLeft())
        .mileage,
    ).toBe(11);
  });

  test('clear miles that end in a skipped span extend to its end', () => {
    const ride = createRide(buildReset(10, 12)).setMileage(8).recordCheck();
    expect(findPossible(ride)).toEqual({
      mileage: 12,
      dueSec: 1800,
      distanceMiles: 2,
    });
  });

  test('the start of a pending break is due on arrival', () => {
    const ride = createRide(buildFreeTime(10, 600)).setMileage(7).recordCheck();
    expect(findPossible(ride)).toMatchObject({mileage: 10, dueSec: 1500});
  });

  test('the mileage of an applied free time is due on departure', () => {
    expect(
      findPossible(createRide(buildFreeTime(10, 600)).setMileage(10)).dueSec,
    ).toBe(2100);
  });

  test('clear miles carry into the next loop', () => {
    expect(
      findPossible(createRide(buildLoopEnd(20)).setMileage(19).recordCheck())
        .mileage,
    ).toBe(2);
  });
});

describe('with whole-minute checks', () => {
  const createRide = (...lines) =>
    createTimedRide(lines, {wholeMinuteChecks: true});

  test.each([
    [24, 0, 3.2],
    [24, 3.2, 3.2],
    [24, 3.21, 3.6],
    [18, 0, 3],
    [17, 3.41, 5.1],
  ])('at %i mph the next possible from %d is %d', (mph, mileage, expected) => {
    expect(
      findPossible(createRide(buildSpeed(0, mph)).setMileage(mileage)).mileage,
    ).toBe(expected);
  });

  test('no possible lies in a skipped span', () => {
    expect(
      findPossible(createRide(buildSpeed(0, 24), buildReset(3.1, 4.1))).mileage,
    ).toBe(4.4);
  });

  test('tenths are counted from the start of the loop', () => {
    const ride = createRide(buildSpeed(0, 15), buildLoopEnd(5.25)).setMileage(
      0.01,
      1,
    );
    expect(findPossible(ride).mileage).toBe(0.5);
  });

  test('there is none if no tenth is due on a whole minute', () => {
    expect(
      findPossible(createRide(buildSpeed(0, 24), buildFreeTime(1, 7))),
    ).toBeNull();
  });
});
