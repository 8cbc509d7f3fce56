import { sql } from 'kysely';
import * as z from 'zod';
import { teamInput } from '../../domain/schemas/accounts.js';
import { out } from '../http/wire.js';
import { defineResource } from '../records/defineResource.js';
import {
  links,
  usedBy,
  usedByContract,
  usedByTask,
  usedThroughTask,
} from '../records/references.js';

const zoneLinks = links('team_zones', 'teamId', 'zoneId');

const zonesChanged = (tx, ids) => ids.forEach(id => tx.changed('zone', id));

export const teams = defineResource({
  type: 'team',
  path: '/teams',
  table: 'teams',
  input: teamInput,
  record: z.object({
    id: out.id,
    orgId: out.id,
    name: out.text,
    zoneIds: z.array(out.id),
    memberCount: out.number,
  }),
  columns: () => sql`
    r.id, r.org_id, r.name, ${zoneLinks.ids} as zone_ids,
    (select count(*) from users where team_id = r.id and active) as member_count`,
  searchable: true,
  filters: { zoneId: zoneLinks.filter },
  order: { by: ['name', 'id'] },
  toRow: (_, { name }) => ({ name }),
  afterSave: async (tx, id, { zoneIds }) =>
    zonesChanged(tx, await zoneLinks.replace(tx, id, zoneIds)),
  beforeDelete: (tx, { zoneIds }) => zonesChanged(tx, zoneIds),
  usedBy: [
    usedBy('user', 'users', 'team_id', 'name'),
    usedByContract('service_lines', 'team_id'),
    usedByTask('assignee_team_id'),
    usedByTask('completed_team_id'),
    usedThroughTask('task_charges', 'team_id'),
    usedThroughTask('task_events', 'assignee_team_id'),
  ],
});
