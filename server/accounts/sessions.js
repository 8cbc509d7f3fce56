import { sql } from 'kysely';
import { DAY_MS } from '../../domain/time.js';
import { Problem } from '../http/Problem.js';
import { hashToken, newToken } from './secrets.js';
import { users } from './users.js';

export const IDLE_LIMIT_MS = 30 * DAY_MS;

const issueRefreshToken = async (tx, { sessionId, userId, generation }) => {
  const user = await users.read(tx, userId);
  if (!user.active) throw new Problem(403, 'account_disabled');
  const { token, tokenHash } = newToken();
  await tx.run(sql`
    insert into refresh_tokens (token_hash, session_id, generation) values (${tokenHash}, ${sessionId}, ${generation})`);
  return { sessionId, refreshToken: token, user };
};

export const openSession = async (tx, userId) => {
  const sessionId = await tx.value(
    sql`insert into sessions (user_id) values (${userId}) returning id`,
  );
  return issueRefreshToken(tx, { sessionId, userId, generation: 1 });
};

const endSession = (tx, sessionId) =>
  tx.run(sql`delete from sessions where id = ${sessionId}`);

export const endOtherSessions = (tx, userId, keptId = null) =>
  tx.run(
    sql`delete from sessions where user_id = ${userId} and id is distinct from ${keptId}`,
  );

const withSessionOf = async (db, refreshToken, work) => {
  const tokenHash = hashToken(refreshToken);
  const orgId = await db.transaction({}, tx =>
    tx.value(sql`select org_of_refresh_token(${tokenHash})`),
  );
  if (!orgId) return undefined;
  return db.transaction({ orgId }, async tx => {
    const session = await tx.row(sql`
      select s.id, s.user_id, s.used_generation, s.used_at, t.generation
      from refresh_tokens t join sessions s on s.id = t.session_id
      where t.token_hash = ${tokenHash} for update of s`);
    return session && work(tx, session);
  });
};

/**
 * A token works until a successor of it is used, so a lost reply signs nobody
 * out. Using it after that means it was copied, and ends the sign-in.
 */
export const renewSession = (db, refreshToken) =>
  withSessionOf(
    db,
    refreshToken,
    async (tx, { id, userId, generation, usedGeneration, usedAt }) => {
      if (
        generation < usedGeneration ||
        tx.now - new Date(usedAt) > IDLE_LIMIT_MS
      ) {
        await endSession(tx, id);
        return undefined;
      }
      await tx.run(
        sql`update sessions set used_generation = ${generation}, used_at = app_now() where id = ${id}`,
      );
      return issueRefreshToken(tx, {
        sessionId: id,
        userId,
        generation: generation + 1,
      });
    },
  );

export const closeSessionOfToken = (db, refreshToken) =>
  withSessionOf(db, refreshToken, (tx, { id }) => endSession(tx, id));

export const closeSession = (db, { org, sid }) =>
  db.transaction({ orgId: org }, tx => endSession(tx, sid));

export const pruneSignIns = async tx => {
  const cutoff = new Date(tx.now - IDLE_LIMIT_MS);
  await tx.run(sql`delete from sessions where used_at < ${cutoff}`);
  await tx.run(sql`delete from refresh_tokens where created_at < ${cutoff}`);
  await tx.run(sql`delete from password_links where expires_at < app_now()`);
  await tx.run(sql`delete from attempts where expires_at < app_now()`);
};
