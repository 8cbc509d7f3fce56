import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import * as z from 'zod';
import {
  organisationInput,
  secretToken,
} from '../../domain/schemas/accounts.js';
import { insertRow } from '../db/fragments.js';
import { Problem } from '../http/Problem.js';
import { PUBLIC } from '../http/roles.js';
import { out } from '../http/wire.js';
import { hashPassword, hashToken, newToken } from './secrets.js';
import { openSession } from './sessions.js';
import { replySignedIn, signedIn, useCookie } from './signInReply.js';
import { users } from './users.js';

const isSetupOpen = tx =>
  tx.value(sql`select not exists (select organisation_ids())`);

/** Creates an organisation and gives its first admin. `guard` may refuse it first. */
export const createOrganisation = async (db, input, guard) => {
  const { organisationName, timeZone, locale, name, email, password } = input;
  const passwordHash = await hashPassword(password);
  return db.transaction({ orgId: randomUUID() }, async tx => {
    await guard?.(tx);
    await tx.run(
      insertRow('organisations', { name: organisationName, timeZone, locale }),
    );
    await tx.run(sql`insert into change_counters default values`);
    await tx.run(sql`delete from setup_links`);
    return users.create(tx, {
      name,
      email,
      locale,
      passwordHash,
      role: 'admin',
      teamId: null,
    });
  });
};

/** A one-time link to set up the first organisation, or null once one exists. */
export const createSetupLink = ({ db, publicUrl }) =>
  db.transaction({}, async tx => {
    if (!(await isSetupOpen(tx))) return null;
    const { token, tokenHash } = newToken();
    await tx.run(
      sql`insert into setup_links values (${tokenHash}, app_now() + interval '1 hour')`,
    );
    return `${publicUrl}/app/setup#${token}`;
  });

const setUp = async call => {
  const {
    body,
    services: { db },
  } = call;
  const requireLink = async tx => {
    const live = await tx.column(
      sql`select token_hash from setup_links where expires_at > app_now() order by 1 for update`,
    );
    if (!live.includes(hashToken(body.token)))
      throw new Problem(422, 'invalid_link');
  };
  // Once before the costly hash, and again under the lock.
  await db.transaction({}, requireLink);
  const admin = await createOrganisation(db, body, requireLink);
  const session = await db.transaction({ orgId: admin.orgId }, tx =>
    openSession(tx, admin.id),
  );
  return replySignedIn(call, session, body.useCookie);
};

export const setupRoutes = [
  {
    method: 'GET',
    url: '/setup',
    summary: 'Whether the first organisation is still to be set up',
    roles: PUBLIC,
    response: z.object({ open: out.flag }),
    handler: async ({ services }) => ({
      open: await services.db.transaction({}, isSetupOpen),
    }),
  },
  {
    method: 'POST',
    url: '/setup',
    summary: 'Set up the first organisation and sign its admin in',
    roles: PUBLIC,
    status: 201,
    body: organisationInput.extend({ token: secretToken, useCookie }),
    response: signedIn,
    handler: setUp,
  },
];
