import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import * as z from 'zod';
import { optionalText } from '../../domain/schemas/fields.js';
import {
  MAX_NOTE_LENGTH,
  newTaskInput,
  taskEventInput,
  taskInput,
} from '../../domain/schemas/tasks.js';
import { pageQuery } from '../http/paging.js';
import { invalidField, parse, Problem } from '../http/Problem.js';
import { EVERYONE } from '../http/roles.js';
import { pageOf } from '../http/wire.js';
import { resourceRoutes } from '../records/resourceRoutes.js';
import { assigneeOf } from './access.js';
import {
  assignTasks,
  editTasks,
  lockOpenTasks,
  withdrawTasks,
} from './changeTasks.js';
import { createTasks, refuseDisabledAssignee } from './createTasks.js';
import { actionReply, beginAction, storeEvent } from './fieldActions.js';
import { listTasks } from './listTasks.js';
import { tasks } from './tasks.js';
import { eventRecord, listEvents } from './timeline.js';

export const actionRecord = z.object({
  event: eventRecord,
  task: tasks.record,
});

const lockOpenTask = async (tx, id) => {
  const [task] = await lockOpenTasks(tx, sql`r.id = ${id}`);
  if (task) return task;
  await tasks.read(tx, id);
  throw new Problem(409, 'task_closed');
};

// A refusal here fails the whole group, which is then tried in halves.
const createEach = async (tx, calls) => {
  const drafts = calls.map(({ body }) => ({
    ...body,
    id: body.id ?? randomUUID(),
  }));
  const created = await createTasks(tx, drafts, { apart: true });
  const [records] = await Promise.all([
    tasks.load(
      tx,
      drafts.map(draft => draft.id),
    ),
    refuseDisabledAssignee(tx, ...created),
  ]);
  const byId = new Map(records.map(task => [task.id, task]));
  const fresh = new Set(created.map(task => task.id));
  return drafts.map(({ id }, index) => {
    calls[index].reply.code(fresh.delete(id) ? 201 : 200);
    return byId.get(id);
  });
};

const updateTask = async ({ tx, params, body }) => {
  const task = await lockOpenTask(tx, params.id);
  // Naming one kind of assignee takes the task from the other kind.
  const released = assigneeOf(body)
    ? { assigneeUserId: null, assigneeTeamId: null }
    : {};
  const { assigneeUserId, assigneeTeamId, routeId, redoOfId, ...values } =
    parse(taskInput, { ...task, ...released, ...body });
  const assignee = { assigneeUserId, assigneeTeamId };
  if (assigneeOf(task) && !assigneeOf(assignee))
    throw invalidField('assigneeUserId', 'assignee_required');
  if (routeId !== task.routeId) throw invalidField('routeId', 'route_fixed');
  if (task.serviceLineId && values.contractId !== task.contractId)
    throw invalidField('contractId', 'set_by_schedule');
  values.dueAt = new Date(values.dueAt).toISOString();
  const [edited = task] = await editTasks(tx, [{ task, values }]);
  if (assigneeOf(assignee) !== assigneeOf(task)) {
    await refuseDisabledAssignee(tx, assignee);
    await assignTasks(tx, [{ task: edited, ...assignee }]);
  }
  return tasks.read(tx, task.id);
};

export const taskRoutes = [
  ...resourceRoutes(tasks, {
    list: {
      handler: async ({ tx, query, reply }) => {
        const json = await listTasks(tx, query);
        reply.type('application/json; charset=utf-8');
        return json;
      },
    },
    create: {
      description: 'An `id` that is already stored gives 200 and that task.',
      status: [201, 200],
      body: newTaskInput,
      handleMany: createEach,
    },
    update: { summary: 'Edit or reassign an open task', handler: updateTask },
    remove: {
      summary: 'Withdraw an open task; it stays, as cancelled',
      body: z.object({ note: optionalText(MAX_NOTE_LENGTH) }),
      handler: async ({ tx, params, body }) => {
        await withdrawTasks(tx, [await lockOpenTask(tx, params.id)], {
          cause: 'operator',
          note: body.note,
        });
      },
    },
  }),
  {
    method: 'POST',
    url: '/tasks/:id/events',
    summary: 'Move a task, or add a note to it',
    roles: EVERYONE,
    status: [201, 200],
    body: taskEventInput,
    response: actionRecord,
    handler: async ({ tx, params, body, reply }) => {
      const action = await beginAction(tx, params.id, body);
      if (action.repeat) reply.code(200);
      else await storeEvent(tx, action, body);
      return actionReply(tx, action);
    },
  },
  {
    method: 'GET',
    url: '/tasks/:id/events',
    summary: "List a task's events in the order stored",
    roles: EVERYONE,
    query: z.object(pageQuery),
    response: pageOf(eventRecord),
    handler: async ({ tx, params, query }) => {
      await tasks.read(tx, params.id);
      return listEvents(tx, params.id, query);
    },
  },
];
