import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { MAX_PHOTO_BYTES } from '../domain/fieldLimits.js';
import { CENTRE } from '../server/testing/fixtures.js';
import { setUpJourneys } from './testing/journey.js';
import { button, catchNotifications, shown } from './testing/pages.js';

const journeys = setUpJourneys();

/** A worker with one task, on My Tasks. */
const beginDay = async options => {
  const org = await journeys.newOrganisation();
  const task = await org.add.task({
    assigneeUserId: org.worker.user.id,
    containerId: (await org.add.container()).id,
  });
  const page = await journeys.openApp({ as: org.worker, ...options });
  await shown(page, task.title);
  const events = async () =>
    (await org.operator.get(`/tasks/${task.id}/events`)).items.slice(1);
  return { ...org, task, page, events };
};

const choose = async (page, name, buffer) => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photos').click();
  await (await chooser).setFiles({ name, mimeType: 'image/jpeg', buffer });
};

test('an urgent task reaches its worker as a notification that opens it', async () => {
  const { add, worker, page } = await beginDay();
  const rung = await catchNotifications(page);
  const urgent = await add.task({
    title: 'Spill on the road',
    priority: 'urgent',
    assigneeUserId: worker.user.id,
  });
  assert.equal(urgent.status, 'assigned');

  const notification = await rung('Urgent task');
  assert.equal(await notification.evaluate(({ body }) => body), urgent.title);
  await shown(page, urgent.title);
  const [top, below] = await Promise.all(
    [urgent.title, /^Task-/].map(text => page.getByText(text).boundingBox()),
  );
  assert.ok(top.y < below.y);
  await notification.evaluate(each => each.onclick());
  await shown(page, urgent.reference);
});

test('Start and Done made offline sync in order, and the operator sees done', async () => {
  const { operator, task, page, events } = await beginDay({
    permissions: ['geolocation'],
    geolocation: { latitude: CENTRE.lat + 0.002, longitude: CENTRE.lng },
  });
  const desk = await journeys.openApp({
    as: operator,
    path: `/tasks/${task.id}`,
  });
  await shown(desk, 'Assigned');
  await page.context().setOffline(true);
  await button(page, 'Start').click();
  await button(page, 'Done').click();
  await shown(page, '2 to send');
  assert.deepEqual(await events(), []);

  await page.context().setOffline(false);
  await shown(page, 'All sent');
  assert.deepEqual(
    (await events()).map(event => event.toStatus),
    ['in_progress', 'done'],
  );
  await shown(desk, 'Marked as done');
  await shown(desk, 'Off site · 222 m');
});

test('Blocked with the reason "no" is refused, and asks for 5 characters', async () => {
  const { page, events } = await beginDay({ reducedMotion: 'no-preference' });
  await button(page, 'Start').click();
  await shown(page, 'In progress');
  await button(page, 'Blocked').click();
  await page.getByLabel('Reason', { exact: true }).fill('no');
  await button(page, 'Mark as blocked').click();
  await shown(page, 'Give a reason of at least 5 characters');

  await page.getByLabel('Reason', { exact: true }).fill('no access');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Mark as blocked').click();
  await button(page, 'Resume').waitFor();
  await shown(page, 'All sent');
  assert.deepEqual(
    (await events()).map(event => event.note),
    [null, 'no access'],
  );
});

test('bad files are refused, the note outlives a reload, and a good photo is shrunk', async () => {
  const { operator, task, page, events } = await beginDay();
  const addresses = [];
  page.on('request', request => addresses.push(request.url()));
  await page.getByText(task.title).click();
  await page.getByLabel('Note', { exact: true }).fill('Lid is cracked');
  await choose(page, 'huge.jpg', Buffer.alloc(MAX_PHOTO_BYTES + 1));
  await page.getByText(/This photo is over 15 MB/).waitFor();
  await choose(page, 'text.jpg', Buffer.from('plain text'));
  await page.getByText(/This file is not a photo/).waitFor();

  await page.reload();
  const create = { width: 4000, height: 3000, channels: 3, background: 'teal' };
  await choose(page, 'bin.jpg', await sharp({ create }).jpeg().toBuffer());
  await button(page, 'Remove photo 1').waitFor();
  await button(page, 'Send').click();
  await shown(page, 'Photo added');
  await page.waitForFunction(
    () => !document.body.textContent.includes('Not sent yet'),
  );

  const stored = await events();
  assert.equal(
    stored.find(event => event.kind === 'note').note,
    'Lid is cracked',
  );
  const { photoPath } = stored.find(event => event.kind === 'photo');
  const { bytes } = await operator.request('GET', photoPath);
  assert.equal((await sharp(bytes).metadata()).width, 1600);
  await button(page, 'Open photo 1').click();
  await page.getByRole('img', { name: 'Photo 1 of 1' }).waitFor();
  assert.ok(
    !addresses.some(address => address.includes('eyJ')),
    'A token is in an address',
  );
});

test('of two tabs one sends, and the other takes over when it closes', async () => {
  const { page, task, events } = await beginDay();
  const second = await page.context().newPage();
  await second.goto(page.url());
  await shown(second, task.title);
  const senders = [];
  page.context().on('request', request => {
    if (request.url().endsWith('/events')) senders.push(request.frame().page());
  });

  await button(second, 'Start').click();
  await shown(page, 'In progress');
  await shown(second, 'All sent');
  await page.close();
  await button(second, 'Done').click();
  await shown(second, 'All done for today');
  await shown(second, 'All sent');
  assert.deepEqual(
    senders.map(sender => sender === page),
    [true, false],
  );
  assert.equal((await events()).length, 2);
});
