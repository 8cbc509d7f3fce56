import { Cron } from 'croner';
import { sql } from 'kysely';
import { MINUTE_MS } from '../../domain/time.js';
import { tidyEmbedded } from '../db/upkeep.js';

const SLOT_MS = 5 * MINUTE_MS;

/**
 * Runs every job for one organisation, and gives the failures: one job's fault
 * stops no other. A job is `{name, run(tx)}`, or `{name, runInSteps(transact)}`
 * when one transaction would be too long. Each is idempotent.
 */
export const runJobs = async ({ db, jobs }, orgId) => {
  const transact = work => db.transaction({ orgId }, work);
  const failures = [];
  for (const { name, run, runInSteps } of jobs) {
    try {
      await (run ? transact(run) : runInSteps(transact));
    } catch (error) {
      failures.push({ name, error });
    }
  }
  return failures;
};

/** Of several nodes, the one that stores the slot's row runs it. */
const claimSlot = db =>
  db.transaction({}, async tx => {
    const slot = new Date(Math.floor(tx.now / SLOT_MS) * SLOT_MS);
    await tx.run(
      sql`delete from job_claims where slot < ${slot}::timestamptz - interval '1 day'`,
    );
    const won = await tx.run(
      sql`insert into job_claims values (${slot}) on conflict do nothing`,
    );
    return won ? tx.column(sql`select organisation_ids()`) : [];
  });

const runDueJobs = async services => {
  for (const orgId of await claimSlot(services.db)) {
    for (const { name, error } of await runJobs(services, orgId)) {
      services.log.error({ job: name }, error.stack);
    }
  }
};

/** Starts the periodic work, and gives a function that stops it once it is idle. */
export const scheduleJobs = services => {
  let running;
  const tick = async () => {
    try {
      await runDueJobs(services);
      if (services.db.embedded) await tidyEmbedded(services.db);
    } catch (error) {
      services.log.error(error.stack);
    }
    running = undefined;
  };
  const cron = new Cron('* * * * *', () => {
    running ??= tick();
  });
  cron.trigger();
  return async () => {
    cron.stop();
    await running;
  };
};
