import {
  ContainerStatusPill,
  ContractStatusPill,
  TaskStatusPill,
} from '../components';

/** Makers of `DataTable` columns, titled as the CSV's are. */
const columnMakers = (t, format, headings = 'reportColumn') => {
  const column = (key, details) => ({
    key,
    title: t(`messages.${headings}.${key}`),
    ...details,
  });
  return {
    column,
    term: (key, group, width) =>
      column(key, {
        width,
        render: row => row[key] && t(`messages.${group}.${row[key]}`),
      }),
    time: key =>
      column(key, { width: 152, render: row => format.dateTime(row[key]) }),
    number: (key, valueOf = row => row[key], decimals = 0) =>
      column(key, {
        numeric: true,
        width: 88,
        render: row => format.number(valueOf(row), decimals),
      }),
  };
};

const inUnits = (seconds, unit) => (seconds === null ? null : seconds / unit);

/** Each report's main columns, and the screen that a row opens. */
export const TABLES = {
  tasks: {
    screenOf: ({ id }) => ['TaskDetail', { id }],
    columns: (t, format) => {
      const { column, term, time } = columnMakers(t, format);
      return [
        column('title', { width: 176 }),
        column('status', {
          width: 116,
          render: row => <TaskStatusPill status={row.status} />,
        }),
        time('dueAt'),
        time('completedAt'),
        term('timing', 'taskTiming', 96),
        term('serviceType', 'serviceType', 104),
        column('zoneName'),
        column('assigneeName'),
        column('contractNumber'),
      ];
    },
  },
  containers: {
    screenOf: ({ id }) => ['Map', { containerId: id }],
    columns: (t, format) => {
      const { column, term, time, number } = columnMakers(t, format);
      return [
        column('code', { width: 92 }),
        column('zoneName', { width: 100 }),
        number('collections'),
        number('timesFull'),
        number('avgFillPct'),
        number('maxFillPct'),
        number('fillPct'),
        column('status', {
          render: row => <ContainerStatusPill status={row.status} />,
        }),
        term('type', 'containerType'),
        time('lastEmptiedAt'),
      ];
    },
  },
  workforce: {
    screenOf: ({ id }) => ['WorkerFigures', { id }],
    columns: (t, format) => {
      const { column, number } = columnMakers(t, format, 'workforceColumn');
      return [
        column('worker', { width: 124, render: row => row.name }),
        number('tasksCompleted'),
        number('onTimePct'),
        number('avgCompletionMin', row => inUnits(row.avgCompletionS, 60)),
        number('activeHours', row => inUnits(row.activeS, 3600), 1),
        number('missed'),
        column('team', { render: row => row.teamName }),
      ];
    },
  },
  contract: {
    screenOf: ({ id }) => ['ContractDetail', { id, tab: 'statement' }],
    columns: (t, format) => {
      const { column, number } = columnMakers(t, format, 'statement');
      return [
        column('number', { width: 96 }),
        ...['planned', 'onTime', 'late', 'missed', 'skipped'].map(key =>
          number(key),
        ),
        column('beneficiaryName', { width: 176 }),
        column('status', {
          render: row => <ContractStatusPill status={row.status} />,
        }),
      ];
    },
  },
};
