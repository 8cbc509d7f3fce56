import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { SERVICE_TYPES } from '../../domain/vocabulary.js';
import { contractFixtures, feb } from '../testing/contractFixtures.js';
import { startTestServer } from '../testing/harness.js';
import { OUTCOMES } from './taskFilters.js';

const server = await startTestServer();
after(() => server.close());

const at = (date, hour) =>
  server.clock.set(`${feb(date)}T${String(hour).padStart(2, '0')}:30+03:00`);
const date = fc.integer({ min: 1, max: 28 });
const serviceType = fc.constantFrom(...SERVICE_TYPES);
const window = fc.constantFrom(
  { windowStart: '06:00', windowEnd: '14:00' },
  { windowStart: '22:00', windowEnd: '04:00' },
);
const line = fc
  .tuple(
    window,
    fc.record({
      serviceType,
      frequency: fc.constantFrom('daily', 'weekly', 'monthly'),
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 3 }),
      dayOfMonth: fc.integer({ min: 1, max: 31 }),
    }),
  )
  .map(([times, days]) => ({ ...times, ...days }));

const act = async ({ make, contract }, pick, work) => {
  const open = await make.tasksOf(contract, 'status=open');
  if (open.length > 0) await work(open[pick % Math.min(open.length, 4)]);
};
const finish = (world, { pick }) =>
  act(world, pick, async ({ id }) => {
    await world.operator.patch(`/tasks/${id}`, {
      assigneeUserId: world.worker.user.id,
    });
    for (const toStatus of ['in_progress', 'done'])
      await world.worker.post(`/tasks/${id}/events`, { toStatus });
  });

const CHANGES = [
  finish,
  finish,
  (world, { pick }) =>
    act(world, pick, ({ id }) => world.operator.delete(`/tasks/${id}`)),
  ({ make, contract }, { date: from, pick, window: times }) =>
    make.exception(
      contract,
      feb(from),
      feb(Math.min(28, from + 3)),
      pick % 3 === 0 && { action: 'window', ...times },
    ),
  async ({ make, lines }, { pick }) => {
    const index = pick % lines.length;
    lines[index] = await make.editLine(lines[index], {
      active: !lines[index].active,
    });
  },
  async world => {
    const { make, contract } = world;
    world.contract = await make.setStatus(
      contract,
      contract.status === 'active' ? 'suspended' : 'active',
    );
  },
  ({ add, contract }, step) =>
    add.task({
      contractId: contract.id,
      serviceType: step.serviceType,
      dueAt: `${feb(step.date)}T01:00:00+03:00`,
    }),
  ({ make, contract }, { date: from }) =>
    contract.status === 'active' && make.generate(contract, feb(from), feb(28)),
];
const step = fc.record({
  change: fc.nat(CHANGES.length - 1),
  daysPass: fc.nat(2),
  jobRuns: fc.boolean(),
  pick: fc.nat(11),
  date,
  serviceType,
  window,
});

const sum = (rows, field) => rows.reduce((total, row) => total + row[field], 0);

/** Worked out from the task's own record, apart from the server's SQL. */
const outcomeOf = task => {
  if (task.status === 'done')
    return task.completedAt <= task.dueAt ? 'onTime' : 'late';
  if (task.status === 'cancelled') return 'cancelled';
  return new Date(task.dueAt) < server.clock.now() ? 'missed' : 'pending';
};

const assertAgreement = async ({ operator, make, contract }) => {
  const path = `/contracts/${contract.id}`;
  const [tasks, { days }, statement, dashboard, overview, report] =
    await Promise.all([
      make.tasksOf(contract, 'inPlan=true'),
      operator.get(`${path}/calendar?month=2027-02`),
      operator.get(`${path}/statement?month=2027-02`),
      operator.get(`${path}/dashboard`),
      operator.get(`/contracts/overview?q=${contract.number}`),
      operator.get(
        `/reports/contract?from=${feb(1)}&to=${feb(28)}&contractId=${contract.id}`,
      ),
    ]);
  const { serviceLineId, name, ...total } = statement.total;
  for (const [figure, value] of Object.entries(total)) {
    assert.equal(sum(statement.lines, figure), value, figure);
    assert.equal(report.items[0][figure], value, figure);
  }
  for (const figure of [...OUTCOMES, 'scheduled', 'skipped'])
    assert.equal(sum(days, figure), total[figure], figure);
  const cancelled = total.cancelledBefore + total.cancelledAfter;
  for (const outcome of ['onTime', 'late', 'missed', 'pending', 'cancelled'])
    assert.equal(
      tasks.filter(task => outcomeOf(task) === outcome).length,
      total[outcome] ?? cancelled,
      outcome,
    );

  const through = last => {
    const past = days.filter(({ day }) => day <= last);
    const done = sum(past, 'onTime') + sum(past, 'late');
    return {
      day: last,
      planned: done + sum(past, 'missed') + sum(past, 'pending'),
      done,
    };
  };
  const { today, planned, done, recentFrom, overTime, byServiceType } =
    dashboard;
  assert.deepEqual({ day: today, planned, done }, through(today));
  assert.deepEqual(
    overTime,
    days.filter(({ day }) => day <= today).map(({ day }) => through(day)),
  );
  assert.deepEqual(
    [sum(byServiceType, 'planned'), sum(byServiceType, 'done')],
    [planned, done],
  );
  assert.equal(
    dashboard.recentlyMissed,
    sum(
      days.filter(({ day }) => day >= recentFrom),
      'missed',
    ),
  );
  const { id, number, status, beneficiaryName, ...figures } = overview.items[0];
  for (const [figure, value] of Object.entries(figures))
    assert.equal(value, dashboard[figure], figure);
  return { days, total, today };
};

test('calendar, generator, dashboard, overview, statement and report agree', async () => {
  at(1, 0);
  const organisation = await server.newOrganisation();
  const make = contractFixtures(organisation);
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(line, { minLength: 1, maxLength: 3 }),
      fc.array(step, { minLength: 12, maxLength: 12 }),
      async (lineFields, steps) => {
        at(1, 0);
        const contract = await make.contract({
          startDate: feb(1),
          endDate: feb(28),
        });
        const lines = await Promise.all(
          lineFields.map(fields => make.line(contract, fields)),
        );
        await make.exception(contract, feb(steps[0].date), feb(steps[0].date));
        const world = { ...organisation, make, contract, lines };
        let today = 1;
        for (const [index, each] of steps.entries()) {
          at((today += each.daysPass), 2 * index);
          if (each.jobRuns) await organisation.admin.post('/jobs/run');
          await CHANGES[each.change](world, each);
        }
        await assertAgreement(world);

        await make.setStatus(contract, 'active');
        await organisation.admin.post('/jobs/run');
        const before = await assertAgreement(world);
        assert.equal(
          await make.generate(contract, before.today, feb(28)),
          before.total.scheduled,
        );
        const { days, total } = await assertAgreement(world);
        assert.deepEqual(
          days.map(day => day.pending + day.missed),
          before.days.map(day => day.pending + day.missed + day.scheduled),
        );
        assert.deepEqual(
          [total.planned, total.scheduled],
          [before.total.planned, 0],
        );
        Object.keys(total)
          .filter(figure => before.total[figure] > 0)
          .forEach(figure => seen.add(figure));
        await make.setStatus(contract, 'ended');
        await assertAgreement(world);
      },
    ),
    { seed: 2027, numRuns: 6, endOnFailure: true },
  );
  assert.deepEqual(
    [...OUTCOMES, 'scheduled', 'skipped'].filter(figure => !seen.has(figure)),
    [],
  );
});
