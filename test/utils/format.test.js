import {formatIsoDate, parseIsoDate} from '../../src/utils/dates';
import {
  formatDueTime,
  formatDuration,
  formatMileage,
  formatStatusSeconds,
} from '../../src/utils/format';

test.each([
  [1.999, '1.99'],
  [0.7 + 0.1, '0.80'],
  [4.35, '4.35'],
])('mileage %d is truncated to %s', (mileage, expected) => {
  expect(formatMileage(mileage)).toBe(expected);
});

test.each([
  [59.6, '1:00'],
  [7199, '1:59:59'],
])('a duration of %d s is %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  ['early', 12, '−12'],
  ['onTime', 0, '+0'],
  ['late', 999, '+999'],
  ['late', 1000, '+16:40'],
])('status %s %i is %s', (status, seconds, expected) => {
  expect(formatStatusSeconds({status, seconds})).toBe(expected);
});

test('a due time wraps at midnight', () => {
  expect(formatDueTime('23:50', 1265)).toBe('00:11:05');
});

test('an evening west of UTC keeps its date', () => {
  expect(formatIsoDate(new Date(2027, 2, 14, 23, 30))).toBe('2027-03-14');
});

test('an ISO date is parsed as a local day', () => {
  expect(parseIsoDate('2027-03-14').getDate()).toBe(14);
});
