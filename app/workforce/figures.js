import { useTranslation } from 'react-i18next';
import { FIGURES } from '../../domain/workforce';
import { useFormat } from '../components';

const lateCount = row => row.tasksCompleted - row.tasksOnTime;

/**
 * How each figure is shown: its `unit`, the direction that is `better` if one is,
 * and the `sets` of tasks behind it, each with its size where the figures give it.
 */
export const FIGURE_LOOK = {
  tasksCompleted: {
    unit: 'count',
    better: 1,
    sets: row => ({ completed: row.tasksCompleted }),
  },
  onTimePct: {
    unit: 'percent',
    better: 1,
    sets: row => ({ on_time: row.tasksOnTime, late: lateCount(row) }),
  },
  missed: { unit: 'count', better: -1, sets: row => ({ missed: row.missed }) },
  avgCompletionS: {
    unit: 'duration',
    sets: row => ({ completed: row.tasksCompleted }),
  },
  activeS: { unit: 'hours', sets: row => ({ active: row.activeS && null }) },
  shiftS: { unit: 'hours', sets: () => ({}) },
  activeSharePct: {
    unit: 'percent',
    sets: row => ({ active: row.activeS && null }),
  },
  crewTasks: { unit: 'count', sets: row => ({ crew: row.crewTasks }) },
  blocked: { unit: 'count', sets: row => ({ blocked: row.blocked }) },
  onSitePct: {
    unit: 'percent',
    better: 1,
    sets: row => ({ on_site: row.tasksOnSite, off_site: row.tasksOffSite }),
  },
};

export const GROUP_FIGURES = FIGURES.filter(figure => figure !== 'crewTasks');

/** Whether a worker's tasks were all marked done on a teammate's phone. */
export const ridesAlong = row =>
  row.crewTasks > 0 && row.tasksCompleted === 0 && row.activeS === 0;

export const RIDER_FIGURES = ['crewTasks', 'missed', 'shiftS'];

const LONGEST_IN_MINUTES_S = 100 * 60;

/** Formatters short enough for a table's cell, and `figure(name, row)` to pick one. */
export const useFigureFormat = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const hours = seconds =>
    t('common.format.hours', {
      hours: format.number(seconds / 3600, seconds < 100 * 3600 ? 1 : 0),
    });
  const duration = seconds => {
    if (seconds === null) return format.duration(null);
    if (seconds >= LONGEST_IN_MINUTES_S) return hours(seconds);
    const minutes = format.number(seconds / 60, seconds < 600 ? 1 : 0);
    return t('common.format.minutes', { minutes });
  };
  const units = {
    count: format.number,
    percent: format.percent,
    hours,
    duration,
  };
  return {
    ...units,
    figure: (name, row) => units[FIGURE_LOOK[name].unit](row[name]),
  };
};
