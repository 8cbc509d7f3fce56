import { useTranslation } from 'react-i18next';
import { isOverdue } from '../../domain/taskMoves';
import { Pill, PriorityPill, Row, TaskStatusPill } from '../components';
import { PRESSING_PRIORITIES } from '../config/looks';
import { ENTRY_STATE_LOOK } from './entryLooks';

/** A task's status, and whatever else about it should catch the eye. */
const TaskMarks = ({ task, now }) => {
  const { t } = useTranslation();
  return (
    <Row wrap gap={6}>
      <TaskStatusPill status={task.status} />
      {PRESSING_PRIORITIES.includes(task.priority) && (
        <PriorityPill priority={task.priority} />
      )}
      {isOverdue(task, now) && (
        <Pill tone="danger" icon="alarm-outline" label={t('myTasks.overdue')} />
      )}
      {task.unsent > 0 && (
        <Pill
          {...ENTRY_STATE_LOOK.waiting}
          label={t('myTasks.state.waiting')}
        />
      )}
      {task.needsAttention && (
        <Pill
          tone="warning"
          icon="alert-circle-outline"
          label={t('myTasks.checkOutbox')}
        />
      )}
    </Row>
  );
};

export default TaskMarks;
