import * as z from 'zod';
import { shareTransaction } from '../db/shareTransaction.js';
import { asEachCaller, refusalOf } from '../http/callers.js';
import { sharedJson } from '../http/compression.js';
import { EVERYONE } from '../http/roles.js';
import { out } from '../http/wire.js';
import { presentCursor, pruneChanges, readChanges } from './readChanges.js';
import { addressesOf } from './Waiters.js';

const MAX_WAIT_S = 12;
// Phones answered in one round come back together with one cursor, and share a reply.
const ROUND_MS = 20;

// One change wakes a whole crew and every supervisor, so an organisation's polls share a
// transaction. Each is admitted anew, since a sign-in may have ended while it waited.
const readTogether = shareTransaction(
  async (tx, polls) => {
    const callers = await asEachCaller(
      tx,
      polls.map(each => each.scope),
    );
    const refusals = callers.map(({ user }) => refusalOf(user, EVERYONE));
    const admitted = polls
      .map((each, index) => ({ ...each, caller: callers[index] }))
      .filter((_, index) => !refusals[index]);
    // Listening starts before the read, so a change in between is not missed.
    for (const { listen, caller } of admitted) listen(caller);
    const answers = await readChanges(tx, admitted, polls[0].services);
    return refusals.map(refusal => refusal ?? answers.shift());
  },
  { lanes: 1, spacingMs: ROUND_MS },
);

const poll = async ({ query, scope, transact, services, reply }) => {
  if (query.since === undefined) return transact(presentCursor);
  const { db, waiters } = services;
  const deadline = performance.now() + Math.min(query.wait, MAX_WAIT_S) * 1000;
  let since = query.since;
  let waiting;
  const listen = ({ org, user }) => {
    waiting?.stop();
    const remainingMs = Math.max(1, deadline - performance.now());
    waiting = waiters.wait(addressesOf(org, user), remainingMs);
  };
  try {
    for (;;) {
      const isLast = deadline - performance.now() < 5;
      const answer = await readTogether(
        db,
        { orgId: scope.orgId, readOnly: true },
        { scope, since, listen, services },
      );
      const over = isLast || waiters.closed || reply.raw.destroyed;
      if (answer.changes.length > 0 || answer.more || over) return answer;
      since = Number(answer.cursor);
      await waiting.woken;
      // A shutdown does not wait for a poll whose phone has gone.
      if (reply.raw.destroyed) return answer;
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
      admitsItself: true,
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
      handler: async call => sharedJson(call.reply, await poll(call)),
    },
  ],
  jobs: [{ name: 'prune changes', run: pruneChanges }],
};
