import {getEndMileage, sortLines} from '../sheets/lines';
import {roundToHundredths} from '../utils/numbers';
import {hasPassed} from './precision';
import {getNominalSec} from './schedule';

/**
 * @typedef {object} Break Resets, free times and loop ends that touch or
 *   overlap, merged into one countdown.
 * @property {'reset' | 'free' | 'newLoop'} type The first of these among `lines`.
 * @property {object[]} lines
 * @property {number} start Position at which the break applies.
 * @property {number} end Position to which the mileage jumps.
 * @property {number} arrivalSec
 * @property {number} departureSec
 * @property {number} offsetSec Due time minus nominal time from `end` onward.
 * @property {number} totalSkippedMiles Miles skipped up to `end`.
 */

const BREAK_TYPE_PRECEDENCE = ['reset', 'free', 'newLoop'];

const compileLoops = sortedLines => {
  const loops = [{start: 0, endMileage: null}];
  for (const line of sortedLines.filter(({type}) => type === 'newLoop')) {
    const loop = loops[loops.length - 1];
    loop.endMileage = line.atMileage;
    loops.push({
      start: roundToHundredths(loop.start + line.atMileage),
      endMileage: null,
    });
  }
  return loops;
};

const compileSpeeds = (sortedLines, loops) => {
  const speeds = [];
  for (const line of sortedLines.filter(({type}) => type === 'speed')) {
    const start = loops[line.loop].start + line.atMileage;
    const nominalSec = speeds.length > 0 ? getNominalSec(speeds, start) : 0;
    speeds.push({start, mph: line.avgMph, nominalSec});
  }
  return speeds;
};

const createBreak = (start, speeds, previousBreak) => {
  const {offsetSec = 0, totalSkippedMiles = 0} = previousBreak ?? {};
  const arrivalSec = getNominalSec(speeds, start) + offsetSec;
  return {
    type: null,
    lines: [],
    start,
    end: start,
    arrivalSec,
    departureSec: arrivalSec,
    offsetSec,
    totalSkippedMiles,
  };
};

/** Merges `line` into `target` and returns the seconds that it adds. */
const extendBreak = (target, line, {loops, speeds}) => {
  const resumePosition = loops[line.loop].start + getEndMileage(line);
  // Miles that an earlier line of the break already skips count only once.
  const end = Math.max(target.end, resumePosition);
  const skippedSec =
    getNominalSec(speeds, end) - getNominalSec(speeds, target.end);
  const durationSec = line.autoDuration ? skippedSec : line.durationSec ?? 0;

  target.type = BREAK_TYPE_PRECEDENCE.find(
    type => type === target.type || type === line.type,
  );
  target.lines.push(line);
  target.departureSec += durationSec;
  target.offsetSec += durationSec - skippedSec;
  target.totalSkippedMiles += end - target.end;
  target.end = end;
  return durationSec;
};

/**
 * Compiles valid lines into sorted tables, so that each look-up in schedule.js
 * is a binary search. `lineTimings` maps a line id to its due time on arrival,
 * its duration and the index of the last break up to that line.
 */
export const compileSchedule = lines => {
  const sortedLines = sortLines(lines);
  const loops = compileLoops(sortedLines);
  const speeds = compileSpeeds(sortedLines, loops);
  const breaks = [];
  const lineTimings = new Map();

  for (const line of sortedLines) {
    const position = loops[line.loop].start + line.atMileage;
    const lastBreak = breaks[breaks.length - 1];
    // Clubs print the time of a line in a skipped span as if it were ridden.
    const dueSec = Math.max(
      lastBreak?.arrivalSec ?? 0,
      getNominalSec(speeds, position) + (lastBreak?.offsetSec ?? 0),
    );

    let durationSec = 0;
    if (line.type !== 'speed') {
      if (!lastBreak || hasPassed(position, lastBreak.end)) {
        breaks.push(createBreak(position, speeds, lastBreak));
      }
      durationSec = extendBreak(breaks[breaks.length - 1], line, {
        loops,
        speeds,
      });
    }
    lineTimings.set(line.id, {
      dueSec,
      durationSec,
      breakIndex: breaks.length - 1,
    });
  }

  return {loops, speeds, breaks, lineTimings};
};
