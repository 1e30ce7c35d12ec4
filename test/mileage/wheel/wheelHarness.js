import {createWheelSource} from '../../../src/mileage/wheel/wheelSource';
import {DEFAULT_SETTINGS} from '../../../src/storage/schemas';
import {
  createBluetoothStandIn,
  encodeWheelPacket,
} from '../../standIns/bluetooth';
import {createVirtualClock} from '../../standIns/virtualClock';
import {advanceClockTo, flushPromises} from '../../standIns/virtualPhone';
import {SENSOR_SETTINGS} from '../../support/builders';

export const startWheelSource = async ({
  bluetooth = createBluetoothStandIn(),
  checkpoint = null,
  ...settings
} = {}) => {
  const clock = createVirtualClock();
  const samples = [];
  const onChange = jest.fn();
  const source = createWheelSource({
    bluetooth,
    clock,
    settings: {...DEFAULT_SETTINGS, ...SENSOR_SETTINGS, ...settings},
    checkpoint,
    onSample: sample => samples.push(sample),
    onChange,
  });
  await source.start({canPrompt: true});
  await flushPromises();

  return {
    bluetooth,
    clock,
    source,
    samples,
    onChange,
    advanceSeconds: seconds =>
      advanceClockTo(clock, clock.now() + seconds * 1000),
    /** Sends one packet a second with these cumulative counts. */
    sendCounts: (...counts) =>
      counts.forEach(count => {
        clock.advanceBy(1000);
        bluetooth.emitPacket(encodeWheelPacket(count, clock.now() / 1000));
      }),
  };
};
