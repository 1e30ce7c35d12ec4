import {
  createEmptyForm,
  createFormFromLine,
  evaluateForm,
} from '../../src/sheets/lineForm';
import {buildLongSheet, buildSpeed} from '../support/builders';
import {assertProperty, linesArbitrary} from '../support/sheetArbitrary';

const evaluateFields = (fields, lines = [buildSpeed(0, 24)]) =>
  evaluateForm({...createEmptyForm({loop: 0}), ...fields}, lines);

test('any line is unchanged by opening and saving its form', () => {
  assertProperty(linesArbitrary, lines => {
    expect(
      lines.map(line => evaluateForm(createFormFromLine(line), lines).line),
    ).toEqual(lines);
  });
});

test('text left in the fields of another type is ignored', () => {
  const {line} = evaluateFields({
    type: 'free',
    atMileage: '5',
    minutes: '10',
    avgMph: 'x',
  });
  expect(line).toMatchObject({durationSec: 600, avgMph: null});
});

test.each([
  ['', ''],
  ['120', '1'],
])('a duration of "%s" min "%s" s is out of range', (minutes, seconds) => {
  const {errors} = evaluateFields({
    type: 'free',
    atMileage: '5',
    minutes,
    seconds,
  });
  expect(errors.minutes.code).toBe('durationOutOfRange');
});

test('lines may be entered before the speed at 0.00', () => {
  expect(evaluateFields({atMileage: '5', avgMph: '18'}, []).line).toMatchObject(
    {atMileage: 5},
  );
});

test('line 501 is refused', () => {
  expect(
    evaluateFields({atMileage: '999', avgMph: '18'}, buildLongSheet(500).lines),
  ).toMatchObject({
    line: null,
    errors: {form: {code: 'tooManyLines'}},
  });
});
