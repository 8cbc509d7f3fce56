import storage from '../device/storage';
import { joinOtherTabs } from '../device/tabs';
import { oneAtATime } from '../oneAtATime';
import {
  outboxChanged,
  outboxLoaded,
  PARTS,
  selectOutbox,
} from './outboxSlice';

// A value of another format is left in storage for the release that can read it.
const FORMAT = 1;

const readValue = text => {
  try {
    const { format, value } = JSON.parse(text);
    return format === FORMAT ? value : null;
  } catch {
    return null;
  }
};

/**
 * One user's outbox in storage, mirrored in the store and in other tabs. Each entry
 * and draft has a key of its own, so no value grows large and no write can spoil another.
 */
export const openSavedOutbox = (store, userId) => {
  const prefix = `outbox:${userId}:`;
  let open = true;
  const queue = oneAtATime();
  const show = action => open && store.dispatch(action);

  const load = async () => {
    const keys = await storage.keysUnder(prefix);
    const saved = { entries: {}, drafts: {} };
    for (const [key, text] of Object.entries(await storage.getMany(keys))) {
      const [part, id] = key.slice(prefix.length).split(':');
      const value = readValue(text);
      // A fix that was awaited when the app stopped will never come.
      if (value) saved[part][id] = { ...value, locating: undefined };
    }
    show(outboxLoaded(saved));
  };

  const inTurn = step =>
    queue(async () => {
      if (open && !selectOutbox(store.getState()).loaded) await load();
      return step();
    });

  const tabs = joinOtherTabs(prefix, changes =>
    inTurn(() => show(outboxChanged(changes))).catch(() => {}),
  );

  const write = async changes => {
    const rows = PARTS.flatMap(part =>
      Object.entries(changes[part] ?? {}).map(([id, value]) => [
        `${prefix}${part}:${id}`,
        value,
      ]),
    );
    const gone = rows.filter(([, value]) => !value).map(([key]) => key);
    // What goes is blanked in the same write, so a draft and the note made of it
    // are never both stored.
    if (gone.length < rows.length) {
      await storage.setMany(
        Object.fromEntries(
          rows.map(([key, value]) => [
            key,
            JSON.stringify({ format: FORMAT, value }),
          ]),
        ),
      );
    }
    await storage.removeMany(gone).catch(() => {});
    tabs.tell(changes);
  };

  return {
    load: () => inTurn(() => {}),

    /** Stores what `decide(state)` gives and only then shows it. Rejects if it cannot. */
    commit: decide =>
      inTurn(async () => {
        if (!open) throw new Error('The outbox is closed');
        const changes = decide(store.getState());
        await write(changes);
        show(outboxChanged(changes));
        return changes;
      }),

    /** Shows changes at once and stores them behind: for what is safe to lose. */
    note: changes => {
      show(outboxChanged(changes));
      return inTurn(() => write(changes)).catch(() => {});
    },

    close: lastChanges => {
      open = false;
      return inTurn(() => write(lastChanges))
        .catch(() => {})
        .then(tabs.leave);
    },
  };
};
