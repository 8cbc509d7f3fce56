import { sql } from 'kysely';
import { Problem } from '../http/Problem.js';
import { hashToken } from './secrets.js';

/** A limit on attempts in 15 minutes, kept in the database so that every node sees it. */
export const attemptLimit = (max, ...subject) => ({
  max,
  key: hashToken(JSON.stringify(subject)),
});

/**
 * Failures are counted by account first, so that a depot on one address is not locked
 * out. They count against one password, so choosing a new one lets its owner back in.
 */
export const signInLimits = (email, passwordHash, address) => [
  attemptLimit(10, 'sign-in', email, passwordHash, address),
  attemptLimit(100, 'sign-in', email, passwordHash),
  attemptLimit(1000, 'sign-in from', address),
];

export const isOverLimit = async (tx, limits) => {
  const counts = await tx.rows(sql`
    select key, count from attempts where key = any(${limits.map(limit => limit.key)}) and expires_at > app_now()`);
  return counts.some(
    ({ key, count }) => count >= limits.find(limit => limit.key === key).max,
  );
};

export const refuseOverLimit = async (tx, limits) => {
  if (await isOverLimit(tx, limits))
    throw new Problem(429, 'too_many_attempts');
};

export const countAttempt = (tx, limits) =>
  tx.run(sql`
    insert into attempts as held
    select unnest(${limits.map(limit => limit.key)}::text[]), 1, app_now() + interval '15 minutes'
    on conflict (key) do update set
      count = case when held.expires_at > app_now() then held.count + 1 else 1 end,
      expires_at = case when held.expires_at > app_now() then held.expires_at else excluded.expires_at end`);
