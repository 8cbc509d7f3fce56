/** The addresses at which a user hears of changes. */
export const addressesOf = (org, user) =>
  [
    user.id,
    user.teamId,
    org.id,
    user.role !== 'worker' && `staff ${org.id}`,
  ].filter(Boolean);

export const addressesOfChanges = (orgId, changes) => {
  const addresses = new Set();
  for (const { audience } of changes)
    audience?.forEach(address => addresses.add(address));
  if (changes.some(change => change.forStaff)) addresses.add(`staff ${orgId}`);
  return addresses;
};

/** Polls that wait for a change, each woken only by what it may see. */
export class Waiters {
  #byAddress = new Map();
  closed = false;

  /** Gives a promise that settles on a change or at the timeout, and `stop`. */
  wait(addresses, timeoutMs) {
    let stop;
    const woken = new Promise(resolve => {
      const timer = setTimeout(() => stop(), timeoutMs);
      stop = () => {
        clearTimeout(timer);
        for (const address of addresses)
          this.#byAddress.get(address).delete(stop);
        resolve();
      };
    });
    for (const address of addresses) {
      if (!this.#byAddress.has(address))
        this.#byAddress.set(address, new Set());
      this.#byAddress.get(address).add(stop);
    }
    return { woken, stop };
  }

  wake(addresses) {
    for (const address of addresses)
      this.#byAddress.get(address)?.forEach(stop => stop());
  }

  wakeAll() {
    this.wake(this.#byAddress.keys());
  }

  close() {
    this.closed = true;
    this.wakeAll();
  }
}
