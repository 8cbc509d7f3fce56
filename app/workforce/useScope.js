import { useState } from 'react';
import { day } from '../../domain/schemas/fields';
import { RANGE_PRESETS, useDateRange } from '../components';

/** Params may come from a typed address. */
export const isDay = value => day.safeParse(value).success;

const given = fields =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value));

const rangeIn = ({ from, to, preset }) => {
  if (Object.keys(RANGE_PRESETS).includes(preset)) return { preset };
  return isDay(from) && isDay(to) ? { from, to } : undefined;
};

/**
 * The range and filters of a page, starting from its route's params. `scope` is what
 * the server takes, and `params` hands the same choices to the next page.
 */
const useScope = (params = {}) => {
  const [range, setRange] = useDateRange(rangeIn(params));
  const [filters, setFilters] = useState(() => {
    const { teamId, zoneId, contractId, serviceType } = params;
    return given({ teamId, zoneId, contractId, serviceType });
  });
  return {
    range,
    setRange,
    filters,
    setFilter: name => value =>
      setFilters(current => given({ ...current, [name]: value })),
    scope: { from: range.from, to: range.to, ...filters },
    params: given({ ...range, ...filters }),
  };
};

export default useScope;
