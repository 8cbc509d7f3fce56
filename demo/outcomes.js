import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { siteCheckOf } from '../domain/taskMoves.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time.js';
import { givenRows } from '../server/db/fragments.js';
import { BLOCK_REASONS, CANCEL_REASON } from './names.js';
import { between, oneOf, random } from './random.js';

const TYPICAL_MINUTES = {
  collection: 25,
  cleaning: 70,
  maintenance: 35,
  inspection: 20,
  repair: 50,
};
const ROUTE_MINUTES = 170;
const NEGLECTED_SHARE = 0.42;

const EVENT_TYPES = {
  taskId: 'uuid',
  step: 'int',
  userId: 'uuid',
  fromStatus: 'text',
  toStatus: 'text',
  note: 'text',
  distanceM: 'int',
  siteCheck: 'text',
  at: 'timestamptz',
};

/** The moves that a task went through, whether or not their time has come. */
const movesOf = (
  task,
  { crew, start, present },
  { say, operator, now },
  neglected,
) => {
  const due = Date.parse(task.dueAt);
  const userId = task.assigneeUserId ?? oneOf(present).id;
  if (random() < (neglected ? NEGLECTED_SHARE : crew.missed)) {
    const givenUp = !neglected && due < now - 10 * DAY_MS;
    if (!givenUp && random() < 0.2) {
      const note = say(oneOf(BLOCK_REASONS));
      return [{ toStatus: 'blocked', ms: start + HOUR_MS, userId, note }];
    }
    return givenUp
      ? [
          {
            toStatus: 'cancelled',
            ms: due + DAY_MS,
            userId: operator.id,
            note: say(CANCEL_REASON),
          },
        ]
      : [];
  }
  const length =
    (task.routeId ? ROUTE_MINUTES : TYPICAL_MINUTES[task.serviceType]) *
    crew.pace *
    between(0.7, 1.3) *
    MINUTE_MS;
  const end =
    random() < crew.late
      ? due + between(5, 40) * MINUTE_MS
      : between(Math.min(start + length, due), due);
  const began = Math.max(start, end - length);
  const distanceM = Math.round(
    random() < crew.offSite ? between(130, 900) : between(3, 60),
  );
  const located = (task.containerId ?? task.facilityId) && random() < 0.95;
  const block = [
    {
      toStatus: 'blocked',
      ms: began + (end - began) * 0.2,
      note: say(oneOf(BLOCK_REASONS)),
    },
    { toStatus: 'in_progress', ms: began + (end - began) * 0.6 },
  ];
  return [
    { toStatus: 'in_progress', ms: began },
    ...(random() < crew.late / 3 ? block : []),
    { toStatus: 'done', ms: end, distanceM: located ? distanceM : null },
  ].map(move => ({ ...move, userId }));
};

const storeMoves = async (tx, events) => {
  await tx.run(sql`
    with moves as (select * from ${givenRows(events, EVENT_TYPES)}),
    stored as (
      insert into task_events (task_id, position, id, kind, user_id, from_status, to_status, note,
        assignee_user_id, assignee_team_id, version, distance_m, at, received_at)
      select task_id, step + 1, gen_random_uuid(), 'move', user_id, from_status, to_status, note,
        assignee_user_id, assignee_team_id, step + 1, distance_m, at, at
      from moves join tasks on tasks.id = task_id
    )
    update tasks set status = to_status, version = step + 1, updated_at = at,
      blocked_reason = case to_status when 'blocked' then note end,
      cancelled_at = case to_status when 'cancelled' then at end,
      cancel_cause = case to_status when 'cancelled' then 'operator' end,
      completed_at = case to_status when 'done' then at end,
      completed_by = case to_status when 'done' then user_id end,
      completed_team_id = case to_status when 'done' then team_at(user_id, at) end,
      site_check = case to_status when 'done' then latest.site_check end, site_distance_m = distance_m
    from (select distinct on (task_id) * from moves order by task_id, step desc) latest where id = task_id`);
  await tx.run(sql`
    update task_stops set done_at = completed_at, done_by = completed_by
    from tasks where tasks.id = task_id and status = 'done'`);
};

const storeShifts = (tx, workingDays) => {
  const shifts = workingDays
    .flatMap(({ start, end, present, crew }) =>
      present.map(member => ({
        id: randomUUID(),
        userId: member.id,
        startedAt: new Date(start - between(1, 20) * MINUTE_MS),
        endedAt: new Date(end + between(0.1, 0.3 + crew.late * 2) * HOUR_MS),
      })),
    )
    .filter(shift => shift.startedAt < tx.now);
  return tx.run(sql`
    insert into shifts (id, user_id, started_at, ended_at)
    select id, user_id, started_at, case when ended_at < app_now() then ended_at end
    from ${givenRows(shifts, { id: 'uuid', userId: 'uuid', startedAt: 'timestamptz', endedAt: 'timestamptz' })}`);
};

/** Writes, in bulk, what became of every task up to now, and the shifts in which it happened. */
export const storeOutcomes = async (
  tx,
  demo,
  workingDays,
  neglectedContractId,
) => {
  const byZoneAndDay = new Map(
    workingDays.map(each => [`${each.crew.zone.id} ${each.day}`, each]),
  );
  const tasks = await tx.rows(sql`
    select id, service_type, zone_id, container_id, facility_id, route_id, assignee_user_id, contract_id, due_at,
      (created_at at time zone ${demo.timeZone})::date as day
    from tasks order by due_at, title`);
  const events = tasks.flatMap(task =>
    movesOf(
      task,
      byZoneAndDay.get(`${task.zoneId} ${task.day}`),
      { ...demo, now: tx.now },
      task.contractId === neglectedContractId,
    )
      .filter(move => move.ms < tx.now)
      .map((move, index, moves) => ({
        ...move,
        taskId: task.id,
        step: index + 1,
        at: new Date(move.ms),
        fromStatus: moves[index - 1]?.toStatus ?? 'assigned',
        siteCheck: siteCheckOf(move.distanceM),
      })),
  );
  await storeMoves(tx, events);
  await storeShifts(tx, workingDays);
};
