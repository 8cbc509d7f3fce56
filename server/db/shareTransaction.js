import {
  setImmediate as nextTurn,
  setTimeout as pause,
} from 'node:timers/promises';
import { DatabaseUnavailable } from './database.js';

const MAX_SHARERS = 500;

/**
 * Lets concurrent callers with one scope share a transaction, and so its commit.
 * `work(tx, items)` gives a result for each item, where an Error refuses that item
 * alone. If it throws, each half of the group is tried apart, so a bad item fails
 * no other. Gives `submit(db, scope, item)`, which settles after the commit.
 * Up to `lanes` groups of a scope run at once; with one, they keep their order. With
 * `spacingMs`, a lane starts no group sooner than that after its last.
 */
export const shareTransaction = (work, { lanes = 1, spacingMs } = {}) => {
  const queuesByDatabase = new WeakMap();

  const settle = async (db, scope, group) => {
    try {
      const items = group.map(caller => caller.item);
      const results = await db.transaction(scope, tx => work(tx, items));
      group.forEach(({ resolve, reject }, index) =>
        (results[index] instanceof Error ? reject : resolve)(results[index]),
      );
    } catch (error) {
      // After a lost connection the commit may have happened, so nothing runs again.
      if (group.length === 1 || error instanceof DatabaseUnavailable) {
        for (const { reject } of group) reject(error);
        return;
      }
      const half = Math.ceil(group.length / 2);
      await settle(db, scope, group.slice(0, half));
      await settle(db, scope, group.slice(half));
    }
  };

  const drain = async (db, scope, queue, forget) => {
    while (queue.callers.length > 0) {
      // Requests that have already arrived get to join.
      queue.gathering = true;
      await nextTurn();
      queue.gathering = false;
      const group = queue.callers.splice(0, MAX_SHARERS);
      if (group.length > 0)
        await Promise.all([
          settle(db, scope, group),
          spacingMs && pause(spacingMs),
        ]);
    }
    queue.running -= 1;
    if (queue.running === 0) forget();
  };

  return (db, scope, item) =>
    new Promise((resolve, reject) => {
      if (!queuesByDatabase.has(db)) queuesByDatabase.set(db, new Map());
      const queues = queuesByDatabase.get(db);
      const key = `${scope.orgId} ${scope.sessionId} ${scope.locale}`;
      if (!queues.has(key)) queues.set(key, { callers: [], running: 0 });
      const queue = queues.get(key);
      queue.callers.push({ item, resolve, reject });
      if (queue.gathering || queue.running === lanes) return;
      queue.running += 1;
      drain(db, scope, queue, () => queues.delete(key));
    });
};
