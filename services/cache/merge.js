import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { describeEndpoint, isWholeList } from './entries';

const reusing = (held, incoming) =>
  held && incoming ? copyWithStructuralSharing(held, incoming) : incoming;

// Records without a version have no order but that of the feed, which always
// ends on the latest state.
const newerOf = (held, incoming) =>
  incoming?.version < held?.version ? held : reusing(held, incoming);

// Immer does not look inside what is frozen, which keeps a long list cheap.
const withItems = (list, items) =>
  Object.freeze({ ...list, items: Object.freeze(items) });

const holdsOne = entry => describeEndpoint(entry.endpointName).kind === 'one';

/** An entry's data with `changes` (id to record or null) applied; the same if none apply. */
export const applyChanges = (entry, changes) => {
  const { data, originalArgs } = entry;
  if (holdsOne(entry)) {
    return changes.has(originalArgs)
      ? newerOf(data, changes.get(originalArgs))
      : data;
  }
  const unplaced = new Map(changes);
  const items = [];
  let changed = false;
  for (const item of data.items) {
    const next = unplaced.delete(item.id)
      ? newerOf(item, changes.get(item.id))
      : item;
    changed ||= next !== item;
    if (next) items.push(next);
  }
  const added = isWholeList(entry)
    ? [...unplaced.values()].filter(Boolean)
    : [];
  return changed || added.length > 0
    ? withItems(data, items.concat(added))
    : data;
};

/**
 * Freshly loaded data, reusing the entry's records where they are the same. It wins
 * whatever its versions, since a server that was restored from a backup goes back.
 */
export const reconcile = (entry, loaded) => {
  const { data } = entry;
  if (holdsOne(entry)) return reusing(data, loaded);
  const held = new Map(data?.items.map(item => [item.id, item]));
  const items = loaded.items.map(item => reusing(held.get(item.id), item));
  const same =
    data?.items.length === items.length &&
    items.every((item, index) => item === data.items[index]);
  return withItems(loaded, same ? data.items : items);
};
