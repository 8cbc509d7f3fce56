import { useTranslation } from 'react-i18next';
import { DateField, Row } from '../components';

const DayRangeFields = ({ control }) => {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      <DateField
        fill
        control={control}
        name="from"
        label={t('contracts.firstDay')}
      />
      <DateField
        fill
        control={control}
        name="to"
        label={t('contracts.lastDay')}
      />
    </Row>
  );
};

export default DayRangeFields;
