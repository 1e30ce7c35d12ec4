import {findKeyInstant, getSyncedOffsetSec} from '../../src/timing/keyClock';
import {getTimeAfterKey} from '../support/builders';

// jest.config.js sets the time zone to America/New_York.
test.each([
  ['later today', '09:00', '2027-05-02T08:00-04:00', '2027-05-02T09:00-04:00'],
  [
    'earlier today',
    '09:00',
    '2027-05-02T15:00-04:00',
    '2027-05-02T09:00-04:00',
  ],
  [
    'after midnight',
    '00:02',
    '2027-05-02T23:50-04:00',
    '2027-05-03T00:02-04:00',
  ],
  [
    'before midnight',
    '23:50',
    '2027-01-01T00:10-05:00',
    '2026-12-31T23:50-05:00',
  ],
  [
    'after daylight saving starts',
    '08:00',
    '2027-03-13T23:00-05:00',
    '2027-03-14T08:00-04:00',
  ],
  [
    'in the repeated hour',
    '01:30',
    '2027-11-07T01:25-05:00',
    '2027-11-07T01:30-05:00',
  ],
])('the nearest key time can be %s', (_, keyTime, now, expected) => {
  expect(findKeyInstant(keyTime, Date.parse(now))).toBe(Date.parse(expected));
});

test.each([
  ['moves back to the nearest minute', 12.345, 0, -12.345],
  ['moves forward to the nearest minute', 47.5, 0, 12.5],
  ['starts from the current offset', 15, 40, 45],
  ['takes the previous minute above +59 s', 0.5, 50, -0.5],
  ['takes the next minute below -59 s', 59.5, -50, 0.5],
])('sync %s', (_, deviceSec, oldOffsetSec, expectedOffsetSec) => {
  expect(getSyncedOffsetSec(getTimeAfterKey(deviceSec), oldOffsetSec)).toBe(
    expectedOffsetSec,
  );
});
