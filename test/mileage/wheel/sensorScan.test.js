import {createSensorScan} from '../../../src/mileage/wheel/sensorScan';
import {
  STAND_IN_SENSOR,
  createBluetoothStandIn,
} from '../../standIns/bluetooth';
import {createVirtualClock} from '../../standIns/virtualClock';
import {flushPromises} from '../../standIns/virtualPhone';

const startScan = async () => {
  const bluetooth = createBluetoothStandIn();
  const clock = createVirtualClock();
  const scan = createSensorScan({bluetooth, clock, onChange: () => {}});
  await scan.start({canPrompt: true});
  await flushPromises();
  return {bluetooth, clock, scan};
};

test('sensors stay in order of discovery', async () => {
  const {bluetooth, scan} = await startScan();
  bluetooth.emitAdvertisement({id: 'second', name: null, rssi: -40});
  bluetooth.emitAdvertisement({...STAND_IN_SENSOR, rssi: -90});
  expect(scan.getReading().sensors).toMatchObject([
    {rssi: -90},
    {id: 'second'},
  ]);
});

test('an advertisement without a name keeps the known name', async () => {
  const {bluetooth, scan} = await startScan();
  bluetooth.emitAdvertisement({...STAND_IN_SENSOR, name: null, rssi: -90});
  expect(scan.getReading().sensors[0].name).toBe(STAND_IN_SENSOR.name);
});

test('a scan error is reported', async () => {
  const {bluetooth, scan} = await startScan();
  bluetooth.failScans('locationOff');
  expect(scan.getReading().problem).toBe('locationOff');
});

test('starting again replaces a failed scan', async () => {
  const {bluetooth, scan} = await startScan();
  bluetooth.failScans('failed');
  await scan.start({canPrompt: true});
  expect(scan.getReading().problem).toBeNull();
  expect(bluetooth.getScanCount()).toBe(1);
});

test('stop ends the scan and its timer', async () => {
  const {bluetooth, clock, scan} = await startScan();
  scan.stop();
  expect(bluetooth.getScanCount()).toBe(0);
  expect(clock.getTimerCount()).toBe(0);
});
