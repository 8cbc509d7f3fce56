import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { laterDay } from '../../domain/schedule';
import { generationInput } from '../../domain/schemas/contracts';
import { addDays } from '../../domain/time';
import { generateTasks } from '../../services/api/contracts';
import {
  askToConfirm,
  Chip,
  ChipRow,
  FormFooter,
  Notice,
  Sheet,
  showResult,
  useFormat,
  useOpen,
  useRecordForm,
} from '../components';
import DayRangeFields from './DayRangeFields';

// Days ahead of today, first and last.
const PRESETS = {
  today: [0, 0],
  tomorrow: [1, 1],
  next7: [0, 6],
  next30: [0, 29],
};

const GenerateSheet = ({ contract, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const open = useOpen();
  const today = format.today();
  const firstDay = laterDay(today, contract.startDate);

  const report = async (count, { from, to }) => {
    if (count === 0)
      return showResult({
        title: t('contracts.generate.none'),
        message: t('contracts.generate.noneHint'),
      });
    const wanted = await askToConfirm({
      title: t('contracts.generate.created', { count }),
      message: format.range(from, to),
      look: 'success',
      confirmLabel: t('contracts.viewTasks'),
      cancelLabel: t('common.close'),
    });
    return (
      wanted &&
      open('TaskList', {
        title: contract.number,
        contractId: contract.id,
        contractDayFrom: from,
        contractDayTo: to,
      })
    );
  };

  const form = useRecordForm({
    schema: generationInput,
    defaults: { from: firstDay, to: firstDay },
    guard: false,
    onSubmit: async range => {
      const count = await dispatch(generateTasks(contract.id, range));
      onClose();
      report(count, range);
    },
  });
  const { control, setValue } = form;
  const [from, to] = useWatch({ control, name: ['from', 'to'] });

  return (
    <Sheet
      title={t('contracts.generate.title')}
      subtitle={t('contracts.generate.explained')}
      onClose={onClose}
      footer={<FormFooter form={form} title={t('contracts.generate.title')} />}
    >
      <ChipRow wrap role="radiogroup" aria-label={t('common.range.title')}>
        {Object.entries(PRESETS).map(([name, offsets]) => {
          const [first, last] = offsets.map(offset => addDays(today, offset));
          return (
            <Chip
              key={name}
              role="radio"
              label={t(`contracts.generate.${name}`)}
              selected={first === from && last === to}
              onPress={() => {
                setValue('from', first);
                setValue('to', last);
              }}
            />
          );
        })}
      </ChipRow>
      <DayRangeFields control={control} />
      {from < today && (
        <Notice tone="warning" message={t('contracts.generate.pastWarning')} />
      )}
    </Sheet>
  );
};

export default GenerateSheet;
