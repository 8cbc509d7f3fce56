import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpJourneys } from './testing/journey.js';

const journeys = setUpJourneys();

test('an admin connects a sensor from its first message, then revokes its key', async () => {
  const org = await journeys.newOrganisation();
  const container = await org.add.container({ code: 'BIN-7', sensorId: null });
  const page = await journeys.openApp({ as: org.admin, path: '/devices' });
  const press = name => page.getByRole('button', { name, exact: true }).click();

  await press('Create the first key');
  await page.getByRole('textbox', { name: 'Name' }).fill('City network');
  await press('Create key');
  await page.getByRole('radio', { name: 'ChirpStack' }).click();
  await page.getByLabel('Field that holds the fill').fill('distance');
  await page.getByLabel('Value when empty').fill('١٢٠٠');
  await page.getByText('Enter two different numbers').waitFor();
  await page.getByLabel('Value when full').fill('200');
  const address = await page
    .getByText(/\/ingest\/chirpstack\?key=/)
    .innerText();
  const uplink = () =>
    fetch(`${address}&event=up`, {
      method: 'POST',
      body: JSON.stringify({
        deviceInfo: { devEui: '70b3d57ed0051a2c' },
        object: { distance: 350 },
      }),
    });
  await press('I have copied it');

  await uplink();
  await page.getByText('Last used').waitFor();
  await page.getByRole('tab', { name: 'Not stored' }).click();
  await press('Link to a container');
  await page.getByRole('radio', { name: 'BIN-7' }).click();
  await page.getByText('Nothing was turned away').waitFor();
  await uplink();
  assert.equal(
    (await org.admin.get(`/containers/${container.id}`)).fillPct,
    85,
  );

  await page.getByRole('tab', { name: 'Keys' }).click();
  await press('Revoke City network');
  await press('Revoke');
  await page.getByText('No keys yet').waitFor();
  assert.equal((await uplink()).status, 401);
});
