import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { unique } from '../../server/testing/fixtures.js';
import { until } from './installation.js';

const NO_ANSWER = { status: 0, body: { code: 'no_answer' } };

export const taskBody = fields => ({
  title: unique('Task'),
  serviceType: 'collection',
  dueAt: '2099-01-01T00:00:00Z',
  ...fields,
});

/**
 * Keeps a loop on each of `clients` creating a task with `fields` and starting it.
 * `acknowledged` maps each task's id to the last version that a reply gave, and
 * `refusals` holds the other answers, as "503 unavailable".
 */
export const startWriters = (clients, fields, acknowledged = new Map()) => {
  const refusals = new Set();
  let stopped = false;

  const send = async (client, path, body) => {
    const reply = await client
      .request('POST', path, body)
      .catch(() => NO_ANSWER);
    if (reply.status !== 201) {
      refusals.add(`${reply.status} ${reply.body.code}`);
      return pause(20);
    }
    const task = reply.body.task ?? reply.body;
    acknowledged.set(task.id, task.version);
    return task;
  };

  const loops = clients.map(async client => {
    while (!stopped) {
      const task = await send(client, '/tasks', taskBody(fields));
      if (task)
        await send(client, `/tasks/${task.id}/events`, {
          toStatus: 'in_progress',
        });
    }
  });

  return {
    acknowledged,
    refusals,
    writeMore: count => {
      const goal = acknowledged.size + count;
      return until(() => acknowledged.size >= goal);
    },
    stop: () => {
      stopped = true;
      return Promise.all(loops);
    },
  };
};

/** The fields of a task that can be started at once. */
export const assignedWork = async ({ add }) => ({
  zoneId: (await add.zone()).id,
  assigneeTeamId: (await add.team()).id,
});

/** Every acknowledged write is there, and the counts kept beside the tasks agree with them. */
export const assertNothingLost = async (admin, acknowledged) => {
  const tasks = await admin.list('/tasks');
  const stored = new Map(tasks.map(task => [task.id, task.version]));
  assert.ok(acknowledged.size > 0);
  assert.deepEqual(
    [...acknowledged].filter(([id, version]) => !(stored.get(id) >= version)),
    [],
  );
  const { byStatus } = await admin.get('/tasks/counts');
  for (const [status, count] of Object.entries(byStatus))
    assert.equal(
      count,
      tasks.filter(task => task.status === status).length,
      status,
    );
};
