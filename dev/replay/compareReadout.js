import {isDeepStrictEqual} from 'node:util';

const NUMBER_TOLERANCE = 0.000001;

const isNumber = value => typeof value === 'number';

const isRange = value =>
  Array.isArray(value) && value.length === 2 && value.every(isNumber);

const isMatch = (actual, expected) => {
  if (isNumber(actual) && isNumber(expected)) {
    return Math.abs(actual - expected) <= NUMBER_TOLERANCE;
  }
  if (isNumber(actual) && isRange(expected)) {
    return actual >= expected[0] && actual <= expected[1];
  }
  return isDeepStrictEqual(actual, expected);
};

/** Returns one message for each field of `expected` that `actual` does not match. */
export const listMismatches = (actual, expected) =>
  Object.keys(expected)
    .filter(field => !isMatch(actual[field], expected[field]))
    .map(
      field =>
        `"${actual.ride}" at t=${actual.t}: ${field} is ${JSON.stringify(
          actual[field],
        )}, ` + `expected ${JSON.stringify(expected[field])}`,
    );
