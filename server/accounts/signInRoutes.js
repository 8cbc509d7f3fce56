import { sql } from 'kysely';
import * as z from 'zod';
import {
  credentialsInput,
  secretToken,
} from '../../domain/schemas/accounts.js';
import { bearerToken } from '../http/addRoute.js';
import { Problem } from '../http/Problem.js';
import { PUBLIC } from '../http/roles.js';
import { countAttempt, refuseOverLimit, signInLimits } from './attempts.js';
import { passwordMatches } from './secrets.js';
import {
  closeSession,
  closeSessionOfToken,
  openSession,
  renewSession,
} from './sessions.js';
import {
  clearRefreshCookie,
  refreshCookie,
  replySignedIn,
  signedIn,
  useCookie,
} from './signInReply.js';
import { findAccount } from './users.js';

const tokenBody = z.object({ refreshToken: secretToken.nullish() });

const signIn = async call => {
  const {
    body,
    request,
    services: { db },
  } = call;
  const account = await findAccount(db, body.email);
  const limits = signInLimits(body.email, account?.passwordHash, request.ip);
  await db.transaction({}, tx => refuseOverLimit(tx, limits));
  const matches = await passwordMatches(account?.passwordHash, body.password);
  const session = await db.transaction({ orgId: account?.orgId }, async tx => {
    // Checked again, or guesses sent all at once would each get an answer.
    await refuseOverLimit(tx, limits);
    const unchanged =
      matches &&
      (await tx.run(
        sql`select from users where id = ${account.id} and password_hash = ${account.passwordHash} for share`,
      ));
    if (unchanged) return openSession(tx, account.id);
    await countAttempt(tx, limits);
    return undefined;
  });
  if (!session) throw new Problem(401, 'invalid_credentials');
  return replySignedIn(call, session, body.useCookie);
};

const refresh = async call => {
  const token = call.body.refreshToken ?? refreshCookie(call.request);
  const session = token && (await renewSession(call.services.db, token));
  if (!session) throw new Problem(401, 'unauthorized');
  return replySignedIn(call, session, !call.body.refreshToken);
};

const claimsOf = request => {
  try {
    return request.server.jwt.verify(bearerToken(request));
  } catch {
    return undefined;
  }
};

const signOut = async ({ body, request, reply, services: { db } }) => {
  const token = body.refreshToken ?? refreshCookie(request);
  const claims = claimsOf(request);
  if (token) await closeSessionOfToken(db, token);
  if (claims) await closeSession(db, claims);
  clearRefreshCookie(reply);
};

export const signInRoutes = [
  {
    method: 'POST',
    url: '/auth/login',
    summary: 'Sign in',
    roles: PUBLIC,
    // An address of any shape gets the same answer as a wrong password.
    body: credentialsInput.extend({
      email: z.string().trim().toLowerCase().min(1).max(254),
      useCookie,
    }),
    response: signedIn,
    handler: signIn,
  },
  {
    method: 'POST',
    url: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    roles: PUBLIC,
    body: tokenBody,
    response: signedIn,
    handler: refresh,
  },
  {
    method: 'POST',
    url: '/auth/logout',
    summary: 'End the sign-in of the given refresh or access token',
    roles: PUBLIC,
    status: 204,
    body: tokenBody,
    handler: signOut,
  },
];
