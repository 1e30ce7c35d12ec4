import {createServices} from '../../src/ride/services';
import {createSoundStandIn, createStandInDevices} from './devices';
import {createStorageStandIn} from './storage';
import {createVirtualClock} from './virtualClock';

export const flushPromises = () =>
  new Promise(resolve => setImmediate(resolve));

/** Advances a virtual clock and lets promises settle after each timer. */
export const advanceClockTo = async (clock, endTime) => {
  do {
    await flushPromises();
  } while (clock.runNextTimer(endTime));
  clock.advanceTo(endTime);
};

/**
 * Runs the app's services without a screen. The clock, the storage and the
 * sensor's range outlive a kill; `devices` and `services` belong to one process.
 */
export const createVirtualPhone = (startTime, storedItems) => {
  const clock = createVirtualClock(startTime);
  const storage = createStorageStandIn(storedItems);
  const cues = [];
  let isSensorInRange = true;

  const createProcessDevices = () => {
    const sound = createSoundStandIn(cue => cues.push(cue));
    const devices = createStandInDevices({clock, storage, sound});
    devices.bluetooth.setSensorInRange(isSensorInRange);
    return devices;
  };

  const phone = {
    clock,
    storage,
    devices: createProcessDevices(),
    services: null,

    launchApp: async () => {
      phone.services = createServices(phone.devices);
      phone.services.launch();
      await flushPromises();
    },
    /** Detaches the app from every timer and device without notifying it. */
    killApp: async () => {
      await flushPromises();
      clock.clearTimers();
      phone.services = null;
      phone.devices = createProcessDevices();
    },
    advanceTo: endTime => advanceClockTo(clock, endTime),
    setSensorInRange: isInRange => {
      isSensorInRange = isInRange;
      phone.devices.bluetooth.setSensorInRange(isInRange);
    },
    getRide: () => phone.services?.rideController.activeRide.getValue() ?? null,
    getReadout: () => {
      const ride = phone.getRide();
      ride.updateReadout();
      return ride.readout.getValue();
    },
    /** Returns the cues played since the previous call. */
    takeCues: () => cues.splice(0),
  };
  return phone;
};
