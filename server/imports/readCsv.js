import { parse } from 'csv-parse/sync';
import { checkRowCount, unusableFile } from './refusals.js';
import {
  best,
  findHeadings,
  HEADING_WITHIN_ROWS,
  isFilled,
  toTable,
} from './table.js';

// A spreadsheet may export all its rows, most of them empty.
const SPREADSHEET_ROWS = 1_048_576;
const SEPARATORS = [',', ';', '\t', '|'];

const CSV_OPTIONS = {
  bom: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  // The parser is slow over each short record, so empty lines are only counted.
  skip_empty_lines: true,
};

/** The separator under which the file's first rows show the best headings. */
const findSeparator = (bytes, wanted) =>
  best(
    SEPARATORS.map(delimiter => {
      const start = parse(bytes, {
        ...CSV_OPTIONS,
        delimiter,
        to: HEADING_WITHIN_ROWS,
        skip_records_with_error: true,
      });
      return { delimiter, ...findHeadings(start, wanted) };
    }),
  ).delimiter;

const rowsRead = progress => progress.records + progress.empty_lines;

export const readCsv = (bytes, wanted) => {
  const grid = [];
  let filled = 0;
  const keep = (cells, progress) => {
    const row = rowsRead(progress);
    if (isFilled(cells)) filled += 1;
    checkRowCount(row > SPREADSHEET_ROWS ? row : filled - HEADING_WITHIN_ROWS);
    while (grid.length < row - 1) grid.push([]);
    grid.push(cells);
  };
  try {
    const delimiter = findSeparator(bytes, wanted);
    parse(bytes, { ...CSV_OPTIONS, delimiter, on_record: keep });
  } catch (error) {
    if (error.code !== 'CSV_QUOTE_NOT_CLOSED') throw error;
    throw unusableFile('open_quote', { row: rowsRead(error) + 1 });
  }
  // A spreadsheet obeys this line and does not show it.
  if (/^sep=.?$/i.test(grid[0]?.join(''))) grid.shift();
  return toTable(grid, findHeadings(grid, wanted));
};
