import { sql } from 'kysely';
import * as z from 'zod';
import {
  newPasswordInput,
  passwordChangeInput,
  resetRequestInput,
} from '../../domain/schemas/accounts.js';
import { invalidField, Problem } from '../http/Problem.js';
import { ADMINS, EVERYONE, PUBLIC } from '../http/roles.js';
import { out } from '../http/wire.js';
import {
  attemptLimit,
  countAttempt,
  isOverLimit,
  refuseOverLimit,
} from './attempts.js';
import { createPasswordLink, voidPasswordLinks } from './passwordLinks.js';
import { hashPassword, hashToken, passwordMatches } from './secrets.js';
import { endOtherSessions } from './sessions.js';
import { findAccount, users } from './users.js';

const invalidLink = () => new Problem(422, 'invalid_link');

const storePassword = async (tx, userId, passwordHash) => {
  await tx.run(
    sql`update users set password_hash = ${passwordHash} where id = ${userId}`,
  );
  await voidPasswordLinks(tx, userId);
  await endOtherSessions(tx, userId, tx.user?.sessionId);
  users.changed(tx, userId);
};

const requestReset = async ({ body, services: { db, mailer, publicUrl } }) => {
  const account = mailer && (await findAccount(db, body.email));
  if (account?.active) {
    const limits = [attemptLimit(3, 'reset', body.email)];
    const url = await db.transaction({ orgId: account.orgId }, async tx => {
      if (await isOverLimit(tx, limits)) return undefined;
      await countAttempt(tx, limits);
      return createPasswordLink(tx, publicUrl, account.id, 'reset');
    });
    // Not awaited: a slow mail server must not show whether an address is known.
    if (url) mailer.send('reset', account, { url });
  }
  return { mailConfigured: Boolean(mailer) };
};

const completeLink = async ({ body, services: { db } }) => {
  const tokenHash = hashToken(body.token);
  const orgId = await db.transaction({}, tx =>
    tx.value(sql`select org_of_password_link(${tokenHash})`),
  );
  if (!orgId) throw invalidLink();
  const passwordHash = await hashPassword(body.password);
  return db.transaction({ orgId }, async tx => {
    const userId = await tx.value(sql`
      delete from password_links where token_hash = ${tokenHash} and expires_at > app_now() returning user_id`);
    if (!userId) throw invalidLink();
    await storePassword(tx, userId, passwordHash);
    return users.read(tx, userId);
  });
};

const changePassword = async ({ body, user, transact }) => {
  const limits = [attemptLimit(10, 'change password', user.id)];
  const storedHash = await transact(async tx => {
    await refuseOverLimit(tx, limits);
    await countAttempt(tx, limits);
    return tx.value(sql`select password_hash from users where id = ${user.id}`);
  });
  if (!(await passwordMatches(storedHash, body.currentPassword)))
    throw invalidField('currentPassword', 'wrong_password');
  const passwordHash = await hashPassword(body.password);
  await transact(tx => storePassword(tx, user.id, passwordHash));
};

export const passwordRoutes = [
  {
    method: 'POST',
    url: '/auth/reset',
    summary: 'Mail a reset link, if the address is known and mail is set up',
    roles: PUBLIC,
    status: 202,
    body: resetRequestInput,
    response: z.object({ mailConfigured: out.flag }),
    handler: requestReset,
  },
  {
    method: 'POST',
    url: '/auth/password',
    summary: 'Complete a reset or an invitation',
    roles: PUBLIC,
    body: newPasswordInput,
    response: z.object({ email: out.text }),
    handler: completeLink,
  },
  {
    method: 'POST',
    url: '/me/password',
    summary: 'Change your password and end your other sign-ins',
    roles: EVERYONE,
    status: 204,
    ownTransactions: true,
    body: passwordChangeInput,
    handler: changePassword,
  },
  {
    method: 'POST',
    url: '/users/:id/reset-link',
    summary: 'Make a password link to hand over',
    roles: ADMINS,
    response: z.object({ url: out.text }),
    handler: async ({ tx, params, services }) => {
      const { id, invited } = await users.read(tx, params.id);
      return {
        url: await createPasswordLink(
          tx,
          services.publicUrl,
          id,
          invited ? 'invite' : 'reset',
        ),
      };
    },
  },
];
