import {MS_PER_SECOND, SECONDS_PER_MINUTE} from '../constants/units';
import {modulo} from '../utils/numbers';
import {findNextPossible} from './possibles';
import {ceilSeconds, floorSeconds, truncateMileage} from './precision';
import {getDueSec, getSheetMph} from './schedule';
import {
  getElapsedSec,
  getLastAppliedBreak,
  getNextBreak,
  getSessionPosition,
} from './session';
import {
  canEarlyRiderGo,
  getStatus,
  isApproachingPossible,
  isAtPossible,
} from './status';

const SAMPLE_INTERVAL_MS = 1000;
const FLASH_DURATION_MS = 20000;

/** Returns the running countdown, or null while riding. */
const findCountdown = (course, session, elapsedSec) => {
  if (ceilSeconds(-elapsedSec) > 0) {
    return {
      state: 'ready',
      startSec: getElapsedSec(session, session.startedAt),
      endSec: 0,
    };
  }
  const lastBreak = getLastAppliedBreak(course, session);
  const isActive =
    lastBreak &&
    lastBreak.type !== 'newLoop' &&
    ceilSeconds(lastBreak.departureSec - elapsedSec) > 0;
  return isActive
    ? {
        state: lastBreak.type,
        startSec: lastBreak.arrivalSec,
        endSec: lastBreak.departureSec,
      }
    : null;
};

const describeBreak = ({type, lines: [firstLine]}) => ({
  type: firstLine.type === 'newLoop' ? 'newLoop' : type,
  atMileage: firstLine.atMileage,
});

const getSecToNextWhole = seconds => floorSeconds(seconds) + 1 - seconds;

/**
 * Derives everything the dashboard shows. Times are on the app's clock.
 *
 * @param reading The source's reading, plus `source` ('gps' or 'sensor').
 * @param {?number} measuredAt When the mileage was last measured in motion.
 * @param {?object} previousReadout
 */
export const computeReadout = ({
  course,
  session,
  clockNow,
  reading,
  measuredAt = null,
  previousReadout = null,
}) => {
  const position = getSessionPosition(course, session);
  const elapsedSec = getElapsedSec(session, clockNow);
  const dueSec = getDueSec(course, position);
  const sheetMph = getSheetMph(course, position);
  const speedMph = reading.hasSignal ? reading.speedMph : 0;
  const countdown = findCountdown(course, session, elapsedSec);
  const state = countdown?.state ?? 'riding';

  // Between samples the clock advances and the mileage does not. Comparing
  // them as of the sample stops a steady rider's status from alternating.
  const isSampleFresh =
    measuredAt !== null && Math.abs(clockNow - measuredAt) < SAMPLE_INTERVAL_MS;
  const statusSec = isSampleFresh
    ? getElapsedSec(session, measuredAt)
    : elapsedSec;
  const deltaSec = floorSeconds(statusSec - dueSec);
  const {status, seconds} = getStatus(deltaSec);

  const possible = findNextPossible(course, session);
  const hasStarted = state !== 'ready';
  const atPossibleSince =
    hasStarted && isAtPossible(possible)
      ? previousReadout?.atPossibleSince ?? clockNow
      : null;
  const warning =
    atPossibleSince !== null ||
    (hasStarted && isApproachingPossible(possible, speedMph));
  const nextBreak = getNextBreak(course, session);

  const secToNextChange = Math.min(
    getSecToNextWhole(elapsedSec),
    isSampleFresh ? 1 : getSecToNextWhole(elapsedSec - dueSec),
    countdown ? getSecToNextWhole(elapsedSec - countdown.endSec) : 1,
  );

  return {
    state,
    clockNow,
    nextChangeAt:
      clockNow + Math.max(1, Math.round(secToNextChange * MS_PER_SECOND)),
    keySeconds: modulo(floorSeconds(elapsedSec), SECONDS_PER_MINUTE),
    loop: session.loop,
    mileage: session.mileage,
    dueSec,
    deltaSec,
    status,
    seconds,
    go:
      state === 'riding' &&
      (status !== 'early' ||
        canEarlyRiderGo({possible, elapsedSec: statusSec, speedMph, sheetMph})),
    warning,
    atPossibleSince,
    isWarningFlashing:
      warning && clockNow - (atPossibleSince ?? clockNow) < FLASH_DURATION_MS,
    nextPossible: possible ? truncateMileage(possible.mileage) : null,
    nextBreak: nextBreak ? describeBreak(nextBreak) : null,
    countdown: countdown ? ceilSeconds(countdown.endSec - elapsedSec) : null,
    countdownTotalSec: countdown ? countdown.endSec - countdown.startSec : null,
    countdownEndsAt: countdown
      ? session.keyAt + countdown.endSec * MS_PER_SECOND
      : null,
    sheetMph,
    speedMph,
    signal: reading.hasSignal ? reading.source : 'none',
    problem: reading.problem,
  };
};
