import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contractFixtures } from '../server/testing/contractFixtures.js';
import { setUpJourneys } from './testing/journey.js';

const { newOrganisation, openApp } = setUpJourneys();

test('a contract opens from the overview, and its figures open their tasks', async () => {
  const organisation = await newOrganisation();
  const make = contractFixtures(organisation);
  const zone = await organisation.add.zone();
  const contract = await make.contract({ zoneIds: [zone.id] });
  await make.line(contract);
  await organisation.admin.post('/jobs/run');
  const page = await openApp({ as: organisation.operator, path: '/contracts' });
  await page.getByText(contract.number).waitFor();
  await page.getByText(contract.number).click();
  await page.getByRole('button', { name: 'Incomplete: 1' }).waitFor();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByText('Whole month').waitFor();
  await page.getByRole('tab', { name: 'Statement' }).click();
  await page.getByText('Total', { exact: true }).waitFor();
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await page.getByRole('button', { name: 'Incomplete: 1' }).click();
  await page.getByText('1 task', { exact: true }).waitFor();
  assert.ok(page.url().includes(`contractId=${contract.id}`));
});
