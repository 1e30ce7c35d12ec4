import {RADIO_LATENCY_MS, SENSOR_ID} from '../standIns/libraries/bleModule';
import {setUpBluetooth} from './setUpBluetooth';

jest.useFakeTimers();

const PACKET = Uint8Array.of(0x01, 0xfe, 0x02, 0x00, 0x00, 0x00, 0x04);
const PACKET_BASE64 = 'Af4CAAAABA==';

// One moment inside each step of an attempt, and one after it has connected.
const ATTEMPT_OFFSETS_MS = [0, 0.5, 1.5, 2.5, 5].map(
  stepCount => stepCount * RADIO_LATENCY_MS,
);

const advanceTime = (durationMs = 1000) =>
  jest.advanceTimersByTimeAsync(durationMs);

describe.each(['android', 'ios'])('connectSensor on %s', platform => {
  let bluetooth;
  let radio;
  let getSubscribedEvents;

  const startAttempt = () => {
    const events = [];
    const disconnect = bluetooth.connectSensor(SENSOR_ID, {
      onConnect: () => events.push('connected'),
      onPacket: packet => events.push(packet),
      onClose: reason => events.push(reason),
    });
    return {events, disconnect};
  };

  const runAttempt = async durationMs => {
    const attempt = startAttempt();
    await advanceTime(durationMs);
    return attempt;
  };

  const expectSensorReleased = async () => {
    await advanceTime();
    expect(radio.isSensorInUse()).toBe(false);
    expect(getSubscribedEvents()).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  };

  beforeEach(() => {
    ({bluetooth, radio, getSubscribedEvents} = setUpBluetooth({platform}));
  });

  test('delivers each measurement as bytes', async () => {
    const {events} = await runAttempt();
    radio.emitMeasurement(PACKET_BASE64);
    expect(events).toEqual(['connected', PACKET]);
  });

  test('skips a measurement without a value', async () => {
    const {events} = await runAttempt();
    radio.emitMeasurement(null);
    expect(events).toEqual(['connected']);
  });

  test('stays connected beyond the attempt timeout', async () => {
    const {events} = await runAttempt(60000);
    expect(events).toEqual(['connected']);
  });

  test('closes once when the connection drops', async () => {
    const {events} = await runAttempt();
    radio.dropConnection();
    await expectSensorReleased();
    expect(events).toEqual(['connected', 'disconnected']);
  });

  test.each([
    [{connectErrorName: 'connectionFailed'}, 'disconnected'],
    [{connectErrorName: 'cancelled'}, 'disconnected'],
    [{connectErrorName: 'deviceNotFound'}, 'unknownSensor'],
    [{serviceUuid: 'other'}, 'notSpeedSensor'],
    [{characteristicUuid: 'other'}, 'notSpeedSensor'],
  ])('closes once on fault %j with %s', async (fault, expectedReason) => {
    Object.assign(radio.sensor, fault);
    const {events} = await runAttempt();
    await expectSensorReleased();
    expect(events).toEqual([expectedReason]);
  });

  test.each([{isInRange: false}, {hangsInDiscovery: true}])(
    'times out after 10 s on fault %j',
    async fault => {
      Object.assign(radio.sensor, fault);
      const {events} = await runAttempt(9999);
      expect(events).toEqual([]);
      await expectSensorReleased();
      expect(events).toEqual(['disconnected']);
    },
  );

  test('closes before the timeout when the link drops in discovery', async () => {
    radio.sensor.hangsInDiscovery = true;
    const {events} = await runAttempt();
    radio.dropConnection();
    await advanceTime();
    expect(events).toEqual(['disconnected']);
  });

  test('never connects when disconnected in the same tick', async () => {
    const connectToDevice = jest.spyOn(radio, 'connectToDevice');
    startAttempt().disconnect();
    await advanceTime();
    expect(connectToDevice).not.toHaveBeenCalled();
  });

  describe.each(ATTEMPT_OFFSETS_MS)('disconnect after %i ms', offsetMs => {
    let firstAttempt;

    beforeEach(async () => {
      firstAttempt = await runAttempt(offsetMs);
    });

    test('releases the sensor', async () => {
      firstAttempt.disconnect();
      await expectSensorReleased();
    });

    test('ends all callbacks', async () => {
      const expectedEvents = [...firstAttempt.events];
      firstAttempt.disconnect();
      radio.emitMeasurement(PACKET_BASE64);
      await advanceTime(20000);
      expect(firstAttempt.events).toEqual(expectedEvents);
    });

    test('does not disturb an immediate new attempt', async () => {
      firstAttempt.disconnect();
      const {events} = await runAttempt(20000);
      radio.emitMeasurement(PACKET_BASE64);
      expect(events).toEqual(['connected', PACKET]);
    });
  });

  test('waits for the teardown across an abandoned attempt', async () => {
    (await runAttempt()).disconnect();
    startAttempt().disconnect();
    const {events} = await runAttempt(20000);
    expect(events).toEqual(['connected']);
  });

  test('connects again when a cancellation is never confirmed', async () => {
    radio.sensor.hangsInCancellation = true;
    (await runAttempt()).disconnect();
    radio.sensor.hangsInCancellation = false;
    const {events} = await runAttempt(5000);
    expect(events).toEqual(['connected']);
  });

  test('ignores a late disconnect event of an earlier link', async () => {
    const {events} = await runAttempt();
    radio.emitDisconnectEvent();
    await advanceTime();
    expect(events).toEqual(['connected']);
  });

  test('ignores disconnect on an attempt that has closed', async () => {
    const closedAttempt = await runAttempt();
    radio.dropConnection();
    const {events} = await runAttempt();
    closedAttempt.disconnect();
    await advanceTime();
    expect(events).toEqual(['connected']);
  });
});
