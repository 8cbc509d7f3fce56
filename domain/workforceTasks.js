/** The sets of tasks that stand behind the figures. */
export const TASK_SETS = [
  'completed',
  'on_time',
  'late',
  'on_site',
  'off_site',
  'active',
  'missed',
  'blocked',
  'crew',
  'blocks',
];

/** The filters of `GET /tasks` that list one set, within a page's range and filters. */
export const tasksBehind = (set, scope) => {
  const { from, to, userId, teamId, reason } = scope;
  const { zoneId, contractId, serviceType } = scope;
  const figure = [set, from, to, userId, teamId, reason].join(',');
  return Object.fromEntries(
    Object.entries({
      figure: reason ? figure : figure.replace(/,+$/, ''),
      zoneId,
      contractId,
      serviceType,
    }).filter(([, value]) => value),
  );
};

export const readFigureFilter = text => {
  const [set, from, to, userId, teamId, ...reason] = text.split(',');
  return {
    set,
    from,
    to,
    userId: userId || undefined,
    teamId: teamId || undefined,
    reason: reason.join(',') || undefined,
  };
};
