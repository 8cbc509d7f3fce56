export const idsOf = tasks => tasks.map(task => task.id);

export const moveThrough = async (client, { id }, ...statuses) => {
  for (const toStatus of statuses)
    await client.post(`/tasks/${id}/events`, { toStatus, note: 'Road closed' });
};

export const listAll = async (client, query, limit = 1000) => {
  const found = [];
  let cursor = '';
  do {
    const page = await client.get(
      `/tasks?${query}&limit=${limit}&cursor=${cursor}`,
    );
    found.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return found;
};
