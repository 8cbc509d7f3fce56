import { sql } from 'kysely';
import {
  addDays,
  DAY_MS,
  eachDay,
  instantAt,
  MINUTE_MS,
} from '../domain/time.js';
import { contractJobs } from '../server/contracts/jobs.js';
import { runJobs } from '../server/jobs/runner.js';
import { createTasks } from '../server/tasks/createTasks.js';
import { ERRANDS } from './names.js';
import { storeOutcomes } from './outcomes.js';
import { between, oneOf, random } from './random.js';

const ERRANDS_PER_CREW = 6;
const SUSPENDED_DAYS_AGO = 12;

export const errand = ({ say }, crew, container = oneOf(crew.containers)) => {
  const { serviceType, title } = oneOf(ERRANDS);
  return {
    title: `${say(title)} ${container.code}`,
    serviceType,
    zoneId: crew.zone.id,
    containerId: container.id,
    priority: oneOf(['low', 'normal', 'normal', 'normal', 'high']),
  };
};

/** A crew's working hours on a day, in milliseconds, and who turned up. */
const workingDay = ({ timeZone }, crew, day) => {
  const [start, end] = crew.hours.map(time =>
    instantAt(day, time, timeZone).getTime(),
  );
  const present = crew.members.filter(
    (_, seat) => seat === 1 || random() > 0.14,
  );
  return { crew, day, start, end: end > start ? end : end + DAY_MS, present };
};

const errandsOf = (demo, { crew, start, end, present }) =>
  Array.from(
    { length: Math.round(ERRANDS_PER_CREW * between(0.5, 1.5)) },
    () => ({
      ...errand(demo, crew),
      assigneeUserId: oneOf(present).id,
      dueAt: new Date(
        start +
          Math.round(between(2, (end - start) / 60 / MINUTE_MS - 1)) *
            60 *
            MINUTE_MS,
      ).toISOString(),
    }),
  );

/** Lives through each day since the contracts began, then records how its work went. */
export const addHistory = async (demo, crews, contracts) => {
  const { admin, services, orgId, transact, clock, today, firstDay, timeZone } =
    demo;
  const workingDays = [];
  for (const day of eachDay(firstDay, today)) {
    clock.set(instantAt(day, '00:00', timeZone));
    if (day === addDays(today, -SUSPENDED_DAYS_AGO))
      await admin.patch(`/contracts/${contracts.suspended.id}`, {
        status: 'suspended',
      });
    const [failure] = await runJobs(
      { db: services.db, jobs: contractJobs },
      orgId,
    );
    if (failure) throw failure.error;
    const ofDay = crews.map(crew => workingDay(demo, crew, day));
    await transact(tx =>
      createTasks(
        tx,
        ofDay.flatMap(each => errandsOf(demo, each)),
      ),
    );
    workingDays.push(...ofDay);
  }
  clock.release();
  await services.db.outsideTransaction(queries => queries.script('analyze'));
  await transact(async tx => {
    await storeOutcomes(tx, demo, workingDays, contracts.atRisk.id);
    await tx.run(sql`delete from notifications`);
    await tx.announce('historyImported');
  });
};
