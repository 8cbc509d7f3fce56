import { sql } from 'kysely';
import * as z from 'zod';
import {
  INGEST_KINDS,
  ingestKeyInput,
} from '../../domain/schemas/telemetry.js';
import { MINUTE_MS } from '../../domain/time.js';
import { hashToken, newToken } from '../accounts/secrets.js';
import { shareTransaction } from '../db/shareTransaction.js';
import { bearerToken } from '../http/addRoute.js';
import { Problem } from '../http/Problem.js';
import { ADMINS } from '../http/roles.js';
import { out } from '../http/wire.js';
import { defineResource } from '../records/defineResource.js';
import { resourceRoutes } from '../records/resourceRoutes.js';

// Tells a key from a user's token, and lets secret scanners find one.
const KEY_PREFIX = 'wok_';

export const ingestKeys = defineResource({
  type: 'ingest_key',
  path: '/ingest-keys',
  table: 'ingest_keys',
  readers: ADMINS,
  input: ingestKeyInput,
  record: z.object({
    id: out.id,
    orgId: out.id,
    name: out.text,
    kind: z.enum(INGEST_KINDS),
    deviceId: out.text.nullable(),
    createdAt: out.instant,
    lastUsedAt: out.instant.nullable(),
  }),
  columns: () =>
    sql`r.id, r.org_id, r.name, r.kind, r.device_id, r.created_at, r.last_used_at`,
  order: { by: ['createdAt', 'id'], descending: true },
});

const createIngestKey = async (tx, values) => {
  const key = KEY_PREFIX + newToken().token;
  const record = await ingestKeys.create(tx, {
    ...values,
    keyHash: hashToken(key),
  });
  return { ...record, key };
};

export const ingestKeyRoutes = resourceRoutes(ingestKeys, {
  create: {
    description: 'The reply holds the `key`, which is never shown again.',
    response: ingestKeys.record.extend({ key: out.text }),
    handler: ({ tx, body }) => createIngestKey(tx, body),
  },
  remove: { summary: 'Revoke one ingest key' },
});

// Every request reads its key afresh, so a revocation holds at once on every node.
const findKey = shareTransaction(async (tx, hashes) => {
  const found = await tx.rows(sql`
    select org_id, id, kind, device_id, key_hash, last_used_at from ingest_keys_of(${[...new Set(hashes)]})`);
  const byHash = new Map(found.map(key => [key.keyHash, key]));
  return hashes.map(hash => byHash.get(hash));
});

const noteUse = shareTransaction(async (tx, ids) => {
  await tx.run(
    sql`update ingest_keys set last_used_at = app_now() where id = any(${ids})`,
  );
  for (const id of ids) ingestKeys.changed(tx, id);
  return ids;
});

const admitKey = async (db, secret, kind) => {
  const key =
    typeof secret === 'string' &&
    (await findKey(db, { readOnly: true }, hashToken(secret)));
  if (!key) throw new Problem(401, 'invalid_key');
  if (key.kind !== kind) throw new Problem(403, 'wrong_key_kind');
  if (!key.lastUsedAt || db.clock() - Date.parse(key.lastUsedAt) >= MINUTE_MS)
    await noteUse(db, { orgId: key.orgId }, key.id);
  return key;
};

/** A route's `identifyDevice` that takes a key as a bearer token, and leaves a user's token be. */
export const keyOrUser =
  kind =>
  (request, { db }) => {
    const token = bearerToken(request);
    return token?.startsWith(KEY_PREFIX) ? admitKey(db, token, kind) : null;
  };

/** A route's `identifyDevice` that needs a key, in the address or as a bearer token. */
export const keyOnly =
  kind =>
  (request, { db }) =>
    admitKey(db, request.query.key ?? bearerToken(request), kind);
