import { useTranslation } from 'react-i18next';
import { PickerSheet } from '../components';
import useAssigneePicker from './useAssigneePicker';

const shared = (tasks, valueOf) => {
  const values = new Set(tasks.map(valueOf));
  return values.size === 1 ? [...values][0] : null;
};

/** Asks who should have these tasks, and gives the answer to `onPick`. */
const AssignSheet = ({ tasks, onClose, onPick }) => {
  const { t } = useTranslation();
  return (
    <PickerSheet
      title={t('tasks.assign.title', { count: tasks.length })}
      value={shared(tasks, task => task.assigneeUserId ?? task.assigneeTeamId)}
      onChange={(id, assignee) => onPick(assignee)}
      onClose={onClose}
      {...useAssigneePicker(shared(tasks, task => task.zoneId))}
    />
  );
};

export default AssignSheet;
