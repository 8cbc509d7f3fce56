import { sql } from 'kysely';
import * as z from 'zod';
import { day } from '../../domain/schemas/fields.js';
import { lookUp } from '../db/fragments.js';
import { csvReply, formatQuery } from '../http/csv.js';
import { notFound } from '../http/Problem.js';
import { EVERYONE, isWorker, STAFF } from '../http/roles.js';
import { readAttendance, readTimeline } from './attendance.js';
import { readBlockReasons, readServiceSplit } from './breakdowns.js';
import { workforceColumns } from './csvColumns.js';
import { readSummary, readWorkforce, readWorkforceTable } from './table.js';
import {
  followSettings,
  followShifts,
  followTasks,
  rebuildFigures,
} from './upkeep.js';
import * as wire from './wire.js';

const readTable = async ({ transact, t, query, reply }) => {
  if (query.format === 'json') return readWorkforce(transact, query);
  const { workers, teams } = await transact(tx =>
    readWorkforceTable(tx, query),
  );
  return csvReply(reply, {
    fileName: `workforce-${query.by}s-${query.from}-${query.to}`,
    columns: workforceColumns(t, query.by),
    batches: [query.by === 'team' ? teams : workers],
  });
};

const WORKER = {
  noun: 'worker',
  roles: EVERYONE,
  key: 'userId',
  reply: wire.workerReply,
  find: (tx, id) =>
    (!isWorker(tx.user) || id === tx.user.id) &&
    tx.row(sql`
      select id, name, role, active, team_id, ${sql.raw(lookUp('teams', 'name', 'u.team_id'))} as team_name
      from users u where id = ${id}`),
  summarise: readSummary,
};

const TEAM = {
  noun: 'team',
  roles: STAFF,
  key: 'teamId',
  reply: wire.teamReply,
  find: (tx, id) => tx.row(sql`select id, name from teams where id = ${id}`),
  summarise: async (transact, scope) => {
    const { workers, ...summary } = await readWorkforce(transact, scope);
    return { ...summary, members: workers };
  },
};

const pageRoutes = ({ noun, roles, key, reply, find, summarise }) => {
  const route = (path, read, details) => ({
    method: 'GET',
    url: `/workforce/${noun}s/:id${path}`,
    roles,
    ...details,
    handler: async ({ tx, params, query }) => {
      const subject = await find(tx, params.id);
      if (!subject) throw notFound();
      return {
        ...subject,
        ...(await read(tx, { ...query, [key]: subject.id })),
      };
    },
  });
  const readPage = async (tx, scope) => {
    const [summary, byServiceType, blockReasons] = await Promise.all([
      summarise(work => work(tx), scope),
      readServiceSplit(tx, scope),
      readBlockReasons(tx, scope),
    ]);
    return { ...summary, byServiceType, blockReasons };
  };
  return [
    route('', readPage, {
      summary: `Read one ${noun}'s figures`,
      query: wire.rangeQuery(wire.scopeFilters),
      response: reply,
    }),
    route('/attendance', readAttendance, {
      summary: `Read one ${noun}'s shifts, day by day`,
      query: wire.rangeQuery(),
      response: wire.attendanceReply,
    }),
    route('/timeline', readTimeline, {
      summary: `Read one ${noun}'s shifts and work on a day`,
      query: z.object({ day }),
      response: wire.timelineReply,
    }),
  ];
};

export default {
  routes: [
    {
      method: 'GET',
      url: '/workforce',
      summary: 'Read the figures of every worker and team',
      roles: STAFF,
      ownTransactions: true,
      query: wire.rangeQuery({
        ...wire.tableFilters,
        ...formatQuery,
        by: z
          .enum(['worker', 'team'])
          .default('worker')
          .describe('The rows of the CSV'),
      }),
      response: wire.workforceReply,
      handler: readTable,
    },
    ...pageRoutes(WORKER),
    ...pageRoutes(TEAM),
  ],
  listeners: {
    tasksChanged: followTasks,
    shiftsChanged: followShifts,
    settingsChanged: followSettings,
    historyImported: rebuildFigures,
  },
};
