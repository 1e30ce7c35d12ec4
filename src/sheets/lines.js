import {v4 as createUuid} from 'uuid';
import {roundToHundredths} from '../utils/numbers';

/** Also the order of lines that share a mileage. */
export const LINE_TYPES = ['speed', 'reset', 'free', 'newLoop'];

export const createLine = ({id = createUuid(), type, ...fields}) => ({
  id,
  type,
  loop: 0,
  avgMph: null,
  durationSec: null,
  resumeMileage: null,
  autoDuration: type === 'reset' && (fields.durationSec ?? null) === null,
  ...fields,
});

export const sortLines = lines =>
  [...lines].sort(
    (first, second) =>
      first.loop - second.loop ||
      first.atMileage - second.atMileage ||
      LINE_TYPES.indexOf(first.type) - LINE_TYPES.indexOf(second.type),
  );

export const countLoops = lines =>
  lines.filter(line => line.type === 'newLoop').length + 1;

export const getEndMileage = line => line.resumeMileage ?? line.atMileage;

const shiftLine = (line, loopOffset, mileageOffset) => ({
  ...line,
  loop: line.loop + loopOffset,
  atMileage: roundToHundredths(line.atMileage + mileageOffset),
  resumeMileage:
    line.resumeMileage === null
      ? null
      : roundToHundredths(line.resumeMileage + mileageOffset),
});

/** Whether adding the newLoop line `loopEnd` moves `line` into the new loop. */
export const isBeyondLoopEnd = (line, loopEnd) =>
  line.loop === loopEnd.loop &&
  line.atMileage >= loopEnd.atMileage &&
  getEndMileage(line) > loopEnd.atMileage;

// Splitting and joining loops renumber the affected lines, so that each keeps
// its position on the course and its due time.

const splitLoop = (lines, loopEnd) =>
  lines.map(line => {
    if (isBeyondLoopEnd(line, loopEnd)) {
      return shiftLine(line, 1, -loopEnd.atMileage);
    }
    return line.loop > loopEnd.loop ? shiftLine(line, 1, 0) : line;
  });

const joinLoops = (lines, loopEnd) =>
  lines.map(line => {
    if (line.loop === loopEnd.loop + 1) {
      return shiftLine(line, -1, loopEnd.atMileage);
    }
    return line.loop > loopEnd.loop ? shiftLine(line, -1, 0) : line;
  });

const addLine = (lines, newLine) =>
  sortLines([
    ...(newLine.type === 'newLoop' ? splitLoop(lines, newLine) : lines),
    newLine,
  ]);

export const removeLine = (lines, lineId) => {
  const removedLine = lines.find(line => line.id === lineId);
  const otherLines = lines.filter(line => line !== removedLine);
  return removedLine?.type === 'newLoop'
    ? sortLines(joinLoops(otherLines, removedLine))
    : otherLines;
};

/** Adds `newLine`, or replaces the line that has its id. */
export const upsertLine = (lines, newLine) => {
  const oldLine = lines.find(line => line.id === newLine.id);
  if (!oldLine) {
    return addLine(lines, newLine);
  }
  if (oldLine.type !== newLine.type) {
    return addLine(removeLine(lines, oldLine.id), newLine);
  }
  return sortLines(lines.map(line => (line === oldLine ? newLine : line)));
};
