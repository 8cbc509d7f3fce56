import { sql } from 'kysely';
import * as z from 'zod';
import { termEnd } from '../../domain/contractTerm.js';
import { describeLine } from '../../domain/scheduleWords.js';
import { contracts } from '../contracts/contracts.js';
import { linesAsOf, plannedLineDays } from '../contracts/plan.js';
import { csvReply, formatQuery } from '../http/csv.js';
import { STAFF } from '../http/roles.js';
import { out } from '../http/wire.js';
import { calendarRoute } from './calendar.js';
import { OUTCOME, OUTCOMES } from './taskFilters.js';

const FIGURES = ['planned', ...OUTCOMES, 'scheduled', 'skipped', 'proven'];
const eachFigure = value =>
  Object.fromEntries(FIGURES.map(name => [name, value]));
const row = z.object({
  serviceLineId: out.id.nullable(),
  name: out.text,
  ...eachFigure(out.number),
});

const readStatement = async (tx, id, month) => {
  const { number } = await contracts.read(tx, id);
  const from = `${month}-01`;
  const to = termEnd(from, 1);
  const [counts, withoutTasks, lines] = await Promise.all([
    tx.rows(sql`
      select r.service_line_id, ${OUTCOME} as outcome, count(*) as tasks,
        count(*) filter (where r.status = 'done' and (r.photo_count > 0 or r.site_check = 'on_site')) as proven
      from tasks r
      where r.contract_id = ${id} and r.contract_day between ${from} and ${to} group by 1, 2`),
    plannedLineDays(tx, id, from, to),
    linesAsOf(tx, id, to),
  ]);
  const blank = (serviceLineId, name) => ({
    serviceLineId,
    name,
    ...eachFigure(0),
  });
  const rows = new Map(
    lines.map(line => [line.id, blank(line.id, describeLine(line, tx.t))]),
  );
  const other = blank(null, tx.t('statement.otherTasks'));
  const total = blank(null, tx.t('statement.total'));
  const add = ({ serviceLineId, outcome, tasks = 1, proven = 0 }) => {
    for (const each of [rows.get(serviceLineId) ?? other, total]) {
      each[outcome] += tasks;
      each.planned += tasks;
      each.proven += proven;
    }
  };
  counts.filter(count => count.outcome).forEach(add);
  withoutTasks.forEach(({ serviceLineId, skipped }) =>
    add({ serviceLineId, outcome: skipped ? 'skipped' : 'scheduled' }),
  );
  return {
    number,
    from,
    to,
    total,
    lines: [...rows.values(), other].filter(each => each.planned > 0),
  };
};

export const statementRoute = {
  method: 'GET',
  url: '/contracts/:id/statement',
  summary: "A month of a contract's work by service line, as JSON or CSV",
  roles: STAFF,
  query: calendarRoute.query.extend(formatQuery),
  response: z.object({
    number: out.text,
    from: out.day,
    to: out.day,
    total: row,
    lines: z.array(row),
  }),
  handler: async ({ tx, params, query, reply }) => {
    const statement = await readStatement(tx, params.id, query.month);
    if (query.format !== 'csv') return statement;
    return csvReply(reply, {
      fileName: `statement-${statement.number}-${query.month}`,
      columns: [
        { heading: tx.t('statement.line'), value: line => line.name },
        ...FIGURES.map(name => ({
          heading: tx.t(`statement.${name}`),
          value: line => line[name],
        })),
      ],
      batches: [[...statement.lines, statement.total]],
    });
  },
};
