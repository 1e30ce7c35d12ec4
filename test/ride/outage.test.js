import {SENSOR_SETTINGS} from '../support/builders';
import {startRidingPhone} from '../support/ridingPhone';

// At 36 mph, 10 s are 0.1 mi.
const SPEED_MPH = 36;

const rideWithoutSignal = (phone, seconds, speedMph = SPEED_MPH) => {
  phone.setSensorInRange(false);
  return phone.rideFor(seconds, speedMph, {hasGps: false});
};

const rideWithSignal = (phone, seconds) => {
  phone.setSensorInRange(true);
  return phone.rideFor(seconds, SPEED_MPH);
};

const expectMileage = (phone, expected) =>
  expect(Math.abs(phone.getReadout().mileage - expected)).toBeLessThan(0.015);

describe.each([
  ['GPS', {}],
  ['the sensor', SENSOR_SETTINGS],
])('when the signal of %s returns', (_, settings) => {
  /** The mileage is held at 0.20 and the rider is at 0.50. */
  const startOutage = async () => {
    const phone = await startRidingPhone({settings});
    await rideWithSignal(phone, 20);
    await rideWithoutSignal(phone, 30);
    return phone;
  };

  /** Rides another 0.30. */
  const finishOutage = async phone => {
    await rideWithoutSignal(phone, 20);
    await rideWithSignal(phone, 10);
  };

  test('the distance of the outage is added', async () => {
    const phone = await startOutage();
    await finishOutage(phone);
    expectMileage(phone, 0.8);
  });

  test('miles typed during the outage do not count twice', async () => {
    const phone = await startOutage();
    phone.getRide().setMileage(0.5);
    await finishOutage(phone);
    expectMileage(phone, 0.8);
  });

  test('miles swiped during the outage do not count twice', async () => {
    const phone = await startOutage();
    [1, 1, 1].forEach(phone.getRide().swipeMileage);
    await finishOutage(phone);
    expectMileage(phone, 0.8);
  });

  test('miles typed before a restart do not count twice', async () => {
    const phone = await startOutage();
    phone.getRide().setMileage(0.5);
    await phone.restartApp();
    await finishOutage(phone);
    expectMileage(phone, 0.8);
  });

  test('only the distance after an unrelated typed mileage is added', async () => {
    const phone = await startOutage();
    phone.getRide().setMileage(20);
    await finishOutage(phone);
    expectMileage(phone, 20.3);
  });

  test('only the distance after a zero is added', async () => {
    const phone = await startOutage();
    phone.getRide().zeroMileage();
    await finishOutage(phone);
    expectMileage(phone, 0.3);
  });

  test('distance ridden before key time is left out', async () => {
    const phone = await startRidingPhone({settings, secondsAfterKey: -60});
    await rideWithSignal(phone, 10);
    await rideWithoutSignal(phone, 50);
    await finishOutage(phone);
    expectMileage(phone, 0.3);
  });

  test('all distance counts for a rider who waited at the start line', async () => {
    const phone = await startRidingPhone({settings, secondsAfterKey: -60});
    await phone.rideFor(10, 0);
    await rideWithoutSignal(phone, 50, 0);
    await finishOutage(phone);
    expectMileage(phone, 0.3);
  });
});

test('a notice gives the distance estimated for a GPS outage', async () => {
  const phone = await startRidingPhone();
  const notices = phone.recordNotices();
  await rideWithSignal(phone, 20);
  await rideWithoutSignal(phone, 29);
  await rideWithSignal(phone, 5);
  expect(notices).toEqual([
    {type: 'gapEstimated', miles: expect.closeTo(0.3, 1)},
  ]);
});

test('miles typed between a reconnection and its first packet do not count twice', async () => {
  const phone = await startRidingPhone({settings: SENSOR_SETTINGS});
  await rideWithoutSignal(phone, 50);
  phone.setSensorInRange(true);
  await phone.advanceTo(phone.clock.now() + 5000);
  phone.getRide().setMileage(0.5);
  await rideWithSignal(phone, 10);
  expectMileage(phone, 0.6);
});
