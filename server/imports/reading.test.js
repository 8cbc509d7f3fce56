import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SQUARE } from '../testing/fixtures.js';
import { workbookOf } from '../testing/workbook.js';
import { translatorFor } from '../translate.js';
import { planContainers } from './planContainers.js';
import { readFeatures } from './readFeatures.js';
import { readCsv } from './readCsv.js';
import { readXlsx } from './readXlsx.js';

const t = translatorFor('en');
const zoneId = '00000000-0000-4000-8000-000000000001';
const stored = {
  zones: [{ id: zoneId, name: 'North', polygon: SQUARE }],
  containers: [],
};

const planOf = (table, options) =>
  planContainers(table, { options: { ...options }, stored, t });
const csv = (file, options) =>
  planOf(
    readCsv(Buffer.from(file), Object.values(options?.columns ?? {})),
    options,
  );
const xlsx = async sheets => planOf(await readXlsx(workbookOf(sheets), []));
const refusedFor = cause => ({ wording: `import_${cause}` });

const HEAD = 'code,type,capacity,lat,lng';
const ROWS = [
  '00123,bin1100,1100,24.751,46.651',
  'حي 2,skip,7000,24.762,46.662',
];
const CLEAN = [HEAD, ...ROWS, ''].join('\n');
const EXPECTED = [
  { code: '00123', type: 'bin1100', capacityL: 1100, lat: 24.751, lng: 46.651 },
  { code: 'حي 2', type: 'skip', capacityL: 7000, lat: 24.762, lng: 46.662 },
].map(record => ({ ...record, sensorId: null, zoneId }));

const assertClean = ({ writes, reply }) =>
  assert.deepEqual([reply.errors, writes], [[], EXPECTED]);

const semicolons = CLEAN.replaceAll(',', ';');
const SAME_AS_CLEAN = {
  'a byte-order mark': `\ufeff${CLEAN}`,
  'semicolons, decimal commas and CRLF': semicolons
    .replaceAll('.', ',')
    .replaceAll('\n', '\r\n'),
  "Excel's Unicode text": Buffer.from(
    `\ufeff${CLEAN.replaceAll(',', '\t').replaceAll('\n', '\r\n')}`,
    'utf16le',
  ),
  'a separator line': `sep=;\n${semicolons}`,
  'titles and empty rows': `Bins, north, 2027\n\n${semicolons.replace('\nحي', '\n;;\n \nحي')};;;;\n`,
  'headings in capitals, with units': CLEAN.replace(
    HEAD,
    'CODE , Type,Capacity (L),LATITUDE,Longitude',
  ),
  'Arabic headings, types and digits':
    'رمز الحاوية,النوع,السعة,خط العرض,خط الطول\n٠٠١٢٣,حاوية ١١٠٠ لتر,١٬١٠٠,٢٤٫٧٥١,٤٦٫٦٥١\n\u200fحي ٢,حاويه كبيره,٧٠٠٠ لتر,٢٤٫٧٦٢,٤٦٫٦٦٢',
  'thousands marks, units and compass letters': `${HEAD}\n00123,"1,100 L bin","1,100",24.751° N,46.651E\nحي 2,Skip,7.000 l,24.762,46.662`,
  'both coordinates in one column':
    'code,type,capacity,location\n00123,bin1100,,"24.751,46.651"\nحي 2,skip,7000,"(24,762; 46,662)"',
  'an address and projected columns beside the degrees':
    'x,y,Location,lng,lat,id,type,capacity\n439938,4473750,"By the\ngate",46.651,24.751,00123,bin1100,\n1,2,12" pipe,46.662,24.762,حي 2,skip,7000',
};

for (const [quirk, file] of Object.entries(SAME_AS_CLEAN)) {
  test(`a CSV with ${quirk} reads as the clean one does`, () =>
    assertClean(csv(file)));
}

test('named columns are the whole mapping, under any title', () => {
  const file = 'Type,Code\nNr,type,Breite,Länge\n7,Routemaster,24.75,46.65';
  const columns = { code: 'nr', lat: 'Breite', lng: 'Länge' };
  const { writes } = csv(file, { columns, type: 'bin240' });
  assert.deepEqual(
    writes.map(each => [each.code, each.type, each.capacityL]),
    [['7', 'bin240', 240]],
  );
  assert.throws(
    () => csv(file, { columns: { ...columns, code: 'ref' } }),
    refusedFor('no_such_column'),
  );
});

test('a workbook is read from the sheet that holds the list', async () => {
  const list = [
    ['Containers'],
    [],
    HEAD.split(','),
    ['00123', 'bin1100', 1100, 24.751, 46.651],
    ['حي 2', 'skip', '7,000', '24,762', 46.662],
  ];
  const plan = await xlsx({ Notes: [['Read', 'me']], Bins: list });
  assertClean(plan);
  assert.deepEqual(
    plan.reply.sample.map(each => each.row),
    [4, 5],
  );
  await assert.rejects(
    xlsx({ North: list, South: list }),
    refusedFor('several_sheets'),
  );
});

test('GeoJSON points take their code from a title when the id is a URL', () => {
  const features = EXPECTED.map(({ code, type, capacityL, lat, lng }) => ({
    geometry: { type: 'Point', coordinates: [lng, lat, 600] },
    properties: {
      id: `https://example.com/${'bins/'.repeat(12)}`,
      title: code,
      type,
      capacityL,
      data: { a: {} },
    },
  }));
  const read = list =>
    planOf(
      readFeatures(
        Buffer.from(
          JSON.stringify({ type: 'FeatureCollection', features: list }),
        ),
      ),
    );
  assertClean(read(features));
  assert.deepEqual(read([{ ...features[0], geometry: SQUARE }]).reply.errors, [
    { row: 1, column: 'geometry', message: 'The feature is not a point' },
  ]);
});

test("each bad row is named by the spreadsheet's number, with its column and cause", () => {
  const cases = [
    ['A,skip,,24.75,46.65,', 'code', /also in row 2/],
    [',skip,,24.75,46.65,', 'code', /Required/],
    ['1.23E+15,skip,,24.75,46.65,', 'code', /Format the column as text/],
    [`${'x'.repeat(61)},skip,,24.75,46.65,`, 'code', /at most 60/],
    ['B,wheelie,,24.75,46.65,', 'type', /“wheelie” is not a container type/],
    ['B,,,24.75,46.65,', 'type', /no container type/],
    ['B,skip,big,24.75,46.65,', 'capacity', /“big” is not a number/],
    ['B,skip,4.5,24.75,46.65,', 'capacity', /whole number/],
    ['B,skip,,n/a,46.65,', 'lat', /“n\/a” is not a coordinate/],
    ['B,skip,,24.75,,', 'lng', /Required/],
    ['B,skip,,2738000,667000,', 'lat', /projected coordinates/],
    ['B,skip,,46.65,24.75,', 'lat', /swapped/],
    ['B,skip,,0,0,', 'lat', /0, 0/],
    ['B,skip,,10,10,', 'lat', /outside every zone/],
    ['B,skip,,24,75,46,65,eui-2', null, /more cells/],
    ['B,skip,,24.75,46.65,EUI-1', 'sensor', /belongs to container A/],
  ];
  const start = `${HEAD},sensor,\nA,skip,,24.75,46.65,eui-1,"two\nlines"\n\n`;
  const { reply } = csv(start + cases.map(([line]) => line).join('\n'));
  assert.deepEqual([reply.created, reply.errors.length], [1, cases.length]);
  cases.forEach(([line, column, cause], index) => {
    const error = reply.errors[index];
    assert.deepEqual([error.row, error.column], [index + 4, column], line);
    assert.match(error.message, cause);
  });
});

test('a file that cannot be read with certainty is refused with the cause', async () => {
  const windows1256 = Buffer.from(
    'code,lat,lng\n\xcd\xed 2,24.75,46.65',
    'latin1',
  );
  for (const [file, cause] of [
    [windows1256, 'encoding'],
    [Buffer.from(CLEAN, 'utf16le'), 'encoding'],
    [`${HEAD}\n"A,skip,,24.75,46.65\n${ROWS[0]}`, 'open_quote'],
    ['easting,northing\n667000,2738000', 'no_coordinates'],
    ['24.75,46.65\n24.76,46.66', 'no_headings'],
    ['\n,,\n', 'empty'],
    [`lat,lng\n${'1,1\n'.repeat(100_001)}`, 'too_many_rows'],
  ]) {
    assert.throws(() => csv(file), refusedFor(cause));
  }
  const columns = { lat: '24.75', lng: '46.65' };
  assert.throws(
    () => csv(`A,24.75,46.65\nB,24.76,46.66`, { columns }),
    refusedFor('no_headings'),
  );
  assert.throws(
    () => readFeatures(Buffer.from('{"a":')),
    refusedFor('not_geojson'),
  );
  await assert.rejects(
    readXlsx(Buffer.from(CLEAN), []),
    refusedFor('not_workbook'),
  );

  const swollen = workbookOf({ Bins: [['lat', 'lng']] });
  const sizeInDirectory = swollen.indexOf('PK\x01\x02') + 24;
  swollen.writeUInt32LE(201 * 1024 * 1024, sizeInDirectory);
  await assert.rejects(readXlsx(swollen, []), refusedFor('workbook_too_large'));
});
