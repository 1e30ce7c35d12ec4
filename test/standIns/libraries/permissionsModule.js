const PREFIX = 'android.permission.';

/**
 * Double of React Native's native PermissionsAndroid module. `granted` and
 * `grantedOnPrompt` hold permission names without their prefix.
 */
export const createPermissionsModule = ({
  granted = [],
  grantedOnPrompt = [],
  hasActivity = true,
}) => {
  const grantedNames = new Set(granted);
  const prompts = [];

  return {
    checkPermission: async permission =>
      grantedNames.has(permission.replace(PREFIX, '')),
    requestMultiplePermissions: async permissions => {
      if (!hasActivity) {
        throw new Error('Not attached to an Activity.');
      }
      const names = permissions.map(name => name.replace(PREFIX, ''));
      prompts.push(names);
      names
        .filter(name => grantedOnPrompt.includes(name))
        .forEach(name => grantedNames.add(name));
      return Object.fromEntries(
        names.map(name => [
          PREFIX + name,
          grantedNames.has(name) ? 'granted' : 'denied',
        ]),
      );
    },

    prompts,
  };
};
