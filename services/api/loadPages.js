const LARGEST_PAGE = 1000;

/** Loads up to `count` more records behind those of `list`. */
export const loadPages = async (baseQuery, url, filters, count, list) => {
  // Keyed, since a record that moved between two requests comes twice.
  const records = new Map(list?.items.map(item => [item.id, item]));
  let page = list;
  let left = count;
  do {
    const limit = Math.min(left, LARGEST_PAGE);
    const params = {
      ...filters,
      limit,
      cursor: page?.nextCursor ?? filters.cursor,
    };
    const { data, error } = await baseQuery({ url, params });
    if (error) return { error };
    data.items.forEach(item => records.set(item.id, item));
    page = data;
    left -= limit;
  } while (page.nextCursor && left > 0);
  return { data: { ...page, items: [...records.values()] } };
};
