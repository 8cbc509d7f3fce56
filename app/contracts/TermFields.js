import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { termEnd } from '../../domain/contractTerm';
import { halalasOf } from '../../domain/money';
import {
  Chip,
  ChipRow,
  Column,
  DateField,
  Row,
  Text,
  TextField,
  useFormat,
} from '../components';
import { space } from '../config/theme';

const USUAL_YEARS = [1, 2, 3, 5];

/** The form holds the value as typed, in riyals. */
export const withHalalas = values => ({
  ...values,
  valueHalalas:
    values.valueHalalas.trim() === ''
      ? undefined
      : halalasOf(values.valueHalalas),
});

export const NumberAndValueFields = ({ control }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const halalas = halalasOf(useWatch({ control, name: 'valueHalalas' }));
  return (
    <>
      <TextField
        control={control}
        name="number"
        label={t('contracts.field.number')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="valueHalalas"
        label={t('contracts.field.valueHalalas')}
        hint={
          Number.isSafeInteger(halalas) && halalas >= 0
            ? format.money(halalas)
            : t('contracts.valueHint')
        }
        inputMode="decimal"
        trailing={<Text color="muted">{t('contracts.currency')}</Text>}
      />
    </>
  );
};

export const TermFields = ({ form: { control, setValue } }) => {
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
