import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpJourneys } from './testing/journey.js';
import { textsIn } from './testing/texts.js';

const journeys = setUpJourneys();

const button = (page, name) => page.getByRole('button', { name });
const field = (page, name) => page.getByRole('textbox', { name });

test('a container is refused, corrected, confirmed outside its zone and deleted', async () => {
  const { admin, add } = await journeys.newOrganisation();
  const zone = await add.zone({ name: 'North' });
  await add.container({ code: 'C-1', zoneId: zone.id });
  const page = await journeys.openApp({ as: admin, path: '/containers' });

  await button(page, 'Add container').click();
  await field(page, 'Code').fill('C-1');
  await field(page, 'Capacity').fill('lots');
  await button(page, /^Zone/).click();
  await page.getByRole('radio', { name: 'North' }).click();
  await field(page, 'Latitude').fill('24.75');
  await field(page, 'Longitude').fill('46.65');
  await button(page, 'Save').click();
  await page.getByText('Enter a number').waitFor();

  await field(page, 'Capacity').fill('١١٠٠');
  await button(page, 'Save').click();
  await page.getByText('This is already in use').waitFor();

  await field(page, 'Code').fill('C-2');
  await field(page, 'Latitude').fill('25.5');
  await button(page, 'Save').click();
  await page.getByText('This location is outside North').waitFor();
  await button(page, 'Save anyway').click();
  await button(page, /C-2/).click();
  const [saved] = (await admin.get('/containers?q=C-2')).items;
  assert.deepEqual([saved.capacityL, saved.lat], [1100, 25.5]);

  await button(page, 'Delete').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  await button(page, /C-1/).waitFor();
  await button(page, /C-2/).waitFor({ state: 'detached' });
});

test('an edit survives Back and a colleague’s change, and a record in use stays', async () => {
  const { admin, add } = await journeys.newOrganisation();
  const { id } = await add.facility({ name: 'Palm Park' });
  await add.task({ title: 'Sweep the paths', facilityId: id });
  const page = await journeys.openApp({ as: admin, path: '/facilities' });

  await button(page, /Palm Park/).click();
  await button(page, 'Delete').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  await page.getByText('Used by task Sweep the paths').waitFor();
  await button(page, /^OK$/).click();

  await field(page, 'Name').fill('Palm Garden');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await admin.patch(`/facilities/${id}`, { kind: 'garden' });
  await button(page, 'Save').click();
  await button(page, /Palm Garden.*garden/).waitFor();
});

test('an operator filters, searches and reads, but cannot write', async () => {
  const { operator, add } = await journeys.newOrganisation();
  const zone = await add.zone({ name: 'South' });
  await add.container({ code: 'IN-1', zoneId: zone.id });
  await add.container({ code: 'OUT-1' });
  const page = await journeys.openApp({
    as: operator,
    path: `/containers?zoneId=${zone.id}`,
  });

  await button(page, 'Zone: South').waitFor();
  await page.getByRole('searchbox').fill('out');
  await button(page, 'Clear filters').click();
  await button(page, /OUT-1/).waitFor();
  assert.equal(await button(page, /IN-1|Add container/).count(), 0);

  await button(page, /OUT-1/).click();
  await page.getByText('Only an admin can change this.').waitFor();
  assert.equal(await button(page, /Save|Delete/).count(), 0);
});

test('with no mail server, the screens say that links are handed over', async () => {
  const { admin, add } = await journeys.newOrganisation();
  const team = await add.team({ name: 'Night crew' });
  const page = await journeys.openApp({
    as: admin,
    path: `/users?teamId=${team.id}`,
  });
  await button(page, 'Invite user').click();
  await field(page, 'Name').fill('Dana Example');
  await field(page, 'E-mail').fill('dana@example.com');
  await button(page, 'Save').click();
  await page.getByText('No e-mail was sent').waitFor();
  await button(page, 'Close').click();

  await button(page, /Dana Example.*Night crew/).click();
  await button(page, 'Create a password link').click();
  await page.getByText('within 7 days').waitFor();

  const guest = await journeys.openApp({ path: '/forgot-password' });
  await field(guest, 'E-mail').fill('dana@example.com');
  await button(guest, 'Send link').click();
  await guest.getByText('This server sends no e-mail').waitFor();
});

test('offline, writes are disabled until the connection returns', async () => {
  const { admin } = await journeys.newOrganisation();
  const page = await journeys.openApp({ as: admin, path: '/settings' });
  await field(page, 'A container is full at').fill('75');

  await page.context().setOffline(true);
  await page.getByRole('status').getByText('No connection').waitFor();
  assert.ok(await button(page, 'Save').isDisabled());

  await page.context().setOffline(false);
  await button(page, 'Save').click();
  await page.getByText('Saved', { exact: true }).waitFor();
  assert.equal((await admin.get('/settings')).fullThresholdPct, 75);
});

test('an Arab time zone is found by its city, its country or its identifier', async () => {
  const t = textsIn('ar');
  const { admin } = await journeys.newOrganisation();
  const page = await journeys.openApp({
    as: admin,
    locale: 'ar',
    path: '/settings',
  });
  await button(page, 'الرياض، السعودية').click();
  const sheet = page.getByRole('dialog');
  for (const [typed, found] of [
    ['الامارات', 'دبي، الإمارات'],
    ['berlin', 'Europe/Berlin'],
    ['casablanca', 'الدار البيضاء، المغرب'],
    ['القاهره', 'القاهرة، مصر'],
  ]) {
    await sheet.locator('input').fill(typed);
    await sheet.getByRole('radio').first().getByText(found).waitFor();
  }
  await sheet.getByRole('radio').click();
  await button(page, t('common.save')).click();
  await page.getByText(t('common.saved')).waitFor();
  assert.equal((await admin.get('/settings')).timeZone, 'Africa/Cairo');
});

test('a zone in use is not deleted, and an unused one is', async () => {
  const { operator, add } = await journeys.newOrganisation();
  const used = await add.zone({ name: 'Olaya' });
  await add.container({ zoneId: used.id, code: 'C-1' });
  await add.zone({ name: 'Spare' });
  const page = await journeys.openApp({ as: operator, path: '/zones' });
  const remove = async name => {
    await page.getByLabel(`More actions for ${name}`).click();
    await page.getByRole('button', { name: 'Delete' }).click();
    await page
      .getByRole('dialog', { name: `Delete ${name}?` })
      .getByRole('button', { name: 'Delete' })
      .click();
  };

  await remove('Spare');
  await page
    .getByLabel('More actions for Spare')
    .waitFor({ state: 'detached' });
  await remove('Olaya');
  await page.getByText('Used by container C-1').waitFor();
  assert.equal((await operator.get('/zones')).items.length, 1);
});
