/** In-memory stand-in for src/devices/storage.js. */
export const createStorageStandIn = (initialItems = {}) => {
  const items = new Map(Object.entries(initialItems));
  const failures = {read: false, write: false};

  const throwIfFailing = (operation, key) => {
    if (failures[operation]) {
      throw new Error(`Simulated ${operation} failure for key "${key}"`);
    }
  };

  return {
    getItem: async key => {
      throwIfFailing('read', key);
      return items.get(key) ?? null;
    },
    setItem: async (key, text) => {
      throwIfFailing('write', key);
      items.set(key, text);
    },
    removeItem: async key => {
      throwIfFailing('write', key);
      items.delete(key);
    },

    items,
    /** @param {{read?: boolean, write?: boolean}} changes */
    setFailures: changes => Object.assign(failures, changes),
  };
};
