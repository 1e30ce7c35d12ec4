import {Platform} from 'react-native';
import Sound from 'react-native-sound';
import {ignoreError} from './ignoreError';

const LOOP_FOREVER = -1;

const loadNativeSound = fileName =>
  new Promise((resolve, reject) => {
    // AppDelegate.swift sets the iOS category. The library would add an option
    // that is invalid for playback and discard the resulting error.
    if (Platform.OS === 'android') {
      Sound.setCategory('Playback', true);
    }
    const nativeSound = new Sound(fileName, Sound.MAIN_BUNDLE, error =>
      error ? reject(error) : resolve(nativeSound),
    );
  });

/**
 * Loads the bundled `fileName` into one native player. The library drops calls
 * made while loading, so they are deferred. A clip that fails stays silent.
 */
export const loadSoundClip = fileName => {
  const loading = loadNativeSound(fileName).catch(() => null);
  let isReleased = false;

  const runWhenLoaded = action => {
    loading
      .then(nativeSound => nativeSound && action(nativeSound))
      .catch(ignoreError);
  };

  const runUnlessReleased = action =>
    runWhenLoaded(nativeSound => !isReleased && action(nativeSound));

  return {
    playOnce: volume =>
      runUnlessReleased(nativeSound => nativeSound.setVolume(volume).play()),
    playLoop: () =>
      runUnlessReleased(nativeSound =>
        nativeSound.setNumberOfLoops(LOOP_FOREVER).play(),
      ),
    release: () => {
      isReleased = true;
      runWhenLoaded(nativeSound => nativeSound.release());
    },
  };
};
