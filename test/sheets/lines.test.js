import {removeLine, sortLines, upsertLine} from '../../src/sheets/lines';
import {compileSchedule} from '../../src/timing/compileSchedule';
import {getDueSec} from '../../src/timing/schedule';
import {buildLoopEnd, buildReset, buildSpeed} from '../support/builders';
import {assertProperty, linesArbitrary} from '../support/sheetArbitrary';

const firstLoopEnd = buildLoopEnd(20.1);
const threeLoops = sortLines([
  buildSpeed(0, 24),
  firstLoopEnd,
  buildReset(2.2, 3.3, {loop: 1}),
  buildLoopEnd(10, {loop: 1}),
  buildSpeed(1, 30, {loop: 2}),
]);

test('deleting a loop end continues the mileage into the next loop', () => {
  expect(removeLine(threeLoops, firstLoopEnd.id)).toMatchObject([
    {loop: 0, atMileage: 0},
    {loop: 0, atMileage: 22.3, resumeMileage: 23.4},
    {loop: 0, atMileage: 30.1},
    {loop: 1, atMileage: 1},
  ]);
});

test('deleting a loop end keeps the due times', () => {
  const getFinalDueSec = lines => getDueSec(compileSchedule(lines), 50);
  expect(getFinalDueSec(removeLine(threeLoops, firstLoopEnd.id))).toBeCloseTo(
    getFinalDueSec(threeLoops),
  );
});

test('adding a deleted loop end restores the sheet', () => {
  expect(
    upsertLine(removeLine(threeLoops, firstLoopEnd.id), firstLoopEnd),
  ).toEqual(threeLoops);
});

test('changing the mileage of a loop end moves no other line', () => {
  const movedLoopEnd = {...firstLoopEnd, atMileage: 25};
  expect(upsertLine(threeLoops, movedLoopEnd)).toEqual(
    threeLoops.with(1, movedLoopEnd),
  );
});

test('changing a loop end to another type joins the loops', () => {
  const lines = upsertLine(
    threeLoops,
    buildSpeed(20.1, 18, {id: firstLoopEnd.id}),
  );
  expect(lines.map(line => line.loop)).toEqual([0, 0, 0, 0, 1]);
});

test('deleting any line of any sheet keeps all the others', () => {
  const collectIds = lines => new Set(lines.map(line => line.id));
  assertProperty(linesArbitrary, lines => {
    for (const line of lines) {
      expect(collectIds([...removeLine(lines, line.id), line])).toEqual(
        collectIds(lines),
      );
    }
  });
});
