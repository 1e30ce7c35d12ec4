import {createEmitter} from '../../src/utils/observable';
import {createBluetoothStandIn} from './bluetooth';
import {createLocationStandIn} from './location';

const createAppStateStandIn = () => {
  const {emit, subscribe} = createEmitter();
  return {subscribe, setForeground: emit};
};

/** @param {(cue: string, volume: number) => void} playCue */
export const createSoundStandIn = playCue => {
  let openPlayerCount = 0;
  return {
    openPlayer: () => {
      openPlayerCount += 1;
      return {
        playCue,
        close: () => {
          openPlayerCount -= 1;
        },
      };
    },
    playTestCue: playCue,
    getOpenPlayerCount: () => openPlayerCount,
  };
};

/**
 * Stand-ins for the devices that index.js gives to the app. `overrides` must
 * hold `clock` and `storage`. `outputs` records what the app did to the phone.
 */
export const createStandInDevices = overrides => {
  const outputs = {
    cues: [],
    hapticTickCount: 0,
    isKeptAwake: false,
    openedSettings: [],
  };
  return {
    appState: createAppStateStandIn(),
    bluetooth: createBluetoothStandIn(),
    location: createLocationStandIn(),
    sound: createSoundStandIn((cue, volume) =>
      outputs.cues.push({cue, volume}),
    ),
    haptics: {
      playTick: () => {
        outputs.hapticTickCount += 1;
      },
    },
    keepAwake: {
      activate: () => {
        outputs.isKeptAwake = true;
      },
      deactivate: () => {
        outputs.isKeptAwake = false;
      },
    },
    systemSettings: {
      openSettings: problem => outputs.openedSettings.push(problem),
    },
    outputs,
    ...overrides,
  };
};
