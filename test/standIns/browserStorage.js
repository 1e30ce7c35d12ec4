/** Stand-in for src/devices/storage.js that keeps its data over a reload. */
export const browserStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, text) => localStorage.setItem(key, text),
  removeItem: async key => localStorage.removeItem(key),
};
