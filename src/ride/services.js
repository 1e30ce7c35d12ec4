import {createMutations} from '../storage/mutations';
import {createRecords, loadRecords, observeFailures} from '../storage/records';
import {createObservable} from '../utils/observable';
import {createRideController} from './rideController';

/** The whole app below the screens. The screens and the replay tool share it. */
export const createServices = devices => {
  const records = createRecords(devices);
  const mutations = createMutations({records, clock: devices.clock});
  const rideController = createRideController({devices, records, mutations});
  const isLaunched = createObservable(false);
  let isShutDown = false;

  const launch = async () => {
    isShutDown = false;
    await loadRecords(records);
    if (!isShutDown) {
      rideController.resumeSavedRide();
      isLaunched.setValue(true);
    }
  };

  // Android can destroy the activity and keep the JavaScript runtime, where a
  // running ride would compete with the one that the next activity resumes.
  const shutDown = () => {
    isShutDown = true;
    rideController.suspendRide();
  };

  return {
    records,
    hasStorageFailure: observeFailures(records),
    mutations,
    rideController,
    isLaunched,
    launch,
    shutDown,
  };
};
