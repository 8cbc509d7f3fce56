export const CHART_DAYS = 7;

export const doneBetween = (from, to) => ({
  completedFrom: from,
  completedTo: to,
});

/**
 * Each figure of Home is the length of one filtered list. The server counts with
 * these filters and the app opens the list with them, so the two cannot differ.
 */
export const HOME_FIGURES = {
  openTasks: { list: 'task', filters: { status: 'open' } },
  overdueTasks: { list: 'task', filters: { due: 'overdue' } },
  doneToday: { list: 'task', filters: doneBetween('today', 'today') },
  fullContainers: { list: 'container', filters: { full: 'true' } },
  onlineVehicles: { list: 'vehicle', filters: { online: 'true' } },
};

export const FIRST_STEPS = ['zone', 'container', 'worker', 'contract', 'task'];
