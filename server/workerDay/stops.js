import { sql } from 'kysely';
import { stopInput } from '../../domain/schemas/fieldWork.js';
import { isOpen } from '../../domain/taskMoves.js';
import { invalidField, Problem } from '../http/Problem.js';
import { EVERYONE } from '../http/roles.js';
import {
  actionReply,
  beginAction,
  distanceFrom,
  storeEvidence,
} from '../tasks/fieldActions.js';
import { actionRecord } from '../tasks/taskRoutes.js';

const tickStop = async (tx, action, input) => {
  const { task, event, seenStatus } = action;
  const { containerId, done } = input;
  const thisStop = sql`task_id = ${task.id} and container_id = ${containerId}`;
  const stop = await tx.row(sql`
    select c.code, c.lat, c.lng, s.position
    from task_stops s join containers c on c.id = s.container_id where ${thisStop}`);
  if (!stop) throw invalidField('containerId', 'not_a_stop');
  if (!isOpen(seenStatus)) throw new Problem(409, 'task_closed');

  await storeEvidence(tx, action, {
    kind: 'stop',
    distanceM: distanceFrom(stop, input),
    details: { containerId, code: stop.code, order: stop.position, done },
  });
  if (!event.applied) return;
  // Of two teammates' ticks, the first stands.
  const change = done
    ? sql`done_at = coalesce(done_at, ${event.at}), done_by = coalesce(done_by, ${tx.user.id})`
    : sql`done_at = null, done_by = null`;
  await tx.run(sql`update task_stops set ${change} where ${thisStop}`);
};

export const stopsRoute = {
  method: 'POST',
  url: '/tasks/:id/stops',
  summary: "Tick off one of a task's stops",
  roles: EVERYONE,
  status: [201, 200],
  body: stopInput,
  response: actionRecord,
  handler: async ({ tx, params, body, reply }) => {
    const action = await beginAction(tx, params.id, body);
    if (action.repeat) reply.code(200);
    else await tickStop(tx, action, body);
    return actionReply(tx, action);
  },
};
