import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import * as z from 'zod';

export const formatQuery = { format: z.enum(['json', 'csv']).default('json') };

const DIALECT = {
  record_delimiter: 'windows',
  quoted_match: /[\r\n;\t]/,
  escape_formulas: true,
  cast: { boolean: String },
};

// A chunk for each batch: one for each row would visit the compressor's thread every time.
const tableText = async function* (columns, batches) {
  const headings = columns.map(column => column.heading);
  yield stringify([headings], { ...DIALECT, bom: true });
  for await (const batch of batches) {
    yield stringify(
      batch.map(row => columns.map(column => column.value(row))),
      DIALECT,
    );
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
  return Readable.from(tableText(columns, batches), { objectMode: false });
};
