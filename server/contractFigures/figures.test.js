import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { recountTasks } from '../tasks/tallies.js';
import { assertRefused } from '../testing/client.js';
import { contractFixtures, feb } from '../testing/contractFixtures.js';
import { CENTRE } from '../testing/fixtures.js';
import { startTestServer } from '../testing/harness.js';

const server = await startTestServer();
after(() => server.close());

test('ten due, four done and one cancelled make 44%, and later days do not count', async () => {
  server.clock.set(`${feb(10)}T23:50+03:00`);
  const organisation = await server.newOrganisation();
  const { admin, add } = organisation;
  const make = contractFixtures(organisation);
  const zone = await add.zone();
  const contract = await make.contract({
    zoneIds: [zone.id],
    startDate: feb(1),
    endDate: feb(12),
  });
  const dashboard = () => admin.get(`/contracts/${contract.id}/dashboard`);
  assert.equal((await dashboard()).completionPct, null);
  await make.line(contract);
  await make.generate(contract, feb(1), feb(12));
  await server.services.db.transaction({ orgId: organisation.id }, async tx => {
    await tx.rows(sql`
      update tasks set status = case when contract_day = ${feb(5)} then 'cancelled' else 'done' end
      where contract_day <= ${feb(5)} or contract_day = ${feb(12)}`);
    recountTasks(tx);
  });
  const figures = await dashboard();
  assert.deepEqual(
    [
      figures.completionPct,
      figures.incompleteCount,
      figures.elapsedPct,
      figures.atRisk,
    ],
    [44, 5, 83, true],
  );
  const listed = await admin.get(
    `/tasks?contractId=${contract.id}&status=open&contractDayTo=${figures.today}`,
  );
  assert.equal(listed.items.length, 5);
  const overview = await admin.get('/contracts/overview');
  assert.equal(overview.countsByStatus.active, 1);
  assert.equal(overview.items[0].completionPct, 44);
  const { days } = await admin.get(
    `/contracts/${contract.id}/calendar?month=${feb(1).slice(0, 7)}`,
  );
  const missed = await admin.get(
    `/tasks?contractId=${contract.id}&outcome=missed`,
  );
  assert.equal(missed.items.length, 5);
  assert.equal(
    days.reduce((sum, day) => sum + day.missed, 0),
    5,
  );
  const statement = `/contracts/${contract.id}/statement?month=${feb(1).slice(0, 7)}`;
  const { total } = await admin.get(statement);
  assert.deepEqual([total.name, total.planned, total.missed], ['Total', 12, 5]);
  assert.match(String(await admin.get(`${statement}&format=csv`)), /Total,12,/);
});

const setUp = async instant => {
  server.clock.set(instant);
  const organisation = await server.newOrganisation();
  const { operator, worker } = organisation;
  const finish = async ({ id }, position) => {
    await operator.patch(`/tasks/${id}`, { assigneeUserId: worker.user.id });
    for (const toStatus of ['in_progress', 'done'])
      await worker.post(`/tasks/${id}/events`, { toStatus, ...position });
  };
  return { ...organisation, make: contractFixtures(organisation), finish };
};

test("a night's work done after the month has ended is on time, in the month it began", async () => {
  const { operator, make, finish } = await setUp(`${feb(28)}T21:00+03:00`);
  const contract = await make.contract();
  await make.line(contract, { windowStart: '22:00', windowEnd: '04:00' });
  await make.generate(contract, feb(28));
  const [task] = await make.tasksOf(contract);
  assert.equal(task.dueAt, '2027-03-01T01:00:00.000Z');
  server.clock.set('2027-03-01T03:30+03:00');
  await finish(task);
  const totalOf = async month =>
    (await operator.get(`/contracts/${contract.id}/statement?month=${month}`))
      .total;
  const [february, march] = await Promise.all(
    ['2027-02', '2027-03'].map(totalOf),
  );
  assert.deepEqual([february.planned, february.onTime], [1, 1]);
  assert.deepEqual([march.planned, march.scheduled], [31, 31]);
});

test("each of a statement's figures is the length of its list", async () => {
  const { operator, add, make, finish, transact } = await setUp(
    `${feb(26)}T09:00+03:00`,
  );
  const contract = await make.contract();
  await make.line(contract);
  await make.generate(contract, feb(26), feb(28));
  await make.exception(contract, feb(28), feb(28));
  const { id: containerId, zoneId } = await add.container();
  const manual = () =>
    add.task({ contractId: contract.id, containerId, zoneId });
  await finish(await manual(), CENTRE);
  await finish(await manual());
  const [photographed, unfinished] = [await manual(), await manual()];
  await finish(photographed);
  await transact(tx =>
    tx.run(
      sql`update tasks set photo_count = 1 where id in (${photographed.id}, ${unfinished.id})`,
    ),
  );
  const { lines, total } = await operator.get(
    `/contracts/${contract.id}/statement?month=2027-02`,
  );
  for (const [filter, figure, expected] of [
    ['evidence=photo', total.withPhoto, 1],
    ['evidence=onSite', total.onSite, 1],
    ['evidence=any', total.proven, 2],
    ['inPlan=true', total.planned - total.skipped, 6],
    ['inPlan=false', total.skipped, 1],
    ['inPlan=true&scheduled=true', lines[0].pending, 2],
    ['inPlan=true&scheduled=false', lines[1].planned, 4],
  ]) {
    const { length } = await make.tasksOf(contract, filter);
    assert.deepEqual([length, figure], [expected, expected], filter);
  }
});

test('the overview and the report are paged, and the overview starts with those at risk', async () => {
  const { operator, add, make } = await setUp(`${feb(20)}T09:00+03:00`);
  const term = { startDate: feb(1), endDate: feb(28) };
  await make.contract({ ...term, number: 'A', status: 'draft' });
  await make.contract({ ...term, number: 'B' });
  const behind = await make.contract({ ...term, number: 'C' });
  await make.contract({ number: 'D', startDate: '2027-03-01' });
  await add.task({ contractId: behind.id });
  const numbersAt = async (path, cursor) => {
    const { items, nextCursor } = await operator.get(
      `${path}&limit=1${cursor ? `&cursor=${cursor}` : ''}`,
    );
    return (
      items[0].number + (nextCursor ? await numbersAt(path, nextCursor) : '')
    );
  };
  assert.equal(await numbersAt('/contracts/overview?q='), 'CBDA');
  assert.equal(
    await numbersAt(`/reports/contract?from=${feb(1)}&to=${feb(28)}`),
    'BC',
  );
  const drafts = await operator.get('/contracts/overview?status=draft');
  assert.equal(drafts.items.length, 1);
  assert.deepEqual(drafts.countsByStatus, {
    draft: 1,
    active: 3,
    suspended: 0,
    ended: 0,
  });
  assert.equal(
    (await operator.get('/contracts/overview?limit=1')).atRiskCount,
    1,
  );
  await assertRefused(
    operator.request('GET', '/contracts/overview?cursor=x'),
    422,
    'invalid',
  );
});

test('names stay text in the statement and the report', async () => {
  const { operator, add, make } = await setUp(`${feb(28)}T09:00+03:00`);
  const name = '=SUM(1,2) "النرجس"; <b>';
  const contract = await make.contract({
    number: '+966"/١',
    beneficiaryId: (await make.beneficiary({ name })).id,
    zoneIds: [(await add.zone({ name })).id],
  });
  await make.line(contract);
  const rowsAt = async path =>
    parse(await operator.get(`${path}&format=csv`), {
      bom: true,
      columns: true,
    });
  const [line, total] = await rowsAt(
    `/contracts/${contract.id}/statement?month=2027-02`,
  );
  assert.ok(
    line['Service line'].startsWith(`Cleaning, ${name}`),
    line['Service line'],
  );
  assert.deepEqual([line.Planned, total.Planned], ['1', '1']);
  const [row] = await rowsAt(`/reports/contract?from=${feb(1)}&to=${feb(28)}`);
  assert.deepEqual(
    [row.Contract, row.Beneficiary, row.Planned],
    [`'${contract.number}`, `'${name}`, '1'],
  );
});
