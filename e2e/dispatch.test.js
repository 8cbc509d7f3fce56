import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { HOUR_MS } from '../domain/time.js';
import { contractFixtures } from '../server/testing/contractFixtures.js';
import { setUpJourneys } from './testing/journey.js';

const journeys = setUpJourneys();

const inHours = hours => new Date(Date.now() + hours * HOUR_MS).toISOString();

const openTasks = async (as, path = '/tasks') => {
  const page = await journeys.openApp({ as, path });
  const cards = page.getByTestId('task-card').filter({ visible: true });
  const control = role => name => page.getByRole(role, { name, exact: true });
  return {
    page,
    cards,
    card: title => cards.filter({ hasText: title }),
    button: control('button'),
    tab: control('tab'),
    choose: name =>
      page
        .getByRole('dialog')
        .last()
        .getByRole('radio', { name })
        .first()
        .click(),
    shows: text => page.getByText(text, { exact: true }).first().waitFor(),
  };
};

test('a supervisor narrows the list by tab, filter and search', async () => {
  const org = await journeys.newOrganisation();
  const { operator, worker, add } = org;
  const north = await add.zone({ name: 'North' });
  const contract = await contractFixtures(org).contract();
  const container = await add.container({ code: 'NRJ-7741' });
  await add.task({
    title: 'Late sweep',
    zoneId: north.id,
    dueAt: inHours(-72),
    assigneeUserId: worker.user.id,
  });
  await add.task({
    title: 'Urgent lid',
    priority: 'urgent',
    containerId: container.id,
    dueAt: inHours(72),
  });
  await add.task({
    title: 'Contract round',
    contractId: contract.id,
    dueAt: inHours(24 * 30),
  });
  const { page, cards, card, button, tab, choose } = await openTasks(operator);
  const leavesOnly = async title => {
    await tab('Open 1').waitFor();
    await cards.nth(1).waitFor({ state: 'detached' });
    await card(title).waitFor();
  };
  const clear = async () => {
    await button('Clear').click();
    await tab('Open 3').waitFor();
  };

  await tab('Overdue 1').click();
  await card('Late sweep')
    .getByText(/^Overdue/)
    .waitFor();
  await tab('Open 3').click();
  for (const [filter, choice, title] of [
    ['Zone', 'North', 'Late sweep'],
    ['Assignee', worker.user.name, 'Late sweep'],
    ['Contract', contract.number, 'Contract round'],
    ['Due', 'Next 7 days', 'Urgent lid'],
  ]) {
    await button(filter).click();
    await choose(choice);
    await leavesOnly(title);
    await clear();
  }
  await button('Priority').click();
  await page.getByRole('checkbox', { name: 'Urgent' }).click();
  await button('Done (1)').click();
  await leavesOnly('Urgent lid');
  await page.reload();
  await leavesOnly('Urgent lid');
  await clear();
  await page.getByRole('searchbox').fill('7741');
  await leavesOnly('Urgent lid');
});

test('many tasks are assigned, handed over and cancelled, with a result for each', async () => {
  const { operator, worker, add } = await journeys.newOrganisation();
  const team = await add.team({ name: 'Night crew' });
  const [first] = await Promise.all(
    ['Alpha', 'Bravo', 'Charlie'].map(title => add.task({ title })),
  );
  const { page, card, button, tab, choose, shows } = await openTasks(operator);

  await button('Select tasks').click();
  await button('Select all 3').click();
  await operator.delete(`/tasks/${first.id}`);
  await card('Alpha').getByText('Cancelled').waitFor();
  await button('Assign').click();
  await choose(worker.user.name);
  await shows(`${first.reference} · Already cancelled`);
  await shows('Changed: 2 of 3. The rest were left as they were.');
  await button('OK').click();
  await tab('Assigned 2').waitFor();

  await button('Hand over tasks').click();
  await button('From: Choose').click();
  await choose(worker.user.name);
  await shows('2 open tasks will move');
  await button('To: Choose').click();
  await choose('Night crew');
  await button('Move tasks').click();
  await card('Bravo').getByText('Night crew').waitFor();
  assert.equal(
    (await operator.get(`/tasks/counts?assigneeId=${team.id}`)).open,
    2,
  );

  await button('Select tasks').click();
  await card('Bravo').click();
  await button('Cancel tasks').click();
  await button('Yes, cancel it').click();
  await shows('Give a reason of at least 5 characters');
  await page.getByRole('checkbox', { name: 'Duplicate task' }).click();
  await button('Yes, cancel it').click();
  await tab('Cancelled 2').waitFor();
  await card('Bravo').waitFor({ state: 'detached' });
});

test('an urgent task made in the form reaches its worker and the list', async () => {
  const { operator, worker, add } = await journeys.newOrganisation();
  const container = await add.container({ code: 'C-0104' });
  const { page, card, button, choose, shows } = await openTasks(operator);
  await shows('No tasks yet — add your first task');
  await button('New task').click();
  await button('Create task').click();
  await page.getByText('Required').first().waitFor();

  for (const name of ['Container', 'Repair', 'Urgent'])
    await page.getByRole('radio', { name, exact: true }).click();
  await button('Container: Choose').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('0104');
  await choose('C-0104');
  await button('Assignee: Choose').click();
  await choose(worker.user.name);
  await button('Create task').click();

  await card('Repair container C-0104').getByText('Assigned').waitFor();
  const [task] = (await worker.get('/tasks')).items;
  assert.deepEqual(
    [task.priority, task.containerId, task.zoneId],
    ['urgent', container.id, container.zoneId],
  );
  assert.equal(
    (await worker.get('/notifications')).items[0].title,
    'Urgent task',
  );
});

test('a list of 5,000 mounts only rows near the screen, and stands still while it changes', async () => {
  const org = await journeys.newOrganisation();
  const { operator, worker, add } = org;
  await add.task({ title: 'Round 0' });
  await org.transact(async tx => {
    await tx.run(sql`
      insert into tasks (id, title, service_type, priority, zone_id, contract_day, due_at, status)
      select gen_random_uuid(), 'Round ' || n, service_type, priority, zone_id, contract_day, due_at + n * interval '1 minute', status
      from tasks, generate_series(1, 4999) n`);
    await tx.announce('historyImported');
  });
  const { page, cards, card, button, tab } = await openTasks(operator);
  await tab('Open 5,000').waitFor();
  const target = cards.filter({
    has: page.getByText('Round 170', { exact: true }),
  });
  const list = page.getByTestId('task-list');
  await list.hover();
  while ((await target.count()) === 0) {
    await page.mouse.wheel(0, 700);
    await page.evaluate(
      () => new Promise(resolve => globalThis.requestAnimationFrame(resolve)),
    );
  }
  await target.hover();
  assert.ok((await cards.count()) < 40);

  const { y } = await target.boundingBox();
  const { items } = await operator.get('/tasks?sort=dueAt&limit=171');
  await operator.delete(`/tasks/${items[0].id}`);
  await operator.patch(`/tasks/${items[170].id}`, {
    assigneeUserId: worker.user.id,
  });
  await add.task({ title: 'Burst pipe', dueAt: inHours(-1) });
  await target.getByText(worker.user.name).waitFor();
  await button('1 new task').waitFor();
  assert.equal((await target.boundingBox()).y, y);
  await button('1 new task').click();
  await card('Burst pipe').waitFor();
});

test('offline, the saved list stays with its time, and nothing can be written', async () => {
  const { operator, add } = await journeys.newOrganisation();
  await add.task({ title: 'Sweep the yard' });
  const { page, card, button, tab, shows } = await openTasks(operator);
  await card('Sweep the yard').waitFor();
  await tab('Open 1').waitFor();
  await page.context().setOffline(true);
  await tab('Done 0').click();
  await shows('Could not load this');
  await page.getByText(/^Read-only\. Last updated: .*\d\d:\d\d$/).waitFor();
  await tab('Open 1').click();
  await button('Select tasks').click();
  await card('Sweep the yard').click();
  for (const name of ['Assign', 'Cancel tasks', 'Hand over tasks'])
    assert.ok(await button(name).isDisabled(), name);
  await button('Stop selecting').click();
  assert.ok(await button('New task').isDisabled());

  await add.task({ title: 'Made meanwhile' });
  await page.context().setOffline(false);
  await card('Made meanwhile').waitFor();
  assert.ok(await button('New task').isEnabled());
});

test('a list covered by a task or another tab mounts no more rows, and keeps its place', async () => {
  const { operator, add } = await journeys.newOrganisation();
  await Promise.all(Array.from({ length: 45 }, () => add.task()));
  const { page, cards, button, tab, shows } = await openTasks(operator);
  const mounted = page.getByTestId('task-card');
  await cards.first().hover();
  await page.mouse.wheel(0, 3000);
  const { items } = await operator.get('/tasks?status=open&sort=dueAt');
  const card = cards.filter({ hasText: items[19].title });
  await card.scrollIntoViewIfNeeded();
  await card.hover();
  const place = await card.boundingBox();

  await card.click();
  await button('Assign').waitFor();
  await operator.patch(`/tasks/${items[19].id}`, {
    description: 'Use the back gate',
  });
  await shows('Use the back gate');
  assert.ok((await mounted.count()) < 20);
  await button('Back').click();
  await card.waitFor();
  assert.deepEqual(await card.boundingBox(), place);

  await tab('More').click();
  await shows('Workforce');
  assert.equal(await cards.count(), 0);
  await tab('Tasks').click();
  await card.waitFor();
  assert.deepEqual(await card.boundingBox(), place);
});
