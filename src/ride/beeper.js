import {INITIAL_CUE_STATE, reduceCues} from '../timing/beepCues';

const CUE_SETTINGS = {
  early: 'beepEarly',
  onTime: 'beepOnTime',
  minute: 'beepOnTime',
};

/** Plays the cues of one ride. */
export const createBeeper = ({sound, settings}) => {
  const player =
    settings.beepEarly || settings.beepOnTime ? sound.openPlayer() : null;
  let cueState = INITIAL_CUE_STATE;

  const playCue = cue => {
    try {
      player.playCue(cue, settings.beepVolume);
    } catch {
      // The ride continues without sound.
    }
  };

  return {
    handleReadout: readout => {
      const result = reduceCues(cueState, readout);
      cueState = result.cueState;
      if (result.cue && settings[CUE_SETTINGS[result.cue]]) {
        playCue(result.cue);
      }
    },
    getNextCueAt: () => cueState.nextCueAt,
    close: () => player?.close(),
  };
};
