export const workforceTaskFilters = {};
