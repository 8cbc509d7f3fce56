// Seeded, so that each start lays out the same city. Its history varies with the date.
let state = 20270106;

export const random = () => {
  state = (state * 48271) % 2147483647;
  return state / 2147483647;
};

export const between = (low, high) => low + random() * (high - low);

export const oneOf = list => list[Math.floor(random() * list.length)];
