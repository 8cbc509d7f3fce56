/** `work`, done once for each `keyOf` its first argument. A WeakMap as `known` forgets an object with it. */
export const remembered =
  (work, { keyOf = value => value, known = new Map() } = {}) =>
  (value, options) => {
    const key = keyOf(value);
    return known.get(key) ?? known.set(key, work(value, options)).get(key);
  };
