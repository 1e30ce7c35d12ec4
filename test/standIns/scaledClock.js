import {createVirtualClock} from './virtualClock';

/** A clock that follows real time at an adjustable rate. Rate 0 pauses it. */
export const createScaledClock = (startTime, initialRate) => {
  const virtualClock = createVirtualClock(startTime);
  let anchor = {time: startTime, realTime: Date.now(), rate: initialRate};
  let isRunningTimers = false;
  let realTimer = null;

  // Each timer sees its own due time, however many run in one real tick.
  const now = () =>
    isRunningTimers
      ? virtualClock.now()
      : anchor.time + (Date.now() - anchor.realTime) * anchor.rate;

  const scheduleRealTimer = () => {
    clearTimeout(realTimer);
    const delayMs = (virtualClock.getNextDueTime() - now()) / anchor.rate;
    if (Number.isFinite(delayMs)) {
      realTimer = setTimeout(runDueTimers, delayMs);
    }
  };

  const runDueTimers = () => {
    const endTime = now();
    isRunningTimers = true;
    virtualClock.advanceTo(endTime);
    isRunningTimers = false;
    scheduleRealTimer();
  };

  const setAnchor = (time, rate) => {
    anchor = {time, rate, realTime: Date.now()};
    runDueTimers();
  };

  return {
    now,
    setTimeout: (callback, delayMs) => {
      const id = virtualClock.setTimeout(
        callback,
        now() + delayMs - virtualClock.now(),
      );
      if (!isRunningTimers) {
        scheduleRealTimer();
      }
      return id;
    },
    clearTimeout: virtualClock.clearTimeout,

    setRate: rate => setAnchor(now(), rate),
    /** Moves time forward and runs every timer on the way. */
    advanceBy: durationMs => setAnchor(now() + durationMs, anchor.rate),
    /** Changes the time without running the timers in between. */
    setTime: time => {
      virtualClock.setTime(time);
      setAnchor(time, anchor.rate);
    },
  };
};
