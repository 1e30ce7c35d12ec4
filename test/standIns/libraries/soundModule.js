import path from 'node:path';

export const LOAD_DURATION_MS = 20;
const PLAY_DURATION_MS = 450;

/** Double of the native module of react-native-sound. */
export const createSoundModule = ({platform}) => {
  const players = new Map();
  const missingNames = new Set();
  const playbacks = [];
  let category = null;
  // iOS only: every play adds observers, and any release removes them all.
  let observerCount = 0;
  let lastPlayedKey = null;

  const stopPlayer = player => {
    clearTimeout(player.timerId);
    player.isPlaying = false;
  };

  const startPlayer = player => {
    if (!player || player.isPlaying) {
      return;
    }
    player.isPlaying = true;
    if (!player.isLooping) {
      playbacks.push({name: player.name, volume: player.volume});
      player.timerId = setTimeout(() => stopPlayer(player), PLAY_DURATION_MS);
    }
  };

  const notifySessionObservers = () => {
    if (platform === 'ios' && observerCount > 0) {
      startPlayer(players.get(lastPlayedKey));
    }
  };

  const setLooping = (key, isLooping) => {
    players.get(key).isLooping = isLooping;
  };

  return {
    addListener: () => {},
    removeListeners: () => {},
    getDirectories: () => ({MainBundlePath: '/OnMinute.app'}),
    setCategory: (name, mixWithOthers) => {
      category = {name, mixWithOthers};
    },
    prepare: (filePath, key, _options, callback) => {
      const {name} = path.parse(filePath);
      const error = missingNames.has(name) ? {code: -1} : null;
      if (!error) {
        players.set(key, {name, volume: 1, isLooping: false, isPlaying: false});
      }
      setTimeout(() => callback(error), LOAD_DURATION_MS);
    },
    setVolume: (key, volume) => {
      players.get(key).volume = volume;
    },
    setLooping,
    setNumberOfLoops: (key, loopCount) => setLooping(key, loopCount < 0),
    play: key => {
      observerCount += 2;
      lastPlayedKey = key;
      startPlayer(players.get(key));
    },
    release: key => {
      stopPlayer(players.get(key));
      players.delete(key);
      observerCount = 0;
    },

    missingNames,
    /** Each start of a player that does not loop, as `{name, volume}`. */
    playbacks,
    beginInterruption: () => players.forEach(stopPlayer),
    endInterruption: notifySessionObservers,
    connectHeadset: notifySessionObservers,
    getCategory: () => category,
    getObserverCount: () => observerCount,
    getPlayerCount: () => players.size,
    getPlayingNames: () =>
      [...players.values()]
        .filter(player => player.isPlaying)
        .map(player => player.name),
  };
};
