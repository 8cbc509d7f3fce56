import { sql } from 'kysely';
import { givenRows } from '../db/fragments.js';

export const ALL_STAFF = 'staff';

/**
 * Writes a notification for each active recipient but the acting user. A note is
 * `{to, kind, message, params, data, evenToActor}`: `to` is a user's or a team's id or ALL_STAFF,
 * and `message` is a key of `messages.notification`.
 */
export const notify = async (tx, notes) => {
  if (notes.length === 0) return;
  const addressed = notes.map(({ to, ...note }) => ({
    ...note,
    recipient: to === ALL_STAFF ? null : to,
  }));
  const written = await tx.rows(sql`
    insert into notifications (user_id, kind, message, params, data)
    select reader.id, kind, message, params, coalesce(data, '{}')
    from ${givenRows(addressed, { recipient: 'uuid', kind: 'text', message: 'text', params: 'jsonb', data: 'jsonb', evenToActor: 'boolean' })},
      lateral (
        select id, active from users where id = recipient
        union all select id, active from users where team_id = recipient
        union all select id, active from users where recipient is null and role <> 'worker'
      ) reader
    where reader.active and (even_to_actor or reader.id is distinct from ${tx.user?.id ?? null})
    returning id, user_id`);
  for (const { id, userId } of written)
    tx.changed('notification', id, { audience: [userId], forStaff: false });
};

/** Turns several notes with one recipient and message into one `<message>_many` with a count. */
export const condense = notes => {
  const groups = new Map();
  for (const note of notes) {
    const key = `${note.to} ${note.message}`;
    groups.set(key, { note, count: (groups.get(key)?.count ?? 0) + 1 });
  }
  return [...groups.values()].map(({ note, count }) =>
    count === 1
      ? note
      : {
          to: note.to,
          kind: note.kind,
          message: `${note.message}_many`,
          params: { count },
        },
  );
};
