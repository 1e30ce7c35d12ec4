import {compileCourse} from '../../src/timing/course';
import {computeReadout} from '../../src/timing/readout';
import {reduceRide} from '../../src/timing/rideReducer';
import {buildSheet, getTimeAfterKey} from './builders';
import {buildSession} from './buildSession';

/** Drives the ride reducer and the readout directly. Actions can be chained. */
export const createTimedRide = (lines, sheetFields) => {
  const sheet = buildSheet(lines, {id: 'sheet', ...sheetFields});
  const course = compileCourse(sheet);

  const dispatch = action => {
    const defaults = {
      since: getTimeAfterKey(1),
      at: getTimeAfterKey(2),
    };
    ride.session = reduceRide(course, ride.session, {...defaults, ...action});
    return ride;
  };

  const ride = {
    course,
    session: buildSession(sheet),
    addMiles: deltaMiles => dispatch({type: 'sample', deltaMiles}),
    swipeRight: () => dispatch({type: 'swipe', direction: 1}),
    swipeLeft: () => dispatch({type: 'swipe', direction: -1}),
    setMileage: (mileage, loop) =>
      dispatch({type: 'setMileage', mileage, loop}),
    zeroMileage: (loop = 0) => dispatch({type: 'zero', loop}),
    recordCheck: () =>
      dispatch({
        type: 'setLastCheck',
        loop: ride.session.loop,
        mileage: ride.session.mileage,
      }),
    readAt: (
      secondsAfterKey,
      {speedMph = 0, hasSignal = true, ...options} = {},
    ) =>
      computeReadout({
        course,
        session: ride.session,
        clockNow: getTimeAfterKey(secondsAfterKey),
        reading: {source: 'gps', hasSignal, speedMph, problem: null},
        ...options,
      }),
  };
  return ride;
};
