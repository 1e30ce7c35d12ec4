import fc from 'fast-check';
import {compileSchedule} from '../../src/timing/compileSchedule';
import {findNextPossible} from '../../src/timing/possibles';
import {getDueSec} from '../../src/timing/schedule';
import {assertProperty, linesArbitrary} from '../support/sheetArbitrary';
import {createTimedRide} from '../support/timedRide';

const milesArbitrary = fc
  .integer({min: 0, max: 4000})
  .map(hundredths => hundredths / 100);

/**
 * A reference that shares no code with the schedule: walks the lines a
 * hundredth at a time until `groundMiles` have been ridden.
 */
const walkSheet = (lines, groundMiles) => {
  const pendingLines = [...lines];
  const walk = {loop: 0, hundredths: 0, dueSec: 0};
  const activeResets = [];
  let remainingHundredths = Math.round(groundMiles * 100);
  let mph;

  for (;;) {
    while (
      pendingLines[0]?.loop === walk.loop &&
      pendingLines[0].atMileage === walk.hundredths / 100
    ) {
      const line = pendingLines.shift();
      mph = line.avgMph ?? mph;
      walk.dueSec += line.durationSec ?? 0;
      if (line.type === 'reset') {
        activeResets.push(line);
      } else if (line.type === 'newLoop') {
        Object.assign(walk, {loop: walk.loop + 1, hundredths: 0});
      }
    }
    const reset = activeResets.find(
      line =>
        line.loop === walk.loop && line.resumeMileage > walk.hundredths / 100,
    );
    if (!reset && remainingHundredths === 0) {
      return {
        loop: walk.loop,
        mileage: walk.hundredths / 100,
        dueSec: walk.dueSec,
      };
    }
    walk.dueSec += !reset || reset.autoDuration ? 36 / mph : 0;
    walk.hundredths += 1;
    remainingHundredths -= reset ? 0 : 1;
  }
};

test('due time never falls as mileage rises', () => {
  assertProperty(
    linesArbitrary,
    milesArbitrary,
    milesArbitrary,
    (lines, position, addedMiles) => {
      const schedule = compileSchedule(lines);
      expect(
        getDueSec(schedule, position + addedMiles / 10),
      ).toBeGreaterThanOrEqual(getDueSec(schedule, position) - 1e-6);
    },
  );
});

test('a rider who keeps the schedule is on time, +0, on any sheet', () => {
  assertProperty(linesArbitrary, milesArbitrary, (lines, groundMiles) => {
    const {loop, mileage, dueSec} = walkSheet(lines, groundMiles);
    expect(
      createTimedRide(lines)
        .addMiles(groundMiles)
        .readAt(dueSec + 0.001),
    ).toMatchObject({
      state: 'riding',
      status: 'onTime',
      seconds: 0,
      loop,
      mileage: expect.closeTo(mileage, 6),
      dueSec: expect.closeTo(dueSec, 4),
    });
  });
});

test('one big step of distance equals many small ones', () => {
  assertProperty(
    linesArbitrary,
    milesArbitrary,
    fc.integer({min: 2, max: 300}),
    (lines, miles, stepCount) => {
      const {session} = createTimedRide(lines).addMiles(miles);
      const steppedRide = createTimedRide(lines);
      for (let step = 0; step < stepCount; step++) {
        steppedRide.addMiles(miles / stepCount);
      }
      expect(steppedRide.session).toEqual({
        ...session,
        mileage: expect.closeTo(session.mileage, 6),
      });
    },
  );
});

test('typing the right mileage undoes any mistyped one', () => {
  assertProperty(
    linesArbitrary,
    milesArbitrary,
    milesArbitrary,
    (lines, mistypedMileage, mileage) => {
      expect(
        createTimedRide(lines)
          .setMileage(mistypedMileage, 0)
          .setMileage(mileage, 0)
          .readAt(1000),
      ).toEqual(createTimedRide(lines).setMileage(mileage, 0).readAt(1000));
    },
  );
});

test('the next possible is never due before the rider', () => {
  assertProperty(
    linesArbitrary,
    milesArbitrary,
    fc.boolean(),
    (lines, miles, wholeMinuteChecks) => {
      const ride = createTimedRide(lines, {wholeMinuteChecks}).addMiles(miles);
      const possibleDueSec =
        findNextPossible(ride.course, ride.session)?.dueSec ?? Infinity;
      expect(possibleDueSec).toBeGreaterThanOrEqual(
        ride.readAt(0).dueSec - 1e-6,
      );
    },
  );
});
