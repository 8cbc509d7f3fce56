import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { termEnd } from '../../domain/contractTerm';
import { Chip, ChipRow, Column, DateField, Row } from '../components';
import { space } from '../config/theme';

const USUAL_YEARS = [1, 3, 5];

const TermFields = ({ form: { control, setValue } }) => {
  const { t } = useTranslation();
  const [startDate, endDate] = useWatch({
    control,
    name: ['startDate', 'endDate'],
  });
  return (
    <Column gap={space.xs}>
      <Row align="flex-start">
        <DateField
          fill
          control={control}
          name="startDate"
          label={t('contracts.field.startDate')}
        />
        <DateField
          fill
          control={control}
          name="endDate"
          label={t('contracts.field.endDate')}
        />
      </Row>
      <ChipRow wrap role="radiogroup" aria-label={t('contracts.term')}>
        {USUAL_YEARS.map(count => {
          const end = termEnd(startDate, count * 12);
          return (
            <Chip
              key={count}
              role="radio"
              label={t('contracts.years', { count })}
              selected={end === endDate}
              onPress={() => setValue('endDate', end, { shouldDirty: true })}
            />
          );
        })}
      </ChipRow>
    </Column>
  );
};

export default TermFields;
