import { hasFewTasks } from '../../domain/workforce.js';

const inUnits = (field, seconds, decimals) => row =>
  row[field] === null ? null : Number((row[field] / seconds).toFixed(decimals));

/** The table's columns as `{key, heading, value(row)}`; `by` is `worker` or `team`. */
export const workforceColumns = (t, by = 'worker') => {
  const forWorkers = by === 'worker';
  return Object.entries({
    [by]: row => row.name,
    ...(forWorkers && { team: row => row.teamName }),
    tasksCompleted: row => row.tasksCompleted,
    onTimePct: row => row.onTimePct,
    avgCompletionMin: inUnits('avgCompletionS', 60, 1),
    activeHours: inUnits('activeS', 3600, 2),
    missed: row => row.missed,
    blocked: row => row.blocked,
    ...(forWorkers && { crewTasks: row => row.crewTasks }),
    shiftHours: inUnits('shiftS', 3600, 2),
    activeSharePct: row => row.activeSharePct,
    onSitePct: row => row.onSitePct,
    note: row =>
      hasFewTasks(row, 'onTimePct') ? t('workforceColumn.fewTasks') : null,
  }).map(([key, value]) => ({
    key,
    heading: t(`workforceColumn.${key}`),
    value,
  }));
};
