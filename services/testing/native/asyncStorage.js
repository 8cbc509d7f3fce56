import { phone } from '../phone';

const MAX_VALUE_BYTES = 2 * 1024 * 1024;

const read = key => phone.storage.get(key) ?? null;

const storage = {
  getItem: async key => read(key),
  getMany: async keys => Object.fromEntries(keys.map(key => [key, read(key)])),
  getAllKeys: async () => [...phone.storage.keys()],
  setItem: (key, value) => storage.setMany({ [key]: value }),
  setMany: async entries => {
    // Through UTF-8 as on a device, which spoils half a surrogate pair.
    const rows = Object.entries(entries).map(([key, text]) => [
      key,
      Buffer.from(text),
    ]);
    if (rows.some(([, bytes]) => bytes.length > MAX_VALUE_BYTES)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    rows.forEach(([key, bytes]) => phone.storage.set(key, bytes.toString()));
  },
  removeItem: key => storage.removeMany([key]),
  removeMany: async keys => keys.forEach(key => phone.storage.delete(key)),
  clear: async () => phone.storage.clear(),
};

export const createAsyncStorage = () => storage;
