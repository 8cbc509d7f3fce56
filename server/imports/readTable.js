// A table is `{headings, rows}`; a row is `{number, cells}`, numbered as a spreadsheet shows it.
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { locatesRows } from '../../domain/schemas/imports.js';
import { isBlank, textOf } from './cells.js';
import { isKnownHeading, placeOf, recogniseColumns } from './headings.js';
import {
  checkDecoded,
  checkRowCount,
  oversizedFile,
  unusableFile,
} from './refusals.js';

const MAX_UNPACKED_MB = 200;
const HEADING_WITHIN_ROWS = 30;
// A spreadsheet may export all its rows, most of them empty.
const SPREADSHEET_ROWS = 1_048_576;
const SEPARATORS = [',', ';', '\t', '|'];

const isFilled = cells => !cells.every(isBlank);
const isWord = text => /\p{L}/u.test(text);

/** Headings that the caller named count most, then ones we know, then any words. */
const likenessToHeadings = (cells, wanted) => {
  const texts = cells.map(textOf);
  const named = wanted.filter(heading => placeOf(texts, heading) >= 0).length;
  const known = texts.filter(isKnownHeading).length;
  return (
    named * 1e6 + (known > 1 ? known * 1e3 : 0) + texts.filter(isWord).length
  );
};

const findHeadings = (grid, wanted) => {
  const scores = grid
    .slice(0, HEADING_WITHIN_ROWS)
    .map(cells => likenessToHeadings(cells, wanted));
  const score = Math.max(0, ...scores);
  return { index: scores.indexOf(score), score };
};

const best = candidates =>
  candidates.reduce((a, b) => (b.score > a.score ? b : a));

/** A blank or repeated heading gets its column's number, so that it can be chosen. */
const nameColumns = cells => {
  const texts = cells.map(textOf);
  const seen = new Set(['']);
  return texts.map((text, place) => {
    const name = seen.has(text) ? `${text} (${place + 1})`.trim() : text;
    seen.add(text);
    return name;
  });
};

const toTable = (grid, { index, score }) => {
  if (score === 0)
    throw unusableFile(grid.some(isFilled) ? 'no_headings' : 'empty');
  grid[index].forEach(checkDecoded);
  const rows = grid
    .map((cells, place) => ({ number: place + 1, cells }))
    .slice(index + 1)
    .filter(row => isFilled(row.cells));
  checkRowCount(rows.length);
  return { headings: nameColumns(grid[index]), rows };
};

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

const readSheets = async bytes => {
  let unpacked = 0;
  const weigh = ({ originalSize }) => {
    unpacked += originalSize;
    return false;
  };
  try {
    unzipSync(bytes, { filter: weigh });
    if (unpacked <= MAX_UNPACKED_MB * 1024 * 1024)
      return await readWorkbook(bytes);
  } catch {
    throw unusableFile('not_workbook');
  }
  throw oversizedFile('workbook_too_large', { max: MAX_UNPACKED_MB });
};

export const readXlsx = async (bytes, wanted) => {
  const sheets = (await readSheets(bytes)).map(sheet => ({
    ...sheet,
    ...findHeadings(sheet.data, wanted),
  }));
  if (sheets.length === 0) throw unusableFile('empty');
  const holdsContainers = ({ data, index, score }) =>
    score > 0 &&
    data.length > index + 1 &&
    locatesRows(recogniseColumns({ headings: data[index].map(textOf) }));
  const lists = sheets.filter(holdsContainers);
  if (lists.length > 1) {
    const names = lists.map(({ sheet }) => sheet).join(', ');
    throw unusableFile('several_sheets', { names });
  }
  const sheet = best(sheets);
  return toTable(sheet.data, sheet);
};
