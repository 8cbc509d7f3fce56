import { createHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export const hashToken = token =>
  createHash('sha256').update(token).digest('base64url');

/** A random token for its holder, and the hash that is stored. */
export const newToken = () => {
  const token = randomBytes(32).toString('base64url');
  return { token, tokenHash: hashToken(token) };
};

export const hashPassword = password => hash(password.normalize('NFKC'));

// An unknown address costs as much time as a known one.
const decoyHash = hashPassword(newToken().token);

export const passwordMatches = async (storedHash, password) =>
  verify(storedHash ?? (await decoyHash), password.normalize('NFKC'));
