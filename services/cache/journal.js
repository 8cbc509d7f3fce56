/** Remembers the changes that arrive while a request is under way. */
export const createJournal = () => {
  const pages = new Map();
  return {
    open: (key, type) => pages.set(key, { type, records: new Map() }),
    note: (type, records) =>
      pages.forEach(page => {
        if (page.type !== type) return;
        records.forEach((record, id) => page.records.set(id, record));
      }),
    /** Gives a map from id to the latest record, or to null for one that is gone. */
    close: key => {
      const page = pages.get(key);
      pages.delete(key);
      return page?.records ?? new Map();
    },
  };
};
