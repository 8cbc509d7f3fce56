export const idsOf = tasks => tasks.map(task => task.id);

export const moveThrough = async (client, { id }, ...statuses) => {
  for (const toStatus of statuses)
    await client.post(`/tasks/${id}/events`, { toStatus, note: 'Road closed' });
};

export const listAll = (client, query, limit) =>
  client.list('/tasks', query, limit);
