import { sql } from 'kysely';
import * as z from 'zod';
import {
  BENEFICIARY_TYPES,
  beneficiaryInput,
} from '../../domain/schemas/contracts.js';
import { STAFF } from '../http/roles.js';
import { out } from '../http/wire.js';
import { defineResource } from '../records/defineResource.js';
import { usedBy } from '../records/references.js';

export const beneficiaries = defineResource({
  type: 'beneficiary',
  path: '/beneficiaries',
  table: 'beneficiaries',
  writers: STAFF,
  input: beneficiaryInput,
  record: z.object({
    id: out.id,
    orgId: out.id,
    name: out.text,
    type: z.enum(BENEFICIARY_TYPES),
    contactLabel: out.text.nullable(),
    notes: out.text.nullable(),
  }),
  columns: () => sql`r.id, r.org_id, r.name, r.type, r.contact_label, r.notes`,
  searchable: true,
  order: { by: ['name', 'id'] },
  afterSave: async (tx, id, { name }, current) => {
    if (!current || current.name === name) return;
    const named = await tx.column(
      sql`select id from contracts where beneficiary_id = ${id}`,
    );
    named.forEach(contractId => tx.changed('contract', contractId));
  },
  usedBy: [usedBy('contract', 'contracts', 'beneficiary_id', 'number')],
});
