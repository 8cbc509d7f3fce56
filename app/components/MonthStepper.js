import { useTranslation } from 'react-i18next';
import useFormat from '../i18n/useFormat';
import Column from './Column';
import IconButton from './IconButton';
import { addMonths } from './months';
import Row from './Row';
import Text from './Text';

/** `month` and `max` are `YYYY-MM`. */
const MonthStepper = ({ month, onChange, max }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={t('common.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Column fill gap={0}>
        <Text variant="heading" align="center" aria-live="polite">
          {format.month(month)}
        </Text>
      </Column>
      <IconButton
        icon="chevron-forward"
        label={t('common.nextMonth')}
        disabled={month >= max}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
};

export default MonthStepper;
