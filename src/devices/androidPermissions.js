import {PermissionsAndroid} from 'react-native';
import {ignoreError} from './ignoreError';

/** Resolves to whether each of `permissions` is granted, in the same order. */
export const requestAndroidPermissions = async (permissions, {canPrompt}) => {
  if (canPrompt) {
    // Rejects when there is no activity to show the dialog.
    await PermissionsAndroid.requestMultiple(permissions).catch(ignoreError);
  }
  return Promise.all(
    permissions.map(permission => PermissionsAndroid.check(permission)),
  );
};
