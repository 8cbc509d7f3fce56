export const contractTaskFilters = {};
