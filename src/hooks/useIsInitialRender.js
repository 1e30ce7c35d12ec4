import {useDeferredValue} from 'react';

/**
 * True until the component has been shown once. Use it to keep what is not yet
 * visible, such as gesture handlers, out of a screen's first frame.
 */
export const useIsInitialRender = () => useDeferredValue(false, true);
