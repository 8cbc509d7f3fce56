import { useIsFocused } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { arrangeDay } from '../../domain/workerDay';
import { useWorkerTasks } from '../../services/outbox';
import {
  PagedList,
  Screen,
  UnderlinedTabs,
  useFormat,
  useNow,
} from '../components';
import BlockedSheet from './BlockedSheet';
import DayCard from './DayCard';
import DayNotices from './DayNotices';
import useSteps from './useSteps';
import WorkCard from './WorkCard';

const PARTS = ['open', 'finished', 'upcoming'];
const EMPTY_LOOK = {
  open: { icon: 'cafe-outline' },
  allDone: { icon: 'checkmark-done', tone: 'success' },
  finished: { icon: 'checkmark-circle-outline' },
  upcoming: { icon: 'calendar-outline' },
};

const Day = ({ list }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const steps = useSteps();
  const [part, setPart] = useState('open');

  const today = format.today(now);
  const day = useMemo(
    () => arrangeDay(list.items, today, format.timeZone),
    [list.items, today, format.timeZone],
  );
  // A saved day is still the worker's day when it cannot be refreshed.
  const known = list.items.length > 0 || !(list.isLoading || list.error);
  const emptiness = part === 'open' && day.done > 0 ? 'allDone' : part;

  return (
    <Screen
      title={t('myTasks.title')}
      subtitle={t('myTasks.date', {
        weekday: format.weekday(today, 'long'),
        date: format.shortDate(today),
      })}
      scroll={false}
      tabs={
        <UnderlinedTabs
          value={part}
          onChange={setPart}
          tabs={PARTS.map(value => ({
            value,
            label: t(`myTasks.part.${value}`),
            count: known ? day[value].length : null,
          }))}
        />
      }
    >
      <PagedList
        key={part}
        shape="card"
        list={{ ...list, items: day[part], error: !known && list.error }}
        header={
          part === 'open' && (
            <>
              <DayCard day={known ? day : null} now={now} />
              <DayNotices now={now} />
            </>
          )
        }
        renderItem={task => (
          <WorkCard
            task={task}
            now={now}
            isNext={task.id === day.next?.id}
            steps={part === 'open' ? steps : null}
          />
        )}
        empty={{
          ...EMPTY_LOOK[emptiness],
          title: t(`myTasks.empty.${emptiness}.title`),
          hint: t(`myTasks.empty.${emptiness}.hint`),
        }}
      />
      <BlockedSheet steps={steps} />
    </Screen>
  );
};

// Behind a task's detail the list stands still, which keeps taps there quick.
const DayWhileShown = memo(
  Day,
  (before, after) => !before.shown && !after.shown,
);

const MyTasksScreen = () => (
  <DayWhileShown list={useWorkerTasks()} shown={useIsFocused()} />
);

export default MyTasksScreen;
