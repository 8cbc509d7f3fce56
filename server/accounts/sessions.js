import { sql } from 'kysely';
import { DAY_MS } from '../../domain/time.js';
import { Problem } from '../http/Problem.js';
import { hashToken, newToken } from './secrets.js';
import { users } from './users.js';

export const IDLE_LIMIT_MS = 30 * DAY_MS;

// Half of a token is its sign-in's stem, and half its own.
const STEM_LENGTH = 21;
const stemOf = token => token.slice(0, STEM_LENGTH);

const storeToken = (tx, token, sessionId, generation) =>
  tx.run(sql`
    insert into refresh_tokens (token_hash, session_id, generation) values (${hashToken(token)}, ${sessionId}, ${generation})`);

const issueRefreshToken = async (
  tx,
  { sessionId, userId, stem, generation },
) => {
  const user = await users.read(tx, userId);
  if (!user.active) throw new Problem(403, 'account_disabled');
  const token = stem + newToken().token.slice(STEM_LENGTH);
  await storeToken(tx, token, sessionId, generation);
  return { sessionId, refreshToken: token, user };
};

export const openSession = async (tx, userId) => {
  const stem = stemOf(newToken().token);
  const sessionId = await tx.value(
    sql`insert into sessions (user_id, stem_hash) values (${userId}, ${hashToken(stem)}) returning id`,
  );
  return issueRefreshToken(tx, { sessionId, userId, stem, generation: 1 });
};

const endSession = (tx, sessionId) =>
  tx.run(sql`delete from sessions where id = ${sessionId}`);

export const endOtherSessions = (tx, userId, keptId = null) =>
  tx.run(
    sql`delete from sessions where user_id = ${userId} and id is distinct from ${keptId}`,
  );

const withSessionOf = async (db, refreshToken, work) => {
  const stemHash = hashToken(stemOf(refreshToken));
  const orgId = await db.transaction({}, tx =>
    tx.value(sql`select org_of_token_stem(${stemHash})`),
  );
  if (!orgId) return undefined;
  return db.transaction({ orgId }, async tx => {
    const session = await tx.row(sql`
      select id, user_id, used_generation, used_at, restored
      from sessions where stem_hash = ${stemHash} for update`);
    return session && work(tx, session);
  });
};

/** A restored sign-in takes one token that it has never seen, issued after the backup. */
const generationOf = async (tx, session, token) => {
  const known = await tx.value(
    sql`select generation from refresh_tokens where session_id = ${session.id} and token_hash = ${hashToken(token)}`,
  );
  if (known || !session.restored) return known;
  // Past the newest that the backup can hold, which is one above the one used.
  const generation = session.usedGeneration + 2;
  await storeToken(tx, token, session.id, generation);
  return generation;
};

/**
 * A token works until a successor of it is used, so a lost reply signs nobody
 * out. Using it after that means it was copied, and ends the sign-in.
 */
export const renewSession = (db, refreshToken) =>
  withSessionOf(db, refreshToken, async (tx, session) => {
    const { id, userId, usedGeneration, usedAt } = session;
    const generation = await generationOf(tx, session, refreshToken);
    if (
      !generation ||
      generation < usedGeneration ||
      tx.now - new Date(usedAt) > IDLE_LIMIT_MS
    ) {
      await endSession(tx, id);
      return undefined;
    }
    await tx.run(
      sql`update sessions set used_generation = ${generation}, used_at = app_now(), restored = false where id = ${id}`,
    );
    return issueRefreshToken(tx, {
      sessionId: id,
      userId,
      stem: stemOf(refreshToken),
      generation: generation + 1,
    });
  });

export const closeSessionOfToken = (db, refreshToken) =>
  withSessionOf(db, refreshToken, (tx, { id }) => endSession(tx, id));

export const closeSession = (db, { org, sid }) =>
  db.transaction({ orgId: org }, tx => endSession(tx, sid));

export const pruneSignIns = async tx => {
  const cutoff = new Date(tx.now - IDLE_LIMIT_MS);
  await tx.run(sql`delete from sessions where used_at < ${cutoff}`);
  // A phone whose last reply was lost still holds its old token.
  await tx.run(sql`
    delete from refresh_tokens t using sessions s
    where s.id = t.session_id and t.generation < s.used_generation and t.created_at < ${cutoff}`);
  await tx.run(sql`delete from password_links where expires_at < app_now()`);
  await tx.run(sql`delete from attempts where expires_at < app_now()`);
};
