const RETRY_INTERVAL_MS = 3000;

const PROBLEM_BY_ACCESS = {
  approximate: 'locationApproximate',
  denied: 'locationDenied',
  off: 'locationOff',
};

/**
 * Keeps one watch of `location` running whenever access allows it.
 * `onProblem` receives the cause of each refusal, and null when access returns.
 * `stop` is final.
 */
export const createLocationWatch = ({location, clock, onFix, onProblem}) => {
  let isStopped = false;
  let activeWatch = null;
  let timerId = null;
  let accessQueue = Promise.resolve();

  const clearTimer = () => {
    clock.clearTimeout(timerId);
    timerId = null;
  };

  const setTimer = callback => {
    clearTimer();
    timerId = clock.setTimeout(callback, RETRY_INTERVAL_MS);
  };

  const stopWatch = () => {
    const watch = activeWatch;
    activeWatch = null;
    watch?.stop?.();
  };

  const handleRefusal = access => {
    stopWatch();
    clearTimer();
    // The location switch can be turned on without leaving the app, so no
    // foreground event announces it.
    if (access === 'off') {
      setTimer(() => enqueueAccessCheck({canPrompt: false, isRetry: true}));
    }
    onProblem(PROBLEM_BY_ACCESS[access]);
  };

  const startWatch = canPrompt => {
    const watch = {};
    activeWatch = watch;
    watch.stop = location.watchFixes({
      canPrompt,
      onFix: fix => activeWatch === watch && onFix(fix),
      onError: access => activeWatch === watch && handleRefusal(access),
    });
    // `onError` may have run before `watchFixes` returned its stop function.
    if (activeWatch !== watch) {
      watch.stop();
    }
  };

  const checkAccess = async ({canPrompt, isRetry}) => {
    const access = await location.requestAccess({canPrompt});
    if (isStopped) {
      return;
    }
    if (access !== 'granted') {
      handleRefusal(access);
      return;
    }
    if (activeWatch) {
      return;
    }
    if (isRetry) {
      // Android grants access while location is off and then fails the watch.
      // Clearing the problem at once would make its banner flicker.
      setTimer(() => onProblem(null));
    } else {
      clearTimer();
      onProblem(null);
    }
    startWatch(canPrompt);
  };

  // Checks run in order: one made while the permission dialog is open would
  // report 'denied' before the rider has answered.
  const enqueueAccessCheck = options => {
    accessQueue = accessQueue.then(() =>
      isStopped ? undefined : checkAccess(options),
    );
    return accessQueue;
  };

  return {
    start: ({canPrompt}) => enqueueAccessCheck({canPrompt, isRetry: false}),
    stop: () => {
      isStopped = true;
      clearTimer();
      stopWatch();
    },
  };
};
