/**
 * Each known device's messages in time order, as a map from its record. Of two
 * messages for one instant, the first to be sent stands.
 */
export const timelinesOf = (messages, recordOf) => {
  const timelines = new Map();
  for (const message of messages.toSorted((a, b) => a.ms - b.ms)) {
    const record = recordOf(message);
    if (!record) continue;
    const timeline = timelines.get(record);
    if (!timeline) timelines.set(record, [message]);
    else if (timeline.at(-1).ms !== message.ms) timeline.push(message);
  }
  return timelines;
};

export const toMs = instant =>
  instant == null ? null : new Date(instant).getTime();
