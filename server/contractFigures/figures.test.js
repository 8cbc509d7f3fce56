import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { recountTasks } from '../tasks/tallies.js';
import { contractFixtures, feb } from '../testing/contractFixtures.js';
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
