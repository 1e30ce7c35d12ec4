import {loadReactNative} from '../standIns/libraries/reactNative';
import {
  createSoundModule,
  LOAD_DURATION_MS,
} from '../standIns/libraries/soundModule';

jest.useFakeTimers();

const KEEP_ALIVE = 'headset_keep_alive';

const advanceTime = (durationMs = LOAD_DURATION_MS) =>
  jest.advanceTimersByTimeAsync(durationMs);

const setUpSound = platform => {
  const audio = createSoundModule({platform});
  loadReactNative({platform, nativeModules: {RNSound: audio}});
  return {audio, sound: require('../../src/devices/sound').sound};
};

const setUpLoadedPlayer = async platform => {
  const {audio, sound} = setUpSound(platform);
  const player = sound.openPlayer();
  await advanceTime();
  return {audio, player};
};

test.each([
  ['android', {name: 'Playback', mixWithOthers: true}],
  ['ios', null],
])('the category set on %s is %j', async (platform, expected) => {
  const {audio} = await setUpLoadedPlayer(platform);
  expect(audio.getCategory()).toEqual(expected);
});

describe.each(['android', 'ios'])('a loaded player on %s', platform => {
  let audio;
  let player;

  const playCueFor = (durationMs, cue = 'early', volume = 1) => {
    player.playCue(cue, volume);
    return advanceTime(durationMs);
  };

  beforeEach(async () => {
    ({audio, player} = await setUpLoadedPlayer(platform));
  });

  test.each([
    ['early', 'beep_early'],
    ['onTime', 'beep_on_time'],
    ['minute', 'beep_minute'],
  ])('plays %s without delay at the given volume', async (cue, name) => {
    await playCueFor(0, cue, 0.4);
    expect(audio.playbacks).toEqual([{name, volume: 0.4}]);
  });

  test('keeps the headset awake between cues', async () => {
    await advanceTime(60000);
    expect(audio.getPlayingNames()).toEqual([KEEP_ALIVE]);
  });

  test('replaces a cue that is still sounding', async () => {
    await playCueFor(100, 'early');
    await playCueFor(0, 'onTime');
    expect(audio.getPlayingNames()).toEqual([KEEP_ALIVE, 'beep_on_time']);
  });

  test('restarts a cue that is still sounding', async () => {
    await playCueFor(100);
    await playCueFor(0);
    expect(audio.playbacks).toHaveLength(2);
  });

  test('accumulates no players or observers over 100 cues', async () => {
    const expectedCounts = [audio.getPlayerCount(), audio.getObserverCount()];
    for (let index = 0; index < 100; index += 1) {
      await playCueFor(2000);
    }
    expect([audio.getPlayerCount(), audio.getObserverCount()]).toEqual(
      expectedCounts,
    );
  });

  test.each([600, 5000])(
    'does not repeat a cue when a headset connects %i ms later',
    async delayMs => {
      await playCueFor(delayMs);
      audio.connectHeadset();
      expect(audio.playbacks).toHaveLength(1);
    },
  );

  test('releases every player on close', async () => {
    await playCueFor(0);
    player.close();
    await advanceTime();
    expect(audio.getPlayerCount()).toBe(0);
  });

  test('ignores a cue after close', async () => {
    player.close();
    await playCueFor(100);
    expect(audio.playbacks).toEqual([]);
    expect(audio.getPlayerCount()).toBe(0);
  });

  test('plays the next cue after a native call throws', async () => {
    jest.spyOn(audio, 'play').mockImplementationOnce(() => {
      throw new Error('Illegal state');
    });
    await playCueFor(2000);
    await playCueFor(0);
    expect(audio.playbacks).toHaveLength(1);
  });
});

test('only the loop resumes after a call interrupts a cue on ios', async () => {
  const {audio, player} = await setUpLoadedPlayer('ios');
  player.playCue('minute', 1);
  await advanceTime(100);
  audio.beginInterruption();
  await advanceTime(30000);
  audio.endInterruption();
  expect(audio.getPlayingNames()).toEqual([KEEP_ALIVE]);
});

describe.each(['android', 'ios'])('a loading player on %s', platform => {
  test('plays a cue once its file has loaded', async () => {
    const {audio, sound} = setUpSound(platform);
    sound.openPlayer().playCue('onTime', 0.7);
    await advanceTime();
    expect(audio.playbacks).toEqual([{name: 'beep_on_time', volume: 0.7}]);
  });

  test('plays and keeps nothing after close', async () => {
    const {audio, sound} = setUpSound(platform);
    const player = sound.openPlayer();
    player.playCue('early', 1);
    player.close();
    await advanceTime();
    expect(audio.playbacks).toEqual([]);
    expect(audio.getPlayerCount()).toBe(0);
  });

  test('loads a cue again after a failed load', async () => {
    const {audio, sound} = setUpSound(platform);
    audio.missingNames.add('beep_early');
    const player = sound.openPlayer();
    audio.missingNames.clear();
    player.playCue('early', 0.1);
    await advanceTime(2000);
    player.playCue('early', 0.2);
    await advanceTime();
    expect(audio.playbacks).toEqual([{name: 'beep_early', volume: 0.2}]);
  });
});

describe.each(['android', 'ios'])('playTestCue on %s', platform => {
  test('wakes the headset before the cue', async () => {
    const {audio, sound} = setUpSound(platform);
    sound.playTestCue('onTime', 0.5);
    await advanceTime(500);
    expect(audio.getPlayingNames()).toEqual([KEEP_ALIVE]);
    await advanceTime(500);
    expect(audio.getPlayingNames()).toEqual([KEEP_ALIVE, 'beep_on_time']);
  });

  test('releases every player afterwards', async () => {
    const {audio, sound} = setUpSound(platform);
    sound.playTestCue('onTime', 0.5);
    await advanceTime(2000);
    expect(audio.getPlayerCount()).toBe(0);
  });

  test.each([300, 1500, 5000])('plays two cues %i ms apart', async gapMs => {
    const {audio, sound} = setUpSound(platform);
    sound.playTestCue('early', 0.3);
    await advanceTime(gapMs);
    sound.playTestCue('early', 0.9);
    await advanceTime(2000);
    expect(audio.playbacks.map(({volume}) => volume)).toEqual([0.3, 0.9]);
  });
});
