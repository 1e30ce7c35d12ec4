import {createBluetoothStandIn} from '../../standIns/bluetooth';
import {flushPromises} from '../../standIns/virtualPhone';
import {startWheelSource} from './wheelHarness';

const CRANK_PACKETS = Array(3).fill(Buffer.from('022a001008', 'hex'));

const startWithoutAccess = () => {
  const bluetooth = createBluetoothStandIn();
  bluetooth.setAccess('denied');
  return startWheelSource({bluetooth});
};

test('a lost link is no signal', async () => {
  const {bluetooth, source} = await startWheelSource();
  bluetooth.setSensorInRange(false);
  expect(source.getReading()).toMatchObject({hasSignal: false, problem: null});
});

test('a lost link is retried every 3 s', async () => {
  const {bluetooth, advanceSeconds} = await startWheelSource();
  bluetooth.setSensorInRange(false);
  await advanceSeconds(30);
  expect(bluetooth.getAttemptCount()).toBe(1 + 10);
});

test('starting again opens no second link', async () => {
  const {bluetooth, source} = await startWheelSource();
  await source.start({canPrompt: false});
  expect(bluetooth.getAttemptCount()).toBe(1);
});

test('no attempt is made while Bluetooth is off', async () => {
  const {bluetooth, source, advanceSeconds} = await startWheelSource();
  bluetooth.setAdapterState('off');
  await advanceSeconds(30);
  expect(bluetooth.getAttemptCount()).toBe(1);
  expect(source.getReading().problem).toBe('bluetoothOff');
});

test('the link returns when Bluetooth is switched on', async () => {
  const {bluetooth, source} = await startWheelSource();
  bluetooth.setAdapterState('off');
  bluetooth.setAdapterState('on');
  await flushPromises();
  expect(source.getReading()).toMatchObject({hasSignal: true, problem: null});
});

test('denied access is reported', async () => {
  const {source} = await startWithoutAccess();
  expect(source.getReading().problem).toBe('bluetoothDenied');
});

test('the link opens on the next start after access is granted', async () => {
  const {bluetooth, source} = await startWithoutAccess();
  bluetooth.setAccess('granted');
  await source.start({canPrompt: false});
  await flushPromises();
  expect(source.getReading().hasSignal).toBe(true);
});

test('access granted after stop opens no link', async () => {
  const {bluetooth, source} = await startWithoutAccess();
  bluetooth.setAccess('granted');
  const pendingStart = source.start({canPrompt: true});
  source.stop();
  await pendingStart;
  expect(bluetooth.getAttemptCount()).toBe(0);
});

test('stop cancels a pending retry', async () => {
  const {bluetooth, clock, source} = await startWheelSource();
  bluetooth.setSensorInRange(false);
  source.stop();
  expect(clock.getTimerCount()).toBe(0);
});

test.each([
  [null, 'sensorUnpaired'],
  ['unknown-id', 'sensorUnknown'],
])('sensorId %s is reported as %s', async (sensorId, problem) => {
  const {source} = await startWheelSource({sensorId});
  expect(source.getReading()).toMatchObject({hasSignal: false, problem});
});

test('a sensor that sends only cadence is no signal', async () => {
  const {bluetooth, source} = await startWheelSource();
  CRANK_PACKETS.forEach(bluetooth.emitPacket);
  expect(source.getReading()).toMatchObject({
    hasSignal: false,
    problem: 'sensorCadenceOnly',
  });
});

test('cadence packets between wheel packets are ignored', async () => {
  const {bluetooth, source, sendCounts} = await startWheelSource();
  sendCounts(10);
  CRANK_PACKETS.forEach(bluetooth.emitPacket);
  expect(source.getReading()).toMatchObject({hasSignal: true, problem: null});
});
