// A table is `{headings, rows}`; a row is `{number, cells}`, numbered as a spreadsheet shows it.
import { isBlank, textOf } from './cells.js';
import { isKnownHeading, placeOf } from './headings.js';
import { checkDecoded, checkRowCount, unusableFile } from './refusals.js';

export const HEADING_WITHIN_ROWS = 30;

export const isFilled = cells => !cells.every(isBlank);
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

export const findHeadings = (grid, wanted) => {
  const scores = grid
    .slice(0, HEADING_WITHIN_ROWS)
    .map(cells => likenessToHeadings(cells, wanted));
  const score = Math.max(0, ...scores);
  return { index: scores.indexOf(score), score };
};

export const best = candidates =>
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

export const toTable = (grid, { index, score }) => {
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
