const EARLY_WINDOW_SEC = 30;
const EARLY_INTERVAL_MS = 2000;
const ON_TIME_MIN_INTERVAL_MS = 5000;

// Readouts come at least once a second. After a longer gap the app was
// suspended or the clock was changed, and the missed cues are dropped.
const MAX_READOUT_GAP_MS = 2000;
// Timer latency up to this does not shift the rhythm of the early beep.
const MAX_TIMER_LATENCY_MS = 250;

export const INITIAL_CUE_STATE = {
  clockNow: -Infinity,
  keySeconds: null,
  isOnTime: false,
  lastEarlyAt: -Infinity,
  lastOnTimeAt: -Infinity,
  nextCueAt: Infinity,
};

/**
 * @returns {{cue: ?('early' | 'onTime' | 'minute'), cueState: object}} The cue
 *   to play for `readout`. The next call is due by `cueState.nextCueAt`.
 */
export const reduceCues = (previousState, readout) => {
  const {clockNow, keySeconds, countdown} = readout;
  const state =
    clockNow < previousState.clockNow ? INITIAL_CUE_STATE : previousState;
  const isContinuous = clockNow - state.clockNow <= MAX_READOUT_GAP_MS;

  // A swipe back during a countdown can make the status on time before the
  // rider is due to leave.
  const secondsEarly = Math.max(-readout.deltaSec, countdown ?? 0);
  const isInEarlyWindow = secondsEarly > 0 && secondsEarly <= EARLY_WINDOW_SEC;
  const isOnTime = readout.status === 'onTime' && countdown === null;

  let {lastEarlyAt, lastOnTimeAt} = state;
  let cue = null;
  const earlyDueAt = lastEarlyAt + EARLY_INTERVAL_MS;
  if (isInEarlyWindow && clockNow >= earlyDueAt) {
    cue = 'early';
    lastEarlyAt =
      clockNow - earlyDueAt <= MAX_TIMER_LATENCY_MS ? earlyDueAt : clockNow;
  } else if (isOnTime && isContinuous) {
    if (!state.isOnTime && clockNow - lastOnTimeAt >= ON_TIME_MIN_INTERVAL_MS) {
      cue = 'onTime';
      lastOnTimeAt = clockNow;
    } else if (keySeconds === 0 && state.keySeconds !== 0) {
      cue = 'minute';
    }
  }

  const nextCueAt = isInEarlyWindow
    ? lastEarlyAt + EARLY_INTERVAL_MS
    : Infinity;
  return {
    cue,
    cueState: {
      clockNow,
      keySeconds,
      isOnTime,
      lastEarlyAt,
      lastOnTimeAt,
      nextCueAt,
    },
  };
};
