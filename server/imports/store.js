import { sql } from 'kysely';
import { givenRows } from '../db/fragments.js';
import { neighbouringIds } from '../db/ids.js';

const UNIQUE_VIOLATION = '23505';

const ZONES = sql`coalesce((
  select json_agg(json_build_object('id', id, 'name', name, 'polygon', polygon) order by name, id) from zones), '[]')`;

// The snapshots stay text, since only the reader's process needs to parse them.
export const zoneStore = {
  snapshot: tx =>
    tx.value(sql`select json_build_object('zones', ${ZONES})::text`),
  type: 'zone',
  batchSize: 100,
  write: async (tx, zones) => {
    // Zones have no unique key, so two imports of one file must take turns.
    await tx.run(
      sql`select pg_advisory_xact_lock(hashtext(${`zones ${tx.org.id}`}))`,
    );
    return tx.column(sql`
      insert into zones (name, polygon)
      select name, polygon from ${givenRows(zones, { name: 'text', polygon: 'jsonb' })}
      where not exists (select from zones z where z.name = given.name and z.polygon = given.polygon)
      returning id`);
  },
};

const CONTAINER_COLUMNS = {
  code: 'text',
  type: 'text',
  capacityL: 'int',
  lat: 'float8',
  lng: 'float8',
  zoneId: 'uuid',
  sensorId: 'text',
};

// The database reads an array for each column faster than it does JSON rows.
const asColumns = containers =>
  sql.join(
    Object.entries(CONTAINER_COLUMNS).map(
      ([field, type]) =>
        sql`${containers.map(each => each[field])}::${sql.raw(type)}[]`,
    ),
  );

const OR_UPDATE = sql`on conflict (org_id, code) do update set
  type = excluded.type, capacity_l = excluded.capacity_l, lat = excluded.lat, lng = excluded.lng,
  zone_id = excluded.zone_id, sensor_id = excluded.sensor_id`;

export const containerStore = {
  snapshot: tx =>
    tx.value(sql`
      select json_build_object('zones', ${ZONES}, 'containers', coalesce((
        select json_agg(c) from (
          select code, type, capacity_l as "capacityL", lat, lng, zone_id as "zoneId", sensor_id as "sensorId" from containers
        ) c), '[]'))::text`),
  type: 'container',
  batchSize: 500,
  write: async (tx, containers, allNew) => {
    const ids = await tx.column(sql`
      insert into containers (org_id, id, code, type, capacity_l, lat, lng, zone_id, sensor_id)
      select ${tx.org.id}::uuid, *
      from unnest(${neighbouringIds(containers.length)}::uuid[], ${asColumns(containers)})
      ${allNew ? sql`` : OR_UPDATE}
      returning id`);
    if (!allNew) await tx.announce('sitesChanged', ids);
    return ids;
  },
};

export const forgetProgress = tx =>
  tx.run(sql`delete from import_progress where user_id = ${tx.user.id}`);

const noteProgress = (tx, done, total) =>
  done < total
    ? tx.run(sql`
        insert into import_progress (user_id, done, total) values (${tx.user.id}, ${done}, ${total})
        on conflict (org_id, user_id) do update set done = excluded.done, total = excluded.total`)
    : forgetProgress(tx);

export const readProgress = async tx =>
  (await tx.row(
    sql`select done, total from import_progress where user_id = ${tx.user.id}`,
  )) ?? { done: 0, total: 0 };

/**
 * Stores records a batch to a transaction, so that other requests are served in
 * between. If it is cut short, importing the file again adds the rest.
 * Records that were `allNew` when the file was read go in faster, with no look for
 * a stored twin, unless another import has got there first.
 */
export const storeInBatches = async (transact, store, records, allNew) => {
  for (let done = 0; done < records.length; done += store.batchSize) {
    const batch = records.slice(done, done + store.batchSize);
    const storeBatch = asNew =>
      transact(async tx => {
        const [ids] = await Promise.all([
          store.write(tx, batch, asNew),
          noteProgress(tx, done + batch.length, records.length),
        ]);
        for (const id of ids) tx.changed(store.type, id);
      });
    await storeBatch(allNew).catch(error => {
      if (error.code !== UNIQUE_VIOLATION) throw error;
      return storeBatch(false);
    });
  }
};
