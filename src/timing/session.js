import {MS_PER_SECOND, SECONDS_PER_HOUR} from '../constants/units';
import {findNearestIndex} from '../utils/numbers';
import {findKeyInstant} from './keyClock';
import {getDueSec, getGroundMiles, getPosition} from './schedule';

const MAX_RESUME_DELTA_SEC = 12 * SECONDS_PER_HOUR;

/**
 * A session holds only what the rider and the mileage source did. State,
 * countdown and status derive from it and the clock; see readout.js.
 */
export const createSession = ({id, sheet, clockNow}) => ({
  id,
  sheetId: sheet.id,
  startedAt: clockNow,
  keyAt: findKeyInstant(sheet.keyTime, clockNow),
  loop: 0,
  mileage: 0,
  lastCheckLoop: null,
  lastCheckMileage: null,
  manualAdjustTotal: 0,
  appliedLineIds: [],
  outageCorrection: null,
});

export const getElapsedSec = (session, clockNow) =>
  (clockNow - session.keyAt) / MS_PER_SECOND;

export const getSessionPosition = (course, session) =>
  getPosition(course, session.loop, session.mileage);

export const getGroundMilesBetween = (course, fromSession, toSession) =>
  getGroundMiles(course, getSessionPosition(course, toSession)) -
  getGroundMiles(course, getSessionPosition(course, fromSession));

export const getLastCheckPosition = (course, session) =>
  session.lastCheckLoop === null
    ? null
    : getPosition(course, session.lastCheckLoop, session.lastCheckMileage);

/** Breaks apply in order, so the last applied line identifies all of them. */
export const getAppliedBreakCount = (course, {appliedLineIds}) => {
  const lastLineId = appliedLineIds[appliedLineIds.length - 1];
  return lastLineId ? course.lineTimings.get(lastLineId).breakIndex + 1 : 0;
};

export const getLastAppliedBreak = (course, session) =>
  course.breaks[getAppliedBreakCount(course, session) - 1];

export const getNextBreak = (course, session) =>
  course.breaks[getAppliedBreakCount(course, session)];

/** The loop that Zero selects: the one whose start is due nearest the clock. */
export const findZeroLoop = (course, session, clockNow) =>
  findNearestIndex(
    course.loops.map(loop => getDueSec(course, loop.start)),
    getElapsedSec(session, clockNow),
  );

/** Whether every loop and line that `session` refers to exists in `course`. */
export const isSessionOnCourse = (course, session) =>
  Math.max(session.loop, session.lastCheckLoop ?? 0) < course.loops.length &&
  session.appliedLineIds.every(id => course.lineTimings.has(id));

/** Whether `session` is too far off schedule to belong to today's event. */
export const isSessionStale = (course, session, clockNow) => {
  const dueSec = getDueSec(course, getSessionPosition(course, session));
  return (
    Math.abs(getElapsedSec(session, clockNow) - dueSec) > MAX_RESUME_DELTA_SEC
  );
};
