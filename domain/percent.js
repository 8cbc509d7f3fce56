/** A whole percentage, rounded half up, or null when there is no whole. */
export const percentOf = (part, whole) =>
  whole > 0 ? Math.floor((part * 200 + whole) / (whole * 2)) : null;
