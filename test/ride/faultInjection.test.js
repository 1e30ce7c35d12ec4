import fc from 'fast-check';
import {compileSchedule} from '../../src/timing/compileSchedule';
import {getScheduledMph} from '../standIns/pace';
import {
  SENSOR_SETTINGS,
  buildFreeTime,
  buildLoopEnd,
  buildReset,
  buildSheet,
  buildSpeed,
} from '../support/builders';
import {startRidingPhone} from '../support/ridingPhone';

const SEEDS = [1, 2, 3, 4];
const START_SEC = -120;
const FINISH_SEC = 3 * 3600;
const RECOVERY_SEC = 30;
const PACE_LAG_SEC = 20.5;
const MIN_FAULT_COUNT_PER_KIND = 300;

const sheet = buildSheet([
  buildSpeed(0, 24),
  buildReset(4.37, 5.9),
  buildSpeed(8, 18),
  buildReset(12.2, 14, {durationSec: 240}),
  buildFreeTime(26, 600),
  buildLoopEnd(26),
  buildSpeed(0, 30, {loop: 1}),
  buildReset(9.95, 12.5, {loop: 1}),
  buildSpeed(12, 21, {loop: 1}),
]);
const schedule = compileSchedule(sheet.lines);

const FAULTS = {
  kill: (phone, isActive) => (isActive ? phone.killApp() : phone.launchApp()),
  lostLink: (phone, isActive) => phone.setSensorInRange(!isActive),
  failedWrite: (phone, isActive) =>
    phone.storage.setFailures({write: isActive}),
};

/** For each second, the fault that starts or ends in it, or null. Faults overlap. */
const generateFaultToggles = seed =>
  fc.sample(
    fc.noBias(
      fc.oneof(
        {weight: 4, arbitrary: fc.constant(null)},
        fc.constantFrom(...Object.keys(FAULTS)),
      ),
    ),
    {seed, numRuns: FINISH_SEC - RECOVERY_SEC - START_SEC},
  );

const rideEvent = async faultToggles => {
  const phone = await startRidingPhone({
    sheet,
    settings: SENSOR_SETTINGS,
    secondsAfterKey: START_SEC,
  });
  const activeFaults = new Set();
  const faultCounts = {kill: 0, lostLink: 0, failedWrite: 0};

  for (let index = 0; index < FINISH_SEC - START_SEC; index++) {
    const fault =
      index < faultToggles.length ? faultToggles[index] : [...activeFaults][0];
    if (fault && activeFaults.delete(fault)) {
      await FAULTS[fault](phone, false);
    } else if (fault) {
      activeFaults.add(fault);
      faultCounts[fault] += 1;
      await FAULTS[fault](phone, true);
    }
    await phone.rideFor(
      1,
      getScheduledMph(schedule, START_SEC + index + 1 - PACE_LAG_SEC),
    );
  }
  return {readout: phone.getReadout(), faultCounts};
};

let undisturbedReadout;

beforeAll(async () => {
  undisturbedReadout = (await rideEvent([])).readout;
});

test('the undisturbed event ends on time in the second loop', () => {
  expect(undisturbedReadout).toMatchObject({
    loop: 1,
    status: 'onTime',
    seconds: 20,
  });
});

test.each(SEEDS)(
  'kills, lost links and failed writes do not change the result (seed %i)',
  async seed => {
    const {readout, faultCounts} = await rideEvent(generateFaultToggles(seed));
    const {loop, mileage, status, seconds} = undisturbedReadout;
    expect(Math.min(...Object.values(faultCounts))).toBeGreaterThan(
      MIN_FAULT_COUNT_PER_KIND,
    );
    expect(readout).toMatchObject({
      loop,
      mileage: expect.closeTo(mileage, 8),
      status,
      seconds,
    });
  },
);
