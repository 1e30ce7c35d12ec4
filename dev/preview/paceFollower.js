import {compileSchedule} from '../../src/timing/compileSchedule';
import {getScheduledMph} from '../../test/standIns/pace';

// The simulated rider creeps 0.01 mi before taking up the pace. That keeps them
// inside their minute, and makes each stop fall just past its reset marker.
const PACE_LAG_SEC = 10;
const CREEP_MPH = 3.6;

/** Learns the active ride by observing `storage`, and reports its scheduled speed. */
export const createPaceFollower = storage => {
  const entries = new Map();
  const schedules = new WeakMap();

  /** Parses on first use, so that a save costs the app no extra time. */
  const readValue = key => {
    const entry = entries.get(key);
    try {
      entry.value = entry.value ?? JSON.parse(entry.text).data;
      return entry.value;
    } catch {
      return null;
    }
  };

  const getPaceMph = deviceTime => {
    const [session, settings, sheets] = ['session', 'settings', 'sheets'].map(
      readValue,
    );
    const sheet = session && sheets?.find(({id}) => id === session.sheetId);
    if (!sheet) {
      return 0;
    }
    if (!schedules.has(sheet)) {
      schedules.set(sheet, compileSchedule(sheet.lines));
    }
    const elapsedSec =
      (deviceTime - session.keyAt) / 1000 + (settings?.clockOffsetSec ?? 0);
    if (elapsedSec > 0 && elapsedSec <= PACE_LAG_SEC) {
      return CREEP_MPH;
    }
    return getScheduledMph(schedules.get(sheet), elapsedSec - PACE_LAG_SEC);
  };

  return {
    getPaceMph,
    storage: {
      ...storage,
      getItem: async key => {
        const text = await storage.getItem(key);
        entries.set(key, {text});
        return text;
      },
      setItem: (key, text) => {
        entries.set(key, {text});
        return storage.setItem(key, text);
      },
    },
  };
};
