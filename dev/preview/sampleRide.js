import {MS_PER_MINUTE} from '../../src/constants/units';
import {createServices} from '../../src/ride/services';
import {formatHourMinute} from '../../src/utils/dates';
import {createSampleSheet} from './sampleEvent';

const START_COUNTDOWN_MS = 5000;

/** Stores the sample sheet and a ride that is about to start. The app must be stopped. */
export const storeSampleRide = async ({devices, setControls}) => {
  const keyAt = Math.ceil(devices.clock.now() / MS_PER_MINUTE) * MS_PER_MINUTE;
  const sheet = createSampleSheet(keyAt, {
    id: 'sample',
    keyTime: formatHourMinute(new Date(keyAt)),
  });
  devices.clock.setTime(keyAt - START_COUNTDOWN_MS);
  setControls({clockRate: 1, isHoldingPace: true});

  const services = createServices(devices);
  await services.launch();
  services.mutations.saveSheet(sheet);
  services.rideController.startRide(sheet);
  services.shutDown();
  // Records are written behind, in microtasks.
  await new Promise(resolve => setTimeout(resolve));
};
