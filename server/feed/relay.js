import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';

const CHANNEL = 'wasteops_changes';
// A notice holds at most 8,000 bytes.
const ADDRESSES_PER_NOTICE = 150;
const GATHER_MS = 10;
const RECONNECT_MS = 1000;

/**
 * Carries wake-ups between the nodes on one PostgreSQL. Notices go out after the
 * commit, since a NOTIFY inside it would serialise every commit. A lost notice
 * only delays a poll until its timeout.
 */
export const startRelay = async (connectionString, waiters) => {
  const node = randomUUID();
  const pending = new Set();
  let client;
  let stopped = false;
  let sending;

  const connect = async () => {
    const next = new pg.Client({
      connectionString,
      connectionTimeoutMillis: 5000,
      keepAlive: true,
    });
    client = next;
    next.on('error', () => {});
    next.once('end', () =>
      pause(RECONNECT_MS, null, { ref: false }).then(
        () => stopped || connect(),
      ),
    );
    next.on('notification', ({ payload }) => {
      const [sender, ...addresses] = payload.split(',');
      if (sender !== node) waiters.wake(addresses);
    });
    try {
      await next.connect();
      await next.query(`set synchronous_commit = off; listen ${CHANNEL}`);
      waiters.wakeAll();
    } catch {
      await next.end();
    }
  };

  const sendPending = async () => {
    await pause(GATHER_MS);
    while (pending.size > 0) {
      const addresses = [...pending].slice(0, ADDRESSES_PER_NOTICE);
      addresses.forEach(address => pending.delete(address));
      await client
        .query('select pg_notify($1, $2)', [
          CHANNEL,
          [node, ...addresses].join(),
        ])
        .catch(() => {});
    }
    sending = undefined;
  };

  await connect();
  return {
    publish: addresses => {
      addresses.forEach(address => pending.add(address));
      sending ??= sendPending();
    },
    stop: async () => {
      stopped = true;
      await sending;
      await client.end();
    },
  };
};
