import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import tasks from '../../services/api/tasks';
import {
  Button,
  PickerSheet,
  PriorityPill,
  Text,
  useAction,
  useFormat,
  useOpen,
} from '../components';
import { PRESSING_PRIORITIES, SERVICE_TYPE_LOOK } from '../config/looks';

const UNASSIGNED = { status: 'new', sort: 'dueAt' };

/** Hands a worker an unassigned task, or starts a new one for them. */
const GiveWorkSheet = ({ worker, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const open = useOpen();
  const { run } = useAction();
  const { name, id: assigneeUserId } = worker;
  return (
    <PickerSheet
      title={t('workforce.give.title', { name })}
      resource={tasks}
      filters={UNASSIGNED}
      rowOf={task => ({
        ...SERVICE_TYPE_LOOK[task.serviceType],
        subtitle: format.line(format.dateTime(task.dueAt), task.zoneName),
        trailing: PRESSING_PRIORITIES.includes(task.priority) && (
          <PriorityPill priority={task.priority} />
        ),
      })}
      header={
        <>
          <Button
            writes
            variant="secondary"
            icon="add"
            title={t('workforce.give.new')}
            onPress={() => {
              onClose();
              open('TaskForm', { assigneeUserId });
            }}
          />
          <Text variant="caption" color="muted">
            {t('workforce.give.unassigned')}
          </Text>
        </>
      }
      emptyHint={t('workforce.give.none')}
      onChange={id =>
        run(
          () => dispatch(tasks.update(id, { assigneeUserId })),
          t('workforce.give.done', { name }),
        )
      }
      onClose={onClose}
    />
  );
};

export default GiveWorkSheet;
