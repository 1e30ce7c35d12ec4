import {createLine, sortLines} from '../../src/sheets/lines';
import {createSheet} from '../../src/sheets/sheets';

const SAMPLE_LINES = [
  {type: 'speed', atMileage: 0, avgMph: 24},
  {type: 'reset', atMileage: 2.9, resumeMileage: 3.6},
  {type: 'speed', atMileage: 6, avgMph: 18},
  {type: 'reset', atMileage: 10.42, resumeMileage: 11.9},
  {type: 'speed', atMileage: 13.5, avgMph: 30},
  {type: 'speed', atMileage: 18, avgMph: 24},
  {type: 'free', atMileage: 24.4, durationSec: 900},
  {type: 'newLoop', atMileage: 24.4},
  {type: 'speed', loop: 1, atMileage: 0, avgMph: 20},
  {type: 'reset', loop: 1, atMileage: 7.65, resumeMileage: 9.3},
  {type: 'speed', loop: 1, atMileage: 12, avgMph: 24},
  {type: 'reset', loop: 1, atMileage: 17.1, resumeMileage: 18.8},
];

/** A made-up two-loop event. `fields` overrides any field of the sheet. */
export const createSampleSheet = (now, fields) =>
  createSheet(now, {
    name: 'Cedar Swamp Enduro',
    wholeMinuteChecks: true,
    lines: sortLines(SAMPLE_LINES.map(createLine)),
    ...fields,
  });
