import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { assertRefused } from '../testing/client.js';
import { SQUARE } from '../testing/fixtures.js';
import { startTestServer } from '../testing/harness.js';
import { workbookOf } from '../testing/workbook.js';
import { containerStore, storeInBatches } from './store.js';

const server = await startTestServer();
after(server.close);
const { admin, operator, worker, add, transact } =
  await server.newOrganisation();
const north = await add.zone({ name: 'North' });

const CSV = { 'content-type': 'text/csv' };
const GEOJSON = { 'content-type': 'application/geo+json' };
const XLSX = {
  'content-type':
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};
const counts = ({ created, updated, errors }) => [
  created,
  updated,
  errors.length,
];
const load = (file, query = '', headers = CSV) =>
  admin.post(`/imports/containers?${query}`, file, headers);
const containersLike = async q => (await admin.get(`/containers?q=${q}`)).items;
const shifted = east =>
  SQUARE.coordinates[0].map(([lng, lat]) => [lng + east, lat]);

test('after a byte-order mark the code column is recognised, and its zeros stay', async () => {
  const file =
    '\ufeffcode,type,lat,lng\n00123,bin240,24.75,46.65\nbad,bin240,,';
  assert.deepEqual(counts(await load(file, 'dryRun=true')), [1, 0, 1]);
  assert.deepEqual(await containersLike('00123'), []);

  const { cursor } = await operator.get('/changes');
  assert.deepEqual(counts(await load(file)), [1, 0, 1]);
  const [stored] = await containersLike('00123');
  assert.deepEqual(
    [stored.code, stored.capacityL, stored.zoneId],
    ['00123', 240, north.id],
  );
  const { changes } = await operator.get(`/changes?since=${cursor}`);
  assert.deepEqual(
    changes.map(change => change.record),
    [stored],
  );
});

test('a known code is updated, and keeps what its row leaves out', async () => {
  const before = await add.container({
    zoneId: north.id,
    code: 'K-1',
    capacityL: 770,
    damaged: true,
  });
  assert.deepEqual(
    counts(await load('code,lat,lng,sensor\nK-1,24.71,46.61,', 'type=skip')),
    [0, 1, 0],
  );
  assert.deepEqual(await containersLike('K-1'), [
    { ...before, lat: 24.71, lng: 46.61 },
  ]);
});

test('a sensor that one row gives up is free for a later row', async () => {
  await load('code,lat,lng,sensor\nMV-1,24.75,46.65,old', 'type=skip');
  const moved =
    'code,lat,lng,sensor\nMV-1,24.75,46.65,new\nMV-2,24.75,46.65,OLD';
  assert.deepEqual(counts(await load(moved, 'type=skip')), [1, 1, 0]);
  assert.deepEqual(
    (await containersLike('MV-')).map(each => each.sensorId),
    ['new', 'OLD'],
  );
});

test('with no code column a second import doubles nothing, in any order or format', async () => {
  const zone = await add.zone({
    polygon: { type: 'Polygon', coordinates: [shifted(1)] },
  });
  const rows = [
    [24.75, 47.65],
    [24.75, 47.65],
    [24.76, 47.66],
    [30, 50],
  ];
  const query = `type=skip&zoneId=${zone.id}`;
  const first = await load([['lat', 'lng'], ...rows].join('\n'), query);
  assert.deepEqual([...counts(first), first.outsideZones], [4, 0, 0, 1]);
  const workbook = workbookOf({
    Bins: [['Latitude', 'Longitude'], ...rows.toReversed()],
  });
  assert.deepEqual(counts(await load(workbook, query, XLSX)), [0, 4, 0]);
  assert.equal(
    (await admin.get(`/containers?zoneId=${zone.id}`)).items.length,
    4,
  );
});

test("the suggested columns leave out a type column of makers' names", async () => {
  const file =
    'name,Location,type,latitude,longitude\nPark,At the gate,Routemaster,24.75,46.65';
  const outline = await admin.post('/imports/containers/columns', file, CSV);
  assert.deepEqual(outline.columns, { lat: 'latitude', lng: 'longitude' });
  assert.deepEqual(outline.headings[1], {
    name: 'Location',
    example: 'At the gate',
  });
  const columns = encodeURIComponent(JSON.stringify(outline.columns));
  assert.deepEqual(
    counts(await load(file, `dryRun=true&type=bin240&columns=${columns}`)),
    [1, 0, 0],
  );
});

test('zones: a ring is closed, a crossing is named, each part is a zone, and a repeat is an update', async () => {
  const feature = (name, type, coordinates) => ({
    properties: { name_ar: name, ref: 'x' },
    geometry: { type, coordinates },
  });
  const bowTie = [
    [0, 0],
    [1, 1],
    [1, 0],
    [0, 1],
    [0, 0],
  ];
  const file = JSON.stringify({
    type: 'FeatureCollection',
    features: [
      feature('الورود', 'Polygon', [shifted(2).slice(0, -1)]),
      feature('الجزر', 'MultiPolygon', [[shifted(3)], [bowTie], [shifted(4)]]),
      feature('نقطة', 'Polygon', [1, 1]),
      feature(null, 'Polygon', [shifted(5)]),
    ],
  });
  const first = await operator.post('/imports/zones', file, GEOJSON);
  assert.deepEqual(first.errors, [
    {
      row: 2,
      column: 'geometry',
      message: 'الجزر: The boundary must not cross itself',
    },
    {
      row: 3,
      column: 'geometry',
      message: 'نقطة: The feature is not a polygon',
    },
    { row: 4, column: 'name_ar', message: 'The feature has no name' },
  ]);
  assert.deepEqual(counts(first), [3, 0, 3]);
  const again = await operator.post(
    '/imports/zones?nameProperty=name_ar',
    file,
    GEOJSON,
  );
  assert.deepEqual(counts(again), [0, 3, 3]);
  const { items } = await operator.get('/zones?q=الورود');
  assert.deepEqual(
    items.map(zone => zone.polygon.coordinates),
    [[shifted(2)]],
  );
});

test('refusals name their cause in the language asked for', async () => {
  const file = 'code,lat,lng\nR,24.75,46.65';
  const tryLoad = (client, query, body = file, headers = CSV) =>
    client.request('POST', `/imports/containers?${query}`, body, headers);
  await assertRefused(tryLoad(operator, ''), 403, 'forbidden');
  await assertRefused(
    worker.request('POST', '/imports/zones', '{}', GEOJSON),
    403,
    'forbidden',
  );
  await assertRefused(
    tryLoad(admin, '', file, { 'content-type': 'image/png' }),
    415,
    'unsupported_type',
  );
  await assertRefused(tryLoad(admin, '', ''), 422, 'unusable_file');
  const foreign = await (await server.newOrganisation()).add.zone();
  for (const query of [
    `zoneId=${foreign.id}`,
    'columns={',
    'columns={"colour":"a"}',
    'type=bag',
  ]) {
    const { fields } = await assertRefused(
      tryLoad(admin, query),
      422,
      'invalid',
    );
    assert.deepEqual(Object.keys(fields), [query.split('=')[0]]);
  }
  const legacy = Buffer.from(
    '\xc7\xe1\xd1\xe3\xd2,lat,lng\n1,24.75,46.65',
    'latin1',
  );
  const { message } = await assertRefused(
    tryLoad(admin, '', legacy, { ...CSV, 'accept-language': 'ar' }),
    422,
    'unusable_file',
  );
  assert.match(message, /احفظه بصيغة «CSV UTF-8»/);
});

const fiveContainers = prefix =>
  Array.from({ length: 5 }, (_, index) => ({
    code: `${prefix}-${index}`,
    type: 'skip',
    capacityL: 1,
    lat: 1,
    lng: 1,
    zoneId: north.id,
  }));

const storingAsAdmin = work =>
  transact(tx => work(Object.assign(tx, { user: admin.user })));

test('two imports of one new file at once both succeed, and double nothing', async () => {
  const store = () =>
    storeInBatches(
      storingAsAdmin,
      containerStore,
      fiveContainers('twice'),
      true,
    );
  await Promise.all([store(), store()]);
  assert.equal((await containersLike('twice')).length, 5);
});

test('progress rises batch by batch, and is gone at the end', async () => {
  const records = fiveContainers('batch');
  const seen = [];
  const asAdmin = async work => {
    await storingAsAdmin(work);
    seen.push(await admin.get('/imports/progress'));
  };
  await storeInBatches(asAdmin, { ...containerStore, batchSize: 2 }, records);
  assert.deepEqual(seen, [
    { done: 2, total: 5 },
    { done: 4, total: 5 },
    { done: 0, total: 0 },
  ]);
  assert.equal((await containersLike('batch')).length, 5);
});

test('an import that was cut short leaves no progress for the next to show', async () => {
  await transact(tx =>
    tx.run(
      sql`insert into import_progress (user_id, done, total) values (${admin.user.id}, 2, 5)`,
    ),
  );
  await load('code,lat,lng\nNEXT,24.75,46.65', 'type=skip&dryRun=true');
  assert.deepEqual(await admin.get('/imports/progress'), { done: 0, total: 0 });
});
