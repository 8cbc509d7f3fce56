import * as z from 'zod';
import { out } from '../http/wire.js';
import { IDLE_LIMIT_MS } from './sessions.js';
import { users } from './users.js';

const COOKIE = 'wasteops_refresh';
const COOKIE_SCOPE = { path: '/auth', httpOnly: true, sameSite: 'strict' };

export const useCookie = z
  .boolean()
  .default(false)
  .describe(
    'For browsers: the refresh token comes as an HttpOnly cookie, not in the reply',
  );

export const signedIn = z.object({
  accessToken: out.text,
  refreshToken: out.text.optional(),
  user: users.record,
});

export const refreshCookie = request =>
  request.server.parseCookie(request.headers.cookie ?? '')[COOKIE];

export const clearRefreshCookie = reply =>
  reply.header(
    'set-cookie',
    reply.server.serializeCookie(COOKIE, '', { ...COOKIE_SCOPE, maxAge: 0 }),
  );

export const replySignedIn = (
  { request, reply, services },
  { sessionId, refreshToken, user },
  asCookie,
) => {
  const accessToken = request.server.jwt.sign({
    sub: user.id,
    org: user.orgId,
    sid: sessionId,
  });
  if (!asCookie) return { accessToken, refreshToken, user };
  const secure =
    request.protocol === 'https' || services.publicUrl.startsWith('https:');
  reply.header(
    'set-cookie',
    request.server.serializeCookie(COOKIE, refreshToken, {
      ...COOKIE_SCOPE,
      secure,
      maxAge: IDLE_LIMIT_MS / 1000,
    }),
  );
  return { accessToken, user };
};
