import { sql } from 'kysely';
import * as z from 'zod';
import { id } from '../../domain/schemas/fields.js';
import { allOf } from '../db/fragments.js';
import { keysetPage } from '../http/paging.js';
import { HEADING_COLUMNS, headingShape } from './figures.js';
import {
  addUp,
  countOutcomes,
  figureColumns,
  figuresShape,
} from './outcomes.js';

const readPage = async (tx, query) => {
  const { from, to, contractId } = query;
  const page = keysetPage(query, { by: ['number', 'id'] });
  const inRange = sql`
    (r.status <> 'draft' and r.start_date <= ${to} and r.end_date >= ${from})
    or (select true from tasks where contract_id = r.id and contract_day between ${from} and ${to} limit 1)`;
  const { items, nextCursor } = page.finish(
    await tx.rows(sql`
      select ${HEADING_COLUMNS} from contracts r
      where ${allOf([contractId ? sql`r.id = ${contractId}` : inRange, page.after])} ${page.orderAndLimit}`),
  );
  for (const item of items)
    Object.assign(item, addUp(await countOutcomes(tx, item.id, from, to)));
  return { items, nextCursor };
};

export const contractReport = {
  type: 'contract',
  summary: "Report each contract's statement figures in a range",
  filters: { contractId: id.optional() },
  batchSize: 20,
  row: z.object({ ...headingShape, ...figuresShape }),
  readPage,
  columns: ({ t }) => [
    { heading: t('statement.number'), value: row => row.number },
    {
      heading: t('statement.beneficiaryName'),
      value: row => row.beneficiaryName,
    },
    {
      heading: t('statement.status'),
      value: row => t(`contractStatus.${row.status}`),
    },
    ...figureColumns(t),
  ],
};
