import {expandUuid, SENSOR_ID} from '../standIns/libraries/bleModule';
import {setUpBluetooth} from './setUpBluetooth';

jest.useFakeTimers();

const ADVERTISEMENT = {id: SENSOR_ID, name: null, localName: null, rssi: -61};

describe.each(['android', 'ios'])('scanSensors on %s', platform => {
  let bluetooth;
  let radio;
  let getSubscribedEvents;

  const startScan = () => {
    const listeners = {onSensor: jest.fn(), onError: jest.fn()};
    return {...listeners, stop: bluetooth.scanSensors(listeners)};
  };

  beforeEach(() => {
    ({bluetooth, radio, getSubscribedEvents} = setUpBluetooth({platform}));
  });

  test('scans for the speed service with live signal strength', () => {
    startScan();
    expect(radio.getScan()).toEqual({
      serviceUuids: [expandUuid('1816')],
      options: {allowDuplicates: true, scanMode: 2},
    });
  });

  test.each([
    [{name: 'Speed 41'}, 'Speed 41'],
    [{localName: 'Hub 7'}, 'Hub 7'],
    [{}, null],
  ])('names a sensor that advertises %j as %s', (names, expectedName) => {
    const {onSensor} = startScan();
    radio.emitAdvertisement({...ADVERTISEMENT, ...names});
    expect(onSensor.mock.calls).toEqual([
      [{id: SENSOR_ID, name: expectedName, rssi: -61}],
    ]);
  });

  test('skips an advertisement without a signal strength', () => {
    const {onSensor} = startScan();
    radio.emitAdvertisement({...ADVERTISEMENT, rssi: 127});
    expect(onSensor).not.toHaveBeenCalled();
  });

  test.each([
    [101, 'denied'],
    [102, 'off'],
    [601, 'locationOff'],
    [600, 'failed'],
  ])('ends on error %i with %s', (errorCode, expected) => {
    const {onError} = startScan();
    radio.emitScanError(errorCode);
    expect(onError.mock.calls).toEqual([[expected]]);
    expect(radio.getScan()).toBeNull();
  });

  test('reports a rejected start as failed', async () => {
    jest.spyOn(radio, 'startDeviceScan').mockRejectedValue(new Error('Busy'));
    const {onError} = startScan();
    await jest.runAllTimersAsync();
    expect(onError.mock.calls).toEqual([['failed']]);
  });

  test('leaves no scan or subscription after stop', () => {
    startScan().stop();
    expect(radio.getScan()).toBeNull();
    expect(getSubscribedEvents()).toEqual([]);
  });

  test('ends a running scan when another starts', () => {
    const firstScan = startScan();
    startScan();
    radio.emitAdvertisement(ADVERTISEMENT);
    expect(firstScan.onSensor).not.toHaveBeenCalled();
  });

  test('ignores the stop of a replaced scan', () => {
    const firstScan = startScan();
    const secondScan = startScan();
    firstScan.stop();
    radio.emitAdvertisement(ADVERTISEMENT);
    expect(secondScan.onSensor).toHaveBeenCalledTimes(1);
  });
});
