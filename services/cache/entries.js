// A resource has three kinds of cache entry. `list` and `all` hold `{items, nextCursor}`
// and take `{filters}`; `one` holds a record and takes its id.
export const endpointName = (kind, type) => `${kind}:${type}`;

export const describeEndpoint = name => {
  const [kind, type] = name.split(':');
  return { kind, type };
};

export const isUnfiltered = ({ filters }) => Object.keys(filters).length === 0;

/** A list of every record of its type: the feed alone keeps it complete. */
export const isWholeList = ({ endpointName: name, originalArgs }) =>
  describeEndpoint(name).kind === 'all' && isUnfiltered(originalArgs);

export const selectEntries = state => state.api.queries;

// A list with a type of its own, whose rows are another type's records.
const RECORD_TYPES = { open_task: 'task' };

/** The record from whichever cached entry holds it. */
export const selectCachedRecord = (state, type, id) => {
  for (const entry of Object.values(selectEntries(state))) {
    const held = describeEndpoint(entry.endpointName);
    const holdsType = [held.type, RECORD_TYPES[held.type]].includes(type);
    if (!holdsType || !entry.data) continue;
    const records = held.kind === 'one' ? [entry.data] : entry.data.items;
    const record = records.find(item => item.id === id);
    if (record) return record;
  }
  return undefined;
};
