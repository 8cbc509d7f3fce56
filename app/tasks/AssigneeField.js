import { useController } from 'react-hook-form';
import { PickerField } from '../components';
import { toAssigneeFields } from './assignees';
import useAssigneePicker from './useAssigneePicker';

/**
 * Chooses a person or a team. The form's `assigneeUserId` holds either id, so that
 * an error shows in one place, and `toAssigneeInput` sorts it out.
 */
const AssigneeField = ({ control, zoneId, ...props }) => {
  const { field: kind } = useController({ control, name: 'assigneeKind' });
  return (
    <PickerField
      control={control}
      name="assigneeUserId"
      icon={kind.value === 'team' ? 'people-outline' : 'person-outline'}
      onPick={(id, assignee) => kind.onChange(assignee?.kind ?? null)}
      {...useAssigneePicker(zoneId)}
      {...props}
    />
  );
};

export const assigneeDefaults = ({ assigneeUserId, assigneeTeamId }) => ({
  assigneeUserId: assigneeUserId ?? assigneeTeamId ?? null,
  assigneeKind: !assigneeUserId && assigneeTeamId ? 'team' : 'user',
});

export const toAssigneeInput = ({ assigneeKind, ...values }) => ({
  ...values,
  ...toAssigneeFields({ kind: assigneeKind, id: values.assigneeUserId }),
});

export default AssigneeField;
