/** For tests and the demo: follows real time until `set` stops it at an instant, and again after `release`. */
export const movableClock = () => {
  let fixed;
  const now = () => new Date(fixed ?? Date.now());
  return {
    now,
    set: instant => {
      fixed = new Date(instant).getTime();
    },
    advance: ms => {
      fixed = now().getTime() + ms;
    },
    release: () => {
      fixed = undefined;
    },
  };
};
