import { sql } from 'kysely';
import * as z from 'zod';
import {
  CHART_DAYS,
  doneBetween,
  FIRST_STEPS,
  HOME_FIGURES,
} from '../../domain/homeFigures.js';
import { addDays, eachDay } from '../../domain/time.js';
import { STAFF } from '../http/roles.js';
import { out } from '../http/wire.js';
import { containers } from '../places/containers.js';
import { vehicles } from '../places/vehicles.js';
import { tasks } from '../tasks/tasks.js';

const LISTS = { task: tasks, container: containers, vehicle: vehicles };

const each = (names, schema) =>
  Object.fromEntries(names.map(name => [name, schema]));

const count = (tx, { list, filters }) => {
  const { table, matching, listQuery } = LISTS[list];
  return tx.value(
    sql`select count(*) from ${sql.table(table)} r where ${matching(tx, listQuery.parse(filters))}`,
  );
};

const readFigures = async tx =>
  Object.fromEntries(
    await Promise.all(
      Object.entries(HOME_FIGURES).map(async ([name, figure]) => [
        name,
        await count(tx, figure),
      ]),
    ),
  );

const readCompletion = tx =>
  Promise.all(
    eachDay(addDays(tx.today, 1 - CHART_DAYS), tx.today).map(async day => ({
      day,
      done: await count(tx, { list: 'task', filters: doneBetween(day, day) }),
    })),
  );

/** Null once every step is taken or a task is done, since not every contractor needs them all. */
const readFirstSteps = async tx => {
  const { working, ...steps } = await tx.row(sql`
    select exists(select from zones) as zone, exists(select from containers) as container,
      exists(select from users where role = 'worker') as worker, exists(select from contracts) as contract,
      exists(select from task_tallies) as task,
      exists(select from task_tallies where scope = 'all' and status = 'done') as working`);
  return working || Object.values(steps).every(Boolean) ? null : steps;
};

const readSummary = async ({ tx }) => {
  const [figures, fleet, completion, firstSteps] = await Promise.all([
    readFigures(tx),
    count(tx, { list: 'vehicle', filters: {} }),
    readCompletion(tx),
    readFirstSteps(tx),
  ]);
  return {
    ...figures,
    vehicles: fleet,
    fullThresholdPct: tx.org.fullThresholdPct,
    completion,
    firstSteps,
  };
};

export default {
  routes: [
    {
      method: 'GET',
      url: '/summary',
      summary: "Read today's figures and the tasks done on each of 7 days",
      roles: STAFF,
      response: z.object({
        ...each(Object.keys(HOME_FIGURES), out.number),
        vehicles: out.number,
        fullThresholdPct: out.number,
        completion: z.array(z.object({ day: out.day, done: out.number })),
        firstSteps: z
          .object(each(FIRST_STEPS, out.flag))
          .nullable()
          .describe('What a new organisation has set up so far'),
      }),
      handler: readSummary,
    },
  ],
};
