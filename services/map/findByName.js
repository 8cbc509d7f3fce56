import { foldForSearch } from '../../domain/text';

// Codes and plates are written with and without spaces and dashes.
const bare = text => foldForSearch(text).replace(/[\s_-]/g, '');

const folded = new WeakMap();

/** The records whose name holds the text; exact matches first, then those that start with it. */
export const findByName = (records, nameOf, text) => {
  const wanted = bare(text);
  const ranks = [[], [], []];
  for (const record of records) {
    if (!folded.has(record)) folded.set(record, bare(nameOf(record)));
    const name = folded.get(record);
    const at = name.indexOf(wanted);
    if (at > 0) ranks[2].push(record);
    else if (at === 0) ranks[name === wanted ? 0 : 1].push(record);
  }
  return ranks.flat();
};
