import { sql } from 'kysely';
import * as z from 'zod';
import { describeLine } from '../../domain/scheduleWords.js';
import {
  CONTRACT_MOVES,
  contractInput,
  LINK_FIELDS,
} from '../../domain/schemas/contracts.js';
import { addDays } from '../../domain/time.js';
import { CONTRACT_STATUSES } from '../../domain/vocabulary.js';
import { lookUp, matchesSearch } from '../db/fragments.js';
import { invalidField, Problem } from '../http/Problem.js';
import { STAFF } from '../http/roles.js';
import { commaList, out } from '../http/wire.js';
import { defineResource } from '../records/defineResource.js';
import { idFilter, links, usedByTask } from '../records/references.js';
import { recordHistory } from './history.js';
import { LINE_COLUMNS, NOT_REMOVED } from './lineColumns.js';

const LINKS = {
  zoneIds: links('contract_zones', 'contractId', 'zoneId'),
  facilityIds: links('contract_facilities', 'contractId', 'facilityId'),
  containerIds: links('contract_containers', 'contractId', 'containerId'),
  routeIds: links('contract_routes', 'contractId', 'routeId'),
};
const LOGGED_FIELDS = [
  'number',
  'beneficiaryName',
  'startDate',
  'endDate',
  'valueHalalas',
];

const COLUMNS = sql`
  r.id, r.org_id, r.number, r.beneficiary_id, r.start_date, r.end_date, r.value_halalas, r.status,
  r.renewed_from_id, r.created_at,
  ${sql.raw(lookUp('beneficiaries', 'name', 'r.beneficiary_id'))} as beneficiary_name,
  (select count(*) from service_lines where contract_id = r.id and removed_at is null) as line_count,
  ${LINKS.zoneIds.ids} as zone_ids, ${LINKS.facilityIds.ids} as facility_ids,
  ${LINKS.containerIds.ids} as container_ids, ${LINKS.routeIds.ids} as route_ids`;

export const refuseIllegalMove = (tx, from, to) => {
  if (CONTRACT_MOVES[from].includes(to)) return;
  const [fromName, toName] = [from, to].map(status =>
    tx.t(`contractStatus.${status}`),
  );
  throw new Problem(409, 'illegal_status_change', {
    params: { from: fromName, to: toName },
  });
};

const refuseStatusOrTerm = (tx, { status, startDate, endDate }, current) => {
  if (!current) {
    if (!['draft', 'active'].includes(status))
      throw invalidField('status', 'draft_or_active');
    return;
  }
  if (status !== current.status) refuseIllegalMove(tx, current.status, status);
  const sameTerm =
    startDate === current.startDate && endDate === current.endDate;
  if (current.status === 'ended' && !sameTerm)
    throw new Problem(409, 'contract_ended');
};

const refuseUnlinkingTargets = async (tx, contractId, values) => {
  const linked = Object.entries(LINK_FIELDS).map(
    ([type, field]) =>
      sql`select ${type}::text, unnest(${values[field]}::uuid[])`,
  );
  const line = await tx.row(sql`
    select ${LINE_COLUMNS} from service_lines r
    where r.contract_id = ${contractId} and ${NOT_REMOVED}
      and (r.target_type, r.target_id) not in (${sql.join(linked, sql` union all `)})
    order by r.created_at limit 1`);
  if (!line) return;
  const params = { line: describeLine(line, tx.t) };
  throw new Problem(409, 'in_use', {
    wording: 'target_in_use',
    params,
    fields: {
      [LINK_FIELDS[line.targetType]]: { key: 'target_in_use', params },
    },
  });
};

const countMissing = (ids, others) => {
  const known = new Set(others);
  return ids.filter(id => !known.has(id)).length;
};

const recordEdits = async (tx, before, after) => {
  const fields = LOGGED_FIELDS.filter(
    field => before[field] !== after[field],
  ).map(field => ({ field, from: before[field], to: after[field] }));
  const linkChanges = Object.keys(LINKS)
    .map(field => ({
      field,
      added: countMissing(after[field], before[field]),
      removed: countMissing(before[field], after[field]),
    }))
    .filter(({ added, removed }) => added + removed > 0);
  if (fields.length + linkChanges.length > 0)
    await recordHistory(tx, after.id, 'changed', {
      fields,
      links: linkChanges,
    });
  if (before.status !== after.status) {
    await recordHistory(tx, after.id, 'status', {
      from: before.status,
      to: after.status,
    });
  }
};

const forgetSchedule = async (tx, { id }) => {
  const parts = await tx.rows(sql`
    select 'service_line' as type, id from service_lines where contract_id = ${id}
    union all select 'schedule_exception', id from schedule_exceptions where contract_id = ${id}`);
  parts.forEach(part => tx.changed(part.type, part.id));
};

/** Its `update` goes inside `changePlan`. */
export const contracts = defineResource({
  type: 'contract',
  path: '/contracts',
  table: 'contracts',
  writers: STAFF,
  input: contractInput,
  record: z.object({
    id: out.id,
    orgId: out.id,
    number: out.text,
    beneficiaryId: out.id,
    beneficiaryName: out.text,
    startDate: out.day,
    endDate: out.day,
    valueHalalas: out.number,
    status: z.enum(CONTRACT_STATUSES),
    zoneIds: z.array(out.id),
    facilityIds: z.array(out.id),
    containerIds: z.array(out.id),
    routeIds: z.array(out.id),
    lineCount: out.number,
    renewedFromId: out.id.nullable(),
    createdAt: out.instant,
  }),
  columns: () => COLUMNS,
  filters: {
    q: [
      z.string().trim().max(200),
      typed => sql`exists (
        select from (select r.search || ' ' || search as words from beneficiaries where id = r.beneficiary_id) named
        where ${matchesSearch('named.words', typed)})`,
    ],
    status: [
      commaList(z.enum(CONTRACT_STATUSES)),
      statuses => sql`r.status = any(${statuses})`,
    ],
    beneficiaryId: idFilter('beneficiaryId'),
    zoneId: LINKS.zoneIds.filter,
    facilityId: LINKS.facilityIds.filter,
    containerId: LINKS.containerIds.filter,
    routeId: LINKS.routeIds.filter,
  },
  order: { by: ['number', 'id'] },
  toRow: async (tx, values, current) => {
    refuseStatusOrTerm(tx, values, current);
    if (current) await refuseUnlinkingTargets(tx, current.id, values);
    const { zoneIds, facilityIds, containerIds, routeIds, ...row } = values;
    return current ? row : { ...row, generatedThrough: addDays(tx.today, -1) };
  },
  afterSave: async (tx, id, values, current) => {
    for (const [field, link] of Object.entries(LINKS))
      await link.replace(tx, id, values[field]);
    if (current) await recordEdits(tx, current, await contracts.read(tx, id));
    else await recordHistory(tx, id, 'created', { status: values.status });
  },
  beforeDelete: forgetSchedule,
  usedBy: [usedByTask('contract_id')],
});
