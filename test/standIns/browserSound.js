import {createSoundStandIn} from './devices';

const CUE_FILES = {
  early: 'beep_early.wav',
  onTime: 'beep_on_time.wav',
  minute: 'beep_minute.wav',
};

/** Stand-in for src/devices/sound.js that plays the app's files from `baseUrl`. */
export const createBrowserSound = baseUrl => {
  const players = Object.fromEntries(
    Object.entries(CUE_FILES).map(([cue, fileName]) => [
      cue,
      new Audio(baseUrl + fileName),
    ]),
  );
  return createSoundStandIn((cue, volume) => {
    players[cue].volume = volume;
    // A browser rejects playback until the page has been clicked.
    players[cue].play().catch(() => {});
  });
};
