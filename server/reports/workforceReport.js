import { numberedPage } from '../http/paging.js';
import { workforceColumns } from '../workforce/csvColumns.js';
import { readWorkforceTable } from '../workforce/table.js';
import { workerRow } from '../workforce/wire.js';

const readPage = async (tx, { from, to, ...page }) => {
  const { workers } = await readWorkforceTable(tx, { from, to, sort: 'name' });
  return numberedPage(workers, page);
};

export const workforceReport = {
  type: 'workforce',
  summary: "Report each worker's figures in a range",
  batchSize: Infinity,
  row: workerRow,
  readPage,
  columns: ({ t }) => workforceColumns(t),
};
