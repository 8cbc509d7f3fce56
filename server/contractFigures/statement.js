import * as z from 'zod';
import { termEnd } from '../../domain/contractTerm.js';
import { describeLine } from '../../domain/scheduleWords.js';
import { contracts } from '../contracts/contracts.js';
import { linesAsOf } from '../contracts/plan.js';
import { csvReply, formatQuery } from '../http/csv.js';
import { STAFF } from '../http/roles.js';
import { out } from '../http/wire.js';
import { calendarRoute } from './calendar.js';
import {
  addUp,
  countOutcomes,
  figureColumns,
  figuresShape,
} from './outcomes.js';

const row = z.object({
  serviceLineId: out.id.nullable(),
  name: out.text,
  ...figuresShape,
});

const readStatement = async (tx, id, month) => {
  const { number } = await contracts.read(tx, id);
  const from = `${month}-01`;
  const to = termEnd(from, 1);
  const [counts, lines] = await Promise.all([
    countOutcomes(tx, id, from, to),
    linesAsOf(tx, id, to),
  ]);
  const byLine = new Map(lines.map(line => [line.id, []]));
  const others = [];
  counts.forEach(count =>
    (byLine.get(count.serviceLineId) ?? others).push(count),
  );
  const rowOf = (serviceLineId, name, own) => ({
    serviceLineId,
    name,
    ...addUp(own),
  });
  return {
    number,
    from,
    to,
    total: rowOf(null, tx.t('statement.total'), counts),
    lines: [
      ...lines.map(line =>
        rowOf(line.id, describeLine(line, tx.t), byLine.get(line.id)),
      ),
      rowOf(null, tx.t('statement.otherTasks'), others),
    ].filter(each => each.planned > 0),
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
        ...figureColumns(tx.t),
      ],
      batches: [[...statement.lines, statement.total]],
    });
  },
};
