import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { changesReceived, changesSaved } from '../live/changes';
import { onAction } from '../live/onAction';
import { withoutBlanks } from './defineResource';
import tasks from './tasks';

const PAGE_SIZE = 100;
const NO_CHANGES = new Map();

/** The latest state of each task that has changed since `listening` began. */
const useTaskChanges = listening => {
  const dispatch = useDispatch();
  const [changes, setChanges] = useState(NO_CHANGES);
  useEffect(() => {
    if (!listening) return undefined;
    const stop = dispatch(
      onAction([changesReceived, changesSaved], ({ payload }) => {
        const news = payload
          .filter(({ type }) => type === 'task')
          .map(({ id, record }) => [id, record]);
        if (news.length > 0) setChanges(known => new Map([...known, ...news]));
      }),
    );
    return () => {
      stop();
      setChanges(NO_CHANGES);
    };
  }, [dispatch, listening]);
  return changes;
};

/** Thunk: a further page. It goes through the cache, which has to serve offline. */
const loadPage = params => async dispatch => {
  const { data, error } = await dispatch(
    tasks.endpoints.list.initiate(
      { filters: withoutBlanks(params) },
      { subscribe: false, forceRefetch: true },
    ),
  );
  if (error && !(error.status === 0 && data)) throw error;
  return data;
};

const byId = items => new Map(items.map(task => [task.id, task]));

const latestOf = (task, ...others) =>
  others.reduce(
    (latest, other) => (other?.version > latest.version ? other : latest),
    task,
  );

/**
 * A live list that can stand still. Once held, by `hold` or by loading more, its rows
 * keep their places and only their contents change; `arrivals` counts the rows that
 * `release` would add. Only the first page is ever refetched, however long the list.
 */
export const useSteadyTasks = filters => {
  const dispatch = useDispatch();
  const head = tasks.useList(filters);
  const key = JSON.stringify(filters);
  const [kept, setKept] = useState(null);
  if (kept && kept.key !== key) setKept(null);
  const held = kept?.key === key ? kept : null;
  const changes = useTaskChanges(Boolean(held));

  const { items, arrivals } = useMemo(() => {
    if (!held) return { items: head.items, arrivals: 0 };
    const fresh = byId(head.items);
    const shown = byId(held.items);
    // Rows past the last one shown have only moved up from the next page.
    const reach = held.nextCursor
      ? head.items.map(task => shown.has(task.id)).lastIndexOf(true)
      : -1;
    return {
      items: held.items
        .filter(({ id }) => changes.get(id) !== null)
        .map(task => latestOf(task, changes.get(task.id), fresh.get(task.id))),
      arrivals: head.items.filter(
        (task, index) => !shown.has(task.id) && (reach < 0 || index < reach),
      ).length,
    };
  }, [changes, head.items, held]);

  const current = held ?? {
    key,
    items: head.items,
    nextCursor: head.nextCursor,
  };
  // Rows from the saved cache are not held until they have been refreshed.
  const hold = () =>
    !held && !head.isFetching && head.items.length > 0 && setKept(current);
  const release = useCallback(() => setKept(null), []);

  /** Loads up to `limit` more, and gives every row. */
  const extend = async limit => {
    if (!current.nextCursor || limit < 1) return items;
    const waiting = { ...current, loading: true, error: undefined };
    const settle = next => setKept(now => (now === waiting ? next : now));
    setKept(waiting);
    try {
      const params = { ...filters, limit, cursor: current.nextCursor };
      const page = await dispatch(loadPage(params));
      const all = [...byId([...items, ...page.items]).values()];
      settle({ key, items: all, nextCursor: page.nextCursor });
      return all;
    } catch (error) {
      settle({ ...waiting, loading: false, error });
      throw error;
    }
  };

  return {
    items,
    arrivals,
    hold,
    release,
    extend,
    isLoading: head.isLoading,
    isFetching: held ? Boolean(held.loading) : head.isFetching,
    error: held ? held.error : head.error,
    hasMore: Boolean(current.nextCursor),
    // The list's footer shows a failure.
    loadMore: () => !held?.loading && extend(PAGE_SIZE).catch(() => {}),
    refetch: () => {
      release();
      return head.refetch();
    },
  };
};
