import { sql } from 'kysely';
import * as z from 'zod';
import { userInput } from '../../domain/schemas/accounts.js';
import { LOCALES, ROLES } from '../../domain/vocabulary.js';
import { lookUp } from '../db/fragments.js';
import { expireCursors } from '../feed/readChanges.js';
import { Problem } from '../http/Problem.js';
import { EVERYONE, isWorker } from '../http/roles.js';
import { commaList, out, queryFlag } from '../http/wire.js';
import { defineResource } from '../records/defineResource.js';
import { idFilter } from '../records/references.js';
import { voidPasswordLinks } from './passwordLinks.js';

const COLUMNS = sql.raw(`
  r.id, r.org_id, r.name, r.email, r.role, r.team_id, ${lookUp('teams', 'name', 'r.team_id')} as team_name,
  r.active, r.locale, r.push_enabled, r.muted_kinds, r.share_location, r.password_hash is null as invited`);

const isActiveAdmin = user => user.active && user.role === 'admin';

const keepAnAdmin = async (tx, leavingId) => {
  // The lock stops two admins from demoting each other at the same moment.
  const others = await tx.run(
    sql`select from users where role = 'admin' and active and id <> ${leavingId} for share`,
  );
  if (others === 0) throw new Problem(409, 'last_admin');
};

const recordMembership = (tx, userId, teamId, since) =>
  tx.run(sql`
    insert into team_memberships (user_id, team_id, since) values (${userId}, ${teamId}, ${since})
    on conflict (org_id, user_id, since) do update set team_id = excluded.team_id`);

export const users = defineResource({
  type: 'user',
  path: '/users',
  table: 'users',
  hearers: EVERYONE,
  input: userInput,
  record: z.object({
    id: out.id,
    orgId: out.id,
    name: out.text,
    email: out.text,
    role: z.enum(ROLES),
    teamId: out.id.nullable(),
    teamName: out.text.nullable(),
    active: out.flag,
    locale: z.enum(LOCALES),
    pushEnabled: out.flag,
    mutedKinds: z.array(out.text),
    shareLocation: out.flag,
    invited: out.flag.describe('Has not chosen a password yet'),
  }),
  columns: () => COLUMNS,
  visible: ({ user }) => isWorker(user) && sql`r.id = ${user.id}`,
  searchable: true,
  filters: {
    role: [commaList(z.enum(ROLES)), roles => sql`r.role = any(${roles})`],
    teamId: idFilter('teamId'),
    active: [queryFlag, active => sql`r.active = ${active}`],
  },
  order: { by: ['name', 'id'] },
  audience: id => [id],
  toRow: async (tx, values, current) => {
    if (current && isActiveAdmin(current) && !isActiveAdmin(values))
      await keepAnAdmin(tx, current.id);
    return values;
  },
  afterSave: async (tx, id, values, current) => {
    const teamChanged = values.teamId !== current?.teamId;
    if (teamChanged)
      await recordMembership(
        tx,
        id,
        values.teamId,
        current ? tx.now : new Date(0),
      );
    for (const teamId of [values.teamId, current?.teamId])
      if (teamId) tx.changed('team', teamId);
    if (!current) return;
    if (teamChanged || values.role !== current.role) expireCursors(tx, id);
    if (values.email !== current.email || !values.active)
      await voidPasswordLinks(tx, id);
  },
});

/** The account of an e-mail address, in whichever organisation holds it. */
export const findAccount = async (db, email) => {
  const orgId = await db.transaction({}, tx =>
    tx.value(sql`select org_of_email(${email})`),
  );
  return db.transaction({ orgId }, tx =>
    tx.row(
      sql`select id, org_id, name, email, locale, active, password_hash from users where email = ${email}`,
    ),
  );
};
