import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import contracts, { previewStatus } from '../../services/api/contracts';
import { askToConfirm, showToast, useAction, useFormat } from '../components';

/** The name of a move between two statuses, as a key of `contracts.move`. */
export const moveName = (from, to) =>
  ({
    active: from === 'draft' ? 'activate' : 'resume',
    suspended: 'suspend',
    ended: 'end',
  })[to];

const consequences = (move, preview, t, format) => {
  const {
    cancelledTasks,
    keptTasks,
    activeLines,
    tasksToday,
    lateToday,
    firstDay,
  } = preview;
  const say = (key, values) => t(`contracts.preview.${key}`, values);
  if (move === 'suspend' || move === 'end') {
    return [
      cancelledTasks > 0
        ? say('cancels', { count: cancelledTasks })
        : say('cancelsNone'),
      keptTasks > 0 && say('keeps', { count: keptTasks }),
      say(move),
    ];
  }
  const outlook = () => {
    if (activeLines === 0) return say('noLines');
    if (tasksToday > 0) return say('today', { count: tasksToday });
    return firstDay
      ? say('firstDay', { day: format.date(firstDay) })
      : say('noDays');
  };
  return [
    outlook(),
    lateToday > 0 &&
      say(lateToday === tasksToday ? 'allLate' : 'late', { count: lateToday }),
    say(move),
  ];
};

/** `confirm(status)` says what a move will do and asks; `move(status)` then makes it. */
const useStatusMove = contract => {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const { run, busy } = useAction();

  const confirm = async status => {
    const name = moveName(contract.status, status);
    const preview = await dispatch(previewStatus(contract.id, status));
    return askToConfirm({
      title: t(`contracts.move.${name}.question`, { number: contract.number }),
      message: consequences(name, preview, t, format).filter(Boolean).join(' '),
      confirmLabel: t(`contracts.move.${name}.action`),
      danger: status !== 'active',
    });
  };

  const move = status =>
    run(async () => {
      if (!(await confirm(status))) return;
      await dispatch(contracts.update(contract.id, { status }));
      showToast(t(`contracts.move.${moveName(contract.status, status)}.done`));
    });

  return { confirm, move, busy };
};

export default useStatusMove;
