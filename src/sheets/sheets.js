import {v4 as createUuid} from 'uuid';
import {MAX_NAME_LENGTH} from '../constants/limits';
import {formatIsoDate} from '../utils/dates';

const DEFAULT_KEY_TIME = '09:00';

export const createSheet = (now, fields) => ({
  id: createUuid(),
  eventDate: formatIsoDate(new Date(now)),
  keyTime: DEFAULT_KEY_TIME,
  wholeMinuteChecks: false,
  lines: [],
  createdAt: now,
  updatedAt: now,
  ...fields,
});

export const duplicateSheet = (now, sheet, nameSuffix) => ({
  ...sheet,
  id: createUuid(),
  name:
    [...sheet.name].slice(0, MAX_NAME_LENGTH - nameSuffix.length).join('') +
    nameSuffix,
  lines: sheet.lines.map(line => ({...line, id: createUuid()})),
  createdAt: now,
  updatedAt: now,
});

export const findLastSavedSheet = sheets =>
  [...sheets].sort((first, second) => second.updatedAt - first.updatedAt)[0];

const compareStart = (first, second) => {
  const firstStart = first.eventDate + first.keyTime;
  const secondStart = second.eventDate + second.keyTime;
  if (firstStart === secondStart) {
    return first.createdAt - second.createdAt;
  }
  return firstStart < secondStart ? -1 : 1;
};

/** Splits at `today` (ISO date). Each part starts with the event nearest today. */
export const partitionSheets = (sheets, today) => {
  const sortedSheets = [...sheets].sort(compareStart);
  return {
    upcoming: sortedSheets.filter(sheet => sheet.eventDate >= today),
    past: sortedSheets.filter(sheet => sheet.eventDate < today).reverse(),
  };
};
