import { sql } from 'kysely';
import * as z from 'zod';
import {
  FREQUENCIES,
  serviceLineInput,
  serviceLinesInput,
  TARGET_TYPES,
} from '../../domain/schemas/contracts.js';
import { PRIORITIES, SERVICE_TYPES } from '../../domain/vocabulary.js';
import { columnRef, matchesSearch } from '../db/fragments.js';
import { neighbouringIds } from '../db/ids.js';
import { invalidField } from '../http/Problem.js';
import { STAFF } from '../http/roles.js';
import { out, queryFlag } from '../http/wire.js';
import { defineResource } from '../records/defineResource.js';
import { idFilter } from '../records/references.js';
import { changeSchedule } from './changePlan.js';
import { recordHistory } from './history.js';
import { LINE_COLUMNS, NOT_REMOVED, TARGET_NAME } from './lineColumns.js';
import { keepContract, schedulePartRoutes } from './schedulePart.js';

const MAX_LINES = 20_000;
const LINK_TABLES = {
  zone: 'contract_zones',
  facility: 'contract_facilities',
  container: 'contract_containers',
  route: 'contract_routes',
};

const checkLinked = async (tx, { contractId, targetType }, ids, field) => {
  const linked = await tx.value(sql`
    select count(*) from ${sql.table(LINK_TABLES[targetType])}
    where contract_id = ${contractId} and ${columnRef(`${targetType}Id`)} = any(${ids})`);
  if (linked < ids.length) throw invalidField(field, 'target_not_linked');
};

const checkRoom = async (tx, contractId, adding, field) => {
  const present = await tx.value(
    sql`select count(*) from service_lines r where contract_id = ${contractId} and ${NOT_REMOVED}`,
  );
  if (present + adding > MAX_LINES)
    throw invalidField(field, 'too_many_lines', { limit: MAX_LINES });
};

export const serviceLines = defineResource({
  type: 'service_line',
  path: '/service-lines',
  table: 'service_lines',
  writers: STAFF,
  input: serviceLineInput,
  record: z.object({
    id: out.id,
    orgId: out.id,
    contractId: out.id,
    serviceType: z.enum(SERVICE_TYPES),
    targetType: z.enum(TARGET_TYPES),
    targetId: out.id,
    targetName: out.text,
    frequency: z.enum(FREQUENCIES),
    weekdays: z.array(out.number),
    dayOfMonth: out.number.nullable(),
    windowStart: out.text,
    windowEnd: out.text,
    active: out.flag,
    teamId: out.id.nullable(),
    teamName: out.text.nullable(),
    priority: z.enum(PRIORITIES),
    createdAt: out.instant,
  }),
  columns: () => LINE_COLUMNS,
  visible: () => NOT_REMOVED,
  filters: {
    q: [
      z.string().trim().max(200),
      typed => sql`exists (
        select from (select fold(${TARGET_NAME}) as words) named where ${matchesSearch('named.words', typed)})`,
    ],
    contractId: idFilter('contractId'),
    targetId: idFilter('targetId'),
    teamId: idFilter('teamId'),
    active: [queryFlag, active => sql`r.active = ${active}`],
  },
  order: { by: ['createdAt', 'id'] },
  toRow: async (tx, values, current) => {
    keepContract(values, current);
    await checkLinked(tx, values, [values.targetId], 'targetId');
    if (!current) await checkRoom(tx, values.contractId, 1, 'targetId');
    return values;
  },
});

/** A line that has left a mark on a statement is hidden rather than deleted. */
const removeLine = async (tx, id) => {
  const hidden = await tx.run(sql`
    update service_lines r set removed_at = app_now(), active = false, team_id = null
    where id = ${id} and (
      exists (select from tasks where contract_id = r.contract_id and service_line_id = r.id)
      or exists (select from skipped_days where contract_id = r.contract_id and service_line_id = r.id))`);
  if (hidden) serviceLines.changed(tx, id);
  else await serviceLines.remove(tx, id);
};

// Lines made in one instant are listed by id, so rising ids keep their order.
export const copyLines = async (tx, fromContractId, toContractId) => {
  const originals = await tx.column(sql`
    select id from service_lines r where contract_id = ${fromContractId} and ${NOT_REMOVED} order by created_at, id`);
  const columns = sql`service_type, target_type, target_id, frequency, weekdays, day_of_month,
    window_start, window_end, active, team_id, priority`;
  await tx.run(sql`
    insert into service_lines (id, contract_id, ${columns})
    select copy, ${toContractId}, ${columns}
    from unnest(${originals}::uuid[], ${neighbouringIds(originals.length)}::uuid[]) pairs(id, copy)
      join service_lines using (id)`);
};

const addLines = async (tx, { targetIds, ...line }) => {
  await checkLinked(tx, line, targetIds, 'targetIds');
  await checkRoom(tx, line.contractId, targetIds.length, 'targetIds');
  const ids = neighbouringIds(targetIds.length);
  // Lists and statements show lines as they were made, so these are made by name.
  const byName = await tx.column(sql`
    select target_id from (
      select ${line.targetType}::text as target_type, unnest(${targetIds}::uuid[]) as target_id) r
    order by ${TARGET_NAME}, target_id`);
  await tx.run(sql`
    insert into service_lines (${sql.join(Object.keys(line).map(columnRef))}, id, target_id)
    select ${sql.join(Object.values(line))}, unnest(${ids}::uuid[]), unnest(${byName}::uuid[])`);
  ids.forEach(id => serviceLines.changed(tx, id));
  await recordHistory(tx, line.contractId, 'line_added', {
    after: await serviceLines.read(tx, ids[0]),
    count: ids.length,
  });
  return { created: ids.length };
};

export const serviceLineRoutes = [
  ...schedulePartRoutes('line', serviceLines, { remove: removeLine }),
  {
    method: 'POST',
    url: '/service-lines/batch',
    summary: 'Add the same service line for many targets',
    roles: STAFF,
    status: 201,
    body: serviceLinesInput,
    response: z.object({ created: out.number }),
    handler: ({ tx, body }) =>
      changeSchedule(tx, body.contractId, () => addLines(tx, body), []),
  },
];
