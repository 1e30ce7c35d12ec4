import {compileSchedule} from './compileSchedule';
import {listWholeMinutePositions} from './wholeMinutePositions';

/**
 * Compiles a valid sheet once per ride. A course is the sheet's schedule plus
 * `wholeMinutePositions`, which is null if a check can be anywhere.
 */
export const compileCourse = sheet => {
  const schedule = compileSchedule(sheet.lines);
  return {
    ...schedule,
    wholeMinutePositions: sheet.wholeMinuteChecks
      ? listWholeMinutePositions(schedule)
      : null,
  };
};
