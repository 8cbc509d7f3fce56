import { phone } from '../phone';

const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_KEYS = 999;

const read = key => phone.storage.get(key) ?? null;

// As the SQLite of Android 7 to 11 does.
const checked = keys => {
  if (keys.length > MAX_KEYS) throw new Error('Too many SQL variables');
  return keys;
};

const storage = {
  getItem: async key => read(key),
  getMany: async keys =>
    Object.fromEntries(checked(keys).map(key => [key, read(key)])),
  getAllKeys: async () => [...phone.storage.keys()],
  setItem: (key, value) => storage.setMany({ [key]: value }),
  setMany: async entries => {
    // Through UTF-8 as on a device, which spoils half a surrogate pair.
    const rows = checked(Object.entries(entries)).map(([key, text]) => [
      key,
      Buffer.from(text),
    ]);
    if (rows.some(([, bytes]) => bytes.length > MAX_VALUE_BYTES)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    rows.forEach(([key, bytes]) => phone.storage.set(key, bytes.toString()));
  },
  removeItem: key => storage.removeMany([key]),
  removeMany: async keys =>
    checked(keys).forEach(key => phone.storage.delete(key)),
};

export const createAsyncStorage = () => storage;
