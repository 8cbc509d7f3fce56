import { sql } from 'kysely';
import { eachDay } from '../../domain/time.js';
import {
  addUp,
  arrangeRows,
  groupFigures,
  periodBefore,
  toSeconds,
  workerFigures,
} from '../../domain/workforce.js';
import { narrowsTasks } from './scope.js';
import { readSums } from './sums.js';

export const groupBy = (rows, field) => {
  const groups = new Map();
  for (const row of rows) {
    if (!groups.has(row[field])) groups.set(row[field], []);
    groups.get(row[field]).push(row);
  }
  return groups;
};

const readRoster = tx =>
  Promise.all([
    tx.rows(sql`
      select u.id, u.name, u.role, u.active, u.team_id, teams.name as team_name
      from users u left join teams on teams.id = u.team_id order by u.name, u.id`),
    tx.rows(sql`select id, name from teams order by name, id`),
  ]);

const hasWork = sums => Object.values(sums).some(value => value !== 0);

/** Active workers are listed even with nothing done; anyone else only with work. */
const tableOf = (sums, [users, teams], query) => {
  const { teamId } = query;
  const narrowed = narrowsTasks(query);
  const [byUser, byTeam] = ['userId', 'teamId'].map(key => groupBy(sums, key));
  const isExpected = user =>
    user.role === 'worker' &&
    user.active &&
    (!teamId || user.teamId === teamId);
  const workerRows = users.flatMap(user => {
    const own = addUp(byUser.get(user.id) ?? []);
    return isExpected(user) || hasWork(own)
      ? Object.assign(workerFigures(own, narrowed), user)
      : [];
  });
  const teamRows = teams
    .filter(team => !teamId || team.id === teamId)
    .map(team =>
      Object.assign(
        groupFigures(addUp(byTeam.get(team.id) ?? []), narrowed),
        team,
      ),
    );
  return {
    workers: arrangeRows(workerRows, query),
    teams: arrangeRows(teamRows, query),
  };
};

/** `{workers, teams}` for `from`, `to` and any of `tableFilters`. */
export const readWorkforceTable = async (tx, query) => {
  const [sums, roster] = await Promise.all([
    readSums(tx, query, 'holder'),
    readRoster(tx),
  ]);
  return tableOf(sums, roster, query);
};

/**
 * A scope's totals, those of the period before, and its days; `sums` are by holder.
 * `transact(work)` runs each read, so that the two periods can be summed side by side.
 */
export const readSummary = async (transact, scope) => {
  const figuresOf = parts =>
    (scope.userId ? workerFigures : groupFigures)(
      addUp(parts),
      narrowsTasks(scope),
    );
  const before = periodBefore(scope);
  const [rows, earlier] = await Promise.all([
    transact(tx => readSums(tx, scope, 'holderAndDay')),
    transact(tx => readSums(tx, { ...scope, ...before }, 'total')),
  ]);
  const byDay = groupBy(rows, 'day');
  const sums = byDay.get(null) ?? [];
  return {
    sums,
    from: scope.from,
    to: scope.to,
    totals: figuresOf(sums),
    previous: { ...before, ...figuresOf(earlier) },
    trend: eachDay(scope.from, scope.to).map(day => {
      const ofDay = addUp(byDay.get(day) ?? []);
      return {
        day,
        tasksCompleted: ofDay.completed,
        tasksOnTime: ofDay.onTime,
        missed: ofDay.missed,
        activeS: toSeconds(ofDay.activeMs),
      };
    }),
  };
};

export const readWorkforce = async (transact, query) => {
  const [{ sums, ...summary }, roster] = await Promise.all([
    readSummary(transact, query),
    transact(readRoster),
  ]);
  return { ...summary, ...tableOf(sums, roster, query) };
};
