import {createObservable} from '../utils/observable';

const FORMAT_VERSION = 1;
const RETRY_DELAY_MS = 1000;

const parseEnvelope = text => {
  try {
    const {version, data} = JSON.parse(text);
    return version === FORMAT_VERSION ? data : undefined;
  } catch {
    return undefined;
  }
};

/**
 * One stored key, held in memory and written behind.
 *
 * @param {(data: unknown) => {value: unknown, isDamaged: boolean}} decode
 *   Returns the usable part of `data`, which is undefined if parsing failed.
 */
export const createRecord = ({storage, clock, key, emptyValue, decode}) => {
  const value = createObservable(emptyValue);
  const hasFailure = createObservable(false);
  const wasDamaged = createObservable(false);
  let isLoaded = false;
  let isDirty = false;
  let isWriting = false;
  let damagedText = null;

  const retryUntilSuccess = async operation => {
    for (;;) {
      try {
        const result = await operation();
        hasFailure.setValue(false);
        return result;
      } catch {
        hasFailure.setValue(true);
        await new Promise(resolve => clock.setTimeout(resolve, RETRY_DELAY_MS));
      }
    }
  };

  const writeLatestValue = async () => {
    if (damagedText !== null) {
      await storage.setItem(`${key}.damaged.${clock.now()}`, damagedText);
      damagedText = null;
    }
    isDirty = false;
    await storage.setItem(
      key,
      JSON.stringify({version: FORMAT_VERSION, data: value.getValue()}),
    );
  };

  // Only one write is in flight, so a slow one cannot overwrite a newer one.
  const scheduleWrite = async () => {
    isDirty = true;
    if (isWriting) {
      return;
    }
    isWriting = true;
    while (isDirty) {
      await retryUntilSuccess(writeLatestValue);
    }
    isWriting = false;
  };

  const load = async () => {
    const text = await retryUntilSuccess(() => storage.getItem(key));
    isLoaded = true;
    if (text === null) {
      return;
    }
    const decoded = decode(parseEnvelope(text));
    value.setValue(decoded.value);
    if (decoded.isDamaged) {
      damagedText = text;
      wasDamaged.setValue(true);
      scheduleWrite();
    }
  };

  const setValue = newValue => {
    if (!isLoaded) {
      throw new Error(`Record "${key}" was written before it was loaded`);
    }
    value.setValue(newValue);
    scheduleWrite();
  };

  return {...value, setValue, load, hasFailure, wasDamaged};
};
