/** Runs `work` at once, then at most once an interval while calls keep coming. */
export const throttle = (work, intervalMs) => {
  let timer = null;
  let wanted = false;
  const call = () => {
    wanted = timer !== null;
    if (wanted) return;
    timer = setTimeout(() => {
      timer = null;
      if (wanted) call();
    }, intervalMs);
    work();
  };
  call.cancel = () => clearTimeout(timer);
  return call;
};
