import {decodeCscPacket} from '../../../src/mileage/wheel/cscPacket';

const decodeHex = hex => decodeCscPacket(Buffer.from(hex, 'hex'));

test.each([
  ['wheel data', '01fe0200000004', [766, 1024, null, null]],
  ['crank data', '022a001008', [null, null, 42, 2064]],
  [
    'wheel and crank data',
    '030102030405060708090a',
    [0x04030201, 0x0605, 0x0807, 0x0a09],
  ],
  [
    'the largest values as unsigned',
    '01ffffffffffff',
    [4294967295, 65535, null, null],
  ],
  [
    'past reserved flags and surplus bytes',
    'fd050000000100aabb',
    [5, 1, null, null],
  ],
])(
  'decodes %s',
  (_, hex, [wheelRevs, wheelEventTime, crankRevs, crankEventTime]) => {
    expect(decodeHex(hex)).toEqual({
      wheelRevs,
      wheelEventTime,
      crankRevs,
      crankEventTime,
    });
  },
);

test.each(['', '01', '01fe02000000', '022a0010', '03fe02000000042a00'])(
  'rejects the truncated packet "%s"',
  hex => {
    expect(decodeHex(hex)).toBeNull();
  },
);
