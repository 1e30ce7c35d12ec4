import {createVirtualPhone} from '../../test/standIns/virtualPhone';
import {InvalidRideError} from './invalidRideError';

export const READOUT_FIELDS = [
  'state',
  'loop',
  'mileage',
  'dueSec',
  'status',
  'seconds',
  'go',
  'warning',
  'nextPossible',
  'sheetMph',
  'speedMph',
  'nextBreak',
  'countdown',
  'keySeconds',
  'signal',
];

const createStepError = ({ride, step}, cause) =>
  new InvalidRideError(`${ride.location}: step at t=${step.t}: ${cause}`);

const requireServices = context => {
  if (!context.phone.services) {
    throw createStepError(
      context,
      'the app is not running; add a "launch" step',
    );
  }
  return context.phone.services;
};

const requireActiveRide = context => {
  const activeRide =
    requireServices(context).rideController.activeRide.getValue();
  if (!activeRide) {
    throw createStepError(context, 'no ride is active; add a "ride" step');
  }
  return activeRide;
};

const COMMANDS = {
  ride: context =>
    requireServices(context).rideController.startRide(context.ride.sheet),
  swipeRight: context => requireActiveRide(context).swipeMileage(1),
  swipeLeft: context => requireActiveRide(context).swipeMileage(-1),
  check: context => requireActiveRide(context).recordCheck(),
  zero: context => requireActiveRide(context).zeroMileage(),
  syncClock: context => requireServices(context).mutations.syncClock(),
  sensorAway: ({phone}) => phone.setSensorInRange(false),
  sensorBack: ({phone}) => phone.setSensorInRange(true),
  kill: ({phone}) => phone.killApp(),
  launch: ({phone}) => phone.killApp().then(phone.launchApp),
};

export const COMMAND_NAMES = Object.keys(COMMANDS);

const typeMileage = context => {
  const {setMileage: mileage, loop} = context.step;
  const activeRide = requireActiveRide(context);
  if (loop >= activeRide.loops.length) {
    throw createStepError(context, `the sheet has no loop ${loop}`);
  }
  activeRide.setMileage(mileage, loop);
};

const takeReadout = context => {
  const {phone, ride, step} = context;
  requireActiveRide(context);
  const readout = phone.getReadout();
  return {
    ride: ride.name,
    t: step.t,
    ...Object.fromEntries(READOUT_FIELDS.map(field => [field, readout[field]])),
    beeps: phone.takeCues(),
  };
};

/** Plays a parsed ride and calls `onRead(actual, expected)` for each read step. */
export const playRide = async (ride, onRead) => {
  const getStepTime = step => ride.keyAt + Math.round(step.t * 1000);
  const phone = createVirtualPhone(getStepTime(ride.steps[0] ?? {t: 0}));
  await phone.launchApp();
  phone.services.mutations.saveSheet(ride.sheet);
  phone.services.mutations.updateSettings(ride.settings);

  for (const step of ride.steps) {
    const context = {phone, ride, step};
    const timestamp = getStepTime(step);
    await phone.advanceTo(timestamp);
    if ('do' in step) {
      await COMMANDS[step.do](context);
    } else if ('setMileage' in step) {
      typeMileage(context);
    } else if ('fix' in step) {
      const [latitude, longitude, accuracy, speed] = step.fix;
      phone.devices.location.emitFix({
        latitude,
        longitude,
        accuracy,
        speed,
        timestamp,
      });
    } else if ('packet' in step) {
      phone.devices.bluetooth.emitPacket(Buffer.from(step.packet, 'hex'));
    } else {
      onRead(takeReadout(context), step.read);
    }
  }
};
