import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

/**
 * One flag without reference counting. On Android, `activate` has no effect
 * while there is no activity, so call it again on return to the foreground.
 */
export const keepAwake = {
  activate: activateKeepAwake,
  deactivate: deactivateKeepAwake,
};
