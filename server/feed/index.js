import * as z from 'zod';
import { EVERYONE } from '../http/roles.js';
import { out } from '../http/wire.js';
import { presentCursor, pruneChanges, readChanges } from './readChanges.js';
import { addressesOf } from './Waiters.js';

const MAX_WAIT_S = 12;

const poll = async ({ query, transact, services, reply }) => {
  if (query.since === undefined) return transact(presentCursor);
  const { waiters } = services;
  const deadline = performance.now() + Math.min(query.wait, MAX_WAIT_S) * 1000;
  let since = query.since;
  let waiting;
  try {
    for (;;) {
      const remainingMs = deadline - performance.now();
      const answer = await transact(tx => {
        // Listening starts before the read, so a change in between is not missed.
        waiting = waiters.wait(addressesOf(tx.org, tx.user), remainingMs);
        return readChanges(tx, since, services);
      });
      const over = remainingMs < 5 || waiters.closed || reply.raw.destroyed;
      if (answer.changes.length > 0 || answer.more || over) return answer;
      since = Number(answer.cursor);
      await waiting.woken;
    }
  } finally {
    waiting?.stop();
  }
};

export default {
  routes: [
    {
      method: 'GET',
      url: '/changes',
      summary: 'Wait for changes after a cursor',
      roles: EVERYONE,
      ownTransactions: true,
      query: z.object({
        since: z.coerce.number().int().min(0).optional(),
        wait: z.coerce
          .number()
          .min(0)
          .default(0)
          .describe(`Seconds, at most ${MAX_WAIT_S}`),
      }),
      response: z.object({
        cursor: out.text,
        more: out.flag,
        changes: z.array(
          z.object({ type: out.text, id: out.id, record: z.unknown() }),
        ),
      }),
      handler: poll,
    },
  ],
  jobs: [{ name: 'prune changes', run: pruneChanges }],
};
