import { unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { locatesRows } from '../../domain/schemas/imports.js';
import { textOf } from './cells.js';
import { recogniseColumns } from './headings.js';
import { oversizedFile, unusableFile } from './refusals.js';
import { best, findHeadings, toTable } from './table.js';

const MAX_UNPACKED_MB = 200;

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
