import {trigger} from 'react-native-haptic-feedback';

export const haptics = {
  playTick: () =>
    trigger('impactHeavy', {
      enableVibrateFallback: true,
      // Without this option a silenced Android phone gives no tick.
      ignoreAndroidSystemSettings: true,
    }),
};
