import {sortLines} from '../../src/sheets/lines';
import {proofreadLines} from '../../src/sheets/proofreading';
import {buildReset, buildSpeed} from '../support/builders';

const proofreadLastLine = (...lines) =>
  proofreadLines(sortLines([buildSpeed(0, 24), ...lines])).rows.at(-1);

test('a reset is timed on arrival', () => {
  expect(proofreadLastLine(buildReset(10, 12)).timing).toMatchObject({
    dueSec: 1500,
    durationSec: 300,
  });
});

test('a speed change in a skipped span is timed as if ridden', () => {
  expect(
    proofreadLastLine(buildReset(9.61, 10.37), buildSpeed(10, 17)),
  ).toMatchObject({
    timing: {dueSec: expect.closeTo(1500)},
    likelyTypo: null,
  });
});

test.each([
  [4.4, null],
  [4.04, 'offTenth'],
  [4.5, 'offMinute'],
])('a speed change at %d has likelyTypo %s', (mileage, likelyTypo) => {
  expect(proofreadLastLine(buildSpeed(mileage, 18))).toMatchObject({
    likelyTypo,
    error: undefined,
  });
});

test('a line after an invalid one has no due time', () => {
  expect(
    proofreadLastLine(buildReset(5, 4), buildSpeed(8, 18)).timing,
  ).toBeUndefined();
});

test('lines have no due time until there is a speed', () => {
  expect(proofreadLines([buildReset(1, 2)]).rows[0].timing).toBeUndefined();
});
