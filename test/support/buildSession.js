import {compileCourse} from '../../src/timing/course';
import {reduceRide} from '../../src/timing/rideReducer';
import {createSession} from '../../src/timing/session';
import {getTimeAfterKey} from './builders';

/** A session, as it is stored, of a rider who has typed in `mileage`. */
export const buildSession = (
  sheet,
  {mileage = 0, loop = 0, lastCheckMileage = null} = {},
) => {
  const session = createSession({
    id: 'session',
    sheet,
    clockNow: getTimeAfterKey(-300),
  });
  const action = {
    type: 'setMileage',
    mileage,
    loop,
  };
  return {
    ...reduceRide(compileCourse(sheet), session, action),
    lastCheckLoop: lastCheckMileage === null ? null : 0,
    lastCheckMileage,
    sourceCheckpoint: null,
  };
};
