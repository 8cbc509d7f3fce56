import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { shiftCorrectionInput } from '../../domain/schemas/shifts';
import shifts from '../../services/api/shifts';
import {
  DateTimeField,
  FormFooter,
  Sheet,
  showToast,
  TextField,
  useFormat,
  useRecordForm,
} from '../components';

const USUAL_SHIFT = { start: '06:00', end: '14:00' };

/** Corrects `shift`, or adds one on `day` when it holds only a `userId`. */
const ShiftSheet = ({ shift, day, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const { id, userId, startedAt, endedAt } = shift;
  const times = id
    ? { startedAt, endedAt }
    : {
        startedAt: format.instantAt(day, USUAL_SHIFT.start),
        endedAt: format.instantAt(day, USUAL_SHIFT.end),
      };
  const form = useRecordForm({
    schema: shiftCorrectionInput,
    defaults: { ...times, reason: '' },
    guard: false,
    onSubmit: async body => {
      await dispatch(
        id ? shifts.update(id, body) : shifts.create({ ...body, userId }),
      );
      showToast(t('common.saved'));
      onClose();
    },
  });
  const {
    control,
    formState: { isDirty },
  } = form;

  return (
    <Sheet
      title={t(`workforce.correct.${id ? 'title' : 'add'}`)}
      subtitle={t('workforce.correct.recorded')}
      unsaved={isDirty}
      onClose={onClose}
      footer={<FormFooter form={form} />}
    >
      {['startedAt', 'endedAt'].map(name => (
        <DateTimeField
          key={name}
          control={control}
          name={name}
          label={t(`workforce.correct.${name}`)}
        />
      ))}
      <TextField
        control={control}
        name="reason"
        label={t('workforce.correct.reason')}
        maxLength={500}
      />
    </Sheet>
  );
};

export default ShiftSheet;
