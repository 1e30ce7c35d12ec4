import * as v from 'valibot';
import {validateLines} from '../sheets/validation';
import {
  CheckSchema,
  DEFAULT_SETTINGS,
  SessionSchema,
  SettingsSchema,
  SheetSchema,
} from './schemas';

/** Keeps the valid items, so that one damaged item does not lose the others. */
const decodeList = (data, isValidItem) => {
  if (!Array.isArray(data)) {
    return {value: [], isDamaged: true};
  }
  const value = data.filter(isValidItem);
  return {value, isDamaged: value.length < data.length};
};

export const decodeSheets = data =>
  decodeList(
    data,
    sheet => v.is(SheetSchema, sheet) && !validateLines(sheet.lines).listError,
  );

export const decodeChecks = data =>
  decodeList(data, check => v.is(CheckSchema, check));

/** Replaces each damaged setting with its default. */
export const decodeSettings = data => {
  const entries = Object.entries(SettingsSchema.entries).map(
    ([name, schema]) => [
      name,
      v.is(schema, data?.[name]) ? data[name] : DEFAULT_SETTINGS[name],
    ],
  );
  return {
    value: Object.fromEntries(entries),
    isDamaged: !v.is(SettingsSchema, data),
  };
};

export const decodeSession = data =>
  data === null || v.is(SessionSchema, data)
    ? {value: data, isDamaged: false}
    : {value: null, isDamaged: true};
