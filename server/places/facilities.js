import { sql } from 'kysely';
import * as z from 'zod';
import { facilityInput } from '../../domain/schemas/places.js';
import { lookUp } from '../db/fragments.js';
import { EVERYONE } from '../http/roles.js';
import { out } from '../http/wire.js';
import { defineResource } from '../records/defineResource.js';
import {
  idFilter,
  links,
  usedByContract,
  usedByTask,
} from '../records/references.js';
import { checkInsideZone, neededByWorker } from './sites.js';

export const facilities = defineResource({
  type: 'facility',
  path: '/facilities',
  table: 'facilities',
  readers: EVERYONE,
  input: facilityInput,
  record: z.object({
    id: out.id,
    orgId: out.id,
    name: out.text,
    kind: out.text,
    lat: out.number,
    lng: out.number,
    zoneId: out.id,
    zoneName: out.text,
  }),
  columns: () =>
    sql.raw(
      `r.id, r.org_id, r.name, r.kind, r.lat, r.lng, r.zone_id, ${lookUp('zones', 'name', 'r.zone_id')} as zone_name`,
    ),
  visible: neededByWorker('facility_id'),
  searchable: true,
  filters: {
    zoneId: idFilter('zoneId'),
    contractId: links('contract_facilities', 'facilityId', 'contractId').filter,
  },
  order: { by: ['name', 'id'] },
  toRow: async (tx, values, current) => {
    await checkInsideZone(tx, values, current);
    const { allowOutsideZone, ...row } = values;
    return row;
  },
  afterSave: (tx, id, _, current) =>
    current && tx.announce('sitesChanged', [id]),
  usedBy: [
    usedByContract('contract_facilities', 'facility_id'),
    usedByTask('facility_id'),
  ],
});
