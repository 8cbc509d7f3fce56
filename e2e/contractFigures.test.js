import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { contractFixtures } from '../server/testing/contractFixtures.js';
import { setUpJourneys } from './testing/journey.js';
import { button } from './testing/pages.js';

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
  // The term spans years, so the chart's axis names them.
  await page.locator('svg').getByText('1 Jan 2020').waitFor();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByText('Whole month').waitFor();
  await page.getByRole('tab', { name: 'Statement' }).click();
  await page.getByText('By service line').waitFor();
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await page.getByRole('button', { name: 'Incomplete: 1' }).click();
  await page.getByText('1 task', { exact: true }).waitFor();
  assert.ok(page.url().includes(`contractId=${contract.id}`));
});

test('ten due, four done and one cancelled show 44%, which changes live', async () => {
  const organisation = await newOrganisation();
  const { operator, add } = organisation;
  const contract = await contractFixtures(organisation).contract();
  const worker = await add.user('worker');
  const tasks = [];
  for (let number = 0; number < 10; number++) {
    tasks.push(
      await add.task({
        title: `Sweep street ${number}`,
        contractId: contract.id,
        zoneId: contract.zoneIds[0],
        assigneeUserId: worker.user.id,
        dueAt: new Date().toISOString(),
      }),
    );
  }
  const finish = async task => {
    for (const toStatus of ['in_progress', 'done'])
      await worker.post(`/tasks/${task.id}/events`, { toStatus });
  };
  for (const task of tasks.slice(0, 4)) await finish(task);
  await operator.post('/tasks/cancel', {
    ids: [tasks[4].id],
    note: 'Road closed',
  });

  const page = await openApp({
    as: operator,
    path: `/contracts/${contract.id}`,
  });
  const listed = page.getByText(/^Sweep street/);
  await page.getByText('44%', { exact: true }).waitFor();
  await button(page, 'Incomplete: 5').waitFor();
  await listed.first().waitFor();
  assert.deepEqual(
    (await listed.allTextContents()).sort(),
    tasks.slice(5).map(task => task.title),
  );

  await finish(tasks[5]);
  await page.getByText('56%', { exact: true }).waitFor();
  await page.getByText(tasks[5].title).waitFor({ state: 'detached' });
  await button(page, 'Incomplete: 4').click();
  await page.getByText('4 tasks', { exact: true }).waitFor();
});

test('the statement exports, prints names as text and opens its tasks', async () => {
  const markup = '<img src=x><b>North</b> & "Sons"';
  const organisation = await newOrganisation();
  const make = contractFixtures(organisation);
  const zone = await organisation.add.zone({ name: markup });
  const contract = await make.contract({
    number: '</title><b>7',
    notes: markup,
    beneficiaryId: (await make.beneficiary({ name: markup })).id,
    zoneIds: [zone.id],
  });
  await make.line(contract);
  await organisation.add.task({
    contractId: contract.id,
    zoneId: zone.id,
    dueAt: new Date().toISOString(),
  });
  await organisation.admin.post('/jobs/run');
  const page = await openApp({
    as: organisation.operator,
    path: `/contracts/${contract.id}?tab=statement`,
    viewport: { width: 390, height: 1600 },
  });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export CSV').click(),
  ]);
  assert.match(await readFile(await download.path(), 'utf8'), /Other tasks,1,/);

  // The frame goes once it has printed, so its page is kept as it is added.
  await page.evaluate(`new MutationObserver(([{ addedNodes: [frame] }]) => {
    window.printed ??= frame?.srcdoc;
  }).observe(document.body, { childList: true })`);
  await button(page, 'Print').click();
  const html = await (await page.waitForFunction('window.printed')).jsonValue();
  const paper = await page.context().newPage();
  await paper.setContent(html);
  assert.equal(await paper.locator('img, b').count(), 0);
  assert.equal(await paper.getByText(markup).count(), 2);
  assert.ok((await paper.title()).includes(contract.number));
  assert.match(
    await paper.locator('h1').innerText(),
    /Monthly service statement\s+كشف الخدمات الشهري/,
  );
  await paper.close();

  await button(page, /^Other tasks/).click();
  await button(page.getByRole('dialog'), 'Planned: 1').click();
  await page.getByText('1 task', { exact: true }).waitFor();
  assert.match(page.url(), /scheduled=false/);
});

test('a past contract opens on its last month, and its lines are searched', async () => {
  const organisation = await newOrganisation();
  const { operator, add } = organisation;
  const make = contractFixtures(organisation);
  const zoneId = (await add.zone()).id;
  const containers = await Promise.all(
    Array.from({ length: 9 }, (_, number) =>
      add.container({ zoneId, code: `BIN-${number}` }),
    ),
  );
  const targetIds = containers.map(({ id }) => id);
  const contract = await make.contract({
    endDate: '2020-03-31',
    zoneIds: [zoneId],
    containerIds: targetIds,
  });
  await operator.post(
    '/service-lines/batch',
    make.lineBody(contract, { targetType: 'container', targetIds }),
  );
  await make.generate(contract, '2020-03-02');
  const { items } = await operator.get(`/tasks?containerId=${targetIds[4]}`);
  await operator.post('/tasks/cancel', {
    ids: [items[0].id],
    note: 'Road closed',
  });

  const page = await openApp({
    as: operator,
    path: `/contracts/${contract.id}?tab=statement`,
  });
  await page.getByText('March 2020').waitFor();
  await page.getByRole('searchbox').fill('bin-4');
  await button(page, /BIN-0/).waitFor({ state: 'detached' });
  await button(page, /BIN-4.*Cancelled after falling due\s*1/).waitFor();
  await page.getByRole('checkbox', { name: /^With misses\s*8$/ }).click();
  await page.getByText('No results').waitFor();
});
