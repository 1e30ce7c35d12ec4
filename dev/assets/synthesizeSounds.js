import {
  CUE_FILE_NAMES,
  KEEP_ALIVE_FILE_NAME,
} from '../../src/assets/sounds/soundFiles';
import {SAMPLE_RATE_HZ} from './wav';

// The waveform of synthesizeBeep peaks at 0.94, just under full scale.
const THIRD_HARMONIC_GAIN = 1 / 3;
const FADE_SEC = 0.005;

// Non-zero samples, because some headsets mute on digital silence. At -66 dBFS
// and 20 Hz, neither a speaker nor an ear reproduces them.
const KEEP_ALIVE_GAIN = 0.0005;
const KEEP_ALIVE_HZ = 20;
const KEEP_ALIVE_SEC = 2;

const sampleSignal = (durationSec, getAmplitude) =>
  Array.from({length: Math.round(durationSec * SAMPLE_RATE_HZ)}, (_, index) =>
    getAmplitude(index / SAMPLE_RATE_HZ),
  );

const computeSine = (frequencyHz, timeSec) =>
  Math.sin(2 * Math.PI * frequencyHz * timeSec);

const synthesizeSilence = durationSec => sampleSignal(durationSec, () => 0);

/** A near-square wave, which is louder than a sine of the same peak level. */
const synthesizeBeep = (frequencyHz, durationSec) =>
  sampleSignal(durationSec, timeSec => {
    const edgeDistanceSec = Math.min(timeSec, durationSec - timeSec);
    const envelope = Math.min(1, edgeDistanceSec / FADE_SEC);
    return (
      envelope *
      (computeSine(frequencyHz, timeSec) +
        THIRD_HARMONIC_GAIN * computeSine(3 * frequencyHz, timeSec))
    );
  });

/**
 * Returns the samples of each sound by file name. The cues differ in both pitch
 * and rhythm, and lie above the strongest harmonics of an engine.
 */
export const synthesizeSounds = () => ({
  [CUE_FILE_NAMES.early]: synthesizeBeep(1047, 0.2),
  [CUE_FILE_NAMES.onTime]: [
    ...synthesizeBeep(2093, 0.13),
    ...synthesizeSilence(0.07),
    ...synthesizeBeep(2794, 0.2),
  ],
  [CUE_FILE_NAMES.minute]: synthesizeBeep(2794, 0.45),
  [KEEP_ALIVE_FILE_NAME]: sampleSignal(
    KEEP_ALIVE_SEC,
    timeSec => KEEP_ALIVE_GAIN * computeSine(KEEP_ALIVE_HZ, timeSec),
  ),
});
