import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FREQUENCIES } from '../../domain/schemas/contracts';
import {
  ChoiceField,
  Divider,
  NumberField,
  Section,
  termOptions,
} from '../components';
import NextDates from './NextDates';
import WeekdayField from './WeekdayField';
import WindowFields from './WindowFields';

const LineTimingFields = ({
  form: { control, setValue, clearErrors },
  contract,
}) => {
  const { t } = useTranslation();
  const frequency = useWatch({ control, name: 'frequency' });
  return (
    <Section title={t('contracts.line.when')}>
      <ChoiceField
        control={control}
        name="frequency"
        label={t('contracts.line.frequency')}
        options={termOptions(t, 'frequency', FREQUENCIES)}
        onPick={picked => {
          // A hidden field must not hold a fault that stops the save.
          if (picked !== 'monthly') setValue('dayOfMonth', null);
          clearErrors('weekdays');
        }}
      />
      {frequency === 'monthly' ? (
        <NumberField
          control={control}
          name="dayOfMonth"
          label={t('contracts.line.dayOfMonth')}
          hint={t('contracts.line.dayOfMonthHint')}
          maxLength={2}
        />
      ) : (
        <WeekdayField
          control={control}
          label={t('contracts.line.weekdays')}
          optional={frequency === 'daily'}
          hint={frequency === 'daily' && t('contracts.line.weekdaysHint')}
        />
      )}
      <WindowFields control={control} />
      <Divider />
      <NextDates control={control} contract={contract} />
    </Section>
  );
};

export default LineTimingFields;
