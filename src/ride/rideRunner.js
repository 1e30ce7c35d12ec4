import {createMileageSource} from '../mileage/createMileageSource';
import {applyClockOffset} from '../timing/keyClock';
import {computeReadout} from '../timing/readout';
import {reduceRide} from '../timing/rideReducer';
import {getGroundMilesBetween, getLastAppliedBreak} from '../timing/session';
import {isMoving} from '../timing/status';
import {createObservable} from '../utils/observable';
import {createBeeper} from './beeper';

const SAVE_INTERVAL_MS = 5000;

/**
 * Runs one session: joins the clock, mileage source, timing, saving and beeps,
 * and publishes a readout whenever a displayed value can have changed.
 *
 * @param {(notice: {type: string}) => void} onNotice Receives events for toasts.
 */
export const startRideRunner = ({
  devices,
  records,
  course,
  initialSession,
  onNotice,
}) => {
  const {clock, sound} = devices;
  const readout = createObservable(null);
  let settings = records.settings.getValue();
  let session = initialSession;
  let source = null;
  let measuredAt = null;
  // From a loss of signal until the sample that makes up for it.
  let isMileageHeld = true;
  let savedAt = null;
  let tickTimer = null;
  const beeper = createBeeper({sound, settings});

  const toClockTime = deviceTime =>
    applyClockOffset(deviceTime, settings.clockOffsetSec);
  const getClockNow = () => toClockTime(clock.now());

  // The mileage and the source's checkpoint are one stored value. Whichever
  // save survives a kill, the source adds exactly the distance covered since.
  const saveSession = () => {
    savedAt = clock.now();
    records.session.setValue({
      ...session,
      sourceCheckpoint: source.getCheckpoint(),
    });
  };

  const updateReadout = () => {
    const clockNow = getClockNow();
    const newReadout = computeReadout({
      course,
      session,
      clockNow,
      reading: {...source.getReading(), source: settings.source},
      measuredAt,
      previousReadout: readout.getValue(),
    });
    isMileageHeld = isMileageHeld || newReadout.signal === 'none';
    beeper.handleReadout(newReadout);

    // Each delay is derived from the clock, so timer latency cannot accumulate.
    const nextTickAt = Math.min(newReadout.nextChangeAt, beeper.getNextCueAt());
    clock.clearTimeout(tickTimer);
    tickTimer = clock.setTimeout(updateReadout, nextTickAt - clockNow);

    if (Math.abs(clock.now() - savedAt) >= SAVE_INTERVAL_MS) {
      saveSession();
    }
    readout.setValue(newReadout);
  };

  /** @returns {?object} A notice if `action` passed a break without a countdown. */
  const dispatch = (action, {shouldSave}) => {
    const appliedLineCount = session.appliedLineIds.length;
    session = reduceRide(course, session, action);
    const hasAppliedLines = session.appliedLineIds.length > appliedLineCount;
    if (shouldSave || hasAppliedLines) {
      saveSession();
    }
    updateReadout();
    return hasAppliedLines && readout.getValue().state === 'riding'
      ? {
          type: 'breakPassed',
          breakType: getLastAppliedBreak(course, session).type,
        }
      : null;
  };

  const handleSample = ({
    deltaMiles,
    speedMph,
    since,
    at,
    isBaseline,
    isEstimated,
  }) => {
    const previousSession = session;
    const action = {
      type: 'sample',
      deltaMiles,
      since: toClockTime(since),
      at: toClockTime(at),
    };
    const isCounted = deltaMiles > 0 && action.at > session.keyAt;
    measuredAt = isCounted && isMoving(speedMph) ? action.at : null;
    isMileageHeld = false;

    const breakNotice = dispatch(action, {shouldSave: isBaseline});
    if (isEstimated && isCounted) {
      onNotice({
        type: 'gapEstimated',
        miles: getGroundMilesBetween(course, previousSession, session),
      });
    } else if (breakNotice) {
      onNotice(breakNotice);
    }
  };

  const startSource = checkpoint => {
    source = createMileageSource({
      devices,
      settings,
      checkpoint,
      onSample: handleSample,
      onChange: updateReadout,
    });
    saveSession();
    source.start({canPrompt: true});
  };

  const stopWatchingSettings = records.settings.subscribe(newSettings => {
    const hasSourceChanged = newSettings.source !== settings.source;
    settings = newSettings;
    measuredAt = null;
    if (hasSourceChanged) {
      source.stop();
      startSource(null);
    }
    updateReadout();
  });

  startSource(initialSession.sourceCheckpoint ?? null);
  updateReadout();

  return {
    readout,
    getClockNow,
    getSession: () => session,
    saveSession,
    updateReadout,
    restartSource: () => source.start({canPrompt: false}),
    /** Applies and saves an action of the rider. */
    dispatchRiderAction: action => {
      measuredAt = null;
      return dispatch(
        {...action, at: getClockNow(), isMileageHeld},
        {shouldSave: true},
      );
    },
    stop: () => {
      clock.clearTimeout(tickTimer);
      stopWatchingSettings();
      source.stop();
      beeper.close();
    },
  };
};
