import {createGpsSource} from './gps/gpsSource';
import {createWheelSource} from './wheel/wheelSource';

/**
 * @typedef {object} MileageSample
 * @property {'gps' | 'sensor'} source
 * @property {number} deltaMiles Distance covered from `since` to `at`, >= 0.
 * @property {number} speedMph
 * @property {number} since Device time of the previous measurement, epoch ms.
 * @property {number} at Device time of this measurement, epoch ms.
 * @property {boolean} isBaseline The source has a new reference point, so the
 *   saved checkpoint is obsolete.
 * @property {boolean} isEstimated `deltaMiles` is an estimate for a period
 *   without signal.
 *
 * @typedef {object} MileageSource
 * @property {(options: {canPrompt: boolean}) => Promise<void>} start Checks
 *   access and starts measuring. Safe to call repeatedly; never rejects.
 * @property {() => void} stop Releases the device. No callback follows.
 * @property {() => {hasSignal: boolean, speedMph: number, problem: ?string}}
 *   getReading State at `clock.now()`. `problem` is a key of `problems` in
 *   en.json.
 * @property {() => ?object} getCheckpoint JSON state that matches the samples
 *   emitted so far. A source created with it adds the distance covered since.
 */

/**
 * Creates the source that `settings.source` selects. `onSample` receives each
 * MileageSample; `onChange` reports a new reading that came without a sample.
 *
 * @returns {MileageSource}
 */
export const createMileageSource = ({devices, settings, ...options}) => {
  const {bluetooth, clock, location} = devices;
  return settings.source === 'sensor'
    ? createWheelSource({bluetooth, clock, settings, ...options})
    : createGpsSource({location, clock, ...options});
};
