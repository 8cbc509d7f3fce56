import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { addDays, dayOf, instantAt } from '../domain/time.js';
import { setUpJourneys } from './testing/journey.js';

const TIME_ZONE = 'Asia/Riyadh';
const journeys = setUpJourneys();
const button = (page, name) => page.getByRole('button', { name });

/** Two days ago Amal did six tasks, two of them late, and forgot to end her shift. */
const setUp = async () => {
  const day = addDays(dayOf(new Date(), TIME_ZONE), -2);
  const at = time => instantAt(day, time, TIME_ZONE);
  const { clock } = journeys.server;
  clock.set(at('06:00'));
  const org = await journeys.newOrganisation();
  const amal = await org.add.user('worker', { name: 'Amal Example' });
  await amal.post('/shifts/start');
  for (const [index, worker] of [
    ...Array(6).fill(amal),
    org.worker,
  ].entries()) {
    const task = await org.add.task({
      title: `Sweep block ${index}`,
      assigneeUserId: worker.user.id,
      dueAt: at(index < 4 ? '12:00' : '06:05').toISOString(),
    });
    for (const toStatus of ['in_progress', 'done']) {
      await worker.post(`/tasks/${task.id}/events`, { toStatus });
      clock.advance(600_000);
    }
  }
  clock.release();
  return { org, amal, day };
};

test('from the table to a worker to the tasks behind a figure', async () => {
  const { org } = await setUp();
  const page = await journeys.openApp({ as: org.operator, path: '/workforce' });
  await button(page, 'Done: 7').waitFor();

  const download = page.waitForEvent('download');
  await button(page, 'Export the table as CSV').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  assert.match(csv.split('\r\n')[1], /^Amal Example,,6,67,10,1,/);

  await button(page, /Amal Example.* Tasks completed: 6 On time: 67%/).click();
  await button(page, /^On time: 67%/).click();
  await page.getByText('Tasks done by their due time').waitFor();
  await button(page, /^Done late\s*2$/).click();
  await page.getByText('2 tasks', { exact: true }).waitFor();
  const listed = page.getByText(/^Sweep block/);
  await listed.first().waitFor();
  assert.deepEqual((await listed.allTextContents()).sort(), [
    'Sweep block 4',
    'Sweep block 5',
  ]);
});

test('a tab opens at its top, and teams are never ranked by crew tasks', async () => {
  const { org } = await setUp();
  await org.add.team();
  const page = await journeys.openApp({
    as: org.operator,
    path: '/workforce',
    viewport: { width: 360, height: 640 },
  });
  await button(page, 'More figures').click();
  await button(page, 'Sort by Crew tasks').click();
  await page.getByRole('radio', { name: 'Teams' }).click();
  const exported = page.waitForRequest(/csv/);
  await button(page, 'Export the table as CSV').click();
  const { searchParams } = new URL((await exported).url());
  assert.equal(searchParams.get('sort'), '-tasksCompleted');

  await page.getByRole('radio', { name: 'Workers' }).click();
  await button(page, /Amal Example/).click();
  const attendance = page.getByRole('tab', { name: 'Attendance' });
  await attendance.click();
  await page.getByText('No shift or work on this day').waitFor();
  await page.getByRole('tab', { name: 'Figures' }).click();
  await page.getByText('Reasons for blocks').scrollIntoViewIfNeeded();
  await attendance.click();
  const totals = await page.getByText('Days worked').boundingBox();
  assert.ok(totals.y > (await attendance.boundingBox()).y + 100);
});

test('a supervisor corrects a forgotten shift, and the worker can check it', async () => {
  const { org, amal, day } = await setUp();
  const path = `/workforce/workers/${amal.user.id}?day=${day}`;
  const page = await journeys.openApp({ as: org.operator, path });
  await page.getByText('Shift closed automatically').waitFor();
  await button(page, 'Correct the shift').click();
  await page.getByLabel('End: time').fill('14:00');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await page.getByText('Required').waitFor();
  await page
    .getByRole('textbox', { name: 'Reason' })
    .fill('Left with the crew');
  await button(page, 'Save').click();
  await page.getByText('06:00 – 14:00 · 8 h').waitFor();
  await page.getByText(/Before: 06:00 – 18:00.*Left with the crew/s).waitFor();

  const own = await journeys.openApp({ as: amal, path: '/profile' });
  await button(own, 'On shift: 8 h').waitFor();
  await button(own, 'Done: 6').click();
  await button(own, /^Completed tasks/).click();
  await own.getByText('6 tasks', { exact: true }).waitFor();
});

test('Now follows a worker live, and hands them an unassigned task', async () => {
  const { operator, worker, add } = await journeys.newOrganisation();
  const task = await add.task({ title: 'Clear the spill' });
  const page = await journeys.openApp({ as: operator, path: '/workforce' });
  await page.getByRole('tab', { name: 'Now' }).click();
  const counted = name => page.getByRole('checkbox', { name }).waitFor();
  await counted('Off shift: 1');
  await worker.post('/shifts/start');
  await counted('Idle: 1');

  await button(page, `Give work to ${worker.user.name}`).click();
  await page.getByRole('radio', { name: /Clear the spill/ }).click();
  await page.getByText('1 open task').waitFor();
  await worker.post(`/tasks/${task.id}/events`, {
    toStatus: 'blocked',
    note: 'Gate locked',
  });
  await counted('Blocked: 1');
  await page.getByText(/ · Gate locked$/).waitFor();
});
