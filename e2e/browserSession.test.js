import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpJourneys, signInOnPage } from './testing/journey.js';

const { newOrganisation, openApp } = setUpJourneys();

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

test('a screen whose code failed to arrive comes back with Retry', async () => {
  const { worker } = await newOrganisation();
  const page = await openApp({ path: '/profile' });
  await page.route('**/OwnFigures-*.js', route => route.abort(), { times: 1 });
  await signInOnPage(page, worker);
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('On time').waitFor();
});
