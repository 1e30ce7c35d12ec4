import {compileSchedule} from '../timing/compileSchedule';
import {isWholeMinute, isWholeTenth} from '../timing/precision';
import {validateLines} from './validation';

/** Times the lines before the first invalid one; later times would be wrong. */
const computeLineTimings = (sortedLines, lineErrors) => {
  const errorIndex = sortedLines.findIndex(line => lineErrors.has(line.id));
  const validLines =
    errorIndex < 0 ? sortedLines : sortedLines.slice(0, errorIndex);
  return validLines[0]?.type === 'speed'
    ? compileSchedule(validLines).lineTimings
    : new Map();
};

/** Clubs put every speed change on a whole tenth and a whole minute. */
const findLikelyTypo = (line, timing) => {
  if (line.type !== 'speed') {
    return null;
  }
  if (!isWholeTenth(line.atMileage)) {
    return 'offTenth';
  }
  return timing && !isWholeMinute(timing.dueSec) ? 'offMinute' : null;
};

/**
 * Checks the lines of a draft, which need not be valid.
 *
 * @returns {{rows: object[], listError: ?object}} One row
 *   `{line, timing, error, likelyTypo}` for each line.
 */
export const proofreadLines = sortedLines => {
  const {lineErrors, listError} = validateLines(sortedLines);
  const lineTimings = computeLineTimings(sortedLines, lineErrors);
  const rows = sortedLines.map(line => {
    const timing = lineTimings.get(line.id);
    return {
      line,
      timing,
      error: lineErrors.get(line.id),
      likelyTypo: findLikelyTypo(line, timing),
    };
  });
  return {rows, listError};
};
