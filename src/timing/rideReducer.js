import {roundToHundredths} from '../utils/numbers';
import {hasPassed, hasReached} from './precision';
import {
  findIndexAt,
  findLastBreak,
  getLoopMileage,
  getPosition,
} from './schedule';
import {
  getAppliedBreakCount,
  getGroundMilesBetween,
  getLastCheckPosition,
  getSessionPosition,
} from './session';
import {getUncountedMiles} from './uncountedMiles';

const SWIPE_MILES = 0.1;
const NO_LAST_CHECK = {lastCheckLoop: null, lastCheckMileage: null};

// Measured distance past the start of a break continues from its end.
const carryOvershoot = (position, {start, end}) =>
  end + Math.max(0, position - start);

// A manual mileage inside a skipped span becomes the resume mileage.
const snapToResume = (position, {end}) => Math.max(position, end);

/** Moves to `target` and applies each pending break on the way. */
const moveTo = (course, session, target, crossBreak) => {
  const {breaks} = course;
  let {appliedLineIds} = session;
  let position = target;
  let index = getAppliedBreakCount(course, session);
  while (index < breaks.length && hasReached(position, breaks[index].start)) {
    position = crossBreak(position, breaks[index]);
    appliedLineIds = appliedLineIds.concat(
      breaks[index].lines.map(line => line.id),
    );
    index += 1;
  }
  return {...session, ...getLoopMileage(course, position), appliedLineIds};
};

const addSample = (course, session, sample) => {
  const {keyAt, outageCorrection} = session;
  const correction =
    outageCorrection?.at >= sample.since ? outageCorrection : null;
  const miles = getUncountedMiles(sample, {
    addedMiles: correction?.addedMiles ?? 0,
    exactAt: correction?.isExact ? correction.at : keyAt,
  });
  const target = getSessionPosition(course, session) + miles;
  return {
    ...moveTo(course, session, target, carryOvershoot),
    outageCorrection: null,
  };
};

const swipeMileage = (course, session, {direction}) => {
  const stepMiles = direction * SWIPE_MILES;
  const target = getPosition(
    course,
    session.loop,
    Math.max(0, session.mileage + stepMiles),
  );
  return {
    ...moveTo(course, session, target, snapToResume),
    manualAdjustTotal: roundToHundredths(session.manualAdjustTotal + stepMiles),
  };
};

/** Re-arms the breaks beyond `target` and clears a last check beyond it. */
const rewindTo = (course, session, target) => {
  const checkPosition = getLastCheckPosition(course, session) ?? -Infinity;
  const reachedBreaks = course.breaks.slice(
    0,
    findIndexAt(course.breaks, target) + 1,
  );
  return {
    ...session,
    ...(hasPassed(checkPosition, target) && NO_LAST_CHECK),
    appliedLineIds: reachedBreaks.flatMap(({lines}) =>
      lines.map(line => line.id),
    ),
  };
};

const setMileage = (course, session, {mileage, loop = session.loop}) => {
  const typedPosition = getPosition(course, loop, mileage);
  const lastBreak = findLastBreak(course, typedPosition);
  const target = lastBreak
    ? snapToResume(typedPosition, lastBreak)
    : typedPosition;
  const isLower = hasPassed(getSessionPosition(course, session), target);
  const rewoundSession = isLower ? rewindTo(course, session, target) : session;
  return moveTo(course, rewoundSession, target, snapToResume);
};

const zeroMileage = (course, session, {loop}) =>
  moveTo(
    course,
    {...session, ...NO_LAST_CHECK, appliedLineIds: []},
    getPosition(course, loop, 0),
    snapToResume,
  );

/** Applies a manual change, and records it for addSample if the mileage is held. */
const applyCorrection = (course, session, action, changeMileage) => {
  const newSession = changeMileage(course, session, action);
  if (!action.isMileageHeld || action.at < session.keyAt) {
    return newSession;
  }
  const {addedMiles = 0, isExact = false} = session.outageCorrection ?? {};
  return {
    ...newSession,
    outageCorrection: {
      at: action.at,
      addedMiles:
        addedMiles + getGroundMilesBetween(course, session, newSession),
      isExact: isExact || action.type !== 'swipe',
    },
  };
};

/** Returns the session after `action`. Action times are on the app's clock. */
export const reduceRide = (course, session, action) => {
  switch (action.type) {
    case 'start':
      return zeroMileage(course, session, {loop: 0});
    case 'sample':
      return addSample(course, session, action);
    case 'swipe':
      return applyCorrection(course, session, action, swipeMileage);
    case 'setMileage':
      return applyCorrection(course, session, action, setMileage);
    case 'zero':
      return applyCorrection(course, session, action, zeroMileage);
    case 'setLastCheck':
      return {
        ...session,
        lastCheckLoop: action.loop,
        lastCheckMileage: action.mileage,
      };
    default:
      throw new Error(`Unknown ride action type: ${action.type}`);
  }
};
