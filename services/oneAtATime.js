/** Gives `inTurn(step)`, which runs each step once those before it have ended, well or not. */
export const oneAtATime = () => {
  let last = Promise.resolve();
  return (step = () => {}) => {
    const result = last.then(() => step());
    last = result.catch(() => {});
    return result;
  };
};
