import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { halalasOf } from '../../domain/money';
import { Text, TextField, useFormat } from '../components';

/** The form holds the value as typed, in riyals. */
export const withHalalas = values => ({
  ...values,
  valueHalalas:
    values.valueHalalas.trim() === ''
      ? undefined
      : halalasOf(values.valueHalalas),
});

const NumberAndValueFields = ({ control }) => {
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

export default NumberAndValueFields;
