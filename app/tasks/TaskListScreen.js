import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTaskCounts } from '../../services/api/tasks';
import { SearchField, useFormat } from '../components';
import TaskBoard from './TaskBoard';
import { sortFor } from './views';

/** The tasks behind a figure. Its params are a `title` and any filters of `GET /tasks`. */
const TaskListScreen = ({ route }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, ...given } = route.params ?? {};
  const [q, setQ] = useState(given.q ?? '');
  const filters = { sort: sortFor(given), ...given, q };
  const count = useTaskCounts(filters)?.total;
  return (
    <TaskBoard
      title={title ?? t('common.screen.Tasks')}
      subtitle={
        count === undefined
          ? t('common.loading')
          : t('tasks.count', { count, shown: format.number(count) })
      }
      toolbar={
        <SearchField
          initialText={q}
          placeholder={t('tasks.search')}
          onSearch={setQ}
        />
      }
      filters={filters}
      total={count}
      empty={
        q
          ? { icon: 'search-outline', hint: t('common.noResultsHint') }
          : {
              icon: 'clipboard-outline',
              title: t('tasks.empty.none'),
              hint: t('tasks.empty.noneHint'),
            }
      }
    />
  );
};

export default TaskListScreen;
