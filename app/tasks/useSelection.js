import { useCallback, useState } from 'react';
import { MAX_TASKS_AT_ONCE } from '../../domain/schemas/tasks';

const idsOf = tasks =>
  new Set(tasks.slice(0, MAX_TASKS_AT_ONCE).map(task => task.id));

/** The ticked rows of a list. Another `listKey` ends the selection. */
const useSelection = (items, listKey) => {
  const [state, setState] = useState(null);
  if (state && state.listKey !== listKey) setState(null);
  const ids = state?.listKey === listKey ? state.ids : null;

  const toggle = useCallback(
    ({ id }) =>
      setState(now => {
        const next = new Set(now?.ids);
        if (!next.delete(id) && next.size < MAX_TASKS_AT_ONCE) next.add(id);
        return { listKey, ids: next };
      }),
    [listKey],
  );

  return {
    active: ids !== null,
    chosen: ids ? items.filter(task => ids.has(task.id)) : [],
    has: task => ids?.has(task.id),
    toggle,
    choose: tasks => setState({ listKey, ids: idsOf(tasks) }),
    end: () => setState(null),
  };
};

export default useSelection;
