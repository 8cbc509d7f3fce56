import { sql } from 'kysely';

// A tick can be taken back while its round goes on, so stops count once the round ends, however it does.
const ENDINGS = ['done', 'blocked', 'cancelled'];

// A crew's finished collection also says when a container was emptied, sensor or not.
const noteEmptied = async (tx, whichTasks) => {
  const ids = await tx.column(
    sql`
    with collected as (
      select id, container_id, completed_at from tasks where service_type = 'collection' and ${whichTasks}
    ), latest as (
      select container_id, max(at) as at from (
        select container_id, completed_at as at from collected
        union all select s.container_id, s.done_at from collected join task_stops s on s.task_id = collected.id
      ) visits group by container_id
    )
    update containers c set last_emptied_at = latest.at from latest
    where c.id = latest.container_id and latest.at > coalesce(c.last_emptied_at, '-infinity')
    returning c.id`,
  );
  for (const id of ids) tx.changed('container', id);
};

export const noteFinishedCollections = async (tx, changes) => {
  const ids = changes
    .filter(
      ({ before, after }) =>
        ENDINGS.includes(after.status) &&
        before?.status !== after.status &&
        after.serviceType === 'collection',
    )
    .map(({ after }) => after.id);
  if (ids.length > 0) await noteEmptied(tx, sql`id = any(${ids})`);
};

export const noteImportedCollections = tx => noteEmptied(tx, sql`true`);
