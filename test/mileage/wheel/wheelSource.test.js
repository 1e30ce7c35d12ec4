import {encodeWheelPacket} from '../../standIns/bluetooth';
import {startWheelSource} from './wheelHarness';

describe('revolutions', () => {
  test.each([
    ['the first count is a baseline', [500000, 500004], 4],
    ['a wrap at 2^32 counts on', [2 ** 32 - 2, 2], 4],
    ['a repeated count adds nothing', [10, 14, 14, 14], 4],
    ['rolling back and forward adds nothing', [500, 497, 500, 502], 2],
    ['a long roll back adds nothing', [500, 490, 480, 470, 460, 480, 500], 0],
    ['rolling back across the wrap adds nothing', [1, 2 ** 32 - 2, 1], 0],
    ['a restarted counter is a new baseline', [20500, 0, 4], 4],
    ['a restart from a low count is a new baseline', [12, 0, 4], 4],
    ['a restart from above 2^31 is a new baseline', [3e9, 0, 4], 4],
    ['an impossible leap is a new baseline', [100, 9000, 9004], 4],
    ['766 in one packet count', [1000, 1766], 766],
  ])('%s', async (_, counts, expectedRevolutionCount) => {
    const {source, sendCounts} = await startWheelSource();
    sendCounts(...counts);
    expect(source.getReading().revolutionCount).toBe(expectedRevolutionCount);
  });

  test('those made while the link was down are added', async () => {
    const {bluetooth, source, sendCounts, advanceSeconds} =
      await startWheelSource();
    sendCounts(1000);
    bluetooth.setSensorInRange(false);
    await advanceSeconds(600);
    bluetooth.setSensorInRange(true);
    await advanceSeconds(3);
    sendCounts(4000);
    expect(source.getReading().revolutionCount).toBe(3000);
  });

  test('those made since a checkpoint are added', async () => {
    const firstRun = await startWheelSource();
    firstRun.sendCounts(1000, 1005);
    const {source, sendCounts} = await startWheelSource({
      checkpoint: firstRun.source.getCheckpoint(),
    });
    sendCounts(1105);
    expect(source.getReading().revolutionCount).toBe(100);
  });

  test('a damaged checkpoint is ignored', async () => {
    const {source, sendCounts} = await startWheelSource({
      checkpoint: {countedRevs: 'x'},
    });
    sendCounts(500, 504);
    expect(source.getReading().revolutionCount).toBe(4);
  });

  test('become miles through the circumference and calibration', async () => {
    const {samples, sendCounts} = await startWheelSource({
      wheelCircMm: 2200,
      calibrationPct: -2.5,
    });
    sendCounts(0, 100);
    expect(samples[1].deltaMiles).toBeCloseTo(0.133284, 6);
  });
});

describe('speed', () => {
  test.each([
    ['event times, not arrival times', 10, 11],
    ['event times that wrap at 64 s', 63.5, 64.5],
  ])('comes from %s', async (_, firstEventSec, secondEventSec) => {
    const {bluetooth, clock, source} = await startWheelSource();
    bluetooth.emitPacket(encodeWheelPacket(100, firstEventSec));
    clock.advanceBy(400);
    bluetooth.emitPacket(encodeWheelPacket(104, secondEventSec));
    expect(source.getReading().speedMph).toBeCloseTo(18.79);
  });

  test('is limited to 100 mph', async () => {
    const {source, sendCounts} = await startWheelSource();
    sendCounts(0, 766);
    expect(source.getReading().speedMph).toBe(100);
  });

  test('falls to 0 three seconds after the last revolution', async () => {
    const {source, sendCounts} = await startWheelSource();
    sendCounts(0, 4, 4, 4, 4);
    expect(source.getReading()).toMatchObject({hasSignal: true, speedMph: 0});
  });

  test('reports its expiry when the sensor stops sending', async () => {
    const {clock, onChange, sendCounts} = await startWheelSource();
    sendCounts(0, 4);
    onChange.mockClear();
    clock.advanceBy(3000);
    expect(onChange).toHaveBeenCalledTimes(1);
  });
});
