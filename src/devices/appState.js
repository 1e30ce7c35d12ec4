import {AppState} from 'react-native';

export const appState = {
  /**
   * Calls `listener(isForeground)` on each change. The iOS state 'inactive'
   * counts as background: it can be the last event before the app switcher
   * kills the process.
   */
  subscribe: listener => {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
