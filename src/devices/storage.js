import {createAsyncStorage} from '@react-native-async-storage/async-storage';

const database = createAsyncStorage('onminute');

/** String values by key. Every method rejects when the database fails. */
export const storage = {
  getItem: key => database.getItem(key),
  setItem: (key, value) => database.setItem(key, value),
  removeItem: key => database.removeItem(key),
};
