import {createVirtualPhone} from '../standIns/virtualPhone';
import {
  KEY_AT,
  SENSOR_SETTINGS,
  buildReset,
  buildSheet,
  buildSpeed,
  buildStoredItems,
  getTimeAfterKey,
} from '../support/builders';
import {buildSession} from '../support/buildSession';
import {startRidingPhone} from '../support/ridingPhone';

const SECONDS_PER_DAY = 86400;

const getSecondsAfterKey = isoTime => (Date.parse(isoTime) - KEY_AT) / 1000;

test('a countdown and the last check continue after a kill', async () => {
  const sheet = buildSheet([buildSpeed(0, 24), buildReset(10, 12)]);
  const phone = await startRidingPhone({sheet, secondsAfterKey: 1500});
  phone.getRide().setMileage(9.5);
  phone.getRide().recordCheck();
  phone.getRide().setMileage(10);
  await phone.killApp();
  await phone.advanceTo(getTimeAfterKey(1560));
  await phone.launchApp();
  expect(phone.getReadout()).toMatchObject({
    state: 'reset',
    mileage: 12,
    countdown: 240,
    nextPossible: 12.5,
  });
});

test('the mileage is saved every 5 s', async () => {
  const phone = await startRidingPhone({settings: SENSOR_SETTINGS});
  await phone.rideFor(14, 36);
  await phone.restartApp();
  expect(phone.getReadout().mileage).toBeCloseTo(0.09);
});

test('the mileage is saved on going to the background', async () => {
  const phone = await startRidingPhone({settings: SENSOR_SETTINGS});
  await phone.rideFor(3, 36);
  phone.devices.appState.setForeground(false);
  await phone.restartApp();
  expect(phone.getReadout().mileage).toBeCloseTo(0.03);
});

test('the readout is current at once on returning to the foreground', async () => {
  const phone = await startRidingPhone();
  phone.clock.suspendUntil(getTimeAfterKey(300));
  phone.devices.appState.setForeground(true);
  expect(phone.getRide().readout.getValue()).toMatchObject({
    status: 'late',
    seconds: 241,
  });
});

test.each([
  ['midnight', '23:30', '2027-05-02T23:30-04:00'],
  ['the start of daylight saving', '01:30', '2027-03-14T01:30-05:00'],
  ['the end of daylight saving', '00:30', '2027-11-07T00:30-04:00'],
])(
  'a ride resumed after %s keeps its key time',
  async (_, keyTime, startTime) => {
    const secondsAfterKey = getSecondsAfterKey(startTime);
    const phone = await startRidingPhone({
      sheet: buildSheet(undefined, {keyTime}),
      secondsAfterKey,
    });
    phone.getRide().setMileage(48);
    await phone.killApp();
    await phone.advanceTo(getTimeAfterKey(secondsAfterKey + 7210));
    await phone.launchApp();
    expect(phone.getReadout()).toMatchObject({status: 'onTime', seconds: 10});
  },
);

test.each([
  ['launch', phone => phone.restartApp()],
  [
    'return to the foreground',
    phone => phone.devices.appState.setForeground(true),
  ],
])('a ride over 12 hours off starts afresh on %s', async (_, resumeRide) => {
  const phone = await startRidingPhone();
  phone.getRide().setMileage(5);
  phone.clock.suspendUntil(getTimeAfterKey(SECONDS_PER_DAY - 600));
  await resumeRide(phone);
  expect(phone.getReadout()).toMatchObject({
    state: 'ready',
    mileage: 0,
    countdown: 600,
  });
});

test('a ride that is on schedule after 13 hours resumes', async () => {
  const phone = await startRidingPhone();
  phone.getRide().setMileage(312);
  phone.clock.suspendUntil(getTimeAfterKey(13 * 3600));
  await phone.restartApp();
  expect(phone.getReadout()).toMatchObject({status: 'onTime', mileage: 312});
});

test('an ended ride does not resume', async () => {
  const phone = await startRidingPhone();
  phone.services.rideController.endRide();
  await phone.restartApp();
  expect(phone.getRide()).toBeNull();
});

describe('a saved ride ends with a message', () => {
  const sheet = buildSheet();
  const session = buildSession(sheet);

  test.each([
    ['its sheet is gone', {sheets: [], session}],
    ['its sheet is damaged', {sheets: [{...sheet, lines: null}], session}],
    [
      'it names an unknown line',
      {sheets: [sheet], session: {...session, appliedLineIds: ['x']}},
    ],
    [
      'it names an unknown loop',
      {sheets: [sheet], session: {...session, loop: 1}},
    ],
    ['it is damaged', {sheets: [sheet], session: {...session, mileage: null}}],
  ])('if %s', async (_, stored) => {
    const phone = createVirtualPhone(KEY_AT, buildStoredItems(stored));
    await phone.launchApp();
    expect(phone.getRide()).toBeNull();
    expect(phone.services.rideController.hasResumeFailed.getValue()).toBe(true);
  });
});
