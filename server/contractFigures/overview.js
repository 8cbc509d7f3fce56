import { sql } from 'kysely';
import { CONTRACT_STATUSES } from '../../domain/vocabulary.js';
import { contracts } from '../contracts/contracts.js';
import { numberedPage } from '../http/paging.js';
import { figuresOf, HEADING_COLUMNS, isRecentMiss } from './figures.js';

const STATUS_ORDER = ['active', 'suspended', 'draft', 'ended'];

// No finished history is read: the tallies count all of a contract's tasks, and
// those of later days are taken away.
const readContracts = (tx, q) =>
  tx.rows(sql`
    select c.*, ever.planned - later.planned as planned, ever.done - later.done as done,
      (select count(*) from tasks r where r.contract_id = c.id and ${isRecentMiss(tx)}) as recently_missed
    from (select ${HEADING_COLUMNS}, r.start_date, r.end_date from contracts r where ${contracts.matching(tx, { q })}) c,
      lateral (
        select coalesce(sum(tasks), 0) as planned, coalesce(sum(tasks) filter (where status = 'done'), 0) as done
        from task_tallies where scope = 'contract ' || c.id and status <> 'cancelled') ever,
      lateral (
        select count(*) as planned, count(*) filter (where status = 'done') as done
        from tasks where contract_id = c.id and contract_day > ${tx.today} and status <> 'cancelled') later
    order by c.number, c.id`);

const mostUrgentFirst = (a, b) =>
  b.atRisk - a.atRisk ||
  STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status) ||
  b.recentlyMissed - a.recentlyMissed;

/** The order depends on every contract's figures, so each page works them all out. */
export const readOverview = async (tx, { q, status, ...page }) => {
  const { today } = tx;
  const all = await readContracts(tx, q);
  const shown = all
    .filter(each => !status || status.includes(each.status))
    .map(each => ({ ...each, ...figuresOf(each, each, today) }))
    .sort(mostUrgentFirst);
  return {
    ...numberedPage(shown, page),
    atRiskCount: shown.filter(each => each.atRisk).length,
    countsByStatus: Object.fromEntries(
      CONTRACT_STATUSES.map(name => [
        name,
        all.filter(each => each.status === name).length,
      ]),
    ),
  };
};
