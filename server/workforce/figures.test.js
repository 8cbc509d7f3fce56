import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { HOUR_MS, MINUTE_MS } from '../../domain/time.js';
import { tasksBehind } from '../../domain/workforceTasks.js';
import { startTestServer } from '../testing/harness.js';
import { histories, playHistory, SERVICES } from './testing/playHistory.js';

const UTC_OFFSETS = { 'Asia/Riyadh': '+03:00', 'Asia/Kathmandu': '+05:45' };
const ms = Date.parse;
const percent = (part, whole) =>
  whole ? Math.round((100 * part) / whole) : null;

/** The figures straight from their definitions, walking the range minute by minute. */
const naively = ({ tasks, shifts, memberships }, scope, now, timeZone) => {
  const start = ms(`${scope.from}T00:00${UTC_OFFSETS[timeZone]}`);
  const end = ms(`${scope.to}T24:00${UTC_OFFSETS[timeZone]}`);
  const inRange = moment => moment >= start && moment < end;
  const teamAt = (userId, moment) =>
    memberships.findLast(m => m.userId === userId && m.since <= moment)?.teamId;
  const shiftAt = (userId, moment) =>
    shifts.find(
      shift =>
        shift.userId === userId &&
        ms(shift.startedAt) <= moment &&
        (!shift.endedAt || moment < ms(shift.endedAt)),
    );
  const userIds = [...new Set(memberships.map(m => m.userId))];
  const marks = [];
  const mark = (kind, userId, teamId, task, amount = 1) =>
    marks.push({ kind, userId, teamId, taskId: task?.id, amount });

  const stretches = [];
  for (const task of tasks) {
    if (scope.zoneId && task.zoneId !== scope.zoneId) continue;
    if (scope.serviceType && task.serviceType !== scope.serviceType) continue;
    const stored = task.events.filter(e => e.kind === 'move' && e.applied);
    const moves = stored.toSorted((a, b) => ms(a.at) - ms(b.at));
    const handovers = task.events.filter(event => event.kind === 'assign');
    const statusAt = moment =>
      moves.findLast(move => ms(move.at) <= moment)?.toStatus;

    for (const [index, move] of moves.entries()) {
      const from = ms(move.at);
      const teamId = teamAt(move.userId, from);
      if (move.toStatus === 'blocked' && inRange(from))
        mark('blocks', move.userId, teamId, task);
      if (move.toStatus !== 'in_progress') continue;
      const last = stored.at(-1);
      let to = Infinity;
      if (moves[index + 1]) to = ms(moves[index + 1].at);
      else if (task.status !== 'in_progress')
        to = last.userId === move.userId ? from : ms(last.receivedAt);
      to = Math.min(to, from + 12 * HOUR_MS);
      stretches.push({ userId: move.userId, teamId, from, to });
    }

    const done = ms(task.completedAt);
    const due = ms(task.dueAt);
    if (inRange(done)) {
      const userId = task.completedBy;
      const teamId = teamAt(userId, done);
      mark('completed', userId, teamId, task);
      mark(done <= due ? 'on_time' : 'late', userId, teamId, task);
      mark(task.siteCheck, userId, teamId, task);
      for (let minute = ms(task.createdAt); minute < done; minute += MINUTE_MS)
        if (statusAt(minute) === 'in_progress')
          mark('work', userId, teamId, task, 60);
      const given = handovers.findLast(
        event =>
          event.assigneeUserId === userId ||
          (teamId && event.assigneeTeamId === teamId),
      );
      for (const mate of given?.assigneeTeamId ? userIds : []) {
        if (mate !== userId && teamAt(mate, done) === teamId)
          if (shiftAt(mate, done)) mark('crew', mate, teamId, task);
      }
    }

    const held = handovers.findLast(e => ms(e.at) <= due) ?? handovers[0];
    const cancelled = moves.find(move => move.toStatus === 'cancelled');
    const stillWanted = due < (cancelled ? ms(cancelled.at) : now);
    if (held && task.status !== 'done' && inRange(due) && stillWanted) {
      const userId = held.assigneeUserId;
      const teamId =
        held.assigneeTeamId ?? teamAt(userId, Math.max(due, ms(held.at)));
      const stood = stored.findLast(move => ms(move.at) <= due)?.toStatus;
      const kind = stood === 'blocked' ? 'blocked' : 'missed';
      mark(kind, userId, teamId, task);
    }
  }

  stretches.sort((a, b) => a.from - b.from);
  for (let minute = start; minute < Math.min(end, now); minute += MINUTE_MS) {
    for (const userId of userIds) {
      const stretch = stretches.find(
        each =>
          each.userId === userId && each.from <= minute && minute < each.to,
      );
      if (stretch) mark('active', userId, stretch.teamId, null, 60);
      const shift = shiftAt(userId, minute);
      if (!shift) continue;
      const teamId = teamAt(userId, ms(shift.startedAt));
      mark('shift', userId, teamId, null, 60);
      if (stretch) mark('shift_active', userId, teamId, null, 60);
    }
  }

  return ({ userId, teamId = scope.teamId }) => {
    const of = kind =>
      marks.filter(
        each =>
          each.kind === kind &&
          (!userId || each.userId === userId) &&
          (!teamId || each.teamId === teamId),
      );
    const sum = kind => of(kind).reduce((total, m) => total + m.amount, 0);
    const ridesAlong = userId && sum('crew') > 0 && sum('active') === 0;
    return {
      taskIds: kind => [...new Set(of(kind).map(each => each.taskId))].sort(),
      figures: {
        tasksCompleted: sum('completed'),
        onTimePct: percent(sum('on_time'), sum('completed')),
        avgCompletionS: sum('completed')
          ? Math.round(sum('work') / sum('completed'))
          : null,
        activeS: sum('active'),
        shiftS: sum('shift'),
        activeSharePct:
          ridesAlong || scope.zoneId || scope.serviceType
            ? null
            : percent(sum('shift_active'), sum('shift')),
        onSitePct: percent(sum('on_site'), sum('on_site') + sum('off_site')),
        missed: sum('missed'),
        blocked: sum('blocked'),
        crewTasks: userId ? sum('crew') : null,
      },
    };
  };
};

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

const WHOLE = { from: '2027-02-26', to: '2027-03-06' };
const SETS = ['completed', 'late', 'missed', 'blocked', 'blocks'];
const query = fields => new URLSearchParams(fields);

test('random histories give the figures that a naive calculation does', async () => {
  const exercised = new Set();
  const check = async steps => {
    const world = await playHistory(server, steps);
    const { org, teams, zones, workers } = world;
    world.memberships.unshift({ userId: org.worker.user.id, since: 0 });
    let timeZone = 'Asia/Riyadh';

    const expect = async scope => {
      world.shifts = (await org.operator.get('/shifts?limit=1000')).items;
      return naively(world, scope, server.clock.now().getTime(), timeZone);
    };
    const compare = async scope => {
      const expected = await expect(scope);
      const reply = await org.operator.get(`/workforce?${query(scope)}`);
      const rows = [
        [reply.totals, {}],
        ...reply.workers.map(row => [row, { userId: row.id }]),
        ...reply.teams.map(row => [row, { teamId: row.id }]),
      ];
      for (const [row, who] of rows) {
        const { figures } = expected(who);
        assert.deepEqual(row, { ...row, ...figures }, JSON.stringify(scope));
        for (const name of Object.keys(figures))
          if (figures[name]) exercised.add(name);
      }
      const byDay = field => reply.trend.reduce((n, day) => n + day[field], 0);
      for (const field of ['tasksCompleted', 'missed', 'activeS'])
        assert.equal(byDay(field), reply.totals[field]);
      if (!scope.teamId) assert.equal(reply.workers.length, workers.length);
      return reply;
    };

    await compare(WHOLE);
    const first = await compare({ from: '2027-02-27', to: '2027-02-27' });
    const second = await compare({ from: '2027-02-28', to: '2027-02-28' });
    assert.deepEqual(second.previous, { ...second.previous, ...first.totals });
    await compare({ ...WHOLE, teamId: teams[0].id });
    await compare({ ...WHOLE, zoneId: zones[0].id });
    await compare({ ...WHOLE, serviceType: SERVICES[0], teamId: teams[1].id });

    const expected = await expect(WHOLE);
    for (const [who, sets] of [
      [{ userId: workers[0].user.id }, [...SETS, 'crew']],
      [{ teamId: teams[0].id }, SETS],
    ]) {
      for (const set of sets) {
        const filters = query(tasksBehind(set, { ...WHOLE, ...who }));
        const { items } = await org.operator.get(`/tasks?${filters}`);
        const ids = items.map(task => task.id).sort();
        assert.deepEqual(ids, expected(who).taskIds(set), set);
      }
    }

    // Time alone ends stretches and shifts and makes tasks missed.
    server.clock.advance(13 * HOUR_MS);
    await compare(WHOLE);
    timeZone = 'Asia/Kathmandu';
    await org.admin.patch('/settings', { timeZone });
    await compare({ from: '2027-02-27', to: '2027-02-27' });
    await org.transact(tx => tx.announce('historyImported'));
    await compare(WHOLE);
  };

  await fc.assert(fc.asyncProperty(histories, check), {
    seed: Number(process.env.SEED ?? 2027),
    numRuns: Number(process.env.RUNS ?? 3),
    unbiased: true,
    endOnFailure: true,
    reporter: ({ failed, errorInstance }) => {
      if (failed) throw errorInstance;
    },
  });
  assert.equal(exercised.size, 10, 'every figure was above zero somewhere');
});
