import {
  MAX_LINES_PER_SHEET,
  MAX_NAME_LENGTH,
  MAX_SHEET_COUNT,
  MAX_TOTAL_LINE_COUNT,
  RANGES,
} from '../constants/limits';
import {getEndMileage, sortLines} from './lines';

// An error is `{code, ...parameters}`; `code` is a key of `errors` in en.json.

const getDuplicateKey = line => `${line.loop}/${line.type}/${line.atMileage}`;

/** Collects, in one pass, what each line is checked against. */
const summarizeLines = sortedLines => {
  const loopEnds = [];
  const lastMileages = [];
  const duplicateCounts = new Map();
  for (const line of sortedLines) {
    const key = getDuplicateKey(line);
    duplicateCounts.set(key, (duplicateCounts.get(key) ?? 0) + 1);
    lastMileages[line.loop] = Math.max(
      lastMileages[line.loop] ?? 0,
      getEndMileage(line),
    );
    if (line.type === 'newLoop' && line.loop === loopEnds.length) {
      loopEnds.push(line.atMileage);
    }
  }
  return {loopEnds, lastMileages, duplicateCounts};
};

const findLineError = (line, {loopEnds, lastMileages, duplicateCounts}) => {
  const {type, loop, atMileage, resumeMileage} = line;
  const loopEnd = loopEnds[loop] ?? Infinity;
  if (type === 'reset' && resumeMileage < atMileage) {
    const code = resumeMileage === 0 ? 'resumeAtZero' : 'resumeBeforeStart';
    return {field: 'resumeMileage', code, mileage: atMileage};
  }
  if (getEndMileage(line) > RANGES.mileage.max) {
    return {field: 'atMileage', code: 'outOfRange', ...RANGES.mileage};
  }
  if (loop > loopEnds.length) {
    return {field: 'atMileage', code: 'loopWithoutStart'};
  }
  if (duplicateCounts.get(getDuplicateKey(line)) > 1) {
    return {field: 'atMileage', code: 'duplicateLine', mileage: atMileage};
  }
  if (getEndMileage(line) > loopEnd) {
    const field = atMileage > loopEnd ? 'atMileage' : 'resumeMileage';
    return {field, code: 'beyondLoopEnd', mileage: loopEnd};
  }
  if (type === 'newLoop' && atMileage === 0) {
    return {field: 'atMileage', code: 'emptyLoop'};
  }
  if (type === 'newLoop' && lastMileages[loop] > atMileage) {
    return {
      field: 'atMileage',
      code: 'loopEndsEarly',
      mileage: lastMileages[loop],
    };
  }
  return null;
};

/**
 * @returns {{lineErrors: Map<string, object>, listError: ?object}} Errors by
 *   line id, and the error of the list as a whole, which is null if all is valid.
 */
export const validateLines = lines => {
  const sortedLines = sortLines(lines);
  const summary = summarizeLines(sortedLines);
  const lineErrors = new Map();

  const firstSpeed = sortedLines.find(line => line.type === 'speed');
  if (firstSpeed && (firstSpeed.loop > 0 || firstSpeed.atMileage > 0)) {
    lineErrors.set(firstSpeed.id, {field: null, code: 'firstSpeedNotAtZero'});
  }
  for (const line of sortedLines) {
    const error = findLineError(line, summary);
    if (error) {
      lineErrors.set(line.id, error);
    }
  }

  let listError = null;
  if (!firstSpeed) {
    listError = {code: 'noSpeedLine'};
  } else if (lines.length > MAX_LINES_PER_SHEET) {
    listError = {code: 'tooManyLines', max: MAX_LINES_PER_SHEET};
  } else if (lineErrors.size > 0) {
    listError = {code: 'invalidLines', count: lineErrors.size};
  }
  return {lineErrors, listError};
};

export const normalizeName = name => name.trim().replace(/\s+/g, ' ');

export const validateName = name => {
  const length = [...normalizeName(name)].length;
  if (length === 0) {
    return {code: 'nameRequired'};
  }
  return length > MAX_NAME_LENGTH
    ? {code: 'nameTooLong', max: MAX_NAME_LENGTH, length}
    : null;
};

export const validateCapacity = sheets => {
  const lineCount = sheets.reduce((sum, sheet) => sum + sheet.lines.length, 0);
  return sheets.length > MAX_SHEET_COUNT || lineCount > MAX_TOTAL_LINE_COUNT
    ? {
        code: 'storageFull',
        maxSheets: MAX_SHEET_COUNT,
        maxLines: MAX_TOTAL_LINE_COUNT,
      }
    : null;
};
