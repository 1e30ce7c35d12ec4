/** Stand-in for src/devices/location.js that emits scripted raw fixes. */
export const createLocationStandIn = () => {
  const watchers = new Set();
  let access = 'granted';
  let promptCount = 0;

  return {
    requestAccess: async ({canPrompt}) => {
      promptCount += canPrompt ? 1 : 0;
      return access;
    },
    watchFixes: watcher => {
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },

    /** @param fix `{latitude, longitude, accuracy, speed, timestamp}` */
    emitFix: fix => {
      if (access === 'granted') {
        [...watchers].forEach(watcher => watcher.onFix(fix));
      }
    },
    /** @param {'granted' | 'denied' | 'approximate' | 'off'} newAccess */
    setAccess: newAccess => {
      access = newAccess;
      if (access === 'denied' || access === 'off') {
        [...watchers].forEach(watcher => watcher.onError(access));
      }
    },
    getPromptCount: () => promptCount,
    getWatcherCount: () => watchers.size,
  };
};
