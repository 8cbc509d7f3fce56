import { useMemo, useState } from 'react';
import { CONDITIONS } from '../../../domain/fillBands';
import { polygonContains } from '../../../domain/geometry';
import { CONTAINER_TYPES } from '../../../domain/vocabulary';

const NO_FILTERS = { zoneId: null, types: [], conditions: [], soon: false };

const zeros = keys => Object.fromEntries(keys.map(key => [key, 0]));
const allows = (chosen, value) => chosen.length === 0 || chosen.includes(value);

/** Each choice's count is what choosing it would show, given the other filters. */
const countChoices = (containers, filters, conditionOf, isSoon) => {
  const counts = {
    total: 0,
    soon: 0,
    zones: new Map(),
    types: zeros(CONTAINER_TYPES),
    conditions: zeros(CONDITIONS),
  };
  for (const container of containers) {
    const { zoneId, type } = container;
    const condition = conditionOf(container);
    const dueSoon = isSoon(container);
    const inZone = !filters.zoneId || filters.zoneId === zoneId;
    const ofType = allows(filters.types, type);
    const inCondition = allows(filters.conditions, condition);
    const inTime = !filters.soon || dueSoon;
    if (ofType && inCondition && inTime)
      counts.zones.set(zoneId, (counts.zones.get(zoneId) ?? 0) + 1);
    if (!inZone) continue;
    if (inCondition && inTime) counts.types[type] += 1;
    if (ofType && inTime) counts.conditions[condition] += 1;
    if (ofType && inCondition && dueSoon) counts.soon += 1;
    if (ofType && inCondition && inTime) counts.total += 1;
  }
  return counts;
};

/** The map's filters, their counts, and `passes[kind](record)`. The zone narrows every kind. */
const useFilters = ({ records, conditionOf, isSoon }) => {
  const [filters, setFilters] = useState(NO_FILTERS);
  const zone = records.zone.find(({ id }) => id === filters.zoneId);
  if (filters.zoneId && !zone) setFilters({ ...filters, zoneId: null });

  const counts = useMemo(
    () => countChoices(records.container, filters, conditionOf, isSoon),
    [records.container, filters, conditionOf, isSoon],
  );

  const passes = useMemo(() => {
    const belongs = record => !zone || record.zoneId === zone.id;
    const stands = record => !zone || polygonContains(zone.polygon, record);
    return {
      zone: record => !zone || record === zone,
      facility: belongs,
      route: belongs,
      task: belongs,
      vehicle: stands,
      worker: stands,
      container: container =>
        belongs(container) &&
        allows(filters.types, container.type) &&
        (filters.conditions.length === 0 ||
          filters.conditions.includes(conditionOf(container))) &&
        (!filters.soon || isSoon(container)),
    };
  }, [zone, filters, conditionOf, isSoon]);

  const { types, conditions, soon } = filters;
  return useMemo(
    () => ({
      ...filters,
      counts,
      passes,
      active: Boolean(zone) || soon || types.length + conditions.length > 0,
      set: change => setFilters(before => ({ ...before, ...change })),
      clear: () => setFilters(NO_FILTERS),
    }),
    [conditions, counts, filters, passes, soon, types, zone],
  );
};

export default useFilters;
