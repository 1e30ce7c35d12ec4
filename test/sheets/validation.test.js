import {
  validateCapacity,
  validateLines,
  validateName,
} from '../../src/sheets/validation';
import {
  buildFreeTime,
  buildLongSheet,
  buildLoopEnd,
  buildReset,
  buildSheet,
  buildSpeed,
} from '../support/builders';

test('a sheet needs a speed line', () => {
  expect(validateLines([buildReset(1, 2)]).listError.code).toBe('noSpeedLine');
});

test('the first speed must be at 0.00', () => {
  const line = buildSpeed(0.1, 24);
  expect(validateLines([line]).lineErrors.get(line.id).code).toBe(
    'firstSpeedNotAtZero',
  );
});

test.each([
  ['duplicateLine', buildSpeed(0, 18), []],
  ['resumeBeforeStart', buildReset(10, 9), []],
  ['resumeAtZero', buildReset(10, 0), []],
  ['beyondLoopEnd', buildFreeTime(21, 60), [buildLoopEnd(20)]],
  ['beyondLoopEnd', buildReset(19, 21), [buildLoopEnd(20)]],
  ['loopEndsEarly', buildLoopEnd(20), [buildReset(19, 21)]],
  ['emptyLoop', buildLoopEnd(0), []],
  ['loopWithoutStart', buildSpeed(1, 18, {loop: 1}), []],
  ['outOfRange', buildSpeed(1000, 18), []],
])('reports %s on the line at fault', (code, line, otherLines) => {
  const {lineErrors, listError} = validateLines([
    buildSpeed(0, 24),
    line,
    ...otherLines,
  ]);
  expect(lineErrors.get(line.id).code).toBe(code);
  expect(listError.code).toBe('invalidLines');
});

test('a mileage may repeat across types and loops', () => {
  const lines = [
    buildSpeed(0, 24),
    buildSpeed(5, 18),
    buildFreeTime(5, 60),
    buildLoopEnd(5),
    buildSpeed(5, 30, {loop: 1}),
  ];
  expect(validateLines(lines).listError).toBeNull();
});

test('a sheet holds 500 lines and no more', () => {
  expect(validateLines(buildLongSheet(500).lines).listError).toBeNull();
  expect(validateLines(buildLongSheet(501).lines).listError.code).toBe(
    'tooManyLines',
  );
});

test.each([
  ['only spaces', '  ', 'nameRequired'],
  ['61 characters', 'x'.repeat(61), 'nameTooLong'],
  ['60 emoji', '🏁'.repeat(60), undefined],
])('a name of %s', (_, name, code) => {
  expect(validateName(name)?.code).toBe(code);
});

describe('capacity', () => {
  const largestLine = buildReset(888.88, 999.99, {durationSec: 7200, loop: 10});
  const fullSheets = Array(500).fill(
    buildSheet(Array(20).fill(largestLine), {name: '🏁'.repeat(60)}),
  );

  test('the largest permitted list stays under 2 MB', () => {
    expect(validateCapacity(fullSheets)).toBeNull();
    expect(Buffer.byteLength(JSON.stringify(fullSheets))).toBeLessThan(2e6);
  });

  test('more than 10,000 lines are refused', () => {
    expect(validateCapacity(Array(21).fill(buildLongSheet(500))).code).toBe(
      'storageFull',
    );
  });

  test('more than 500 sheets are refused', () => {
    expect(validateCapacity(Array(501).fill(buildSheet())).code).toBe(
      'storageFull',
    );
  });
});
