// Reads one file for the server, which started this process, and ends.
import { Problem } from '../http/Problem.js';
import { translatorFor } from '../translate.js';
import { isBlank, quoted, typeNamed } from './cells.js';
import { hasGeometry } from './containerRows.js';
import { recogniseColumns } from './headings.js';
import { planContainers } from './planContainers.js';
import { nameProperties, planZones } from './planZones.js';
import { unusableFile } from './refusals.js';

// Every file pays for this process's start, so only its own format's libraries load.
const READERS = {
  csv: async () => (await import('./readCsv.js')).readCsv,
  xlsx: async () => (await import('./readXlsx.js')).readXlsx,
  geojson: async () => (await import('./readFeatures.js')).readFeatures,
};
const EXAMPLE_WITHIN_ROWS = 200;

const outline = ({ headings, rows }) => {
  const start = rows.slice(0, EXAMPLE_WITHIN_ROWS);
  return {
    rowCount: rows.length,
    headings: headings.map((name, place) => ({
      name,
      example: quoted(
        start.find(row => !isBlank(row.cells[place]))?.cells[place],
      ),
    })),
  };
};

const containerColumns = table => {
  const columns = recogniseColumns(table);
  // A "type" of makers' model names would fail every row, so it is not offered.
  const place = table.headings.indexOf(columns.type);
  if (!table.rows.some(row => typeNamed(row.cells[place]))) delete columns.type;
  return { ...outline(table), columns, hasGeometry: hasGeometry(table) };
};

const zoneColumns = (table, { orgLocale }) => ({
  ...outline(table),
  nameProperty: nameProperties(table, orgLocale)[0] ?? null,
});

const JOBS = { containerColumns, zoneColumns, planContainers, planZones };

const work = async ({
  job,
  format,
  bytes,
  options,
  stored,
  locale,
  orgLocale,
}) => {
  const wanted = Object.values(options.columns ?? {}).filter(Boolean);
  const read = await READERS[format]();
  const table = await read(bytes, wanted);
  if (table.rows.length === 0) throw unusableFile('empty');
  return JOBS[job](table, {
    options,
    stored: stored && JSON.parse(stored),
    orgLocale,
    t: translatorFor(locale),
  });
};

process.once('message', async request => {
  const answer = await work(request).then(
    result => ({ result }),
    error =>
      error instanceof Problem ? { problem: { ...error } } : { failure: error },
  );
  process.send(answer, () => process.exit());
});
