import * as z from 'zod';
import { checkDayRange, day, dayRangeOf } from '../../domain/schemas/fields.js';
import { csvReply, formatQuery } from '../http/csv.js';
import { pageQuery } from '../http/paging.js';
import { STAFF } from '../http/roles.js';
import { pageOf } from '../http/wire.js';

const everyPage = async function* (first, readAfter) {
  let page = first;
  yield page.items;
  while (page.nextCursor) {
    page = await readAfter(page.nextCursor);
    yield page.items;
  }
};

/**
 * `GET /reports/<type>`: a list, or with `format=csv` all its pages as one file.
 * - `row`: the zod schema of an item; `columns({t, org})`: those of `csvReply`;
 * - `readPage(tx, {from, to, limit, cursor})` gives `{items, nextCursor}`;
 * - `filters`: the zod schemas of further query fields;
 * - `batchSize`: the rows that the file reads in each transaction;
 * - `anyLength` lifts the usual limit on a range's length.
 */
export const reportRoute = ({
  type,
  summary,
  row,
  columns,
  readPage,
  filters,
  batchSize = 1000,
  anyLength,
}) => ({
  method: 'GET',
  url: `/reports/${type}`,
  summary,
  roles: STAFF,
  ownTransactions: true,
  query: z
    .object({ from: day, to: day, ...filters, ...pageQuery, ...formatQuery })
    .superRefine(anyLength ? dayRangeOf(Infinity) : checkDayRange),
  response: pageOf(row),
  handler: async ({ transact, query, reply, t, org }) => {
    if (query.format === 'json') return transact(tx => readPage(tx, query));
    const readAfter = cursor =>
      transact(tx => readPage(tx, { ...query, limit: batchSize, cursor }));
    // Read before the headers go, an early failure is still an ordinary error.
    const first = await readAfter();
    return csvReply(reply, {
      fileName: `${type}-${query.from}-${query.to}`,
      columns: columns({ t, org }),
      batches: everyPage(first, readAfter),
    });
  },
});
