import { sql } from 'kysely';
import { plannedLineDays } from '../contracts/plan.js';
import { out } from '../http/wire.js';
import { EVIDENCE, OUTCOME, OUTCOMES } from './taskFilters.js';

const PROOFS = ['proven', 'withPhoto', 'onSite'];
const FIGURES = ['planned', ...OUTCOMES, 'scheduled', 'skipped', ...PROOFS];
const eachFigure = value =>
  Object.fromEntries(FIGURES.map(name => [name, value]));

export const figuresShape = eachFigure(out.number);

export const figureColumns = t =>
  FIGURES.map(name => ({
    heading: t(`statement.${name}`),
    value: row => row[name],
  }));

/** A contract's work in a range by line and outcome, with the days that have no task. */
export const countOutcomes = async (tx, contractId, from, to) => {
  const [counts, withoutTasks] = await Promise.all([
    tx.rows(sql`
      select r.service_line_id, ${OUTCOME} as outcome, count(*) as tasks,
        count(*) filter (where ${EVIDENCE.any}) as proven,
        count(*) filter (where ${EVIDENCE.photo}) as with_photo,
        count(*) filter (where ${EVIDENCE.onSite}) as on_site
      from tasks r
      where r.contract_id = ${contractId} and r.contract_day between ${from} and ${to} group by 1, 2`),
    plannedLineDays(tx, contractId, from, to),
  ]);
  const totals = { skipped: new Map(), scheduled: new Map() };
  for (const { serviceLineId, skipped } of withoutTasks) {
    const byLine = skipped ? totals.skipped : totals.scheduled;
    byLine.set(serviceLineId, (byLine.get(serviceLineId) ?? 0) + 1);
  }
  return [
    ...counts.filter(count => count.outcome),
    ...Object.entries(totals).flatMap(([outcome, byLine]) =>
      [...byLine].map(([serviceLineId, tasks]) => ({
        serviceLineId,
        outcome,
        tasks,
      })),
    ),
  ];
};

export const addUp = counts => {
  const figures = eachFigure(0);
  for (const count of counts) {
    figures.planned += count.tasks;
    figures[count.outcome] += count.tasks;
    for (const proof of PROOFS) figures[proof] += count[proof] ?? 0;
  }
  return figures;
};
