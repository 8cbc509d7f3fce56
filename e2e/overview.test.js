import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { contractFixtures } from '../server/testing/contractFixtures.js';
import { setUpJourneys } from './testing/journey.js';

const { newOrganisation, openApp } = setUpJourneys();
const button = (page, name) => page.getByRole('button', { name });

test('Home follows a full container, and its alert is acknowledged', async () => {
  const { add, operator } = await newOrganisation();
  const { sensorId } = await add.container({ code: 'BIN-1' });
  const page = await openApp({ as: operator });
  await page.getByText('3 of 5 steps done').waitFor();
  await operator.post('/sensor-readings', {
    sensorId,
    fillPct: 85,
    at: new Date(),
  });
  await button(page, /^Full containers: 1/).click();
  await button(page, /BIN-1/).waitFor();
  await button(page, 'Back').click();

  await button(page, 'Alerts: 1').click();
  await button(page, 'Acknowledge: Container BIN-1 is 85% full').click();
  await page.getByText('Nothing needs your attention').waitFor();
  await page.getByRole('tab', { name: 'All' }).click();
  await page.getByText(`Acknowledged by ${operator.user.name}`).waitFor();
});

test('alerts open their items, and are acknowledged by choice and then all', async () => {
  const { add, operator, worker } = await newOrganisation();
  const task = await add.task({
    title: 'Clear the lane',
    assigneeUserId: worker.user.id,
  });
  await worker.post(`/tasks/${task.id}/events`, {
    toStatus: 'blocked',
    note: 'Gate locked',
  });
  for (const code of ['BIN-1', 'BIN-2', 'BIN-3']) {
    const { sensorId } = await add.container({ code });
    await operator.post('/sensor-readings', {
      sensorId,
      fillPct: 90,
      at: new Date(),
    });
  }
  const pending = async () =>
    (await operator.get('/alerts?pending=true')).items.map(
      ({ message }) => message,
    );
  const page = await openApp({ as: operator, path: '/alerts' });

  await button(page, /^Task blocked/).click();
  await page.waitForURL(`**/tasks/${task.id}`);
  await button(page, 'Back').click();

  await button(page, 'Select alerts').click();
  await page.getByRole('checkbox', { name: /BIN-1/ }).click();
  await page.getByRole('checkbox', { name: /Clear the lane/ }).click();
  await button(page, 'Acknowledge (2)').click();
  await page.getByRole('tab', { name: /^Pending\s*2$/ }).waitFor();
  assert.deepEqual(await pending(), [
    'Container BIN-3 is 90% full',
    'Container BIN-2 is 90% full',
  ]);

  await button(page, 'Acknowledge all').click();
  await button(page.getByRole('dialog'), 'Acknowledge').click();
  await page.getByText('Nothing needs your attention').waitFor();
  assert.deepEqual(await pending(), []);

  await page.getByRole('tab', { name: 'All' }).click();
  await button(page, /^Container full.*BIN-3/).click();
  await page.getByRole('region', { name: /BIN-3/ }).waitFor();
});

test('an exported report has a header row and one row per task', async () => {
  const { add, operator } = await newOrganisation();
  const titles = ['Empty the bins', 'Sweep the market', 'Wash the square'];
  for (const title of titles) await add.task({ title, dueAt: new Date() });
  const page = await openApp({ as: operator, path: '/reports' });
  await page.getByText(titles[0]).waitFor();
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const [header, ...rows] = parse(
    await readFile(await (await download).path()),
    { bom: true },
  );
  assert.deepEqual(
    rows.map(row => row[header.indexOf('Title')]).sort(),
    titles,
  );
});

test('the container, workforce and contract reports each list their records', async () => {
  const organisation = await newOrganisation();
  const { add, operator, worker } = organisation;
  const container = await add.container();
  const contract = await contractFixtures(organisation).contract();
  const page = await openApp({ as: operator, path: '/reports' });
  for (const [name, text] of [
    ['Containers', container.code],
    ['Workforce', worker.user.name],
    ['Contracts', contract.number],
  ]) {
    await page.getByRole('tab', { name }).last().click();
    await page.getByText(text).waitFor();
  }
});
