import { sql } from 'kysely';
import { shareTransaction } from '../db/shareTransaction.js';
import { forbidden, Problem } from './Problem.js';

export const unauthorized = () => new Problem(401, 'unauthorized');

/** Why a user may not call a route for these roles, if they may not. */
export const refusalOf = (user, roles) => {
  if (!user) return unauthorized();
  if (!user.active) return new Problem(403, 'account_disabled');
  return roles.includes(user.role) ? null : forbidden();
};

/** For each `{sessionId, locale}`, this transaction as that sign-in sees it: for reading only. */
export const asEachCaller = async (tx, scopes) => {
  const users = await tx.column(sql`
    select entered.user
    from unnest((select ${scopes.map(scope => scope.sessionId)}::uuid[])) with ordinality as given(id, ordinal)
      left join enter(app_org(), given.id, app_now()) entered on true
    order by ordinal`);
  return scopes.map(({ locale }, index) => tx.as(users[index], locale));
};

const readCallers = shareTransaction(async (tx, scopes) =>
  (await asEachCaller(tx, scopes)).map(({ user, org, t, locale }) => ({
    user,
    org,
    t,
    locale,
  })),
);

/** Who is calling. An organisation's callers that arrive together are read together. */
export const readCaller = (db, scope) =>
  readCallers(db, { orgId: scope.orgId, readOnly: true }, scope);
