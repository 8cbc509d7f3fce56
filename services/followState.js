/**
 * Runs `start(value)` for as long as `select(state)` gives that value, unless it is
 * null. `start` gives a stop function, which is told whether the value has changed.
 */
export const followState = (store, select, start) => {
  let following = true;
  let value = null;
  let stop = null;
  let stopping;
  const stopCurrent = changed => {
    const current = stop;
    stop = null;
    return (stopping = Promise.all([stopping, current?.(changed)]));
  };
  const check = () => {
    if (!following || select(store.getState()) === value) return;
    value = select(store.getState());
    stopCurrent(true);
    if (value !== null) stop = start(value);
  };
  const unsubscribe = store.subscribe(check);
  check();
  return () => {
    following = false;
    unsubscribe();
    return stopCurrent(select(store.getState()) !== value);
  };
};
