import {CUE_FILE_NAMES} from '../../src/assets/sounds/soundFiles';
import {createSoundStandIn} from './devices';

/** Stand-in for src/devices/sound.js that plays the app's files from `baseUrl`. */
export const createBrowserSound = baseUrl => {
  const players = Object.fromEntries(
    Object.entries(CUE_FILE_NAMES).map(([cue, fileName]) => [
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
