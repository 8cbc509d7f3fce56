import { sql } from 'kysely';
import * as z from 'zod';
import { termEnd } from '../../domain/contractTerm.js';
import { eachDay } from '../../domain/time.js';
import { contracts } from '../contracts/contracts.js';
import { hijriOf } from '../contracts/hijri.js';
import { plannedLineDays } from '../contracts/plan.js';
import { STAFF } from '../http/roles.js';
import { out } from '../http/wire.js';
import { OUTCOME, OUTCOMES } from './taskFilters.js';

const COUNTS = [...OUTCOMES, 'scheduled', 'skipped'];
const eachCount = value =>
  Object.fromEntries(COUNTS.map(name => [name, value]));

const readCalendar = async ({ tx, params: { id }, query: { month } }) => {
  await contracts.read(tx, id);
  const from = `${month}-01`;
  const to = termEnd(from, 1);
  const [counts, withoutTasks] = await Promise.all([
    tx.rows(sql`
      select r.contract_day as day, ${OUTCOME} as outcome, count(*) as tasks from tasks r
      where r.contract_id = ${id} and r.contract_day between ${from} and ${to} group by 1, 2`),
    plannedLineDays(tx, id, from, to),
  ]);
  const days = new Map(
    [...eachDay(from, to)].map(day => [
      day,
      { day, hijri: hijriOf(day), ...eachCount(0) },
    ]),
  );
  for (const { day, outcome, tasks } of counts)
    if (outcome) days.get(day)[outcome] = tasks;
  for (const { day, skipped } of withoutTasks)
    days.get(day)[skipped ? 'skipped' : 'scheduled'] += 1;
  return { days: [...days.values()] };
};

export const calendarRoute = {
  method: 'GET',
  url: '/contracts/:id/calendar',
  summary: "A month of a contract's work by day and outcome, with Hijri dates",
  roles: STAFF,
  query: z.object({ month: z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/) }),
  response: z.object({
    days: z.array(
      z.object({
        day: out.day,
        hijri: z.object({
          year: out.number,
          month: out.number,
          day: out.number,
        }),
        ...eachCount(out.number),
      }),
    ),
  }),
  handler: readCalendar,
};
