import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { cancellationInput, MAX_NOTE_LENGTH } from '../../domain/schemas/tasks';
import { cancelTasks } from '../../services/api/tasks';
import {
  Chip,
  ChipRow,
  FormFooter,
  Sheet,
  TextField,
  useRecordForm,
} from '../components';

const REASONS = ['duplicate', 'notNeeded', 'mistake', 'noAccess'];

const CancelSheet = ({ ids, onClose, onDone }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const count = ids.length;
  const form = useRecordForm({
    schema: cancellationInput,
    defaults: { ids, note: '' },
    guard: false,
    onSubmit: async body => onDone(await dispatch(cancelTasks(body))),
  });
  const note = form.watch('note');
  const reasons = REASONS.map(reason => t(`tasks.cancel.reasons.${reason}`));
  return (
    <Sheet
      title={t('tasks.cancel.title', { count })}
      subtitle={t('tasks.cancel.hint')}
      unsaved={note.trim() !== '' && !reasons.includes(note)}
      onClose={onClose}
      footer={
        <FormFooter
          form={form}
          variant="danger"
          title={t('tasks.cancel.confirm', { count })}
        />
      }
    >
      <ChipRow wrap>
        {reasons.map(reason => (
          <Chip
            key={reason}
            label={reason}
            selected={note === reason}
            onPress={() => form.setValue('note', reason)}
          />
        ))}
      </ChipRow>
      <TextField
        multiline
        control={form.control}
        name="note"
        label={t('tasks.cancel.reason')}
        maxLength={MAX_NOTE_LENGTH}
      />
    </Sheet>
  );
};

export default CancelSheet;
