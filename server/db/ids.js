import { randomInt, randomUUID } from 'node:crypto';

const PREFIX_DIGITS = 6;
const PREFIXES = 16 ** PREFIX_DIGITS;

/**
 * Ids for rows stored together, in rising order. Their first digits count up from a
 * random start, so a batch fills a few index pages where random ids would rewrite one each.
 */
export const neighbouringIds = count => {
  const first = randomInt(PREFIXES - count);
  return Array.from(
    { length: count },
    (_, index) =>
      (first + index).toString(16).padStart(PREFIX_DIGITS, '0') +
      randomUUID().slice(PREFIX_DIGITS),
  );
};
