import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectMyTasks, useMyTasks } from '../api/myTasks';
import { useTaskEvents } from '../api/taskEvents';
import tasks from '../api/tasks';
import { useSession } from '../session';
import { selectDraft } from './drafts';
import {
  isWaiting,
  needsAttention,
  selectActions,
  selectEntriesByTask,
  selectOutbox,
} from './outboxSlice';
import { layOver, withEntries } from './overlay';

const NO_TASKS = [];

export const useOutboxLoaded = () =>
  useSelector(state => selectOutbox(state).loaded);

/** The user's actions, in the order made. */
export const useOutbox = () => useSelector(selectActions);

export const useOutboxCounts = () =>
  useSelector(state => {
    const actions = selectActions(state);
    return {
      waiting: actions.filter(isWaiting).length,
      attention: actions.filter(needsAttention).length,
    };
  }, shallowEqual);

export const useDraft = taskId =>
  useSelector(state => selectDraft(state, taskId));

const useEntriesOf = taskId =>
  useSelector(state => selectEntriesByTask(state)[taskId], shallowEqual);

/** The worker's own tasks with the outbox laid over them. None show without it. */
export const useWorkerTasks = () => {
  const list = useMyTasks();
  const loaded = useOutboxLoaded();
  const byTask = useSelector(selectEntriesByTask);
  const cached = loaded ? list.items : NO_TASKS;
  const items = useMemo(
    () => cached.map(task => layOver(task, byTask[task.id])),
    [cached, byTask],
  );
  return { ...list, items, isLoading: list.isLoading || !loaded };
};

/** One task with the outbox laid over it, from the newest copy at hand. */
export const useTask = id => {
  const query = tasks.useOne(id);
  const listed = useSelector(state =>
    selectMyTasks(state)?.find(task => task.id === id),
  );
  const entries = useEntriesOf(id);
  const loaded = useOutboxLoaded();
  const cached =
    listed?.version > query.record?.version ? listed : query.record;
  const record = useMemo(
    () => (cached && loaded ? layOver(cached, entries) : undefined),
    [cached, entries, loaded],
  );
  return { ...query, record };
};

/** A task's events, unsent ones included. `complete` is false until the server's have loaded. */
export const useTimeline = taskId => {
  const { data, error, refetch } = useTaskEvents(taskId);
  const { user } = useSession();
  const entries = useEntriesOf(taskId);
  const events = useMemo(
    () => withEntries(data ?? [], entries, user),
    [data, entries, user],
  );
  return { events, complete: Boolean(data), error, refetch };
};
