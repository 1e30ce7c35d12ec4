import {createObservable} from '../utils/observable';
import {
  decodeChecks,
  decodeSession,
  decodeSettings,
  decodeSheets,
} from './decoders';
import {createRecord} from './record';
import {DEFAULT_SETTINGS} from './schemas';

const RECORD_FORMATS = {
  sheets: {emptyValue: [], decode: decodeSheets},
  settings: {emptyValue: DEFAULT_SETTINGS, decode: decodeSettings},
  session: {emptyValue: null, decode: decodeSession},
  checks: {emptyValue: [], decode: decodeChecks},
};

/** Returns the app's records by storage key. Load them before use. */
export const createRecords = ({storage, clock}) =>
  Object.fromEntries(
    Object.entries(RECORD_FORMATS).map(([key, format]) => [
      key,
      createRecord({storage, clock, key, ...format}),
    ]),
  );

export const loadRecords = records =>
  Promise.all(Object.values(records).map(record => record.load()));

/** Returns an observable that is true while any record retries a read or write. */
export const observeFailures = records => {
  const flags = Object.values(records).map(record => record.hasFailure);
  const hasAnyFailure = createObservable(false);
  const updateValue = () =>
    hasAnyFailure.setValue(flags.some(flag => flag.getValue()));
  flags.forEach(flag => flag.subscribe(updateValue));
  return hasAnyFailure;
};
