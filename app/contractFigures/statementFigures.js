const outcome = (name, tone) => ({ name, tone, filters: { outcome: name } });

/**
 * The parts that add up to a row's planned work. `filters` finds a part's tasks;
 * a part without them has no tasks.
 */
export const PARTS = [
  outcome('onTime', 'success'),
  outcome('late', 'warning'),
  outcome('missed', 'danger'),
  outcome('pending', 'brand'),
  { name: 'scheduled', tone: 'neutral' },
  outcome('cancelledBefore', 'neutral'),
  outcome('cancelledAfter', 'neutral'),
  { name: 'skipped', tone: 'accent' },
];

export const partsOf = row => PARTS.filter(({ name }) => row[name] > 0);

/** Done work that carries evidence. */
export const EVIDENCE = [
  { name: 'withPhoto', filters: { evidence: 'photo' } },
  { name: 'onSite', filters: { evidence: 'onSite' } },
  { name: 'proven', filters: { evidence: 'any' } },
];

/** The `GET /tasks` filters that narrow a month's tasks to one line's. */
export const lineFilters = ({ serviceLineId }) =>
  serviceLineId ? { serviceLineId } : { scheduled: 'false' };

/** Whether some of a row's planned work has no task behind it. */
export const hasWorkWithoutTasks = row =>
  partsOf(row).some(({ filters }) => !filters);
