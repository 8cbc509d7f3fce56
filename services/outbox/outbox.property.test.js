// A worker's day at random, through a bad network and beside a busy supervisor.
// OUTBOX_SEEDS sets how many seeds run, and OUTBOX_FIRST_SEED where they begin.
import fc from 'fast-check';
import { saveCacheNow } from '../cache/savedCache';
import { retryRequested } from '../live/connectionSlice';
import { eventually, faults, network, newOrganisation } from '../testing';
import { isWaiting, moveTask, sendDraft, tickStop, typeNote } from '.';
import { addRoute, eventsOf, kill, launchWorker } from './testing/workerPhone';

const FIRST_SEED = Number(process.env.OUTBOX_FIRST_SEED ?? 1);
const SEEDS = Array.from(
  { length: Number(process.env.OUTBOX_SEEDS ?? 12) },
  (_, index) => FIRST_SEED + index,
);
const TASKS = 3;
// Fewer than would outlast the tokens of an organisation's clients.
const SEEDS_PER_ORGANISATION = 50;

const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

// The phone gives up, and the request reaches the server all the same, later.
const arriveLate = (day, ms) => forward => {
  day.strays.push(
    pause(ms)
      .then(() => forward())
      .catch(() => {}),
  );
  return faults.dropRequest();
};

const spoil =
  (fault, pattern = /POST \/tasks/) =>
  (day, task, n) =>
    network.intercept(pattern, fault, { times: 1 + (n % 2) });

const onShown = act => (day, task, n) => {
  const shown = day.app.shown(task);
  return shown && act(day.app, shown, n);
};

// The task may be closed by now, and then the supervisor is refused.
const asOperator = (method, path, body) => (day, task, n) => {
  const sent = day.operator.request(
    method,
    `/tasks/${task.id}${path}`,
    body?.(day, n),
  );
  day.strays.push(sent);
  return n % 2 === 0 && sent;
};

const NEXT_STATUS = {
  assigned: 'in_progress',
  blocked: 'in_progress',
  in_progress: 'done',
};

/** Each step, with how often it comes up. */
const STEPS = {
  advance: [
    8,
    onShown((app, task) =>
      app.dispatch(moveTask(task, NEXT_STATUS[task.status])),
    ),
  ],
  block: [
    4,
    onShown((app, task) =>
      app.dispatch(moveTask(task, 'blocked', 'Road closed')),
    ),
  ],
  tick: [
    3,
    onShown((app, task, n) => {
      const stop = task.stops[n % 2];
      return stop && app.dispatch(tickStop(task, stop, !stop.doneAt));
    }),
  ],
  note: [
    3,
    onShown(async (app, task, n) => {
      await app.dispatch(typeNote(task.id, `Note ${n}`));
      await app.dispatch(sendDraft(task));
    }),
  ],
  photo: [
    2,
    onShown(async (app, task) => {
      await app.attach(task);
      await app.dispatch(sendDraft(task));
    }),
  ],

  offline: [2, (day, task, n) => network.goOffline({ silently: n % 2 === 0 })],
  online: [4, (day, task, n) => network.goOnline({ silently: n % 4 === 0 })],
  dropRequest: [1, spoil(faults.dropRequest)],
  loseReply: [3, spoil(faults.loseReply)],
  portal: [1, spoil(faults.portal)],
  serverError: [1, spoil(faults.serverError)],
  loseFeed: [1, spoil(faults.loseReply, /GET \/(changes|my-tasks)/)],
  loseRefresh: [1, spoil(faults.loseReply, /POST \/auth\/refresh/)],
  arriveLate: [
    2,
    (day, task, n) => network.intercept(/POST \/tasks/, arriveLate(day, n)),
  ],
  expireToken: [
    2,
    day =>
      day.app.dispatch((dispatch, getState, runtime) => {
        runtime.tokens = { ...runtime.tokens, accessToken: 'expired' };
      }),
  ],
  restart: [
    2,
    async day => {
      await kill(day.app);
      day.app = await launchWorker();
    },
  ],
  saveCache: [1, day => day.app.dispatch(saveCacheNow())],
  wait: [
    6,
    (day, task, n) => {
      day.app.dispatch(retryRequested());
      return pause(n);
    },
  ],

  edit: [2, asOperator('PATCH', '', (day, n) => ({ title: `Title ${n}` }))],
  takeAway: [
    1,
    asOperator('PATCH', '', day => ({ assigneeUserId: day.operator.user.id })),
  ],
  giveBack: [
    1,
    asOperator('PATCH', '', day => ({ assigneeTeamId: day.team.id })),
  ],
  operatorStarts: [
    1,
    asOperator('POST', '/events', () => ({ toStatus: 'in_progress' })),
  ],
  operatorBlocks: [
    1,
    asOperator('POST', '/events', () => ({
      toStatus: 'blocked',
      note: 'Gate locked',
    })),
  ],
  cancel: [1, asOperator('DELETE', '')],
};

const script = fc.array(
  fc.tuple(
    fc.oneof(
      ...Object.entries(STEPS).map(([name, [weight]]) => ({
        weight,
        arbitrary: fc.constant(name),
      })),
    ),
    fc.nat(TASKS - 1),
    fc.nat(60),
  ),
  { minLength: 25, maxLength: 50, size: 'max' },
);

let org;
let route;

/** A team of its own gives each seed an empty day. */
const beginDay = async seed => {
  if ((seed - FIRST_SEED) % SEEDS_PER_ORGANISATION === 0 || !org) {
    org = await newOrganisation();
    route = await addRoute(org, ['A-1', 'A-2']);
  }
  const team = await org.add.team();
  await org.admin.patch(`/users/${org.worker.user.id}`, { teamId: team.id });
  const tasks = await Promise.all(
    Array.from({ length: TASKS }, (_, index) =>
      org.add.task({
        assigneeTeamId: team.id,
        routeId: index > 0 ? route.id : null,
      }),
    ),
  );
  const app = await launchWorker({ as: org.worker });
  await app.dispatch(saveCacheNow());
  return { app, team, tasks, operator: org.operator, strays: [] };
};

const byId = (a, b) => a.id.localeCompare(b.id);
const essence = ({ id, kind, toStatus, note }) => [
  id,
  kind === 'move' ? toStatus : kind,
  note ?? null,
];

test.each(SEEDS)('seed %i loses, doubles and reorders nothing', async seed => {
  const [steps] = fc.sample(fc.noBias(script), { seed, numRuns: 1 });
  const day = await beginDay(seed);
  const made = new Map();
  for (const [name, index, n] of steps) {
    await STEPS[name][1](day, day.tasks[index], n);
    for (const { id, kind, taskId, body } of day.app.actions())
      made.set(id, { ...body, id, kind, taskId });
  }

  const { app } = day;
  network.reset();
  network.goOnline();
  await eventually(() => {
    app.dispatch(retryRequested());
    expect(app.actions().filter(isWaiting)).toEqual([]);
  });
  await Promise.all(day.strays);

  // The worker only did what the screen offered, so nothing may be refused.
  expect(app.actions().filter(entry => entry.error)).toEqual([]);
  const stateOf = new Map(app.actions().map(entry => [entry.id, entry.state]));
  for (const task of day.tasks) {
    const events = (await eventsOf(org.operator, task)).filter(
      event => event.userId === org.worker.user.id,
    );
    const actions = [...made.values()].filter(
      action => action.taskId === task.id,
    );
    for (const photos of [true, false]) {
      const inLane = list =>
        list.filter(({ kind }) => (kind === 'photo') === photos).map(essence);
      expect(inLane(events)).toEqual(inLane(actions));
    }
    for (const { id, applied } of events)
      expect(stateOf.get(id) !== 'notApplied').toBe(applied);
  }

  const { items } = await org.worker.get('/my-tasks');
  app.dispatch(retryRequested());
  await eventually(() =>
    expect(
      app
        .tasks()
        .map(({ unsent, needsAttention, ...task }) => task)
        .sort(byId),
    ).toEqual(items.sort(byId)),
  );
});
