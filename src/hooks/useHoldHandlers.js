import {useEffect, useRef} from 'react';

/**
 * Returns Pressable handlers that call `onHold` after `durationMs` of pressing.
 * `onLongPress` cancels after 10 points of movement, which a glove on a shaking
 * handlebar exceeds.
 */
export const useHoldHandlers = (durationMs, onHold) => {
  const timerRef = useRef(null);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  return {
    onPressIn: () => {
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(onHold, durationMs);
    },
    onPressOut: () => clearTimeout(timerRef.current),
  };
};
