import fc from 'fast-check';
import { MINUTE_MS } from '../../../domain/time.js';
import { CENTRE } from '../../testing/fixtures.js';

export const OPENING = Date.parse('2027-02-26T15:00:00Z');
export const SERVICES = ['collection', 'repair'];

const weighted = weights =>
  fc.constantFrom(
    ...Object.entries(weights).flatMap(([kind, n]) => Array(n).fill(kind)),
  );
const minutes = max => fc.integer({ min: 1, max });

export const histories = fc.array(
  fc.record({
    kind: weighted({
      create: 6,
      work: 12,
      reassign: 2,
      edit: 1,
      cancel: 1,
      changeTeam: 1,
      startShift: 5,
      endShift: 2,
      correctShift: 1,
    }),
    after: fc.oneof(minutes(20), minutes(20), minutes(150)),
    lateBy: fc.oneof(fc.constant(0), fc.constant(0), minutes(90), minutes(900)),
    span: minutes(400),
    a: fc.nat(999),
    b: fc.nat(999),
  }),
  { minLength: 110, maxLength: 130 },
);

const pick = (list, number) => list[number % list.length];
const iso = ms => new Date(ms).toISOString();

/**
 * Plays random steps through the API, on whole minutes. Steps that the rules of
 * tasks or shifts refuse are simply lost. Gives what the timelines then hold.
 */
export const playHistory = async (server, steps) => {
  server.clock.set(OPENING);
  const org = await server.newOrganisation();
  const { admin, operator, add } = org;
  const teams = await Promise.all([add.team(), add.team()]);
  const zones = await Promise.all([add.zone(), add.zone()]);
  const container = await add.container({ zoneId: zones[0].id });
  const workers = await Promise.all(
    [0, 0, 1].map(team => add.user('worker', { teamId: teams[team].id })),
  );
  const memberships = workers.map(({ user }) => ({
    userId: user.id,
    teamId: user.teamId,
    since: 0,
  }));
  workers.push(org.worker);
  const holders = [
    ...workers.map(({ user }) => ({ assigneeUserId: user.id })),
    ...[...teams, teams[0], teams[0]].map(team => ({
      assigneeTeamId: team.id,
    })),
  ];
  const taskIds = [];
  let now = OPENING;
  const recentTask = number => `/tasks/${pick(taskIds.slice(-4), number)}`;
  const madeAt = ({ lateBy }) => now - lateBy * MINUTE_MS;

  const create = async ({ a, b, span }) => {
    const inFirstZone = a % 2 === 0;
    const task = await add.task({
      zoneId: zones[inFirstZone ? 0 : 1].id,
      containerId: inFirstZone ? container.id : null,
      serviceType: pick(SERVICES, b),
      dueAt: iso(now + (span - 40) * MINUTE_MS),
      ...pick([...holders, {}], a + b),
    });
    taskIds.push(task.id);
  };

  // The worker acts on the task as it stood when their phone lost its signal.
  const work = async step => {
    const path = `${recentTask(step.a)}/events`;
    const { items } = await operator.get(path);
    const seen = items.findLast(
      event => event.applied && Date.parse(event.receivedAt) <= madeAt(step),
    );
    const candidates = workers.filter(({ user }) =>
      seen?.assigneeTeamId
        ? user.teamId === seen.assigneeTeamId
        : user.id === seen?.assigneeUserId,
    );
    if (candidates.length === 0) return;
    const ending = pick(['done', 'done', 'blocked'], step.b);
    const moves =
      seen.toStatus === 'in_progress'
        ? [ending]
        : pick(
            [['in_progress'], ['in_progress', ending], ['blocked']],
            step.span,
          );
    for (const [index, toStatus] of moves.entries()) {
      await pick(candidates, step.b).request('POST', path, {
        toStatus,
        note: pick(['Road closed', 'Car parked, no access'], step.a),
        version: seen.version,
        at: iso(madeAt(step) + index * (step.span % 60) * MINUTE_MS),
        ...pick([CENTRE, { lat: 24.79, lng: 46.69 }, {}], step.a),
      });
    }
  };

  const shiftAction = kind => step =>
    pick(workers, step.a).post(`/shifts/${kind}`, { at: iso(madeAt(step)) });

  const actions = {
    create,
    work,
    reassign: ({ a, b }) =>
      operator.request('PATCH', recentTask(a), pick(holders, b)),
    edit: ({ a, b, span }) =>
      operator.request('PATCH', recentTask(a), {
        serviceType: pick(SERVICES, b),
        dueAt: iso(now + (span - 200) * MINUTE_MS),
      }),
    cancel: ({ a }) => operator.request('DELETE', recentTask(a)),
    changeTeam: async ({ a, b }) => {
      const { user } = pick(workers, a);
      user.teamId = pick([...teams, { id: null }], b).id;
      await admin.patch(`/users/${user.id}`, { teamId: user.teamId });
      memberships.push({ userId: user.id, teamId: user.teamId, since: now });
    },
    startShift: shiftAction('start'),
    endShift: shiftAction('end'),
    correctShift: async ({ a, b, span }) => {
      const shift = pick((await operator.get('/shifts')).items, a);
      if (!shift) return;
      const start = Date.parse(shift.startedAt) - (b % 300) * MINUTE_MS;
      await operator.request('PATCH', `/shifts/${shift.id}`, {
        startedAt: iso(start),
        endedAt: iso(start + span * MINUTE_MS),
        reason: 'Checked at the gate',
      });
    },
  };

  await create(steps[0]);
  await Promise.all(workers.map(worker => worker.post('/shifts/start')));
  for (const step of steps) {
    now += step.after * MINUTE_MS;
    server.clock.set(now);
    await actions[step.kind](step);
  }

  const tasks = await Promise.all(
    taskIds.map(async id => ({
      ...(await operator.get(`/tasks/${id}`)),
      events: (await operator.get(`/tasks/${id}/events?limit=1000`)).items,
    })),
  );
  return { org, teams, zones, workers, memberships, tasks };
};
