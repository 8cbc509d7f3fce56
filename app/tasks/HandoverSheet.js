import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { handoverInput } from '../../domain/schemas/tasks';
import {
  handOverTasks,
  taskHolders,
  useTaskCounts,
} from '../../services/api/tasks';
import {
  FormFooter,
  Notice,
  PickerField,
  Sheet,
  showToast,
  useRecordForm,
} from '../components';
import AssigneeField, {
  assigneeDefaults,
  toAssigneeInput,
} from './AssigneeField';
import { assignees } from './assignees';
import { holderRow } from './useAssigneePicker';

const holders = { useList: taskHolders.useList, useOne: assignees.useOne };

const Preview = ({ fromId }) => {
  const { t } = useTranslation();
  const counts = useTaskCounts({ assigneeId: fromId, status: 'open' });
  if (!counts) return null;
  const started = counts.byStatus.in_progress + counts.byStatus.blocked;
  return (
    <Notice
      title={t('tasks.handover.willMove', { count: counts.total })}
      message={started > 0 && t('tasks.handover.started', { started })}
    />
  );
};

/** Moves all that one person or team holds to another. */
const HandoverSheet = ({ fromId = null, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useRecordForm({
    schema: handoverInput,
    defaults: { fromId, ...assigneeDefaults({}) },
    toInput: toAssigneeInput,
    guard: false,
    onSubmit: async body => {
      const count = await dispatch(handOverTasks(body));
      onClose();
      showToast(t('tasks.handover.done', { count }));
    },
  });
  const source = form.watch('fromId');
  return (
    <Sheet
      title={t('tasks.handover.title')}
      subtitle={t('tasks.handover.hint')}
      onClose={onClose}
      footer={<FormFooter form={form} title={t('tasks.handover.confirm')} />}
    >
      <PickerField
        control={form.control}
        name="fromId"
        label={t('tasks.handover.from')}
        icon="person-remove-outline"
        resource={holders}
        emptyHint={t('tasks.handover.nobody')}
        rowOf={holder => ({
          ...holderRow(holder, t),
          subtitle: !holder.active && t('tasks.assignee.disabled'),
        })}
      />
      <AssigneeField control={form.control} label={t('tasks.handover.to')} />
      {source && <Preview fromId={source} />}
    </Sheet>
  );
};

export default HandoverSheet;
