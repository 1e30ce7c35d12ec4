import {RANGES} from '../../src/constants/limits';
import {parseNumber} from '../../src/utils/parseNumber';

test.each([
  ['mileage', '12,4', 12.4],
  ['mileage', '.5', 0.5],
  ['mileage', ',5', 0.5],
  ['mileage', '12.', 12],
  ['mileage', '012.40', 12.4],
  ['mileage', '12.400', 12.4],
  ['mileage', ' 12 . 4\u00a0', 12.4],
  ['mileage', '１２．４', 12.4],
  ['mileage', '-0', 0],
  ['mileage', '999.99', 999.99],
  ['calibrationPct', '− 2,5', -2.5],
  ['calibrationPct', '+3', 3],
  ['wheelCircMm', '2,100', 2100],
  ['wheelCircMm', '2 100', 2100],
])('%s "%s" is read as %d', (rangeName, text, value) => {
  expect(parseNumber(text, RANGES[rangeName])).toEqual({value});
});

test.each([
  ['mileage', ' ', 'numberRequired'],
  ['mileage', '1e3', 'notANumber'],
  ['mileage', '0x10', 'notANumber'],
  ['mileage', '.', 'notANumber'],
  ['mileage', '1.2.3', 'notANumber'],
  ['mileage', '12 4', 'notANumber'],
  ['mileage', '12.345', 'tooManyDecimals'],
  ['mileage', '-1', 'negative'],
  ['mileage', '1000', 'outOfRange'],
  ['mileage', '1,000', 'outOfRange'],
  ['avgMph', '0', 'outOfRange'],
  ['avgMph', '61', 'outOfRange'],
  ['wheelCircMm', '2100.5', 'notAnInteger'],
])('%s "%s" is refused as %s', (rangeName, text, code) => {
  expect(parseNumber(text, RANGES[rangeName])).toMatchObject({error: {code}});
});
