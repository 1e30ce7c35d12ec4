import {clamp} from '../../utils/numbers';
import {
  MAX_POSITION_ERROR_METERS,
  MAX_SPEED_MPS,
  MAX_STEP_SECONDS,
} from './gates';
import {createAnchor, createOdometer} from './odometer';
import {createStep} from './step';
import {createTrailProfile} from './trailProfile';

const CONFIRMATION_FIX_COUNT = 3;
const PLAUSIBLE_SPEED_RATIO = 1.5;
const ALWAYS_PLAUSIBLE_MPS = 15;
// A track with this many fixes is never given up for an earlier one.
const MAX_FIX_COUNT = 300;

const isReachable = (from, to, speed = MAX_SPEED_MPS) => {
  const {meters, seconds} = createStep(from, to);
  return meters <= speed * seconds + MAX_POSITION_ERROR_METERS;
};

/**
 * Decides which accurate fixes lie on the rider's track, and measures those. A
 * fix that is implausibly far away waits for later fixes to confirm it. If it
 * is confirmed but unreachable, it starts a new track and the leap adds
 * nothing. `savedState` is null or an earlier `getState()`.
 */
export const createTrackSelector = savedState => {
  const profile = createTrailProfile(savedState?.profile);

  const createTrack = (anchor, fixCount) => ({
    odometer: createOdometer(anchor, profile),
    speed: anchor.speed,
    fixCount,
  });

  let track = savedState && createTrack(savedState.anchor, savedState.fixCount);
  let candidateFixes = [];
  // The track before a leap, kept in case the fixes after it were the error.
  let fallback = null;

  const getAnchorFix = () => track.odometer.getAnchor().fix;

  const extendTrack = (fixes, isBaseline) => {
    let meters = 0;
    fixes.forEach(fix => {
      const measurement = track.odometer.addFix(fix);
      meters += measurement.meters;
      track.speed = measurement.speed;
      track.fixCount = Math.min(track.fixCount + 1, MAX_FIX_COUNT);
    });
    if (fallback) {
      fallback.anchor.countedMeters += meters;
    }
    candidateFixes = [];
    return {meters, speed: track.speed, isBaseline};
  };

  const startTrack = ([firstFix, ...laterFixes]) => {
    track = createTrack(createAnchor(firstFix), 1);
    return extendTrack(laterFixes, true);
  };

  const replaceTrack = fixes => {
    const isFallbackLonger = fallback?.fixCount > track.fixCount;
    if (!isFallbackLonger) {
      const anchor = {...track.odometer.getAnchor()};
      fallback = {anchor, fixCount: track.fixCount};
    } else if (isReachable(fallback.anchor.fix, fixes[0])) {
      track = createTrack(fallback.anchor, fallback.fixCount);
      fallback = null;
      return extendTrack(fixes, true);
    }
    return startTrack(fixes);
  };

  /** A single fix may be wrong or cached, so any doubt discards its gap. */
  const isGapAfterSingleFix = fix =>
    track.fixCount === 1 && fix.time - getAnchorFix().time > MAX_STEP_SECONDS;

  const isPlausible = fix => {
    const speed = PLAUSIBLE_SPEED_RATIO * Math.max(track.speed, fix.speed ?? 0);
    const speedLimit = clamp(speed, ALWAYS_PLAUSIBLE_MPS, MAX_SPEED_MPS);
    return isReachable(getAnchorFix(), fix, speedLimit);
  };

  const addCandidate = fix => {
    const lastCandidate = candidateFixes[candidateFixes.length - 1];
    const isConsistent = lastCandidate && isReachable(lastCandidate, fix);
    candidateFixes = isConsistent ? [...candidateFixes, fix] : [fix];
    const requiredCount = Math.min(CONFIRMATION_FIX_COUNT, track.fixCount + 1);
    if (candidateFixes.length < requiredCount) {
      return null;
    }
    const [firstFix] = candidateFixes;
    return isReachable(getAnchorFix(), firstFix) &&
      !isGapAfterSingleFix(firstFix)
      ? extendTrack(candidateFixes, false)
      : replaceTrack(candidateFixes);
  };

  /**
   * @param {import('./fixTiming').Fix} fix
   * @returns {?{meters: number, speed: number, isBaseline: boolean}} Null if
   *   `fix` is not accepted.
   */
  const addFix = fix => {
    if (!track || (fix.followsStaleFix && isGapAfterSingleFix(fix))) {
      return startTrack([fix]);
    }
    return isPlausible(fix) ? extendTrack([fix], false) : addCandidate(fix);
  };

  return {
    addFix,
    addSpeedReading: (time, speed) =>
      track?.odometer.addSpeedReading(time, speed),
    getSpeed: () => track?.speed ?? 0,
    getState: () =>
      track && {
        anchor: track.odometer.getAnchor(),
        fixCount: track.fixCount,
        profile: profile.getState(),
      },
  };
};
