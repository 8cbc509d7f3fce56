import { invalidField } from '../http/Problem.js';
import { workforceColumns } from '../workforce/csvColumns.js';
import { readWorkforceTable } from '../workforce/table.js';
import { workerRow } from '../workforce/wire.js';

// The table is worked out whole, so a cursor is a row's number.
const readPage = async (tx, { from, to, limit, cursor = '0' }) => {
  if (!/^\d+$/.test(cursor)) throw invalidField('cursor', 'invalid');
  const { workers } = await readWorkforceTable(tx, { from, to, sort: 'name' });
  const end = Number(cursor) + limit;
  return {
    items: workers.slice(Number(cursor), end),
    nextCursor: end < workers.length ? String(end) : null,
  };
};

export const workforceReport = {
  type: 'workforce',
  summary: "Report each worker's figures in a range",
  batchSize: Infinity,
  row: workerRow,
  readPage,
  columns: ({ t }) => workforceColumns(t),
};
