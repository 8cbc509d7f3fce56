import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setUpJourneys, signInOnPage } from './testing/journey.js';
import { button } from './testing/pages.js';

const journeys = setUpJourneys();
const { newOrganisation, openApp } = journeys;

/** Gives the page, still offline, and `refresh()`: the status that its old cookie gets. */
const signOutOffline = async as => {
  const page = await openApp({ as, path: '/profile' });
  await page.getByText('On time').waitFor();
  const [cookie] = await page.context().cookies();
  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  await button(page, 'Sign in').waitFor();
  const refresh = async () => {
    const reply = await fetch(`${journeys.server.url}/auth/refresh`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ refreshToken: cookie.value }),
    });
    return reply.status;
  };
  return { page, refresh };
};

const signOutReply = page =>
  page
    .context()
    .waitForEvent('response', reply => reply.url().endsWith('/auth/logout'));

test('a sign-in outlives a reload, in a cookie that the page cannot read', async () => {
  const { admin, worker } = await newOrganisation();
  const page = await openApp({ as: worker, path: '/profile' });
  await page.getByText(worker.user.name).waitFor();
  const [cookie] = await page.context().cookies();
  assert.deepEqual([cookie.httpOnly, cookie.sameSite], [true, 'Strict']);
  const { origins } = await page.context().storageState({ indexedDB: true });
  assert.ok(JSON.stringify(origins).includes(worker.user.id));
  assert.ok(!JSON.stringify(origins).includes(cookie.value));

  await page.reload();
  await page.getByText(worker.user.name).waitFor();
  await admin.patch(`/users/${worker.user.id}`, { name: 'Renamed worker' });
  await page.getByText('Renamed worker').waitFor();
});

test('a sign-out made offline reaches the server with the connection', async () => {
  const { worker } = await newOrganisation();
  const { page, refresh } = await signOutOffline(worker);
  assert.equal(await refresh(), 200);
  await Promise.all([signOutReply(page), page.context().setOffline(false)]);
  assert.equal(await refresh(), 401);
});

test('a sign-out made offline reaches the server on the next visit, and spares the next sign-in', async () => {
  const { worker } = await newOrganisation();
  const { page, refresh } = await signOutOffline(worker);
  const next = await page.context().newPage();
  await page.close();
  await next.context().setOffline(false);
  await Promise.all([
    signOutReply(next),
    next.goto(`${journeys.server.url}/app/profile`),
  ]);
  assert.equal(await refresh(), 401);

  await signInOnPage(next, worker);
  await next.getByText('On time').waitFor();
  const [renewed] = await Promise.all([
    next.waitForResponse('**/auth/refresh'),
    next.reload(),
  ]);
  assert.equal(renewed.status(), 200);
});

test('the page catches up when the network comes back', async () => {
  const { admin, worker } = await newOrganisation();
  const page = await openApp({ as: worker, path: '/profile' });
  const retry = page.getByRole('button', { name: 'Retry' });
  await page.getByText('On time').waitFor();
  await page.context().setOffline(true);
  await retry.waitFor();
  await admin.patch(`/users/${worker.user.id}`, { name: 'Renamed worker' });
  await page.context().setOffline(false);
  await page.getByText('Renamed worker').waitFor();
  await retry.waitFor({ state: 'detached' });
});

test('a record that does not exist offers no Retry', async () => {
  const { operator } = await newOrganisation();
  const page = await openApp({ as: operator, path: `/tasks/${randomUUID()}` });
  await page.getByText('Could not load this').waitFor();
  assert.equal(await page.getByRole('button', { name: 'Retry' }).count(), 0);
});

test('a screen whose code failed to arrive comes back with Retry', async () => {
  const { worker } = await newOrganisation();
  const page = await openApp({ path: '/profile' });
  await page.route('**/OwnFigures-*.js', route => route.abort(), { times: 1 });
  await signInOnPage(page, worker);
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('On time').waitFor();
});
