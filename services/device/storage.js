import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// SQLite on phones and IndexedDB in the browser, so it needs no twin. The
// library's default instance would stop at 6 MB on Android.
const database = createAsyncStorage('wasteops');

// Each key is a variable in one statement, and up to Android 11 SQLite takes 999.
const KEYS_AT_ONCE = 900;

const inSlices = (keys, call) =>
  Promise.all(
    Array.from({ length: Math.ceil(keys.length / KEYS_AT_ONCE) }, (_, index) =>
      call(keys.slice(index * KEYS_AT_ONCE, (index + 1) * KEYS_AT_ONCE)),
    ),
  );

const storage = {
  getItem: key => database.getItem(key),
  setItem: (key, text) => database.setItem(key, text),
  removeItem: key => database.removeItem(key),

  keysUnder: async prefix =>
    (await database.getAllKeys()).filter(key => key.startsWith(prefix)),

  getMany: async keys =>
    Object.assign(
      {},
      ...(await inSlices(keys, some => database.getMany(some))),
    ),

  /** Stores up to 900 values, all or none. */
  setMany: values => database.setMany(values),

  removeMany: keys => inSlices(keys, some => database.removeMany(some)),
};

export default storage;
