import * as z from 'zod';
import { checkDayRange, day, id } from '../../domain/schemas/fields.js';
import { ROLES, SERVICE_TYPES } from '../../domain/vocabulary.js';
import { FIGURES } from '../../domain/workforce.js';
import { out } from '../http/wire.js';
import { shifts } from '../shifts/shifts.js';

const SORTS = ['name', ...FIGURES].flatMap(field => [field, `-${field}`]);

export const rangeQuery = (fields = {}) =>
  z.object({ from: day, to: day, ...fields }).superRefine(checkDayRange);

export const scopeFilters = {
  zoneId: id.optional(),
  contractId: id.optional(),
  serviceType: z.enum(SERVICE_TYPES).optional(),
  teamId: id.optional().describe('Only work done while in this team'),
};

/** What narrows and orders the table, besides `from` and `to`. */
export const tableFilters = {
  ...scopeFilters,
  q: z.string().trim().max(200).optional(),
  sort: z.enum(SORTS).optional(),
};

const maybeNumber = out.number.nullable();

const figures = {
  tasksCompleted: out.number,
  tasksOnTime: out.number,
  tasksOnSite: out.number,
  tasksOffSite: out.number,
  onTimePct: maybeNumber,
  avgCompletionS: maybeNumber,
  activeS: out.number,
  missed: out.number,
  blocked: out.number.describe('Not done, but blocked when it fell due'),
  crewTasks: maybeNumber.describe('For workers only'),
  shiftS: out.number,
  activeSharePct: maybeNumber,
  onSitePct: maybeNumber,
};

const named = { id: out.id, name: out.text };

const person = {
  ...named,
  role: z.enum(ROLES),
  active: out.flag,
  teamId: out.id.nullable(),
  teamName: out.text.nullable(),
};

export const workerRow = z.object({ ...person, ...figures });
export const teamRow = z.object({ ...named, ...figures });

const summary = {
  from: out.day,
  to: out.day,
  totals: z.object(figures),
  previous: z.object({ from: out.day, to: out.day, ...figures }),
  trend: z.array(
    z.object({
      day: out.day,
      tasksCompleted: out.number,
      tasksOnTime: out.number,
      missed: out.number,
      activeS: out.number,
    }),
  ),
};

export const workforceReply = z.object({
  workers: z.array(workerRow),
  teams: z.array(teamRow),
  ...summary,
});

const breakdowns = {
  byServiceType: z.array(
    z.object({
      serviceType: z.enum(SERVICE_TYPES),
      tasksCompleted: out.number,
      medianS: out.number,
      typicalS: out.number.describe("The organisation's median"),
    }),
  ),
  blockReasons: z.array(z.object({ reason: out.text, tasks: out.number })),
};

export const workerReply = z.object({ ...person, ...summary, ...breakdowns });

export const teamReply = z.object({
  ...named,
  ...summary,
  ...breakdowns,
  members: z.array(workerRow),
});

export const attendanceReply = z.object({
  items: z.array(
    z.object({
      day: out.day,
      present: out.number.describe('Workers who started a shift'),
      autoClosed: out.number,
      corrected: out.number,
      shiftS: out.number,
      tasksCompleted: out.number,
    }),
  ),
});

export const timelineReply = z.object({
  crewTasks: maybeNumber,
  lanes: z.array(
    z.object({
      ...named,
      shifts: z.array(shifts.record),
      stretches: z.array(
        z.object({
          taskId: out.id,
          title: out.text,
          serviceType: z.enum(SERVICE_TYPES),
          startedAt: out.instant,
          endedAt: out.instant,
          outcome: out.text.nullable().describe('The status that ended it'),
          late: out.flag,
          capped: out.flag.describe('Stopped counting after 12 hours'),
        }),
      ),
    }),
  ),
});
