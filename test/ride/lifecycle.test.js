import {flushPromises} from '../standIns/virtualPhone';
import {
  SENSOR_SETTINGS,
  buildReset,
  buildSheet,
  buildSpeed,
  getTimeAfterKey,
} from '../support/builders';
import {startRidingPhone} from '../support/ridingPhone';

test('distance before key time is not counted, but its speed shows', async () => {
  const phone = await startRidingPhone({secondsAfterKey: -60});
  await phone.rideFor(30, 10);
  expect(phone.getReadout()).toMatchObject({
    mileage: 0,
    speedMph: expect.closeTo(10, 0),
  });
});

test('readouts fall on the seconds of the key clock', async () => {
  const phone = await startRidingPhone({
    settings: {clockOffsetSec: 0.25},
    secondsAfterKey: 100.4,
  });
  const readoutTimes = [];
  phone.getRide().readout.subscribe(() => readoutTimes.push(phone.clock.now()));
  await phone.advanceTo(getTimeAfterKey(103));
  expect(readoutTimes).toEqual([100.75, 101.75, 102.75].map(getTimeAfterKey));
});

test('a late timer does not delay the following second', async () => {
  const phone = await startRidingPhone({secondsAfterKey: 100});
  phone.clock.suspendUntil(getTimeAfterKey(101.3));
  await phone.advanceTo(getTimeAfterKey(102));
  expect(phone.getRide().readout.getValue().keySeconds).toBe(42);
});

test('a reset that is already over gives a notice in place of a countdown', async () => {
  const sheet = buildSheet([buildSpeed(0, 24), buildReset(0.1, 0.5)]);
  const phone = await startRidingPhone({sheet, secondsAfterKey: 100});
  const notices = phone.recordNotices();
  await phone.rideFor(20, 24);
  expect(notices).toEqual([{type: 'breakPassed', breakType: 'reset'}]);
});

test('undoing a check restores the previous one', async () => {
  const phone = await startRidingPhone();
  phone.getRide().recordCheck();
  phone.getRide().setMileage(1);
  const notices = phone.recordNotices();
  phone.getRide().recordCheck();
  notices[0].undo();
  expect(phone.getReadout().nextPossible).toBe(3);
  expect(phone.services.records.checks.getValue()).toMatchObject([
    {mileage: 0},
  ]);
});

test('switching the source continues from the current mileage', async () => {
  const phone = await startRidingPhone({settings: SENSOR_SETTINGS});
  await phone.rideFor(60, 30);
  phone.services.mutations.updateSettings({source: 'gps'});
  await phone.rideFor(61, 30);
  expect(phone.getReadout()).toMatchObject({
    signal: 'gps',
    mileage: expect.closeTo(1),
  });
  expect(phone.devices.bluetooth.getLinkCount()).toBe(0);
});

test.each([
  ['GPS', {}],
  ['the sensor', SENSOR_SETTINGS],
])('ending a ride on %s leaves nothing running', async (_, settings) => {
  const phone = await startRidingPhone({settings});
  await phone.rideFor(5, 20);
  phone.services.rideController.endRide();
  await flushPromises();
  const {bluetooth, location, sound, outputs} = phone.devices;
  expect(phone.clock.getTimerCount()).toBe(0);
  expect(bluetooth.getLinkCount() + location.getWatcherCount()).toBe(0);
  expect(sound.getOpenPlayerCount()).toBe(0);
  expect(outputs.isKeptAwake).toBe(false);
});

test('shutting down stops the ride and leaves it to be resumed', async () => {
  const phone = await startRidingPhone();
  phone.getRide().setMileage(4);
  phone.services.shutDown();
  expect(phone.clock.getTimerCount()).toBe(0);
  await phone.restartApp();
  expect(phone.getReadout().mileage).toBe(4);
});
