import * as z from 'zod';
import { earlierDay, laterDay } from '../../domain/schedule.js';
import {
  contractInput,
  generationInput,
  renewalInput,
} from '../../domain/schemas/contracts.js';
import { addDays } from '../../domain/time.js';
import { CONTRACT_STATUSES } from '../../domain/vocabulary.js';
import { parse, Problem } from '../http/Problem.js';
import { STAFF } from '../http/roles.js';
import { out, pageOf } from '../http/wire.js';
import { resourceRoutes } from '../records/resourceRoutes.js';
import { changePlan, lockPlan } from './changePlan.js';
import { contracts } from './contracts.js';
import { generate } from './generate.js';
import { seasonsBetween } from './hijri.js';
import { recordHistory } from './history.js';
import { copyLines } from './serviceLines.js';
import { previewRecord, previewStatus } from './statusPreview.js';

const MAX_TASKS_AT_ONCE = 50_000;
const SEASONS_AHEAD_DAYS = 730;

const generateChosenDays = async ({ tx, params, body: { from, to } }) => {
  const plan = await lockPlan(tx, params.id);
  if (plan.status !== 'active') throw new Problem(409, 'contract_not_active');
  const created = await generate(tx, [plan], from, to, MAX_TASKS_AT_ONCE);
  if (created > 0)
    await recordHistory(tx, plan.id, 'generated', { from, to, created });
  return { created };
};

const renew = async ({ tx, params, body }) => {
  const old = await contracts.lock(tx, params.id);
  const values = parse(contractInput, {
    ...old,
    ...body,
    valueHalalas: body.valueHalalas ?? old.valueHalalas,
    status: 'draft',
  });
  const { id, number } = await contracts.create(tx, {
    ...values,
    renewedFromId: old.id,
  });
  await copyLines(tx, old.id, id);
  const details = { from: old.number, to: number };
  await recordHistory(tx, old.id, 'renewed', details);
  await recordHistory(tx, id, 'renewed', details);
  return contracts.read(tx, id);
};

const listSeasons = async ({ tx, params }) => {
  const { startDate, endDate } = await contracts.read(tx, params.id);
  const from = laterDay(startDate, tx.today);
  const to = earlierDay(endDate, addDays(from, SEASONS_AHEAD_DAYS));
  const seasons = from <= to ? seasonsBetween(from, to) : [];
  return {
    items: seasons.map(season => ({
      ...season,
      label: tx.t(`season.${season.key}`, { year: season.year }),
    })),
    nextCursor: null,
  };
};

export const contractRoutes = [
  ...resourceRoutes(contracts, {
    update: {
      summary: 'Change a contract, or activate, suspend or end it',
      handler: ({ tx, params, body }) =>
        changePlan(tx, params.id, () => contracts.update(tx, params.id, body)),
    },
    remove: { summary: 'Delete a contract that has no tasks' },
  }),
  {
    method: 'GET',
    url: '/contracts/:id/status-preview',
    summary: 'What activating, suspending or ending a contract would do',
    roles: STAFF,
    query: z.object({ status: z.enum(CONTRACT_STATUSES) }),
    response: previewRecord,
    handler: ({ tx, params, query }) =>
      previewStatus(tx, params.id, query.status),
  },
  {
    method: 'POST',
    url: '/contracts/:id/generate',
    summary: "Generate the tasks of chosen days within a contract's term",
    roles: STAFF,
    body: generationInput,
    response: z.object({ created: out.number }),
    handler: generateChosenDays,
  },
  {
    method: 'POST',
    url: '/contracts/:id/renew',
    summary:
      'Copy a contract, its links and its lines to a draft for a new term',
    roles: STAFF,
    status: 201,
    body: renewalInput,
    response: contracts.record,
    handler: renew,
  },
  {
    method: 'GET',
    url: '/contracts/:id/seasons',
    summary:
      "List Ramadan and the Eids in a contract's next two years, by Umm al-Qura",
    roles: STAFF,
    response: pageOf(
      z.object({
        key: z.enum(['ramadan', 'eid_al_fitr', 'eid_al_adha']),
        year: out.number,
        label: out.text,
        from: out.day,
        to: out.day,
        action: out.text,
      }),
    ),
    handler: listSeasons,
  },
];
