import { sql } from 'kysely';
import * as z from 'zod';
import { zoneInput } from '../../domain/schemas/places.js';
import { EVERYONE, STAFF } from '../http/roles.js';
import { out } from '../http/wire.js';
import { defineResource } from '../records/defineResource.js';
import {
  links,
  usedBy,
  usedByContract,
  usedByTask,
} from '../records/references.js';
import { neededByWorker } from './sites.js';

const teamLinks = links('team_zones', 'zoneId', 'teamId');

const teamsChanged = (tx, ids) => ids.forEach(id => tx.changed('team', id));

export const zones = defineResource({
  type: 'zone',
  path: '/zones',
  table: 'zones',
  readers: EVERYONE,
  writers: STAFF,
  input: zoneInput,
  record: z.object({
    id: out.id,
    orgId: out.id,
    name: out.text,
    polygon: z.object({
      type: out.text,
      coordinates: z.array(z.array(z.array(out.number))),
    }),
    teamIds: z.array(out.id),
    createdAt: out.instant,
  }),
  columns: () =>
    sql`r.id, r.org_id, r.name, r.polygon, r.created_at, ${teamLinks.ids} as team_ids`,
  visible: neededByWorker('zone_id'),
  searchable: true,
  filters: {
    teamId: teamLinks.filter,
    contractId: links('contract_zones', 'zoneId', 'contractId').filter,
  },
  order: { by: ['name', 'id'] },
  toRow: (_, { name, polygon }) => ({ name, polygon }),
  afterSave: async (tx, id, { teamIds }) =>
    teamsChanged(tx, await teamLinks.replace(tx, id, teamIds)),
  beforeDelete: (tx, { teamIds }) => teamsChanged(tx, teamIds),
  usedBy: [
    usedByContract('contract_zones', 'zone_id'),
    usedBy('container', 'containers', 'zone_id', 'code'),
    usedBy('facility', 'facilities', 'zone_id', 'name'),
    usedBy('route', 'routes', 'zone_id', 'name'),
    usedByTask('zone_id'),
  ],
});
