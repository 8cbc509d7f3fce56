import { cacheRestored } from '../api/base';
import { onBackground } from '../device/appState';
import { selectConnection, synced } from '../live/connectionSlice';
import { oneAtATime } from '../oneAtATime';
import { selectUserId } from '../session/sessionSlice';
import { openChunks, removeUnder } from './chunks';
import { selectEntries } from './entries';
import { dropOldest } from './refetch';

const PREFIX = 'cache:';
const SYNCED_AT = 'syncedAt';
const INTERVAL_MS = 1000;
// A long entry rests longer between saves: a minute for 20,000 containers.
const CHARACTERS_PER_MS = 100;

const isWorthSaving = entry =>
  entry?.data !== undefined && !entry.originalArgs?.filters?.q;

/** The copy of one user's cache that a cold start begins with. */
export const openSavedCache = (store, userId) => {
  const chunks = openChunks(`${PREFIX}${userId}:`);
  const saved = new Map();
  let savedSyncedAt = null;
  const inTurn = oneAtATime();

  const restore = async () => {
    const { [SYNCED_AT]: syncedAt, ...entries } = await chunks
      .readAll()
      .catch(() => ({}));
    for (const [key, entry] of Object.entries(entries)) {
      Object.assign(entry, { status: 'fulfilled', requestId: 'restored' });
      saved.set(key, { data: Object.freeze(entry.data), restsUntil: 0 });
    }
    store.dispatch(cacheRestored(entries));
    if (syncedAt) store.dispatch(synced(syncedAt));
  };

  /** Writes the entries that changed. Gives whether some must wait their turn. */
  const writeChanged = async urgent => {
    if (selectUserId(store.getState()) !== userId) return false;
    store.dispatch(dropOldest());
    const entries = selectEntries(store.getState());
    const { lastSyncedAt } = selectConnection(store.getState());
    let waiting = false;
    for (const key of saved.keys()) {
      if (isWorthSaving(entries[key])) continue;
      await chunks.remove(key);
      saved.delete(key);
    }
    for (const [key, entry] of Object.entries(entries)) {
      const { endpointName, originalArgs, fulfilledTimeStamp, data } = entry;
      if (!isWorthSaving(entry) || saved.get(key)?.data === data) continue;
      if (!urgent && saved.get(key)?.restsUntil > Date.now()) {
        waiting = true;
        continue;
      }
      const value = { endpointName, originalArgs, fulfilledTimeStamp, data };
      const length = await chunks.write(key, value);
      saved.set(key, {
        data,
        restsUntil: Date.now() + length / CHARACTERS_PER_MS,
      });
    }
    if (lastSyncedAt !== savedSyncedAt) {
      await chunks.write(SYNCED_AT, lastSyncedAt);
      savedSyncedAt = lastSyncedAt;
    }
    return waiting;
  };

  // A full disk costs only the offline copy, and the next change tries again.
  const save = urgent => inTurn(() => writeChanged(urgent)).catch(() => false);

  const keepSaved = () => {
    let timer = null;
    let stopped = false;
    const schedule = () => {
      if (stopped) return;
      timer ??= setTimeout(async () => {
        timer = null;
        if (await save(false)) schedule();
      }, INTERVAL_MS);
    };
    const unsubscribe = store.subscribe(schedule);
    const stopWatching = onBackground(() => save(true));
    return () => {
      stopped = true;
      clearTimeout(timer);
      unsubscribe();
      stopWatching();
      return save(true);
    };
  };

  return {
    restore,
    keepSaved,
    saveNow: () => save(true),
    idle: () => inTurn(),
  };
};

/** Thunk: resolves once the cache as it is now would survive a restart. */
export const saveCacheNow = () => async (dispatch, getState, runtime) => {
  await runtime.savedCache?.saveNow();
};

/** Thunk: removes every saved cache, and nothing else in storage. */
export const clearSavedCache = () => async (dispatch, getState, runtime) => {
  const { savedCache } = runtime;
  runtime.savedCache = null;
  await savedCache?.idle();
  await removeUnder(PREFIX);
};
