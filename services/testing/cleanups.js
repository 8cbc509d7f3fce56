const cleanups = [];

/** Runs `cleanup` when the test ends, the latest first. */
export const afterTest = cleanup => cleanups.push(cleanup);

export const runCleanups = async () => {
  while (cleanups.length > 0) await cleanups.pop()();
};
