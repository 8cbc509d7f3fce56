import { sql } from 'kysely';
import * as z from 'zod';
import {
  columnChoices,
  containerDefaults,
  MAX_IMPORT_BYTES,
  zoneOptions,
} from '../../domain/schemas/imports.js';
import { invalidField, Problem } from '../http/Problem.js';
import { ADMINS, STAFF } from '../http/roles.js';
import { out, queryFlag } from '../http/wire.js';
import { readApart } from './readApart.js';
import { unusableFile } from './refusals.js';
import {
  containerStore,
  forgetProgress,
  readProgress,
  storeInBatches,
  zoneStore,
} from './store.js';

const GEOJSON = 'application/geo+json';
const FILE_TYPES = [
  'text/csv',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  GEOJSON,
];

const formatOf = (contentType = '') => {
  if (/json/i.test(contentType)) return 'geojson';
  if (/spreadsheetml/i.test(contentType)) return 'xlsx';
  // Windows calls a CSV file an Excel one.
  return /^text\/|csv|ms-excel/i.test(contentType) ? 'csv' : null;
};

const read = (job, { request, query = {}, locale, org }, readStored) => {
  if (!request.body?.length) throw unusableFile('empty');
  const format = formatOf(request.headers['content-type']);
  const forZones = !request.routeOptions.url.includes('containers');
  if (!format || (forZones && format !== 'geojson')) {
    const wording = forZones ? 'import_zone_format' : 'import_format';
    throw new Problem(415, 'unsupported_type', { wording });
  }
  return readApart(async () => ({
    job,
    format,
    bytes: request.body,
    options: query,
    stored: await readStored?.(),
    locale,
    orgLocale: org.locale,
  }));
};

const runImport = (job, store) => async call => {
  const { transact, query } = call;
  await transact(async tx => {
    const { zoneId } = query;
    if (zoneId && !(await tx.run(sql`select from zones where id = ${zoneId}`)))
      throw invalidField('zoneId', 'unknown_record');
    // An import that was cut short left its last count behind.
    await forgetProgress(tx);
  });
  const { writes, reply } = await read(job, call, () =>
    transact(store.snapshot),
  );
  if (!query.dryRun)
    await storeInBatches(transact, store, writes, reply.updated === 0);
  return reply;
};

const jsonText = z.string().transform((text, context) => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: 'invalid' });
    return z.NEVER;
  }
});

const dryRun = queryFlag.optional();

const outcome = sampleFields =>
  z.object({
    created: out.number,
    updated: out.number,
    errors: z.array(
      z.object({
        row: out.number,
        column: out.text.nullable(),
        message: out.text,
      }),
    ),
    sample: z
      .array(z.object({ row: out.number, ...sampleFields }))
      .describe('The first good rows, as they were read'),
  });

const outline = z.object({
  rowCount: out.number,
  headings: z.array(z.object({ name: out.text, example: out.text })),
});

const upload = {
  method: 'POST',
  bodyLimit: MAX_IMPORT_BYTES,
  ownTransactions: true,
};
const containerUpload = { ...upload, roles: ADMINS, consumes: FILE_TYPES };
const zoneUpload = { ...upload, roles: STAFF, consumes: [GEOJSON] };

export default {
  routes: [
    {
      ...containerUpload,
      url: '/imports/containers/columns',
      summary: "List a container file's headings, and suggest what each holds",
      response: outline.extend({
        columns: z.record(z.string(), out.text),
        hasGeometry: out.flag,
      }),
      handler: call => read('containerColumns', call),
    },
    {
      ...containerUpload,
      url: '/imports/containers',
      summary: 'Create and update containers from a CSV, xlsx or GeoJSON file',
      description:
        "`columns` is JSON from a field to the file's heading, and replaces the recognition of headings. `type` and `zoneId` serve rows that have no type or lie in no zone.",
      query: z.object({
        dryRun,
        ...containerDefaults,
        columns: jsonText.pipe(columnChoices).optional(),
      }),
      response: outcome({
        code: out.text,
        type: out.text,
        capacityL: out.number,
        lat: out.number,
        lng: out.number,
        sensorId: out.text.nullable(),
        zoneName: out.text,
      }).extend({
        outsideZones: out.number.describe('Good rows that lie in no zone'),
      }),
      handler: runImport('planContainers', containerStore),
    },
    {
      ...zoneUpload,
      url: '/imports/zones/columns',
      summary: "List a zone file's properties, and suggest which is the name",
      response: outline.extend({ nameProperty: out.text.nullable() }),
      handler: call => read('zoneColumns', call),
    },
    {
      ...zoneUpload,
      url: '/imports/zones',
      summary: 'Create zones from a GeoJSON file',
      query: z.object({ dryRun, ...zoneOptions }),
      response: outcome({ name: out.text }),
      handler: runImport('planZones', zoneStore),
    },
    {
      method: 'GET',
      url: '/imports/progress',
      summary: "How much of the caller's running import is stored",
      roles: STAFF,
      response: z.object({ done: out.number, total: out.number }),
      handler: ({ tx }) => readProgress(tx),
    },
  ],
};
