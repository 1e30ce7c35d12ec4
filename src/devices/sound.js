import {
  CUE_FILE_NAMES,
  KEEP_ALIVE_FILE_NAME,
} from '../assets/sounds/soundFiles';
import {loadSoundClip} from './soundClip';

// Longer than the longest cue plus Bluetooth latency. The library's completion
// callback does not fire after an interruption.
const CUE_RELEASE_DELAY_MS = 1200;

// An idle Bluetooth headset drops about the first 300 ms of audio.
const HEADSET_LEAD_IN_MS = 600;

/**
 * Preloads the cues and loops an inaudible clip that keeps a headset awake,
 * until `close`. `playCue(cue, volume)` replaces a cue that is still sounding.
 *
 * On iOS the library restarts the most recently played clip after each route
 * change or interruption, and stops observing both at any release. Playing the
 * loop after every play and release makes the loop the clip that restarts, so no
 * beep repeats and the headset stays awake after a phone call.
 */
const openPlayer = () => {
  const keepAliveClip = loadSoundClip(KEEP_ALIVE_FILE_NAME);
  const preloadedClips = new Map();
  let playingClip = null;
  let releaseTimerId = null;

  const preloadCue = cue =>
    preloadedClips.set(cue, loadSoundClip(CUE_FILE_NAMES[cue]));

  const releasePlayingClip = () => {
    clearTimeout(releaseTimerId);
    playingClip?.release();
    playingClip = null;
  };

  const finishCue = () => {
    releasePlayingClip();
    keepAliveClip.playLoop();
  };

  // Each clip plays once: on iOS every play adds observers that only a release
  // removes, and Android ignores a play during playback.
  const playCue = (cue, volume) => {
    if (!preloadedClips.has(cue)) {
      return;
    }
    releasePlayingClip();
    playingClip = preloadedClips.get(cue);
    playingClip.playOnce(volume);
    keepAliveClip.playLoop();
    releaseTimerId = setTimeout(finishCue, CUE_RELEASE_DELAY_MS);
    preloadCue(cue);
  };

  const close = () => {
    releasePlayingClip();
    keepAliveClip.release();
    preloadedClips.forEach(clip => clip.release());
    preloadedClips.clear();
  };

  Object.keys(CUE_FILE_NAMES).forEach(preloadCue);
  keepAliveClip.playLoop();

  return {playCue, close};
};

let testPlayer = null;
let testPlayerTimerId = null;

const closeTestPlayer = () => {
  testPlayer.close();
  testPlayer = null;
};

/** Plays one cue outside a ride. Calls in quick succession share a player. */
const playTestCue = (cue, volume) => {
  testPlayer = testPlayer ?? openPlayer();
  const {playCue} = testPlayer;
  setTimeout(() => playCue(cue, volume), HEADSET_LEAD_IN_MS);
  clearTimeout(testPlayerTimerId);
  testPlayerTimerId = setTimeout(
    closeTestPlayer,
    HEADSET_LEAD_IN_MS + CUE_RELEASE_DELAY_MS,
  );
};

export const sound = {openPlayer, playTestCue};
