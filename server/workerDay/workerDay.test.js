import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import sharp from 'sharp';
import { MAX_PHOTO_BYTES } from '../../domain/fieldLimits.js';
import { DAY_MS, HOUR_MS } from '../../domain/time.js';
import { assertRefused } from '../testing/client.js';
import { CENTRE } from '../testing/fixtures.js';
import { startTestServer } from '../testing/harness.js';

const server = await startTestServer();
after(server.close);
afterEach(server.clock.release);
const { operator, worker, add } = await server.newOrganisation();
const colleague = await add.user('worker');

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'green' } });
const JPEG = await blank(40, 30).jpeg().toBuffer();

const mine = fields => add.task({ assigneeUserId: worker.user.id, ...fields });
const move = (task, toStatus, fields) =>
  worker.post(`/tasks/${task.id}/events`, { toStatus, ...fields });
const eventsOf = async task =>
  (await operator.get(`/tasks/${task.id}/events`)).items;
const upload = (task, bytes, fields, client = worker) =>
  client.request(
    'POST',
    `/tasks/${task.id}/photos?${new URLSearchParams(fields)}`,
    bytes,
    { 'content-type': 'image/jpeg' },
  );
const uploadForm = (task, bytes, fields = {}) => {
  const form = new FormData();
  if (bytes) form.append('photo', new Blob([bytes]), 'photo.jpg');
  Object.entries(fields).forEach(field => form.append(...field));
  return worker.request('POST', `/tasks/${task.id}/photos`, form);
};
const shapeOf = async path =>
  sharp((await operator.request('GET', path)).bytes).metadata();

test('a photo is stored upright, without its metadata, and with a thumbnail', async () => {
  const sideways = await blank(3000, 1500)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'A phone' } })
    .jpeg()
    .toBuffer();
  const { status, body } = await upload(await mine(), sideways);
  assert.deepEqual([status, body.task.photoCount], [201, 1]);

  const full = await shapeOf(body.event.photoPath);
  assert.deepEqual(
    [full.format, full.width, full.height, full.exif, full.orientation],
    ['jpeg', 1024, 2048, undefined, undefined],
  );
  const small = await shapeOf(`${body.event.photoPath}?size=thumbnail`);
  assert.deepEqual([small.width, small.height], [160, 320]);
});

test('a form carries the queued fields, before or after its file', async () => {
  const task = await mine({ containerId: (await add.container()).id });
  const id = randomUUID();
  const png = await blank(9, 9).png().toBuffer();
  const { body } = await uploadForm(task, png, { id, version: 1, ...CENTRE });
  assert.deepEqual([body.event.id, body.event.distanceM], [id, 0]);
});

test('a photo sent many times, even at once, is stored once', async () => {
  const task = await mine();
  const fields = { id: randomUUID(), version: 1 };
  const replies = await Promise.all(
    [1, 2, 3, 4].map(() => upload(task, JPEG, fields)),
  );
  assert.deepEqual(
    replies.map(reply => reply.status).sort(),
    [200, 200, 200, 201],
  );
  assert.equal((await worker.get(`/tasks/${task.id}`)).photoCount, 1);
});

test('what is too large or no photo is refused, and nothing is stored', async () => {
  const task = await mine();
  const heavy = Buffer.concat([JPEG], MAX_PHOTO_BYTES + 1);
  await assertRefused(uploadForm(task, heavy), 413, 'too_large');

  const vast = Buffer.from(JPEG);
  const frame = vast.indexOf(Buffer.from([0xff, 0xc0]));
  vast.writeUInt32BE(0x75307530, frame + 5);
  const refusal = await assertRefused(upload(task, vast), 413, 'too_large');
  assert.match(refusal.message, /megapixels/);

  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ['plain text', svg, JPEG.subarray(0, 100), ''])
    await assertRefused(upload(task, bytes), 422, 'not_an_image');
  await assertRefused(
    uploadForm(task, null, { note: 'x' }),
    422,
    'not_an_image',
  );
  await assertRefused(upload(task, JPEG, { lat: 'north' }), 422, 'invalid');
  assert.equal((await eventsOf(task)).length, 1);
});

test('a photo is served only to those who may see its task', async () => {
  const task = await mine();
  const { event } = (await upload(task, JPEG)).body;
  const own = await add.task({ assigneeUserId: colleague.user.id });
  assert.equal((await worker.request('GET', event.photoPath)).status, 200);
  for (const path of [event.photoPath, `/tasks/${own.id}/photos/${event.id}`])
    await assertRefused(colleague.request('GET', path), 404, 'not_found');
  await assertRefused(upload(task, JPEG, {}, colleague), 404, 'not_found');
});

test("a slow photo counts after its sender's own Done, even on a reassigned task", async () => {
  const task = await mine();
  await operator.patch(`/tasks/${task.id}`, {
    assigneeUserId: colleague.user.id,
  });
  await move(task, 'in_progress', { version: 1 });
  await move(task, 'done', { version: 1 });
  const { body } = await upload(task, JPEG, { version: 1 });
  assert.deepEqual([body.event.applied, body.task.photoCount], [true, 1]);
});

test('work on a task cancelled meanwhile is kept as not applied, and told once', async () => {
  const task = await mine();
  await operator.delete(`/tasks/${task.id}`);
  await move(task, 'in_progress', { version: 1 });
  await move(task, null, { version: 1, note: 'Emptied' });
  const { body } = await upload(task, JPEG, { version: 1 });
  assert.deepEqual(
    (await eventsOf(task)).slice(2).map(each => [each.kind, each.applied]),
    [
      ['move', false],
      ['note', false],
      ['photo', false],
    ],
  );
  assert.equal((await shapeOf(body.event.photoPath)).width, 40);
  const { items } = await operator.get('/notifications');
  assert.equal(items.filter(each => each.data.taskId === task.id).length, 1);
});

test('stops are ticked when they were reached, once, and can be taken back', async () => {
  const first = await add.container();
  const second = await add.container({ lat: CENTRE.lat + 0.01 });
  const route = await operator.post('/routes', {
    name: 'Morning round',
    zoneId: first.zoneId,
    vehicleId: (await add.vehicle()).id,
    depotLat: CENTRE.lat,
    depotLng: CENTRE.lng,
    stops: [first, second].map(({ id }, index) => ({
      containerId: id,
      order: index + 1,
    })),
  });
  const task = await mine({ routeId: route.id });
  const tick = fields =>
    worker.request('POST', `/tasks/${task.id}/stops`, fields);
  const ticks = ({ body }) => body.task.stops.map(stop => stop.doneAt);

  server.clock.advance(HOUR_MS);
  const at = server.clock.now().toISOString();
  server.clock.advance(HOUR_MS);
  const action = { id: randomUUID(), containerId: second.id, at, ...CENTRE };
  const reply = await tick(action);
  assert.deepEqual(ticks(reply), [null, at]);
  assert.equal(reply.body.event.distanceM, 1112);
  assert.deepEqual(ticks(await tick({ containerId: second.id })), [null, at]);

  await tick({ containerId: second.id, done: false });
  const repeat = await tick(action);
  assert.deepEqual([repeat.status, ticks(repeat)], [200, [null, null]]);
  await assertRefused(tick({ containerId: randomUUID() }), 422, 'invalid');

  await operator.delete(`/tasks/${task.id}`);
  await assertRefused(tick({ containerId: first.id }), 409, 'task_closed');
  const late = await tick({ containerId: first.id, version: 1 });
  assert.deepEqual(
    [late.body.event.applied, ticks(late)],
    [false, [null, null]],
  );
});

test("the day's list holds open tasks and those closed today, across pages", async () => {
  const team = await add.team();
  const member = await add.user('worker', { teamId: team.id });
  const forTeam = () => add.task({ assigneeTeamId: team.id });
  const finish = async task => {
    for (const toStatus of ['in_progress', 'done'])
      await member.post(`/tasks/${task.id}/events`, { toStatus });
    return task;
  };
  await finish(await forTeam());
  const expected = [await forTeam()];
  server.clock.advance(DAY_MS);
  expected.push(
    await finish(await forTeam()),
    await add.task({ assigneeUserId: member.user.id }),
  );

  const first = await member.get('/my-tasks?limit=2');
  const rest = await member.get(`/my-tasks?cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...rest.items].map(task => task.id),
    expected.map(task => task.id).sort(),
  );
});
