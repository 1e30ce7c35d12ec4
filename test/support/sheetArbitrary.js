import fc from 'fast-check';
import {sortLines} from '../../src/sheets/lines';
import {validateLines} from '../../src/sheets/validation';
import {buildFreeTime, buildLoopEnd, buildReset, buildSpeed} from './builders';

const stepArbitrary = fc.record({
  type: fc.constantFrom('speed', 'speed', 'reset', 'reset', 'free', 'newLoop'),
  gapHundredths: fc.oneof(
    fc.constant(0),
    fc.integer({min: 1, max: 500}),
    fc.integer({min: 1, max: 500}),
  ),
  spanHundredths: fc.integer({min: 0, max: 300}),
  avgMph: fc.integer({min: 1, max: 60}),
  durationSec: fc.integer({min: 1, max: 900}),
  isAutomatic: fc.boolean(),
});

const buildLines = steps => {
  const lines = [buildSpeed(0, 24)];
  let loop = 0;
  let hundredths = 0;
  let resumeHundredths = 0;
  for (const {
    type,
    gapHundredths,
    spanHundredths,
    avgMph,
    durationSec,
    isAutomatic,
  } of steps) {
    hundredths += gapHundredths;
    if (type === 'speed') {
      lines.push(buildSpeed(hundredths / 100, avgMph, {loop}));
    } else if (type === 'free') {
      lines.push(buildFreeTime(hundredths / 100, durationSec, {loop}));
    } else if (type === 'reset') {
      resumeHundredths = Math.max(
        resumeHundredths,
        hundredths + spanHundredths,
      );
      lines.push(
        buildReset(hundredths / 100, (hundredths + spanHundredths) / 100, {
          loop,
          durationSec: isAutomatic ? null : durationSec,
        }),
      );
    } else {
      lines.push(
        buildLoopEnd(Math.max(hundredths, resumeHundredths) / 100, {loop}),
      );
      loop += 1;
      hundredths = 0;
      resumeHundredths = 0;
    }
  }
  return sortLines(lines);
};

/** Valid lines, including touching and overlapping breaks and several loops. */
export const linesArbitrary = fc
  .array(stepArbitrary, {maxLength: 14, size: 'max'})
  .map(buildLines)
  .filter(lines => validateLines(lines).listError === null);

export const assertProperty = (...propertyArguments) =>
  fc.assert(fc.property(...propertyArguments), {seed: 20270502, numRuns: 300});
