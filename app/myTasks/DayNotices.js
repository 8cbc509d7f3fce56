import { useTranslation } from 'react-i18next';
import { useOutboxCounts } from '../../services/outbox';
import { useShift } from '../../services/shift';
import { Notice, useOpen } from '../components';

const DayNotices = ({ now }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const { attention } = useOutboxCounts();
  const { tracking } = useShift(now);
  return (
    <>
      {attention > 0 && (
        <Notice
          tone="warning"
          message={t('myTasks.day.attention', { count: attention })}
          action={{
            title: t('myTasks.day.review'),
            onPress: () => open('Outbox'),
          }}
        />
      )}
      {tracking === 'denied' && (
        <Notice
          icon="location-outline"
          title={t('myTasks.shift.deniedTitle')}
          message={t('myTasks.shift.deniedMessage')}
        />
      )}
    </>
  );
};

export default DayNotices;
