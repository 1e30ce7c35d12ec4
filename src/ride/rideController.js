import {v4 as createUuid} from 'uuid';
import {compileCourse} from '../timing/course';
import {applyClockOffset} from '../timing/keyClock';
import {reduceRide} from '../timing/rideReducer';
import {
  createSession,
  isSessionOnCourse,
  isSessionStale,
} from '../timing/session';
import {createEmitter, createObservable} from '../utils/observable';
import {createRiderActions} from './riderActions';
import {startRideRunner} from './rideRunner';

/** Starts, resumes and ends rides. At most one is active. */
export const createRideController = ({devices, records, mutations}) => {
  const {appState, clock, keepAwake} = devices;
  const activeRide = createObservable(null);
  const hasResumeFailed = createObservable(false);
  let stopActiveRide = null;

  const getClockNow = () =>
    applyClockOffset(clock.now(), records.settings.getValue().clockOffsetSec);

  const runSession = (sheet, course, initialSession) => {
    stopActiveRide?.();
    const notices = createEmitter();
    const runner = startRideRunner({
      devices,
      records,
      course,
      initialSession,
      onNotice: notices.emit,
    });

    const stopWatchingAppState = appState.subscribe(isForeground => {
      if (!isForeground) {
        runner.saveSession();
      } else if (isSessionStale(course, runner.getSession(), getClockNow())) {
        startRide(sheet);
      } else {
        // Android drops the keep-awake flag with the activity.
        keepAwake.activate();
        runner.restartSource();
        runner.updateReadout();
      }
    });
    keepAwake.activate();

    stopActiveRide = () => {
      stopWatchingAppState();
      keepAwake.deactivate();
      runner.stop();
    };
    activeRide.setValue({
      id: initialSession.id,
      loops: course.loops,
      readout: runner.readout,
      updateReadout: runner.updateReadout,
      subscribeToNotices: notices.subscribe,
      ...createRiderActions({
        runner,
        course,
        mutations,
        onNotice: notices.emit,
      }),
    });
  };

  const startRide = sheet => {
    const course = compileCourse(sheet);
    const session = createSession({
      id: createUuid(),
      sheet,
      clockNow: getClockNow(),
    });
    hasResumeFailed.setValue(false);
    runSession(sheet, course, reduceRide(course, session, {type: 'start'}));
  };

  /** Releases the devices and leaves the saved session to be resumed. */
  const suspendRide = () => {
    stopActiveRide?.();
    stopActiveRide = null;
    activeRide.setValue(null);
  };

  const endRide = () => {
    suspendRide();
    records.session.setValue(null);
  };

  const resumeSavedRide = () => {
    const session = records.session.getValue();
    if (!session) {
      hasResumeFailed.setValue(records.session.wasDamaged.getValue());
      return;
    }
    const sheet = records.sheets
      .getValue()
      .find(({id}) => id === session.sheetId);
    const course = sheet && compileCourse(sheet);
    if (!course || !isSessionOnCourse(course, session)) {
      endRide();
      hasResumeFailed.setValue(true);
    } else if (isSessionStale(course, session, getClockNow())) {
      startRide(sheet);
    } else {
      runSession(sheet, course, session);
    }
  };

  return {
    activeRide,
    hasResumeFailed,
    startRide,
    suspendRide,
    endRide,
    resumeSavedRide,
  };
};
