import {createMotorcycle} from '../standIns/motorcycle';
import {createVirtualPhone, flushPromises} from '../standIns/virtualPhone';
import {buildSheet, buildStoredItems, getTimeAfterKey} from './builders';

/** A virtual phone on a motorcycle, with a ride started `secondsAfterKey`. */
export const startRidingPhone = async ({
  sheet = buildSheet(),
  settings,
  secondsAfterKey = 0,
} = {}) => {
  const phone = createVirtualPhone(
    getTimeAfterKey(secondsAfterKey),
    buildStoredItems({sheets: [sheet], settings}),
  );
  const motorcycle = createMotorcycle(5);
  await phone.launchApp();
  phone.services.rideController.startRide(sheet);
  await flushPromises();
  motorcycle.rideOneSecond(phone.devices, 0);

  return Object.assign(phone, {
    rideFor: async (seconds, speedMph, options) => {
      for (let second = 0; second < seconds; second++) {
        await phone.advanceTo(phone.clock.now() + 1000);
        motorcycle.rideOneSecond(phone.devices, speedMph, options);
      }
    },
    restartApp: async () => {
      await phone.killApp();
      await phone.launchApp();
    },
    recordNotices: () => {
      const notices = [];
      phone.getRide().subscribeToNotices(notice => notices.push(notice));
      return notices;
    },
  });
};
