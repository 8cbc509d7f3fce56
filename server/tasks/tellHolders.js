import { condense, notify } from '../notifications/notify.js';
import { assigneeOf } from './access.js';

const noteFor = (task, kind, message) => ({
  to: assigneeOf(task),
  kind,
  message,
  params: { title: task.title },
  data: { taskId: task.id },
});

export const assignedNote = task =>
  noteFor(
    task,
    'task_assigned',
    task.priority === 'urgent' ? 'task_urgent' : 'task_assigned',
  );

export const changedNote = (task, message) =>
  noteFor(task, 'task_changed', message);

/** Tells each task's holder; many tasks at once make one notification. */
export const tellHolders = (tx, notes) =>
  notify(tx, condense(notes.filter(note => note.to)));
