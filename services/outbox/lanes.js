import { isWaiting } from './outboxSlice';

const POSITIONS_PER_BATCH = 500;
const GATHER_MS = 30_000;

// Each lane picks its next batch from all the entries, given in the order made, and
// sends one batch at a time. `isSetAside(entry)` marks what the server keeps failing on.

const firstOf = belongs => (entries, isSetAside) => {
  const held = new Set();
  for (const entry of entries) {
    if (!isWaiting(entry) || !belongs(entry.kind)) continue;
    // What follows on the same task waits with it, and so keeps its order.
    if (isSetAside(entry)) held.add(entry.taskId);
    if (!held.has(entry.taskId)) return [entry];
  }
  return [];
};

const positions = entries => {
  const batch = [];
  for (const entry of entries.filter(isWaiting)) {
    // The server drops positions of a shift that it has not heard of.
    if (entry.kind === 'shiftStart') break;
    if (entry.kind === 'position') batch.push(entry);
  }
  if (batch.length === 0) return batch;
  // They gather to spare the radio, unless something else has just woken it.
  const due =
    batch.some(entry => entry.prompt) ||
    entries.at(-1).kind !== 'position' ||
    Math.abs(Date.now() - Date.parse(batch[0].body.at)) >= GATHER_MS;
  return due ? batch.slice(0, POSITIONS_PER_BATCH) : [];
};

export const LANES = [
  firstOf(kind => kind !== 'photo' && kind !== 'position'),
  firstOf(kind => kind === 'photo'),
  positions,
];
