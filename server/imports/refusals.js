import { Problem } from '../http/Problem.js';

/** Refuses the whole file; `cause` completes the key `error.import_…`. */
export const unusableFile = (cause, params) =>
  new Problem(422, 'unusable_file', { wording: `import_${cause}`, params });

export const oversizedFile = (cause, params) =>
  new Problem(413, 'too_large', { wording: `import_${cause}`, params });

/** Why one row is left out. `key` is a whole message key. */
export class RowFault {
  constructor(field, key, params) {
    Object.assign(this, { field, key, params });
  }
}

/** The first of the problems that `validate` found. */
export const firstFault = problems => {
  const [[field, { key, params }]] = Object.entries(problems);
  return new RowFault(field, `field.${key}`, params);
};

const MAX_ROWS = 100_000;

export const checkRowCount = count => {
  if (count > MAX_ROWS)
    throw oversizedFile('too_many_rows', {
      max: MAX_ROWS.toLocaleString('en'),
    });
};

/** Decoding leaves U+FFFD, or NULs between letters, where the bytes were not Unicode. */
export const checkDecoded = cell => {
  if (typeof cell === 'string' && /\ufffd|\0[^\0]\0/.test(cell.toWellFormed()))
    throw unusableFile('encoding');
};
