import { useTranslation } from 'react-i18next';
import { RECENT_DAYS } from '../../domain/contractProgress';
import { addDays } from '../../domain/time';
import { ListRow, Text, useFormat, useOpen } from '../components';

const RecentMisses = ({ contractId, count, today }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const title = t('contractFigures.recentlyMissed');
  const openTasks = () => {
    const lastDay = today ?? format.today();
    const firstDay = addDays(lastDay, 1 - RECENT_DAYS);
    open('TaskList', {
      title,
      contractId,
      outcome: 'missed',
      dueFrom: firstDay,
      contractDayFrom: firstDay,
      contractDayTo: lastDay,
    });
  };
  return (
    <ListRow
      chevron
      icon="alarm-outline"
      tone={count > 0 ? 'warning' : 'neutral'}
      title={title}
      trailing={<Text variant="title">{format.number(count)}</Text>}
      onPress={openTasks}
    />
  );
};

export default RecentMisses;
