import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isOvernight } from '../../domain/schedule';
import { Notice, Row, TimeField } from '../components';

const WindowFields = ({ control }) => {
  const { t } = useTranslation();
  const [windowStart, windowEnd] = useWatch({
    control,
    name: ['windowStart', 'windowEnd'],
  });
  return (
    <>
      <Row align="flex-start">
        <TimeField
          fill
          control={control}
          name="windowStart"
          label={t('contracts.window.start')}
        />
        <TimeField
          fill
          control={control}
          name="windowEnd"
          label={t('contracts.window.end')}
        />
      </Row>
      {isOvernight({ windowStart, windowEnd }) && (
        <Notice
          tone="accent"
          icon="moon-outline"
          message={t('contracts.window.overnight')}
        />
      )}
    </>
  );
};

export default WindowFields;
