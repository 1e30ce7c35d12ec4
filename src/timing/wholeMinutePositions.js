import {RANGES} from '../constants/limits';
import {SECONDS_PER_HOUR, SECONDS_PER_MINUTE} from '../constants/units';
import {roundToHundredths} from '../utils/numbers';
import {hasPassed, hasReached, isWholeMinute, isWholeTenth} from './precision';
import {
  findLastBreak,
  getDueSec,
  getLoopMileage,
  getSheetMph,
} from './schedule';

/** The positions between which due time is linear, in ascending order. */
const listStretchBounds = ({loops, speeds, breaks}) =>
  [
    ...speeds.map(({start}) => start),
    ...breaks.flatMap(({start, end}) => [start, end]),
    loops[loops.length - 1].start + RANGES.mileage.max,
  ].sort((first, second) => first - second);

const listStretchPositions = (schedule, start, end) => {
  const {mileage} = getLoopMileage(schedule, start);
  const lastBreak = findLastBreak(schedule, start);
  const isBreakStart = lastBreak && !hasPassed(start, lastBreak.start);
  const isArrivalPossible =
    isBreakStart &&
    isWholeTenth(mileage) &&
    isWholeMinute(lastBreak.arrivalSec);
  const positions = isArrivalPossible ? [start] : [];
  if (lastBreak && !hasReached(start, lastBreak.end)) {
    return positions;
  }

  const startSec = getDueSec(schedule, start);
  const milesPerSec = getSheetMph(schedule, start) / SECONDS_PER_HOUR;
  for (let minute = Math.floor(startSec / SECONDS_PER_MINUTE); ; minute++) {
    const miles = (minute * SECONDS_PER_MINUTE - startSec) * milesPerSec;
    if (hasReached(start + miles, end)) {
      return positions;
    }
    if (hasReached(miles, 0) && isWholeTenth(mileage + miles)) {
      positions.push(roundToHundredths(start + miles));
    }
  }
};

/** Lists, in order, the positions on a whole tenth that are due on a whole minute. */
export const listWholeMinutePositions = schedule => {
  const bounds = listStretchBounds(schedule);
  return bounds
    .slice(1)
    .flatMap((end, index) =>
      listStretchPositions(schedule, bounds[index], end),
    );
};
