import { sql } from 'kysely';
import { DAY_MS, HOUR_MS } from '../../domain/time.js';
import { newToken } from './secrets.js';

const LIFETIME_MS = { invite: 7 * DAY_MS, reset: HOUR_MS };

/** The token travels in the fragment, which no server or proxy logs. */
export const createPasswordLink = async (tx, publicUrl, userId, purpose) => {
  const { token, tokenHash } = newToken();
  await tx.run(sql`
    insert into password_links (token_hash, user_id, expires_at)
    values (${tokenHash}, ${userId}, ${new Date(tx.now.getTime() + LIFETIME_MS[purpose])})`);
  return `${publicUrl}/app/password#${token}`;
};

export const voidPasswordLinks = (tx, userId) =>
  tx.run(sql`delete from password_links where user_id = ${userId}`);
