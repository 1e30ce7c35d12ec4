/** Numeric ranges, shared by the forms, the stored schemas and replay files. */
export const RANGES = {
  mileage: {min: 0, max: 999.99, decimals: 2},
  avgMph: {min: 1, max: 60, decimals: 2},
  durationSec: {min: 1, max: 7200, decimals: 0},
  wheelCircMm: {min: 1000, max: 3000, decimals: 0},
  calibrationPct: {min: -10, max: 10, decimals: 2},
  beepVolume: {min: 0, max: 1},
  clockOffsetSec: {min: -59, max: 59, decimals: 3},
};

export const MAX_NAME_LENGTH = 60;
export const MAX_LINES_PER_SHEET = 500;

// Together these keep the `sheets` value under Android's 2 MB row limit.
export const MAX_SHEET_COUNT = 500;
export const MAX_TOTAL_LINE_COUNT = 10000;

export const MAX_CHECK_RECORD_COUNT = 1000;
