import { sql } from 'kysely';
import {
  completionPct,
  progressOf,
  RECENT_DAYS,
} from '../../domain/contractProgress.js';
import { addDays } from '../../domain/time.js';
import { CONTRACT_STATUSES, SERVICE_TYPES } from '../../domain/vocabulary.js';
import { contracts } from '../contracts/contracts.js';
import { IS_OVERDUE } from '../tasks/filters.js';

const STATUS_ORDER = ['active', 'suspended', 'draft', 'ended'];
const recentFrom = tx => addDays(tx.today, 1 - RECENT_DAYS);

const countTasks = (tx, contractIds) =>
  tx.rows(sql`
    select r.contract_id, r.service_type, count(*) as planned,
      count(*) filter (where r.status = 'done') as done,
      count(*) filter (where ${IS_OVERDUE} and r.contract_day >= ${recentFrom(tx)}) as missed
    from tasks r
    where r.contract_id = any(${contractIds}) and r.contract_day <= ${tx.today} and r.status <> 'cancelled'
    group by 1, 2`);

const figuresOf = (tx, contract, counts) => {
  const own = counts.filter(row => row.contractId === contract.id);
  const [done, planned, missed] = ['done', 'planned', 'missed'].map(field =>
    own.reduce((sum, row) => sum + row[field], 0),
  );
  return {
    ...progressOf(contract, { done, planned }, tx.today),
    done,
    planned,
    incompleteCount: planned - done,
    recentlyMissed: missed,
  };
};

export const readDashboard = async (tx, id) => {
  const contract = await contracts.read(tx, id);
  const counts = await countTasks(tx, [id]);
  return {
    ...figuresOf(tx, contract, counts),
    today: tx.today,
    recentFrom: recentFrom(tx),
    linked: {
      zones: contract.zoneIds.length,
      facilities: contract.facilityIds.length,
      containers: contract.containerIds.length,
      routes: contract.routeIds.length,
    },
    byServiceType: SERVICE_TYPES.flatMap(type =>
      counts.filter(row => row.serviceType === type),
    ).map(({ serviceType, done, planned }) => ({
      serviceType,
      done,
      planned,
      pct: completionPct(done, planned),
    })),
  };
};

const mostUrgentFirst = (a, b) =>
  b.atRisk - a.atRisk ||
  STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status) ||
  b.recentlyMissed - a.recentlyMissed;

const listAll = async (tx, q) => {
  const all = [];
  let cursor;
  do {
    const page = await contracts.list(tx, { q, cursor, limit: 1000 });
    all.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return all;
};

/** The order depends on every contract's figures, so the overview is one page. */
export const readOverview = async (tx, { q, status }) => {
  const all = await listAll(tx, q);
  const shown = all.filter(each => !status || status.includes(each.status));
  const counts = await countTasks(
    tx,
    shown.map(each => each.id),
  );
  return {
    countsByStatus: Object.fromEntries(
      CONTRACT_STATUSES.map(name => [
        name,
        all.filter(each => each.status === name).length,
      ]),
    ),
    items: shown
      .map(each => ({
        id: each.id,
        number: each.number,
        status: each.status,
        beneficiaryName: each.beneficiaryName,
        ...figuresOf(tx, each, counts),
      }))
      .sort(mostUrgentFirst),
    nextCursor: null,
  };
};
