import { pipeline, Readable } from 'node:stream';
import { stringify } from 'csv-stringify';
import * as z from 'zod';

export const formatQuery = { format: z.enum(['json', 'csv']).default('json') };

const tableRows = async function* (columns, batches) {
  yield columns.map(column => column.heading);
  for await (const batch of batches) {
    for (const row of batch) yield columns.map(column => column.value(row));
  }
};

/**
 * Streams a table as a CSV that Excel opens with Arabic intact and no formula live.
 * `columns` are `{heading, value(row)}`; `batches` is any iterable of row lists, and
 * one that reads the database opens a transaction for each list. Return the result
 * from the handler. A failure half-way breaks the connection, so no short file passes
 * for a whole one.
 */
export const csvReply = (reply, { fileName, columns, batches }) => {
  reply
    .type('text/csv; charset=utf-8')
    .header(
      'content-disposition',
      `attachment; filename="${fileName.replace(/[^\w.-]+/g, '_')}.csv"`,
    );
  const csv = stringify({
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
    escape_formulas: true,
    cast: {
      number: value => ({ value: String(value), escape_formulas: false }),
      boolean: String,
    },
  });
  return pipeline(Readable.from(tableRows(columns, batches)), csv, () => {});
};
