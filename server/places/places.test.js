import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { foldForSearch } from '../../domain/text.js';
import { assertRefused } from '../testing/client.js';
import { CENTRE, SQUARE } from '../testing/fixtures.js';
import { startTestServer } from '../testing/harness.js';

const server = await startTestServer();
after(server.close);
const { admin, operator, worker, add, transact } =
  await server.newOrganisation();
const zone = await add.zone({ name: 'North' });
const bin = fields => ({
  code: 'B-1',
  type: 'skip',
  zoneId: zone.id,
  ...CENTRE,
  ...fields,
});

test('a zone is closed if open, and refused if it is no polygon', async () => {
  const ring = SQUARE.coordinates[0];
  const tryRing = points =>
    operator.request('POST', '/zones', {
      name: 'Z',
      polygon: { type: 'Polygon', coordinates: [points] },
    });
  assert.deepEqual((await tryRing(ring.slice(0, 4))).body.polygon, SQUARE);
  const faults = await Promise.all(
    [[], ring.slice(0, 2), [ring[0], ring[2], ring[1], ring[3]]].map(tryRing),
  );
  assert.deepEqual(
    faults.map(reply => reply.body.fields.polygon),
    [
      'A zone needs at least 3 points',
      'A zone needs at least 3 points',
      'The boundary must not cross itself',
    ],
  );
});

test('a zone takes 2,000 points and no more', async () => {
  const tryCircle = corners => {
    const ring = Array.from({ length: corners }, (_, index) => {
      const angle = (2 * Math.PI * index) / corners;
      return [10 + Math.cos(angle), 10 + Math.sin(angle)];
    });
    return operator.request('POST', '/zones', {
      name: 'Round',
      polygon: { type: 'Polygon', coordinates: [ring] },
    });
  };
  // Closing the ring adds a point.
  assert.equal((await tryCircle(1999)).status, 201);
  for (const corners of [2000, 20_000]) {
    const { fields } = await assertRefused(tryCircle(corners), 422, 'invalid');
    assert.match(fields.polygon, /2,?000/);
  }
});

test('a point outside its zone is refused until confirmed, and not asked about again', async () => {
  const outside = bin({ code: 'OUT', lat: 25 });
  const { message } = await assertRefused(
    admin.request('POST', '/containers', outside),
    422,
    'outside_zone',
  );
  assert.equal(message, 'This location is outside North');
  const { id, capacityL } = await admin.post('/containers', {
    ...outside,
    allowOutsideZone: true,
  });
  assert.equal(capacityL, 5000);
  assert.equal(
    (await admin.patch(`/containers/${id}`, { code: 'OUT-2' })).lat,
    25,
  );
  assert.equal((await add.container({ lat: 24.7 })).lat, 24.7);
});

test('every fault of a body is named beside its field', async () => {
  const { fields } = await assertRefused(
    admin.request(
      'POST',
      '/containers',
      bin({ code: ' ', capacityL: 1.5, lat: 91 }),
    ),
    422,
    'invalid',
  );
  assert.deepEqual(fields, {
    code: 'Required',
    capacityL: 'Enter a whole number',
    lat: 'Must be at most 90',
  });
  await add.container({ code: 'TWIN', sensorId: 'AB12' });
  const taken = async twin =>
    Object.keys(
      (
        await assertRefused(
          admin.request('POST', '/containers', bin(twin)),
          409,
          'duplicate',
        )
      ).fields,
    );
  assert.deepEqual(
    [await taken({ code: 'TWIN' }), await taken({ sensorId: 'ab12' })],
    [['code'], ['sensorId']],
  );
});

test('an id of another organisation is invalid, and nothing partial is stored', async () => {
  const foreign = await (await server.newOrganisation()).add.zone();
  const { fields } = await assertRefused(
    admin.request('POST', '/teams', { name: 'Partial', zoneIds: [foreign.id] }),
    422,
    'invalid',
  );
  assert.deepEqual(fields, { zoneIds: 'This record does not exist' });
  assert.deepEqual((await admin.get('/teams?q=Partial')).items, []);
});

test("an operator may mark damage and set a zone's teams, and no more", async () => {
  const [container, team] = await Promise.all([add.container(), add.team()]);
  assert.equal(
    (await operator.patch(`/containers/${container.id}`, { damaged: true }))
      .status,
    'damaged',
  );
  await assertRefused(
    operator.request('PATCH', `/containers/${container.id}`, { code: 'X' }),
    403,
    'forbidden',
  );
  await operator.patch(`/zones/${zone.id}`, { teamIds: [team.id] });
  assert.deepEqual((await operator.get(`/teams/${team.id}`)).zoneIds, [
    zone.id,
  ]);
});

test('a worker sees only the places of their tasks, open or closed', async () => {
  const [needed, past, other] = await Promise.all(
    [1, 2, 3].map(() => add.container()),
  );
  const [, closed] = await Promise.all(
    [needed, past].map(({ id }) =>
      add.task({ containerId: id, assigneeUserId: worker.user.id }),
    ),
  );
  await add.task({ containerId: other.id });
  await operator.post(`/tasks/${closed.id}/events`, { toStatus: 'cancelled' });
  assert.deepEqual(
    (await worker.get('/containers')).items.map(each => each.id).sort(),
    [needed.id, past.id].sort(),
  );
  await assertRefused(
    worker.request('GET', `/containers/${other.id}`),
    404,
    'not_found',
  );
  await assertRefused(
    worker.request('GET', `/zones/${zone.id}`),
    404,
    'not_found',
  );
});

test('a record in use is not deleted, and the refusal names what uses it', async () => {
  const spare = await add.zone();
  const facility = await add.facility({ zoneId: spare.id, name: 'Depot <b>' });
  assert.equal(
    (
      await assertRefused(
        admin.request('DELETE', `/zones/${spare.id}`),
        409,
        'in_use',
      )
    ).message,
    'Used by facility Depot <b>',
  );
  await admin.delete(`/facilities/${facility.id}`);
  await admin.delete(`/zones/${spare.id}`);
  await assertRefused(
    admin.request('GET', `/zones/${spare.id}`),
    404,
    'not_found',
  );
});

test('a team that once held a task is not deleted', async () => {
  const [first, second] = [await add.team(), await add.team()];
  const task = await add.task({ assigneeTeamId: first.id });
  await operator.patch(`/tasks/${task.id}`, { assigneeTeamId: second.id });
  await assertRefused(
    admin.request('DELETE', `/teams/${first.id}`),
    409,
    'in_use',
  );
});

test('codes keep Western digits, and an unknown status changes nothing', async () => {
  const { id, code, sensorId } = await add.container({
    code: 'ح-٧٠',
    sensorId: 's٤٢',
  });
  assert.deepEqual([code, sensorId], ['ح-70', 's42']);
  await admin.patch(`/containers/${id}`, { status: 'damaged' });
  await assertRefused(
    admin.request('PATCH', `/containers/${id}`, { status: 'broken' }),
    422,
    'invalid',
  );
  assert.equal((await admin.get(`/containers/${id}`)).damaged, true);
});

test('search ignores case, marks and letter forms, alike in the database and the app', async () => {
  const name = 'حَديقة الأمير إلى Café ١٢';
  const { id } = await add.facility({ name });
  const found = async typed =>
    (
      await operator.get(`/facilities?q=${encodeURIComponent(typed)}`)
    ).items.map(each => each.id);
  assert.deepEqual(
    [await found('الامير حديقه'), await found('الي CAFE 12'), await found('%')],
    [[id], [id], []],
  );
  assert.equal(
    await transact(tx => tx.value(sql`select fold(${name})`)),
    foldForSearch(name),
  );
});
