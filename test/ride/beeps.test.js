import {createBeeper} from '../../src/ride/beeper';
import {DEFAULT_SETTINGS} from '../../src/storage/schemas';
import {createSoundStandIn} from '../standIns/devices';
import {
  buildFreeTime,
  buildSheet,
  buildSpeed,
  getTimeAfterKey,
} from '../support/builders';
import {startRidingPhone} from '../support/ridingPhone';
import {createTimedRide} from '../support/timedRide';

const listCuesUntil = async (phone, seconds) => {
  await phone.advanceTo(getTimeAfterKey(seconds));
  return phone.takeCues();
};

test('the early beep starts at 30 s early and repeats every 2 s', async () => {
  const phone = await startRidingPhone({secondsAfterKey: -60});
  expect(await listCuesUntil(phone, -30.001)).toEqual([]);
  expect(await listCuesUntil(phone, -30)).toEqual(['early']);
  expect(await listCuesUntil(phone, -28.001)).toEqual([]);
  expect(await listCuesUntil(phone, -0.001)).toEqual(Array(14).fill('early'));
});

test('the double beep replaces a minute beep due at the same moment', async () => {
  const phone = await startRidingPhone({secondsAfterKey: -1});
  expect(await listCuesUntil(phone, 5)).toEqual(['early', 'onTime']);
});

test('the minute beep sounds at :00 only while on time', async () => {
  const phone = await startRidingPhone({secondsAfterKey: 40});
  phone.getRide().setMileage(0.2);
  expect(await listCuesUntil(phone, 60)).toEqual(['minute']);
  expect(await listCuesUntil(phone, 200)).toEqual([]);
});

test('the double beep sounds at most once in 5 s', async () => {
  const phone = await startRidingPhone({secondsAfterKey: -1});
  await listCuesUntil(phone, 4);
  phone.getRide().swipeMileage(1);
  phone.getRide().swipeMileage(-1);
  expect(phone.takeCues()).toEqual(['early']);
});

test('a swipe back during free time does not sound the double beep', async () => {
  const sheet = buildSheet([buildSpeed(0, 24), buildFreeTime(2, 600)]);
  const phone = await startRidingPhone({sheet, secondsAfterKey: 310});
  phone.getRide().setMileage(2);
  phone.getRide().swipeMileage(-1);
  expect(await listCuesUntil(phone, 400)).toEqual([]);
});

test('beeps missed while the app was suspended are dropped', async () => {
  const phone = await startRidingPhone({secondsAfterKey: -40});
  phone.clock.suspendUntil(getTimeAfterKey(10));
  expect(await listCuesUntil(phone, 15)).toEqual([]);
});

test('the early beep continues after the clock is set back', async () => {
  const phone = await startRidingPhone({secondsAfterKey: -5});
  phone.takeCues();
  phone.clock.setTime(getTimeAfterKey(-25));
  expect(await listCuesUntil(phone, -22)).toEqual(['early', 'early']);
});

test.each([
  ['beepEarly', ['onTime']],
  ['beepOnTime', ['early']],
])('switching %s off leaves %j', async (name, expectedCues) => {
  const phone = await startRidingPhone({
    settings: {[name]: false},
    secondsAfterKey: -1,
  });
  expect(await listCuesUntil(phone, 5)).toEqual(expectedCues);
});

describe('the beeper', () => {
  const playEarlyCue = playCue =>
    createBeeper({
      sound: createSoundStandIn(playCue),
      settings: {...DEFAULT_SETTINGS, beepVolume: 0.4},
    }).handleReadout(createTimedRide().readAt(-10));

  test('plays at the set volume', () => {
    const playCue = jest.fn();
    playEarlyCue(playCue);
    expect(playCue).toHaveBeenCalledWith('early', 0.4);
  });

  test('contains a playback error', () => {
    const playCue = () => {
      throw new Error('Playback failed');
    };
    expect(() => playEarlyCue(playCue)).not.toThrow();
  });
});
