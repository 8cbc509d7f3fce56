import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { moveTask, tickStop } from '../../services/outbox';
import { askToConfirm, useAction } from '../components';

// Done takes Start's place under the thumb and is final, so a glove's double tap
// must not reach it.
const REST_MS = 500;

/** What a worker can do to a task. `resting` is true for a moment after each step. */
const useSteps = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { run } = useAction();
  const [resting, setResting] = useState(false);
  const [blocking, setBlocking] = useState(null);

  useEffect(() => {
    if (!resting) return undefined;
    const timer = setTimeout(() => setResting(false), REST_MS);
    return () => clearTimeout(timer);
  }, [resting]);

  // The same object each time, so that only the card that changed redraws.
  return useMemo(() => {
    const take = (step, doneText) => {
      setResting(true);
      return run(() => dispatch(step), doneText);
    };

    const finish = async task => {
      const count = task.stops.filter(stop => !stop.doneAt).length;
      const sure =
        count === 0 ||
        (await askToConfirm({
          title: t('myTasks.unticked.title', { count }),
          message: t('myTasks.unticked.message'),
          confirmLabel: t('myTasks.unticked.confirm'),
        }));
      if (sure) await take(moveTask(task, 'done'), t('myTasks.step.finished'));
    };

    return {
      resting,
      blocking,
      setBlocking,
      finish,
      start: task => take(moveTask(task, 'in_progress')),
      tick: (task, stop) => take(tickStop(task, stop, true)),
      block: note => dispatch(moveTask(blocking, 'blocked', note)),
    };
  }, [blocking, dispatch, resting, run, t]);
};

export default useSteps;
