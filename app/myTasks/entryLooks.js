import { TASK_STATUS_LOOK } from '../config/looks';

export const ENTRY_STATE_LOOK = {
  waiting: { icon: 'cloud-upload-outline', tone: 'neutral' },
  sent: { icon: 'checkmark-done', tone: 'success' },
  conflict: { icon: 'git-compare-outline', tone: 'warning' },
  notApplied: { icon: 'ban-outline', tone: 'warning' },
  refused: { icon: 'alert-circle-outline', tone: 'danger' },
};

const KIND_LOOK = {
  created: { icon: 'add', tone: 'neutral' },
  assign: { icon: 'person-outline', tone: 'brand' },
  edit: { icon: 'create-outline', tone: 'neutral' },
  note: { icon: 'chatbubble-outline', tone: 'brand' },
  photo: { icon: 'camera-outline', tone: 'brand' },
  stop: { icon: 'flag-outline', tone: 'success' },
  shiftStart: { icon: 'time-outline', tone: 'accent' },
  shiftEnd: { icon: 'stop-circle-outline', tone: 'accent' },
};

/** The icon and tone of an outbox entry or a timeline event. */
export const lookOf = (kind, toStatus) =>
  kind === 'move' ? TASK_STATUS_LOOK[toStatus] : KIND_LOOK[kind];

/** What was done, in a few words. `fields` are an entry's body, or an event's and its details. */
export const nameAction = (t, kind, fields) => {
  const { fromStatus, toStatus, done, code, assigneeName: name } = fields;
  if (kind === 'stop')
    return t(`myTasks.action.${done ? 'ticked' : 'unticked'}`, { code });
  if (kind === 'assign' || (kind === 'move' && toStatus === 'assigned'))
    return t(
      `myTasks.action.${fromStatus === 'new' ? 'assigned' : 'reassigned'}`,
      { name },
    );
  if (kind !== 'move') return t(`myTasks.action.${kind}`);
  const resumed = fromStatus === 'blocked' && toStatus === 'in_progress';
  return t(`myTasks.action.${resumed ? 'resumed' : toStatus}`);
};
