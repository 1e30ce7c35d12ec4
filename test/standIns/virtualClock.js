/** A clock whose time moves only when a test or tool moves it. */
export const createVirtualClock = (startTime = 0) => {
  const timers = new Map();
  let time = startTime;
  let nextTimerId = 1;

  const findEarliestTimer = () => {
    let earliest = null;
    timers.forEach(timer => {
      if (!earliest || timer.dueAt < earliest.dueAt) {
        earliest = timer;
      }
    });
    return earliest;
  };

  /** Runs the earliest timer due by `endTime`; returns false if none is due. */
  const runNextTimer = endTime => {
    const earliest = findEarliestTimer();
    if (!earliest || earliest.dueAt > endTime) {
      return false;
    }
    timers.delete(earliest.id);
    time = Math.max(time, earliest.dueAt);
    earliest.callback();
    return true;
  };

  const advanceTo = endTime => {
    while (runNextTimer(endTime)) {}
    time = endTime;
  };

  return {
    now: () => time,
    setTimeout: (callback, delayMs) => {
      const id = nextTimerId++;
      timers.set(id, {id, callback, dueAt: time + delayMs});
      return id;
    },
    clearTimeout: id => timers.delete(id),

    advanceTo,
    advanceBy: durationMs => advanceTo(time + durationMs),
    runNextTimer,
    /** Changes the wall clock. Timers keep their remaining delay. */
    setTime: newTime => {
      timers.forEach(timer => {
        timer.dueAt += newTime - time;
      });
      time = newTime;
    },
    /** Moves time without running timers, as in a suspended process. */
    suspendUntil: endTime => {
      time = endTime;
    },
    clearTimers: () => timers.clear(),
    getNextDueTime: () => findEarliestTimer()?.dueAt ?? Infinity,
    getTimerCount: () => timers.size,
  };
};
