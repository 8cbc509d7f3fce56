import { sql } from 'kysely';
import * as z from 'zod';
import { checkDayRange, day, id } from '../../domain/schemas/fields.js';
import { rangeBounds } from '../../domain/time.js';
import { readFigureFilter, TASK_SETS } from '../../domain/workforceTasks.js';
import { allOf } from '../db/fragments.js';
import { forbidden } from '../http/Problem.js';
import { isWorker } from '../http/roles.js';
import { blocksReported, crewCredits } from './breakdowns.js';
import { LONGEST_STRETCH } from './facts.js';
import { during, ofWho } from './scope.js';
import { missedTasks } from './sums.js';

const completed = condition => (tx, scope) =>
  allOf([
    during('r.completed_at', scope, tx.org.timeZone),
    scope.userId && sql`r.completed_by = ${scope.userId}`,
    scope.teamId && sql`r.completed_team_id = ${scope.teamId}`,
    condition,
  ]);

// An array makes the database find these few tasks first, then sort them.
const among = (tasks, condition = sql`true`) =>
  sql`r.id = any(array(select task_id from ${tasks} found where ${condition}))`;

const active = (tx, scope) => {
  const { start, end } = rangeBounds(scope.from, scope.to, tx.org.timeZone);
  const stretches = sql`(
    select task_id from work_stretches s
    where ended_at > ${start} and ended_at < ${end}::timestamptz + ${LONGEST_STRETCH}
      and started_at < ${end} and app_now() > ${start} and ${ofWho('s', scope)})`;
  return scope.userId || scope.teamId
    ? among(stretches)
    : sql`r.id in ${stretches}`;
};

const CONDITIONS = {
  completed: completed(),
  on_time: completed(sql`r.completed_at <= r.due_at`),
  late: completed(sql`r.completed_at > r.due_at`),
  on_site: completed(sql`r.site_check = 'on_site'`),
  off_site: completed(sql`r.site_check = 'off_site'`),
  active,
  missed: (tx, scope) => among(missedTasks(tx, scope), sql`not blocked`),
  blocked: (tx, scope) => among(missedTasks(tx, scope), sql`blocked`),
  crew: (tx, scope) => among(crewCredits(tx, scope)),
  blocks: (tx, scope) =>
    among(
      blocksReported(tx, scope),
      scope.reason && sql`reason = ${scope.reason}`,
    ),
};

const figureFilter = z
  .string()
  .max(600)
  .transform(readFigureFilter)
  .pipe(
    z
      .object({
        set: z.enum(TASK_SETS),
        from: day,
        to: day,
        userId: id.optional(),
        teamId: id.optional(),
        reason: z.string().optional(),
      })
      .superRefine(checkDayRange)
      .refine(({ set, userId }) => set !== 'crew' || userId, 'invalid'),
  )
  .describe(
    `The tasks behind a workforce figure: \`set,from,to[,userId[,teamId[,reason]]]\`, where set is one of ${TASK_SETS.join(', ')}`,
  );

export const workforceTaskFilters = {
  figure: [
    figureFilter,
    (scope, tx) => {
      if (isWorker(tx.user) && scope.userId !== tx.user.id) throw forbidden();
      return CONDITIONS[scope.set](tx, scope);
    },
  ],
};
