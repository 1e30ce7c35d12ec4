import {v4 as createUuid} from 'uuid';
import {MAX_LINES_PER_SHEET, RANGES} from '../constants/limits';
import {SECONDS_PER_MINUTE} from '../constants/units';
import {formatMileage} from '../utils/format';
import {parseNumber} from '../utils/parseNumber';
import {createLine, isBeyondLoopEnd, upsertLine} from './lines';
import {proofreadLines} from './proofreading';

// A form holds a line's id, type, loop and autoDuration, and these fields as text.
const FIELD_RANGES = {
  atMileage: RANGES.mileage,
  avgMph: RANGES.avgMph,
  resumeMileage: RANGES.mileage,
  minutes: {
    min: 0,
    max: RANGES.durationSec.max / SECONDS_PER_MINUTE,
    decimals: 0,
  },
  seconds: {min: 0, max: SECONDS_PER_MINUTE - 1, decimals: 0},
};

export const REQUIRED_FIELDS = {
  speed: ['atMileage', 'avgMph'],
  reset: ['atMileage', 'resumeMileage'],
  free: ['atMileage'],
  newLoop: ['atMileage'],
};

export const DURATION_FIELDS = ['minutes', 'seconds'];

export const hasDuration = type => type === 'reset' || type === 'free';

export const isDurationAutomatic = form =>
  form.type === 'reset' && form.autoDuration;

export const formatDurationFields = durationSec => {
  if (durationSec === null) {
    return {minutes: '', seconds: ''};
  }
  const roundedSec = Math.round(durationSec);
  return {
    minutes: String(Math.floor(roundedSec / SECONDS_PER_MINUTE)),
    seconds: String(roundedSec % SECONDS_PER_MINUTE),
  };
};

export const createEmptyForm = ({type = 'speed', loop}) => ({
  id: createUuid(),
  type,
  loop,
  atMileage: '',
  avgMph: '',
  resumeMileage: '',
  ...formatDurationFields(null),
  autoDuration: true,
});

export const createFormFromLine = line => ({
  id: line.id,
  type: line.type,
  loop: line.loop,
  atMileage: formatMileage(line.atMileage),
  avgMph: String(line.avgMph ?? ''),
  resumeMileage:
    line.resumeMileage === null ? '' : formatMileage(line.resumeMileage),
  ...formatDurationFields(line.durationSec),
  autoDuration: line.type !== 'reset' || line.autoDuration,
});

/** The empty form that follows `line` in a run of entries. */
export const createNextForm = ({type, loop}) =>
  createEmptyForm(type === 'newLoop' ? {loop: loop + 1} : {type, loop});

export const isFormBlank = form =>
  Object.keys(FIELD_RANGES).every(name => form[name].trim() === '');

/** @returns {{line: ?object, errors: object}} `line` is null if a field is invalid. */
const parseForm = form => {
  const hasTypedDuration = hasDuration(form.type) && !isDurationAutomatic(form);
  const errors = {};
  const parseField = (name, text) => {
    const {value, error} = parseNumber(text, FIELD_RANGES[name]);
    if (error) {
      errors[name] = error;
    }
    return value;
  };

  const fields = {id: form.id, type: form.type, loop: form.loop};
  for (const name of REQUIRED_FIELDS[form.type]) {
    fields[name] = parseField(name, form[name]);
  }
  if (hasTypedDuration) {
    const [minutes, seconds] = DURATION_FIELDS.map(name =>
      parseField(name, form[name].trim() || '0'),
    );
    fields.durationSec = minutes * SECONDS_PER_MINUTE + seconds;
    if (
      fields.durationSec < RANGES.durationSec.min ||
      fields.durationSec > RANGES.durationSec.max
    ) {
      errors.minutes = {code: 'durationOutOfRange'};
    }
  }
  return {
    line: Object.keys(errors).length === 0 ? createLine(fields) : null,
    errors,
  };
};

/**
 * Parses `form` and checks it against the sheet's `lines`.
 *
 * @returns `line`, which is null unless it can be saved; `errors` by field
 *   name, or under `form`; the `durationSec` that the line adds, if known; and
 *   `movedLineCount`, the lines that saving moves into a new loop.
 */
export const evaluateForm = (form, lines) => {
  const {line, errors} = parseForm(form);
  if (!line) {
    return {line, errors, durationSec: null, movedLineCount: 0};
  }

  const newLines = upsertLine(lines, line);
  const {error, timing} = proofreadLines(newLines).rows.find(
    row => row.line === line,
  );
  // An error without a field is solved by another line, so it does not block.
  if (error?.field) {
    errors[error.field] = error;
  }
  if (newLines.length > MAX_LINES_PER_SHEET) {
    errors.form = {code: 'tooManyLines', max: MAX_LINES_PER_SHEET};
  }

  const isValid = Object.keys(errors).length === 0;
  const isMoved = other =>
    line.type === 'newLoop' &&
    other.id !== line.id &&
    isBeyondLoopEnd(other, line);
  return {
    line: isValid ? line : null,
    errors,
    durationSec: timing?.durationSec ?? null,
    movedLineCount: isValid ? lines.filter(isMoved).length : 0,
  };
};
