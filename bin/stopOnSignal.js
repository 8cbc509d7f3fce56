/** Finishes what is in flight before the process ends. */
export const stopOnSignal = stop => {
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= stop().then(() => process.exit(0));
    });
  }
};
