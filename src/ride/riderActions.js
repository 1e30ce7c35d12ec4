import {v4 as createUuid} from 'uuid';
import {findZeroLoop} from '../timing/session';

/** What the rider can do on the dashboard. */
export const createRiderActions = ({runner, course, mutations, onNotice}) => {
  const changeMileage = action => {
    const breakNotice = runner.dispatchRiderAction(action);
    onNotice(breakNotice ?? {type: 'mileageChanged'});
  };

  const recordCheck = () => {
    const {
      id: sessionId,
      loop,
      mileage,
      lastCheckLoop,
      lastCheckMileage,
    } = runner.getSession();
    const check = {
      id: createUuid(),
      sessionId,
      loop,
      mileage,
      at: runner.getClockNow(),
    };
    const undoCheck = () => {
      runner.dispatchRiderAction({
        type: 'setLastCheck',
        loop: lastCheckLoop,
        mileage: lastCheckMileage,
      });
      mutations.deleteCheck(check.id);
    };

    runner.dispatchRiderAction({type: 'setLastCheck', loop, mileage});
    mutations.addCheck(check);
    onNotice({type: 'checkRecorded', undo: undoCheck});
  };

  const getZeroLoop = () =>
    findZeroLoop(course, runner.getSession(), runner.getClockNow());

  return {
    recordCheck,
    getZeroLoop,
    /** @param {1 | -1} direction */
    swipeMileage: direction => changeMileage({type: 'swipe', direction}),
    setMileage: (mileage, loop) =>
      changeMileage({type: 'setMileage', mileage, loop}),
    zeroMileage: (loop = getZeroLoop()) => changeMileage({type: 'zero', loop}),
  };
};
