import {searchLastIndex} from '../utils/binarySearch';
import {hasPassed, hasReached} from './precision';
import {
  findLastBreak,
  getDueSec,
  getGroundMiles,
  getLoopMileage,
} from './schedule';
import {
  getLastCheckPosition,
  getNextBreak,
  getSessionPosition,
} from './session';

// No check stands this close after another or, under whole-minute rules,
// after the start.
const CLEAR_MILES = 3;

const findPossiblePosition = (course, minPosition) => {
  const {wholeMinutePositions} = course;
  if (wholeMinutePositions) {
    const lastPassedIndex = searchLastIndex(wholeMinutePositions, position =>
      hasPassed(Math.max(minPosition, CLEAR_MILES), position),
    );
    return wholeMinutePositions[lastPassedIndex + 1] ?? null;
  }
  const lastBreak = findLastBreak(course, minPosition);
  return lastBreak && hasPassed(minPosition, lastBreak.start)
    ? Math.max(minPosition, lastBreak.end)
    : minPosition;
};

/**
 * @returns {?{mileage: number, dueSec: number, distanceMiles: number}} The next
 *   possible check. `distanceMiles` excludes skipped spans.
 */
export const findNextPossible = (course, session) => {
  const riderPosition = getSessionPosition(course, session);
  const checkPosition = getLastCheckPosition(course, session) ?? -Infinity;
  const position = findPossiblePosition(
    course,
    Math.max(riderPosition, checkPosition + CLEAR_MILES),
  );
  if (position === null) {
    return null;
  }

  const distanceMiles =
    getGroundMiles(course, position) - getGroundMiles(course, riderPosition);
  const lastBreak = findLastBreak(course, position);
  const nextBreak = getNextBreak(course, session);
  const isStartOfPendingBreak =
    nextBreak &&
    hasReached(position, nextBreak.start) &&
    !hasPassed(position, lastBreak.start);
  return isStartOfPendingBreak
    ? {
        mileage: lastBreak.lines[0].atMileage,
        dueSec: lastBreak.arrivalSec,
        distanceMiles,
      }
    : {
        mileage: getLoopMileage(course, position).mileage,
        dueSec: getDueSec(course, position),
        distanceMiles,
      };
};
