import {compileSchedule} from '../../src/timing/compileSchedule';
import {getScheduledMph} from '../../test/standIns/pace';

// The simulated rider leaves this long after key time, to ride inside the minute.
const PACE_LAG_SEC = 10;

/** Learns the active ride by observing `storage`, and reports its scheduled speed. */
export const createPaceFollower = storage => {
  const storedValues = {};
  const schedules = new WeakMap();

  const recordValue = (key, text) => {
    try {
      storedValues[key] = JSON.parse(text).data;
    } catch {
      storedValues[key] = null;
    }
  };

  const getPaceMph = deviceTime => {
    const {session, settings, sheets} = storedValues;
    const sheet = session && sheets?.find(({id}) => id === session.sheetId);
    if (!sheet) {
      return 0;
    }
    if (!schedules.has(sheet)) {
      schedules.set(sheet, compileSchedule(sheet.lines));
    }
    const elapsedSec =
      (deviceTime - session.keyAt) / 1000 + (settings?.clockOffsetSec ?? 0);
    return getScheduledMph(schedules.get(sheet), elapsedSec - PACE_LAG_SEC);
  };

  return {
    getPaceMph,
    storage: {
      ...storage,
      getItem: async key => {
        const text = await storage.getItem(key);
        recordValue(key, text);
        return text;
      },
      setItem: (key, text) => {
        recordValue(key, text);
        return storage.setItem(key, text);
      },
    },
  };
};
