import {MAX_CHECK_RECORD_COUNT} from '../constants/limits';
import {validateCapacity} from '../sheets/validation';
import {getSyncedOffsetSec} from '../timing/keyClock';

const excludeItem = (items, id) => items.filter(item => item.id !== id);

/** The changes that the app makes to sheets, settings and checks. */
export const createMutations = ({
  records: {sheets, settings, checks},
  clock,
}) => {
  const updateSettings = changes =>
    settings.setValue({...settings.getValue(), ...changes});

  return {
    /** Adds or replaces a valid sheet. Returns an error if storage is full. */
    saveSheet: sheet => {
      const newSheets = [
        {...sheet, updatedAt: clock.now()},
        ...excludeItem(sheets.getValue(), sheet.id),
      ];
      const error = validateCapacity(newSheets);
      if (!error) {
        sheets.setValue(newSheets);
      }
      return error;
    },
    deleteSheet: id => sheets.setValue(excludeItem(sheets.getValue(), id)),

    updateSettings,
    syncClock: () =>
      updateSettings({
        clockOffsetSec: getSyncedOffsetSec(
          clock.now(),
          settings.getValue().clockOffsetSec,
        ),
      }),

    addCheck: check =>
      checks.setValue(
        [...checks.getValue(), check].slice(-MAX_CHECK_RECORD_COUNT),
      ),
    deleteCheck: id => checks.setValue(excludeItem(checks.getValue(), id)),
  };
};
