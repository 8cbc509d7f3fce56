import storage from '../device/storage';

// A character takes at most 3 bytes, so a chunk stays under 1 MB. Android cannot
// read back a value over 2 MB.
const CHUNK_LENGTH = 300_000;
const ENDS_MID_CHARACTER = /[\ud800-\udbff]$/;

const split = text => {
  const chunks = [];
  for (let start = 0; start < text.length; start += chunks.at(-1).length) {
    const chunk = text.slice(start, start + CHUNK_LENGTH);
    chunks.push(ENDS_MID_CHARACTER.test(chunk) ? chunk.slice(0, -1) : chunk);
  }
  return chunks;
};

export const removeUnder = async prefix =>
  storage.removeMany(await storage.keysUnder(prefix));

/** JSON values of any size, stored by name under a prefix. */
export const openChunks = prefix => {
  const counts = new Map();
  const keyOf = (name, index) => `${prefix}${name}#${index}`;
  const keysOf = (name, from, to) =>
    Array.from({ length: Math.max(0, to - from) }, (_, offset) =>
      keyOf(name, from + offset),
    );
  const trim = async (name, count) => {
    const surplus = keysOf(name, count, counts.get(name) ?? 0);
    await storage.removeMany(surplus);
    counts.set(name, count);
  };

  return {
    /** Gives the length of what it stored. */
    write: async (name, value) => {
      const text = JSON.stringify(value);
      const chunks = split(text);
      await storage.setMany(
        Object.fromEntries(
          chunks.map((chunk, index) => [keyOf(name, index), chunk]),
        ),
      );
      await trim(name, chunks.length);
      return text.length;
    },

    remove: name => trim(name, 0),

    /** Gives every value by name. One that was cut short is discarded. */
    readAll: async () => {
      for (const key of await storage.keysUnder(prefix)) {
        const mark = key.lastIndexOf('#');
        const name = key.slice(prefix.length, mark);
        const count = Number(key.slice(mark + 1)) + 1;
        counts.set(name, Math.max(count, counts.get(name) ?? 0));
      }
      const values = {};
      for (const [name, count] of counts) {
        const keys = keysOf(name, 0, count);
        try {
          const chunks = await storage.getMany(keys);
          const parts = keys.map(key => chunks[key]);
          if (!parts.every(Boolean)) throw new Error('A chunk is missing');
          values[name] = JSON.parse(parts.join(''));
        } catch {
          await trim(name, 0);
        }
      }
      return values;
    },
  };
};
